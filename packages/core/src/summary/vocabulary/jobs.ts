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
