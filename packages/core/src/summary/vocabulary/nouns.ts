import { Vocabulary } from './Vocabulary';

/** Things that are sent, filled in or arranged in staffing work. */
export const DELIVERABLE = new Vocabulary({
  en: `cv, cvs, resume*, diploma*, certificate*, certification*, cert, certs, degree, transcript*,
    licence*, license*, passport*, id, permit*, visa, vog, vca, code 95, card, cards, pass,
    passes, badge*, key, keys, tag, reference, references, referee*, portfolio, letter*,
    motivation, contract*, agreement*, extension, addendum, offer, quote*, quotation*, proposal*,
    estimate, invoice*, note, terms $, (the|our|your) terms, paper, conditions, rates, rate,
    price*, purchase order, po, payslip*, slip, timesheet*, sheet*, statement*, declaration*,
    claim, expenses, receipt*, payment, advance, refund, correction, calculation, breakdown, form,
    forms, questionnaire*, survey, application, registration, paperwork, papers, document*, file,
    copy, copies, scan, photo*, picture*, screenshot*, proof, video, pdf, test, tests,
    assessment*, module*, elearning, (the|a|your|_ safety|vca|forklift|online) course, training,
    screening, check, instructions, manual, handbook, brochure, leaflet, pack, rules, policy,
    profile*, description*, vacancy, vacancies, advert, shortlist, list, overview, summary,
    report, requirements, spec, specs, drawing*, menu, options, feedback, results, schedule*,
    roster*, rota, planning, dates, availability, invitation, invite, confirmation, reminder,
    link, login, password, code, account, access, address, directions, route, location, details,
    information, info, number, numbers, names, iban, email, mail, message, text, shoes, boots,
    clothing, workwear, uniform*, jacket, vest, helmet, gloves, size, sizes, a laptop, room,
    housing, accommodation, transport, replacement, candidates, leave request, signature, plan,
    selection, thesis, sample*, example*, notes, figures, budget, request, answers, draft, agenda,
    checklist, logbook, timetable, map, voucher, ticket*, (the|a) [_] register, licences,
    subscription, insurance, exam, portal account, film, exercise, assignment, extract, scheme,
    comparison, presentation, slides, guide, article, plans, reports, lists, letters, files,
    courses, booklet, permits, links, offers, claims, refresher, decision, bid, tender, ideas,
    translation, forecast, qualification*, (work|employment) history, records, service record,
    (excel|business) case, case study, running order, printout, costing`,
  nl: `cv, cvs, *diploma*, *certifica*, getuigschrift*, *bewijs, *bewijzen, paspoort*, id,
    legitimatie, *vergunning*, visum, vog*, vca*, code 95, *kaart, *kaartje,
    (de|je|mijn|die|een|nieuwe) pas, *spas, *pasje, tankpas, bankpas, badge, *sleutel*, druppel,
    referentie*, referent*, portfolio, *brief, *briefje*, motivatie, *contract*, *overeenkomst*,
    *verlenging, aanbod, aanbieding, offerte*, *voorstel, *factuur, facturen, *nota, *voorwaarden,
    *tarief, *tarieven, prijsopgave, *order, *strook, *stroken, *strookje*, *weekstaat, urenstaat,
    *verklaring*, *opgaaf, *declaratie*, bon, bonnetje*, *betaling, voorschot, correctie,
    *berekening, specificatie, *formulier*, enquete, *aanvraag, inschrijving, aanmelding,
    *registratie, papieren, *document*, stukken, dossier, *bestand, kopie*, scan, *foto, *fotos,
    fotootje, screenshot*, filmpje, video, pdf, uittreksel, *test, *toets, assessment, *module*,
    elearning, *cursus, *training, screening, *instructie*, handleiding, *handboek, brochure,
    folder, *pakket, *regels, reglement, *profiel*, *omschrijving*, *beschrijving, vacature*,
    *lijst, *lijstje, *overzicht*, samenvatting, verslag, *rapport, *eisen, tekening*, *menu,
    opties, terugkoppeling, uitslag, *rooster*, *planning, data, beschikbaarheid, *uitnodiging,
    *bevestiging, herinnering, *link, linkje, inlog, wachtwoord, *code, account, toegang, *adres,
    route, locatie, details, *informatie, info, *gegevens, *nummer, *nummers, namen, iban, mail,
    mailtje, appje, bericht, berichtje, sms, *schoenen, laarzen, *kleding, uniform, jas, hesje,
    helm, maat, schoenmaat, kledingmaat, maten, laptop, kamer, huisvesting, vervanger, vervanging,
    kandidaten, handtekening, *attest, *plan, selectie, scriptie, voorbeeld*, cijfers, begroting,
    *verzoek, antwoorden, concept, *tijden, *licentie, plattegrond, *bon, *fiche, *gave,
    *register, *verzekering, *examen, *film, *opdracht, *vergelijking, presentatie, *gids,
    *regeling, oproep, advertentie, aangifte, *verslagen, rapportage*, boekje, besluit,
    beslissing, *selectie, *voorschriften, map, *rekening, offerte, beelden, *script, draaiboek,
    papiertje, *schema, vertaling, versie, indeling, addendum, *tekst, *teksten, *lijsten,
    *adressen, *case, *werkstaat, *cijfers`,
});

/** Deliverables that only carry or stand for another one: "a photo of it". */
export const CARRIER = new Vocabulary({
  en: `copy, copies, scan, photo*, picture*, screenshot*, pdf, file, email, mail, message, text,
    whatsapp, version, document*, portal, app, post, inbox, online, new, home`,
  nl: `kopie*, scan, foto*, screenshot*, pdf, bestand, mail, email, mailtje, appje, bericht,
    berichtje, whatsapp, app, versie, document*, portaal, post, mailbox, online, nieuwe, thuis`,
});

