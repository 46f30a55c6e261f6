import { HUMAN, MACHINE } from './wordClasses';

const FINE = '(fine|okay|ok|alright|all right|good|great|cool|grand|perfect)';
const INVITATION = `
  go (ahead|for it), go on, carry on, fire away, ask away, crack on, bring it on, be my guest,
  by all means, feel free, knock yourself out,
  let us (go|do (it|this|that)|hear|start|begin|get (on|it|this|to|started|going|cracking)|try|
    give|have|see),
  get on with it, you (may|can) (ask|start|go ahead|begin|proceed|continue|$), please do $,
  ask [me] ((your|the) [_] question*|them|what*|anything), give it a (go|try|shot), over to you,
  lay it on me, take it away, off you go, get (started|going|cracking), (record|talk) away,
  do your (thing|worst|stuff|job|best), floor is yours, impress me, on you go, away you go,
  (work|bash|batter|blast) away, fill your boots, go nuts, go right ahead, have at it, hit it,
  what (do you (want|need)|would you like) to know, let us (roll|rock|crack|talk|chat),
  give it a (whirl|bash|crack), (shoot|chat|quiz|question) away, hit me, shoot $,
  lead (on|the way), (press|push|plough) (on|ahead), spit it out, out with it, try me $,
  roll the tape, let it rip, (start|begin) (when*|asking),
  let us (risk|chance|make a start|kick off|dive), so (yes|sure) $, get a move on,
  record (whatever|what|all|as much), what is (first|next|the first question) $`;

