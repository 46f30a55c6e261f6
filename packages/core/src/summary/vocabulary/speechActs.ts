import { EN, NL } from './fragments';
import { VERB_PATTERNS } from './verbs';
import { Vocabulary } from './Vocabulary';

const { enBase, enGerund } = VERB_PATTERNS;

/** Words between an English marker and its verb. */
export const PREVERB = new Vocabulary({
  en: `just, also, then, please, maybe, perhaps, possibly, kindly, definitely, certainly,
    personally, quickly, first, now, still, already, gladly, happily, simply, probably, actually,
    immediately, really, of course, at least, be able to, be willing to, be so (kind|good) as to, mind,
    be sure to, make sure (to|i|we|that i), try (to|and), go (and|ahead and), come and, ${EN.day},
    do is, only, instead, rather, even, soon, later, myself, obviously, directly, briefly, properly,
    finally, absolutely, hopefully, have a go at, get round to, (have|need) to`,
  nl: '',
});

/** Shows that a clause in the present tense is about something still to be done. */
export const FUTURE_CUE = new Vocabulary({
  en: `${enBase} (you|me|us|it|them|that|those), ${enGerund} (you|it|them|that),
    (send|sending|email|upload|bring|forward|sign|fill), then, please, just, later, back, now`,
  nl: `dan, wel, even, effe, nog, maar, alvast, zo, nu, gelijk, terug, later, ook, zodra, door,
    mee, na $, na bij, contact, weten, voor (je|jou|u|jullie), (dat|die) _ ik, (stuur|stuurt
    |sturen|mail|mailt|mailen|app|appt|upload|regel|belt|bel|vraag het|geef het|overleg|bespreek
    |meld|schrijf je|stel je), achteraan, erachteraan, ^ _ jij`,
});

/** Withdraws a promise or a request, or says that it is not needed. */
export const RETRACTION = new Vocabulary({
  en: `no need, (not|no longer) (necessary|needed|required),
    (do|does|will) not (need|have to|bother), need not, forget (it|that|about|the|what),
    never mind, (scratch|scrap|skip|cancel|ignore) (that|it|the),
    ^ [no|oh|please] [wait] do not ${enBase}, (then|so) i will not,
    leave (it|that) (for now|then|$), hold off,
    already (have|got|has) [got] (it|that|them|one|your|the),
    (have|got) (it|that|them|one) (already|here), (found|here) it [is], false alarm,
    problem solved, stand down, i (am|will) not [going to] ${enBase},
    ^ [no|actually] [please] do not $, (would|i) rather you did not, stay out of it,
    ^ [oh] [i would] rather not $, no point, ^ [so|then|no|please] do not (order|book|arrange
    |print|post|bring) [it|them|anything] $`,
  nl: `(hoeft|hoef|hoeven) ... (niet|niks|niets|geen), niet [meer] nodig, laat ... maar $,
    laat [dat|het|die|dan] maar, laat ... zitten, vergeet (het|dat|die|de|wat), schrap,
    toch [maar] niet, (doe|stuur) [ik] ... (maar|nog) niet, (slaan|sla) (we|ik) ... over,
    (heb|hebben) [ik|we] (m|hem|het|die|ze|dat) [hier|toch] al, (die|dat) (heb ik|hebben we) al,
    (zit|staat) [er] al in, wacht [daar|er] [nog] [maar] [even] mee, overbodig, laat maar,
    vals alarm, ${VERB_PATTERNS.nlStem} ik niet, [alsjeblieft|liever] [nog] niet doen,
    doe maar niet, ^ [o|nou] liever niet $, heeft geen zin, hoeft (niks|niets) [meer] te,
    ik hoef (niks|niets) [_] te`,
});

/** Words that a retraction can hold without naming what it withdraws. */
export const RETRACTION_WORD = new Vocabulary({
  en: `necessary, needed, required, bother, forget, scrap, skip, cancel, ignore, leave, found,
    system, file, mistake, false, alarm, solved, point`,
  nl: `hoeft, hoef, hoeven, zitten, vergeet, schrap, slaan, sla, overbodig, systeem, dossier,
    fout, vals, alarm, zin`,
});

/** Says that something is lacking, so that "I'll do it" has something to refer to. */
export const LACK = new Vocabulary({
  en: `need*, missing, (has|have) to, must, not (have|got|find|received|signed), still, yet,
    expired, outdated, out of date, wrong, empty, nowhere, (is|are) not in`,
  nl: `nodig, mis, missen, ontbreekt, ontbreken, moet, moeten, nog (niet|geen), verlopen,
    verouderd, verkeerd*, klopt niet, kloppen niet, leeg, nergens, niet (vinden|binnen),
    (staat|staan) niet`,
});

export const VERB_NEGATION = new Vocabulary({
  en: '(will|can|could|do|am|are|would|should) not, never',
  nl: 'niet, geen, nooit, nergens, niks, niets, liever, niemand',
});

