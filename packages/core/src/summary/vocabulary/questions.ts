import { EN, NL } from './fragments';
import { Vocabulary } from './Vocabulary';

/** The speaker does not have the answer. */
export const IGNORANCE = new Vocabulary({
  en: `(do|would) not [actually|really|honestly|even|yet|exactly] know, no (idea|clue), not
    [entirely|completely|totally|quite|too|a hundred percent|# percent|exactly] (sure|certain),
    not (a|the faintest) (clue|idea), (can|could) not [really|honestly|actually|yet] (tell|say
    |answer|confirm|promise|guarantee|see|help you with|comment|assess|advise|give you|access|look), (not
    able|unable|not allowed|not in a position) to (tell|say|answer|confirm|help|give|see|discuss),
    (do not have|have not got|have no) [any|that|those|the|this|an|exact] [exact|kind of]
    (information|info|detail*|answer|figure*|number*|access|insight), (do not have|have not got)
    ... (to hand|in front of me|here|yet), not (been told|heard|asked|my (area|department|call
    |decision)), (have|has) not (told|said|decided|confirmed|been decided|been confirmed),
    (did|does) not (say|mention|tell), (is|be) up to (the|them|my|our), beats me,
    (you have|you) got me, top of my head, (would|only) be guessing, (not want|rather not|hate)
    [to] (guess|give you the wrong|tell you (something|the) wrong),
    (question|is one|be one) for (the|a|my|our|payroll),
    not (known|clear|decided|confirmed|settled|fixed) yet, still (unclear|being),
    know (too little|nothing) about, not (an expert|the right person), hard to say,
    (depends on|up to) (the client|them|the company), i wish i knew, not familiar with,
    no (information|details) (on|about), not (something|anything) i (can|know|have),
    not (aware|informed|told), (can|do) not (find|remember|recall), (outside|beyond) (my|what i),
    no way (of|to) (know*|tell*|check*), nobody (has told|knows),
    (does|is) not (in|on) (my|the) (file|system|notes|request), (have|has|had) not (mentioned
    |specified|discussed|settled|announced|given|made up|let|got that|seen|come up),
    (never|not) (came|come) up, (still|yet) to be, too (early|soon) to (say|tell),
    remains to be seen, still (waiting|deciding|negotiating|working (that|it) out), your guess,
    do not (hold me to|quote me|take my word), pay grade, not (up to|for) me, not mine to,
    out of my hands, confidential, (could|may|might) be wrong, i have never asked,
    not (my|a) decision, you have stumped, anyone is guess, anyones guess, search me,
    (that|it) is (their|the _) (call|decision), making (it|that) up, vague, foggiest, faintest,
    not available to me, (not|nothing) (in|on) (my|the) (notes|information|brief|sheet),
    would be lying, tight lipped, up in the air, undecided, unclear, ^ pass, beyond me,
    do not have _ (numbers|figures|information|details|data), nobody ... (tell|told|knows|say),
    out of my depth, in the dark, (do|can) not [quite|exactly] (remember|recall) what,
    never (seen|come across|dealt with), (can not|unable to) (calculate|work out|estimate|check)`,
  nl: `weet ik ... niet, ik weet ... niet, (zou|durf) ... niet (weten|[te] zeggen|durven),
    geen [flauw] (idee|benul), (kan|mag) ... (niet|niks|niets|geen) ... (zeggen|vertellen
    |beantwoorden|beloven|toezeggen|garanderen|zien|inzien|helpen|geven|doen), geen (informatie
    |info|antwoord|zicht|inzicht|gegevens|toegang|verstand), niet (paraat|bij de hand|voor me
    |scherp|zeker|helemaal zeker|in beeld), uit (mijn|het) hoofd, schuldig blijven,
    blijf ... schuldig, ga ik niet over, niet ... (besproken|gehoord|doorgekregen|doorgegeven
    |gevraagd|verteld), nog niet (bekend|duidelijk|besloten|vast|rond|definitief),
    staat [er|hier] niet (bij|in), vraag (je|u) me (wat|iets), (beslist|bepaalt) (de|het),
    is aan de, weet ik (te weinig|niks|niets|weinig) (van|over), (iets|vraag) voor de, hangt (van
    de (klant|opdrachtgever) af|af van de (klant|opdrachtgever)), niet (bekend|van op de hoogte),
    (lastig|moeilijk) te zeggen, zou ... moeten (vragen|kijken|checken),
    niet (vinden|terugvinden|herinneren|inschatten), ([is] mij|me) niet bekend,
    weet [nog] niemand, dat is een goeie, buiten mijn, nog (niet|niks|niets|geen) ... (over
    |uitgesproken|gezegd|laten weten|beslist|bepaald|gekregen|binnen|uit $), niet ter sprake,
    (moet|moeten) (ze|we) nog (beslissen|bepalen|horen),
    nog (afwachten|onduidelijk|onbekend|in overleg), te vroeg om, wacht ik [zelf] [ook] nog op,
    (niks|niets) over (gezegd|gehoord|bekend), pin me ... niet, (daar|er) ga ik niet over,
    (beslis|bepaal) ik niet, niet aan mij, vertrouwelijk,
    (durf|kan) ... niet ... (uitspreken|uitspraak), geen uitspraak, al sla je me dood, joost mag,
    zou (liegen|gokken), mijn hand niet ... vuur, (niks|niets) (verkeerds|fout*),
    daar (heb je|heeft u) (me|mij), vaag, (informatie|gegevens|info|cijfers|details) (heb ik|is
    |zijn) ... niet, (zou|kan) ... niet [kunnen] (vertellen|zeggen), beschik ... niet,
    onduidelijk, (daar|er) ... nog niet uit, kan ik (je|u) niet (noemen|geven|melden),
    (niks|niets) van bekend, (die|dat) ken ik niet, ik weet ... (niets|niks) (van|over),
    nog nooit (gezien|meegemaakt|mee te maken), kan ik niet ... (berekenen|uitrekenen|opzoeken
    |nakijken|bepalen), (vermeldt|zegt|noemt) (de|het) _ niet, weten (we|wij) ... niet`,
});

