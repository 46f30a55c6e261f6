import type { Language } from '../../documents';
import { getDutchParticiple, getDutchStem } from './dutchInflection';

/**
 * - transfer: hands something over
 * - contact: gets in touch with a person
 * - inquiry: obtains an answer
 * - task: any other piece of work
 * - light: takes its meaning from its object, as in "do the test"
 */
export type VerbClass = 'transfer' | 'contact' | 'inquiry' | 'task' | 'light';

/** Base forms. In Dutch, "+" separates the particle of a separable verb. */
const VERBS: Record<Language, Record<VerbClass, string>> = {
  en: {
    transfer: `send resend email mail forward upload reupload whatsapp app text message post bring
      drop deliver return share submit scan attach provide supply hand pass transfer ping sms ship`,
    contact: `call phone telephone ring contact inform notify remind chase tell report reply respond reach
      answer invite brief warn approach`,
    inquiry: `ask check doublecheck verify investigate discuss enquire inquire consult raise speak
      talk query`,
    task: `prepare draft draw write rewrite sign countersign fill complete finish finalise finalize
      update correct fix adjust amend change revise edit add remove delete register enrol enroll
      book reserve schedule reschedule plan arrange organise organize order request apply renew extend
      approve confirm cancel pay refund reimburse credit invoice process enter introduce present
      propose recommend nominate review read print copy photograph collect pick sort calculate
      recalculate translate activate reset create issue file flag escalate follow unsubscribe
      deregister block mark record select shortlist screen search advertise publish compile gather
      install download log resign decide negotiate swap move replace pitch line close settle
      authorise authorize rebook roster quote list suggest offer amend redo retake collate type repair lodge top reissue void waive assign allocate
      onboard hire rent buy fetch practise study watch mention jot consider`,
    light: `do make get have put take give set go look find let keep pop shoot fire work run try see
      start think leave dig pull stick throw hold handle snap`,
  },
  nl: {
    transfer: `sturen op+sturen door+sturen toe+sturen terug+sturen na+sturen mee+sturen in+sturen
      rond+sturen versturen zenden verzenden toe+zenden mailen emailen door+mailen terug+mailen appen
      whatsappen door+appen smsen uploaden brengen langs+brengen terug+brengen mee+brengen mee+nemen
      leveren aan+leveren in+leveren af+leveren af+geven door+geven delen scannen in+scannen posten
      bezorgen in+dienen over+maken`,
    contact: `bellen terug+bellen op+bellen na+bellen informeren benaderen herinneren terug+koppelen
      terug+komen op+nemen in+lichten reageren berichten rond+bellen telefoneren uit+nodigen aan+schieten door+spelen aan+spreken contacteren
      waarschuwen in+seinen`,
    inquiry: `vragen na+vragen uit+zoeken op+zoeken na+zoeken na+kijken na+gaan checken na+checken
      controleren overleggen bespreken verifieren onderzoeken voor+leggen aan+kaarten na+trekken
      neer+leggen achteraan+gaan praten af+stemmen polsen achterhalen onderhandelen`,
    task: `regelen tekenen ondertekenen in+vullen aan+vullen aan+passen bij+werken updaten
      corrigeren herstellen wijzigen veranderen verbeteren recht+zetten schrijven op+stellen
      op+maken klaar+maken klaar+zetten klaar+leggen af+maken af+ronden aan+maken aan+melden af+melden
      melden in+schrijven uit+schrijven op+geven registreren boeken reserveren plannen in+plannen
      in+roosteren verzetten verplaatsen bestellen aan+vragen op+vragen verlengen vernieuwen
      goed+keuren accorderen bevestigen annuleren af+zeggen op+zeggen betalen uit+betalen na+betalen
      terug+betalen storten crediteren factureren verrekenen declareren verwerken in+voeren door+voeren
      voor+stellen voor+dragen aan+bieden aan+bevelen introduceren lezen door+lezen
      door+nemen bekijken printen uit+printen kopieren fotograferen op+halen af+halen berekenen
      uit+rekenen door+rekenen na+rekenen uit+werken vertalen activeren resetten toe+voegen verwijderen
      selecteren zoeken plaatsen publiceren uit+zetten door+zetten om+zetten stop+zetten open+zetten
      vast+leggen verzamelen voor+bereiden installeren downloaden in+loggen op+lossen op+pakken
      organiseren vervangen ruilen om+ruilen solliciteren op+starten typen uit+typen repareren kopen
      huren op+hogen in+boeken terug+storten terug+draaien af+handelen af+tekenen in+zetten in+delen vrij+geven
      blokkeren schrappen openen fiksen fixen wissen binnen+brengen tippen in+duiken langs+sturen voor+schieten af+drukken samen+stellen
      op+schuiven in+trekken aan+zetten in+spreken`,
    light: `doen maken zetten geven nemen leggen gooien halen kijken laten houden stoppen zorgen
      pakken starten spreken trekken na+denken`,
  },
};

