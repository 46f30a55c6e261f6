import { hasCue, parseReply } from '../replies/ParsedReply';
import { contradictsDisclosure } from '../../script/deception';
import { TOPICS, type Utterance } from '../../script/Script';
import type { DialogState, Reply } from './DialogState';
import { extractCorrections } from './extractAnswers';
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

/** Returns null when `reply` gives no value that differs from the read-back. */
export function applyNewValues(state: DialogState, reply: Reply): DialogState | null {
  const { answers } = state;
  const facts = extractCorrections(state, reply);
  const changedTopics = TOPICS.filter(
    (topic) => facts[topic] && facts[topic].text !== answers[topic]?.text,
  );
  if (changedTopics.length === 0) return null;
  const changedAnswers = Object.fromEntries(changedTopics.map((topic) => [topic, facts[topic]]));
  return startNextItem({
    ...state,
    answers: { ...answers, ...changedAnswers },
    previousItem: null,
  });
}

/** Discards the answers that `reply` names and asks again. Returns null when it names none. */
export function reopenNamedTopics(state: DialogState, reply: Reply): DialogState | null {
  const parsedReply = parseReply(reply.text, state.script.language);
  const namedTopics: string[] = TOPICS.filter((topic) => hasCue(parsedReply, topic));
  const pendingItems = state.script.items.filter(({ topic }) => namedTopics.includes(topic));
  if (pendingItems.length === 0) return null;
  const keptAnswers = Object.entries(state.answers).filter(
    ([topic]) => !namedTopics.includes(topic),
  );
  return startNextItem({
    ...state,
    answers: Object.fromEntries(keptAnswers),
    pendingItems,
    previousItem: null,
  });
}
