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
  /^(?:(?:please|pls|also|and|then|finally|can you|could you),? )*(ask|tell|say to|say)[,:]? (.+)$/i;
const ADDRESSEE = /^(?:her|him|them|the candidate)(?: also)?[,:]? /i;
/** After Ask or Say, "her" can also be a possessive: "Ask her salary expectation". */
const POSSESSIVE_HER = /^her (?!(?:also|that|if|whether|wh\w+|how|about|for|to)\b)/i;
/** "Say nothing about the salary" starts like a command but forbids speech. */
const PROHIBITION = /^(?:nothing|not about|nobody|no one|no more|no questions|as little)\b/i;

const SECOND_PERSON: Rewrite[] = [
  [/\bthe candidate['’]s\b/gi, 'your'],
  [/\b(?:the candidate|he\/she|s\/he|he or she)\b/gi, 'she'],
  [/\b(?:his\/her|his or her)\b/gi, 'your'],
  [/(?<=\bs?he\b.* (?:and|or) )is\b(?! (?:it|th\w+|s?he|his|her)\b)/gi, 'are'],
  [/(?<=\bs?he\b.* (?:and|or) )has\b(?! (?:it|s?he)\b)/gi, 'have'],
  [/(?<=\bs?he\b.* (?:and|or) )(want|live|work|speak|drive|need|like|know|own)s\b/gi, '$1'],
  [/\bis(n['’]t)? s?he\b/gi, 'are$1 you'],
  [/\bwas(n['’]t)? s?he\b/gi, 'were$1 you'],
  [/\bhas(n['’]t)? s?he\b/gi, 'have$1 you'],
  [/\bdoes(n['’]t)? s?he\b/gi, 'do$1 you'],
  [/\bs?he['’]s (got|been|had|worked)\b/gi, 'you have $1'],
  [/\bs?he['’]s\b/gi, 'you are'],
  [/\bs?he (\w+ly |still |also |already |ever |never )?is(n['’]t)?\b/gi, 'you $1are$2'],
  [/\bs?he (\w+ly |still |also |already |ever |never )?was(n['’]t)?\b/gi, 'you $1were$2'],
  [/\bs?he (\w+ly |still |also |already |ever |never )?has(n['’]t)?\b/gi, 'you $1have$2'],
  [/\bs?he (\w+ly |still |also |already |ever |never )?(\w{2,})ies\b/gi, 'you $1$2y'],
  [
    /\bs?he (\w+ly |still |also |already |ever |never )?(\w*(?:o|ss|sh|ch|x))es(n['’]t)?\b/gi,
    'you $1$2$3',
  ],
  [/\bs?he (\w+ly |still |also |already |ever |never )?(?!always)(\w+[^s\s])s\b/gi, 'you $1$2'],
  [/\b(?:s?he|him)\b/gi, 'you'],
  [/\b(?:herself|himself)\b/gi, 'yourself'],
  [
    /\bher(?=$|[,.]| (?:an?|the|to|on|at|in|by|for|back|about|if|and|or|this|next|today|tomorrow|best)\b)/gi,
    'you',
  ],
  [/\b(?:her|his)\b/gi, 'your'],
];

/** In a statement "they" is usually the client, so only questions take it for the candidate. */
const SINGULAR_THEY: Rewrite[] = [
  [/\b(?:they|them)\b/gi, 'you'],
  [/\btheir\b/gi, 'your'],
];

const QUESTION_FORMS: Rewrite[] = [
  [/^(?:if|whether) /i, 'Can you tell me whether '],
  [/^(?:do|did|are|were|have|can|could|would|will|is|may) /i, '$&'],
  [
    /^(?:wh\w+|how)\b(?: \w+){0,3} (?:do|did|is|are|was|were|have|can|could|would|will) your?\b/i,
    '$&',
  ],
  [/^(?:what|when|where|which|who|why|how)\b/i, 'Can you tell me $&'],
  [/^to /i, 'Could you '],
  [/^for /i, 'Could you give me '],
  [/^(?:about |after )?/i, 'What can you tell me about '],
];

const STATEMENT_FORMS: Rewrite[] = [
  [/^that /i, ''],
  [/^about /i, 'I can tell you more about '],
  [/^you(?: are|['’]re) sorry\b/i, 'I am sorry'],
  [/^not to /i, 'please do not '],
  [/^to /i, 'please '],
];

/** Rewords a question about the candidate, unless it addresses them already. */
export function addressEnglishQuestion(question: string, names: SpokenNames): string {
  if (/\byour?\b/i.test(question) && !/^\w+ s?he\b/i.test(question)) return question;
  const text = replaceContactName(question, names, 'the candidate');
  const hasGenderedPronoun = /\b(?:s?he|him|his|her|the candidate)\b/i.test(text);
  return applyAllRewrites(text, hasGenderedPronoun ? SECOND_PERSON : SINGULAR_THEY);
}

function rewriteStatement(content: string, names: SpokenNames): string {
  const text = applyFirstRewrite(content, STATEMENT_FORMS).replace(
    /^you(?: are|['’]re) calling\b/i,
    'this call is',
  );
  // After another person is named, "he" and "she" may refer to that person.
  const namesOtherPerson = /\b\p{Lu}\p{Ll}+ (?:will|is|has|can|wants)\b.* s?he\b/u.test(text);
  const message = namesOtherPerson ? text : applyAllRewrites(text, SECOND_PERSON);
  return `A message from ${names.recruiter}: ${message}`;
}

/** Rewrites a sentence that starts with Ask, Tell or Say; returns null for any other. */
export function rewriteEnglishCommand(
  sentence: string,
  names: SpokenNames,
): SpokenInstruction | null {
  const [, verb, object] = COMMAND.exec(replaceContactName(sentence, names, 'the candidate')) ?? [];
  if (verb === undefined || object === undefined) return null;
  const hasAddressee = /^(?:tell|say to)$/i.test(verb) || !POSSESSIVE_HER.test(object);
  const content = removeQuotes(hasAddressee ? object.replace(ADDRESSEE, '') : object);
  if (PROHIBITION.test(content)) return null;
  if (verb.toLowerCase() !== 'ask') {
    return { kind: 'statement', text: rewriteStatement(content, names) };
  }
  return {
    kind: 'question',
    text: applyFirstRewrite(addressEnglishQuestion(content, names), QUESTION_FORMS),
  };
}
