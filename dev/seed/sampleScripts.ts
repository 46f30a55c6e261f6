import { addMonths, format } from 'date-fns';

import type { CallScript } from '../shared/callScript';

const NEXT_MONTH_NAME = format(addMonths(new Date(), 1), 'MMMM');

/** By contact id. */
export const SAMPLE_SCRIPTS = {
  youssef: {
    language: 'en',
    text: `You: Noord Talent, Sanne speaking.
Them: Hello, this is Youssef. I am looking for part-time work in customer service.
You: How many hours would you like to work?
Them: 24 hours a week would be ideal.
You: Good. I will send you our registration form today.
Them: Thank you, goodbye.`,
  },
  anouk: {
    language: 'nl',
    text: `You: Goedemorgen Anouk, met Sanne van Noord Talent.
Them: Hoi Sanne. We zoeken vier orderpickers voor de vroege dienst in Utrecht.
You: Dat gaat lukken. Ik stuur je morgen een offerte.
Them: Fijn. Ik mail je vanmiddag het rooster.`,
  },
  joost: {
    language: 'en',
    text: `You: Noord Talent, Sanne speaking.
Them: Hi Sanne, Joost here. We need two forklift drivers for the container terminal.
You: I have good people for that. I will send three profiles today.
Them: Great, talk soon.`,
  },
  sem: {
    language: 'nl',
    text: `You: Hoi Sem, met Sanne van Noord Talent. Wanneer kun je beginnen?
Them: Ik ben per direct beschikbaar.
You: Hoeveel uur per week wil je werken?
Them: Ik wil graag 40 uur per week werken.
You: En hoe lang wil je maximaal reizen?
Them: Een half uur reizen is prima.
You: Top. Ik bel je volgende week terug over de vacature.`,
  },
  elena: {
    language: 'en',
    text: `You: Hello Elena, this is Thomas from Noord Talent. When could you start?
Them: I can start next Monday.
You: How many hours are you looking for?
Them: I am looking for 38 hours a week, and I can travel up to 45 minutes.
You: Thanks. I will introduce you to the client tomorrow.`,
  },
  mila: {
    language: 'en',
    text: `You: Hi Mila, this is Sanne from Noord Talent. I have a warehouse job near Utrecht. When could you start?
Them: I can start on the first of ${NEXT_MONTH_NAME}.
You: How many hours a week would you like to work?
Them: I would like 32 hours a week.
You: And how long are you willing to travel?
Them: Up to 40 minutes. Are travel costs paid?
You: I am not sure about that. I will e-mail the job description today.
Them: Thanks. I will send my forklift certificate on Friday.
You: Can you come for an interview on Thursday at 10:00?
Them: Yes, that works for me.`,
  },
} satisfies Record<string, CallScript>;
