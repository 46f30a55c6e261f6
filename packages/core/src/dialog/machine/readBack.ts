import { hasCue, parseReply } from '../replies/ParsedReply';
import { contradictsDisclosure } from '../script/deception';
import { type Topic, TOPICS, type Utterance } from '../script/Script';
import type { DialogState, Reply } from './DialogState';
import { extractFacts } from './extractAnswers';
import { createQuestion, enterPhase, getStatement, sayFarewell } from './transitions';

const MAX_READ_BACK_COUNT = 4;
const MAX_READ_BACK_WORD_COUNT = 20;

function shortenAnswer(text: string): string {
  return text
    .split(' ')
    .slice(0, MAX_READ_BACK_WORD_COUNT)
    .join(' ')
    .replace(/[.,?!]+$/, '');
}

/** Returns one line per answer that has not been read back yet. */
function getReadBackLines({ script, answers, readBackAnswers }: DialogState): Utterance[] {
  return TOPICS.flatMap((topic): Utterance[] => {
    const answer = answers[topic];
    if (answer === undefined || answer === readBackAnswers[topic]) return [];
    const text = script.phrases.readBackLines[topic](shortenAnswer(answer.text));
    // The candidate's own words cannot make the digital colleague deny being an AI either.
    return contradictsDisclosure(text) ? [] : [{ kind: 'statement', text }];
  });
}

function startReadBack(state: DialogState): DialogState {
  const lines = getReadBackLines(state);
  if (lines.length === 0 || state.readBackCount >= MAX_READ_BACK_COUNT)
    return sayFarewell(state, 'completed');
  return enterPhase(
    { ...state, readBackAnswers: state.answers, readBackCount: state.readBackCount + 1 },
    'readBack',
    [
      getStatement(state, 'readBack'),
      ...lines,
      createQuestion(state.script.phrases.questions.readBack),
    ],
  );
}

/** Starts the first pending item that has no answer yet, or the read-back when none is left. */
export function startNextItem(state: DialogState): DialogState {
  const pendingItems = state.pendingItems.filter(({ topic }) => state.answers[topic] === undefined);
  const [item] = pendingItems;
  if (item === undefined) return startReadBack({ ...state, pendingItems });
  return enterPhase({ ...state, pendingItems }, 'item', [{ kind: item.kind, text: item.text }]);
}

/** Discards the answers to `topics` and asks their questions again. */
function reopenTopics(state: DialogState, topics: string[]): DialogState {
  const keptAnswers = Object.entries(state.answers).filter(([topic]) => !topics.includes(topic));
  const pendingItems = state.script.items.filter(({ topic }) => topics.includes(topic));
  return startNextItem({
    ...state,
    answers: Object.fromEntries(keptAnswers),
    pendingItems,
    previousItem: null,
  });
}

/** Returns null when `reply` gives no new value and names no topic. */
export function applyCorrection(state: DialogState, reply: Reply): DialogState | null {
  const { answers, script } = state;
  const facts = extractFacts(state, state.prompt.map(({ text }) => text).join(' '), reply);
  const changedFacts = TOPICS.filter(
    (topic) => facts[topic] && facts[topic].text !== answers[topic]?.text,
  ).map((topic) => [topic, facts[topic]]);
  if (changedFacts.length > 0) {
    return startNextItem({
      ...state,
      answers: { ...answers, ...Object.fromEntries(changedFacts) },
      previousItem: null,
    });
  }
  const parsedReply = parseReply(reply.text, script.language);
  const namedTopics = TOPICS.filter(
    (topic) => hasCue(parsedReply, topic) && script.items.some((item) => item.topic === topic),
  );
  return namedTopics.length > 0 ? reopenTopics(state, namedTopics) : null;
}
