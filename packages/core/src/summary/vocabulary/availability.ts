import { EN, NL } from './fragments';
import { Vocabulary } from './Vocabulary';

/** The speaker says that they can start work. */
export const START_STATEMENT = new Vocabulary({
  en: `(i|you) ... (start|starting|begin|join|commence), (can|could) [only] (start|begin), (i|you) (am|are|will be|would be|can be|become) [_] (available|free from|free as of|ready to|ready from),
    ^ [so|and|but] (available|starting|free from), (i|you) (can|could) [_] (work|come back|be back) (from|again|as of|after), back (to|at) work, start date,
    earliest [for me|i can do] (is|would be), first [working] day, first shift`,
  nl: `(kan|kun|kunt|zou|wil|mag|ga) ... (beginnen|starten|aan de slag|aan het werk), (begin|start) ik, ik (begin|start), (ben|bent|kom) ... (beschikbaar|inzetbaar),
    ^ [dus|en|maar] beschikbaar, (vanaf|per) ... (beschikbaar|vrij|werken|kan ik), ik kan [pas|al|weer] (vanaf|per), startdatum, eerste werkdag, op zijn vroegst, eerste dienst`,
});

/** Starting something other than the job under discussion. */
export const OTHER_START = new Vocabulary({
  en: 'course, school, studies, training, (new|another|other) (job|employer|company), somewhere else, elsewhere, interview, meeting, call, chat, (start|begin) (on|with) (it|that)',
  nl: 'cursus, school, studie, opleiding, (nieuwe|andere) (baan|werkgever), ergens anders, elders, gesprek, intake, afspraak, bellen, eraan, ermee',
});

export const START_PREPOSITION = new Vocabulary({
  en: `(from|as of|as from|starting|since) [on] [about|around] [the], with effect from [the], as`,
  nl: `(vanaf|per|met ingang van) [ongeveer] [de], ^ van`,
});

export const END_PREPOSITION = new Vocabulary({
  en: '(until|till|through|up to|before|earlier than|sooner than) [about|around|sometime] [the]',
  nl: '(tot [en met]|t m|voor|eerder dan) [ongeveer] [de]',
});

export const AFTER_PREPOSITION = new Vocabulary({ en: 'after [the]', nl: 'na [de]' });

/** The date in the clause ends something, rather than starting the new job. */
export const ENDING = new Vocabulary({
  en: `ends, ending, finish*, expires, runs (out|until|to), stops, last (day|shift|working), (am|come|get|be|fly) back, arrive, graduat*, closes, last (trip|night|week)`,
  nl: 'eindigt, loopt, afgelopen, stopt, stop, laatste (dag|werkdag|dienst), klaar, terug, verloopt, afstuderen, sluit',
});

export const DAY_AFTER = new Vocabulary({
  en: 'the (day after|next day|following day), (right|straight|directly|immediately) after',
  nl: 'de dag (erna|daarna|erop), (meteen|direct|gelijk) (daarna|erna), daarna ... (meteen|direct|gelijk), aansluitend',
});

export const AFTERWARDS = new Vocabulary({
  en: 'after that, afterwards, from then, then i (am|can)',
  nl: 'daarna, erna, vanaf dan',
});

/** In answer to "when can you start", means today. */
export const NOW = new Vocabulary({
  en: `(free|available|start|begin|ready|from) now, ^ [oh|well|yes] now [already|actually|really|if you] $, whenever [you], any (time|day|moment), anytime, ^ [oh|well] yesterday,
    already (free|available), directly, as soon as, i can now, ^ now`,
  nl: `nu [al] (beschikbaar|vrij|beginnen|starten), ^ [o|nou|ja|eigenlijk] nu [al|eigenlijk] $, wanneer ${NL.you} [maar] (wilt|wil|willen), (elk|ieder) moment, [het] liefst gisteren,
    gelijk, al (vrij|beschikbaar), ik kan nu`,
});

export const NOTICE_PERIOD = new Vocabulary({ en: 'notice', nl: `opzegtermijn, opzeggen, opzeg` });

export const PERIOD_LENGTH = new Vocabulary({
  en: '(#|a) [full|calendar] (week|weeks|month|months)',
  nl: '(#|een) [volle] (week|weken|maand|maanden|kalendermaand)',
});

