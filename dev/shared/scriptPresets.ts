import type { CallScript } from './callScript';

/** Gives 32 hours, 40 minutes, no availability and two action items. */
export const DEFAULT_SCRIPT: CallScript = {
  language: 'en',
  text: `You: Hello, I am calling about the warehouse job. Do you have a minute?
Them: Yes, of course.
You: How many hours a week would you like to work?
Them: I would like to work 32 hours a week.
You: And how long are you willing to travel?
Them: Up to 40 minutes of travel is fine.
You: Great. I will e-mail you the job description today.
Them: Thank you. I will send you my CV tomorrow.
You: Perfect. Goodbye.`,
};

export const SCRIPT_PRESETS: { label: string; script: CallScript }[] = [
  { label: 'Hours and travel', script: DEFAULT_SCRIPT },
  {
    label: 'Open question',
    script: {
      language: 'en',
      text: `You: Hello, I have a customer service job for you. When could you start?
Them: I can start next Monday, but I can't work weekends.
You: How many hours are you looking for?
Them: 24 hours. No wait, make that 28 hours a week.
You: And how far would you travel?
Them: Half an hour at most. Is there a pension scheme?
You: I don't know. I will find out and call you back tomorrow.
Them: Thanks, bye.`,
    },
  },
  {
    label: 'Client',
    script: {
      language: 'en',
      text: `You: Good morning, how are things at the depot?
Them: Busy. We need two forklift drivers for the evening shift. Can you send me some profiles?
You: Yes, I will send you three profiles by Friday.
Them: Good. I will e-mail you the shift schedule this afternoon.
You: Thank you, goodbye.`,
    },
  },
  {
    label: 'Dutch intake',
    script: {
      language: 'nl',
      text: `You: Goedemiddag, ik bel over de vacature in het magazijn. Wanneer kun je beginnen?
Them: Ik ben per direct beschikbaar.
You: Hoeveel uur per week wil je werken?
Them: Het liefst 36 uur per week.
You: En hoe lang wil je maximaal reizen?
Them: Drie kwartier reizen is prima.
You: Mooi. Ik stuur je vanmiddag de vacaturetekst.
Them: Dank je. Ik mail morgen mijn diploma.`,
    },
  },
  {
    label: 'Dutch client',
    script: {
      language: 'nl',
      text: `You: Goedemorgen, hoe bevalt de nieuwe planner?
Them: Heel goed. We zoeken er nog een. Wat wordt het uurtarief volgend jaar?
You: Dat weet ik nog niet. Ik zoek het uit en bel je morgen terug.
Them: Prima. Ik stuur je vrijdag het functieprofiel.`,
    },
  },
];
