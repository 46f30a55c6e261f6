import { FINAL_PARTICLE } from '../vocabulary/actionWords';
import { DELIVERABLE, PARTY } from '../vocabulary/nouns';
import { hasPronounObject } from './complements';
import { listKeywords } from './references';
import type { SpeechAct } from './SpeechAct';
import { trimComplement } from './trimComplement';

function isSpecific({ verbClass, kind }: SpeechAct): boolean {
  return verbClass !== 'light' && kind !== 'need';
}

/** Returns the most informative way in which a task was put. */
function findMainAct(acts: SpeechAct[], today: string): SpeechAct | undefined {
  if (acts.length === 1) return acts[0];
  return (
    acts.find((act) => isSpecific(act) && listKeywords(trimComplement(act, today)).length > 0) ??
    acts.find(({ complement }) => DELIVERABLE.occursIn(complement) || PARTY.occursIn(complement)) ??
    acts.find(isSpecific) ??
    acts[0]
  );
}

/** Returns the main act of a task, and its second step if it has one. */
export function selectActs(acts: SpeechAct[], today: string): SpeechAct[] {
  const main = findMainAct(acts, today);
  if (!main) return [];
  // "I need your form." "I'll fill it in." The promise says what is to be done with it.
  const namedWork = acts.find((act) => act.verbClass === 'task' && hasPronounObject(act));
  if (main.kind === 'need' && namedWork) {
    const { tokens, language } = namedWork.complement;
    const particles = tokens.filter(
      (_, index) => index === 1 && FINAL_PARTICLE.matchAt(namedWork.complement, index),
    );
    return [
      { ...namedWork, complement: { language, tokens: [...particles, ...main.complement.tokens] } },
    ];
  }
  const step = acts.find((act) => {
    if (act.verb === main.verb) return false;
    const classes = [act.verbClass, main.verbClass];
    return (
      act.clause === main.clause || (classes.includes('inquiry') && classes.includes('contact'))
    );
  });
  return acts.filter((act) => act === main || act === step);
}
