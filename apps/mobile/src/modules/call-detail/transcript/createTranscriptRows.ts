import {
  type Call,
  FACT_FIELDS,
  type Summary,
  type TranscriptSpan,
  type TranscriptTurn,
} from '@callega/core/documents';

import { SUMMARY_FIELD_LABELS } from '../../calls/summaryFields';
import { findMatchRanges, type TextRange } from './textRanges';

type LabelledSpan = TranscriptSpan & { label: string };

export interface TranscriptRow {
  turn: TranscriptTurn;
  turnIndex: number;
  evidence: LabelledSpan[];
  matches: TextRange[];
  isDisclosure: boolean;
}

function listEvidence(summary: Summary): LabelledSpan[] {
  return [
    ...FACT_FIELDS.flatMap((field) => {
      const span = summary.evidence[field];
      return span ? [{ ...span, label: SUMMARY_FIELD_LABELS[field] }] : [];
    }),
    ...summary.agreementEvidence.map((span) => ({ ...span, label: 'Agreement' })),
    ...summary.openQuestions.map(({ evidence }) => ({ ...evidence, label: 'Open question' })),
  ];
}

/** Returns one row per turn, or only the matching turns when `query` is not blank. */
export function createTranscriptRows(
  call: Call,
  turns: readonly TranscriptTurn[],
  query: string,
): TranscriptRow[] {
  const evidence = call.summary ? listEvidence(call.summary) : [];
  const disclosureIndex =
    call.disclosedAt === null ? -1 : turns.findIndex((turn) => turn.speaker === 'ai');
  const rows = turns.map((turn, turnIndex) => ({
    turn,
    turnIndex,
    evidence: evidence.filter((span) => span.turnIndex === turnIndex),
    matches: findMatchRanges(turn.text, query),
    isDisclosure: turnIndex === disclosureIndex,
  }));
  return query.trim() === '' ? rows : rows.filter((row) => row.matches.length > 0);
}
