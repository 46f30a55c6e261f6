import { EN, NL } from './fragments';
import type { Frame } from './Frame';
import { IMPLIED_VERBS } from './verbIdioms';
import { VERB_PATTERNS } from './verbs';
import { Vocabulary } from './Vocabulary';

const { enParticiple } = VERB_PATTERNS;

const EN_INBOX =
  '(in your (inbox|mailbox|email|mail|account)|with you|on (its|the) way|in the post)';

/** Explicit promises, from the most specific wording to the most general. */
export const PROMISE_FRAMES: Frame[] = [
  // "You'll have it signed on Tuesday."
  {
    kind: 'commitment',
    verb: 'inside',
    marker: new Vocabulary({
      en: `you will (have|get) (it|them|that) ${enParticiple}`,
      nl: '',
    }),
  },
  // "You'll get a call tomorrow."
  {
    kind: 'commitment',
    verb: IMPLIED_VERBS.call,
    marker: new Vocabulary({
      en: `(you will (get|have|receive)|expect) a [phone] call [back] [from (${EN.colleague}|_ [_]
        $|_)], you will be (called|phoned), (i|we) will try (you|again|to reach you)`,
      nl: `((je|u) wordt|word je|wordt u) ... (gebeld|teruggebeld) [door [een|de|onze] _],
        ((je|u) krijgt|krijg je) ... (belletje|telefoontje) [van _], (ik probeer|probeer ik
        |proberen we) (het|je|u) ... (nog eens|opnieuw|weer|nog een keer|te bereiken)`,
    }),
  },
  // "I'll be in touch."
  {
    kind: 'commitment',
    verb: { en: 'get in touch with', nl: 'informeren' },
    marker: new Vocabulary({
      en: '(will|shall) (be|get) [back] in touch [with you]',
      nl: 'ik breng (je|u) ... op de hoogte',
    }),
  },
  // "You'll hear from me."
  {
    kind: 'commitment',
    verb: IMPLIED_VERBS.contact,
    marker: new Vocabulary({
      en: `you [will] (hear|be hearing) [back|more|something] [from (${EN.colleague}|_)],
        (will|shall) (be|get) in contact [with you], you will (get|have|receive) (an|my) answer,
        expect to hear, you will be contacted`,
      nl: `((je|u) hoort|hoor je|hoort u) [het|meer|iets|nog],
        ((je|u) krijgt|krijg je) ... (antwoord|uitsluitsel)`,
    }),
  },
  // "You'll get the contract today."
  {
    kind: 'commitment',
    verb: IMPLIED_VERBS.send,
    isAmbiguous: true,
    marker: new Vocabulary({
      en: `you (will|should) [also|then] (get|have|receive|be getting|find|see),
        (^ [so|and]|you [can]) (expect|look out for|watch out for), coming (your way|up), (will
        |should) (be ${EN_INBOX}|go out|be (sent|emailed|mailed|posted|forwarded) [out]|come your
        way|follow $), (goes|is going) out, is (on its|coming your) way`,
      nl: `(je|jij|u) (krijgt|ontvangt), (krijg|ontvang) (je|jij), (krijgt|ontvangt) u,
        jullie krijgen, krijgen jullie, van (me|mij|ons) verwachten, (komt|komen) eraan, (komt
        |komen) ... ((jouw|je|uw|jullie) kant op|naar (je|u) toe|per (mail|post)),
        gaat er ... naar (je|u) toe, (gaat|gaan) ... (de deur uit|op de (post|mail)|eruit), (wordt
        |worden) ... (verstuurd|opgestuurd|toegestuurd|gemaild|verzonden), (zit|staat|ligt)
        (${NL.day}|zo|straks|eind van de _|binnen) ... (mail|mailbox|inbox|klaar|mat)`,
    }),
  },
  // "You have it on Friday."
  {
    kind: 'commitment',
    verb: IMPLIED_VERBS.send,
    isAmbiguous: true,
    marker: new Vocabulary({
      en: 'you (get|have|receive)',
      nl: `(je hebt|u heeft|u hebt), (${NL.day}|dan|die|dat|^ (die|dat|de|het|mijn) _) (heb (je
        |jij)|heeft u|hebt u|hebben jullie)`,
    }),
  },
  // "The quote follows on Monday."
  {
    kind: 'commitment',
    verb: IMPLIED_VERBS.send,
    needsDocumentAndDate: true,
    marker: new Vocabulary({
      en: `(goes|is going|will go|will be ready|is ready|will follow|follows|will come|comes|is
        coming|will arrive|will land) [off|out]`,
      nl: 'gaat, gaan, komt, volgt, volgen, is klaar',
    }),
  },
  // "Leave it with me."
  {
    kind: 'commitment',
    verb: IMPLIED_VERBS.arrange,
    marker: new Vocabulary({
      en: `leave (it|that|this) (with|to) me, consider it done, i am on it,
        i will (take care of|see to|deal with)`,
      nl: 'komt (in orde|voor elkaar), laat (dat|het) maar aan mij over',
    }),
  },
  // "I'll send the contract."
  {
    kind: 'commitment',
    verb: 'following',
    marker: new Vocabulary({
      en: `(i|we|${EN.colleague}) [really|definitely|also|just|then] (will|shall|(am|are|is) [just
        |also] (going|about|planning) to|promise to|plan to|intend to), what i will do is`,
      nl: `(ik (zal|ga|kom|probeer|beloof)|(ga|kom|probeer) ik|(dan|dat|die|daar|${NL.day}) zal ik
        |(we|wij) (zullen|gaan)|dan (zullen|gaan) we|${NL.colleague} (zal|gaat))`,
    }),
  },
];
