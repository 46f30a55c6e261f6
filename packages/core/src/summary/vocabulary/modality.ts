import { NL } from './fragments';
import { VERB_PATTERNS } from './verbs';
import { Vocabulary } from './Vocabulary';

export const CONDITION_START = new Vocabulary({
  en: `[only] if, in case, should (anything|something|that|it) _, whenever, suppose, unless,
    when (something|anything), as long as, provided`,
  nl: '[alleen] als, mocht, mochten, indien, stel dat, tenzij, zodra er (iets|wat), zolang, mits',
});

/** A condition that is a courtesy or a matter of timing, so the promise beside it stands. */
export const HARMLESS_CONDITION = new Vocabulary({
  en: `if (that|it) (is (okay|ok|alright|all right|fine|easier|convenient|good)|suits|works
    |helps), if possible, if you (like|want|prefer|agree|wish|would like|do not mind|are (okay
    |happy|fine)|can|could|would|${VERB_PATTERNS.enBase} (me|it|that|them|the|your))`,
  nl: `als (dat|het) [voor ${NL.you}] (goed|oke|akkoord|mag|kan|lukt|uitkomt|handig|makkelijker),
    als ${NL.you} [dat|het] (wilt|wil|goed|niet erg|akkoord|fijn), als ik [straks|vanavond|weer]
    (thuis|terug|op kantoor|klaar), als ${NL.you} ... (stuurt|mailt|appt|tekent|invult|opstuurt
    |doorgeeft|uploadt|doorstuurt)`,
});

export const UNCERTAINTY = new Vocabulary({
  en: `maybe, perhaps, might, possibly, some day, someday, one day $, ever, who knows, in theory,
    would have, otherwise i (would|could)`,
  nl: `misschien, wellicht, eventueel, ooit, wie weet, in theorie, mogelijkerwijs,
    anders (had|zou) ik, had ... kunnen`,
});

/** Marks a routine rather than a plan. */
export const HABIT = new Vocabulary({
  en: `always, usually, normally, often, sometimes, generally, mostly, never, (every|each) _,
    automatically, all day, in my [current|last] (job|work)`,
  nl: `altijd, meestal, normaal, vaak, soms, doorgaans, vooral, nooit, (elke|iedere) _,
    elk (jaar|weekend|kwartaal), automatisch, standaard, wekelijks, maandelijks, de hele dag,
    zoal, in mijn werk`,
});

export const PAST_TENSE = new Vocabulary({
  en: `was, were, had, did, used to, went, came, missed, yesterday, ago,
    last (week|month|year|time|job), previous*, worked, (have|has) (done|been), in the past,
    back then, (my|the) old, spoke, saw, took, gave, got (it|your|the) ... (today|morning), wrote,
    told, left, met, rang`,
  nl: `was, waren, had, hadden, deed, ging, kwam, werkte, draaide, reisde, reed, zat, moest,
    maakte, duurde, gehad, geweest, gegaan, gewerkt, gemaakt, gedraaid, gedaan, gemist, gister*,
    geleden, vorig, vorige, afgelopen, vroeger, voorheen, toen, mijn oude`,
});

/** A past form that is only polite: "I was thinking of 32 hours". */
export const POLITE_PAST = new Vocabulary({
  en: `(was|were|had been) (thinking|hoping|wondering|looking for|aiming), had ... in mind,
    had hoped, if it (was|were) up to me, (had|would) thought, did you say,
    had (said|asked|told|put), would have, told you, ^ was (that|it) #,
    we (had|said) ... (down|booked|planned|for the), i did (say|ask|tell), did we (agree|say)`,
  nl: `(zat|had) ... (denken|gedacht|gedachten|gehoopt|hoofd), had [ik] graag, zei (je|u), had ...
    (gezegd|aangegeven|gevraagd|opgegeven|gewild|willen|kunnen), hadden ... (staan|gepland|afgesproken),
    (is|zijn) [wel|echt|meer dan] zat, # [uur] zat $, hadden we ... afgesproken`,
});

