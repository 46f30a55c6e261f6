import { EN, NL } from './fragments';
import { Vocabulary } from './Vocabulary';

const MEETING_NAMES = {
  en: `[first|second|final|job|phone|video|online|teams|zoom|intake|introductory|followup
    |evaluation|review|registration] (interview|interviews|meeting|appointment), intake,
    (video|teams|zoom|followup|intake|conference|prep|career*|coaching) (call|chat|session),
    (assessment|selection) day, videocall,
    [site|company|office] visit, tour, walkthrough, walk around, viewing, evaluation, (a|the
    |annual|yearly|quarterly|performance|portfolio|progress) review,
    trial [day|shift|run|morning|afternoon|evening], taster (day|shift), test (drive|weld|day),
    (practical|welding|driving|cooking|skills) (test|assessment|exam),
    [safety] (induction|briefing), orientation, onboarding, introduction [day],
    (info|information|training) (session|day), open day, lunch meeting, kickoff, demo,
    workshop on, (a|the) session, audition, role play, roleplay, refresher, speed date,
    safety (training|instruction), catchup, sitdown, open evening, (info|information) evening`,
  nl: `[eerste|tweede|online|telefonisch|telefonische] (*gesprek|*gesprekje|*afspraak), gesprekken,
    intake, kennismaking, meeting, *overleg, videocall, teamscall, call, *bezoek, *bezoekje,
    rondleiding, evaluatie, proefdag, proefdienst, proefrit, proefronde, rondgang, proefochtend,
    proeflas, lasproef, lasproeven, lastest, rijtest, praktijktest, praktijktoets, meeloopdag,
    meeloopochtend, meeloopdienst, meedraaidag, inwerkdag, introductie*, veiligheidsinstructie,
    *bijeenkomst, open dag, kennismaken, proefdraaien, meelopen, meedraaien, videobellen,
    proefkoken, lunchen, kickoff, *sessie, speeddate, selectiedag, selectiemiddag, rollenspel,
    auditie, voorlichtingsavond, informatieavond, open avond, voorlichting`,
};

const MEETING_VERBS = {
  en: `meet, sit down, get together, catch up, come (in|by|over|round|along|here|and _
    |for|to (a|an|the|our|your|my|us|you|office)|see|at|on the # [of _] at|[on|next] ${EN.day}),
    (can|could|shall) i come $, (drop|pop|stop|swing) (in|by|over|round),
    (walk|look) (round|around) with (me|you),
    (like|want|wants|love) to see (you|him|her), (be|being) (here|at (the|our) (office|branch)),
    show you (around|round), (expect|expecting|expects) you, (for|have|grab) a (chat|coffee),
    (shall|can|could) we (call|talk|speak), let us (call|talk|speak), (schedule|plan|book|set up
    |have|do) a [quick|short|phone] call, in person, face to face,
    (go|look|walk|sit|run|practise|practice|do) ... together,
    take you (round|around), go (through|over) ... with you,
    bring (them|him|her) [both|all] (round|over|along|in) on, (us|we) (have|do|get) lunch,
    come for lunch, come and ... at (our|the) (office|branch)`,
  nl: `langskomen, langs [te] komen, (kom|komt|loop|loopt|wip) ... (langs|binnen), langskom*,
    afspreken, af te spreken, spreken we ... af, kennis [te] maken, maak ... kennis, ontmoeten,
    bijpraten, praten (we|wij) ... bij, (samen|we) om [de] tafel, om de tafel,
    (op|naar) [het|ons|de|onze] (kantoor|vestiging),
    (hier|bij ons|bij jullie|hierheen) (zijn|komen),
    (kun|kan|kunt|wil|wilt|zal|zou) (${NL.you}|ik) ... komen,
    kom (${NL.you}|ik|dan|maar|${NL.day}), komt u, ik kom ${NL.day},
    (wil|willen) ... (je|jou|u) ... (zien|spreken), (verwacht|verwachten) [ik|we|ze] (je|u),
    (zullen|kunnen|laten) we ... (bellen|zitten), bellen we, koffie (drinken|doen),
    mee [te] (lopen|draaien), op proef, (kom|komt|komen) ... (kijken|bekijken|lunchen|praten
    |kennismaken), met (jou|u|je) (doornemen|doorlopen|zitten), kom (op|om),
    samen ... (kijken|langs|naar|zitten|doornemen), meedraait, meeloopt, proefdraait,
    bij (mij|me) (komen|zijn), samenzitten, samen inwerken, samen door, spreken we elkaar ... om`,
};

