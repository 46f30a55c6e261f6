export const ENGLISH_ANSWERS = {
  /** Words that make a reply an answer to a task question, besides dates and numbers. */
  answerTerm: `
    available, availability, start*, begin, notice, contract, fulltime, parttime,
    (full|part) time, flexible, whenever, anytime, any (time|day), anywhere, weekend*, weekday*,
    shift*, every day, far, distance, commut*, nearby, local*, close to, bike, train, bus,
    depends, (a|another|new) job, (somewhere|something) else, looking, as (many|much),
    not (know|sure), no idea, exam*, holiday*, hours,
    (sooner|later|more|closer|shorter) the (better|merrier), as soon as, once (my|the|i),
    mornings, evenings, nights, summer, spring, autumn, winter, christmas, easter,
    no longer interested, not interested (anymore|any more|in (a|the|any) (job|work))`,
  /** Names the topic of the question without answering it. */
  topicReference: `
    (about|discuss|sort|over|through) [the|my] (hours|availability|start date|distance),
    # (questions|times|percent), (goes|going|gone) too far`,
  /** Lets a reply replace the answer to an earlier question. */
  selfCorrection: 'i (said|meant), make (it|that), actually, correction, wait, sorry',
  /** Adds or removes a day, and so does not list all working days. */
  dayChange: `
    also, too, as well, plus, add, either, ^ [yes|no] and,
    (not|except|without|remove|drop) ... (*day|*days|weekend*),
    (*day|*days) (i can not|is not|are not|does not|off)`,
  workingDays: `
    *day, *days, weekends, mornings, afternoons, evenings, nights, *shift, *shifts, any time, only`,
  flexibility: `
    flexible, any, all, day, days, of them, whichever, whatever, whenever, anytime, always,
    no preference`,
  unavailability: `
    (no longer|not) (available|looking) [anymore|any more] $, (no longer|not) looking,
    not (anymore|any more),
    (found|got|have|accepted|took|started) (another|a new|other) (job|work|position),
    (found|already have|already got) (a job|work|something), signed (somewhere|elsewhere),
    no longer interested, not interested (anymore|any more|in (a|the|any) (job|work))`,

  /** The names by which a correction refers to a topic. */
  work: '(kind|type|sort) of (work|job), preferred work, the (work|job)',
  experience: 'experience',
  licences: 'licen*, certif*, diploma*',
  availability: 'start*, date, availab*, begin*, (from|next) *day, today',
  days: '*day, *days, weekend*',
  hours: 'hours',
  transport: 'transport*, car, bike, bicycle, bus, train, scooter, lift, carpool*',
  travel: 'travel*, commut*, minutes, distance',
};
