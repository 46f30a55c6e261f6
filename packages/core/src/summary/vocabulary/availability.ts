import { NL } from './fragments';
import { Vocabulary } from './Vocabulary';

/** The speaker says that they can start work. */
export const START_STATEMENT = new Vocabulary({
  en: `(i|you) ... (start|starting|begin|join|commence), (can|could) [only] (start|begin), (i|you)
    (am|are|will be|would be|can be|become) [_] (available|free from|free as of|ready to|ready
    from), ^ [so|and|but] (available|starting|free from), (i|you) (can|could) [_] (work|come back
    |be back) (from|again|as of|after), back (to|at) work, start date,
    earliest [for me|i can do] (is|would be), first [working] day, first shift,
    is the (soonest|earliest), i am ... and (ready|free|available) $`,
  nl: `(kan|kun|kunt|zou|wil|mag|ga) ... (beginnen|starten|aan de slag|aan het werk),
    (begin|start) ik, ik (begin|start), (ben|bent|kom) ... (beschikbaar|inzetbaar),
    ^ [dus|en|maar] beschikbaar, (vanaf|per) ... (beschikbaar|vrij|werken|kan ik),
    ik kan [pas|al|weer] (vanaf|per), startdatum, eerste werkdag, op zijn vroegst, eerste dienst,
    (kan|zou) ... instromen, is het vroegst*, ^ na ... ben ik [weer] vrij,
    (ik kan|kan ik) ${NL.day} al $`,
});

/** Starting something other than the job under discussion. */
export const OTHER_START = new Vocabulary({
  en: `course, school, studies, training, (new|another|other) (job|employer|company),
    somewhere else, elsewhere, interview, meeting, call, chat, (start|begin) (on|with) (it|that)`,
  nl: `cursus, school, studie, opleiding, (nieuwe|andere) (baan|werkgever), ergens anders, elders,
    gesprek, intake, afspraak, bellen, eraan, ermee`,
});

/** The date in the clause is that of another phone call. */
export const NEXT_CALL = new Vocabulary({
  en: '(call|ring|phone|try) (me|you)',
  nl: 'bel, belt, bellen, terugbellen, probe* ... opnieuw',
});

/** The date in the clause is a day on which the speaker does not want to work. */
export const DAY_OFF = new Vocabulary({
  en: '(can|could|may) i (have|get|take) ... off, i (need|want|would like) ... off $',
  nl: 'vrij (krijgen|nemen|vragen|hebben), vrijnemen, snipperdag, (mag|krijg) ik ... vrij',
});

export const START_PREPOSITION = new Vocabulary({
  en: '(from|as of|as from|starting|since) [on] [about|around] [the], with effect from [the], as',
  nl: '(vanaf|per|met ingang van) [ongeveer] [de], ^ van',
});

export const END_PREPOSITION = new Vocabulary({
  en: '(until|till|through|up to|before|earlier than|sooner than) [about|around|sometime] [the]',
  nl: '(tot [en met]|t m|voor|eerder dan) [ongeveer] [de]',
});

export const BEFORE_PREPOSITION = new Vocabulary({ en: 'before, _ than', nl: 'voor, eerder dan' });

export const AFTER_PREPOSITION = new Vocabulary({ en: 'after [the]', nl: 'na [de]' });

const EN_LAST_DAY = 'ends, ending, expires, runs (out|until|to), stops, last (day|shift|working)';
const NL_LAST_DAY = 'eindigt, loopt, afgelopen, stopt, verloopt, laatste (dag|werkdag|dienst)';

/** The date is the last day of something else, so it is never the first working day. */
export const LAST_DAY = new Vocabulary({ en: EN_LAST_DAY, nl: NL_LAST_DAY });

/** The date in the clause ends something, rather than starting the new job. */
export const ENDING = new Vocabulary({
  en: `${EN_LAST_DAY}, finish*, (am|come|get|be|fly) back, arrive, graduat*, closes,
    last (trip|night|week), stopped, ended`,
  nl: `${NL_LAST_DAY}, stop, (ben|bent|is|zijn) ... klaar, terug, afstuderen, sluit, gestopt,
    geeindigd`,
});

export const DAY_AFTER = new Vocabulary({
  en: 'the (day after|[very] next day|following day), (right|straight|directly|immediately) after',
  nl: `de dag (erna|daarna|erop), (meteen|direct|gelijk) (daarna|erna),
    daarna ... (meteen|direct|gelijk), aansluitend`,
});

export const AFTERWARDS = new Vocabulary({
  en: 'after that, afterwards, from then, then i (am|can)',
  nl: 'daarna, erna, vanaf dan',
});

/** In answer to "when can you start", means today. */
export const NOW = new Vocabulary({
  en: `(free|available [for work]|start|begin|ready|from) now,
    ^ [oh|well|yes] now [already|actually|really|if you] $, whenever [you], any (time|day|moment),
    anytime, ^ [oh|well] yesterday, already (free|available), directly, as soon as, i can now,
    ^ now, as (of|from) now`,
  nl: `nu [al] (beschikbaar|vrij|beginnen|starten), ^ [o|nou|ja|eigenlijk] nu [al|eigenlijk] $,
    wanneer ${NL.you} [maar] (wilt|wil|willen), (elk|ieder) moment, [het] liefst gisteren,
    ^ [_] gelijk $, gelijk (beginnen|starten|aan de slag), kan gelijk,
    al (vrij|beschikbaar), ik kan (nu|nou al), (vanaf|per) nu`,
});

