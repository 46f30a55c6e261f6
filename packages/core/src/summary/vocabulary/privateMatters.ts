import { Vocabulary } from './Vocabulary';

/** How people introduce a private matter or respond to one, whatever the matter is. */
export const CONFIDENCE_CUE = new Vocabulary({
  en: `between (us|you and me|ourselves), in confidence, off the record, (is|bit|quite|rather)
    (personal|private) $, keep (it|that|this) (to yourself|private|quiet), (not|never) (write
    |writing|note|noting|record|recording) (that|it|this|any), (out of|none of that ...) (my|the
    |your) (notes|file), none of (my|their) business, (no need|not have|not need) to (go into
    |explain), for (trusting|confiding|being so open), get well, feel better, how are you feeling,
    sorry for your loss, suffer* from, tested positive, came down with, struggl* with,
    sorry to hear, i am so sorry $, (how|that is) (awful|frightening|dreadful), poor (you|thing|man
    |woman), look after yourself, take [all] the time you need`,
  nl: `(tussen|onder) ons, in vertrouwen, (je|uw) (vertrouwen|openheid), (is|beetje|nogal) prive,
    (schrijf|zet|leg|noteer) ik (niet|nergens), ik (schrijf|zet|leg|noteer) (dat|het|dit) (niet
    |nergens), niet in (je|uw|mijn|het) dossier, gaat (mij|me|ze|hen) (niks|niets) aan,
    (hoef|hoeft) ... niet (uit te leggen|te vertellen), beterschap, gecondoleerd,
    hoe voel je je, (lijd|lijdt) aan, last van, sterkte,
    wat (naar|erg|heftig|verdrietig|akelig) [voor _] $`,
});

/** Precedes a noun that belongs to a person, which can be a document or a diagnosis. */
export const PERSONAL_POSSESSIVE = new Vocabulary({
  en: '(my|your|his|her) [own]',
  nl: `(mijn|jouw|uw|haar|^ je|(over|van|voor|met|op|naar|tegen|aan|door|na|om) (je|zijn)) [eigen]`,
});

/** In a task, starts a clause that says something about a person. */
export const PERSONAL_CLAUSE_START = new Vocabulary({
  en: `(that|if|whether|why|when|where|how) (i|you|he|she), (he|she) _,
    you (are|were|have|had|get|can|will|need|take|use), about (being|having),
    who (is|was|has|had|*ed), the _ you _`,
  nl: '(dat|of|waar|waarom|wanneer|hoe) (ik|je|jij|u|hij|zij), die (is|was|heeft)',
});

/** Precedes the reason for time off or an advance, or the sender of a personal letter. */
export const PERSONAL_REASON_LEAD_IN = new Vocabulary({
  en: `(off|leave|advance) (for|to _) [a|an|the], (my|your|his|her) (shift|shifts) for [a|an|the],
    (letter|notice|form|order) from [the]`,
  nl: `(vrij|vrije dag|*verlof|voorschot) [_] voor [een|de|het],
    (mijn|je|uw|zijn|haar) (dienst|diensten) voor ..., (brief|oproep|formulier) van [de|het]`,
});

/** In a question, precedes what the speaker is or has: "can I drive | with | narcolepsy?". */
export const SELF_DESCRIPTION_LEAD_IN = new Vocabulary({
  en: `my, for being, test for, after (a|an), (i|me) ... as (a|an),
    (that|if|because|since) i (am|was|have|had|take|use|wear) [been|got|had] [a|an],
    if i get (a|an), i am on, (can|could|may|am|will) i ... (with|despite) [a|an],
    (someone|somebody|people) (with|on) [a|an]`,
  nl: `mijn, ik als, na een, testen ze op, (dat|omdat|nu|terwijl) ik [een], als ik een,
    (kan|mag|krijg) ik ... (met|ondanks) [een], (iemand|mensen) met [een]`,
});

/** Makes the object of a verb such as "add" a piece of information about a person. */
export const PERSONNEL_FILE = new Vocabulary({
  en: '(to|in|on|from) (your|my|his|her|the) (file|notes|record|roster|rota|planning)',
  nl: '(in|aan|uit) (je|uw|mijn|het|de) (dossier|rooster|planning)',
});

/** A question about the consequences of something in the speaker's private life. */
export const DISCLOSURE_QUESTION = new Vocabulary({
  en: `(i (have|need) to|(should|must) i) (tell (them|the _) (about|that|i)|mention|disclose
    |declare), (they|client|employer) (have|need) to know, (they|client|employer) find out,
    (show|come|turn) up (on|in), (count|counts|held) against, (rule|rules) me out, disqualif*,
    (problem|issue|matter|mind) that i, problem with _ people, people like me`,
  nl: `moet ik ... (melden|vertellen|zeggen) ($|dat), (moeten ze|moet de _) (dat|dit|het) weten,
    komen ze (erachter|daarachter), (komt|staat|telt) ... (op|voor|bij) (mijn|de|een) (vog
    |screening), zien ze ... (test|screening|keuring), (probleem|erg|bezwaar|uit) dat ik,
    moeite met _ mensen, mensen (zoals|als) ik`,
});

