import type { Language } from '../documents';
import { compilePhrases, type PhraseSet } from './compilePhrases';
import {
  createRuleSet,
  hasPhrase,
  matchLongestRule,
  matchPhraseAt,
  scanTokens,
} from './findPhrases';
import type { Token, TokenRange } from './Token';

export interface ClockTime extends TokenRange {
  /** The time of day as HH:mm. */
  time: string;
}

interface ClockRule {
  phrases: PhraseSet;
  /** Returns the minutes since midnight on a 12-hour or 24-hour clock. */
  getMinutes(first: number, second: number): number;
}

const MINUTES_PER_HALF_DAY = 12 * 60;
/** Without "am" or "morning", an earlier time is in the afternoon. */
const EARLIEST_IMPLIED_MORNING_MINUTES = 7 * 60;

const EN_AT = '[at|around|at about|at around|by|before]';
const NL_AT = '[om|rond|tegen|voor]';

const RULES: (Record<Language, string> & Pick<ClockRule, 'getMinutes'>)[] = [
  {
    en: `at [about|around] # [#] [oclock] [am|pm], (by|before) # $, ${EN_AT} (# [#] (oclock|am|pm)|*:* [am|pm]),
      ${EN_AT} # (thirty|fifteen|fortyfive), ${EN_AT} # in the (morning|afternoon|evening)`,
    nl: `om # [uur [#]], om een (uur [#]|$), (om|rond|tegen) een (uur|uurtje) of #, (rond|tegen) # uur,
      ${NL_AT} *:* [uur], ${NL_AT} # uur s (ochtends|morgens|middags|avonds)`,
    getMinutes: (hour, minute) => hour * 60 + minute,
  },
  { en: `${EN_AT} (noon|midday)`, nl: '', getMinutes: () => MINUTES_PER_HALF_DAY },
  { en: `${EN_AT} half [past] #`, nl: '', getMinutes: (hour) => hour * 60 + 30 },
  { en: '', nl: `${NL_AT} half (#|een)`, getMinutes: (hour) => hour * 60 - 30 },
  {
    en: `${EN_AT} [a] quarter past #`,
    nl: `${NL_AT} kwart over (#|een)`,
    getMinutes: (hour) => hour * 60 + 15,
  },
  {
    en: `${EN_AT} [a] quarter to #`,
    nl: `${NL_AT} kwart voor (#|een)`,
    getMinutes: (hour) => hour * 60 - 15,
  },
];

/** After a day, a plain number is a time: "Monday ten", "donderdag twee uur". */
const HOUR_AFTER_DAY = {
  en: compilePhrases('(*day|tomorrow|morning|afternoon) #'),
  nl: compilePhrases('(*dag|*morgen|*ochtend|*avond) (#|een) uur'),
};
const OTHER_UNIT =
  compilePhrases(`hour*, minut*, quarters, day, days, week*, euro*, percent, people, kilomet*,
  (a|per|in de) week, dagen, weken, jaar, procent`);
const MORNING = compilePhrases('(#|*:*) am, morning, *ochtend*, morgens, start*, begin*');
const EVENING = compilePhrases('pm, evening, tonight, *avond*');

function compileRules(language: Language): ClockRule[] {
  return RULES.map((rule) => ({ ...rule, phrases: compilePhrases(rule[language]) }));
}

const RULES_BY_LANGUAGE = {
  en: createRuleSet(compileRules('en')),
  nl: createRuleSet(compileRules('nl')),
};

/** "10:30" and "10.30" give two numbers. */
function listNumbers({ word, value }: Token): number[] {
  if (/^\d+[:.]\d\d$/.test(word)) return word.split(/[:.]/).map(Number);
  return value === undefined ? [] : [value];
}

function parseMinutesAt(
  tokens: readonly Token[],
  language: Language,
  start: number,
): { end: number; minutes: number } | null {
  const match = matchLongestRule(tokens, RULES_BY_LANGUAGE[language], start);
  const end = match?.end ?? matchPhraseAt(tokens, HOUR_AFTER_DAY[language], start - 1)?.end;
  if (end === undefined || matchPhraseAt(tokens, OTHER_UNIT, end)) return null;
  const phrase = tokens.slice(start, end);
  const [first = 1, second = 0] = phrase.flatMap(listNumbers);
  if (first < 1 || first > 23 || second > 59 || phrase.some((token) => token.isOrdinal)) {
    return null;
  }
  return { end, minutes: Math.round(match?.rule.getMinutes(first, second) ?? first * 60) };
}

function formatTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Finds the times of day in the tokens of one clause. */
export function findClockTimes(tokens: readonly Token[], language: Language): ClockTime[] {
  return scanTokens(tokens, (start) => {
    const parsed = parseMinutesAt(tokens, language, start);
    if (!parsed) return null;
    const { end, minutes } = parsed;
    const isAfterNoon =
      (minutes < MINUTES_PER_HALF_DAY && hasPhrase(tokens, EVENING)) ||
      (minutes < EARLIEST_IMPLIED_MORNING_MINUTES && !hasPhrase(tokens, MORNING));
    return { start, end, time: formatTime(minutes + (isAfterNoon ? MINUTES_PER_HALF_DAY : 0)) };
  });
}