export const NOTICE_PERIOD = new Vocabulary({ en: 'notice', nl: `opzegtermijn, opzeggen, opzeg` });

export const PERIOD_LENGTH = new Vocabulary({
  en: '(#|a) [full|calendar] (week|weeks|month|months)',
  nl: '(#|een) [volle] (week|weken|maand|maanden|kalendermaand)',
});

export const UNAVAILABILITY = new Vocabulary({
  en: `i (am|will) ... (not|no longer) [be] [_] available, i am ... unavailable, i (can|will|am)
    not [be] [able to|allowed to] (work|start|take on), ^ not available, i am not (free|looking)
    (until|before|for now|at the moment|anymore|any more),
    ^ not for (a while|now|the time being|some time), i can not take [any|more|other],
    i am [fully] booked (solid|until|till|for), ^ not (until|till|before) [the] [late|early|mid]
    (spring|summer|autumn|winter|new year|christmas|easter), i am away (until|till),
    i can (no longer (work|start)|not come to work)`,
  nl: `(ik ben|ben ik) ... niet [meer|per direct] (beschikbaar|inzetbaar),
    ik kan geen diensten meer, ik kan de hele (week|maand|zomer|winter) niet,
    (ik (kan|mag)|(kan|mag) ik) ...
    niet [meer] [komen] (werken|beginnen|starten|aan de slag), ^ [voorlopig] niet beschikbaar,
    ^ voorlopig [nog] [even] niet, werken zit er ... niet in, zit er voorlopig niet in,
    ik ... niet (kan werken|beschikbaar ben), ik (zit|ben) ... (vol|volgeboekt) $,
    kan er (niets|niks) bij hebben, ^ (niet voor|pas (in|na)) (de|het) (lente|voorjaar|zomer
    |herfst|najaar|winter|nieuwe jaar|kerst), kan ik (niks|niets) (aannemen|doen $)`,
});

export const UNAVAILABLE_PERIOD = new Vocabulary({
  en: `for now, at the moment, for the time being, this (year|month|season),
    for the (next|coming) [#|few] (weeks|months|year)`,
  nl: `voorlopig, op dit moment, dit [hele] (jaar|seizoen), deze maand,
    de (komende|eerste) [#|paar] (weken|maanden|tijd)`,
});

export const EVENT_LEAD_IN = new Vocabulary({
  en: 'after, once, as soon as, when, until, first, (wait|waiting) for',
  nl: 'na, zodra, als, nadat, wanneer, tot, eerst, wacht',
});

export const AWAITED_EVENT = new Vocabulary({
  en: `exam, exams, holiday, holidays, vacation, graduation, studies, thesis, internship, wedding,
    move, moving, season, project, trip, [work|residence] permit, visa, [driving] licence, vog,
    childcare, daycare, [_] break`,
  nl: `examen, examens, tentamens, vakantie, afstuderen, studie, scriptie, stage, bruiloft,
    verhuizing, seizoen, project, klus, reis, *vergunning, visum, rijbewijs, vog, *opvang,
    bouwvak, *vakantie, oogst`,
});

export const AVAILABLE_NOW_QUESTION = new Vocabulary({
  en: 'available [for work] (now|at the moment), currently available',
  nl: '(nu|momenteel|op dit moment) [al] beschikbaar',
});

/** The speaker says that they can or cannot, without saying "start". */
export const OWN_ABILITY = new Vocabulary({
  en: `i (can|could), i (am|will be) [not] (yours|free|ready|available|all yours|back),
    (have|count on|use|put|plan) me, (works|fine|okay|good|possible) for me,
    i have (nothing|no work), i (am|will be) (there|good to go|set)`,
  nl: `(kan|zou) ik, ik (kan|zou), (ben ik|ik ben) [weer|niet|pas|helemaal] (vrij|van jullie|er
    weer), op (mij|me) rekenen, (me|mij) (inplannen|inzetten|hebben),
    (heb ik|ik heb) (niks|niets|geen werk), (zit ik|ik zit) (thuis|zonder),
    (ik ben|ben ik) er ... klaar voor, (sta ik|ik sta) ... (klaar|paraat),
    (ben ik|ik ben) (er|van de partij) $`,
});

export const CONCLUSION = new Vocabulary({
  en: '[and] (so|then|which means|that means|that makes)',
  nl: '[en] (dus|dan|dat wordt)',
});

/** Something that keeps the candidate from working on its date. */
export const ABSENCE = new Vocabulary({
  en: `holiday*, vacation, away, abroad, exam*, wedding, married, moving, move, flight, fly, trip,
    i am [still] (in|at), busy`,
  nl: `*vakantie, (ben ik|ik ben|we zijn|zijn we) [nog] weg, buitenland, *examen*, tentamen*,
    bruiloft, trouw*, verhui*, vlieg*, (zit|ben) ik [nog] (in|op|bij),
    ik (zit|ben) [nog] (in|op|bij), bezet`,
});

/** Accepts the day that was just named as the start. */
export const SAME_DAY_START = new Vocabulary({
  en: `(can|could) (start|begin) (then|that day|on that day),
    (free|available) (from then|that day|from that day|by then)`,
  nl: `(vanaf|per) (die (dag|datum)|dan) (ben|kan) ik,
    (dan|die dag) kan ik [wel] (beginnen|starten) $`,
});
