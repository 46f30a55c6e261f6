import { NL } from './fragments';
import { Vocabulary } from './Vocabulary';

const BEFORE_HOUR_PHRASES = {
  en: '(after|before|by) (lunch|lunchtime|noon|dinner)',
  nl: `(na|voor|rond) (de lunch|het eten|de middag), voor (enen|tweeen|drieen|vieren|vijven|zessen
    |negenen|tienen|elven|twaalven)`,
};

/** A deadline that names no day and no clock time. */
export const BEFORE_HOUR = new Vocabulary(BEFORE_HOUR_PHRASES);

/** Means "today" beside a promise. */
export const SHORTLY = new Vocabulary({
  en: `now, shortly, (when|once|as soon as) i (am|get) (home|back at my desk),
    ${BEFORE_HOUR_PHRASES.en}, (on|in|during) my [lunch] break,
    after (this $|work|my shift), (minute|moment|second) we hang up, later $, later on`,
  nl: `nu, gelijk, zo (even|terug|een|de|het|je|nog|door|op|naar|voor|in|na|mijn|wel|toe|$),
    (als|zodra) ik thuis, ${BEFORE_HOUR_PHRASES.nl}, tussen de middag,
    in (de|mijn) pauze, na (mijn (werk|dienst)|het werk|werktijd), zo (foto|mijn|wat),
    zo (opnieuw|alsnog|weer|over|aan|af|uit|per|via)`,
});

/** Makes the next date the subject of a task rather than its deadline: "the roster for Monday". */
export const SUBJECT_DATE_LEAD_IN = new Vocabulary({
  en: `(for|of|about|until|starting|to) [the], from [the], (interview|meeting|appointment|(a|the)
    shift|start|available|free|come|(can|to) work|(day|be|are) off) [on], (rest|remainder) of`,
  nl: `van, vanaf, per, over, tot, naar, (*gesprek|afspraak|dienst) op, (*rooster|planning|*dienst
    |*diensten|vervanger|vervanging|iemand|mensen|in|af|vrij) voor, voor de rest [van]`,
});

export const NEXT_MORNING = new Vocabulary({
  en: 'in the morning $',
  nl: '',
});

/** Ends a phrase, and so does not govern the date after it. */
export const STRANDED_PREPOSITION = new Vocabulary({
  en: `to (choose|pick|select) from, (asked|asking|looking|waiting) for,
    (talked|spoke|asked) about, (end|close) of, at the [_] meeting on`,
  nl: '(er|daar) [nog] over',
});

/** Shows that the Dutch "op" before it is no particle: "op | 3 mei starten". */
export const DAY_START = new Vocabulary({ en: '', nl: `*dag, # ${NL.month}` });

/** Working or opening hours, which are not the time of a meeting. */
export const TIME_RANGE = new Vocabulary({
  en: '# (to|till|until) (half|quarter|#)',
  nl: '# [uur] tot (half|kwart|#)',
});
