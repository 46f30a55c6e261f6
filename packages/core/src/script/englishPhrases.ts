import type { Phrases, SpokenNames } from './Script';

export const ENGLISH_FALLBACK_NAMES: SpokenNames = {
  organization: 'a recruitment agency',
  contact: 'the owner of this number',
  recruiter: 'your recruiter',
};

export function createEnglishPhrases({ organization, contact, recruiter }: SpokenNames): Phrases {
  return {
    disclosure: `Hello, I am a digital colleague, an AI, calling for ${organization}.`,
    notice: 'This call is being recorded.',
    questions: {
      identity: `Am I speaking with ${contact}?`,
      availabilityConsent: 'May I, as an AI, ask you a few questions about your availability?',
      intakeConsent: 'May I, as an AI, ask you a few questions about the work you are looking for?',
      readBack: 'Is that correct?',
      correction: 'What should I change?',
    },
    statements: {
      identification: `I am an AI, not a person. I am the digital colleague of ${organization}.`,
      purpose: `I am calling with a few short questions from ${organization}.`,
      duration: 'It only takes a few minutes.',
      questionNoted: `I cannot answer that myself. I will pass your question on to ${recruiter}.`,
      notUnderstood: 'Sorry, I did not catch that.',
      readBack: 'Thank you. This is what you told me.',
      corrected: 'Thank you, I have changed that.',
      goodbye: 'Goodbye.',
      screeningMessage: `This call is for ${contact}.`,
      mailboxMessage: `Sorry we missed you. You can reach ${recruiter} on this number. Goodbye.`,
      completed: `Thank you, that was all. Your answers go to ${recruiter}. Goodbye.`,
      declinedAi: 'I understand. Thank you for your time. Goodbye.',
      requestedHuman: `Of course, ${recruiter} will call you back. Goodbye.`,
      optedOut: 'Understood. I will not call you again. Goodbye.',
      refusedRecording: 'I understand. The recording is being deleted. Goodbye.',
      wrongPerson: 'Sorry to have bothered you. Goodbye.',
      callLater: 'No problem, sorry for the bad timing. Goodbye.',
      noConsent: 'I did not get a clear answer, so I will end the call here. Goodbye.',
      timeLimit: 'Sorry, I have to end the call here. Thank you for your time. Goodbye.',
      speechFailed: 'Sorry, I have a technical problem and have to end the call. Goodbye.',
    },
    topicQuestions: {
      work: 'What kind of work are you looking for?',
      experience: 'What work experience do you have?',
      licences: 'Which licences or certificates do you have?',
      availability: 'When could you start?',
      days: 'Which days of the week can you work?',
      hours: 'How many hours a week would you like to work?',
      transport: 'How would you get to work?',
      travel: 'How long are you willing to travel, one way?',
    },
    retryQuestions: {
      availability: 'From about which date are you available?',
      days: 'On which days, from Monday to Sunday, can you work?',
      hours: 'About how many hours a week, as a number?',
      travel: 'About how many minutes would you travel, one way?',
    },
    answers: { unavailable: 'Not available', anyDay: 'Any day' },
    readBackLines: {
      work: (answer) => `Preferred work: ${answer}.`,
      experience: (answer) => `Experience: ${answer}.`,
      licences: (answer) => `Licences and certificates: ${answer}.`,
      availability: (answer) => `Availability: ${answer}.`,
      days: (answer) => `Days: ${answer}.`,
      hours: (answer) => `${answer} hours a week.`,
      transport: (answer) => `Transport: ${answer}.`,
      travel: (answer) => `Travel time: up to ${answer} minutes.`,
    },
  };
}
