import { MONTH_NAMES, WEEKDAY_NAMES } from '../../language';

/** Pattern fragments that several English vocabularies share. */
export const EN = {
  weekday: `(${WEEKDAY_NAMES.en.flatMap((name) => [name, `${name}s`]).join('|')})`,
  day: `(${WEEKDAY_NAMES.en.join('|')}|today|tomorrow|tonight|(this|next) week|this afternoon)`,
  month: `(${MONTH_NAMES.en.join('|')})`,
  determiner: '(the|a|an|my|your|our|their|his|her|this|that|these|those|some)',
  object: '(me|us|it|them|that|this|those|the|a|an|your|both|everything|some|one)',
  colleague: `((a|the|our|your|my) [human] (recruiter|colleague|consultant|planner|assistant|team|office) [_]
    |one of (our|my|the) [human] _|(someone|somebody) [from ...]|a (human|person|real person)
    |payroll|(our|the) (back office|payroll _|planning|admin*))`,
};

const NL_DAY_SUFFIXES = ['', 'en', 's', 'ochtend', 'morgen', 'middag', 'avond', 'nacht'].concat([
  'ochtenden',
  'middagen',
  'avonden',
]);
const NL_WEEKDAY = WEEKDAY_NAMES.nl
  .flatMap((name) => NL_DAY_SUFFIXES.map((suffix) => name + suffix))
  .join('|');

/** Pattern fragments that several Dutch vocabularies share. */
export const NL = {
  weekday: `(${NL_WEEKDAY})`,
  day: `(${NL_WEEKDAY}|vandaag|morgen|overmorgen|vanmiddag|vanavond|morgenochtend|morgenmiddag
    |morgenavond|(deze|volgende) week)`,
  month: `(${MONTH_NAMES.nl.join('|')})`,
  determiner: '(de|het|een|mijn|je|jouw|uw|onze|ons|hun|die|dat|deze|dit)',
  you: '(je|jij|u|jullie)',
  colleague: `((een|de|onze|mijn|je|uw) (recruiter|collega|intercedent|planner|medewerker|consultant) [_]
    |een van (onze|mijn|de) _|iemand [van ...]|(de|onze) (*administratie|planning|backoffice))`,
};
