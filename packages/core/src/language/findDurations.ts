import type { Language } from '../documents';
import { compilePhrases, type PhraseSet } from './compilePhrases';
import { createRuleSet, matchLongestRule, scanTokens } from './findPhrases';
import type { Token, TokenRange } from './Token';

export interface Duration extends TokenRange {
  /** The length; the end of a range such as "30 to 40 minutes". */
  minutes: number;
}

interface DurationRule {
  phrases: PhraseSet;
  getMinutes(numbers: number[]): number;
}

const EN_MINUTES = '(minutes|minute|mins|min)';
const EN_HOURS = '(hours|hour|hrs|hr|h)';
const EN_RANGE = '[# [to|or|and|till|maybe|or maybe|max|maximum]]';
const NL_MINUTES = '(minuten|minuut|minuutjes|minuutje|min)';
const NL_HOURS = '(uur|uren|uurtje|uurtjes|urige|urig|urenweek|urencontract|u $)';
const NL_RANGE = '[# [tot|a|of|en|en de|misschien|hooguit|max|maximaal]]';

const RULES: (Record<Language, string> & Pick<DurationRule, 'getMinutes'>)[] = [
  {
    en: '[a] half [an|a|of an|of] (hour|hours)',
    nl: '[een] ((half|halve) uur*|halfuur*)',
    getMinutes: () => 30,
  },
  {
    en: '[a|#] (quarter|quarters) [of] [an] (hour|hours), three quarters',
    nl: '[een|#] kwartier*',
    getMinutes: ([quarterCount = 1]) => quarterCount * 15,
  },
  { en: '', nl: 'driekwartier, (driekwart|drie kwart) uur', getMinutes: () => 45 },
  {
    en: `[an|one|two|1|2] ${EN_HOURS} and [a] half, # and [a] half ${EN_HOURS}`,
    nl: `anderhalf ${NL_HOURS}, # en een half ${NL_HOURS}, (een|1) uur en [een] half`,
    getMinutes: ([hours = 1]) => hours * 60 + 30,
  },
  {
    en: `[an|#] ${EN_HOURS} and [a] quarter`,
    nl: `[een|#] ${NL_HOURS} en [een] (kwartier|kwartiertje)`,
    getMinutes: ([hours = 1]) => hours * 60 + 15,
  },
  {
    en: `[an|one|1] hour and # ${EN_MINUTES}, (an|one|1) hour (# ${EN_MINUTES}|and (five|5)),
      (an|one|1) hour [and] (ten|fifteen|twenty|thirty|10|15|20|30)`,
    nl: `(een|1) uur (en # ${NL_MINUTES}|[en] (tien|twintig|10|15|20) [${NL_MINUTES}])`,
    getMinutes: (numbers) => 60 + Math.max(...numbers),
  },
  {
    en: `${EN_RANGE} # [odd|or so|ish] ${EN_MINUTES}`,
    nl: `${NL_RANGE} # ${NL_MINUTES}, [een] (minuut|minuutje) of # [[a|tot] #]`,
    getMinutes: (numbers) => numbers.at(-1) ?? 0,
  },
  {
    en: `${EN_RANGE} # [odd|or so|ish|plus|working|contract] ${EN_HOURS}, (an|a (good|full)) (hour|hours), the hour mark,
      the hour $`,
    nl: `${NL_RANGE} # ${NL_HOURS}, een [klein|heel|vol] uur, [een] (uurtje|uurke), het uur,
      [een] (uur|uurtje) of # [[a|tot] #]`,
    getMinutes: (numbers) => (numbers.at(-1) ?? 1) * 60,
  },
];

function compileRules(language: Language): DurationRule[] {
  return RULES.map((rule) => ({ ...rule, phrases: compilePhrases(rule[language]) }));
}

const RULES_BY_LANGUAGE = {
  en: createRuleSet(compileRules('en')),
  nl: createRuleSet(compileRules('nl')),
};

/** Finds lengths of time. Dutch "tien uur" is one, also where it means ten o'clock. */
export function findDurations(tokens: readonly Token[], language: Language): Duration[] {
  return scanTokens(tokens, (start) => {
    const match = matchLongestRule(tokens, RULES_BY_LANGUAGE[language], start);
    if (!match) return null;
    const numbers = tokens.slice(start, match.end).flatMap(({ value }) => value ?? []);
    return { start, end: match.end, minutes: match.rule.getMinutes(numbers) };
  });
}