/** Shows that the hospital or the clinic in a call is a workplace. */
export const CARE_WORK = new Vocabulary({
  en: `nurses, (a|as|registered|head|theatre) nurse, nursing, carer*, care assistant*, porter*,
    patients, (job|jobs|vacancy|position|role|work|worked|working|shift*|placement) (at|in|for
    |with|on) (the|a) [_] (hospital|clinic|ward), (cv|profile|details|you|forward) (to|at|with)
    (the|a) [_] (hospital|clinic), (hospital|clinic) (job|vacancy|needs|is looking|i have)`,
  nl: `*verpleegkundige*, verzorgende*, *assistente, voedingsassistent*, patienten, in de zorg,
    (baan|vacature|functie|werk|werkte|werken|dienst*|plek|cv|profiel) ... (in|bij|naar|aan) (het
    |een|de) (ziekenhuis|kliniek), (voor|voorstellen|voordragen) (aan|bij) (het|de) (ziekenhuis
    |kliniek), ik heb een (ziekenhuis|kliniek), (ziekenhuis|kliniek) (zoekt|gewerkt|werken)`,
});

/** In a task, starts the words that say what it is about or what it is for. */
export const DETAIL_START = new Vocabulary({
  en: `about, regarding, of, for, on, with, from, against, around, after, to, if, what, whether,
    how, why, when, that (it|the|there), until, during`,
  nl: `over, van, vanaf, voor, tegen, met, op, naar, na, om, rond, of, wat, hoe, waarom, wanneer,
    dat _ _, tot, tijdens`,
});

/** Precedes a party, or the work that a photo shows. */
export const HARMLESS_LEAD_IN = new Vocabulary({
  en: '(to|with) (the|their|our), ^ [in|up] (to|with), (photos|pictures) of [my|your]',
  nl: `(aan|bij|met|naar) (de|het|hun|onze), ^ [het|dat] met,
    fotos van [mijn|je|uw]`,
});

/** Opens the complement of a verb with the party that is contacted. */
export const CLIENT_LEAD_IN = new Vocabulary({
  en: '^ [with] the',
  nl: '^ [bij|met] (de|het)',
});

/** After the person who is told, starts what they are told. */
export const REPORTED_SPEECH_START = new Vocabulary({ en: 'that _ _', nl: 'dat _ _' });

/** From the remote party, these can name a visit to any doctor or office. */
export const OWN_APPOINTMENT = new Vocabulary({
  en: 'appointment, session, my _ (meeting|intake|review)',
  nl: '*afspraak, *sessie, *bijeenkomst',
});

/** Precedes the name of a person, a company or a town. */
export const PARTY_NAME_LEAD_IN = new Vocabulary({
  en: 'to, with, at, in, near',
  nl: 'aan, naar, met, bij, in',
});

/** Joins a name to a surname or a company: "Piet van Dijk", "Tomasz from Eddisons". */
export const NAME_CONNECTOR = new Vocabulary({ en: 'from', nl: 'van [de|den|der], ten, ter' });

/** In a statement, precedes what the speaker, a relative or a worker is, has or undergoes. */
export const DISCLOSURE_LEAD_IN = new Vocabulary({
  en: `my, his, her, (i|he|she) (am|is|was|have|has|had|get|gets|got|take|takes|use|wear|keep)
    [been|got|had|having] [on] [a|an|the|these], (me|him|her) on`,
  nl: `mijn, haar, (ik|hij|ze|zij) (ben|is|was|heb|heeft|had|krijg|krijgt|slik|slikt|gebruik|draag
    |vier|zit|loop) [al|net|weer|nog] [aan de|bij de|bij|een]`,
});

/** In a question, starts a clause about the circumstances of the speaker or a relative. */
export const CIRCUMSTANCE_START = new Vocabulary({
  en: `(if|that|while|since|because|now|now that|as long as|until|seeing as) (i|my _),
    (someone|somebody|people|anyone|a person) who`,
  nl: `(als|dat|terwijl|sinds|omdat|nu|zolang|totdat) (ik|mijn _), als je (niet|geen),
    (iemand|mensen) [_] die`,
});

export const PERSONAL_PRONOUN = new Vocabulary({
  en: 'i, me, my, he, him, his, she, her',
  nl: 'ik, me, mij, mijn, hij, hem, zij, haar',
});
