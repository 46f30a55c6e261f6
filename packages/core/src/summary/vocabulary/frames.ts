import { NL } from './fragments';
import type { Frame } from './Frame';
import { INDIRECT_FRAMES } from './indirectFrames';
import { PROMISE_FRAMES } from './promiseFrames';
import { IMPLIED_VERBS } from './verbIdioms';
import { VERB_PATTERNS } from './verbs';
import { Vocabulary } from './Vocabulary';

const { enBase, enGerund, nlStem, nlThirdPerson, nlPlural } = VERB_PATTERNS;

const EN_OPENING =
  '^ [yes|yeah|okay|ok|sure|good|great|fine|no|oh] [and|but|so] [then] [please|just|also|do] [just|also]';
const NL_OPENING = '^ [ja|oke|goed|prima|mooi|top|nee|o|graag] [hoor|graag] [en|maar|dus]';

/** In order of precedence. */
export const FRAMES: Frame[] = [
  ...PROMISE_FRAMES,
  // "Could I have the roster?"
  {
    kind: 'request',
    verb: IMPLIED_VERBS.send,
    isAmbiguous: true,
    marker: new Vocabulary({
      en: `(can|could|may|will|do) (i|we) [also|still|please|maybe|just] (have|get|receive|expect
        |see)`,
      nl: '(krijg|ontvang) ik, (krijgen|ontvangen) (we|wij)',
    }),
  },
  // "Let me have your CV."
  {
    kind: 'request',
    verb: IMPLIED_VERBS.send,
    marker: new Vocabulary({ en: 'let (me|us) have', nl: '' }),
  },
  // "Shall I send the address?"
  {
    kind: 'offer',
    verb: 'following',
    marker: new Vocabulary({
      en: `(shall|should|can|could|may) i, (want|like|need) me to, (i|we) (can|could),
        (okay|ok|alright|all right|mind|help) if i, how about i, why do not i,
        (do|did) i (need|have) to, (am|was) i (supposed|meant) to, i must,
        i would (like|love|be happy) to, i want to`,
      nl: `(zal|kan|mag|moet|moest|zou) ik, ik (kan|wil), ik zou [je|u] [graag|eventueel] graag,
        (wil|wilt) (je|u) dat (ik|we), het (goed|oke|akkoord|handig) (als|dat) ik, dan wil ik`,
    }),
  },
  // "Can you sign the form?"
  {
    kind: 'request',
    verb: 'following',
    marker: new Vocabulary({
      en: `(can|could|would|will) you, (are|be) you able to, you (can|could) [just|also],
        (need|want|like|ask|asking) you to, you [will|do|just|only|still|also|really] [just|only
        |still] (need to|have to|must|should), (do not forget|remember|be sure) to,
        make sure (you|to), if you [could|can|would], (is it|would it be) possible [for you] to,
        all you (need|have) to do is`,
      nl: `(kun|kan|kunt|kunnen|wil|wilt|willen|zou|zouden) ${NL.you},
        (dan|dat|die|daar) (moet|mag) ${NL.you}, (je|jij|u) (moet|kunt|kan|mag|hoeft alleen),
        (lukt het [je|jou|u]|(red|redt) (je|u) het|(zie|ziet) (je|u) kans) [om],
        (heb je|heeft u) tijd om, vergeet [niet] [om], (vraag|vragen) ... om, is het mogelijk om,
        als ${NL.you}, ^ graag`,
    }),
  },
  // "Ik stuur morgen mijn cv."
  {
    kind: 'commitment',
    verb: 'inside',
    isAmbiguous: true,
    marker: new Vocabulary({
      en: `(i|we) [just|also|then] ${enBase}, (i am|we are) ${enGerund}`,
      nl: `ik ${nlStem}, ${nlStem} ik, ik [${NL.day}] ${nlPlural}, (we|wij) ${nlPlural},
        ${nlPlural} (we|wij), ${NL.colleague} ${nlThirdPerson}`,
    }),
  },
  // "Let me ask the client."
  {
    kind: 'commitment',
    verb: 'following',
    isAmbiguous: true,
    marker: new Vocabulary({
      en: 'let me, i [will|would|still|first|just] (need|have) to',
      nl: 'ik moet, moet ik, laat (me|mij)',
    }),
  },
  // "I still need to approve the hours."
  {
    kind: 'mention',
    verb: 'following',
    marker: new Vocabulary({
      en: '(i|we) [still|also|just] (need|have) to',
      nl: 'ik moet, (we|wij) moeten, moet je',
    }),
  },
  // "I'll ask, | and tell you tomorrow."
  {
    kind: 'commitment',
    verb: 'inside',
    verbClasses: ['contact', 'transfer'],
    marker: new Vocabulary({ en: `^ and [then] ${enBase} you`, nl: '' }),
  },
  // "Please bring your passport."
  {
    kind: 'request',
    verb: 'inside',
    isAmbiguous: true,
    marker: new Vocabulary({
      en: `${EN_OPENING} ${enBase}, please ${enBase}, ${EN_OPENING} you (will ${enBase}|[just]
        (send|email|upload|sign|bring|fill|call|return|complete|scan|mail|ask|check|update))`,
      nl: `${NL_OPENING} ${nlStem}, ${NL_OPENING} (${nlThirdPerson} u|${nlPlural} jullie),
        (dan|die|dat) (${nlStem} (je|jij)|${nlThirdPerson} u), jij ${nlThirdPerson}`,
    }),
  },
  // "Mag ik morgen je cv?"
  {
    kind: 'request',
    verb: IMPLIED_VERBS.send,
    isAmbiguous: true,
    marker: new Vocabulary({
      en: '',
      nl: '(kan|mag|zou) ik',
    }),
  },
  ...INDIRECT_FRAMES,
];
