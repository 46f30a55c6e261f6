const AUXILIARY = '(is|are|was|do|does|did|will|would|can|could|should|have|has|am)';
const FINE = '(fine|okay|ok|alright|all right|good|great|cool|grand|perfect)';

export const ENGLISH_RESPONSES = {
  /** Negations that express agreement. */
  acceptance: `
    no (problem*|probs|worries|bother|objection*|issue*|trouble|sweat|harm|rush|drama*),
    not (a|any) (problem|bother|issue|objection*),
    not have (a|an|any) (problem*|issue*|objection*), (do|would) not [really] (mind|care|object),
    [(do|can) not see] why [the hell] not, (does not|not) (bother me|matter|worry me),
    not (fussed|bothered|busy|too busy|doing anything|in a (rush|hurry)),
    makes no (difference|odds), nothing (against|to hide|better|else|to do|to lose|on),
    no reason not to, can not (hurt|wait), (would|can) not say no,
    never (talked|spoken|spoke|done|had|been|chatted) ... (before|but),
    (is|am) not [so|very|too|that] (good|great|perfect) (in|at|with) english,
    english [is] not [so|very|too|that|the] (good|great|perfect|best),
    (not|does not) take [too|very] long, not too long, (ai|robot|human|bot) or not,
    not see (any|the|a) (harm|problem|issue|reason), who am i to (say no|refuse|argue),
    all the same to me $, (do|does|will) not (hurt|scare me|faze me), no skin off, not at all go,
    not going anywhere, no complaints, nothing wrong with,
    (human|person|robot|computer|ai|machine) or [a] (human|person|robot|computer|ai|machine) (it
      is all|all the same|i do not|makes no|does not|whatever|either),
    not (care|mind|matter) (if|that|whether) (you are|it is|this is) [a|an|being] _ [or not],
    no need for a (human|person), (not|nor) (with|about|to) the (recording|ai) either,
    can not be [any] worse than [the|a|my] [_] _`,
  agreeingNo: `
    ^ [oh] (yeah|yes) no (that is|it is) [totally|absolutely|perfectly|completely|all] ${FINE},
    ^ [oh] (yeah|yes) no (sure|of course|go ahead|go on|go for it|definitely $|absolutely $),
    ^ no [no] that is [all] (correct|right),
    ^ [oh] no [no] (that is|it is) [totally|absolutely] ${FINE} (go (ahead|on)|ask|fire away|carry
      on),
    ^ [oh] no i do not mind, ^ [oh] no [no] (no problem|not a problem|no objection*)`,
  doubt: `
    not [really|so|too|quite] (sure|certain), do not [really] know, no idea, (have|need) to think`,
  negation: 'no, not, never, nope, nah, naw, negative, nothing, none, neither, nor, nobody, noway',
  contrast: 'but, however, although, though, except',

  /** Wording that grants permission whatever else the reply holds. */
  permission: `
    go (ahead|for it), go on, carry on, fire away, ask away, crack on, bring it on, be my guest,
    by all means, feel free, knock yourself out,
    let us (go|do (it|this|that)|hear|start|begin|get|try|give|have|see), get on with it,
    i am (listening|all ears|ready|game|in $|happy to|up for|all yours),
    you (may|can) (ask|start|go ahead|begin|proceed|continue|$), please do,
    ask [me] (your|the|them|what*|anything),
    (that is|it is|is|are|sounds|that would be|should be|that will be|that works|i am) [totally|
      absolutely|perfectly|completely|all|quite] (fine|okay|ok|alright|all right),
    (that is|sounds|all) ${FINE}, ${FINE} (by|with) me, works for me, that works,
    (have|have got|got|can spare) (time|some time|a (few|couple|minute|moment|sec*|bit)|# min*),
    i (agree|consent|accept), (have|give) my (consent|permission),
    (good|perfect) (time|timing|moment), happy to, with pleasure, yes please,
    give it a (go|try|shot), (make|keep) it (quick|short|brief|snappy|fast), be quick,
    (if|as long as) it is (quick|short|brief), if you must,
    what (do you (want|need)|would you like) to know, (might|may) as well,
    (that|it) is all the same to me, what is up, what have you got, what can i do for you,
    how can i help, over to you, lay it on me, take it away, off you go, ready when you are,
    whenever you are ready, get (started|going|cracking), (record|talk) away, suits me,
    i can live with, do your (thing|worst), floor is yours,
    (i will|happy to) (answer|play along|bite|allow), you can record, what do you need,
    impress me, i can (talk|speak|chat) (for|now|a bit|$), you can (speak|talk), you will do,
    now is (good|fine),
    (as long as|so long as|if|provided) (it is|they are|there are) [only|just] (a few|a couple|
      quick|short|easy|# min*),
    good to go, if you are (quick|fast|brief), prefer (a|an|the) (bot|robot|ai|computer),
    on you go, away you go, (work|bash|batter|blast) away, fill your boots, go nuts,
    go right ahead, have at it, hit it, roll with it, nows (fine|good|okay)`,
  affirmation: `
    yes, yeah, yea, yep, yup, ya, yah, aye, sure, okay, ok, okey, alright, all right, alrighty,
    fine, certainly, absolutely, definitely, of course, course, gladly, naturally, mhm, mmhmm,
    uhhuh, righto, agreed, affirmative, i (suppose|guess), fair enough, great, perfect, cool,
    very well, you bet, proceed, continue, shoot, hit me, totally, surely, indeed, yessir,
    okeydokey, okeydoke`,
  /** Unlike "yeah" and "okay", these do not merely open a sentence. */
  firmAffirmation: `
    yes, sure, of course, certainly, absolutely, definitely, alright, all right, fine, yep, yup,
    aye`,
  remarkStart: '^ (i|it|that|now|we)',
  /** The words that may accompany a bare affirmation. */
  courtesy: `
    i, am, is, it, that, this, so, then, well, oh, ah, huh, right, now, please, thanks, thank you,
    hello, hi, hey, good, morning, afternoon, sir, madam, mate, love, dear, thing, do, can, you,
    ask, me, a, an, the, for, few, question*, quick*, short, just, go, start, ready, free,
    totally, speaking, indeed, whatever, wow, funny, interesting, nice, lovely, ha, haha, ai,
    robot, and, but, dokey, tell, calling, sorry, very, really, first time,
    my english is ... (slow|bad|basic),
    i (was|am|have been) (expecting|waiting for|hoping for) (your|this|the|a) call, young man,
    young lady, first, parked, finally, pal, buddy, man, bro, darling, away, your, anyway, by me,
    actually`,
  /** Remarks that show an affirmation to be meant. */
  willingness: `
    i can (talk|speak|chat|answer), on (my|a) [lunch] break, (at|sitting at) home, i am free,
    (hoping|expecting|waiting for) (you|your|this|a call), curious, glad, excited, keen,
    (need|want|looking for|gets me|get me|finds me|find me|find) [a|the|some] (job|work), helps,
    easier, quicker, (sounds|could be|how|what) (fun|interesting|clever|modern), i understand,
    (about|going) to (call|ring|phone) you`,
  /** A dislike that "but go ahead" overrides. */
  reluctance: `
    rather, prefer*, not [_] (like|love|keen|thrilled|crazy|wild|ideal|used to),
    not [a|the] [_] fan, not my (favourite|favorite|thing), weird, strange, odd,
    (not|no) ... (long|much time), was (expecting|hoping for), expected,
    was (going|about) to (say|hang up|refuse)`,
  /** Wording that makes an affirmation conditional or doubtful. */
  reservation: `
    rather, prefer*, instead, unless, only (if|with|to|when), maybe, perhaps, depends, unsure,
    doubt*, stop, remove, delete, hang* up, person, people, someone, somebody, recruiter, email,
    mail, text me, whatsapp, in writing, scam*, spam*, lawyer, police, tomorrow, tonight,
    next week, hate, refuse, uncomfortable, against, ask (him|her|your mother|yourself),
    without me, i am (fine|good|okay|alright|all right) (thanks|thank you) $, i [do] mind,
    (have|let|get) _ do it, as long as (it is|you are) (a|an), i am the (king|queen|pope), but $,
    ^ (yes|yeah) (hello|hi) $`,

  identityConfirmation: `
    speaking, (that is|it is|this is|that would be) (me|him|her|he|she|i|right|correct), correct,
    you are $, ^ i am $, ^ it is $, the (very same|one and only),
    you (got|found|have got) (me|him|her), indeed`,
  readBackConfirmation: `
    correct, right, exactly, spot on, that is it, you (got|have got) it, indeed, precisely,
    all good`,
  nothingToChange: 'nothing [to (change|add)], no (changes|change|corrections), never mind',
  correction: `
    wrong, incorrect, mistake, actually, change, make (it|that), i (said|meant|mean), should be,
    instead, almost, nearly, except, but, apart from`,

  /** Words that can precede a question. */
  leadIn: `
    and, but, so, well, oh, okay, ok, yes, yeah, no, sorry, wait, hang on, hold on, right, first,
    first of all, actually, just, hey, hi, hello, like, listen, sure,
    [a|one] [quick] (question|thing), before (that|i answer [that]|we (start|go on|continue)),
    by the way, [that|it] depends`,
  questionStart: `
    ${AUXILIARY} (i|you|we|they|it|this|that|there|the|my|your|these|those),
    (is|are|does) _ [_] (paid|included|provided|required|possible|covered|available),
    (what|which) (job|position|role|vacancy|company|kind|sort|type|application|shift*|location),
    how much, (what|how) about (the|my|pay|parking|travel*|overtime), why,
    (do|does|will|would) _ [_] (count|get paid|come with|apply|matter)`,
  question: `
    (what|where|when|why|how|which|who) [exactly|much|many|long|far|soon|often|time|else]
      ${AUXILIARY} (i|you|we|they|it|this|that|there|the|my|your),
    (what|which|how many|how much) _ [of _] ${AUXILIARY} (i|you|we|they|it|this|that|there|the),
    (do|would|will) i (get|need|have to|be), (can|could) you (tell|explain|let me know),
    do you know (if|whether|what|where|when|how),
    (do|does) (you|they|it) (pay|offer|provide|cover|have any),
    (like|want|need) to know (what|where|when|if|whether|how|which|about|the|more),
    (wondering|wonder) (what|where|if|whether|how|about), curious about the, (can|may) i ask,
    i have a question,
    (how many|how much|what|which) _ (is|are) (on offer|available|there|needed|required|possible|
      going|open),
    (company|agency|you|they) (give|pay|have|provide) ... or (no|not) $`,
  /** Question forms that ask for no information. */
  rhetoricalQuestion: `
    (is|would|does|will) (that|this|it) [be] (okay|ok|alright|all right|enough|fine|work|possible|
      good|suit|do|help|a problem|too _) [for you|with you] $,
    what (can|shall|should) i say, how (should|would|do) i (know|put),
    what (is it|day is it) [today|now] (#|$), who knows, you know $, is it not, is not it,
    shall we say, can we say, (could|can) i (do|say|have) #, _ which (is|was|would)`,
  questionWord: 'what, where, which, who, whose, why, how',
  echo: '^ [sorry|you] (what|huh|sorry) [love|mate|dear|sorry] $',
  jobTerm: `
    pay, paid, salary, wage*, rate, money, contract, job, vacancy, position, role, company,
    location, address, parking, allowance, expenses, reimburs*, accommodation, housing, training,
    uniform, overtime, pension, interview`,
  recordingQuestion: `
    (is (this|it|the) [call]|am i|are (you|we)) [being] (recorded|recording|taped|taping) [this|
      me|this call] $`,
  purposeQuestion: `
    what is (this|it|this call|the call) (about|regarding|for|concerning),
    why are you (calling|ringing), what do you want`,

  /** Words that make a reply an answer to a task question, besides dates and numbers. */
  answerTerm: `
    available, availability, start*, begin, notice, contract, fulltime, parttime,
    (full|part) time, flexible, whenever, anytime, any (time|day), anywhere, weekend*, weekday*,
    shift*, every day, far, distance, commut*, nearby, local*, close to, bike, train, bus,
    depends, (a|another|new) job, (somewhere|something) else, looking, as (many|much),
    not (know|sure), no idea, exam*, holiday*, hours`,
  workingDays: `
    *day, *days, weekends, mornings, afternoons, evenings, nights, *shift, *shifts, any time, only`,
  flexibility: `
    flexible, any, all, day, days, of them, whichever, whatever, whenever, anytime, always,
    no preference`,
  unavailability: `
    (no longer|not) (available|looking) [anymore|any more] $, (no longer|not) looking,
    not (anymore|any more),
    (found|got|have|accepted|took|started) (another|a new|other) (job|work|position),
    (found|already have|already got) (a job|work|something), signed (somewhere|elsewhere)`,

  /** The names by which a correction refers to a topic. */
  work: '(kind|type|sort) of (work|job), preferred work, the (work|job)',
  experience: 'experience',
  licences: 'licen*, certif*, diploma*',
  availability: 'start*, date, availab*, begin*',
  days: '*day, *days, weekend*',
  hours: 'hours',
  transport: 'transport*, car, bike, bicycle, bus, train, scooter',
  travel: 'travel*, commut*, minutes, distance',
};
