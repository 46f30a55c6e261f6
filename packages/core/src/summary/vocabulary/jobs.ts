import { Vocabulary } from './Vocabulary';

export const JOB_TITLE = new Vocabulary({
  en: `[order] picker*, packer*, [forklift|reach truck|truck|lorry|van|bus|delivery|parcel|taxi
    |ce] (driver|drivers), [machine|cnc|process|crane|forklift] operator*, (warehouse|production
    |factory|construction|care|support) (worker*|employee*|operative*|staff), welder*,
    electrician*, plumber*, carpenter*, painter*, bricklayer*, fitter*, [maintenance|assembly
    |service|car] (mechanic|mechanics|technician*|engineer|engineers), cleaner*, housekeeper*,
    dishwasher*, waiter*, waitress*, bartender*, barista*, cooks, (care|kitchen|management|sales
    |shop|teaching|office) assistant*, nurse, nurses, carer*, receptionist*, secretary,
    bookkeeper*, accountant*, security guard*, courier*, gardener*`,
  nl: `orderpicker*, inpakker*, *chauffeur*, *operator*, *medewerker*, *medewerkster, lasser*,
    elektricien*, loodgieter*, timmerman, schilder, schilders, metselaar*, *monteur*, *draaier,
    schoonmaker*, afwasser*, kok, koks, barista, *assistent*, verpleegkundige*, verzorgende*,
    helpende, begeleider*, receptionist*, secretaresse, boekhouder, *administrateur, beveiliger*,
    koerier*, *bezorger*, hovenier*, *portier, uitzendkrachten`,
});

export const JOB_WORD = new Vocabulary({
  en: 'job, vacancy, position, role, opening',
  nl: 'vacature, functie, baan, plek, klus, sollicitatie, gesolliciteerd, gereageerd, ingeschreven',
});

export const APPLICATION = new Vocabulary({
  en: 'applied, application, responded, registered',
  nl: '',
});

export const STAFFING_NEED = new Vocabulary({
  en: 'need, looking for, short, want, could use',
  nl: 'nodig, zoek, zoeken, tekort, gebruiken',
});

export const VACANCY_LEAD_IN = new Vocabulary({
  en: `(about|for|to|regarding) (the|our|your) _ [_] [_] (job|vacancy|position|role|opening),
    applied`,
  nl: '(over|voor|op) (de|die|jullie) vacature, gesolliciteerd, gereageerd',
});

export const HEAD_COUNT = new Vocabulary({
  en: '(#|a|an) [extra|more|new|experienced]',
  nl: '(#|een) [extra|nieuwe|ervaren]',
});

/** The user brings up work for the candidate. */
export const VACANCY = new Vocabulary({
  en: `job, jobs, vacanc*, position, role, spot, opening, post, placement, assignment, work,
    shift*, (looking|look|looks) for, (need|needs|want|wants) (a|an|someone|somebody|people|#),
    i have (got|a|an|something|found), hiring, applied, application, (is|are) [based|located] in,
    client, company, firm, (want|wants|like|expect) you`,
  nl: `*baan, *baantje, job, vacature*, functie*, *plek, plekje, plaats, opdracht*, klus*, werk,
    werken, *dienst, zoekt, zoeken, nodig, ik heb (een|iets|wat), gesolliciteerd, sollicitatie,
    gereageerd, (is|zit|zitten) in, klant, bedrijf,
    (wil|willen) (je|jou|u) (voor|als|graag|hebben), (je|u) verwachten`,
});

