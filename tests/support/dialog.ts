import {
  advanceDialog,
  type DialogEvent,
  type DialogOptions,
  type DialogState,
  getDialogAnswers,
  startDialog,
} from '@callega/core/dialog';

/** A Friday. */
export const CALL_START = new Date('2027-01-08T10:00:00+01:00');

/** A reply after the whole prompt, silence (null), or an event that differs from those. */
export type DialogStep = string | null | ({ text?: string } & Partial<Omit<DialogEvent, 'reply'>>);

export function createDialogOptions(overrides: Partial<DialogOptions> = {}): DialogOptions {
  return {
    taskType: 'availability',
    language: 'en',
    organizationName: 'Noord Talent',
    contactName: 'Mila Test',
    recruiterName: 'Sanne',
    instructions: '',
    ...overrides,
  };
}

export function createDialog(
  overrides: Partial<DialogOptions> = {},
  shouldLeaveVoicemail = true,
): DialogState {
  const context = { startedAt: CALL_START, timeZone: 'Europe/Amsterdam', shouldLeaveVoicemail };
  return startDialog(createDialogOptions(overrides), context);
}

export function playSteps(initialState: DialogState, ...steps: DialogStep[]): DialogState {
  return steps.reduce<DialogState>((state, step, index) => {
    const { text, ...event } = typeof step === 'string' ? { text: step } : { ...step };
    const reply = text === undefined ? null : { text, turnIndex: index, startMs: index * 1000 };
    return advanceDialog(state, {
      playedCount: state.utterances.length,
      reply,
      termination: null,
      ...event,
    });
  }, initialState);
}

/** Returns a dialog that is asking for consent. */
export function createIdentifiedDialog(overrides: Partial<DialogOptions> = {}): DialogState {
  return playSteps(createDialog(overrides), null, overrides.language === 'nl' ? 'Ja.' : 'Yes.');
}

/** Returns a dialog that is asking its first task question. */
export function createConsentedDialog(overrides: Partial<DialogOptions> = {}): DialogState {
  return playSteps(createIdentifiedDialog(overrides), 'Okay.');
}

/** The replies to the start date, days, hours and travel questions. */
export const FACT_REPLIES = {
  en: ['From the first of March.', 'Monday to Thursday.', 'Thirty-two.', 'Half an hour.'],
  nl: ['Vanaf 1 maart.', 'Maandag tot en met donderdag.', 'Tweeëndertig.', 'Een half uur.'],
};

/** Returns an availability check that is at its first instruction, or else at the read-back. */
export function createAnsweredDialog(overrides: Partial<DialogOptions> = {}): DialogState {
  return playSteps(createConsentedDialog(overrides), ...FACT_REPLIES[overrides.language ?? 'en']);
}

export function getFacts(state: DialogState) {
  return getDialogAnswers(state).confirmedFacts;
}

export function getSpokenTexts(state: DialogState): string[] {
  return state.utterances.map(({ text }) => text);
}