/** People and organizations that "them" or "him" can refer to. */
export const PARTY = new Vocabulary({
  en: `client, customer, company, employer, manager, planner, supervisor, foreman,
    team (leader|lead), director, owner, chef, boss, landlord, payroll, hr, accounts, finance,
    (head|back) office, referee*`,
  nl: `klant, opdrachtgever, bedrijf, *werkgever, *manager, planner, leidinggevende, voorman,
    *leider, uitvoerder, directeur, eigenaar, chef, baas, verhuurder, *administratie, hr,
    hoofdkantoor, backoffice, referent*`,
});

/** Dutch nouns that take "het". */
export const NEUTER_NOUN = new Vocabulary({
  en: '',
  nl: `cv, *diploma, *certificaat, getuigschrift, *bewijs, paspoort, id, visum, portfolio,
    *contract, aanbod, *voorstel, *tarief, voorschot, *formulier, *document, dossier, *bestand,
    uittreksel, assessment, *boek, *pakket, *profiel, *overzicht, verslag, *rapport, *menu,
    *rooster, wachtwoord, account, *adres, *nummer, bericht, uniform, salaris, *loon, *verlof,
    *geld, *verzoek, *systeem, magazijn, kantoor, bedrijf, *team, *plan, *schema, *examen, *attest,
    besluit, *onderzoek, *project, portaal, antwoord, *werk, vervoer, *tje, *pje, *sje, *fje, *kje`,
});

const WORKED_HOURS_PATTERNS = {
  en: '(the|my|your|his|her|those|weeks|missing) hours',
  nl: '(de|mijn|je|uw|zijn|haar|die) uren',
};

/** Hours as something to approve or correct, rather than as a unit. */
export const WORKED_HOURS = new Vocabulary(WORKED_HOURS_PATTERNS);

/** What "it" can refer to besides a deliverable. */
export const OTHER_REFERENT = new Vocabulary({
  en: `${WORKED_HOURS_PATTERNS.en}, scarf, umbrella, wallet, charger, hamper, harness`,
  nl: `${WORKED_HOURS_PATTERNS.nl}, sjaal, paraplu, portemonnee, oplader, *shesje, *enboek, lesboek,
    beschikking`,
});

/** A means of reaching a deliverable, which "it" skips: "the test, the link is in your mail". */
export const ACCESS_MEANS = new Vocabulary({
  en: 'link, login, code, address, links',
  nl: '*link, linkje, inlog, code, *adres',
});

/** Can be another word for whatever was just asked for. */
export const GENERIC_DELIVERABLE = new Vocabulary({
  en: `names, details, info, information, number, numbers, papers, paperwork, message, documents,
    stuff`,
  nl: 'namen, gegevens, info, informatie, nummer, nummers, papieren, stukken, documenten, spullen',
});

export const REQUESTED_ITEM_LEAD_IN = new Vocabulary({
  en: `(do you have|have you got|need|missing|not find|not received|waiting for|what about|(could
    |can) you _ [down|up|out]) [a|an|any|your|my|our|the], i have [got] (a|an),
    any chance of [a|some]`,
  nl: `(heb je|heeft u|hebt u|mis) [al|ook|nog|toevallig] [een|je|uw|mijn|de|het],
    ik heb [nog|wel] een, er hoort [ook|nog|wel] een`,
});

export const PERSON = new Vocabulary({
  en: `manager, planner, supervisor, foreman, team (leader|lead), director, owner, chef, boss,
    landlord, referee, contractor, farmer, (payroll|tax) (specialist|adviser), roommate, flatmate,
    neighbour, nephew, niece, colleague, teacher, cousin, friend, daughter, son, brother, sister`,
  nl: `*manager, planner, leidinggevende, voorman, *leider, uitvoerder, directeur, eigenaar, chef,
    *baas, eigenares*, referent, aannemer, notaris, boer, jurist, huisgenoot, buurman,
    buurvrouw, collega, meester, juf, neef, nicht, vriend, vriendin, dochter, zoon, broer,
    zus`,
});

/** Marks a noun as a side remark. */
export const ADJUNCT_LEAD_IN = new Vocabulary({
  en: '(in|on|with|at|by|via|through|from|to) [the|my|your|our|a|an], on',
  nl: '(in|op|bij|via|uit|door|per) [de|het|mijn|je|uw|ons|onze|een]',
});

/** Opens a clause with the noun that it is about. */
export const TOPIC_LEAD_IN = new Vocabulary({
  en: '^ [and] (the|a|an|your|his|her)',
  nl: '^ [en] (de|een|zijn|haar|uw|jouw)',
});

/** Function words that also modify a noun: "fit test", "work permit". */
export const MODIFIER_WORD = new Vocabulary({
  en: 'fit, work, day, night, weekend, time, week',
  nl: '',
});

/** Stands for a noun that was named before: "an official one". */
export const NOUN_SUBSTITUTE = new Vocabulary({ en: 'one, ones', nl: '' });

/** What "it" never means in a task: "it needs your signature", "I have a question". */
export const NON_REFERENT = new Vocabulary({
  en: 'signature, own login, waiting list, feeling, question, idea, problem',
  nl: 'handtekening, wachtlijst, gevoel, vraag, vraagje, idee, probleem',
});

/** A party whose name takes no article. */
export const DEPARTMENT = new Vocabulary({ en: '^ (payroll|hr|accounts|finance) $', nl: '^ hr $' });

/** Documents that are signed or filled in. */
export const FORM = new Vocabulary({
  en: 'contract*, agreement*, form, forms, questionnaire*, addendum, extension, timesheet*, quote',
  nl: '*contract*, *overeenkomst*, *formulier*, vragenlijst, addendum, *verlenging, offerte',
});