/** Tells "you will get the form from me" from "you will get safety shoes". */
export const DELIVERY_CUE = new Vocabulary({
  en: `from (me|us|you), email*, mail, text, whatsapp, message, post, link, invit*, confirmation,
    (can|could|may) (i|we), shortly, soon, later, (can|could|may) i, ^ [and|so] when (do|will)`,
  nl: `van (me|mij|ons|jou|jullie), *mail*, app, appje, whatsapp, sms, bericht*, post, *link*,
    uitnodiging, *bevestiging, toegestuurd, thuisgestuurd, opgestuurd, zo, nog, binnenkort,
    ontvangen, krijgen $, hebben $, die (heb je|heeft u), ^ [en] wanneer (krijg|ontvang)`,
});

/** Marks a promise as separate from the request before it. */
export const ADDITION = new Vocabulary({
  en: '^ [oh|yes|okay] and, also, as well, too $',
  nl: '^ [o|ja|oke] en, ook',
});

export const LOOKUP = new Vocabulary({
  en: `(one|a) (moment|second|sec|minute), hold on, hang on, bear with me, let me [just|quickly]
    (check|see|look) [that|it] [up] [for you] ($|yes|no|the system|your file|my),
    (in|on) (the|my) (system|screen|calendar|diary)`,
  nl: `momentje, (een|1) (moment|seconde|ogenblik*), ogenblikje, wacht [even], blijf even,
    in (het systeem|mijn agenda|je dossier), kijk [meteen|gelijk] even (of|wat)`,
});

/** Starts a clause that gives a reason or a time, and promises nothing. */
export const BACKGROUND_CLAUSE_START = new Vocabulary({
  en: `[and|but] ((before|once|until|because|since|while|as soon as|so that|after|when) (i|you|we
    |they)|so (you|i|we|they) can)`,
  nl: '',
});

/** A detail that is given by saying it. */
export const SPOKEN_DETAIL = new Vocabulary({
  en: `(give|confirm|tell|read|have|get|take|check) [me] (your|the|that) [_] (address|name|number
    |postcode|size|date|email)`,
  nl: `(geven|geef|bevestigen|noemen|controleren|mag ik) ... (*adres|naam|*nummer|postcode|*maat),
    (*adres|naam|*nummer|postcode|*maat) [even] (geven|bevestigen|noemen|controleren)`,
});

export const HANDOVER_CUE = new Vocabulary({
  en: `from (me|us|you), (need|have|get) your, you will (have|get|receive) (the|a|an|my|our),
    (can|could|may) i (have|get) (a|an|the|some) _ of`,
  nl: `van (me|mij|ons|jou|je $|u $|jullie), ${NL.day} (heb je|heb jij|heeft u|krijg je|krijgt u)
    (een|de|het|mijn)`,
});

export const INDEFINITE_OBJECT = new Vocabulary({
  en: 'something, anything',
  nl: 'wat, iets',
});

export const BRINGING = new Vocabulary({
  en: 'bring, take ... (along|with you)',
  nl: 'meenemen, meebrengen, (neem|neemt|breng|brengt) ... mee',
});

export const SIGNING = new Vocabulary({
  en: 'sign*',
  nl: 'handtekening, getekend, ondertekend, tekenen',
});

/** Says that the listener owes something, or asks whether they have it. */
export const MISSING_ITEM = new Vocabulary({
  en: `needs, missing, outstanding, waiting, (has|have) to be, not (have|got|find|received|signed
    |come in|arrived|seen|in yet), still (open|empty|unpaid|blank),
    (do you have|have you got) (a|an|your|any), (where|what about|how about) [is] (your|my|the),
    expect`,
  nl: `nodig, mis, missen, ontbreekt, ontbreken, (moet|moeten) nog,
    nog (niet|geen|steeds|open|leeg), (heb je|heeft u) [al|ook|nog] (een|je|uw), waar blijft,
    hoe (zit|staat) het met, verwachten`,
});

export const CREATION = new Vocabulary({
  en: 'will (make|build|put together|do) (a|an|you a)',
  nl: '(ik maak|maak ik) [even|wel|dan|nog] een',
});

export const STARTING_TO = new Vocabulary({
  en: `(start|begin|try|be) ${enGerund}`,
  nl: '',
});

export const OPEN_OFFER = new Vocabulary({
  en: `(bring|send|need) [you] anything, what (do|should) i [need to] (bring|send),
    what [else] do you need`,
  nl: '(iets|wat) ... (meenemen|meebrengen|opsturen|sturen|aanleveren|nodig)',
});

export const INSTEAD = new Vocabulary({
  en: 'instead $',
  nl: 'in plaats daarvan',
});

/** The digital colleague leaves a question to the recruiter. */
export const QUESTION_HANDOVER = new Vocabulary({
  en: 'pass [on] (your|that|the) question',
  nl: 'geef ... vraag ... door, vraag ... doorgeven',
});

/** Shows that "mag ik" or "je hebt" is an auxiliary, and hands nothing over. */
export const OTHER_MAIN_VERB = new Vocabulary({
  en: '',
  nl: 'beginnen, starten, noteren, zijn $, gezet, gezegd, gedaan, ^ [pas] in op',
});
