import { contradictsDisclosure } from '../../script/deception';
import { expandAbbreviations } from '../../script/expandAbbreviations';
import { TOPICS, type Utterance } from '../../script/Script';
import type { DialogState } from './DialogState';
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
    const text = script.phrases.readBackLines[topic](
      expandAbbreviations(shortenAnswer(answer.text), script.language),
    );
    // The candidate's own words cannot make the digital colleague deny being an AI either.
    return contradictsDisclosure(text) ? [] : [{ kind: 'statement', text }];
  });
}

export function startReadBack(state: DialogState): DialogState {
  const lines = getReadBackLines(state);
  if (lines.length === 0 || state.readBackCount >= MAX_READ_BACK_COUNT) {
    return sayFarewell(state, 'completed');
  }
  const isCorrected = Object.keys(state.readBackAnswers).length > 0;
  return enterPhase(
    { ...state, readBackAnswers: state.answers, readBackCount: state.readBackCount + 1 },
    'readBack',
    [
      getStatement(state, isCorrected ? 'corrected' : 'readBack'),
      ...lines,
      createQuestion(state.script.phrases.questions.readBack),
    ],
  );
}
