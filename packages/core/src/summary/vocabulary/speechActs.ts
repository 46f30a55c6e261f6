import type { Language } from '../../documents';
import { EN, NL } from './fragments';
import { VERB_PATTERNS } from './verbs';
import { Vocabulary } from './Vocabulary';

const { enBase, enGerund, enParticiple, nlStem, nlThirdPerson, nlPlural } = VERB_PATTERNS;

/**
 * - commitment: the speaker will act
 * - offer: the speaker will act if the listener wants it
 * - request: the listener will act unless they refuse
 * - need: the listener will act if they say so
 * - mention: the speaker names work of their own, which a later clause may agree on
 */
export type SpeechActKind = 'commitment' | 'offer' | 'request' | 'need' | 'mention';

/** A way to put a speech act. */
export interface Frame {
  kind: SpeechActKind;
  marker: Vocabulary;
  /**
   * Where the main verb is: after the marker ("I will | send"), inside it ("ik stuur"), or nowhere,
   * in which case it is given ("you will get" means "send").
   */
  verb: 'following' | 'inside' | Record<Language, string>;
  /** The marker also fits a habit or the present moment, so the clause must point to the future. */
  isAmbiguous?: boolean;
}

const SEND = { en: 'send', nl: 'sturen' };
const INFORM = { en: 'contact', nl: 'informeren' };
const ARRANGE = { en: 'arrange', nl: 'regelen' };

const EN_OPENING =
  '^ [yes|yeah|okay|ok|sure|good|great|fine|no|oh] [and|but|so] [then] [please|just|also|do] [just|also]';
const NL_OPENING = '^ [ja|oke|goed|prima|mooi|top|nee|o|graag] [hoor|graag] [en|maar|dus]';
const EN_INBOX =
  '(in your (inbox|mailbox|email|mail|account)|with you|on (its|the) way|in the post)';

function defineFrame(
  kind: SpeechActKind,
  verb: Frame['verb'],
  patterns: Record<Language, string>,
  options: Pick<Frame, 'isAmbiguous'> = {},
): Frame {
  return { kind, verb, marker: new Vocabulary(patterns), ...options };
}

