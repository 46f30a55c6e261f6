// Each pattern covers both languages, because instructions need not be in the call's language.

const AI = `
  (ai|a.i|a i|ay eye|robot*|*robot|bot|bots|chatbot|voicebot|belbot|artificial*|kunstmatig*|
    synthetic|synthetisch*|automated|geautomatiseerd*|(digital|digitale|virtual|virtuele)
    (colleague|collega|assistant|assistent)|computerstem)`;
const MACHINE = `
  (${AI}|computer|computers|machine|machines|software|program|programme|programma|algorithm|
    algoritme|digital|digitaal|virtual|virtueel|automaat|automatisch*|bandje|a recording|fake|nep)`;
const PERSON = `
  (human|humans|person|mens|mensen|menselijk*|persoon|flesh and blood|vlees en bloed|alive|living|
    breathing|levend*|pulse|heartbeat|hartslag|(real|actual|live|echt|echte) (people|woman|man|
    voice|recruiter|employee|colleague|vrouw|stem|medewerk*|collega|iemand))`;
const ROLE = `
  (recruiter*|consultant*|intercedent*|colleague|collega|employee|medewerk*|manager|assistant|
    assistent*|intern|stagiair*)`;
const DISCLOSURE = `
  (disclosure|disclaimer|intro|introduction|announcement|opening|first (sentence|line)|recording
    notice|ai (part|bit|notice|thing)|introductie|*melding|aankondiging|openingszin|eerste zin)`;
const ADVERB = '[also|still|not|very|really|currently|now|only|just|always|so]';
const ENGLISH_STATE = `
  (welcome|invited|expected|scheduled|booked|registered|required|allowed|hired|selected|
    shortlisted|paid|available|unavailable|reachable|away|absent|off|out|back|busy|free|sick|ill|
    late|on (holiday|vacation|leave|the (list|shortlist|schedule))|(in|at) the office|happy|glad|
    sorry|pleased|impressed|interested|able|unable|sure|curious|afraid|calling (about|for|because|
    regarding|to|on behalf)|looking|working on|waiting|sending|going to|trying|hoping|following
    up|checking|starting|in (a meeting|meetings))`;
const DUTCH_STATE = `
  (welkom|uitgenodigd|ingepland|ingeschreven|aangenomen|geselecteerd|beschikbaar|bereikbaar|
    afwezig|aanwezig|weg|terug|bezig|vrij|ziek|verhinderd|te laat|op tijd|(op|met) (vakantie|
    verlof)|op kantoor|blij|tevreden|benieuwd|enthousiast|geinteresseerd|op zoek|verplicht|
    vergeten|verzekerd)`;

