import { NL } from './fragments';
import { Vocabulary } from './Vocabulary';

export const PER_WEEK = new Vocabulary({
  en: '(a|per|each|every|in the|in a|in) week, weekly, week',
  nl: '(per|in de|elke|in) week, wekelijks, werkweek',
});

export const PER_DAY = new Vocabulary({
  en: '(a|per|each|every) (day|shift|night), daily, each, (day|days|shift|shifts)',
  nl: '(per|op een|elke) (dag|dienst|nacht|keer), (dag|dagen|dienst|diensten)',
});

export const DAY_LENGTH_LEAD_IN = new Vocabulary({
  en: '(days|shifts|nights|mornings|afternoons|evenings) of, # times',
  nl: '(dagen|diensten|nachten|ochtenden|middagen|avonden) van, (#|elke) (keer|maal)',
});

export const DAY_COUNT = new Vocabulary({
  en: '# [full|long|short|# (hour|hours)] (days|shifts|nights|mornings|afternoons|evenings|times)',
  nl: '# [hele|volle|lange|korte] (dagen|diensten|nachten|ochtenden|middagen|avonden|keer|maal)',
});

export const HOUR_UNIT = new Vocabulary({
  en: 'hour, hours, hr, hrs, h',
  nl: 'uur*, uren*, urig*, u',
});

export const MINUTE_UNIT = new Vocabulary({ en: 'minute*, mins', nl: 'minu*' });

export const DISTANCE_UNIT = new Vocabulary({
  en: 'km, kilomet*, mile, miles',
  nl: 'km, kilomet*',
});

/** Directly after an amount, shows that it is not weekly hours or a travel time. */
export const OTHER_UNIT = new Vocabulary({
  en: `euro, euros, percent, km, kilomet*, mile, miles, kilo, kilos, year, years, people, degrees,
    hundred, thousand, (a|per) (month|year), days, day, weeks, months, month, oclock, am, pm, an hour, per hour,
    ago, late, later, earlier, early, of (them|us|those|the|my), more $, extra, less $, short,
    thing, things, time $, way $, quarters, (from|to) the (station|bus stop|motorway|highway),
    long $, straight $, in a row`,
  nl: `euro, procent, km, kilomet*, kilo, jaar, man, mensen, graden, honderd, duizend,
    (per|in de) (maand|jaar), dagen, dag, weken, maand, maanden, keer, per uur, geleden,
    te (laat|vroeg|weinig uitbetaald), later, eerder, extra, erbij, minder $, [lopen|fietsen] (van
    |naar) (het station|de (bushalte|snelweg)), lang $, achter elkaar`,
});

/** Directly before a number, shows that it is an age, a label or a time of day. */
export const NON_AMOUNT_LEAD_IN = new Vocabulary({
  en: `i (am|was) [now|already|almost], (in|from|of|for) week, this, which, other, good, nice,
    hundred [and],
    (till|since) [#], (come|am|be) back, (in|until) #, (you are|he is|she is) [only]`,
  nl: `ik (ben|was|word) [nu|al|bijna], ben ik, (in|vanaf|van|voor) week, sinds, (in|tot) #,
    (kilometer|kilometertje|km|euro|jaar|jaartje|dag|week|maand|man|graad) of, (je|u) bent [pas],
    honderd`,
});

/** Makes a number of hours a delay: "within 24 hours". */
export const DELAY_LEAD_IN = new Vocabulary({ en: 'within, ^ in', nl: 'binnen, ^ over' });

/** Makes a small number without a unit a time of day: "after ten". */
export const TIME_LEAD_IN = new Vocabulary({ en: '^ [not|only] (after|before)', nl: 'na' });

/** Makes Dutch "tien uur" a time of day. */
export const CLOCK_LEAD_IN = new Vocabulary({
  en: '',
  nl: `om, van, vanaf, tot, na, rond, tegen, tussen, ${NL.day},
    s (ochtends|morgens|middags|avonds)`,
});