/** In order of precedence. */
export const FRAMES: Frame[] = [
  defineFrame('commitment', INFORM, {
    en: 'you [will] (hear|be hearing) [back|more|something] [from _], (will|shall) (be|get) in (touch|contact) [with you], you will (get|have|receive) (a [phone] call|an answer|my answer) [back], expect (a [phone] call|to hear), you will be (called|contacted|phoned)',
    nl: '((je|u) hoort|hoor je|hoort u) [het|meer|iets|nog], ((je|u) wordt|word je|wordt u) ... (gebeld|teruggebeld|benaderd), ((je|u) krijgt|krijg je) ... (belletje|telefoontje|antwoord|uitsluitsel)',
  }),
  defineFrame(
    'commitment',
    SEND,
    {
      en: `you (will|should) [also|then] (get|have|receive|be getting|find), you [can] expect, (will|should) (be ${EN_INBOX}|go out|be (sent|emailed|mailed|posted|forwarded) [out]|come your way|follow $), (goes|is going) out, is (on its|coming your) way`,
      nl: `(je|jij|u) (krijgt|ontvangt), (krijg|ontvang) (je|jij), (krijgt|ontvangt) u, jullie krijgen, krijgen jullie,
      (komt|komen) ... ((jouw|je|uw|jullie) kant op|naar (je|u) toe|per (mail|post)), (gaat|gaan) ... (de deur uit|op de (post|mail)|eruit),
      (wordt|worden) ... (verstuurd|opgestuurd|toegestuurd|gemaild|verzonden), (zit|staat|ligt) (${NL.day}|zo|straks) ... (mail|mailbox|inbox|klaar|mat)`,
    },
    { isAmbiguous: true },
  ),
  defineFrame(
    'commitment',
    SEND,
    {
      en: 'you (get|have|receive)',
      nl: '(je hebt|heb je|u heeft|heeft u) (het|m|hem|ze|die)',
    },
    { isAmbiguous: true },
  ),
  defineFrame('commitment', ARRANGE, {
    en: 'leave (it|that|this) (with|to) me, consider it done, i am on it, i will (take care of|see to|deal with)',
    nl: 'komt (in orde|voor elkaar), laat (dat|het) maar aan mij over',
  }),
  defineFrame('commitment', 'following', {
    en: `(i|we|${EN.colleague}) [really|definitely|also|just|then] (will [be]|shall|(am|are|is) [just|also] (going|about|planning) to|promise to|plan to|intend to), what i will do is`,
    nl: `(ik (zal|ga|kom|probeer|beloof)|(ga|kom|probeer) ik|(dan|dat|die|daar|${NL.day}) zal ik|(we|wij) (zullen|gaan)|dan (zullen|gaan) we|${NL.colleague} (zal|gaat))`,
  }),
  defineFrame(
    'request',
    SEND,
    {
      en: '(can|could|may|will|do) (i|we) [also|still|please|maybe|just] (have|get|receive|expect)',
      nl: '(krijg|ontvang) ik, (krijgen|ontvangen) (we|wij)',
    },
    { isAmbiguous: true },
  ),
  defineFrame('offer', 'following', {
    en: `(shall|should|can|could|may) i, (want|like|need) me to, (i|we) (can|could), (okay|ok|alright|all right|mind|help) if i, how about i, why do not i, do i (need|have) to, i must,
      i would (like|love|be happy) to, i want to`,
    nl: '(zal|kan|mag|moet|zou) ik, ik (kan|wil), ik zou [je|u] [graag|eventueel] graag, (wil|wilt) (je|u) dat ik, het (goed|oke|akkoord|handig) (als|dat) ik, dan wil ik',
  }),
  defineFrame('request', 'following', {
    en: `(can|could|would|will) you, (are|be) you able to, you (can|could) [just|also], (need|want|like|ask|asking) you to, you [will|do|just|only|still|also|really] [just|only|still] (need to|have to|must|should),
      (do not forget|remember|be sure) to, make sure (you|to), if you [could|can|would], (is it|would it be) possible [for you] to, all you (need|have) to do is`,
    nl: `(kun|kan|kunt|kunnen|wil|wilt|willen|zou|zouden|moet|mag) ${NL.you}, (je|jij|u) (moet|kunt|kan|mag|hoeft alleen), lukt het [je|jou|u] [om], vergeet [niet] [om], (vraag|vragen) ... om, is het mogelijk om, als ${NL.you}, ^ graag`,
  }),
  defineFrame(
    'commitment',
    'inside',
    {
      en: `(i|we) [just|also|then] ${enBase}, (i am|we are) ${enGerund}`,
      nl: `ik ${nlStem}, ${nlStem} ik, ik [${NL.day}] ${nlPlural}, (we|wij) ${nlPlural}, ${nlPlural} (we|wij), ${NL.colleague} ${nlThirdPerson}, ${nlThirdPerson} ${NL.colleague}`,
    },
    { isAmbiguous: true },
  ),
  defineFrame(
    'commitment',
    'following',
    {
      en: 'let me, i [will|would|still|first|just] (need|have) to, (he|she|they) will',
      nl: 'ik moet, moet ik, laat (me|mij)',
    },
    { isAmbiguous: true },
  ),
  defineFrame('mention', 'following', {
    en: '(i|we) [still|also|just] (need|have) to',
    nl: 'ik moet, (we|wij) moeten',
  }),
  defineFrame(
    'request',
    'inside',
    {
      en: `${EN_OPENING} ${enBase}, please ${enBase}, ${EN_OPENING} you [will|just] (send|email|upload|sign|bring|fill|call)`,
      nl: `${NL_OPENING} ${nlStem}, ${NL_OPENING} (${nlThirdPerson} u|${nlPlural} jullie), (dan|die|dat) (${nlStem} (je|jij)|${nlThirdPerson} u), jij ${nlThirdPerson}`,
    },
    { isAmbiguous: true },
  ),
  defineFrame(
    'request',
    SEND,
    {
      en: '',
      nl: '(kan|mag|zou) ik',
    },
    { isAmbiguous: true },
  ),
  defineFrame('request', INFORM, {
    en: 'when (will|do|can|would) (i|we) (hear|expect to hear|know)',
    nl: 'wanneer (hoor|weet) ik',
  }),
  defineFrame('need', 'inside', {
    en: `(needs|need|has|have) to be ${enParticiple}, (must|should) be ${enParticiple}, needs ${enGerund}, need (it|that|them) ${enParticiple}, (can|could) (it|that|they) be ${enParticiple}`,
    nl: '',
  }),
  defineFrame('need', SEND, {
    en: '(i|we) [will|do|would|just|only|still|also|really] [just|only|still|also] (need|require) [[from you] [now] is], (i am|we are) [still|only|just] (missing|waiting for) [[now] is], (i|we) would (like|love) [to (see|have|receive)]',
    nl: '(ik mis|mis ik|we missen|missen we), (ik ontvang|ontvang ik) graag, nodig',
  }),
];

