import { EN, NL } from './fragments';
import { Vocabulary } from './Vocabulary';

/** The speaker says when they can or cannot work. */
export const WORK_STATEMENT = new Vocabulary({
  en: `i [really|also|only|just] (can|could|will|would|do|want|prefer|am able|am happy|like) ...
    (work|working|do|doing), i am [_] (available|free|unavailable), i (can|could) [not|only] $,
    i (can|could) only, i prefer, (no|only|not) [more] [on|in|at] [the] (nights|weekends|evenings
    |mornings|weekdays|_ shifts|${EN.weekday} $), (nights|weekends|evenings|mornings|weekdays
    |shifts) (only|are (fine|okay|no problem|out)), i can (any|all|every|most) _,
    (morning|afternoon|evening|school hours) only, never on ${EN.weekday},
    i can from #, (mondays|tuesdays|wednesdays|thursdays|fridays|saturdays
    |sundays|weekends|nights|evenings|mornings) (are|is) (impossible|out|no good|not|difficult
    |off)`,
  nl: `(kan|wil|ben|mag|zou) ... (werken|draaien|beschikbaar|inzetbaar),
    (werk|draai) ik (niet|liever|alleen|nooit|graag), ik (werk|draai|doe) (liever|alleen|geen
    |nooit|niet|het liefst), ik (kan|wil) (alleen|geen|niet [meer] in|nooit),
    (op|de) ${NL.weekday} [dan] kan ik (niet meer|nooit), (alleen|nooit) op ${NL.weekday},
    alleen s (ochtends|morgens|middags|avonds|nachts), nooit ... werken, beschikbaar $,
    (geen|alleen) [in|op] [het
    |de] (nacht*|weekend*|avond*|ochtend*|*diensten|overdag|doordeweeks), (weekend*|nachten
    |avonden|ochtenden|doordeweeks|overdag|*diensten|avonds|nachts) (kan|wil|doe) ik,
    niet [meer] werken, ik kan (alle|elke|iedere|de meeste|s|in het weekend|doordeweeks|overdag),
    alleen onder schooltijd, ik kan van #, ik kan [van] ${NL.weekday} tot,
    (maandags|dinsdags|woensdags|donderdags|vrijdags
    |zaterdags|zondags) (kan|lukt|gaat), ${NL.weekday} (en|tot en met) ${NL.weekday} kan ik,
    (door|in) de week (kan|wil) ik`,
});

export const WORK_WORD = new Vocabulary({
  en: '(not|to|can|only|could) work, working, available, unavailable, shift*, can from #, *days',
  nl: 'werk, werken, draai, draaien, beschikbaar, inzetbaar, *dienst, *diensten, kan van #, *dags',
});

export const ONLY = new Vocabulary({
  en: 'only, just, exclusively',
  nl: 'alleen, enkel, uitsluitend',
});

/** English "no" denies a noun that follows it directly, though not a number or a date. */
export const DIRECT_NEGATION = new Vocabulary({ en: '(no|without) [more]', nl: 'zonder' });

export const INABILITY_QUESTION = new Vocabulary({
  en: 'not, unavailable, avoid, rule out, off limits',
  nl: 'niet, verhinderd, vermijden, afvallen',
});

/** Another commitment, which rules out the day that it is on. */
export const OTHER_COMMITMENT = new Vocabulary({
  en: `school, class*, course, lesson*, college, university, study*, kids, children, daughter,
    son, look after, training, football, off, keep ... free`,
  nl: `school, les, lessen, cursus, college, studie, studeer, kinderen, dochter, zoon, *oppas*,
    pas ik, training, voetbal*, papadag, mamadag, vrij (houden|zijn|hebben), vrije dag`,
});

export const ANY_TIME = new Vocabulary({
  en: `(any|every) (day|shift), all (days|shifts|week), (the whole|seven days a) week,
    [am] flexible, always available`,
  nl: `(elke|iedere) (dag|dienst), alle (dagen|diensten), (de hele|zeven dagen per) week,
    flexibel, (kan|ben) altijd`,
});