/** The speaker leaves the answer to a later time or to somebody else. */
export const DEFERRAL = new Vocabulary({
  en: `(find|figure) [it|that|this] out, (will|to|must|can) [just|first] (ask|check|doublecheck
    |verify|look (into|it up|that up)|enquire), let me (ask|check with|look into),
    (get|come) back to you, pass ... (on|along|to),
    (note|noted|forward) (down|your|the|that) question, ${EN.colleague} (can|will [be able to])
    (tell|answer|explain|discuss|go over|go through|help), run (it|that) (by|past),
    (have|need) to (discuss|talk|speak|calculate),
    (get|give|have) [you] (an|a proper|the|a definite) answer`,
  nl: `navragen, uitzoeken, nakijken, nagaan, opzoeken, narekenen, navraag,
    (vraag|kijk|ga|check) ... na, zoek ... (uit|op $), (moet|ga|zal) ... (vragen|checken
    |overleggen|informeren|bespreken|voorleggen), (ik (check|overleg)|(check|overleg) ik),
    ik vraag (het|dat), informeer ... bij,
    (kom|komt|komen) ... (op|erop|daarop) terug, terugkomen,
    (geef|speel|stuur) ... (vraag|dat|het) ... door, (vraag|dat|die) geef ik ... door, doorgeven,
    (leg|noteer) ... vraag, leg ... (voor|neer), achteraan, erachteraan, (${NL.colleague} kan|kan
    ${NL.colleague}) ... (vertellen|beantwoorden|uitleggen|zeggen|helpen), (antwoord|uitsluitsel)`,
});

/** The speaker has looked the answer up during the call. */
export const DISCOVERY = new Vocabulary({
  en: `here (it is|we (are|go)), found it, (it|this) says, says here, i (see|have) it (here|now),
    i [can] see here, now i (see|remember), i remember now,
    (colleague|she|he) (says|is nodding|tells me|confirms), just (checked|asked|heard),
    but (yes|no) (it|you|they|there)`,
  nl: `hier (staat|heb ik|is) (het|t|ie|hem), (het|dat|er) staat hier, hier staat, gevonden,
    ik (zie|heb|lees) (het|t) (al|hier|nu), ik (zie|lees) (hier|nu|net),
    (weet|zie) [ik] het (weer|alweer), (collega|ze|hij) (zegt|knikt|roept), hoor [ik] net,
    maar (ja|nee) (dat|het|je) (is|kan|wordt|krijgt)`,
});

