import type { Language } from '../../documents';
import type { Side } from '../conversation/Conversation';
import { EN, NL } from './fragments';
import { IMPLIED_VERBS } from './verbIdioms';
import { VERB_PATTERNS, type VerbClass } from './verbs';
import { Vocabulary } from './Vocabulary';

const {
  enBase,
  enThirdPerson,
  enGerund,
  enParticiple,
  nlStem,
  nlThirdPerson,
  nlPlural,
  nlParticiple,
} = VERB_PATTERNS;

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
   * in which case it is given ("you will get" means "send"). An unlisted verb is inside the marker too.
   */
  verb: 'following' | 'inside' | 'unlisted' | Record<Language, string>;
  /** The marker also fits a habit or the present moment, so the clause must point to the future. */
  isAmbiguous?: boolean;
  /** The marker promises something only between a document and a date: "the quote follows on Monday". */
  needsDocumentAndDate?: boolean;
  /** The only side in whose speech the marker counts. */
  side?: Side;
  /** The only classes of verb that make the marker a speech act. */
  verbClasses?: VerbClass[];
}

const EN_OPENING =
  '^ [yes|yeah|okay|ok|sure|good|great|fine|no|oh] [and|but|so] [then] [please|just|also|do] [just|also]';
const NL_OPENING = '^ [ja|oke|goed|prima|mooi|top|nee|o|graag] [hoor|graag] [en|maar|dus]';
const EN_INBOX =
  '(in your (inbox|mailbox|email|mail|account)|with you|on (its|the) way|in the post)';

function defineFrame(
  kind: SpeechActKind,
  verb: Frame['verb'],
  patterns: Record<Language, string>,
  options: Omit<Frame, 'kind' | 'verb' | 'marker'> = {},
): Frame {
  return { kind, verb, marker: new Vocabulary(patterns), ...options };
}

