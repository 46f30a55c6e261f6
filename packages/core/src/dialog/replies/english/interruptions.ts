import { ENGLISH_MACHINE } from './refusals';

const RELATIVE = `
  (wife|husband|partner|mother|mum|mom|father|dad|son|daughter|brother|sister|friend|flatmate|
    roommate|housemate|girlfriend|boyfriend|colleague|boss|neighbour|neighbor|aunt|uncle|cousin|
    grand*|assistant|secretary|ex)`;
const LATER = `
  (later|tomorrow|tonight|(another|other|better|different) (time|day|moment)|next week|this
    (afternoon|evening|weekend)|in the (morning|afternoon|evening)|after (#|work|lunch|dinner|my|
    the)|in [about|like] (#|a|an|half) ... (minute*|mins|hour*|bit|while|day*)|[on] *day|(at|
    around) #)`;
const BEING = `
  (${ENGLISH_MACHINE}|human*|person|real|alive|live|a recording|prerecorded|actual|someone real)`;
const TONE = '(beep|tone|signal|bleep|peep)';

export const ENGLISH_INTERRUPTIONS = {
  screening: `
    screening (service|assistant|this call|calls|their calls), call (screen*|assist*),
    google assistant, (record|say|state) your name ... (reason|why|calling|connect*|available),
    (state|say) (why you are|the reason for|who is) call*,
    see if (this person|they|he|she) (is|are) available`,

  voicemail: `
    *voicemail*, voice mail*, mailbox, mail box, answerphone,
    (messaging|message|answering) (service|system),
    (after|at|following|for|hear|comes) the ${TONE}, (leave|record) [me|us] [a|your] [_] message,
    leave [me|us] your (name|number|details),
    (person|number|subscriber|customer|party|phone|mobile|user) [that] you [are|have] (call*|
      dial*|trying),
    (not|unable|nobody|no one) ... (take your call|come to the phone|get to the phone|answer your
      call),
    call (has been|is being) (forwarded|diverted), call can not be (completed|connected|taken),
    press (#|hash|pound|star|the), (this is|reached) ... answering machine,
    (finished|end of your) (recording|message), inbox is full`,
  voicemailHint: `
    you have reached, you reached, you are through to, (missed|miss) your call, return your call,
    get back to you as soon, not in service, switched off $, you know (what to do|the drill),
    our (office|opening) hours,
    (not|unable to) (pick up|answer the phone|answer) (right now|at the moment),
    (i am|we are) not (here|in|home|around) (right now|at the moment|$),
    away from (my|the) (phone|desk), (office is|we are) [currently] closed,
    is (currently|temporarily) unavailable, beep, (talk|speak) after the,
    all (our|of our) (lines|agents|operators), messages (left|will),
    we are (out|away) (so|at the moment|right now|$), so (talk to|tell) the machine`,

  wrongPerson: `
    wrong [phone] (number|person|guy|man|woman|lady|girl|bloke|name|house|one),
    (mixed|mixing) me up, (confus*|mistak*) me, me (confused|mixed up|mistaken),
    (previous|old|former|last) (owner|user|holder), (no one|nobody) [here] (by|of|with) that name,
    (no one|nobody|anyone|anybody) [here] (called|named), no such person,
    (this is|i am|it is|speaking (to|with)|talking to|you have got) (his|her|their) [_]
      ${RELATIVE},
    (not|no longer) (his|her) [phone] (number|phone), (his|her) old (number|phone),
    not (who|the person|the one) you, not the one who (applied|registered|signed),
    (number|numbers|details|information|records) [is|are|must be] (wrong|out of date|incorrect),
    (this is|you have (called|rung)) (a|the) [_] school,
    (have not|never) applied (anywhere|for anything|with you)`,
  wrongPersonHint: `
    there is no _ [_] (here|at this|on this), ^ [sorry|no] no _ here,
    never heard of (him|her|them|that (name|person)|_ $),
    not know (any|a|anyone|anybody|him|her|that name|that person|who that is),
    (that is|it is|this is) not (me|my name|him|her|she|he), my name is not,
    i am not (him|her|he|she|mr|mrs|ms|miss|that person|called), (different|another|other) person,
    (looking for|want|need|after|mean|for|this is|i am) (someone|somebody) else,
    does not (live|work) here, no longer (lives|works),
    (he|she) (is not|is out|is at|is away|is in|is abroad|is on|does not|has left|left|moved|has
      moved|passed away|died|went|has gone|has a new|changed|no longer),
    is not (here|home|at home|in $), (his|her) (${RELATIVE}|phone|number|mobile),
    (this is|i am) *s ${RELATIVE}, (just|only|recently) (got|had|have) this (number|phone|sim),
    this number (belongs|used to|is new|was), misdial*, got the wrong, have the wrong,
    never (applied|registered|signed up), (mix up|mixup),
    (this is|you have (called|rung|got)|you are calling) (a|an|the) [_] (restaurant|pizzeria|
      takeaway|shop|store|garage|bakery|salon|dentist*|surgery|pharmacy|hotel|school|business|
      landline|bar|pub|cafe|florist*|practice),
    i am (retired|a pensioner), dialled wrong, dialed wrong, made a mistake,
    (after|want|need|mean|looking for|that is|that was|that would be) my ${RELATIVE},
    (this is|reached) the (reception|front desk|switchboard), digit (off|out|wrong),
    who is _ i do not know, not know (this|that) (man|woman|person|name|guy|lady), ^ who no,
    no idea who (that|he|she|you mean), i am (eighty|ninety)*,
    (bought|inherited|given) this (number|phone|sim),
    (other|different|another) (man|woman|name|number), not me $,
    (mum*|mom*|dad*) [is] (not|out|at), who do you think (this is|i am)`,

  handOver: `
    (i will|let me|i will just|i will go) [and] (get|fetch|grab|call|find) (him|her),
    (put|putting) (him|her) on, (pass|hand|passing|handing) you (over|to),
    here (he|she) (is|comes), (he|she) is coming, connecting (you|your call)`,

  hold: `
    stay on the line, please (hold|wait), (hold|hang) on,
    (one|just a|give me a|wait a|a|two) (moment|second|sec|secs|minute|tick), bear with me,
    let me (think|check|see|look|have a look), let me (get|grab|check) my (calendar|diary|agenda),
    wait`,

  callLater: `
    (call|ring|phone|try|catch|reach) [me|us] (back|again) [_] [_] ${LATER},
    (can|could|would|will) you ... (call|ring|phone) [me] (back|again),
    (call|ring|phone|try|catch) [me|us] ${LATER}, (call|ring|phone) [me] back,
    give me a (call|ring|bell|buzz) [back] ${LATER},
    mind (calling|ringing|phoning|trying) ... (back|again|${LATER}),
    (i will|can i|let me) (call|ring|phone) you,
    (can we|could we|let us|shall we|rather|we can|have to|we will|mind if we) (do|finish|
      continue|talk|speak|pick|carry on|try|chat|resume|move|leave|wrap) ... ${LATER},
    (finish|continue|do the rest) [this|it] (later|another time|tomorrow|tonight),
    (bad|awkward|terrible|wrong|worst|inconvenient) (time|moment|timing),
    not [really] (a|the) [very] (good|great|best|right|convenient) (time|moment),
    (can not|not able to|unable to|not free to) [really] (talk|speak|chat) (now|right now|at the
      moment|just now|here|long|freely|today|i|sorry|$),
    reschedule, rain check, now is not (good|the time|great|convenient),
    (have|got|need|must) [to] (go|run|dash|rush) (now|sorry|$),
    battery is (dying|about to|nearly|almost|low), ask [me] again ${LATER},
    (and|then|please|just) (call|ring|phone|try) [me] (again|back),
    (someone|somebody) is at the door, someones at the door,
    (another|other) call (coming|waiting), (the rest|remaining questions|the others) ... ${LATER},
    (being|getting) called (in|away), (going|heading) into a (tunnel|meeting),
    (pick|take) (this|it) up ... ${LATER}, ^ [sorry] now i can not`,
  callLaterHint: `
    not (now|right now|just now|today|at the moment|at this moment), later,
    (another|other) (time|day), no time, not have [the|any] time, not got time, hands full,
    tied up, (another|other) call, break is (over|finished|up|ending),
    ${LATER} (is|would be|works|suits) [me] (better|best|easier), try again,
    (have|got|need) to (go|run|dash), boss is (coming|calling|looking)`,
  /** Limits when to call, which is no opt-out. */
  callingHours: `
    not (call|ring|phone) [me] (now|right now|at work|during|while|before|after|so early|so late|
      this early|this late|at this (time|hour)|today|in the)`,
  /** Being occupied, which asks for a later call unless the reply also consents. */
  activity: `
    busy, in a (meeting|hurry|rush|lecture|class), in the middle of, i am [just|still] driving,
    i am (at work|working|eating|cooking|on shift|on the other line|with a (customer|client|
      patient)|in class|about to),
    at the (doctor*|dentist*|checkout|till|door),
    (about to|just) (go|going|walk*|step*|head*|get*) (into|in to|on|out),
    in the (shower|car|bath|cinema|gym),
    (baby|kid|kids|child|boss|bus|train|customer|doorbell|dinner) (is|are|just|has), on my way,
    half asleep, just woke, woke me, picking up,
    i am (at|in) (a|an|the) (funeral|wedding|hospital|appointment|interview|bank|supermarket|shop|
      gym|library),
    on the (forklift|motorway|highway|toilet|loo), sleep, sleeping, asleep, in bed, night shift`,

  askIdentity: `
    (are you|is this|is that|is it|am i (talking|speaking|chatting) (to|with)|am i dealing with)
      [like|just|really|actually|even|seriously] [not] [a|an|some|one of those|one of them|some
      (kind|sort) of|the] [real|actual|live|bloody|fucking] ${BEING} [person|human|being] [or [a|
      an|just a|not] [real] [${BEING}]],
    (you are|this is) [not] [a|an] [real|actual] ${BEING} (are you [not]|is it [not]|right|then|or
      what|or not|or [a] [real] ${BEING}|yes|no $),
    ^ [so|wait|sorry|hang on|hold on] [so] (you are|this is) [not] [a|an] [real] ${BEING} $,
    (if|whether) (you are|this is|i am (talking|speaking) (to|with)) [a|an] [real] ${BEING} [or
      [a|an|not] [${BEING}]],
    you [do not] sound [like] [a|an] [real] ${BEING},
    is there [a|an] [real|actual] (person|human) (behind|on the other end),
    who (is|was) (this|that|it|calling|speaking|there|ringing|on the),
    (who|what) [exactly|the hell|on earth] are you [exactly|then|again] $,
    who [exactly|the hell|on earth] (are you|is this),
    (who|whom|what) [exactly|the hell|on earth] am i [actually|really|even] (talking|speaking|
      dealing),
    who (i am|you are|this is), who did you say, (what is|what was|catch|get|tell me) your name,
    do you have a name, who do you (work for|represent), on whose behalf, identify yourself,
    (what|which) (company|agency|organisation|organization|firm) (is this $|are you|did you say|is
      calling|was that|you|is this again),
    where are you (calling|ringing) from,
    what (is|does|do you mean) [by] [a|an] (digital colleague|ai), a digital what,
    (human|person|real) or [a|an] ${BEING}, ${ENGLISH_MACHINE} or [a] [real] (human|person),
    where ... you [are|were] [calling] from, ^ [sorry] and you are $,
    digital colleague what (is|does), ^ [sorry] who [sorry] $, is (it|this) all ${BEING},
    is [there] (anyone|anybody|someone|somebody) (really|actually) there,
    what (kind|sort) of (colleague|thing|assistant), who (sent|made|built|is behind) (you|this),
    calling from where, who (is asking|wants to know),
    did you [just] say (you are|this is) [a|an] ${BEING},
    or is (there|this) [a|an] [real|actual] (someone|somebody|person|human) [there],
    (does|do) (that|you) mean (you are|this is) [not] [a|an] [real] ${BEING},
    (am i (on|through) [the phone] (with|to)|have i got) [a|an] [real] ${BEING},
    or is (someone|somebody|anyone|anybody) there`,

  requestRepeat: `
    repeat*, rephrase, pardon, come again, say again, say what,
    (say|ask|read|run) ... (again|one more time|once more), one more time, once more,
    ^ [sorry|please] again, again please,
    what (was that|did you [just] (say|ask)|was the [last] (question|bit|part)|were you saying|you
      say|do you mean),
    (not|hardly|barely) [quite|really] (hear|catch|understand|follow|make out|get (that|it|the
      question|the last|any of)) [you],
    (missed|lost) (that|you|the [last|first] (question|bit|part|end|start|beginning)|what you),
    (breaking|broke|break) up, (cut|cutting|dropped|dropping) out,
    (bad|poor|terrible|awful|crackly) (line|connection|signal|reception),
    (line|connection|signal|reception) (is|was|went) [really|very|so] (bad|poor|terrible|awful|
      crackl*|dead|funny),
    speak up, louder, slower, slowly, slow down, more slow, too (fast|quick*|quiet*),
    only (heard|caught|got half), not (hearing|following),
    ^ [sorry|wait|you|i am sorry] (what|huh|sorry|excuse me) [what|sorry] $,
    (how many|how long|how far|when|my|the|start|travel|a few) what $,
    (per|a|to|for|about|i|you|do|can|much|many|which|some) what $,
    (very|so|really|too|bit) (faint|quiet|muffled|garbled|noisy|loud), garbled, muffled,
    go over (that|it) again, (was not|not) (listening|paying attention),
    was (distracted|miles away), not come through, question again, what was the,
    what (does|is) _ mean, what means, more (easy|simple|clear*), (simpler|easier|other) words,
    what now $, once again, crackl*, whats $, hearing aid*, hard of hearing, static`,
};