function createVerbTable(language: Language): Map<string, VerbClass> {
  const verbClasses = Object.keys(VERBS[language]) as VerbClass[];
  return new Map(
    verbClasses.flatMap((verbClass) =>
      VERBS[language][verbClass].split(/\s+/).map((verb) => [verb, verbClass] as const),
    ),
  );
}

export const VERB_CLASSES = { en: createVerbTable('en'), nl: createVerbTable('nl') };

function listEnglishForms(verb: string): string[] {
  const stem = verb.replace(/e$/, '');
  const doubled = verb + verb.slice(-1);
  return [verb, `${stem}ing`, `${doubled}ing`, `${stem}ed`, `${doubled}ed`];
}

const ENGLISH_VERBS = [...VERB_CLASSES.en.keys()];
const DUTCH_VERBS = [...VERB_CLASSES.nl.keys()];
const DUTCH_SIMPLE_VERBS = [...new Set(DUTCH_VERBS.map((verb) => verb.replace(/.*\+/, '')))];

const ENGLISH_THIRD_PERSON_FORMS = new Map(
  ['tell', 'call', 'ring', 'inform', 'send', 'bring', 'contact'].map((verb) => [`${verb}s`, verb]),
);
const DUTCH_PARTICIPLES = new Map(DUTCH_VERBS.map((verb) => [getDutchParticiple(verb), verb]));

/** Maps each inflected form to its key in VERB_CLASSES, or to the base of a separable verb. */
export const BASE_FORMS: Record<Language, Map<string, string>> = {
  en: new Map([
    ...ENGLISH_VERBS.flatMap((verb) => listEnglishForms(verb).map((form) => [form, verb] as const)),
    ...ENGLISH_THIRD_PERSON_FORMS,
    ...Object.entries({ sent: 'send', done: 'do', paid: 'pay', made: 'make', brought: 'bring' }),
  ]),
  nl: new Map([
    ...DUTCH_VERBS.map((verb) => [verb.replace('+', ''), verb] as const),
    ...DUTCH_SIMPLE_VERBS.flatMap((verb) =>
      [verb, getDutchStem(verb), `${getDutchStem(verb)}t`].map((form) => [form, verb] as const),
    ),
    ...DUTCH_PARTICIPLES,
    ['houd', 'houden'],
  ]),
};

function joinAlternatives(words: string[]): string {
  return `(${words.join('|')})`;
}

/** Pattern fragments that match one form of any verb. */
export const VERB_PATTERNS = {
  enBase: joinAlternatives(ENGLISH_VERBS),
  enThirdPerson: joinAlternatives([...ENGLISH_THIRD_PERSON_FORMS.keys()]),
  enGerund: joinAlternatives([...BASE_FORMS.en.keys()].filter((form) => form.endsWith('ing'))),
  enParticiple: joinAlternatives(
    [...BASE_FORMS.en.keys()].filter(
      (form) => !VERB_CLASSES.en.has(form) && !/(ing|s)$/.test(form),
    ),
  ),
  nlStem: joinAlternatives(['houd', ...DUTCH_SIMPLE_VERBS.map(getDutchStem)]),
  nlThirdPerson: joinAlternatives(
    DUTCH_SIMPLE_VERBS.map((verb) => getDutchStem(verb).replace(/t?$/, 't')),
  ),
  nlParticiple: joinAlternatives([...DUTCH_PARTICIPLES.keys()]),
  nlPlural: joinAlternatives(DUTCH_SIMPLE_VERBS),
};
