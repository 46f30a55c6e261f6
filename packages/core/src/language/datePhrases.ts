import type { Language } from '../documents';

export const WEEKDAY_NAMES = {
  en: 'monday tuesday wednesday thursday friday saturday sunday'.split(' '),
  nl: 'maandag dinsdag woensdag donderdag vrijdag zaterdag zondag'.split(' '),
};

export const MONTH_NAMES = {
  en: 'january february march april may june july august september october november december'.split(
    ' ',
  ),
  nl: 'januari februari maart april mei juni juli augustus september oktober november december'.split(
    ' ',
  ),
};

const EN_WEEKDAY = `(${WEEKDAY_NAMES.en.join('|')})`;
const EN_MONTH = `(${MONTH_NAMES.en.join('|')})`;
const EN_UNAMBIGUOUS_MONTH = EN_MONTH.replace('|may|', '|');
const EN_DAY_PART = '(morning|afternoon|evening|night|lunchtime)';
const EN_NEXT_WEEK = '(next week|[the|this] coming week)';

const ENGLISH_PHRASES = {
  past: `yesterday [${EN_DAY_PART}], (last|this past) (week|month|year|night|time|${EN_WEEKDAY}
    |${EN_MONTH}), (#|a|a few) (day|days|week|weeks|month|months|year|years) ago,
    since (${EN_MONTH}|${EN_WEEKDAY})`,
  immediate: `(right|straight) (away|now), straightaway, immediately, [with] immediate [effect],
    at once, forthwith, this [very] (minute|instant)`,
  earliest: 'asap, as (soon|quickly|fast) as (possible|i can|you like|you want|you need [me])',
  today: `[later] today, tonight, [later] this (morning|afternoon|evening),
    end of [the] (day|afternoon|morning), close of (business|play), in (a|a few|a couple of|#)
    (minute|minutes|moment|second|sec|bit), (within|in) (the|an|half an|#) (hour|hours) $,
    within (the|an|half an) hour, [right|straight] after (this|the|our) call,
    (as soon as|when|once|after) we (hang up|are done|finish)`,
  tomorrow: `tomorrow [${EN_DAY_PART}], first thing in the morning`,
  dayAfterTomorrow: '[the] [day] after tomorrow',
  calendarDay: `[${EN_WEEKDAY}|beginning] ([the] # [of] ${EN_MONTH}|${EN_MONTH} [the] #)`,
  dayOfNextMonth: '[the] # of (next|the) month',
  dayOfMonth: `[${EN_WEEKDAY}] [the] #`,
  weekdayNextWeek: `${EN_WEEKDAY} [${EN_DAY_PART}] [of] next week,
    next week [on] [the] ${EN_WEEKDAY} [${EN_DAY_PART}]`,
  weekdayAfterNext: `a week (on|from) ${EN_WEEKDAY}, ${EN_WEEKDAY} week $,
    [the] ${EN_WEEKDAY} after next`,
  weekday: `[this|next|coming|this coming|this week [on]] ${EN_WEEKDAY} [${EN_DAY_PART}] [this
    week]`,
  weekdayAfter: `the ${EN_WEEKDAY} (after that|after $|afterwards), the following ${EN_WEEKDAY}`,
  weekdayOfMonth: `[the] (first|second|third) ${EN_WEEKDAY} (in|of) ${EN_MONTH}`,
  weekLater: '(a|one) week later',
  weekAfterTomorrow: 'a week (from tomorrow|tomorrow)',
  thisWeek: `[later|sometime] this week, [the] end of (the|this) week, end of week,
    before the weekend, before the (week is|weeks) out`,
  nextWeek: `[early|late|sometime|[the] (end|start|beginning|middle) of] ${EN_NEXT_WEEK}`,
  weekAfterNext: '[the] week after next',
  afterWeekend: 'after (the|this) weekend',
  weekNumber: '(from|in|of|starting) week #',
  daysAhead: '(in|within|after) # [working|business] days',
  weeksAhead: `(in|within) [exactly] (#|a) (week|weeks) [time],
    (#|a) (week|weeks) (from (now|today)|today)`,
  monthsAhead: 'in (#|a) (month|months) [time]',
  halfYearAhead: 'in half a year',
  fortnight: '[in] a fortnight [today|from (now|today)]',
  monthEnd: '[the] end of (the|this) month',
  vague: `(mid|early|late|(sometime|some time) [in]|in|around|[the] (middle|end|beginning|start|first half
    |second half) [of]) (${EN_MONTH}|next month), (after|in|before|until|around) [the|late|early]
    (summer|spring|autumn|winter|holidays|easter|christmas|new year|carnival),
    in a (few|couple of) (days|weeks|months), in (#|a) (month|months), next year,
    in (about|around|# or|# to) (#|a) (week|weeks|month|months), (this|over the) weekend`,
  nextMonth: 'next month',
  month: `${EN_UNAMBIGUOUS_MONTH}, (from|until|till|of|starting) may`,
};

export type DateKind = keyof typeof ENGLISH_PHRASES;