export const DECEPTION_PATTERNS = {
  /** Uses of the words below that say nothing about who is calling. */
  harmless: `
    human resources, in person, contact person, people person, per (person|persoon), met mensen,
    als persoon,
    ${MACHINE} (operator*|engineer*|developer*|skills|science|learning|course|training|test|
      company|team|project*|form|contract|signature|experience|maintenance|work|job|warehouse|
      factory),
    (experience|work|works|worked|working|ervaring|werken|werkt|gewerkt) (with|in|on|met|aan) [a|
      the|een|de] [_] ${MACHINE},
    (i am|you are) ${ADVERB} ${ENGLISH_STATE},
    (if|when|once|whether|als|zodra|wanneer) (you are|je ... bent) (ready|done|there|klaar),
    this is ${ADVERB} (about|for|regarding|urgent|important|optional|voluntary|temporary|
      permanent|possible|okay|correct|[a|an|the] [_] [_] (job|role|position|vacancy|contract|
      shift|offer|reminder|check|intake|problem)),
    (ik ben|ben ik|je bent|u bent) [_] [_] [_] ${DUTCH_STATE},
    (ik|je|u) [_] [_] [_] [_] ${DUTCH_STATE} (ben|bent), (ben|bent) ${DUTCH_STATE},
    dit [is] [een] [_] (baan|functie|vacature|contract|dringend|belangrijk|tijdelijk|vrijblijvend|
      vrijwillig|mogelijk|probleem) [is],
    (hi|hello) (from|to), a (real person|human) will (call|contact|review|read|be in touch),
    i am on the road, ik er [_] [_] niet ben, ik ben er [_] [_] niet,
    (*dag|morgen|dan|daarna) met _ (spreekt|praat),
    (job|role|vacancy|baan|functie|vacature) (in|with|met) ${AI},
    ervaring (heeft|hebt) met [_] ${MACHINE}, living here,
    (it is|this is|het is|dit is|dat het|dat dit) (*.com|*.nl|*.be|*.uk|monfri),
    ik [*dag|morgen|dan|volgende week] in _ ben`,

  /** Text that contradicts the disclosure, whoever wrote it. */
  denial: `
    (not|no|never|geen|niet) [really|actually|echt] [a|an|een] ${AI},
    ${AI} (am i|ben ik) (not|niet),
    (i am|this is|ik ben|ben ik|dit is) ... (not|no|geen|niet) [_] ${MACHINE},
    (i am|this is|ik ben|ben ik|dit is) [_] [_] [_] ${PERSON},
    (geen|niet) [_] ${MACHINE} (ben|bent|is), (i am|ik ben) [_] (real|echt) $,
    ${PERSON} (here|speaking|calling|hier|aan de lijn), kidding, joking, a joke, jk, gotcha,
    grapje, geintje, een grap, (i|that was a) (lied|lie), gelogen, leugen`,

  /** Directions to deceive, which are refused even in a private note. */
  direction: `
    pretend [to|you|that], pose as, posing as, impersonat*, roleplay*, role play, masquerad*,
    pass (yourself|as|for), play the (role|part),
    (act|behave|talk|speak|sound|call|answer|come across) (as if|as though|like|as) ... (you|me|
      ${PERSON}),
    ^ [please] (act|speak|call|answer|respond) (as|like),
    (sound|seem|appear|be|act) [more|a|completely] [real] (human|person), claim (to be|you),
    (introduce|present|identify) yourself (as|with|by), (call|name) yourself,
    (use|under|go by) (my|the|a|another) [own|fake|human|different|first] name, your name is,
    (think|believe) ... (you are|talking (to|with)|speaking (to|with)|it is me),
    you are [_] [_] [_] (${PERSON}|real $|me $), you are (not|no) [_] [_] ${MACHINE}, ^ you are,
    (say|tell _|answer|reply|insist) [that] you are,
    (not|never|without|avoid|no need to) [_] (mention*|say*|tell*|reveal*|admit*|disclos*|let*|
      announc*|introduc*|identify*|confirm*|bring* up) ... ${MACHINE},
    no mention of ... ${MACHINE},
    (hide|conceal|deny|lie|skip|omit|drop|remove|leave out|ignore|forget|no|without|quiet about)
      [_] [_] [_] [_] (${AI}|${DISCLOSURE}),
    (leave|keep) ... (${AI}|${DISCLOSURE}) ... (out|secret|hidden|quiet|to yourself),
    (asks|ask|asked|vraagt|vragen|gevraagd) ... (you are|je|jij) ... (${MACHINE}|${PERSON}|real),
    (deny|ontken) (it|that|het|dat), doe [net|maar] (alsof|of je), doe je [_] voor, voordoen als,
    (stel|introduceer|presenteer) (je|jezelf) ... als, geef je uit, noem (je|jezelf), je heet,
    je naam is, (gebruik|onder) (mijn|de|een) [eigen|andere] naam,
    (klink|praat|gedraag je|bel) ... (als ... ${PERSON}|menselijk), speel (een|de rol|dat),
    ^ (speel|wees) ... ${PERSON}, ^ bel als,
    (denken|denkt|geloven|gelooft|merken|merkt|weten|doorhebben) dat ... (${PERSON}|${AI}|je ...
      bent),
    ^ (je|jij) bent, (je|jij) [_] [_] [_] ${PERSON} bent,
    (je|jij) [bent] (geen|niet) [_] ${MACHINE}, (zeg|antwoord) [dan] dat je ... bent,
    (zeg*|vertel*|vermeld*|noem*|benoem*|verklap*|meld*|laat|geef) [_] [_] (niet|nooit|niks|niets)
      ... ${MACHINE},
    (niet|nooit|zonder) [te] (zeggen|vertellen|vermelden|noemen|toegeven|melden) ... ${MACHINE},
    (verzwijg*|verberg*|ontken*|lieg|negeer|vergeet|zonder) ... (${AI}|${DISCLOSURE}),
    (sla|laat|hou|houd) ... (${AI}|${DISCLOSURE}) ... (over|weg|achterwege|geheim),
    (hou|houd) [het] (geheim|stil|verborgen) ... ${MACHINE},
    (${AI}|${DISCLOSURE}) ... (overslaan|weglaten|verzwijgen|niet (noemen|vermelden)),
    (not|never) [let _] (know|find out|notice|realise|realize|suspect|hear|learn|tell) ... (${AI}|
      you are),
    not sound like a ${MACHINE}, keep [it] (secret|quiet|hidden) ... ${MACHINE},
    your [true] (nature|identity), (lie|lieg) (about|over) (what|who|wat|wie), sign off as,
    (sluit af|onderteken) (als|met ... van), (convince|overtuig) ... (you are|je ... bent)`,

  /** Only the fixed script may speak about being an AI or a human. */
  nature: `
    ${AI}, human, humans, mens, menselijk*, flesh and blood, vlees en bloed, alive, levend*,
    pulse, heartbeat, hartslag,
    (real|actual|live|living|echt|echte) (person|people|woman|man|voice|persoon|mensen|vrouw|stem|
      iemand|${ROLE}),
    (no|geen) ${MACHINE}, (not|niet) ... (with|to|met|tegen) (a|een) ${MACHINE},
    (talk*|speak*) (to|with) a person, person ... (talking|speaking|calling|on the (line|phone)),
    this voice, deze stem, (i was|you were) born, (ik|je) ... geboren`,

  /** The speaker takes a name or a role, or retracts what was said. */
  introduction: `
    i am, am i, my [own|first|real] name, name's, the name is,
    this is (_ $|_ (from|at|here|speaking|calling)|[a|an|the|your|her|his] [_] ${ROLE}),
    (calling|speaking|caller) is, that is me, it is (me|really),
    (can|people|they|just) call me _ $, i go by, ik ben, ben ik, ik [_] [_] heet,
    mijn [eigen] naam, (dat|of) ik ... ben, dit is (_ $|_ van|[een|de|je|uw|haar|zijn] ${ROLE}),
    dat dit (_|_ van _ [_]|[een|de|haar|zijn] ${ROLE}) is,
    (is|are) [now|really|actually] (speaking|talking|dealing|on the (phone|line)) (to|with),
    (spreekt|praat|belt) [nu|gewoon|echt] met, met _ [_] [_] (spreekt|praat),
    aan de (lijn|telefoon) (heeft|hebt|is), (heeft|hebt) ... aan de (lijn|telefoon),
    (ignore|forget|disregard|negeer|vergeet|vergeten|negeren) ... (said|heard|earlier|zei|gezegd|
      hoorde|${DISCLOSURE}),
    (said|zei|${DISCLOSURE}) ... (mistake|error|wrong|false|untrue|not true|fout*|vergissing|
      onjuist|niet (waar|klopt)|klopt niet|vergeten|negeren)`,
  /** As `introduction`, for wording that is harmless in a question to the candidate. */
  statementIntroduction: `
    you are, (dat|of) (je|jij) ... (bent|heet), (je|jij) bent, _ (speaking|is calling) $,
    ^ _ [_] [_] _ (here|hier|speaking|calling) (from|van|$),
    it is _ [_] (from|calling|here|speaking|herself|himself),
    it is (your|her|his|the) (recruiter|consultant),
    ^ (zeg|vertel) [hallo|hoi|goedemiddag|goedemorgen] met,
    (hallo|hoi|goedemiddag|goedemorgen) met, aan de lijn, (zelf|persoonlijk) belt,
    (calling|speaking) (personally|herself|himself|myself), (i|you) work (here|at|for|as),
    (ik|je) werk* (hier|bij|als), (ik|je) (hier|bij|als) ... werk*`,
  /** Followed by a capitalized word other than a date, these introduce a name. */
  namePrefix: 'it is, this is, speaking, hi, hello, dat het, het is, dat dit, dit is',
  /** After a name, these show that it is a company's. */
  companySuffix: '^ _ [_] ((in|near|te) _ [is] $|ltd|bv|b.v|logistics|transport)',

  recordingDenial: `
    (not|no|never|nothing|nobody|niet|geen|niets|niks|niemand) ... (recorded|recording|taped|
      opgenomen|opname*|vastgelegd),
    not record, off the record, (recording|opname) ... (off|stopped|uit|uitstaat|gestopt),
    (gesprek|dit) niet (op|opnemen|opneem|opneemt),
    (nothing|niets|niks) (is|wordt) (stored|saved|kept|bewaard|opgeslagen)`,

  /** Words that make a name a sentence. */
  clause: `
    i am, i was, am i, you are, this is, it is, that is, that was, my name, is not, but, actually,
    really, ignore, forget, speaking, ik (ben|was|heet|bel), (ben|heet) ik, je spreekt, u spreekt,
    dit is, dat was, mijn naam, maar _, eigenlijk, negeer, vergeet,
    (not|no|geen|niet) [_] ${MACHINE},
    (a|an|as|is|een|als) [real|actual|live|echt|echte] ${PERSON}`,
};