/** Subjects other than the working week in which hours are counted. */
export const OTHER_HOURS_SUBJECT = new Vocabulary({
  en: `overtime, payslip, timesheet, paid, invoice*, billed, missing, holiday hours, leave,
    course, training, study*, school, lessons, class*, slept, sleep, flight, waited, open,
    deliver*, (within|in) # hours, notice, in advance, in the car, volunteer*`,
  nl: `overuren, overwerk*, loonstrook*, urenbrief*, weekstaat, uitbetaald, betaald, factuur, mis,
    missen, ontbre*, vakantieuren, verlof*, cursus, opleiding, studie, school, les, stage,
    geslapen, vlucht, gewacht, open, geopend, bezorg*, geleverd, binnen # uur, van tevoren,
    in de auto, vrijwillig*`,
});

/** Subjects other than the commute in which minutes are counted. */
export const OTHER_MINUTES_SUBJECT = new Vocabulary({
  en: `break, breaks, lunch, late, delay*, wait*, interview, meeting, test, assessment, call,
    chat, talk, form, video, deliver*, order, in advance, beforehand, to spare, (i|you) [only]
    (have|got|have got) [only|about] (#|half|a quarter), (have|got) you [got] #, questions,
    [at] the station $`,
  nl: `pauze*, lunch, te laat, vertraging, wacht*, gewacht, gesprek, intake, vergadering, test,
    toets, bel, bellen, formulier, filmpje, bezorg*, bestelling, van tevoren, (ik heb|heb ik|heb
    je|heeft u) [maar|nog|even|wel] (#|een) [_] [de] [tijd] $, minuten [de] tijd, vragen`,
});

export const ROUND_TRIP = new Vocabulary({
  en: 'there and back, going and coming, round trip, both ways, return trip, (a|per) day',
  nl: 'heen en (terug|weer), retour, per dag',
});

export const ONE_WAY = new Vocabulary({
  en: '(one|each|per) (way|direction), oneway, single',
  nl: 'enkele (reis|rit), enkel, per (rit|keer|richting), heen $',
});

export const COMPARATIVE_CHOICE = {
  larger: new Vocabulary({
    en: 'the (bigger|larger|longer|later|biggest|higher|most|fulltime), more hours',
    nl: '(de|die|het) (grootste|grotere|grote|meeste|langste|hoogste|latere)',
  }),
  smaller: new Vocabulary({
    en: 'the (smaller|shorter|earlier|earliest|smallest|lower|parttime), fewer hours',
    nl: '(de|die|het) (kleinste|kleinere|kleine|minste|kortste|laagste|vroegste)',
  }),
  middle: new Vocabulary({
    en: 'the middle',
    nl: '(de|die|het) middelste, (in|ertussen) het midden',
  }),
  first: new Vocabulary({ en: 'the (first|former)', nl: '(de|die|het|dat) eerste' }),
  last: new Vocabulary({ en: 'the (second|latter|last)', nl: '(de|die|het|dat) (tweede|laatste)' }),
};

/** Function words that can still tell two vacancies apart. */
export const OPTION_NAME = new Vocabulary({
  en: 'weekend*, days, morning*, afternoon*, evening*, night*',
  nl: 'weekend*, ochtend*, middag*, avond*, nacht*',
});

/** Wants to keep the amount that was just called the current one. */
export const SAME_AMOUNT = new Vocabulary({
  en: `the same, same again, keep (it|that|those), stay (at|on|with) that,
    stay (that way|like that), (want|like) that again,
    still (want|like|happy with) (that|those|it), (is|does) that still,
    (that|which) is (just|exactly) what i`,
  nl: `hetzelfde, zo (houden|blijven|laten), aanhouden, (wil|zoek) ik ([ook] weer|ook $),
    blijven (doen|werken), evenveel, (wil|wilt) (je|u) (dat|die) nog, (is|klopt|geldt) dat nog,
    dat is (precies|juist) wat ik`,
});