/** Questions that manage the call or are only polite. */
export const SOCIAL_QUESTION = new Vocabulary({
  en: `how (are|about) you, how (is it going|have you been|was your), and you $,
    who (is (this|calling|speaking)|am i|are you), what (is (this|it) about|did you say|was (that
    |your name)|do you mean), (can|do) you (hear|repeat|say), are you (still there|a (robot
    |computer|real|human|person|machine)|an ai|real|human),
    (can|may|could) i ask [you] (something|a question|one), pardon,
    is (this|that) (okay|ok|all|it|alright) $, (have|got) a (second|minute|moment), you know $,
    what can (you|i) do, (is that|are you) (so|sure|serious) $, how (*ing|awful|odd|silly) $,
    ^ why (i|we) (am|are|was|were)`,
  nl: `hoe (gaat|is) het $, hoe (gaat|is) het (met|daar), en met (jou|u), met wie,
    wie (is dit|ben je|bent u), wat (zeg|zei|zegt|bedoel|bedoelt) (je|u),
    waar gaat (het|dit) over, (hoor|hoort|versta|verstaat) (je|u) (me|mij), herhalen, (ben je|ben
    jij|bent u) (er nog|een (robot|computer|mens|echt|ai)|echt),
    mag ik [nog] [even] (iets|wat) vragen, is dat (goed|oke|alles) $, (heb je|heeft u) even,
    stoor ik, weet je $, wat kan ik [voor je] doen, echt waar, meen je`,
});

/** Words that lead up to a question without being part of it. */
export const QUESTION_PREAMBLE = new Vocabulary({
  en: `[just] (one|a|another) [more|quick|last] (question|thing|doubt), quick question,
    i was [just] wondering $`,
  nl: '[nog] (een|1) (vraag|vraagje|ding), vraagje',
});

export const QUESTION_PADDING = new Vocabulary({
  en: 'actually, by the way, or (no|not) $, then $',
  nl: 'eigenlijk, trouwens, of niet $',
});

/** What candidates and clients ask about. */
export const TERMS_OF_WORK = new Vocabulary({
  en: `pay, paid, wage*, salary, rate*, cost*, allowance*, expenses, bonus, pension, contract,
    holiday*, parking, housing, shift*, training, overtime, tax*, insurance`,
  nl: `*betaal*, betalen, *loon, salaris, verdien*, *tarief, kost, *kosten*, *vergoed*, *toeslag*,
    pensioen*, *contract, vakantie*, parke*, huisvesting, *dienst*, opleiding, overuren,
    belasting, verzeker*`,
});

/** Suggests a question inside text without punctuation. */
export const QUESTION_HINT = new Vocabulary({
  en: `how (much|many|long|often|does|is|are), what (about|is|are|happens), (is|are) there, or no,
    or not`,
  nl: 'hoeveel, hoe, wie, of niet, eigenlijk, (is|zijn) er, recht op',
});

/** With a negation, says that the speaker lacks the answer. */
export const KNOWLEDGE = new Vocabulary({
  en: `i ... (know|knew|tell|say|asked|heard|seen|sure|told), i do not have the,
    they ... (tell|told|say|said|decided), nobody, (i|they) have (not|never),
    ^ [and|but] [honestly] i do not $, i (could|can) not (swear|judge|vouch|speak for),
    i am not the (one|person)`,
  nl: `ik ... (weet|weten|durf|zeggen|gehoord|gevraagd), (weet|durf) ik,
    ze ... (zeggen|gezegd|vertellen|verteld), (die|dat) heb ik, (heb|hebben|heeft) (ik|ze|hij|de
    _) ... (niet|nooit|niks|niets) ... (ge*|*gegeven|vermeld), (ken|kan) ik ... (niet $|beoordelen
    |opmaken|overzien|inschatten), ik kan ... (beoordelen|opmaken|inschatten), ik ken ... niet`,
});

export const DIRECT_ANSWER = new Vocabulary({
  en: '[oh|well] (yes|yeah|yep|no|nope|sure|of course|certainly|absolutely)',
  nl: '[_] (ja|jawel|jazeker|nee|zeker|natuurlijk|uiteraard)',
});

/** Asks about the statement before it. */
export const CONFIRMATION_QUESTION = new Vocabulary({
  en: 'is (that|it|this) (true|right|correct|the case)',
  nl: 'klopt dat, is dat (zo|waar)',
});

export const DEPENDENCE = new Vocabulary({
  en: 'case by case, grey area, gray area, (varies|differs) (per|from|by)',
  nl: 'per geval, grijs gebied, verschilt per',
});

/** Starts the second half of an either-or question. */
export const ALTERNATIVE_START = new Vocabulary({ en: 'or', nl: 'of' });

export const NUMERIC_ANSWER = new Vocabulary({ en: '[_] [_] #', nl: '[_] [_] #' });

export const QUESTION_AUXILIARY = new Vocabulary({ en: '(do|does) _ _', nl: '' });
