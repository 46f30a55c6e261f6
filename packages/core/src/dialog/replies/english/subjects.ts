import { HUMAN, RELATIVE } from './wordClasses';

/** What a reply is about. Two of these together, or one without consent, imply an intent. */
export const ENGLISH_SUBJECTS = {
  contact: `
    call, calls, calling, called, ring, ringing, rung, phone me, phoning, phoned, contact*,
    in touch, hear from, reach out, reaching out, bother* me, approach*, messages, texts,
    (phones|rings) me`,
  thisCall: '(this|the) call',
  cessation: `
    (never|not|no|nobody) ... (again|anymore|any more|ever|in [the] future|any further|from now
      on),
    (never|not|no) (call|calls|phone) [me] more, stop, stopped, cease, quit, no longer, sick of,
    tired of, fed up`,
  withdrawal: 'withdr*, revok*, forbid*, prohibit*',
  personalData: `
    my [_] (number|details|data|information|info|profile|registration|account|cv|file),
    this number, (your|the|that|this) [_] (list|database|system|books|records|files|register)`,
  deletion: `
    remov*, delet*, eras*, wipe*, purge*, scrub*, scrap*, cancel*, destroy*, shred*, throw,
    rid of, (me|name|number|details|it) (off|out of), off (your|the|that|this), (tear|rip) up,
    strike, shut down, close my, deactivat*, terminat*, archive`,

  human: `
    person, people, someone, somebody, anybody, anyone, whoever*, lady, girl, woman, guy, bloke,
    recruiter*, consultant*, manager, supervisor, staff, employee, colleague*, agent, your boss,
    office, persons`,
  /** Turns a refusal of the machine into a request for a human. */
  humanInstead: `
    (give|get|send|want|need|only|just|prefer) [me] [please] [a|an|the] ${HUMAN}, ${HUMAN} please`,
  /** With `human`, asks for one. */
  preference: `
    rather, sooner, prefer*, happier, want, (can|could|may) (i|you|your), please, instead, fetch,
    wait (for|till|until), would like, only a, someone real`,
  /** Talk of a third person, a business or whose number this is. */
  otherIdentity: `
    ^ [no|sorry] [_] (he|she), (he|she) (is|has|was|does|*ed),
    (this|that|his|her) [old|new|work] (number|phone|mobile), wrong, mistake*, my name,
    (that|this) name, who is _ (i am|this is), (come|got|are) through to,
    (company|work|office|shared) (phone|line|number), (is|*s) my ${RELATIVE},
    (has|have) (moved|left|emigrated), passed away, landline, ^ this is (the|a|an), ^ _ who,
    *s name, digit`,
  /** Handing the call to someone. */
  transfer: `
    fetch, grab, get me, (put|pass|hand) ... (on|over|through), (on|to) the (phone|line),
    (speak|talk|chat) (to|with), a word with, take [this|it] over, handle, sort (this|it|that),
    (get|reach) (someone|somebody|anyone|through)`,
  identityVerb: 'i am, this is, know, heard, lives, here, name',
  perception: 'hear*, caught, underst*, catch (that|it|you|the|a word|what|any*)',
  callVerb: `
    (you|^|please|so|just|maybe) [could|can|should|would] [better] (call|ring|phone|try (at|in|
      after|tonight|this))`,
  /** A call that the speaker makes to someone else. */
  otherCall: `
    (call|ring|phone) (my|them|him|her), if you (call|ring),
    (they|he|she) [would|will] (call|ring|phone)`,
  postponement: `
    tomorrow, tonight, this (afternoon|evening|weekend), next week, monday, tuesday, wednesday,
    thursday, friday, saturday, sunday, after #, (after|until|till) (lunch|dinner), after work,
    (in|give me|need) [about] (#|a|an|half an|a few|a couple of) (minutes|mins|hour*|bit|while),
    wait (till|until), can (it|this) wait, not [right] this (second|minute), postpone, some other,
    (evenings|mornings|afternoons) (are|is|work*|suit*), lunchtime`,

  /** In an answer these describe a job, unless the reply refers to this conversation. */
  workTerm: `
    computer*, machine*, software, technology, automat*, digital*, program*, people, colleagues,
    staff, manager, supervisor, operator, receptionist, planner, coordinator, representative,
    agent, boss, record, records, tape, audio, transcri*, voicemail,
    never (applied|registered|signed up), got the wrong, in person`,
  /** Refers to the question or to the agency that asks it. */
  thisQuestion: `
    this, that, your, question, ^ sorry, a (person|persons), ^ (can|could|may|would|please), real`,
  thisConversation: `
    this, you, your, me, please, tell*, answer*, question*, (about|discuss) that, real, actual,
    instead, (can|could|may) i,
    (talk*|speak*) (to|with) [a|an|some] (computer*|machine*|robot*|ai),
    (only|rather) (talk|speak), not record, want [to] (talk|speak)`,

  selfIntroduction: `
    ^ (hi|hello|hey|yo|hiya) [there] (this is|it is|_ here), ^ this is _ (i|sorry|please),
    you have (called|got|rung), (phone|number) of, thanks for calling, thank you for calling,
    welcome to, ^ [hi|hello|hey|hiya] [this is] _ (phone|mobile) (i|sorry|please|leave),
    ^ (the|this) [_] (number|customer|subscriber|person|user|mobile), ^ it is _ (i|sorry|you),
    ^ [hi|hello|hey] _ here, (come|got|are) through to, ^ this is _ you`,
  absence: `
    (i|we) will (call|ring|phone|get back to) you, (text|message|whatsapp) me,
    (send|drop|shoot) [me] (a|an) (text|message|email|whatsapp), leave (one|it|something),
    not (available|here|around|near my phone), can not (answer|pick up), unavailable, probably,
    try again, on (holiday|vacation), out of [the] office, i will (ring|call) back,
    say who you are, we are (open|closed|out|away),
    (is|are) (busy|engaged|on (another call|the phone)|not reachable|unreachable),
    can not be reached, try [again] later $, i am away, missed (you|me), on (a job|site|the road),
    (on|to) the machine, can not talk, you know the rest, never (listen|check), i call you,
    texting, just text`,

  /** `<name>` stands for a capitalized word inside a sentence. */
  name: '<name>',
  namedHuman: `
    (rather|sooner|prefer|want to|like to|need to|only|can i|could i|let me|i will) ... (speak*|
      talk*|deal*|discuss*|go over|go through|sort|arrange) ... (to|with) <name>,
    (have|get|let|ask|tell|can|could|would) <name> ... (call|ring|phone|contact),
    <name> ... (put|get|have|fetch|(speak|talk) to) (him|her)`,
  namedHumanHint: `
    wait (for|until|till) <name>,
    (with|to|for|want|prefer|need) <name> [instead|please|directly|herself|himself|about this|
      about that] $,
    (speak*|talk*|deal*|discuss*|go over|go through|sort) ... (to|with) <name>,
    is <name> [not] (there|around|available|in|free|working|at),
    (have|get|let|ask|tell|put|give me|get me|fetch) <name>,
    (can|could|would|will|rather) [not] <name>,
    <name> (can|should|could|to) ... (call|ring|phone), where is <name>, what happened to <name>,
    (like|want|need|prefer) <name>`,
  deniedName: '(i am|name is) not ((the|that|your) <name>|<name> (i am|my name|$))',
  otherName: `
    (i am|this is|it is|name is) not <name>, (who is|no|know [a|any]|heard of [a]) <name>,
    (no|who) (this is|it is|i am|my name is|you are speaking (to|with)) <name>, <name> not <name>,
    <name> who $, sound like [a|an] <name>, (asked for|said|want) <name> i am <name>`,

  request: `
    can, could, may, would you, please, possible, chance, available, around, free, instead, want,
    get, give, have, how about, what about, press, where, why, office,
    no (human|humans|people) (there|left|working), working there, any humans, anyone, anybody,
    able, option`,
  /** Makes a question about a person or a machine one about the procedure, not about the caller. */
  procedure: `
    afterwards, after this, later, decide*, decision*, look* at, read, reads, review*, check*,
    listen*, see, sees, judg*, scor*, train*, answers, data, application`,
  /** Frequent words that the other language does not have. */
  functionWord: `
    i, you, your, the, a, an, to, this, that, it, my, not, no, do, and, with, please, call*`,
  /** Says, in this language, that the language of the call is not understood. */
  languageBarrier: `
    (not|no) ... dutch, (speak|in|only) english, english (please|only), ^ [sorry] english $`,
};