/** The name of a kind of appointment. */
export const MEETING_NAME = new Vocabulary(MEETING_NAMES);

export const MEETING = new Vocabulary({
  en: `${MEETING_NAMES.en}, ${MEETING_VERBS.en}`,
  nl: `${MEETING_NAMES.nl}, ${MEETING_VERBS.nl}`,
});

/** A meeting that is not between the parties, or is this call itself. */
export const UNRELATED_MEETING = new Vocabulary({
  en: `(in|into|out of|between|to) (a|another) meeting,
    (another|other|team|staff|board|management) (meeting|appointment|interview|agency|company),
    elsewhere, somewhere else, (i|we) [already] have [got] (a|an) (meeting|appointment) $,
    (town|city) hall, drop in on, we call you, appointment with them, tour operator*, trial period,
    municipality, embassy, garage, bank, at school, (visit|meet) my, come (back|home),
    come to (the netherlands|holland|work), nice to meet, how many hours, come to work,
    come by (car|bus|bike|bicycle|train),
    i will have a [quick] (chat|talk) with (the|my|their|him|her|them), face interviews,
    i have [got] (my|a) (driving|theory) (test|exam), (he|she) is ... at the office,
    come (across|up with|down with), my (tour|session|training),
    (interview|conversation|call) ... (recorded|stored|saved|kept),
    book you (a|an|the) (parking|hotel|taxi|room|ticket|flight),
    when (can|could|may) (they|we) expect you, the _ [ones] come in`,
  nl: `(dit|ons|het) gesprek ... (opgenomen|op $), (dit|voor het|fijn|leuk|prettig|goed) gesprek,
    in (gesprek|overleg), (andere|ander) (afspraak|gesprek|bureau|bedrijf), ergens anders, elders,
    al een afspraak, gemeente*, ambassade, garage, bank, (op|van) school, op bezoek (bij|tot),
    kom van, (krijg|heb) ... bezoek, kom ... (terug|thuis|uit), naar nederland, (hoe|daar) kom,
    komen werken, werken $, hoeveel uur, kom ... vrij, met de (auto|fiets|bus|trein),
    (kom|komt) ... beschikbaar, wanneer ... (je|u) [weer] [kunnen] komen $, in dienst,
    kom ik [dan] op # uur, wanneer (kun|kan|kunt) (je|u) ... (werken|terug|vrij|over) komen,
    kom maar ($|door|op), (loop|rij|rijd|fiets|ga) ... bij (de|die|het|dat) ... (binnen|langs),
    ik overleg, overleg ik, (ze|hij|zij) is ... op kantoor, tekort,
    kom ... (tegen $|rond $|erachter), gesprek ... (bewaard|vastgelegd|opgeslagen|opname),
    opname ... gesprek, kom ... met (#|een voorstel|namen|kandidaten)`,
});

/** A way to say "meet" that cannot mean "start work". */
export const VISIT = new Vocabulary({
  en: `meet, see (you|him|her), in person, coffee, lunch, chat, together,
    (come|drop|pop|stop|swing) (in|by|round|and), (i|we) come over, (we|us) (call|talk|speak),
    office, branch`,
  nl: `langs*, afspreken, af te spreken, spreken we, kennis, zien, koffie, samen, bekijken, kijken,
    bellen, kantoor, vestiging`,
});

/** Puts a meeting forward, as opposed to mentioning one. */
export const MEETING_PROPOSAL = new Vocabulary({
  en: `(would|i) (like|love) [you] to, (want|wants) to, let us, invite,
    we (should|need|can|could|are ... due), i (can offer|suggest|propose), time for, move,
    reschedule, postpone, (can|could|shall|would|should|will) (you|we|i), (how|what) about,
    when ... (you|we|suit*), are you (free|available|up), fancy, come`,
  nl: `graag, (wil|willen|wilde), laten we, uitnodigen, nodig ... uit, we (moeten|kunnen),
    stel ... voor, tijd voor, verzetten, verplaatsen, verschuiven,
    (kun|kan|kunt|zou|wil|wilt|kom|komt) (je|u|ik), (zullen|kunnen) we, zal ik,
    wanneer ... (je|u|we|schikt|past), wat (dacht|vind) je, kom, heb je (tijd|zin)`,
});

