import type { Phrases, SpokenNames } from './Script';

export const DUTCH_FALLBACK_NAMES: SpokenNames = {
  organization: 'een uitzendbureau',
  contact: 'de eigenaar van dit nummer',
  recruiter: 'uw recruiter',
};

export function createDutchPhrases({ organization, contact, recruiter }: SpokenNames): Phrases {
  return {
    disclosure: `Hallo, ik ben een digitale collega, een AI, en ik bel namens ${organization}.`,
    notice: 'Dit gesprek wordt opgenomen.',
    questions: {
      identity: `Spreek ik met ${contact}?`,
      availabilityConsent: 'Mag ik, als AI, u een paar vragen stellen over uw beschikbaarheid?',
      intakeConsent: 'Mag ik, als AI, u een paar vragen stellen over het werk dat u zoekt?',
      readBack: 'Klopt dat?',
      correction: 'Wat moet ik aanpassen?',
    },
    statements: {
      identification: `Ik ben een AI, geen mens. Ik ben de digitale collega van ${organization}.`,
      purpose: `Ik bel met een paar korte vragen van ${organization}.`,
      duration: 'Het duurt maar een paar minuten.',
      questionNoted: `Dat kan ik zelf niet beantwoorden. Ik geef uw vraag door aan ${recruiter}.`,
      notUnderstood: 'Sorry, dat heb ik niet goed verstaan.',
      readBack: 'Dank u. Dit heeft u mij verteld.',
      corrected: 'Dank u, dat heb ik aangepast.',
      goodbye: 'Tot ziens.',
      screeningMessage: `Dit telefoontje is voor ${contact}.`,
      mailboxMessage: `Jammer dat we u niet treffen. U bereikt ${recruiter} op dit nummer. Tot ziens.`,
      completed: `Dank u wel, dat was alles. Uw antwoorden gaan naar ${recruiter}. Tot ziens.`,
      declinedAi: 'Dat begrijp ik. Bedankt voor uw tijd. Tot ziens.',
      requestedHuman: `Natuurlijk, ${recruiter} belt u terug. Tot ziens.`,
      optedOut: 'Begrepen. U krijgt van mij geen telefoontjes meer. Tot ziens.',
      refusedRecording: 'Dat begrijp ik. De opname wordt verwijderd. Tot ziens.',
      wrongPerson: 'Excuses voor het storen. Tot ziens.',
      callLater: 'Geen probleem, sorry dat ik ongelegen bel. Tot ziens.',
      noConsent: 'Ik heb geen duidelijk antwoord gehoord, dus ik rond het gesprek af. Tot ziens.',
      timeLimit: 'Sorry, ik moet het gesprek hier afronden. Bedankt voor uw tijd. Tot ziens.',
      speechFailed: 'Sorry, door een technisch probleem moet ik het gesprek beëindigen. Tot ziens.',
    },
    topicQuestions: {
      work: 'Wat voor werk zoekt u?',
      experience: 'Welke werkervaring heeft u?',
      licences: 'Welke rijbewijzen of certificaten heeft u?',
      availability: 'Wanneer kunt u beginnen?',
      days: 'Op welke dagen van de week kunt u werken?',
      hours: 'Hoeveel uur per week wilt u werken?',
      transport: 'Hoe zou u naar het werk gaan?',
      travel: 'Hoe lang wilt u maximaal reizen, enkele reis?',
    },
    retryQuestions: {
      availability: 'Vanaf welke datum bent u ongeveer beschikbaar?',
      days: 'Op welke dagen, van maandag tot en met zondag, kunt u werken?',
      hours: 'Hoeveel uur per week is dat ongeveer, in een getal?',
      travel: 'Hoeveel minuten wilt u ongeveer reizen, enkele reis?',
    },
    answers: { unavailable: 'Niet beschikbaar', anyDay: 'Alle dagen' },
    readBackLines: {
      work: (answer) => `Gewenst werk: ${answer}.`,
      experience: (answer) => `Ervaring: ${answer}.`,
      licences: (answer) => `Rijbewijzen en certificaten: ${answer}.`,
      availability: (answer) => `Beschikbaarheid: ${answer}.`,
      days: (answer) => `Dagen: ${answer}.`,
      hours: (answer) => `${answer.replace('.', ',')} uur per week.`,
      transport: (answer) => `Vervoer: ${answer}.`,
      travel: (answer) => `Reistijd: maximaal ${answer} minuten.`,
    },
  };
}
