import { MAX_AVAILABILITY_LENGTH, type Summary, type TaskAnswer } from '../../documents';
import { isFactTopic } from '../../script/Script';
import type { ConfirmedFacts } from '../../summary';
import type { Answers, DialogState } from './DialogState';

/** Each part starts with a capital, which only an English weekday keeps after the first part. */
const CAPITAL_AFTER_COMMA = /, (?!(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day)[A-Z]/g;

function describeAvailability({ availability, days }: Answers): string | null {
  const text = [availability, days].flatMap((answer) => answer?.text ?? []).join(', ');
  if (text === '') return null;
  return text
    .replace(CAPITAL_AFTER_COMMA, (letter) => letter.toLowerCase())
    .slice(0, MAX_AVAILABILITY_LENGTH);
}

function getConfirmedFacts(answers: Answers): ConfirmedFacts {
  const { availability, days, hours, travel } = answers;
  const availabilityAnswer = availability ?? days;
  const evidence: Summary['evidence'] = {};
  if (availabilityAnswer) evidence.availability = availabilityAnswer.span;
  if (hours) evidence.hoursPerWeek = hours.span;
  if (travel) evidence.travelTimeMin = travel.span;
  return {
    availability: describeAvailability(answers),
    availableFrom: availability?.startDate ?? null,
    hoursPerWeek: hours?.value ?? null,
    travelTimeMin: travel?.value ?? null,
    evidence,
  };
}

/** Returns what the candidate has answered so far, which is nothing without consent. */
export function getDialogAnswers(state: DialogState): {
  confirmedFacts: ConfirmedFacts | null;
  answers: TaskAnswer[];
} {
  if (!state.hasConsent) return { confirmedFacts: null, answers: [] };
  const answers = state.script.items
    .filter(({ kind, topic }) => kind === 'question' && !isFactTopic(topic))
    .map(({ text, topic }) => ({
      question: text,
      answer: state.answers[topic]?.text ?? null,
      startMs: state.answers[topic]?.span.startMs ?? null,
    }));
  return { confirmedFacts: getConfirmedFacts(state.answers), answers };
}
