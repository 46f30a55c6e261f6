import { HUMAN, MACHINE, STAFF } from './wordClasses';

const REAL = '(real|actual|live|living|proper|normal|breathing|genuine|human)';
const TALK = '(speak*|talk*|chat*|discuss*|deal|dealing|explain*|go (over|through)|a word)';
const CALL = '(call|ring|phone|contact|bother|approach|disturb|dial|pester|reach out|get in touch)';
const CALLING = `
  (calling|ringing|phoning|contacting|bothering|harassing|pestering|spamming|hassling|bugging|
    dialling|dialing|chasing|hounding|call|calls|contact)`;
const DETAILS = `
  (number|details|data|name|info|information|profile|file|cv|resume|account|registration|record|
    records)`;
const RECORDS = `
  (list|lists|database|system|systems|books|records|files|file|register|pool|contacts)`;

export const ENGLISH_REFUSALS = {
  unrelated: `
    human resources, people person, (morning|night|evening|outdoor) person,
    (recording|record) (studio|engineer|label|shop|store|company|artist),
    (criminal|track|driving|clean|for the) record, red tape, tape measure,
    (machine|forklift|crane|cnc|process|production|plant|switchboard|robot|computer|line)
      operator*,
    (computer|software|ai|automation) (science|skills|course|engineer*|developer|degree|job|work),
    (welding|packing|sewing|washing|coffee|cash|vending|milling) (robot*|machine*), robotics,
    (work|working|worked|good) (with|on|at|behind) [a|the] (computer*|machine*|robot*), machinery,
    (i am|i am really) not a (robot|machine), automatic (car|licence|license|only),
    drive [an] automatic, (got|heard|saw|missed|listened to) your (voicemail|message),
    you left [me] a (voicemail|message),
    (leaving|filling) [up] [me|my] (voicemail*|messages [on my voicemail]), on call,
    call (centre|center), call it #,
    (check|discuss|talk|speak|ask|agree) [it|that|this] [over] [first] [to|with] my [current]
      (manager|boss|supervisor|employer|wife|husband|partner|parents),
    (found|hired|find|hire|finds|train|trained) (someone|somebody) [else|new],
    (for|with) (someone|somebody) else (now|already|until|till), (bus|tram) stop, then again,
    later this (week|month|year), (cycle|drive|walk) slowly,
    turn (the|my) (radio|tv|music|engine) (off|down), you did not (hear|understand),
    finally (someone|somebody), i am [only|just] [a] human,
    but [please] [speak|talk|go] [a (bit|little)] (slow|slowly|slower),
    (as|like|than) (a|any|every) [normal|other] (person|human) $, be called in,
    (worse|better|politer|nicer|quicker|friendlier) than [the|a|my|most|some] [_] (recruiter*|
      human*|people|person) [who (call|ring|phone) me],
    right (person|number|guy|man|woman), (i will|let me|i) (say it|say that|repeat) [again],
    (look|looking|looks) after, i am [not] (a|an) [_] [_] person, (kind|sort|type) of person,
    do not (call|ring) [me] (back|later) [later] now*,
    (something|job|work|working) with [real] people, the rest of the (week|month|year|time|days),
    if you (call|ring) me with,
    (friendly|nice|polite|harmless|human|real|good|easy|clear|simple|happy|soon|close) enough,
    (waiting|wait) to hear, if you (call|ring) [me] today, not bother (with|leaving),
    (person|human|someone|somebody|recruiter) (reads|looks|checks|sees|decides|reviews) (it|them|
      at|$),
    (interview*|meet*|come|work*) ... in person,
    i (put|gave|wrote|typed|said|entered|filled in) [down|you] the wrong _`,

  machine: MACHINE,
  digitalColleague: `
    (digital|virtual|ai|robot|automated|fake) (colleague*|agent*|recruiter*|person|people|
      employee*)`,
  recording: `
    record, records this, recorded, recording*, recorder, tape, taped, taping, tapes, on file,
    (stor*|sav*|keep*|captur*|log|logging) [a copy of] (my voice|this call|the call|this
      conversation|the audio|what i say),
    my voice, audio, transcri*, wiretap*, listening in,
    (this|it|that|anything|answers|call|conversation) [is|was] [not] [being|to be|gets] (saved|
      stored|kept|logged|captured),
    (saving|storing) (this|it), mic, microphone, unrecorded, records me, (on|to) a server`,
  /** An objection only when it is about the recording or the machine. */
  objection: `
    stop, stopped, off, without, object, against, illegal, delete*, erase*, wipe*, disable, pause,
    kill, cut, quit, cease, enough, sick, had it, done, pass, unless, only if, a problem, over it,
    allergic, lose the, unrecorded, minus, skip, apart from, except,
    (${MACHINE}|record*|taping) [bit|part] (is|does|i do|i mind|i do mind|less so) $,
    it is (the|being) (${MACHINE}|record*) [bit|part] (i|that),
    (another|a different) (matter|story)`,
  displeasure: `
    refuse*, objection, hate, dislike, detest, uncomfortable, uneasy, creep*, tired of, fed up,
    decline, withdraw*, unacceptable, insulting, ridiculous, rude, nonsense, rubbish, crap,
    bullshit, hang* up, bye, goodbye, forget it, dealbreaker, deal breaker, bothers me,
    draw the line, opt out, wast*, too weird, freak*,
    (bloody|damn|stupid|fucking|bleeding|flipping|another) ${MACHINE}, impersonal, disrespectful,
    disgrace*, outrageous, appalling, pathetic, dystopian, offensive, why (would|should) i, sake,
    degrading, dehuman*, annoying, silly, too old (for|to), do one $, my head in, beneath me,
    cheek, a joke, grim, soulless, shove, stuff that, sod that, on my nerves, scary, scares me,
    unsettling, spooky, bad (feeling|vibe*), feels (fake|wrong|off), come off it,
    (goes|going|gone) too far`,

  optOut: `
    unsubscribe*, deregister*, unregister*, delist*, blacklist*, opt* [me] out $, opt me out,
    opt* out (of|from) [all|any|these|your|the] [future|further] (calls|contact|everything|
      communication*),
    do not call (list|regist*), no call list, right to (be forgotten|erasure),
    leave me (alone|in peace|be), (do not|never|not to|not ever) [you] [ever|dare] ${CALL},
    (did not|not|never) ${CALL} ... (again|anymore|any more),
    (nobody|no one|none of you) ... (call*|contact*|ring*|phone*) ... (again|anymore|any more),
    (stop|stopped|quit|cease|end|no more|no further|enough [of|with]) [with] [all] [the|these|
      your|this] [_] ${CALLING} (me|us|this number|here|please|$),
    (stop|quit|cease) [all] (calling|ringing|phoning|contacting|contact|bothering|harassing|
      pestering),
    no (more|further|future) [phone] (calls|contact|calling),
    (calls|calling) (to|must|need to|have to|has to) stop,
    (not|never|no longer) (want|wish|like|need) ... (be|get|being) (called|contacted|phoned|
      approached|rung),
    (rather|prefer) not [to] be (called|contacted|phoned|approached|rung),
    (not|never|no longer) (want|wish|need) ... (calls|hear from (you|your)|another call),
    (not|never|no longer) (want|wish) (you|your _|anyone|anybody) ... (calling|ringing|phoning|
      contacting|to ${CALL}),
    (take|get|strike|cross|scratch|knock) (me|my ${DETAILS}|this number|my phone number) (off|
      out),
    (remov*|delet*|eras*|wipe*|scrub*|purge*|destroy|lose|forget|block*|drop|scrap|bin|cancel|
      close|clear|get rid of) [all] [of] (my|this) [phone|personal|contact|whole] (number|details|
      data|name|info|information|profile|file|cv|account|registration|records),
    (remove|delete|erase|unlist) me, (remov*|delet*|taken|off|out of) ... your [_] ${RECORDS},
    (want|like) ... (off|removed from|taken off) (the|this|that|your) [_] ${RECORDS},
    my [phone] (number|details|data|name|information|profile) ... (removed|deleted|erased|wiped|
      taken off),
    (delete|erase|wipe|remove) (everything|whatever|anything|all) ... (on|about) me,
    block* (you|your number), last time you (call|ring|phone|contact),
    (this|that) (is|be|was) (the|your) last (call|time), sign me (off|out),
    forget (i exist|about me|you ever),
    (not|no longer) (want|wish) to be (on|in|registered) (your|with you|the list),
    (call|ring|phone) (me|this number) (again|one more time) and i,
    not to be (phoned|called|contacted|rung), donotcall,
    nothing [more|further] to do with (you|your|this agency), (can do|do) without your calls,
    last ... (i hear|hear) from you,
    (call|ring|phone) ... (again|once more|one more time) ... (report*|complain*|police|lawyer|
      solicitor|sue),
    off limits, (asked|want|like|need|told you) ... be (removed|deleted|taken off|unsubscribed),
    no calls $, to be forgotten, (should|must) not be (calling|ringing|phoning)`,
  optOutHint: `
    ever again, never again, not ever, for good, permanently, harass*, gdpr, opt* out,
    (your|call|calling|mailing) ${RECORDS}, keep (calling|ringing|phoning), how many times,
    (call|calls|time) (this week|today) ... (stop|enough)`,

  requestHuman: `
    ${TALK} ... (to|with) [a|an|the|your|some|one of your|one of the] [_] ${HUMAN},
    ${TALK} ... (to|with) my [own|usual] (recruiter|consultant|contact|advisor|adviser|agent|
      account manager),
    (put|patch|pass|switch|hand|send) (me|this|this call) (through|over|on to|onto|to|in touch),
    (transfer|connect|redirect|forward) (me|this call|the call|my call),
    be (transferred|connected|put through),
    (get|give|fetch|find|bring) [me] (a|an|the|your|one of your) [_] (human*|person|${STAFF}),
    (get|give|fetch|find) me (someone|somebody|anyone|anybody),
    (get|give|fetch|want) [me] whoever*, put (a|an|the|your) [_] ${HUMAN} on,
    (want|need|prefer|like|rather have|demand|insist on|wait for) [a|an] [${REAL}] (human*|
      person),
    (have|get|let|ask|tell|can|could|would|will|rather|prefer|want|like) [a|an|the|your|my|one of
      your] [_] ${HUMAN} ... (call*|ring*|rang|phone*|contact*|take over|buzz|give me a|get back|
      get in touch|pick up),
    (is|are) there (a|an|any) (human*|person|people), member of (staff|the team|your team),
    (get|have|put) _ on the (line|phone), escalate,
    ${HUMAN} [just|to|could|can|would|should] (call|calls|called|ring|rings|rang|phone|phones|
      phoned|contact|contacts) me [back] (about|instead|please|$),
    (fetch|grab|wake up|go and get) (someone|somebody),
    (someone|somebody|anyone|anybody) who (works there|can actually|is not a),
    (who|that) [actually] (breathes|can breathe|is alive),
    (get|give|fetch) me one of (them|those),
    (no one|nobody|anyone|anybody|someone|somebody) ... i (can|could) (talk|speak),
    ${HUMAN} (who|that) (is|are) not [a|an] ${MACHINE}`,
  /** A request for a human, unless a question without a `request` uses it to ask who is calling. */
  realPerson: `
    ${REAL} (person|people|human*|being|soul|body|voice|man|woman|${STAFF}), human, humans,
    flesh and blood, (a|with) (pulse|heartbeat)`,
  requestHumanHint: `
    operator, representative, customer (service|support),
    ^ [a|the|just a] (agent|person|recruiter|manager|supervisor|consultant|employee),
    ${HUMAN} please,
    (can|could|may|let|want|like|rather|prefer|need|only) ... ${TALK} (to|with) (her|him),
    (have|get|let|ask|tell) _ [to] (call|ring|phone|contact|give) me, (put|get) _ on $,
    (is|are) [there] [a|an|the|my|your] ${HUMAN} ... (about|there|available|around|in|free|
      office),
    (someone|somebody|anyone|anybody) (from|at|in) (the|your),
    (office|agency|team) (call|ring|phone) me,
    (want|need|prefer|rather|with|to|from) (a|an|the|my|your) (person|${STAFF}),
    (herself|himself) $,
    (for|with|to) (my|the|your|one of (the|your)) (recruiter*|consultant*|staff|advisor*|adviser*|
      colleagues),
    (she|he) (give me a|call me|ring me|phone me),
    (rather|prefer) ... (call|calls|called|ring|rings|rang|phoned) me, (put|get) (him|her) on`,
  /** A request to speak to someone who is named. It counts when no machine is mentioned. */
  requestByName: `
    (can i|could i|may i|let me|want to|like to|rather|prefer to|need to|only) [just|please]
      (speak|talk|deal) (to|with)`,

  refusal: `
    (get|go) (lost|stuffed|away|to hell), (piss|fuck|sod|bugger|buzz|clear|shove|eff|naff) off,
    (screw|fuck) (you|this), jog on,
    (i am|i will|i am going to|i will be|i am just going to) (hang* up|end* (this|the) (call|
      conversation)|put* the phone down),
    (we are|i am) (done|finished|through) (here|with this|with you|talking|answering|$),
    i am out $, count me out, (conversation|call|interview) is over,
    (end|stop|terminate) (this|the) (call|conversation|interview|questions),
    not (doing|answering|continuing|participating|taking part) (this|these|that|it|any|anymore|
      your|with|in|$),
    (not want|not wish|refuse|not going|not willing|not prepared) to (continue|answer|do this|
      take part|participate|go on (with|$)|carry on|proceed),
    (will|rather) not (continue|answer|do this|take part|participate|go on|carry on|be answering),
    no more (questions|answers),
    (want|like|rather|let us|going) [to] (stop|quit|end) (here|now|this|it|there|$),
    i am (stopping|ending) (here|now|this|it), not [give] [my] consent,
    (withdraw*|revoke) [my] consent $, take back my, (that is it|enough|stop) no more $,
    (go ahead|go on|feel free) (and|to) (find|hang|end|bother|pester|waste|leave|disappear|talk
      to (yourself|the wall)),
    (hop|beat|shove|stuff) it, scram, shoo, (run|move|toddle) along, (push|bog|back|f) off,
    drop dead, bite me, up yours, kiss my, go (screw|fuck|boil|jump), get (bent|out of here|real),
    take a running jump, find (another|some other) (mug|fool|idiot|sucker|victim|guinea pig),
    (carry on|go ahead|go on) (without me|by yourself|on your own),
    i am (disconnecting|signing off|logging off|stopping $), (cut*|break*) (this|it) (short|off),
    call it (a day|quits), save your breath`,
  refusalHint: `
    not interested, no interest, no (thanks|thank you|way|chance),
    (absolutely|certainly|definitely|rather) not, not a chance,
    (i will|i|hard|going to|have to) pass, forget it, [i have] had enough, that is enough $,
    ^ [just|please] stop, in your dreams, dream on, fat chance, over my dead body, pigs fly,
    hell freezes, (must be|got to be) (joking|kidding), i (decline|refuse) $,
    (will|must|to) decline, (skip|sit) this, give (it|that|this) a miss, spare me, shut up,
    on your bike, take a hike, waste of [my] time, leave it (there|here|at that|$), not for me,
    changed my mind, nice try, yeah right $, as if $, bye, goodbye,
    ^ [yes|yeah|actually] i [do] mind,
    i am (fine|good|okay|alright|all right) (thanks|thank you) $, (some|a|the) (nerve|cheek),
    (bother|annoy|pester) (someone|somebody) else, none of your business, i object,
    talk to the hand, not (happening|playing|having),
    (too|so|getting|feels) (weird|creepy|strange|awkward|silly|stupid|wrong), i am going to go $,
    not (comfortable|happy|okay) with this, not (like|want|trust|enjoy*|feeling) this,
    this is (pointless|ridiculous|stupid|a joke|not working), i give up, good day $,
    second thoughts, better things to do, (prefer|like|want|going) to stop $, forget this,
    talking to a [brick] wall, long enough, we are done, i am done $,
    that is all you (get|are getting),
    ^ [no|nah] you are (alright|all right|okay|fine|grand) (thanks|thank you|$),
    not (a hope|on your life|in a million), sling your hook, pull the other, you can keep it,
    pull* the plug, i (will|would) (leave it|skip), bow out, (opt|tap|tapping) out $,
    that is (my|your) lot, (this|it) (is not|does not) [work|working] for me,
    i am (fine|good|okay|alright|all right) (cheers|ta) $, cheerio, tara, toodle*, adios,
    see (ya|you never), have a (nice|good|lovely) (day|one|life), i will say good*,
    (rather|sooner) (eat|chew|die|starve|stick|walk|be unemployed|stay unemployed),
    stop you [right] there, unlikely, hardly $, ^ [yeah|ha] you wish,
    (withdraw*|revoke) [my] consent, this is (weird|creepy|stupid|silly), never mind $,
    like ... talking to a`,
};