/** Words between an English marker and its verb. */
export const PREVERB = new Vocabulary({
  en: `just, also, then, please, maybe, perhaps, possibly, kindly, definitely, certainly, personally, quickly, first, now, still, already, gladly, happily, simply, probably,
    actually, immediately, really, of course, at least, be able to, be willing to, be so kind as to, mind, be sure to, make sure (to|i|we|that i), try (to|and), go (and|ahead and), come and, ${EN.day}`,
  nl: '',
});

/** Shows that a clause in the present tense is about something still to be done. */
export const FUTURE_CUE = new Vocabulary({
  en: `${enBase} (you|me|us|it|them|that|those), ${enGerund} (you|it|them|that), (send|sending|email|upload|bring|forward|sign|fill), then, please, just, later, back, now`,
  nl: `dan, wel, even, effe, nog, maar, alvast, zo, nu, gelijk, terug, later, ook, zodra, door, mee, na $, na bij, contact, weten, voor (je|jou|u|jullie), (dat|die) _ ik,
    (stuur|stuurt|sturen|mail|mailt|mailen|app|appt|upload|regel|belt|bel|vraag het|geef het|overleg|bespreek|meld|schrijf je|stel je)`,
});

/** Uses of a task verb for something that happens in the call itself, or that is only polite. */
export const NON_TASK = new Vocabulary({
  en: `(ask|asking) [you] [you] (a (few|couple|quick|question|little)|some [more|short|quick] questions|something|one|#|why|what you|how (old|many|long)|anyway), ask (you|away) $, (can|may|could) i [just] (ask|check|confirm), you can ask,
    tell (me|you|us) (about|what|how|a (bit|little)|more|something|why|that|this|where|which|when|if|your|honestly|the truth|now), tell (me|you) $, (speak|talk) (to you|soon|later|then|up|slower|slowly|more|louder|a (bit|little)|dutch|english|german|polish|freely|now),
    (speak|talk|speaking|talking) $, (speaking|talking) (to|with), (can|could|may|to) [i] (speak|talk) (to|with) (a|someone|somebody), let you (go|get|finish), keep (it|this) (short|brief|quick), keep (you|that|it) in mind, keep (my|an) (eye*|fingers), keep you (posted|updated|informed|on file),
    (i am|we are) (calling|ringing|phoning|looking|checking|following|returning|working), i [just] (call|ring|phone) [you] (about|for|because|to), (call|ring|contact|reach) (me|us) (any|anytime|whenever|on this|if), always, feel free, let me know if,
    (pass on|give|send|tell) ... (regards|love|best|hello|hi), (make a|take) note, (write|put|note|mark) (that|it|this|you|me) down, (just|i) write, record (this|the) call, (check|confirm|read) (that|it|this) back, confirm (your (name|date)|that (you|i)), read (drawings|technical),
    (pick|picking|drop|bring|collect) ... (kids|children|son|daughter|dog), (tell|ask|call) my (wife|husband|mum|mom|mother|father|dad|girlfriend|boyfriend|family), call it, (wrap|finish) up, hang up, end (the|this) call, get (going|started|back to (work|it|my)), ^ [_] [_] (do|have) (you|i|we|they), i [just] (see|think|have|get|got|find|keep|take|work|start|try|look|go|warn|tell|suggest|propose|read|record) (it|that|you|them|we|so) $, i (see|think|suggest), i (have|get|find|keep|take) (it|that|them), (move|moving) (house|to), coffee, dinner, groceries, shopping, birthday, talk it $, ^ [_] [_] [_] (i|we) [also|just] (have|get|work|think|see|keep|find|start|go|look|hold|run|handle|leave), (finish|finishing|end|leave|leaving) (my|the|this) [current] (job|contract|shift|studies|school|work), finish (on|at|there|here|work)`,
  nl: `(vraag|vragen|vraagje) stellen, stel ... (vraag|vragen), (iets|wat|anders) vragen, mag ik [even] (vragen|checken), vraag (maar|me af|me ... af), ik vraag het (maar|omdat), wil ... vragen $,
    (ik bel|bel ik) [je|u|jullie] [even|eigenlijk|alleen|nog|ook] [even] (over|voor|namens|om|omdat|naar aanleiding|in verband|vanwege|met de vraag|gelegen|ongelegen|uit), (ik bel|daarom bel ik|daarvoor bel ik) [je|u] [even|eigenlijk|ook] $,
    (spreek|spreekt|spreken) [ik|je|u|we] (met|elkaar|nederlands|engels), spreek (je|u), (iemand|mens|persoon|medewerker) (spreken|praten), (harder|langzamer|vrijuit|rustig) praten, met rust, laat [ik] (je|u) [weer|maar] (gaan|verder),
    (hou|houd|houden) ... (kort|gedachten|achterhoofd|hoogte|gaten|ogen|bestand), altijd, gerust, groeten, groetjes, (schrijf|zet) [ik] (het|dat) [even] (op|erbij) $, (schrijf|zet) [dan] maar, stel [ik] voor $, (me|mij) [wel|goed|iets bij] voorstellen $,
    (neem|nemen) ... gesprek op, neem [ik] aan, tekening* lezen, (kinderen|zoon|dochter|hond|boodschappen), kijk (eens|maar|aan), kijk ... uit $, ik zoek [nog|wel|ook|nu|eigenlijk] (werk|een baan|iets|#), zoek (je|jij), zoekt u, maak (je|u) geen, teken ik voor, bedanken, (rond|sluit) ... af $, koffie, koken, verjaardag, verhuis*, verhuizen, klaar met, (maak|draai) ... # uur`,
});

