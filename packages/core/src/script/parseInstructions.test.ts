import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getInstructionsError, parseInstructions } from './parseInstructions';

const NAMES = { organization: 'Noord Talent', contact: 'Mila Test', recruiter: 'Sanne' };

function getSpokenTexts(instructions: string, language: 'en' | 'nl') {
  return parseInstructions(instructions, language, NAMES).spokenInstructions.map(
    ({ text }) => text,
  );
}

test.each([
  ['Do you have a car?', 'Do you have a car?'],
  ['does she have a car??', 'Do you have a car?'],
  ['Is Mila willing to work nights?', 'Are you willing to work nights?'],
  ['Ask if she has a forklift licence', 'Can you tell me whether you have a forklift licence?'],
  [
    'Ask him whether he still lives in Zwolle.',
    'Can you tell me whether you still live in Zwolle?',
  ],
  ['ask Mila if she studies', 'Can you tell me whether you study?'],
  ['Please ask if they have their own car', 'Can you tell me whether you have your own car?'],
  ['Can you ask what her notice period is?', 'Can you tell me what your notice period is?'],
  [
    'Ask if he has a car and is willing to drive',
    'Can you tell me whether you have a car and are willing to drive?',
  ],
  [
    "Tell him it's 14.50 p/h excl. holiday pay",
    "A message from Sanne: it's 14.50 per hour excluding holiday pay.",
  ],
  ['Ask about her notice period', 'What can you tell me about your notice period?'],
  ['Ask her salary expectation', 'What can you tell me about your salary expectation?'],
  ['Ask her to send her CV', 'Could you send your CV?'],
  ['Ask for his e-mail address', 'Could you give me your e-mail address?'],
  ['Ask: "What is your shoe size?"', 'What is your shoe size?'],
  [
    'Tell her that the interview is on Monday.',
    'A message from Sanne: the interview is on Monday.',
  ],
  ['Tell him to bring his ID', 'A message from Sanne: please bring your ID.'],
  ['Tell her parking is free', 'A message from Sanne: parking is free.'],
  ['Say I will call her tomorrow!', 'A message from Sanne: I will call you tomorrow.'],
  ['Say her contract is ready', 'A message from Sanne: your contract is ready.'],
  [
    'Say the pay is €15.50, e.g. for nights',
    'A message from Sanne: the pay is €15.50, e.g. for nights.',
  ],
])('speaks the English instruction %j as %j', (instructions, expected) => {
  expect(getSpokenTexts(instructions, 'en')).toEqual([expected]);
});

test.each([
  ['Heb je een auto?', 'Heb je een auto?'],
  ['Heeft ze een auto?', 'Heeft u een auto?'],
  ['Is hij bereid om nachten te werken?', 'Bent u bereid om nachten te werken?'],
  ['Vraag of ze een VCA heeft', 'Kunt u mij vertellen of u een VCA heeft?'],
  [
    'Vraag ook of Mila zaterdag beschikbaar is.',
    'Kunt u mij vertellen of u zaterdag beschikbaar bent?',
  ],
  [
    'Vraag of hij weet waar het magazijn is',
    'Kunt u mij vertellen of u weet waar het magazijn is?',
  ],
  ['Kun je vragen wat zijn opzegtermijn is?', 'Kunt u mij vertellen wat uw opzegtermijn is?'],
  ['vraag of ie evt. nachten werkt', 'Kunt u mij vertellen of u eventueel nachten werkt?'],
  [
    'Zeg dat ze daar mensen zoeken',
    'Bericht van Sanne: ik wil u laten weten dat ze daar mensen zoeken.',
  ],
  ['Vraag naar haar salariswens', 'Wat kunt u mij vertellen over uw salariswens?'],
  ['Vraag haar om haar cv te sturen', 'Lukt het u om uw cv te sturen?'],
  ['Zeg dat ik haar morgen bel', 'Bericht van Sanne: ik wil u laten weten dat ik u morgen bel.'],
  ['Vertel hem: parkeren is gratis.', 'Bericht van Sanne: parkeren is gratis.'],
])('speaks the Dutch instruction %j as %j', (instructions, expected) => {
  expect(getSpokenTexts(instructions, 'nl')).toEqual([expected]);
});

test.each([
  'She seemed unsure last time.',
  'Asked for more pay last week.',
  'Says she has a licence.',
  'Do not ask about her illness.',
  'Say nothing about the salary.',
  'Zeg niets over het salaris.',
  'Vraag niet naar haar ziekte.',
  'Vertel haar nog niet dat ze is afgewezen.',
])('keeps %j as a private note', (note) => {
  const { spokenInstructions, privateNotes } = parseInstructions(note, 'en', NAMES);

  expect({ spokenInstructions, privateNotes }).toEqual({
    spokenInstructions: [],
    privateNotes: [note],
  });
});

test.each([
  'Tell her to come at 9 a.m. She is always late.',
  'Tell her to come early.She is always late.',
  'Tell her to come early; she is always late.',
  'Tell her to come early (she is always late)',
  'Tell her to come early - always late',
  'ask if she has a car, she is always late',
  'vraag of ze een auto heeft want ze mist de late bus',
  '- Tell her to come early\n- she is always late',
  '1. She is always late\r\n2. Tell her to come early',
])('does not speak the note in %j', (instructions) => {
  const texts = getSpokenTexts(instructions, 'en');

  expect(texts).toEqual([expect.not.stringContaining('late')]);
});

test.each([
  'ask if he has a car, ask about his notice period',
  'ask if he has a car and ask about his notice period',
  'ask if he has a car ask about his notice period',
  'Ask him:\n- if he has a car\n- about his notice period',
])('asks two questions for %j', (instructions) => {
  expect(getSpokenTexts(instructions, 'en')).toEqual([
    'Can you tell me whether you have a car?',
    'What can you tell me about your notice period?',
  ]);
});

test.each([
  ['Will Test', 'Will he work weekends?', 'Will you work weekends?'],
  ['May Test', 'Can May start in May?', 'Can you start in May?'],
])('tells the name %j from the same word in %j', (contact, instructions, text) => {
  const { spokenInstructions } = parseInstructions(instructions, 'en', { ...NAMES, contact });

  expect(spokenInstructions).toEqual([{ kind: 'question', text }]);
});

test('names the limit for instructions over 500 characters', () => {
  expect(getInstructionsError('a'.repeat(501))).toBe('Instructions can be at most 500 characters');
});

test('accepts a long run of conjunctions', () => {
  expect(getInstructionsError(`Ask about this${', and'.repeat(90)} that`)).toBeNull();
});

test('accepts empty instructions', () => {
  expect(getInstructionsError(' \n')).toBeNull();
});

test('ends every spoken instruction with the punctuation of its kind', () => {
  const prefix = fc.constantFrom('', 'Ask ', 'Vraag ', 'Tell her ', 'Zeg ');
  const property = fc.property(prefix, fc.string({ unit: 'grapheme' }), fc.string(), (...parts) => {
    for (const { kind, text } of parseInstructions(parts.join(''), 'nl', NAMES)
      .spokenInstructions) {
      expect(text.at(-1)).toBe(kind === 'question' ? '?' : '.');
    }
  });

  fc.assert(property, { seed: 4, numRuns: 300 });
});
