import { Vocabulary } from './Vocabulary';

/** Ways in which the remote party ends a screening or a search, in order of precedence. */
export const CALL_OUTCOMES = {
  voicemail: new Vocabulary({
    en: 'leave (a|your) message, after the (tone|beep), (reached|is) the voicemail',
    nl: 'na de (toon|piep), spreek ... bericht in, (dit is|met) de voicemail',
  }),
  wrongNumber: new Vocabulary({
    en: 'wrong (number|person), (nobody|no one) [here] (by|of|with) that name',
    nl: 'verkeerd (nummer|verbonden), verkeerde (persoon|nummer $|nummer gebeld), die ken ik niet',
  }),
  optOut: new Vocabulary({
    en: `(not|never) [ever] (call|phone|contact) me (again|anymore|any more),
      stop (calling|phoning), (take me off|remove me from) (your|the) [call|calling] list`,
    nl: 'bel (me|mij) ... (niet|nooit) meer, niet meer (gebeld|benaderd), stop met bellen',
  }),
  declinedAi: new Vocabulary({
    en: `not ... (talk|talking|speak|speaking) (to|with) [a|an] (robot*|computer*|machine*|ai
      |bot*), (rather|prefer|want|like) ... (real person|human)`,
    nl: `(niet|geen) ... (robot*|computer*|machine*|ai) (praten|spreken|$),
      (liever|wil) ... (mens|echt persoon|echt iemand)`,
  }),
  foundWork: new Vocabulary({
    en: `i [have] [already|just] (found|accepted|taken) (another job|a job|a new job|something
      else|other work|another offer), no longer looking, not looking (anymore|any more)`,
    nl: `(andere baan|nieuwe baan|ander werk|iets anders|al werk) gevonden, zoek niet meer,
      niet meer op zoek, heb [inmiddels] al (ander werk|een andere baan)`,
  }),
};
