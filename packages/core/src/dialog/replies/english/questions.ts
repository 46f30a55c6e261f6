const AUXILIARY = '(is|are|was|do|does|did|will|would|can|could|should|have|has|am)';

export const ENGLISH_QUESTIONS = {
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
    (do|does|will|would) _ [_] (count|get paid|come with|apply|matter), (are|do|can|will) *s _,
    whereabouts, what (happens|if), who (gets|sees|hears|reads|listens|decides|pays),
    how (come|did|does), any (chance|idea),
    is (*ing|lunch|overtime|transport|travel|work|experience|pay|salary|food|accommodation) _`,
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
    (company|agency|you|they) (give|pay|have|provide) ... or (no|not) $,
    ^ (they|company) (pay|pays|give|gives|provide*) (for|the), how much [it] is $`,
  /** Question forms that ask for no information. */
  rhetoricalQuestion: `
    (is|would|does|will) (that|this|it) [be] (okay|ok|alright|all right|enough|fine|work|possible|
      good|suit|do|help|a problem|too _) [for you|with you] $,
    what (can|shall|should) i say, how (should|would|do) i (know|put),
    what (is it|day is it) [today|now] (#|$), who knows, you know $, is it not, is not it,
    shall we say, can we say, (could|can) i (do|say|have) #, _ which (is|was|would),
    (is|would|does|will) ([the] #|*day|next|tomorrow|an hour|half) ... (okay|ok|alright|enough|
      fine|work|possible|suit|sound|too _|reasonable) [for you] $,
    or (so|something|thereabouts) $, (could|can) i (start|begin) (in|on|next|after|tomorrow),
    what (is|does) that [make|come to] #, ^ [the] record* (that is|no problem|fine|okay|sure)`,
  questionWord: 'what, where, which, who, whose, why, how, they',
  questionHint: `
    ^ ${AUXILIARY}, _ or _`,
  /** A question without inversion, as a learner of the language asks it. */
  learnerQuestion: '^ (what|why|where|how|when) (you|they|it|i)',
  echo: '^ [sorry|you] (what|huh|sorry) [love|mate|dear|sorry] $',
  /** Points a question at whoever is calling. */
  callerReference: `
    (are|were) you, (is|was) (this|that|it), am i, have i, you are, this is, you sound`,
  /** What the caller could be, besides `machine` and `realPerson`. */
  nature: `
    real, alive, live, person, woman, lady, man, bloke, prerecorded,
    (a|those|them) (recording*|tape), voice`,
  jobTerm: `
    pay, paid, salary, wage*, rate, money, contract, job, vacancy, position, role, company,
    location, address, parking, allowance, expenses, reimburs*, accommodation, housing, training,
    uniform, overtime, pension, interview`,
  recordingQuestion: `
    (is (this|it|the) [call]|am i|are (you|we)) [being] (recorded|recording|taped|taping) [this|
      me|this call] $`,
  durationQuestion: 'how long (will|does|is) (this|it|that) [call] [going to] take $',
  purposeQuestion: `
    what is (this|it|this call|the call) (about|regarding|for|concerning),
    why are you (calling|ringing), what do you want,
    is (this|it) (about|regarding|to do with|because)`,
};