/** Shows that a call is about work. */
export const EMPLOYMENT = new Vocabulary({
  en: `job, jobs, vacanc*, position, role, work, working, worked, shift*, contract, applied,
    application, interview, cv, agency, recruit*, salary, wage*, timesheet*, payslip*, commut*,
    hours (a|per) week, how many hours, (i|you) (can|could) start, digital colleague,
    (i|you) ... (start|begin), notice, start date, (want|wants) you`,
  nl: `baan, bijbaan*, baantje, job, vacature*, functie*, werk, werken, gewerkt, contract,
    *sollicit*, cv, *bureau, recruit*, salaris*, *loon, loonstrook*, urenbrief*, reistijd,
    uur (per|in de) week, hoeveel uur, (kan|kun|kunt) ... (beginnen|starten), digitale collega,
    (ik|je|u) ... (beginnen|starten), opzeg*, startdatum`,
});

/** What a customer and a shop say to each other. */
export const CUSTOMER_SERVICE = new Vocabulary({
  en: `opening (hours|times), (are|is) (you|they|it) open, we (are|will be) (open|closed|shut),
    we (open|close), (what|how much) (does|would|will) ... (cost|come to),
    how much (is|are) (a|an|the), (my|your) (order|parcel|package|booking|reservation),
    a (parcel|table for), tracking, tickets, in stock, deliver*, timetable, receipt,
    per (person|kilo|night), to (rent|hire), what it costs`,
  nl: `openingstijd*, (zijn|gaan) (we|wij|jullie) ... (open|dicht|gesloten|geopend),
    (we|wij) (zijn|gaan) ... (open|dicht|gesloten|geopend), wat (kost|kosten), (het|uw) tarief,
    bestel*, pakketje, reserver*, kaartje*, op voorraad, bezorg*, leveren, levertijd, bent u ... open,
    bonnetje, verhuren,
    per (persoon|kilo|nacht|paar|stuk), wat (het|dat) kost`,
});

/** What a company's phone menu or answering machine says. */
export const RECORDED_MESSAGE = new Vocabulary({
  en: `for ... press #, press # (for|to), you have reached (the|our), your call is important,
    all (our|of our) lines`,
  nl: `voor ... (toets|druk op) #, (toets|druk op) # (voor|om), dit is het antwoordapparaat,
    u bent verbonden met, al onze (medewerkers|lijnen) zijn`,
});

/** The hours and dates in the clause are those on which a business is open. */
export const OPENING_HOURS = new Vocabulary({
  en: '(we|they) (are|will be) [only|now] (open|closed) (#|from|on|until), our opening (hours|times)',
  nl: '((we|wij) zijn|zijn (we|wij)) ... (open|geopend|gesloten|dicht) $, onze openingstijden',
});

/** What each side says only when the remote party is a candidate. */
export const SCREENING = {
  user: new Vocabulary({
    en: `hours ... (do|would|can|could) you [want to|like to] (work|want $|like $|do $),
      hours ... are you (looking for|after), (far|long) ... (would|can|will|are) you ... (travel
      |commute) [to work|for work] $, your cv, put you forward`,
    nl: `uur ... (wil|wilt|kun|kunt|kan|zou) (je|jij|u) ... werken, hoeveel uur (wil|zoek) je $,
      (ver|lang|hoever|hoelang) (wil|wilt|kun|kunt|zou) (je|jij|u) ... reizen $, (je|uw) cv`,
  }),
  remote: new Vocabulary({
    en: 'i (want|would like) to work, i am looking for (work|a job)',
    nl: 'ik wil ... uur ... werken, ik zoek (werk|een (baan|bijbaan))',
  }),
};

/** The user asks this of a candidate, and also of a painter or a garage. */
export const START_QUESTION = new Vocabulary({
  en: '(when|soon) (can|could|would) you (start|begin) [work*] $',
  nl: '(wanneer|snel) (kun|kunt|kan|zou) (je|jij|u) [kunnen] (beginnen|starten) $',
});

/** Ends in the hours that the speaker offers, for work or for a hobby. */
export const HOURS_OFFER = new Vocabulary({
  en: 'i (can|could) [only|now] (do|work) [about|up to] # hours',
  nl: 'ik kan [nu|wel|nog|maar|maximaal|voortaan|(vanaf|per) _ [_]] # uur',
});