export const UNAVAILABILITY = new Vocabulary({
  en: `i (am|will) ... (not|no longer) [be] [_] available, i am ... unavailable, i (can|will|am) not [be] [able to|allowed to] (work|start|take on),
    ^ not available, i am not (free|looking) (until|before|for now|at the moment|anymore|any more), ^ not for (a while|now|the time being|some time), i can not take [any|more|other]`,
  nl: `(ik ben|ben ik) ... niet [meer] (beschikbaar|inzetbaar), (ik (kan|mag)|(kan|mag) ik) ... niet [meer] [komen] (werken|beginnen|starten|aan de slag), ^ [voorlopig] niet beschikbaar, ^ voorlopig [nog] [even] niet, werken zit er ... niet in, zit er voorlopig niet in, ik ... niet (kan werken|beschikbaar ben)`,
});

export const UNAVAILABLE_PERIOD = new Vocabulary({
  en: 'for now, at the moment, for the time being, this (year|month|season), for the (next|coming) [#|few] (weeks|months|year)',
  nl: 'voorlopig, op dit moment, dit [hele] (jaar|seizoen), deze maand, de (komende|eerste) [#|paar] (weken|maanden|tijd)',
});

/** The speaker says when they can or cannot work. */
export const WORK_STATEMENT = new Vocabulary({
  en: `i [really|also|only|just] (can|could|will|would|do|want|prefer|am able|am happy|like) ... (work|working|do|doing), i am [_] (available|free|unavailable),
    i (can|could) [not|only] $, i (can|could) only, i prefer, (no|only|not) [more] [on|in|at] [the] (nights|weekends|evenings|mornings|weekdays|_ shifts|${EN.weekday} $),
    (nights|weekends|evenings|mornings|weekdays|shifts) (only|are (fine|okay|no problem|out)), i can (any|all|every|most) _, school hours only, i can from #, (mondays|tuesdays|wednesdays|thursdays|fridays|saturdays|sundays|weekends|nights|evenings|mornings) (are|is) (impossible|out|no good|not|difficult|off)`,
  nl: `(kan|wil|ben|mag|zou) ... (werken|draaien|beschikbaar|inzetbaar), (werk|draai) ik (niet|liever|alleen|nooit|graag), ik (werk|draai|doe) (liever|alleen|geen|nooit|niet|het liefst),
    ik (kan|wil) (alleen|geen|niet in|nooit), (geen|alleen) [in|op] [het|de] (nacht*|weekend*|avond*|ochtend*|*diensten|overdag|doordeweeks),
    (weekend*|nachten|avonden|ochtenden|doordeweeks|overdag|*diensten|avonds|nachts) (kan|wil|doe) ik, niet [meer] werken, ik kan (alle|elke|iedere|de meeste|s|in het weekend|doordeweeks|overdag), alleen onder schooltijd, ik kan van #, (maandags|dinsdags|woensdags|donderdags|vrijdags|zaterdags|zondags) (kan|lukt|gaat), ${NL.weekday} (en|tot en met) ${NL.weekday} kan ik, (door|in) de week (kan|wil) ik`,
});

export const ONLY = new Vocabulary({
  en: 'only, just, exclusively',
  nl: 'alleen, enkel, uitsluitend',
});

export const INABILITY_QUESTION = new Vocabulary({
  en: 'not, unavailable, avoid, rule out, off limits',
  nl: 'niet, verhinderd, vermijden, afvallen',
});

/** Another commitment, which rules out the day that it is on. */
export const OTHER_COMMITMENT = new Vocabulary({
  en: 'school, class*, course, lesson*, college, university, study*, kids, children, daughter, son, look after, training, football, off, keep ... free',
  nl: 'school, les, lessen, cursus, college, studie, studeer, kinderen, dochter, zoon, *oppas*, pas ik, training, voetbal*, papadag, mamadag, vrij (houden|zijn|hebben), vrije dag',
});

