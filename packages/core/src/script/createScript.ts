import type { Language } from '../documents';
import type { DialogOptions } from './DialogOptions';
import { createDutchPhrases, DUTCH_FALLBACK_NAMES } from './dutchPhrases';
import { createEnglishPhrases, ENGLISH_FALLBACK_NAMES } from './englishPhrases';
import { getSpokenName } from './getSpokenName';
import { parseInstructions } from './parseInstructions';
import {
  FACT_TOPICS,
  type Script,
  type ScriptItem,
  type SpokenNames,
  TOPICS,
  type Utterance,
} from './Script';

const PHRASE_FACTORIES = { en: createEnglishPhrases, nl: createDutchPhrases };
const FALLBACK_NAMES: Record<Language, SpokenNames> = {
  en: ENGLISH_FALLBACK_NAMES,
  nl: DUTCH_FALLBACK_NAMES,
};
const TASK_TOPICS = { availability: FACT_TOPICS, intake: TOPICS };

function getSpokenNames(options: DialogOptions): SpokenNames {
  const fallback = FALLBACK_NAMES[options.language];
  return {
    organization: getSpokenName(options.organizationName, fallback.organization),
    contact: getSpokenName(options.contactName, fallback.contact),
    recruiter: getSpokenName(options.recruiterName, fallback.recruiter),
  };
}

/** An instruction that `getInstructionsError` refuses is left out, so it is never spoken. */
export function createScript(options: DialogOptions): Script {
  const { language, taskType } = options;
  const names = getSpokenNames(options);
  const phrases = PHRASE_FACTORIES[language](names);
  const { spokenInstructions, privateNotes } = parseInstructions(
    options.instructions,
    language,
    names,
  );
  const topicItems = TASK_TOPICS[taskType].map((topic): ScriptItem => ({
    kind: 'question',
    topic,
    text: phrases.topicQuestions[topic],
  }));
  const instructionItems = spokenInstructions.map((instruction, index): ScriptItem => ({
    ...instruction,
    topic: `instruction${index}`,
  }));
  return {
    language,
    phrases,
    contactName: names.contact,
    consentQuestion: phrases.questions[`${taskType}Consent`],
    items: [...topicItems, ...instructionItems],
    privateNotes,
  };
}

/** Returns the disclosure and the recording notice, which are always played together. */
export function getOpening({ phrases }: Script): Utterance[] {
  return [
    { kind: 'disclosure', text: phrases.disclosure },
    { kind: 'notice', text: phrases.notice },
  ];
}

/** Returns every text that a call can speak, except the read-back of the candidate's answers. */
export function listFixedTexts(options: DialogOptions): string[] {
  const script = createScript(options);
  const { questions, statements, retryQuestions } = script.phrases;
  return [
    ...[...getOpening(script), ...script.items].map(({ text }) => text),
    questions.identity,
    script.consentQuestion,
    questions.readBack,
    questions.correction,
    ...Object.values(statements),
    ...Object.values(retryQuestions),
  ];
}

/** Returns the lines of a call in which every question is asked, without the read-back. */
export function getScriptPreview(options: DialogOptions): {
  lines: Utterance[];
  privateNotes: string[];
} {
  const script = createScript(options);
  const lines: Utterance[] = [
    ...getOpening(script),
    { kind: 'question', text: script.phrases.questions.identity },
    { kind: 'question', text: script.consentQuestion },
    ...script.items.map(({ kind, text }) => ({ kind, text })),
    { kind: 'statement', text: script.phrases.statements.completed },
  ];
  return { lines, privateNotes: script.privateNotes };
}