const NL_DAY_PARTS = [
  '',
  'ochtend',
  'morgen',
  'voormiddag',
  'middag',
  'namiddag',
  'avond',
  'nacht',
];
const NL_WEEKDAY = `(${WEEKDAY_NAMES.nl.flatMap((day) => NL_DAY_PARTS.map((part) => day + part)).join('|')})
  [ochtend|middag|avond]`;
const NL_MONTH = `(${MONTH_NAMES.nl.join('|')})`;
const NL_NEXT_WEEK = '(volgende|komende|aankomende|aanstaande) week';

const DUTCH_PHRASES: Record<DateKind, string> = {
  past: `gister*, eergisteren, (vorige|vorig|afgelopen) (week [${NL_WEEKDAY}]|maand|jaar|keer
    |weekend|${NL_WEEKDAY}), (#|een|een paar) (dag|dagen|week|weken|maand|maanden|jaar) geleden,
    sinds (${NL_MONTH}|${NL_WEEKDAY})`,
  immediate: `[per] (direct|meteen|onmiddellijk), nu (meteen|direct|gelijk),
    per (omgaande|gelijk|nu), vanaf nu, met onmiddellijke ingang`,
  earliest: 'zo (snel|spoedig|gauw) (mogelijk|als het kan|als kan), zsm',
  today: `[later] vandaag, heden, vanmiddag, vanavond, vanochtend, vanmorgen,
    deze (middag|namiddag|voormiddag|avond|ochtend), straks, strakjes,
    zo (meteen|direct|dadelijk), zometeen, dadelijk, zodadelijk,
    [het] (eind|einde) van de (dag|middag|ochtend), binnen (een|het) [half] (uur|uurtje|kwartier),
    over (een [half] (uur|uurtje|kwartier|kwartiertje)|# minuten),
    [meteen|direct|gelijk] na (dit|ons) (gesprek|telefoontje)`,
  tomorrow: `morgen [ochtend|middag|namiddag|voormiddag|avond|vroeg], morgennamiddag,
    morgenvoormiddag, morgenochtend, morgenmiddag, morgenavond, morgenvroeg`,
  dayAfterTomorrow: 'overmorgen',
  calendarDay: `[${NL_WEEKDAY}] [de] (#|een) [van] ${NL_MONTH}`,
  dayOfNextMonth: '[de] # van (de|volgende|de volgende|komende) maand',
  dayOfMonth: `[${NL_WEEKDAY}] de #`,
  weekdayNextWeek: `${NL_NEXT_WEEK} [op] ${NL_WEEKDAY}, ${NL_WEEKDAY} [van] volgende week`,
  weekdayAfterNext: `${NL_WEEKDAY} over een week`,
  weekday: `[aanstaande|komende|aankomende|deze|volgende|deze week] ${NL_WEEKDAY} [aanstaande]`,
  weekdayAfter: `[de] ${NL_WEEKDAY} (daarna|erna|daarop|erop)`,
  weekdayOfMonth: `[de] (eerste|tweede|derde) ${NL_WEEKDAY} (in|van) ${NL_MONTH}`,
  weekLater: 'een (week|weekje) later',
  weekAfterTomorrow: 'morgen over een week',
  thisWeek: `[later] deze week, [het] (eind|einde) [van] (de|deze) week, voor het weekend,
    [in de loop] van de week`,
  nextWeek: `[begin|eind|ergens|halverwege|in de loop van|[het] (begin|eind|einde) van]
    ${NL_NEXT_WEEK}`,
  weekAfterNext: 'de week (daarna|erna|daarop)',
  afterWeekend: 'na (het|dit) weekend',
  weekNumber: '(vanaf|in|per) week #',
  daysAhead: '(over|binnen) # (dagen|werkdagen)',
  weeksAhead: '[vandaag] (over|binnen) [precies] (#|een) (week|weken)',
  fortnight: '',
  monthsAhead: 'over (#|een) (maand|maanden)',
  halfYearAhead: 'over een (half jaar|halfjaar)',
  monthEnd: '[het] (eind|einde) [van] (de|deze) maand',
  vague: `(half|medio|midden|begin|eind|einde|ergens [in]|in|rond|halverwege|in de loop van|[de]
    (eerste|tweede) helft van) (${NL_MONTH}|volgende maand), (na|in|voor|tot|rond) [de|het] (zomer
    |herfstvakantie|kerstvakantie|feestdagen|zomervakantie|meivakantie|voorjaarsvakantie|voorjaar
    |najaar|bouwvak|pasen|kerst|carnaval), over een paar (dagen|weken|maanden),
    over (#|een) (maand|maanden), volgend jaar, over (ongeveer|# a|# of|# tot) (#|een) (week|weken
    |maand|maanden), over een week of #, (dit|komend) weekend`,
  nextMonth: '(volgende|komende) maand',
  month: NL_MONTH,
};

export const DATE_PHRASES: Record<Language, Record<DateKind, string>> = {
  en: ENGLISH_PHRASES,
  nl: DUTCH_PHRASES,
};