/** Describes how long a journey is, rather than how long it may be. */
export const DESCRIPTION = new Vocabulary({
  en: `(it|that|this) (is|takes|would be|will be|would take) [me|you] [only|just|about|around|like
    |roughly|a good|nearly|barely] [about] (#|half|an|a), i live, (minutes|hour) (away|from),
    ^ _ is [only|about] (#|half|an hour|a quarter)`,
  nl: `((het|dat|dit) is|is (het|dat)) [voor (mij|jou|u)] [maar|ongeveer|zon|wel|al gauw|net|ruim]
    (#|een|anderhalf), ik woon, (doe ik|ik doe) er, vandaan,
    ^ _ is [maar|ongeveer] (#|een (half|kwartier*|uur*))`,
});

/** Rejects the amount in the clause before it. */
export const DISMISSAL = new Vocabulary({
  en: `[and|but|no] (that|which|it) (is|was|would be) [really|just|way|far|a bit] too,
    no (way|thanks|chance), forget it, [that is] too (far|long|much), i am not doing that`,
  nl: `[en|maar|nee] dat (is|was|wordt|vind ik) [me|mij] [echt|gewoon|veel|wel] te (veel|ver|lang
    |zwaar|weinig|gek|druk|krap), [nee] dat (doe|ga|red|trek) ik niet, [veel] te (ver|lang|veel),
    nee (dank|bedankt), mij niet gezien`,
});

/** After talk of money, a bare number is money too. */
export const MONEY = new Vocabulary({
  en: 'euro, euros, earn, wage, salary, rate, cents, cent, # (an|per) hour',
  nl: 'euro, verdien, verdienen, uurloon, salaris, tarief, cent, # per uur',
});

export const COUNTED_NOUN = new Vocabulary({
  en: `*s, euro, km, k, percent, year, people, children, thousand, hundred, gross, net, _ *ers,
    kilomet*, mile`,
  nl: '*s, *en, euro, km, kilometer, procent, jaar, man, duizend, bruto, netto',
});

export const RANGE_END_LEAD_IN = new Vocabulary({
  en: 'between ... and, from ... to, # maybe',
  nl: 'tussen ... en [de], van ... (tot|naar), # misschien',
});

/** Verbs that look like a COUNTED_NOUN: "thirty-two leaves my Fridays free". */
export const VERB_AFTER_AMOUNT = new Vocabulary({
  en: 'leaves, keeps, gives, means, feels, pays, covers, stays, stands, fits',
  nl: 'ge*, uitge*, opge*, aange*, doorge*, draaien, brengen, krijgen, noteren, rekenen, zetten',
});

/** A noun that a number after it identifies: "bus 22". */
export const LABEL_NOUN = new Vocabulary({
  en: `bus, tram, line, route, number, size, room, gate, code, level, age, turned, aged, *straat,
    *weg, *laan, street, road, euro`,
  nl: `bus, tram, lijn, route, nummer, maat, kamer, code, niveau, schaal, groep, *straat, *weg,
    *laan, *hof, *plein, euro`,
});

export const AND_A_HALF = new Vocabulary({ en: 'and [a] half', nl: 'en [een] half' });

export const FIRST_OPTION = new Vocabulary({ en: '# or', nl: '# of' });

export const NUMBER_ALTERNATIVE = new Vocabulary({
  en: '[or|to] #',
  nl: '[of|tot|a] #',
});

/** The speaker goes back to an earlier question. */
export const RETURN_TO_TOPIC = {
  hours: new Vocabulary({ en: '(the|those|my) hours', nl: '(de|die|mijn) uren' }),
  travel: new Vocabulary({
    en: '(the|that|my) (travel*|commute|journey)',
    nl: '(de|die|dat|het|mijn) (reistijd|reizen)',
  }),
};