export const RANGE_CONNECTOR = new Vocabulary({
  en: '^ (to|through|till|until|thru) $',
  nl: '^ (tot [en met]|t m|tm) $',
});

export const LIST_CONNECTOR = new Vocabulary({
  en: 'and, or, nor, on, in, at, the',
  nl: 'en, of, op, in, het, de',
});

export const TIME_LIMIT = new Vocabulary({
  en: `(after|before|until|till|from|between) [half past] (#|*:*) [(and|to|until|till) [half past]
    (#|*:*)] [oclock|am|pm]`,
  nl: `(na|voor|tot|vanaf) (# uur|half #|*:*), (van|tussen) [half] (#|*:*) [uur] (en|tot) [half]
    (#|*:*) [uur]`,
});

export const NAMED_DAY = new Vocabulary({
  en: `${EN.weekday} [morning*|afternoon*|evening*|night*]`,
  nl: NL.weekday,
});

/** Parts of the week other than named days, with their display names. */
export const WORK_PERIODS = [
  {
    name: { en: 'weekends', nl: 'weekenden' },
    words: new Vocabulary({ en: 'weekend, weekends', nl: 'weekend*, weekeinde*' }),
  },
  {
    name: { en: 'weekdays', nl: 'doordeweeks' },
    words: new Vocabulary({
      en: 'weekday*, week days, during the week',
      nl: 'doordeweeks*, door de week, ^ in de week, werkdagen',
    }),
  },
  {
    name: { en: 'daytime', nl: 'overdag' },
    words: new Vocabulary({
      en: `daytime, daytimes, day (shift*|time), during the day, ^ [only|just] days,
        (do|work|prefer) days`,
      nl: 'overdag, dagdienst*, kantoortijden',
    }),
  },
  {
    name: { en: 'school hours', nl: 'onder schooltijd' },
    words: new Vocabulary({ en: 'school (hours|time)', nl: 'schooltijd*, schooluren' }),
  },
  {
    name: { en: 'mornings', nl: 'ochtenden' },
    words: new Vocabulary({
      en: 'mornings, in the morning, (morning|early) shift*, earlies',
      nl: 'ochtend*, s (ochtends|morgens), vroege dienst*, de vroege',
    }),
  },
  {
    name: { en: 'afternoons', nl: 'middagen' },
    words: new Vocabulary({
      en: 'afternoons, in the afternoon, afternoon shift*',
      nl: 'middagen, de middag, s middags, middagdienst*',
    }),
  },
  {
    name: { en: 'evenings', nl: 'avonden' },
    words: new Vocabulary({
      en: `evenings, in the evening, (evening|late|dinner) (shift*|work|rounds), lates,
        ^ evening`,
      nl: `avonden, de avond, s avonds, avonddienst*, avondploeg, avondwerk, late dienst*, de late`,
    }),
  },
  {
    name: { en: 'nights', nl: 'nachten' },
    words: new Vocabulary({
      en: 'nights, night [shift*], nightshift*',
      nl: 'nacht, nachten, s nachts, nachtdienst*, nachtploeg, nachtwerk',
    }),
  },
];

export const PART_OF_DAY = new Vocabulary({
  en: 'all day, the whole day, (after|until) # oclock',
  nl: '[de] hele dag, (na|tot) # uur, *avond',
});

/** Before a weekday, means every such day. */
export const RECURRENCE_LEAD_IN = new Vocabulary({
  en: 'every, each',
  nl: 'op, elke, iedere',
});

/** Rules out the period after it. */
export const EXCEPTION = new Vocabulary({
  en: '(except|apart from|other than|(all|anything|any day|every day) but) [for|on]',
  nl: '(behalve|uitgezonderd|met uitzondering van) [op|de|in]',
});
