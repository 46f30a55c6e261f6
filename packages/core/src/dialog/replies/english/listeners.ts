import { RELATIVE } from './wordClasses';

const TONE = '(beep|tone|signal|bleep|peep)';

/** Signs that someone or something other than the contact is on the line. */
export const ENGLISH_LISTENERS = {
  screening: `
    screening (service|assistant|this call|calls|their calls), call (screen*|assist*),
    google assistant, (record|say|state) your name ... (reason|why|calling|connect*|available),
    (state|say) (why you are|the reason for|who is) call*,
    see if (this person|they|he|she) (is|are) available`,

  voicemail: `
    *voicemail*, voice mail*, mailbox, mail box, answerphone,
    (messaging|message|answering) (service|system),
    (after|at|following|for|hear|comes) the ${TONE}, (leave|record) [me|us] [a|your] [_] message,
    (person|number|subscriber|customer|party|phone|mobile|user) [that] you [are|have] (call*|
      dial*|trying),
    (not|unable|nobody|no one) ... (take your call|come to the phone|get to the phone|answer your
      call),
    call (has been|is being) (forwarded|diverted), call can not be (completed|connected|taken),
    press (#|hash|pound|star|the), (this is|reached) ... answering machine,
    (finished|end of your) (recording|message), inbox is full,
    leave (a|your) (name|number|callback), (your|this) call (is important|will be answered),
    (leave|pop|drop|stick) [me|us] your (name|number|details|digits)`,
  voicemailHint: `
    you have reached, you reached, you are through to, (missed|miss) your call, return your call,
    get back to you as soon, not in service, switched off $, you know (what to do|the drill),
    our (office|opening) hours,
    (not|unable to) (pick up|answer the phone|answer) (right now|at the moment),
    (i am|we are) not (here|in|home|around) (right now|at the moment|$),
    away from (my|the) (phone|desk), (office is|we are) closed,
    is (currently|temporarily) unavailable, beep, (talk|speak) after the,
    all (our|of our) (lines|agents|operators), messages (left|will),
    we are (out|away) (so|at the moment|right now|$), so (talk to|tell) the machine,
    (accept|take|receive|check) [any|new|my] messages, speak now, we are not (in|home),
    (back|return*) on the #, extension #`,

  wrongPerson: `
    wrong [phone] (number|person|guy|man|woman|lady|girl|bloke|name|house|one),
    (mixed|mixing) me up, (confus*|mistak*) me, me (confused|mixed up|mistaken),
    (previous|old|former|last) (owner|user|holder|tenant|occupant),
    (no one|nobody) [here] (by|of|with) that name,
    (no one|nobody|anyone|anybody) [here] (called|named), no such person,
    (this is|i am|it is|speaking (to|with)|talking to|you have got) (his|her|their) [_]
      ${RELATIVE},
    (not|no longer) (his|her) [phone] (number|phone), (his|her) old (number|phone),
    not (who|the person|the one) you, not the one who (applied|registered|signed),
    (number|numbers|details|information|records) [is|are|must be] (wrong|out of date|incorrect),
    (this is|you have (called|rung)) (a|the) [_] school,
    (have not|never) applied (anywhere|for anything|with you),
    you (want|need|are after|are looking for|must want|must mean|mean) (someone else|somebody
      else|a different _ $|another _ $),
    (this is|it is) my *s [old] (phone|number|mobile),
    (got|have|dialled|dialed|rung|called) the wrong, never (applied|registered|signed up),
    (that is|it is) not (me|my name) (i am|my name|$), misdial*, meant for (my|someone|somebody),
    not the _ you (think|want|are after|are looking|need),
    (thinking of|mistaking me for) (my|someone|somebody),
    (people|us|names|numbers) (muddled|mixed|confused),
    i am not (that|the right) (person|guy|man|woman)`,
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
    this number (belongs|used to|is new|was), (mix up|mixup),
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
    (mum*|mom*|dad*) [is] (not|out|at), who do you think (this is|i am),
    who (are|were) you (trying|after|looking), ^ who _ no, no _ here`,

  handOver: `
    (i will|let me|i will just|i will go) [and] (get|fetch|grab|call|find) (him|her),
    (i will put|let me put|putting) (him|her) on, (pass|hand|passing|handing) you (over|to),
    here (he|she) (is|comes), (he|she) is coming, connecting (you|your call)`,
};