export const ENGLISH_RESPONSES = {
  /** Negations that express agreement. */
  acceptance: `
    no (problem*|probs|worries|bother|objection*|issue*|trouble|sweat|harm|rush|drama*),
    not (a|any) (problem|bother|issue|objection*),
    not have (a|an|any) (problem*|issue*|objection*), (do|would) not (mind|care|object),
    [(do|can) not see] why [the hell] not, (does not|not) (bother me|matter|worry me),
    not (fussed|bothered|busy|too busy|doing anything|in a (rush|hurry)),
    makes no (difference|odds), nothing (against|to hide|better|else|to do|to lose|on),
    no reason not to, can not (hurt [can it]|wait), (would|can) not say no,
    never (talked|spoken|spoke|done|had|been|chatted) ... (before|but),
    (is|am) not [so|very|too|that] (good|great|perfect) (in|at|with) english,
    english [is] not [so|very|too|that|the] (good|great|perfect|best),
    (not|does not) take [too|very] long, not too long, (ai|robot|human|bot) or not,
    not see (any|the|a) (harm|problem|issue|reason), who am i to (say no|refuse|argue),
    all the same to me $, no skin off, not going anywhere, no complaints, nothing wrong with,
    not (care|mind|matter) (if|that|whether) (you are|it is|this is) [a|an|being] _ [or not],
    (not|nor) (with|about|to) the (recording|ai) either,
    not (doing much|up to much|driving|working (today|now)), (will|would) not (kill|hurt) me,
    (have|got) no (plans|*where to be), nowhere to be, not (scared|afraid) of, no big deal,
    not a big deal, not too (fussed|bothered), no (qualms|stress|pressure),
    (thought you would|you would) never ask, no time like the present,
    never (been|had) ... (robot|ai|computer|bot|machine) before, ^ [no] not at all (go|ask|fire),
    (no need|not need|not have to) [for|to] [get|fetch|call|bother|find|(speak|talk) to] [me] [a|
      an|the] [real|actual] ${HUMAN},
    (human|person) or [a|an] ${MACHINE} ... (not (care|mind)|same|fine),
    ${MACHINE} or [a] (human|person) ... (not (care|mind)|same|fine),
    not [got|have] (much|a lot) (to (tell|say|do)|on), no need to (call|ring) back,
    not [too|so] bad,
    (driving|in the car) ... (handsfree|hands free|speaker|bluetooth|parked|pulled over),
    no hardship, why (would|should) not i, not have anything against,
    (does not matter|do not (care|mind)) [to me] who is (asking|calling),
    ^ (yes|yeah|sure|okay|fine) (though|although) i ... (in|at|till|until) # [min*],
    (does|do|will|would) not (put me off|scare|frighten|faze|trouble|concern|upset) [me],
    no reason to (say no|refuse|object), (does|will) not hurt,
    (not|nothing) too (hard|difficult|tricky|many|personal), why ever not, i do not bite,
    nae bother, what is the (worst|harm) [that (can|could) happen],
    not (disturbing|interrupting|bothering) [me|anything], (rude|silly|daft|mad) not to`,
  agreeingNo: `
    ^ (yeah|yes) no (that is|it is) [totally|absolutely|perfectly|completely|all] ${FINE},
    ^ (yeah|yes) no (sure|of course|go ahead|go on|go for it|definitely|absolutely),
    ^ no [no] that is [all] (correct|right),
    ^ no [no] (that is|it is) ${FINE} (go (ahead|on)|ask|fire away|carry on), ^ no i do not mind,
    ^ no [no] (no problem|not a problem|no objection*),
    ^ no [no] (that is|it is|i have) (no|not a) (trouble|bother|problem|issue|objection*),
    ^ no [no] (go ahead|go on|fire away|carry on|go for it) $,
    ^ no [no] (that is|it is) ${FINE} (by|with) me, ^ no [no] i am (happy|fine) (to|with)`,
  leadingNo: '^ no [no]',
  doubt: 'not [really|so|too|quite] (sure|certain), do not know, no idea, (have|need) to think',
  negation: 'no, not, never, nope, nah, naw, negative, nothing, none, neither, nor, nobody, noway',
  /** A negation of taking part, unlike the one in "I cannot promise much". */
  denial: `
    ^ [sorry|yeah|yes|okay] (no|nope|nah), (no|nope|nah|not) $,
    not (with|to|for|by|from|now|today|if|unless|while|on|this|like|my|me),
    (not|never|no|nothing) ... (want*|wish|like|keen|happy|comfortable|interest*|agree*|consent*|
      permission|allow*|accept*|trust|willing|okay|ok|fine|time|thanks|way),
    (do|will|can|am|would) (not|never) ... (talk*|speak*|chat*|answer|answering|tell*|do|doing|
      deal*|think),
    no (robot*|bot*|ai|computer*|machine*|recording*)`,
  contrast: 'but, however, although, though, except',

  /** Tells the caller to proceed. */
  invitation: INVITATION,
  /** Wording that grants permission whatever else the reply holds. */
  permission: `
    ${INVITATION}, i am (listening|all ears|ready|game|in $|happy to|up for|all yours),
    (that is|it is|is|are|sounds|that would be|should be|that will be|that works|i am) [totally|
      absolutely|perfectly|completely|all|quite] (fine|okay|ok|alright|all right),
    (that is|sounds|all) ${FINE}, ${FINE} (by|with) me, works for me, that works,
    (have|have got|got|can spare) (time|some time|a (few|couple|minute|moment|sec*|bit)|# min*),
    i (agree|consent|accept), (have|give) my (consent|permission),
    (good|perfect) (time|timing|moment), happy to, with pleasure, yes please,
    (make|keep) it (quick|short|brief|snappy|fast), be quick,
    (if|as long as) it is (quick|short|brief), if you must, (might|may) as well,
    (that|it) is all the same to me, what is up, what have you got, what can i do for you,
    how can i help, ready when you are, whenever you are ready, suits me, i can live with,
    (i will|happy to) (answer|play along|bite|allow|humour|humor), you can record,
    what do you need, i can (talk|speak|chat) (for|now|a bit|$), you can (speak|talk),
    you will do, now is (good|fine),
    (as long as|so long as|if|provided) (it is|they are|there are) [only|just] (a few|a couple|
      quick|short|easy|# min*),
    good to go, if you are (quick|fast|brief), prefer (a|an|the) (bot|robot|ai|computer),
    roll with it, nows (fine|good|okay), permission granted, right you are,
    (be|am) (delighted|glad to|honoured), whenever you (like|want),
    (would|will) be (lovely|great|good|grand|nice), green light, thumbs up, count me in,
    i am (down|in|on board|willing|easy) $, twisted my arm, if (it|that) helps,
    if you (like|want|insist), for me [it] is (good|okay|ok|fine), is possible $,
    sounds like a plan, you have (got|my) (me|attention|blessing), i have [got] (till|until),
    (have|got) # $, you have [got] # (min*|seconds),
    i am (good|happy|cool|comfortable|content) with, that will do, i am agree,
    now* [is] (perfect|great|ideal|as good|works|suits), that suits,
    i (will|can) (do|manage) (that|it), (more than|quite|perfectly) happy,
    (is|are) [more than] (acceptable|welcome),
    i have (ages|all day|plenty|loads of time|all the time), up for (it|that),
    at your (service|disposal), (would|will) (love|like) to $, you (would|had) better $,
    ready (and|to go|$), (provided|providing) it is (quick|short|brief),
    you can (make|do) [the|your] question*, [have] only got (until|till|#|a few),
    open to (it|that), (is|be) a yes, (give|grant) [you] [my|the] (permission|consent|the go),
    ^ [yes|yeah|sure] can do, ^ you are on $,
    (happy to|glad to|i can|fine to|i will) (talk|speak|chat) (to|with) (you|${MACHINE}) $,
    (be|is) doable, i want to (answer|help), but no now* [is] ${FINE}`,
  affirmation: `
    yes, yeah, yea, yep, yup, ya, yah, aye, sure, okay, ok, okey, alright, all right, alrighty,
    fine, certainly, absolutely, definitely, of course, course, gladly, naturally, mhm, mmhmm,
    uhhuh, righto, agreed, affirmative, i (suppose|guess), fair enough, great, perfect, cool,
    very well, you bet, proceed, continue, shoot, hit me, totally, surely, indeed, yessir,
    okeydokey, okeydoke, ^ sound, grand, lovely, brilliant, smashing, roger, deal,
    i should think so, sure thing, for sure, obviously, happily, yeh, rightio, granted, mmhm,
    mmkay, kay, okie, yas, [a] # percent, i (reckon|think|would say|expect|believe|imagine) so,
    ten four, wonderful, excellent, splendid, super, sweet, awesome`,
  /** Unlike "yeah" and "okay", these do not merely open a sentence. */
  firmAffirmation: `
    yes, sure, of course, certainly, absolutely, definitely, alright, all right, fine, yep, yup,
    aye, ^ course, gladly, you bet, grand`,
  remarkStart: `
    ^ (i|it|that|now|we|they|there|the|my|you (have|caught|sound)|as long as|anything|always|
      sounds|beats|saves|better than),
    ^ let me [just] (step|sit|pull|find|turn|park|shut|close|grab|put|move)`,
  /** A firm yes and a remark that no punctuation separates. */
  affirmedRemark: `
    ^ [yes|yeah|okay|ok] (yes|sure|of course|certainly|absolutely|yep|alright) [please] (i (am|
      have|was|can|need|applied)|it is|that is)`,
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
    actually, cheers, ugh, eh, suppose, guess, briefly, quickly, slowly, mind you, boss, miss,
    computer, bot, be, all, one, will, # (min*|seconds), minute, mind $, have, got, time, here,
    with, are, we, on, in, some, couple, of, bit, little, today, as, too, also, my, at, help,
    answer, job, chat, talk, there, like, only, fast, brief, clever, fancy, exciting, fun, new,
    modern, mister, brother, sister, son, lad, sweetheart, mr, mrs, my attention`,
  /** Remarks that show an affirmation to be meant. */
  willingness: `
    i can (talk|speak|chat|answer) [to you|with you] [now|a bit|freely] $,
    on (my|a) [lunch] break, (at|sitting at) home, i am free,
    (hoping|expecting|waiting for) (you|your|this|a call), curious, glad, excited, keen,
    (need|want|looking for|gets me|get me|finds me|find me|find) [a|the|some] (job|work), helps,
    easier, quicker, (sounds|could be|how|what) (fun|interesting|clever|modern), i understand,
    (about|going) to (call|ring|phone) you, (expect|said) (your call|you would (call|ring)),
    prefer this, whatever (gets|it takes|you need|you want), (waiting|hoping) ... (call|to hear),
    (that is|it is) (why|what) i (signed|applied|registered|am here), i (like|love) ${MACHINE}`,
  /** A dislike that "but go ahead" overrides. */
  reluctance: `
    rather, prefer*, not [_] (like|love|keen|thrilled|crazy|wild|ideal|used to),
    not [a|the] [_] fan, not my (favourite|favorite|thing), weird, strange, odd,
    (not|no) ... (long|much time), was (expecting|hoping for), expected,
    was (going|about) to (say|hang up|refuse), bit (mad|creepy|daft|impersonal),
    (meeting|appointment|bus|train|leave|leaving) ... (in|at) #,
    i am (driving|at work|busy|cooking|in the car), at first, normally, usually, not expect*`,
  /** Extends an agreement to a further subject. */
  inclusion: `
    too $, as well, also, either, and all, includ*, ^ [a|an] ${MACHINE} $`,
  /** Takes leave, which makes "that's fine" a polite refusal. */
  departure: `
    elsewhere, somewhere else, (another|other|different) (agency|agencies),
    i am (leaving|off|going|sorted) $, want out, away with you, i will wait, (this|it) is over,
    that is all (from|$), (thanks|thank you) (anyway|all the same), as i am $, report* (this|you),
    block*, go on now $, nothing against you`,
  /** Refers to an earlier request or to repeated calls. */
  complaint: `
    i (asked|told|have (asked|told|said)|already (asked|told|said)|keep),
    (# time|again) (today|this week|this month|now|you), once and for all, not again, you again,
    still (calling|ringing), this time $`,
  /** Wording that makes an affirmation conditional or doubtful. */
  reservation: `
    rather, prefer* (a|an|to|not|if|you|that|it|someone|$), instead, unless,
    only (if|with|to|when), maybe, perhaps, depends, unsure, doubt*, stop, email, mail, text me,
    whatsapp, in writing, scam*, spam*, lawyer, police, against,
    ask (him|her|your mother|yourself),
    i am (fine|good|okay|alright|all right) (thanks|thank you) $, i [do] mind,
    (have|let|get) _ do it, as long as (it is|you are) (a|an), but $, ^ (yes|yeah) (hello|hi) $,
    ^ [oh] (great|wonderful|brilliant|lovely|perfect|super|excellent|awesome|splendid) (a|an|
      another) ${MACHINE},
    just what i, you can go $, and i am (the|a|father|santa), sooner, without, apart from,
    aside from, minus, other than, transfer, a problem, ^ yeah right sure,
    (speak|talk) (to|with) _ $, wait for _ $, remov*, delet*, eras*, wipe*,
    (take|taken|cross|strike) [me|it] (off|out), provided, providing, on [one] condition,
    as soon as, less so, for (some|others|youngsters|the young|young people|kids), face to face,
    in person, just (great|perfect|wonderful|brilliant|lovely), you (think|reckon|lot),
    (see|watch) (how far|what happens|if i), (to|with|by) yourself, i am good [man] $,
    (hoped for|expected|deserve) better`,

  identityConfirmation: `
    speaking, (that is|it is|this is|that would be) (me|him|her|he|she|i|right|correct), correct,
    you are $, ^ i am $, ^ it is $, the (very same|one and only),
    you (got|found|have got) (me|him|her), indeed`,
  readBackConfirmation: `
    correct, right, exactly, spot on, that is it, you (got|have got) it, indeed, precisely,
    all good`,
  nothingToChange: `
    nothing [to (change|add)], no (changes|change|corrections), never mind,
    ^ [no] [actually] (it is|that is|everything is|all) [all] (fine|okay|good|correct) [actually|
      after all] $`,
  correction: `
    wrong, incorrect, mistake, actually, change, make (it|that), i (said|meant|mean), should be,
    instead, almost, nearly, except, but, apart from`,
};
