import { describe, expect, test } from 'vitest';

import {
  createDialog,
  createIdentifiedDialog,
  getSpokenTexts,
  playSteps,
} from '../../../../../tests/support/dialog';
import type { DialogState } from './DialogState';

const MAILBOX_GREETING = 'Dit is de voicemail van Mila. Spreek een bericht in na de toon.';
const SCREENING_PROMPT =
  "If you record your name and reason for calling, I'll see if this person is available.";

function getKinds(state: DialogState) {
  return state.utterances.map(({ kind }) => kind);
}

describe('speech during the disclosure', () => {
  test.each(['Hallo?', 'Ja?', 'Ja hoor, vraag maar', 'Met Mila'])(
    '%j leads to the identity question',
    (text) => {
      const state = playSteps(createDialog({ language: 'nl' }), text);

      expect(getSpokenTexts(state)).toEqual(['Spreek ik met Mila Test?']);
    },
  );

  test('a refusal ends the call as declinedAi', () => {
    expect(playSteps(createDialog({ language: 'nl' }), 'Geen robot, alsjeblieft').ending).toBe(
      'declinedAi',
    );
  });

  test('an opt-out counts when the hang-up cuts the disclosure short', () => {
    const state = playSteps(createDialog(), {
      text: 'Stop calling me',
      playedCount: 0.8,
      termination: 'hungUp',
    });

    expect(state).toMatchObject({ phase: 'ended', ending: 'optedOut' });
  });
});

test('says nothing more after a notice that was not played to its end', () => {
  const state = playSteps(createDialog(), { text: 'Yes, go ahead', playedCount: 1.9 });

  expect(state).toMatchObject({ phase: 'ended', utterances: [], hasConsent: false });
});

describe('the identity question', () => {
  test('accepts the name of the contact as confirmation', () => {
    expect(playSteps(createDialog(), null, 'This is Mila').phase).toBe('consent');
  });

  test('is not asked again after a yes with a question', () => {
    expect(playSteps(createDialog(), null, "Yes, who's this?").phase).toBe('consent');
  });

  test('leaves someone who does not speak the language to the recruiter', () => {
    const state = playSteps(createDialog({ language: 'nl' }), null, "Sorry, I don't speak Dutch");

    expect(state.ending).toBe('requestedHuman');
  });

  test('shares nothing with the wrong person', () => {
    const state = playSteps(createDialog(), null, 'No.');

    expect(state.ending).toBe('wrongPerson');
    expect(getSpokenTexts(state)).toEqual(['Sorry to have bothered you. Goodbye.']);
  });

  test('is repeated together with the disclosure', () => {
    expect(getKinds(playSteps(createDialog(), null, 'Sorry, what?'))).toEqual([
      'disclosure',
      'notice',
      'question',
    ]);
  });

  test('discloses again to the person who is handed the phone', () => {
    const state = playSteps(createDialog(), null, "No, one moment, I'll get her", 'Hello?');

    expect(getKinds(state)).toEqual(['disclosure', 'notice']);
  });
});

describe('the request for consent', () => {
  test.each([
    ['No thanks.', 'declinedAi'],
    ['Can I speak to a real person?', 'requestedHuman'],
    ['Never call me again.', 'optedOut'],
    ['Do not record this.', 'refusedRecording'],
    ['You have the wrong number.', 'wrongPerson'],
    ['Can you call back tomorrow?', 'callLater'],
  ])('%j ends the call as %s', (text, ending) => {
    expect(playSteps(createIdentifiedDialog(), text)).toMatchObject({
      phase: 'farewell',
      ending,
      hasConsent: false,
    });
  });

  test.each([null, 'Bananas'])('is asked once more after %j', (reply) => {
    expect(playSteps(createIdentifiedDialog(), reply, 'Yes').hasConsent).toBe(true);
  });

  test('ends the call after two unclear replies', () => {
    expect(playSteps(createIdentifiedDialog(), 'Maybe', null)).toMatchObject({
      ending: 'noConsent',
      hasConsent: false,
    });
  });

  test('is not answered by a yes from before it was heard', () => {
    const state = playSteps(createIdentifiedDialog(), { text: 'Yes', playedCount: 0.2 });

    expect(state).toMatchObject({ phase: 'consent', hasConsent: false });
  });

  test.each([
    [
      'Are you a real person?',
      'I am an AI, not a person. I am the digital colleague of Noord Talent.',
    ],
    ['Is this being recorded?', 'This call is being recorded.'],
    ['How long will it take?', 'It only takes a few minutes.'],
    ['What is this about?', 'I am calling with a few short questions from Noord Talent.'],
    [
      'What does the job pay?',
      'I cannot answer that myself. I will pass your question on to Sanne.',
    ],
  ])('is asked again after responding to %j', (text, response) => {
    const dialog = createIdentifiedDialog();

    expect(getSpokenTexts(playSteps(dialog, text))).toEqual([response, ...getSpokenTexts(dialog)]);
  });

  test('is given up after five requests to repeat it', () => {
    expect(playSteps(createIdentifiedDialog(), ...Array(5).fill('Pardon?')).ending).toBe(
      'noConsent',
    );
  });
});

describe('a mailbox', () => {
  test.each(['en', 'nl'] as const)(
    'gets a message that starts with the disclosure in a call in %s',
    (language) => {
      const state = playSteps(createDialog({ language }), MAILBOX_GREETING, null);

      expect(getKinds(state)).toEqual(['disclosure', 'notice', 'statement']);
    },
  );

  test('is not spoken to until its greeting has ended', () => {
    expect(playSteps(createDialog(), MAILBOX_GREETING, 'Ja, oké, doei').utterances).toEqual([]);
  });

  test('counts as left once the whole message is played', () => {
    const state = playSteps(createDialog(), MAILBOX_GREETING, null, null);

    expect(state).toMatchObject({ phase: 'ended', ending: 'voicemail', voicemailLeft: true });
  });

  test('gets the whole message again after a late tone', () => {
    const state = playSteps(createDialog(), MAILBOX_GREETING, null, { playedCount: 2 }, null);

    expect(getKinds(state)).toEqual(['disclosure', 'notice', 'statement']);
  });

  test('gets no second message for the same task', () => {
    const state = playSteps(createDialog({}, false), MAILBOX_GREETING);

    expect(state).toMatchObject({ phase: 'ended', ending: 'voicemail', voicemailLeft: false });
  });
});

describe('a call-screening assistant', () => {
  test('is told who is calling, disclosure first', () => {
    expect(getKinds(playSteps(createDialog(), SCREENING_PROMPT))).toEqual([
      'disclosure',
      'notice',
      'statement',
    ]);
  });

  test('is waited for while it asks to hold', () => {
    const state = playSteps(createDialog(), SCREENING_PROMPT, 'Thanks. Please stay on the line.');

    expect(state).toMatchObject({ phase: 'transfer', utterances: [] });
  });

  test('is followed by a new disclosure for the person', () => {
    const state = playSteps(createDialog(), SCREENING_PROMPT, 'Hello, Mila speaking');

    expect(getKinds(state)).toEqual(['disclosure', 'notice']);
  });

  test('can pass the call to the mailbox', () => {
    expect(playSteps(createDialog(), SCREENING_PROMPT, MAILBOX_GREETING).ending).toBe('voicemail');
  });

  test('leaves the attempt without consent when nobody picks up', () => {
    expect(playSteps(createDialog(), SCREENING_PROMPT, null)).toMatchObject({
      phase: 'ended',
      ending: 'noConsent',
    });
  });
});
