import {
  applyAllRewrites,
  applyFirstRewrite,
  removeQuotes,
  replaceContactName,
  type Rewrite,
  type SpokenInstruction,
} from './Instruction';
import type { SpokenNames } from './Script';

const COMMAND =
  /^(?:(?:en|dan|graag|daarna),? )*(vraag(?! is (?:of|alleen|wel|nog)\b)|vertel|zeg)(?: (?:ook|even|nog|eens|meteen|alsjeblieft|aub))*(?: (?:aan |tegen )?(?:haar|hem|de kandidaat|de kandidate))?(?: (?:ook|even|nog|eens|meteen))*[,:]? (.+)$/iu;
/** "Kun je vragen of…" is a command in the form of a question. */
const POLITE_COMMANDS: Rewrite[] = [
  [/^(?:kun je|kan je|wil je|graag)(?: (?:ook|even|haar|hem))* vragen\b/i, 'vraag'],
  [/^(?:kun je|kan je|wil je|graag)(?: (?:ook|even|haar|hem))* (?:zeggen|vertellen)\b/i, 'zeg'],
];
/** "Zeg niets over het salaris" starts like a command but forbids speech. */
const PROHIBITION =
  /^(?:(?:vooral|liever|zeker|maar|absoluut) )*(?:niet|niets|niks|nooit|nergens|niemand|geen|zo min)\b|^(?:het|dit|dat) (?:\w+ )?niet(?: tegen| aan|$)/i;

/** "U" takes the verb forms of the third person, except for "is". */
const SECOND_PERSON: Rewrite[] = [
  [/\b(?:de kandidaat|de kandidate|hij\/zij|hij of zij|(?<= )ie)\b/gi, 'zij'],
  [/\bis (?:hij|zij|ze)\b/gi, 'bent u'],
  [
    /\b(?:hij|zij|ze)((?: (?!(?:dat|die|wat|waar|als|of|en|maar|omdat|hoe)\b)\S+)*?) is\b/gi,
    'u$1 bent',
  ],
  [/\b(?:hij|zij|hem)\b/gi, 'u'],
  // Without a singular verb, "ze" before a final plural verb means "they".
  [
    /\bze\b(?=.*\b(?:\w+t|kan|mag|wil|zal|zou|was|had)\b|(?!.*en$))|(?<=\b(?:heeft|gaat|komt|moet|kan|mag|wil|zou) )ze\b/gi,
    'u',
  ],
  [/\b(?:z['’]n|zijn\/haar|zijn of haar)\b/gi, 'uw'],
  [
    /(^|\b(?:al|naar|over|van|met|op|in|om|voor|dat|of|wat|is|u|ik|we) )zijn(?= (?!de|het|er|uw|haar|we|ze|die)\S)/gi,
    '$1uw',
  ],
  [
    /\bhaar(?=$|[,.]| (?:een|de|het|te|op|om|in|voor|graag|nog|morgen|vandaag|volgende|deze|snel|\w+dag|\w*bel(?:t|len)?|mail(?:t|en)|lukt|past|uitkomt)\b)/gi,
    'u',
  ],
  [/\bhaar\b/gi, 'uw'],
];

const QUESTION_FORMS: Rewrite[] = [
  [/^of /i, 'Kunt u mij vertellen of '],
  [/^(?:heb|hebt|heeft|ben|bent|kun|kunt|kan|wil|wilt|zou|is|mag) /i, '$&'],
  [
    /^(?:wa\w+|wie|welke?|hoe\w*)(?: \S+){0,3} (?:heb|hebt|heeft|ben|bent|kun|kunt|kan|wil|wilt|is) (?:uw?|je|jij)\b/i,
    '$&',
  ],
  [/^(?:wat|waar\w*|wanneer|wie|welke?|hoe\w*)\b/i, 'Kunt u mij vertellen $&'],
  [/^(?:om )?(?=.*\bte \S+n\b)/i, 'Lukt het u om '],
  [/^om /i, 'Mag ik u vragen om '],
  [/^(?:naar |over )?/i, 'Wat kunt u mij vertellen over '],
];

const STATEMENT_FORMS: Rewrite[] = [
  [/^dat je belt (?:over|voor) /i, 'dit gesprek gaat over '],
  [/^over /i, 'ik kan u meer vertellen over '],
  [/^dat /i, 'ik wil u laten weten dat '],
];

/** Rewords a question about the candidate, unless it addresses them already. */
export function addressDutchQuestion(question: string, names: SpokenNames): string {
  if (/\b(?:uw?|je|jij|jouw)\b/i.test(question)) return question;
  return applyAllRewrites(replaceContactName(question, names, 'de kandidaat'), SECOND_PERSON);
}

function rewriteStatement(content: string, names: SpokenNames): string {
  const message = applyFirstRewrite(applyAllRewrites(content, SECOND_PERSON), STATEMENT_FORMS);
  return `Bericht van ${names.recruiter}: ${message}`;
}

/** Rewrites a sentence that starts with Vraag, Vertel or Zeg; returns null for any other. */
export function rewriteDutchCommand(
  sentence: string,
  names: SpokenNames,
): SpokenInstruction | null {
  const command = applyFirstRewrite(
    replaceContactName(sentence, names, 'de kandidaat'),
    POLITE_COMMANDS,
  );
  const [, verb, quotedContent] = COMMAND.exec(command) ?? [];
  if (verb === undefined || quotedContent === undefined) return null;
  const content = removeQuotes(quotedContent);
  if (PROHIBITION.test(content)) return null;
  if (verb.toLowerCase() !== 'vraag') {
    return { kind: 'statement', text: rewriteStatement(content, names) };
  }
  return {
    kind: 'question',
    text: applyFirstRewrite(addressDutchQuestion(content, names), QUESTION_FORMS),
  };
}