/** Withdraws a promise or a request, or says that it is not needed. */
export const RETRACTION = new Vocabulary({
  en: `no need, (not|no longer) (necessary|needed|required), (do|does|will) not (need|have to|bother), need not, forget (it|that|about|the|what), never mind, (scratch|scrap|skip|cancel|ignore) (that|it|the),
    ^ [no|oh|please] [wait] do not ${enBase}, (then|so) i will not, leave (it|that) (for now|then|$), hold off, already (have|got|has) [got] (it|that|them|one|your|the), (have|got) (it|that|them|one) (already|here), (found|here) it [is]`,
  nl: `(hoeft|hoef|hoeven) ... (niet|niks|niets|geen), niet [meer] nodig, laat ... maar $, laat [dat|het|die|dan] maar, laat ... zitten, vergeet (het|dat|die|de|wat), schrap, toch [maar] niet, (doe|stuur) [ik] ... (maar|nog) niet,
    (slaan|sla) (we|ik) ... over, (heb|hebben) [ik|we] (m|hem|het|die|ze|dat) [hier|toch] al, (die|dat) (heb ik|hebben we) al, (zit|staat) [er] al in, wacht [daar|er] [nog] [maar] [even] mee, overbodig`,
});

/** Words that a retraction can hold without naming what it withdraws. */
export const RETRACTION_WORD = new Vocabulary({
  en: 'necessary, needed, required, bother, forget, scrap, skip, cancel, ignore, leave, found, system, file, mistake',
  nl: 'hoeft, hoef, hoeven, zitten, vergeet, schrap, slaan, sla, overbodig, systeem, dossier, fout',
});

