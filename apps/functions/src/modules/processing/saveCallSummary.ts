import type { CallKey } from '@callega/core/api';
import type { Call, Language, Summary, TranscriptTurn } from '@callega/core/documents';
import {
  type ConfirmedFacts,
  type ExtractedActionItem,
  summarizeTranscript,
} from '@callega/core/summary';
import type { Transaction } from 'firebase-admin/firestore';

import { RecordingTooLongError } from '../../audio/RecordingTooLongError';
import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import type { Dependencies } from '../../services/Dependencies';
import { getAttentionFields } from '../calls/getAttentionFields';
import { type CallContext, loadCallContext } from './loadCallContext';
import { reconcileActionItems } from './reconcileActionItems';
import { type RecordingChanges, updateRecording } from './updateRecording';

/** Firestore limits a document to 1 MiB, and stores turns in fewer bytes than their JSON. */
const MAX_TRANSCRIPT_SIZE = 1_000_000;

interface CallTranscript {
  language: Language;
  turns: TranscriptTurn[];
  confirmedFacts?: ConfirmedFacts | null;
}

interface CallSummary {
  language: Language | null;
  turns: TranscriptTurn[];
  summary: Summary | null;
  actionItems: ExtractedActionItem[];
}

function assertTranscriptSize(turns: TranscriptTurn[]): void {
  const size = Buffer.byteLength(JSON.stringify(turns));
  if (size <= MAX_TRANSCRIPT_SIZE) return;
  throw new RecordingTooLongError(
    `turns must be at most ${MAX_TRANSCRIPT_SIZE} bytes, received ${size}`,
  );
}

function hasOpenQuestion(summary: Summary | null): boolean {
  return summary !== null && summary.openQuestions.length > 0;
}

export function summarizeCall(
  { call, organization, contact }: CallContext,
  { language, turns, confirmedFacts }: CallTranscript,
): CallSummary {
  if (turns.length === 0) return { language: null, turns, summary: null, actionItems: [] };
  assertTranscriptSize(turns);
  const { summary, actionItems } = summarizeTranscript({
    transcript: turns,
    language,
    startedAt: call.startedAt,
    timeZone: organization.timeZone,
    contactKind: contact?.kind ?? null,
    contactName: contact?.deletedAt === null ? contact.name : null,
    confirmedFacts,
  });
  return { language, turns, summary, actionItems };
}

/** Adds the transcript and the action items to `transaction`, and returns the call's changes. */
export async function writeCallSummary(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  call: Call,
  { language, turns, summary, actionItems }: CallSummary,
): Promise<RecordingChanges> {
  const { id, orgId } = call;
  const itemCollection = getCollection(firestore, orgId, 'actionItems');
  // Only a call that already has a summary can have extracted items.
  const itemSnapshot =
    call.summary && (await transaction.get(itemCollection.where('callId', '==', id)));
  const existingItems = itemSnapshot?.docs.map((document) => document.data()) ?? [];
  for (const item of reconcileActionItems(call, existingItems, actionItems, clock.now())) {
    transaction.set(itemCollection.doc(item.id), { ...item, ...SERVER_UPDATED_AT });
  }
  const transcriptReference = getCollection(firestore, orgId, 'transcripts').doc(id);
  transaction.set(transcriptReference, { id, orgId, turns, ...SERVER_UPDATED_AT });

  // Reprocessing does not reopen a question that the owner has already reviewed.
  const hasNewQuestion = hasOpenQuestion(summary) && !hasOpenQuestion(call.summary);
  return {
    state: { stage: 'done' },
    call: { language, summary, ...(hasNewQuestion && getAttentionFields(call, 'openQuestion')) },
  };
}

/** Completes a call whose `turns` are known without transcription. */
export async function saveCallSummary(
  dependencies: Dependencies,
  input: CallKey & CallTranscript,
): Promise<void> {
  const callSummary = summarizeCall(await loadCallContext(dependencies.firestore, input), input);
  await updateRecording(dependencies, input, ({ call }, transaction) =>
    writeCallSummary(dependencies, transaction, call, callSummary),
  );
}