export const WISH = new Vocabulary({
  en: `want, wanted, (would|i) [really] (like|love), prefer*, ideal*, rather, looking (for|at|to),
    look for, searching, hoping, hope, (are|am) after, you after, aim*, (i|you) [really] need,
    thinking, in mind, wish, go (up|down|back) to, (cut|drop|scale) [back|down] to, go for,
    stick (to|with), keep it (at|to), (i|you) (can|could) [only|also] (do|work|manage|give|offer
    |take), (can|could) you (do|work|manage), available (for|#), happy (with|to), willing,
    prepared, (is|be|are|sounds) [really|just|also] (enough|plenty|perfect|ideal|fine|good|great
    |nice|best|better|okay|ok|right|lovely), suit, suits, works for me, will do, put me down,
    give me, for me, sooner, (drop|down|up|back) to, picturing, counting on, settle for,
    (my|the) (maximum|max|limit), please, what (would|do) you, sign for, cut back, step (up|down),
    (realistic|manageable|sensible|smarter|wiser), i (said|asked for), told you, if i (can|could),
    (would|will) (they|you) (consider|allow|accept|agree to), (cap|limit|keep|hold) (it|that|the
    _) (at|to|under|within|below), wants, i did (say|ask for), (needs|has|got) to be, must be,
    if it (can|could) be, my number, should be, ought to be,
    (change|changed|correct|corrected) (it|that) to`,
  nl: `wil, wilt, willen, wilde, graag, liefst, liever, voorkeur, zoek, zoekt, zocht, op zoek,
    hoop, ideaal, idealiter, mik, streef, nodig, (dacht|denk|denken) [ik|je|zelf] aan,
    in gedachten, (terug|omhoog|omlaag) naar, ga [ik] voor, (hou|houd) [ik] het (op|bij),
    beschikbaar, (ik kan|kan ik|kun je|kunt u|kan je), (is|zijn|lijkt|vind) [me|mij|ik] [wel|echt
    |ook|precies] (genoeg|zat|voldoende|perfect|prima|goed|mooi|fijn|beter|oke|het mooist*),
    zou ... (mooi|fijn|perfect|ideaal|prima|top), voor mij, maximum, doe [dan|toch] maar,
    uitbreiden, minderen, naar # $, teken ik voor, wat (lijkt|zou), realistisch*, slimmer,
    verstandiger, zeg #, ik zeg, had ... (gezegd|aangegeven|gevraagd|opgegeven), blijf ... bij,
    # dus $, haalbaar, als ik ... (kan|kon|mag|mocht|zou kunnen),
    (zouden|staan) (ze|jullie) ... (open|akkoord|goed), (beperken|terugbrengen) (tot|naar),
    is (zat|genoeg|voldoende), (moet|moeten) (het|er|dat) ... (worden|zijn),
    het (moet|moeten) ... (worden|zijn), handiger, (verander|veranderd|aangepast|wijzig|gewijzigd)
    ... (naar|in) #, # [uur] zat`,
});

export const UPPER_LIMIT = new Vocabulary({
  en: `max, maximum, at (most|the most|the very most|the outside|a push), tops, up to, limit,
    ceiling, within, under, less than, (no|not) (more|longer|further),
    the (most|longest|furthest), accept*, do not mind, would not mind, no problem, doable,
    manageable, stretch to, draw the line,
    (can|could|would|will) (travel|drive|commute|do|go|cycle), would be fine,
    (is|are) (fine|okay), at a pinch, at a stretch`,
  nl: `max, maximaal, maximum, maximale, hooguit, hoogstens, tot, grens, limiet, uiterste, binnen,
    onder, minder dan, niet (meer|langer|verder), acceptabel, niet erg,
    geen (probleem|punt|bezwaar), te doen, haalbaar, mag, (voor|ervoor) over,
    (kan|gaat) [ook] nog, kan ook, bereid, vind ik (best|prima|goed|oke),
    is [ook|nog] (prima|goed|best|oke)`,
});

export const LOWER_LIMIT = new Vocabulary({
  en: 'at least, minimum, (less|fewer) than, not (under|below), no (less|fewer)',
  nl: 'minimaal, minstens, minimum, ten minste, tenminste, minder dan, niet onder, ondergrens',
});

/** With a negation, states an upper limit: "no more than", "anything over an hour is too far". */
export const EXCEEDING = new Vocabulary({
  en: `(more|longer|further) (than|as), over, above, beyond, (go|going) past, exceed,
    (bigger|higher|larger|farther) than`,
  nl: '(meer|langer|verder) [...] dan, boven, *er [worden|zijn|duren] dan',
});

/** Marks what the speaker would put up with, as opposed to what they ask for. */
export const CONCESSION = new Vocabulary({
  en: `if (needed|necessary|need be|i (must|have to)|it is busy|they (prefer|insist)),
    occasionally, now and then,
    sometimes, once in a while, busy (weeks|periods), in the (summer|holidays), peak`,
  nl: `desnoods, als het [echt] (moet|nodig|druk), af en toe, soms, incidenteel, een keer,
    in de (zomer|vakantie*), drukke, in geval van nood, # [uur] (mag|kan) ook $`,
});