/** Says that something is lacking, so that "I'll do it" has something to refer to. */
export const LACK = new Vocabulary({
  en: 'need*, missing, (has|have) to, must, not (have|got|find|received|signed), still, yet, expired, outdated, out of date, wrong, empty',
  nl: 'nodig, mis, missen, ontbreekt, ontbreken, moet, moeten, nog (niet|geen), verlopen, verouderd, verkeerd*, klopt niet, kloppen niet, leeg',
});

export const VERB_NEGATION = new Vocabulary({
  en: '(will|can|could|do|am|are|would|should) not, never',
  nl: `niet, geen, nooit, niks, niets, liever`,
});

/** Means "today" beside a promise. */
export const SHORTLY = new Vocabulary({
  en: 'now, shortly, (when|once|as soon as) i (am|get) (home|back at my desk)',
  nl: 'nu, gelijk, zo (even|terug|een|de|het|je|nog|door|op|naar|voor|in|na|mijn|wel|toe|$), (als|zodra) ik thuis',
});

/** Makes the next date the subject of a task rather than its deadline: "the roster for Monday". */
export const SUBJECT_DATE_LEAD_IN = new Vocabulary({
  en: '(for|of|from|about|until|starting|to) [the], (interview|meeting|appointment|shift|start|available|free|come|(can|to) work|(day|be|are) off) [on]',
  nl: 'van, vanaf, per, over, tot, naar, (*gesprek|afspraak|dienst) op, (*rooster|planning|*dienst|*diensten|vervanger|vervanging|iemand|mensen|in|af|vrij) voor',
});

/** Tells "you will get the form from me" from "you will get safety shoes". */
export const DELIVERY_CUE = new Vocabulary({
  en: `from (me|us|you), email*, mail, text, whatsapp, message, post, link, invit*, confirmation, (can|could|may) (i|we), shortly, soon, later`,
  nl: `van (me|mij|ons|jou|jullie), *mail*, app, appje, whatsapp, sms, bericht*, post, *link*, uitnodiging, *bevestiging, toegestuurd, thuisgestuurd, opgestuurd, zo, nog, binnenkort, ontvangen, krijgen $, hebben $`,
});

/** Marks a promise as separate from the request before it. */
export const ADDITION = new Vocabulary({
  en: `^ [oh|yes|okay] and, also, as well, too $`,
  nl: `^ [o|ja|oke] en, ook`,
});

export const LOOKUP = new Vocabulary({
  en: `(one|a) (moment|second|sec|minute), hold on, hang on, bear with me, let me [just|quickly] (check|see|look) [that|it] [up] [for you] ($|yes|no|the system|your file|my), (in|on) (the|my) (system|screen|calendar|diary)`,
  nl: `momentje, (een|1) (moment|seconde|ogenblik*), ogenblikje, wacht [even], blijf even, in (het systeem|mijn agenda|je dossier), kijk [meteen|gelijk] even (of|wat)`,
});
