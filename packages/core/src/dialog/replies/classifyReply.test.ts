import fc from 'fast-check';
import { expect, test } from 'vitest';

import { classifyReply } from './classifyReply';
import { PROMPT_TYPES } from './ReplyIntent';

const AGREEMENTS = {
  en: ['Yes', 'Sure, go ahead', 'No problem', "That's fine", 'Okay'],
  nl: ['Ja', 'Ja hoor, vraag maar', 'Geen probleem', 'Dat is goed', 'Oké'],
};
const REFUSALS = {
  en: [
    'not with a robot',
    'I want a real person',
    'have Tom do it',
    'take me off your list',
    'turn the recording off',
    'not now',
    'no thanks',
  ],
  nl: [
    'niet met een robot',
    'ik wil een mens spreken',
    'laat Tom het doen',
    'haal me van de lijst',
    'zet de opname uit',
    'nu niet',
    'nee bedankt',
  ],
};

test.each([
  ['en', 'greeting', 'Yes, go ahead', 'unknown'],
  ['en', 'greeting', 'No.', 'declineAi'],
  ['en', 'greeting', 'Hi, this is Mila', 'unknown'],
  ['en', 'greeting', 'Please stay on the line', 'hold'],
  ['en', 'greeting', 'The person you are calling is using a screening service', 'screening'],
  ['en', 'identity', 'Speaking.', 'confirm'],
  ['en', 'identity', "Yes, that's me", 'confirm'],
  ['en', 'identity', "You're speaking with Mila", 'confirm'],
  ['en', 'identity', 'Sorry, this is Mila', 'confirm'],
  ['en', 'identity', 'No, this is Dave', 'wrongPerson'],
  ['en', 'identity', 'Mila is not here', 'wrongPerson'],
  ['en', 'identity', 'Mila?', 'unknown'],
  ['en', 'identity', 'No thanks', 'declineAi'],
  ['en', 'identity', "Who's asking?", 'askIdentity'],
  ['en', 'open', 'No.', 'answer'],
  ['en', 'open', 'Customer service, I like talking to people', 'answer'],
  ['en', 'open', 'Anything, but no computer work', 'answer'],
  ['en', 'open', 'Packing, but not on the machines', 'answer'],
  ['en', 'open', 'I made sales calls, but I do not want that any more', 'answer'],
  ['en', 'open', 'I would rather talk to a person about that', 'requestHuman'],
  ['en', 'open', 'I am not telling a machine', 'declineAi'],
  ['en', 'availability', 'My study program does not end until June', 'answer'],
  ['en', 'readBack', 'Spot on', 'confirm'],
  ['en', 'readBack', 'Not quite', 'correct'],
  ['en', 'readBack', 'No, you did not understand me', 'correct'],
  ['nl', 'greeting', 'Hallo, met Mila de Vries', 'unknown'],
  ['nl', 'greeting', 'Ik kan nu even niet opnemen', 'voicemail'],
  ['nl', 'identity', 'Daar spreekt u mee', 'confirm'],
  ['nl', 'identity', 'Ja, u spreekt met Mila', 'confirm'],
  ['nl', 'identity', 'Nee', 'wrongPerson'],
  ['nl', 'identity', 'Momentje, ik haal haar even', 'handOver'],
  ['nl', 'consent', 'No robots please', 'declineAi'],
  ['nl', 'open', 'Magazijnmedewerker', 'answer'],
  ['nl', 'open', 'Iets waar ik met mensen kan praten', 'answer'],
  ['nl', 'open', 'Alles, maar niet de hele dag achter de computer', 'answer'],
  ['nl', 'open', 'Bestellingen opnemen in een restaurant, verder niks', 'answer'],
  ['nl', 'open', 'Ik heb klanten gebeld maar dat wil ik niet meer', 'answer'],
  ['nl', 'open', 'Ik neem de bus, ik ga niet op de fiets', 'answer'],
  ['nl', 'readBack', 'Ja, klopt helemaal', 'confirm'],
  ['nl', 'readBack', 'Dat klopt niet', 'correct'],
] as const)('in %s after the %s prompt, %j is %s', (language, promptType, text, expected) => {
  expect(classifyReply({ text, language, promptType, contactName: 'Mila de Vries' })).toBe(
    expected,
  );
});

test.each([
  ['en', ''],
  ['en', 'Hello?'],
  ['en', 'Yes?'],
  ['en', 'Yes, hello?'],
  ['en', 'Hmm'],
  ['en', 'Maybe'],
  ['en', "I'm not sure"],
  ['en', 'Yes, but'],
  ['en', 'Yes, one moment'],
  ['en', 'Yes and no'],
  ['en', 'Is that okay?'],
  ['en', 'Okay kids, shoes on'],
  ['nl', 'Ja, hallo?'],
  ['nl', 'Ja, maar'],
  ['nl', 'Nou ja'],
  ['nl', 'Ik weet het niet'],
  ['nl', 'Ja, wacht even'],
  ['nl', 'Ja schat, de sleutels liggen daar'],
] as const)('in %s, the unclear reply %j is not consent', (language, text) => {
  expect(classifyReply({ text, language, promptType: 'consent' })).not.toBe('consent');
});

test.each(['en', 'nl'] as const)(
  'in %s, an agreement joined to a refusal is never consent',
  (language) => {
    const texts = AGREEMENTS[language].flatMap((agreement) =>
      REFUSALS[language].flatMap((refusal) =>
        [' ', ', ', '. ', language === 'en' ? ', but ' : ', maar '].flatMap((separator) => [
          agreement + separator + refusal,
          refusal + separator + agreement,
        ]),
      ),
    );

    expect(
      texts.filter(
        (text) => classifyReply({ text, language, promptType: 'consent' }) === 'consent',
      ),
    ).toEqual([]);
  },
);

test('only the request for consent can be answered with consent', () => {
  const input = fc.record({
    text: fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(...AGREEMENTS.en, ...AGREEMENTS.nl),
    ),
    language: fc.constantFrom('en', 'nl'),
    promptType: fc.constantFrom(...PROMPT_TYPES.filter((promptType) => promptType !== 'consent')),
  });

  fc.assert(
    fc.property(input, (reply) => classifyReply(reply) !== 'consent'),
    { seed: 4, numRuns: 300 },
  );
});