/** Asks the listener to meet the speaker. */
export const INVITATION = new Vocabulary({
  en: 'shall we, let us, ^ [and|so|then] come, (can|could|would) you come',
  nl: 'zullen we, laten we, ^ [en|dus] kom, (kun|kunt|wil|wilt) (je|u) ... langskomen',
});

/** Puts a meeting in the calendar, or moves it there. */
export const BOOKING = new Vocabulary({
  en: `(book|pencil|put|slot|schedule|plan|write|note|have) (you|it|that|us|him|her) (in|down
    |for), (book|schedule|plan|note) (you|it|that),
    (move|reschedule|shift|push|change|switch) (it|you|that|to),
    in (the|my) (calendar|diary|agenda), be there, (move|reschedule|book|schedule|plan|put) (the
    |your|our) (interview|meeting|appointment|intake)`,
  nl: `(plan|zet|boek|noteer|schrijf) [ik] (je|u|jou|het|dat|hem|m) ... (om|in $|erin|vast $|op
    $), noteer, (verzet|verplaats|verschuif|verzetten|verplaatsen|verschuiven),
    in (de|mijn) agenda, (ben ik|ik ben) [${NL.day}] (er|bij ${NL.you}), prikken,
    (plan|zet) [ik] (het|de|onze) (gesprek|afspraak|intake)`,
});

export const SEE_YOU = new Vocabulary({
  en: 'see (you|each other)',
  nl: `(zie|zien) (ik|we) (je|u|jou|elkaar), (ik zie|we zien) (je|u|jou|elkaar), tot ${NL.day}`,
});

export const CANCELLATION = new Vocabulary({
  en: `cancel*, call (it|that) off, (is|are) off, not (going ahead|happening|coming), skip,
    withdraw, take (it|you) (out|off), fell through`,
  nl: `annuleer, annuleren, geannuleerd, afzeggen, afgezegd, zeg ... af $, niet door, vervalt,
    vervallen, schrap*, (sla|slaan) ... over, uit de agenda, afblazen`,
});

export const AT_OFFICE = new Vocabulary({ en: 'office, branch', nl: 'kantoor, vestiging' });

export const ON_SITE = new Vocabulary({
  en: '(i|we) ... (come|drop|pop|stop|swing) (by|over|round|in|to you|and see)',
  nl: 'ik ... (langskomen|langs|langskom)',
});

/** A call that both parties plan, as opposed to one party calling the other. */
export const SHARED_CALL = new Vocabulary({
  en: `we (call|talk|speak) (again|on|at),
    bring (them|him|her) [both|all] (round|over|along|in) on`,
  nl: 'bellen we (dan|weer|even|om|elkaar), elkaar, kom ... met (hem|haar|ze)',
});

/** Rules out a day without a negative word. */
export const OCCUPIED = new Vocabulary({
  en: `i (work|am working|have to work|am (at work|on holiday|abroad)),
    i have (school|class|an exam|a shift|the kids), i am [still] (in|away)`,
  nl: `werk ik, ik werk, (moet ik|ik moet) ... werken, (zit ik|ik zit|ben ik|ik ben) ... (school
    |vakantie|buitenland), (heb ik|ik heb) ... (les|examen|dienst|de kinderen|al iets),
    (ben|zit) ik [nog] in`,
});

export const MEETING_PARTNER_LEAD_IN = new Vocabulary({
  en: '(with|at|of) [the|our|their]',
  nl: '(met|bij) [de|het|onze|hun]',
});

export const SLOT_QUESTION = new Vocabulary({
  en: '(shall|can|could) we, (can|could) you (do|make|be), are you free, let us, ^ [so|then] come',
  nl: '(zullen|kunnen|laten) we, (kun|kan|kunt) (je|u), schikt, ^ [dan] kom',
});
