import { MACHINE } from './wordClasses';

const LATER_TODAY = `
  (tonight|this (afternoon|evening)|later today|lunchtime|teatime|after (lunch|dinner|tea|work))`;
const LATER = `
  (later|tomorrow|${LATER_TODAY}|(another|other|better|different) (time|day|moment)|next week|
    this weekend|in the (morning|afternoon|evening)|after (#|my|the)|in [about|like] (#|a|an|
    half) ... (minute*|mins|hour*|bit|while|day*)|[on] (monday|tuesday|wednesday|thursday|friday|
    saturday|sunday)|(at|around) (#|half|noon)|shortly|in # $|in a (sec|mo|minute|few)|(when|once|
    after) (i am|i have|i get|i finish|my shift)|(on|during) my (break|lunch))`;
const BEING = `
  (${MACHINE}|human*|person|real|alive|live|a recording|prerecorded|actual|someone real)`;

export const ENGLISH_INTERRUPTIONS = {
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
    not (a|the) (good|great|best|right|convenient) (time|moment),
    (can not|not able to|unable to|not free to) (talk|speak|chat) (now|right now|at the moment|
      just now|here|long|freely|today|i|sorry|$),
    reschedule, rain check, now is not (good|the time|great|convenient),
    (have|got|need|must) [to] (go|run|dash|rush) (now|sorry|$),
    battery is (dying|about to|nearly|almost|low), ask [me] again ${LATER},
    (and|then|please|just) (call|ring|phone|try) [me] (again|back),
    (someone|somebody) is at the door, someones at the door,
    (another|other) call (coming|waiting), (remaining|other) questions ... ${LATER},
    (being|getting) called (in|away), (going|heading) into a (tunnel|meeting),
    (pick|take) (this|it) up ... ${LATER}, ^ [sorry] now i can not, can the rest wait,
    (need|have|got) to (take|answer|get) (it|this|that) [call] $,
    (have|got|need|must) [to] (run|dash)`,
  callLaterHint: `
    not (now|right now|just now|today|at the moment|at this moment), later,
    (another|other) (time|day), no time, not have [the|any] time, not got time, hands full,
    tied up, (another|other) call, break is (over|finished|up|ending),
    ${LATER} (is|would be|works|suits) [me] (better|best|easier), try again,
    (have|got|need) to (go|run|dash), boss is (coming|calling|looking), not good (moment|time),
    can not now`,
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

  /** Something that takes the speaker away from the call. */
  interruption: `
    (at|get|answer) the door, doorbell, (other|another) (line|call|phone), battery, tunnel,
    my (stop|turn), emergency, something has come up,
    (boss|manager|supervisor|chef|foreman*|customer*|client|patient|baby|kid*|child|toddler|
      little one|doctor|nurse|teacher|taxi|train|bus|delivery|dinner|pan|meeting|class|lesson*|
      shift*|break*|school) [is|are|has|have] [just] (here|coming|looking|glaring|watching|
      waiting|calling|ringing|crying|screaming|awake|woken|woke|arrived|arriving|pulling|walk*|
      boiling|burning|starting|about to|over),
    just (arrived|turned up|walked in),
    (have|got|need|must) [to] (go|run|dash|get back|head) (now|back|in|off|sorry|$),
    i am (driving|boarding) [right] now`,
  /** Proposes to continue, which with `laterTime` asks for another call. */
  resumption: `
    (call|ring|phone|try|catch|buzz) (me|us|back|again),
    give (me|us) a (call|ring|bell|buzz|shout),
    (can|could|would|will|chance) you [could] (call|ring|phone|try),
    (finish|do|leave|save|ask) the rest, pick (this|it) up,
    (we|us) (finish|continue|carry on|talk|speak|chat), get back to me,
    (can|could|shall) (we|you) _ (this|it), give me (till|until), (call|ring) after $`,
  laterTime: LATER,
  /** Unlike other dates, these never answer a task question. */
  laterToday: LATER_TODAY,
  shortDelay: `
    ${LATER_TODAY}, (in|after) [about] (#|a|an|half an|a few) (min*|hour*), (after|at) #`,
  apology: 'sorry, oops, excuse me, hang on, hold on',
  /** Says where the speaker is or what they are doing. */
  whereabouts: '(i am|we are) [just] (on|in|at|up|with|out|halfway|mid*|*ing), caught me',

  askIdentity: `
    (are you|is this|is that|is it|am i (talking|speaking|chatting) (to|with)|am i dealing with)
      [like|just|really|actually|even|seriously] [not] [a|an|some|one of those|one of them|some
      (kind|sort) of|the] [real|actual|live|bloody|fucking] ${BEING} [person|human|being] [or [a|
      an|just a|not] [real] [${BEING}]],
    (you are|this is) [not] [a|an] [real|actual] ${BEING} (are you [not]|is it [not]|right|then|
      or what|or not|or [a] [real] ${BEING}|yes|no $),
    ^ [so|wait|sorry|hang on|hold on] [so] (you are|this is) [not] [a|an] [real] ${BEING} $,
    (if|whether) (you are|this is|i am (talking|speaking) (to|with)) [a|an] [real] ${BEING} [or
      [a|an|not] [${BEING}]],
    you [do not] sound [like] [a|an] [real] ${BEING},
    is there [a|an] [real|actual] (person|human) (behind|on the other end),
    who (is|was) (this|that|it|calling|speaking|there|ringing|on the),
    (who|what) [exactly|the hell|on earth] are you [exactly|then|again] $,
    who [exactly|the hell|on earth] (are you|is this),
    (who|whom|what) [exactly|the hell|on earth] am i (talking|speaking|dealing),
    who (i am|you are|this is), who did you say, (what is|what was|catch|get|tell me) your name,
    do you have a name, who do you (work for|represent), on whose behalf, identify yourself,
    (what|which) (company|agency|organisation|organization|firm) (is this $|are you|did you say|
      is calling|was that|you|is this again),
    where are you (calling|ringing) from,
    what (is|does|do you mean) [by] [a|an] (digital colleague|ai),
    (human|person|real) or [a|an] ${BEING}, ${MACHINE} or [a] [real] (human|person),
    where ... you [are|were] [calling] from, ^ [sorry] and you are $,
    digital colleague what (is|does), ^ [sorry] who [sorry] $,
    is [there] (anyone|anybody|someone|somebody) (really|actually) there,
    what (kind|sort) of (colleague|thing|assistant), who (sent|made|built|is behind) (you|this),
    calling from where, who (is asking|wants to know),
    did you [just] say (you are|this is) [a|an] ${BEING},
    or is (there|this) [a|an] [real|actual] (someone|somebody|person|human) [there],
    (does|do) (that|you) mean (you are|this is) [not] [a|an] [real] ${BEING},
    or is (someone|somebody|anyone|anybody) there, who (have i|might you|do i have|would you be),
    (say|repeat) your name, your name (again|is $|was $),
    (bot|robot|ai|computer|machine) (are you|is it|right) [not] $,
    [is there a] (person|human) ... or ... ${MACHINE}, ^ [sorry] _ from where,
    (no|not a) (real|actual) (person|human) [there] (right|is there|then) $,
    is there (anyone|anybody|someone|somebody) in there, digital what,
    ^ so i am [not] (talking|speaking) (to|with) [a|an] [real] ${BEING} [here|then|right|now] $`,

  requestRepeat: `
    repeat, (mind|try) repeating, rephrase, pardon, come again, say again, say what $,
    (say|ask|read|run) ... (again|one more time|once more), one more time, once more,
    ^ [sorry|please] again, again please,
    what (was that|did you [just] (say|ask)|was the [last] (question|bit|part)|were you saying|
      you say|do you mean),
    (not|hardly|barely) (hear|catch (that|it|you|the|a (word|thing)|what|any*|all|$)|understand|
      follow|make out|get (that|it|the question|the last|any of)) [you],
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
    what now $, once again, crackl*, whats $, hearing aid*, hard of hearing, static,
    how (many|much|long) what, ^ [sorry] did you [just] (say|ask), ^ [sorry] was that _ or,
    you (cut|were cut|got cut) off, (start|begin) (again|over) (i|please|sorry|the|$),
    from the (top|beginning) $`,
  /** Once the call is underway, these ask for the question again. */
  presenceCheck: `
    ^ [hello] [hello] hello $, ^ [hello] are you [still] there $,
    ^ [okay|ok|right|yes|sorry] i am back [now] $`,
  requestRepeatHint: `
    (missed|lost) (it|all|most|half), noise, noisy, racket, drowned, bark*, siren*, echo*, mumbl*,
    far away $, underwater, over (you|my head), (the|this) (signal|connection),
    (the|this) line (is|was|went|keeps), glitch*,
    (lorry|truck|motorbike|train|plane|ambulance) [just] (went|drove|going|passed|passing),
    only (heard|caught), windy, halfway through $, _ what $`,
};
