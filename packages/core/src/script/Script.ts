import type { Language } from '../documents';
import type { SpokenEnding } from './DialogEnding';

export interface Utterance {
  kind: 'disclosure' | 'notice' | 'question' | 'statement';
  text: string;
}

/** The topics whose answers become fields of the summary. */
export const FACT_TOPICS = ['availability', 'days', 'hours', 'travel'] as const;
type FactTopic = (typeof FACT_TOPICS)[number];

/** Every topic, in the order of an intake. */
export const TOPICS = [
  'work',
  'experience',
  'licences',
  'availability',
  'days',
  'hours',
  'transport',
  'travel',
] as const;
type Topic = (typeof TOPICS)[number];

export interface ScriptItem extends Utterance {
  kind: 'question' | 'statement';
  topic: Topic | `instruction${number}`;
}

export function isFactTopic(topic: ScriptItem['topic']): topic is FactTopic {
  return FACT_TOPICS.some((factTopic) => factTopic === topic);
}

/** Names that have passed `getSpokenName`. */
export interface SpokenNames {
  organization: string;
  contact: string;
  recruiter: string;
}

export interface Phrases {
  disclosure: string;
  notice: string;
  /** The questions that steer the dialog. */
  questions: Record<
    'identity' | 'availabilityConsent' | 'intakeConsent' | 'readBack' | 'correction',
    string
  >;
  statements: Record<
    | 'identification'
    | 'purpose'
    | 'duration'
    | 'questionNoted'
    | 'notUnderstood'
    | 'readBack'
    | 'corrected'
    | 'goodbye'
    | 'screeningMessage'
    | 'mailboxMessage'
    | SpokenEnding,
    string
  >;
  topicQuestions: Record<Topic, string>;
  /** Asked when the first reply held no value. */
  retryQuestions: Record<FactTopic, string>;
  /** The wording of answers that hold no date or day. */
  answers: Record<'unavailable' | 'anyDay', string>;
  readBackLines: Record<Topic, (answer: string) => string>;
}

export interface Script {
  language: Language;
  phrases: Phrases;
  contactName: string;
  consentQuestion: string;
  /** What follows consent, in order. */
  items: ScriptItem[];
  /** The sentences of the instructions that are never spoken. */
  privateNotes: string[];
}
