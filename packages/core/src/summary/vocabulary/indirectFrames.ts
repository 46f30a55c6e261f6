import { NL } from './fragments';
import type { Frame } from './Frame';
import { IMPLIED_VERBS } from './verbIdioms';
import { VERB_PATTERNS } from './verbs';
import { Vocabulary } from './Vocabulary';

const { enBase, enThirdPerson, enGerund, enParticiple, nlThirdPerson, nlParticiple } =
  VERB_PATTERNS;

/** Speech acts that name no agent, or whose marker is weak evidence. */
export const INDIRECT_FRAMES: Frame[] = [
  // "When will I hear?"
  {
    kind: 'request',
    verb: IMPLIED_VERBS.contact,
    marker: new Vocabulary({
      en: 'when (will|do|can|would) (i|we) (hear|expect to hear|know)',
      nl: 'wanneer (hoor|weet) ik',
    }),
  },
  // "When do you need it back?"
  {
    kind: 'mention',
    verb: { en: 'return', nl: 'aanleveren' },
    marker: new Vocabulary({
      en: 'when (do|would) you (want|need|like)',
      nl: 'wanneer (wil|wilt|moet|heb|heeft) (je|u)',
    }),
  },
  // "The hours will be paid on Friday."
  {
    kind: 'commitment',
    verb: 'inside',
    isAmbiguous: true,
    needsStatement: true,
    side: 'user',
    marker: new Vocabulary({
      en: `(will|is going to|are going to) be ${enParticiple}`,
      nl: `(wordt|worden) ... ${nlParticiple}`,
    }),
  },
  // "That needs filling in."
  {
    kind: 'need',
    verb: 'inside',
    marker: new Vocabulary({
      en: `(needs|need|has|have) to be ${enParticiple}, (must|should) be ${enParticiple},
        needs ${enGerund}, need (it|that|them) ${enParticiple},
        (can|could) (it|that|they) be ${enParticiple}`,
      nl: '',
    }),
  },
  // "I still need your diploma."
  {
    kind: 'need',
    verb: IMPLIED_VERBS.send,
    marker: new Vocabulary({
      en: `(i|we) [will|do|would|just|only|still|also|really] [just|only|still|also] (need
        |require) [[from you] [now] is], (i am|we are) [still|only|just] (missing|waiting for)
        [[now] is], (i|we) would (like|love) [to (see|have|receive)],
        would (help|be (useful|helpful|handy)) $, (they|client) [will|would|also|still] (need
        |needs|want|wants|like|(have|has) asked for|(are|is) asking for) [to see]`,
      nl: `(ik mis|mis ik|we missen|missen we), (ik ontvang|ontvang ik) graag,
        (zou|wil) ik graag (hebben|ontvangen|zien), nodig, zou (helpen|handig zijn),
        (ze vragen|de klant vraagt) [wel|nog] om`,
    }),
  },
  // "A photo of it would be great."
  {
    kind: 'request',
    verb: IMPLIED_VERBS.send,
    marker: new Vocabulary({
      en: `(could|can|may) i (trouble|ask|bother) you for, any chance of,
        would be (great|good|nice|lovely|welcome) $`,
      nl: 'zou (fijn|mooi|top) zijn $',
    }),
  },
  // "Wendy can phone you on Wednesday."
  {
    kind: 'offer',
    verb: 'inside',
    verbClasses: ['contact', 'transfer'],
    marker: new Vocabulary({
      en: '^ _ [_] (can|could) (call|phone|ring|email)',
      nl: `^ _ [_] kan (je|u) [${NL.day}] (bellen|terugbellen|mailen)`,
    }),
  },
  // "Who tells the supervisor?"
  {
    kind: 'need',
    verb: 'inside',
    verbClasses: ['contact', 'transfer'],
    marker: new Vocabulary({
      en: `who [will|is going to|should] (${enBase}|${enThirdPerson}),
        (somebody|someone) (has to|needs to|should|must) ${enBase}`,
      nl: `^ [en] wie ${nlThirdPerson}`,
    }),
  },
  // "Vrijdag weet je van mij of het lukt."
  {
    kind: 'commitment',
    verb: { en: 'tell', nl: 'laten weten' },
    marker: new Vocabulary({
      en: '',
      nl: `(weet je|je weet|weet u) [${NL.day}] van (mij|me)`,
    }),
  },
  // "Marit will phone you."
  {
    kind: 'commitment',
    verb: 'inside',
    isAmbiguous: true,
    verbClasses: ['contact', 'transfer', 'inquiry'],
    marker: new Vocabulary({
      en: `(will|is going to) [also|then|personally] ${enBase},
        i will (have|get|ask) _ [_] [to] ${enBase}`,
      nl: `^ [en|dus] [dan] _ [_] ${nlThirdPerson}, (dan|${NL.day}) ${nlThirdPerson},
        ${nlThirdPerson} [${NL.day}] (je|u|jou|contact)`,
    }),
  },
  // "Ik tip morgen de manager."
  {
    kind: 'commitment',
    verb: 'unlisted',
    marker: new Vocabulary({
      en: 'i _',
      nl: `ik _, (dan|dat|die|daar|${NL.day}) _ ik`,
    }),
  },
];