export const ANY_TIME = new Vocabulary({
  en: '(any|every) (day|shift), all (days|shifts|week), (the whole|seven days a) week, [am] flexible, always available',
  nl: '(elke|iedere) (dag|dienst), alle (dagen|diensten), (de hele|zeven dagen per) week, flexibel, (kan|ben) altijd',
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
  en: '(after|before|until|till|from|between) [half past] (#|*:*) [(and|to|until|till) [half past] (#|*:*)] [oclock|am|pm]',
  nl: '(na|voor|tot|vanaf) (# uur|half #|*:*), (van|tussen) [half] (#|*:*) [uur] (en|tot) [half] (#|*:*) [uur]',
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
      en: 'daytime, daytimes, day (shift*|time), during the day, ^ [only|just] days, (do|work|prefer) days',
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
      en: 'evenings, in the evening, (evening|late) shift*, lates',
      nl: 'avonden, de avond, s avonds, avonddienst*, avondploeg, late dienst*, de late',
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

export const NAMED_DAY = new Vocabulary({
  en: `${EN.weekday} [morning*|afternoon*|evening*|night*]`,
  nl: NL.weekday,
});

export const WORK_WORD = new Vocabulary({
  en: `(not|to|can|only|could) work, working, available, unavailable, shift*, can from #, *days`,
  nl: `werk, werken, draai, draaien, beschikbaar, inzetbaar, *dienst, *diensten, kan van #, *dags`,
});

/** English "no" denies a noun that follows it directly, though not a number or a date. */
export const DIRECT_NEGATION = new Vocabulary({ en: '(no|without) [more]', nl: 'zonder' });

export const EVENT_LEAD_IN = new Vocabulary({
  en: `after, once, as soon as, when, until, first, (wait|waiting) for`,
  nl: `na, zodra, als, nadat, wanneer, tot, eerst, wacht`,
});

export const AWAITED_EVENT = new Vocabulary({
  en: `exam, exams, holiday, holidays, vacation, graduation, studies, thesis, internship, wedding, move, moving, season, project, trip, [work|residence] permit, visa, [driving] licence, vog, childcare, daycare, [_] break`,
  nl: `examen, examens, tentamens, vakantie, afstuderen, studie, scriptie, stage, bruiloft, verhuizing, seizoen, project, klus, reis, *vergunning, visum, rijbewijs, vog, *opvang`,
});

export const AVAILABLE_NOW_QUESTION = new Vocabulary({
  en: `available [for work] (now|at the moment), currently available`,
  nl: `(nu|momenteel|op dit moment) [al] beschikbaar`,
});

/** The speaker says that they can or cannot, without saying "start". */
export const OWN_ABILITY = new Vocabulary({
  en: `i (can|could), i (am|will be) [not] (yours|free|ready|available|all yours|back), (have|count on|use|put|plan) me, (works|fine|okay|good|possible) for me, i have (nothing|no work)`,
  nl: `(kan|zou) ik, ik (kan|zou), (ben ik|ik ben) [weer|niet|pas|helemaal] (vrij|van jullie|er weer), op (mij|me) rekenen, (me|mij) (inplannen|inzetten|hebben), (heb ik|ik heb) (niks|niets|geen werk), (zit ik|ik zit) (thuis|zonder), (ik ben|ben ik) er ... klaar voor`,
});

export const CONCLUSION = new Vocabulary({
  en: `[and] (so|then|which means|that means|that makes)`,
  nl: `[en] (dus|dan|dat wordt)`,
});

export const JOB_ENDING = new Vocabulary({
  en: `(contract|job|project|assignment) ... (end*|finish*|runs|stops|expires), last (day|shift)`,
  nl: `(contract|klus|project|werk) ... (loopt|eindigt|stopt|afgelopen), laatste (dag|werkdag|dienst)`,
});

/** Something that keeps the candidate from working on its date. */
export const ABSENCE = new Vocabulary({
  en: `holiday*, vacation, away, abroad, exam*, wedding, married, moving, move, flight, fly, trip, i am [still] (in|at), busy`,
  nl: `*vakantie, weg, buitenland, *examen*, tentamen*, bruiloft, trouw*, verhui*, vlieg*, (zit|ben) ik [nog] (in|op|bij), ik (zit|ben) [nog] (in|op|bij), bezet`,
});

/** Has a date that is not a start date. */
export const OTHER_DATE_SUBJECT = new Vocabulary({
  en: `expir*, valid, birth*, born, (is|was) on (it|the), says, party, off $, ill, sick, due, exam, payslip, paid, invoice, (when|what day|which day) (was|did), dated, when is (the|your) (wedding|holiday)`,
  nl: `verloopt, geldig, geboorte*, geboren, jarig, staat (er|op), feest*, ziek, uitgerekend, *examen, loonstrook*, betaald, factuur, (wanneer|welke dag) (was|heb), vrij (hebben|nemen), vrije dag`,
});

export const CALENDAR_REMARK = new Vocabulary({
  en: `it is (only|already|nearly|almost), today is`,
  nl: `het is (pas|al|alweer|bijna), vandaag is`,
});