/** In order of precedence. */
export const FRAMES: Frame[] = [
  defineFrame('commitment', 'inside', {
    en: `you will (have|get) (it|them|that) ${enParticiple}`,
    nl: '',
  }),
  defineFrame('commitment', IMPLIED_VERBS.call, {
    en: `(you will (get|have|receive)|expect) a [phone] call [back] [from (${EN.colleague}|_ [_] $|_)], you will be (called|phoned), (i|we) will try (you|again|to reach you)`,
    nl: '((je|u) wordt|word je|wordt u) ... (gebeld|teruggebeld), ((je|u) krijgt|krijg je) ... (belletje|telefoontje) [van _], (ik probeer|probeer ik|proberen we) (het|je|u) ... (nog eens|opnieuw|weer|nog een keer|te bereiken)',
  }),
  defineFrame(
    'commitment',
    { en: 'get in touch with', nl: 'informeren' },
    {
      en: '(will|shall) (be|get) [back] in touch [with you]',
      nl: 'ik breng (je|u) ... op de hoogte',
    },
  ),
  defineFrame('commitment', IMPLIED_VERBS.contact, {
    en: `you [will] (hear|be hearing) [back|more|something] [from (${EN.colleague}|_)], (will|shall) (be|get) in contact [with you],
      you will (get|have|receive) (an|my) answer, expect to hear, you will be contacted`,
    nl: '((je|u) hoort|hoor je|hoort u) [het|meer|iets|nog], ((je|u) krijgt|krijg je) ... (antwoord|uitsluitsel)',
  }),
  defineFrame(
    'commitment',
    IMPLIED_VERBS.send,
    {
      en: `you (will|should) [also|then] (get|have|receive|be getting|find), (^ [so|and]|you [can]) (expect|look out for|watch out for), coming (your way|up), (will|should) (be ${EN_INBOX}|go out|be (sent|emailed|mailed|posted|forwarded) [out]|come your way|follow $), (goes|is going) out, is (on its|coming your) way`,
      nl: `(je|jij|u) (krijgt|ontvangt), (krijg|ontvang) (je|jij), (krijgt|ontvangt) u, jullie krijgen, krijgen jullie, van (me|mij|ons) verwachten, (komt|komen) eraan, 
      (komt|komen) ... ((jouw|je|uw|jullie) kant op|naar (je|u) toe|per (mail|post)), gaat er ... naar (je|u) toe, (gaat|gaan) ... (de deur uit|op de (post|mail)|eruit),
      (wordt|worden) ... (verstuurd|opgestuurd|toegestuurd|gemaild|verzonden), (zit|staat|ligt) (${NL.day}|zo|straks|eind van de _|binnen) ... (mail|mailbox|inbox|klaar|mat)`,
    },
    { isAmbiguous: true },
  ),
  defineFrame(
    'commitment',
    IMPLIED_VERBS.send,
    {
      en: 'you (get|have|receive)',
      nl: `(je hebt|u heeft|u hebt), (${NL.day}|dan|die|dat) (heb (je|jij)|heeft u|hebt u|hebben jullie)`,
    },
    { isAmbiguous: true },
  ),
  defineFrame(
    'commitment',
    IMPLIED_VERBS.send,
    {
      en: '(goes|is going|will go|will be ready|is ready|will follow|follows|will come|comes|is coming|will arrive|will land) [off|out]',
      nl: 'gaat, gaan, komt, volgt, volgen, is klaar',
    },
    { needsDocumentAndDate: true },
  ),
  defineFrame('commitment', IMPLIED_VERBS.arrange, {
    en: 'leave (it|that|this) (with|to) me, consider it done, i am on it, i will (take care of|see to|deal with)',
    nl: 'komt (in orde|voor elkaar), laat (dat|het) maar aan mij over',
  }),
  defineFrame('commitment', 'following', {
    en: `(i|we|${EN.colleague}) [really|definitely|also|just|then] (will|shall|(am|are|is) [just|also] (going|about|planning) to|promise to|plan to|intend to), what i will do is`,
    nl: `(ik (zal|ga|kom|probeer|beloof)|(ga|kom|probeer) ik|(dan|dat|die|daar|${NL.day}) zal ik|(we|wij) (zullen|gaan)|dan (zullen|gaan) we|${NL.colleague} (zal|gaat))`,
  }),
  defineFrame(
    'request',
    IMPLIED_VERBS.send,
    {
      en: '(can|could|may|will|do) (i|we) [also|still|please|maybe|just] (have|get|receive|expect|see)',
      nl: '(krijg|ontvang) ik, (krijgen|ontvangen) (we|wij)',
    },
    { isAmbiguous: true },
  ),
  defineFrame('offer', 'following', {
    en: `(shall|should|can|could|may) i, (want|like|need) me to, (i|we) (can|could), (okay|ok|alright|all right|mind|help) if i, how about i, why do not i, (do|did) i (need|have) to, (am|was) i (supposed|meant) to, i must,
      i would (like|love|be happy) to, i want to`,
    nl: '(zal|kan|mag|moet|moest|zou) ik, ik (kan|wil), ik zou [je|u] [graag|eventueel] graag, (wil|wilt) (je|u) dat ik, het (goed|oke|akkoord|handig) (als|dat) ik, dan wil ik',
  }),
  defineFrame('request', 'following', {
    en: `(can|could|would|will) you, (are|be) you able to, you (can|could) [just|also], (need|want|like|ask|asking) you to, you [will|do|just|only|still|also|really] [just|only|still] (need to|have to|must|should),
      (do not forget|remember|be sure) to, make sure (you|to), if you [could|can|would], (is it|would it be) possible [for you] to, all you (need|have) to do is`,
    nl: `(kun|kan|kunt|kunnen|wil|wilt|willen|zou|zouden) ${NL.you}, (dan|dat|die|daar) (moet|mag) ${NL.you}, (je|jij|u) (moet|kunt|kan|mag|hoeft alleen), (lukt het [je|jou|u]|(red|redt) (je|u) het|(zie|ziet) (je|u) kans) [om], (heb je|heeft u) tijd om, vergeet [niet] [om], (vraag|vragen) ... om, is het mogelijk om, als ${NL.you}, ^ graag`,
  }),
  defineFrame(
    'commitment',
    'inside',
    {
      en: `(i|we) [just|also|then] ${enBase}, (i am|we are) ${enGerund}`,
      nl: `ik ${nlStem}, ${nlStem} ik, ik [${NL.day}] ${nlPlural}, (we|wij) ${nlPlural}, ${nlPlural} (we|wij), ${NL.colleague} ${nlThirdPerson}`,
    },
    { isAmbiguous: true },
  ),
  defineFrame(
    'commitment',
    'following',
    {
      en: 'let me, i [will|would|still|first|just] (need|have) to',
      nl: 'ik moet, moet ik, laat (me|mij)',
    },
    { isAmbiguous: true },
  ),
  defineFrame('mention', 'following', {
    en: '(i|we) [still|also|just] (need|have) to',
    nl: 'ik moet, (we|wij) moeten, moet je',
  }),
  defineFrame(
    'request',
    'inside',
    {
      en: `${EN_OPENING} ${enBase}, please ${enBase}, ${EN_OPENING} you (will ${enBase}|[just] (send|email|upload|sign|bring|fill|call|return|complete|scan|mail|ask|check|update))`,
      nl: `${NL_OPENING} ${nlStem}, ${NL_OPENING} (${nlThirdPerson} u|${nlPlural} jullie), (dan|die|dat) (${nlStem} (je|jij)|${nlThirdPerson} u), jij ${nlThirdPerson}`,
    },
    { isAmbiguous: true },
  ),
  defineFrame(
    'request',
    IMPLIED_VERBS.send,
    {
      en: '',
      nl: '(kan|mag|zou) ik',
    },
    { isAmbiguous: true },
  ),
  defineFrame('request', IMPLIED_VERBS.contact, {
    en: 'when (will|do|can|would) (i|we) (hear|expect to hear|know)',
    nl: 'wanneer (hoor|weet) ik',
  }),
  defineFrame(
    'mention',
    { en: 'return', nl: 'aanleveren' },
    {
      en: 'when (do|would) you (want|need|like)',
      nl: 'wanneer (wil|wilt|moet|heb|heeft) (je|u)',
    },
  ),
  defineFrame(
    'commitment',
    'inside',
    {
      en: `(will|is going to|are going to) be ${enParticiple}`,
      nl: `(wordt|worden) ... ${nlParticiple}`,
    },
    { isAmbiguous: true, side: 'user' },
  ),
  defineFrame('need', 'inside', {
    en: `(needs|need|has|have) to be ${enParticiple}, (must|should) be ${enParticiple}, needs ${enGerund}, need (it|that|them) ${enParticiple}, (can|could) (it|that|they) be ${enParticiple}`,
    nl: '',
  }),
  defineFrame('need', IMPLIED_VERBS.send, {
    en: '(i|we) [will|do|would|just|only|still|also|really] [just|only|still|also] (need|require) [[from you] [now] is], (i am|we are) [still|only|just] (missing|waiting for) [[now] is], (i|we) would (like|love) [to (see|have|receive)], would (help|be (useful|helpful|handy)) $',
    nl: '(ik mis|mis ik|we missen|missen we), (ik ontvang|ontvang ik) graag, (zou|wil) ik graag (hebben|ontvangen|zien), nodig, zou (helpen|handig zijn)',
  }),
  defineFrame('request', IMPLIED_VERBS.send, {
    en: '(could|can|may) i (trouble|ask|bother) you for, any chance of, would be (great|good|nice|lovely|welcome) $',
    nl: 'zou (fijn|mooi|top) zijn $',
  }),
  defineFrame(
    'offer',
    'inside',
    {
      en: '^ _ [_] (can|could) (call|phone|ring|email)',
      nl: `^ _ [_] kan (je|u) [${NL.day}] (bellen|terugbellen|mailen)`,
    },
    { verbClasses: ['contact', 'transfer'] },
  ),
  defineFrame(
    'need',
    'inside',
    {
      en: `who [will|is going to|should] (${enBase}|${enThirdPerson}), (somebody|someone) (has to|needs to|should|must) ${enBase}`,
      nl: `^ [en] wie ${nlThirdPerson}`,
    },
    { verbClasses: ['contact', 'transfer'] },
  ),
  defineFrame(
    'commitment',
    { en: 'tell', nl: 'laten weten' },
    { en: '', nl: `(weet je|je weet|weet u) [${NL.day}] van (mij|me)` },
  ),
  // A colleague, by name: "Marit will phone you".
  defineFrame(
    'commitment',
    'inside',
    {
      en: `(will|is going to) [also|then|personally] ${enBase}, i will (have|get|ask) _ [_] [to] ${enBase}`,
      nl: `^ [en|dus] [dan] _ [_] ${nlThirdPerson}, (dan|${NL.day}) ${nlThirdPerson}, ${nlThirdPerson} [${NL.day}] (je|u|jou|contact)`,
    },
    { isAmbiguous: true, verbClasses: ['contact', 'transfer'] },
  ),
  defineFrame('commitment', 'unlisted', {
    en: 'i _',
    nl: `ik _, (dan|dat|die|daar|${NL.day}) _ ik`,
  }),
  // "I ask my employer for it. | I do that tomorrow."
  defineFrame(
    'mention',
    'inside',
    { en: `i ${enBase}, ^ ${enGerund}`, nl: `ik ${nlStem}, ${nlStem} ik` },
    { verbClasses: ['transfer', 'contact', 'inquiry', 'task'] },
  ),
];