export const CURRENT_SITUATION = new Vocabulary({
  en: `currently, current, at (the moment|present), these days i, (i|you) (do|work|have|am on|are
    on|am doing|are doing|am working|are working|get|travel|drive|commute) ... now, now (i|you)
    [only] (do|work|have|am on|am doing|am working|get|travel|drive|commute), now it (is|takes),
    i am (on|doing|working|contracted), (my|your) contract (is|says|there|now),
    do you (work|do|have) (now|there), are you (working|doing|on), i only (get|have),
    i [only] work [only|about|around] #, are you on, i [only] (do|have|get) [about] # hours [a
    week] (here|there|at|in|for|as), you [_] now $`,
  nl: `momenteel, huidige, op (dit|het) moment, tegenwoordig, (werk|werkt|doe|draai|draait|zit|heb
    |hebt|maak|sta|reis|rij|rijd|krijg|ben) [je|u|ik] [er] nu, nu (werk|doe|draai|zit|heb|maak|sta
    |reis|rij|rijd|krijg|ben) (ik|je), nu (is|zijn) (het|dat), mijn contract is, ^ nu [nog] #,
    (werk|doe|draai) ... nu $, ik (werk|draai) [maar|ongeveer|zon] #, (is|heb) je ... nu $,
    hoe groot is (je|uw) contract, ik (doe|heb|maak|sta|zit) [hier|daar|er] [maar] # uur [per
    week] (bij|in|op|als), ik (doe|heb|maak|sta|zit|werk) (hier|daar), (je|u) nu $`,
});

/** The clause is about somebody else, or about the vacancy. */
export const THIRD_PARTY = new Vocabulary({
  en: `^ [and|but|so] (he|she|they), my (brother|sister|wife|husband|partner|friend|colleague|boss
    |son|daughter|cousin|neighbour|girlfriend|boyfriend|mother|father) _, the (advert|ad
    |advertisement|vacancy|job|role|position|posting|website|form) (is|was|says|said),
    (it|you) (says|said|wrote), other agency, most people,
    my _ (does|works|is doing|is on|says|gets|travels|drives),
    my (friends|flatmates|brothers|sisters) (doing|on), wants`,
  nl: `hij, ze, zij, mijn (broer|zus|vrouw|man|partner|vriend|vriendin|collega|baas|zoon|dochter
    |neef|buurman|moeder|vader) _, (in|op) (de|het) (vacature|advertentie|site|website|formulier),
    de (vacature|functie|baan) (is|was), (er|daar) (staat|stond),
    (ander|andere) (bureau|uitzendbureau), mijn _ (doet|werkt|draait|zegt|maakt|reist|rijdt|vindt)`,
});

export const PREFERENCE = new Vocabulary({
  en: 'prefer*, ideal*, rather, better, nicer, nice, best, perfect',
  nl: 'liefst, liever, voorkeur, ideaal, idealiter, beter, fijner, mooi, mooier, perfect',
});

/** Denies the value directly after it. */
export const INABILITY = new Vocabulary({
  en: 'i (can|will|do) not [want to] (work|start|begin|do|want|travel) [from|on]',
  nl: '(ik (kan|wil)|(kan|wil) ik) (geen|niet (op|per|vanaf))',
});

export const REJECTED_ALTERNATIVE = new Vocabulary({
  en: '(rather|sooner) ... (#|hour|hours|minutes|week) than',
  nl: 'liever ... (#|uur|minuten|week) dan',
});

/** What the speaker would be forced to do, which is not what they accept. */
export const OBLIGATION = new Vocabulary({
  en: 'would (have to|mean)',
  nl: 'zou ... moeten (rijden|reizen|fietsen|werken)',
});

/** A condition that may never be met. */
export const OPEN_CONDITION = new Vocabulary({
  en: 'if ... (anything|something|anyone|someone|they|it (works|changes|does))',
  nl: 'als ... (iets|wat|iemand|ze), mocht',
});

/** Opens the consequence of a promise, whose negation takes nothing back. */
export const CONSEQUENCE_START = new Vocabulary({
  en: 'otherwise, or else, so [that] you do not (have|need) to $, because otherwise',
  nl: 'anders, dan hoef (jij|je) (dat|het) niet, want anders',
});

export const REPORTED_QUESTION = new Vocabulary({
  en: '^ (if|whether) i (want|would), ^ whether i (can|could)',
  nl: 'of ik ... (wil|wilde|kan|kon) [werken|gaan] $',
});
