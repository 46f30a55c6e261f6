import { EN, NL } from './fragments';
import { Vocabulary } from './Vocabulary';

export const AFFIRMATION = new Vocabulary({
  en: `yes, yeah, yep, yup, aye, correct, exactly, indeed, that is (right|it|the one|true),
    i (can|do|am|could|would) $, (is|are) still (right|true|the case|correct),
    still (stands|true), spot on, that is so, i (have|will) $, it (does|is|would|will) $,
    unchanged, no change, completely, totally`,
  nl: `ja, jawel, jazeker, jep, klopt, precies, inderdaad, juist, correct, zo is het, nog steeds,
    is [nog] zo, als u het zegt, ongewijzigd, onveranderd, ^ helemaal $, volledig`,
});

/** Approves of what was said, as opposed to only confirming or hearing it. */
export const APPROVAL = new Vocabulary({
  en: `sure, of course, certainly, absolutely, definitely, gladly, with pleasure, please, deal,
    agreed, go (ahead|on|for it), fine, good, great, perfect*, ideal, lovely, brilliant,
    excellent, wonderful, super, fantastic, nice, grand, doable, possible, works, suits, fits,
    (will|would|should) (work|suit), (will|can|could) (do|manage), i will, happy (to|with),
    (would|i) (love|like) (to|that|it), no (problem|worries|bother|trouble), not a problem,
    why not, (do|would) not mind, leave (it|that) (with|to) me, consider it done, on it,
    count me in, (exactly|just) what i, i [will] take (it|that), can live with, would help, easy,
    easily, (is|be) (okay|ok|alright|all right), just right, enough, plenty, spot on, the ticket,
    just the, bang on, up my street, i am (in|game|up for), sounds like,
    (can|could) (make|swing) (it|that), can (work|live|cope) with, no hardship, (that|it) will do,
    just about, you bet, surely, no sweat, (take|go for|prefer) the (higher|bigger|larger)`,
  nl: `zeker, natuurlijk, tuurlijk, uiteraard, absoluut, graag, afgesproken, akkoord, deal,
    vooruit, doe maar, ga je gang, goed, prima, top, perfect, ideaal, super, uitstekend, fijn,
    mooi, leuk, best, geweldig, gezellig, handig, haalbaar, te doen,
    (dat|het|die) (kan|lukt|past|schikt|mag|gaat), ^ (kan|lukt|past), (moet|gaat) [wel] lukken,
    (doe|regel|zal|red|ga) ik, doen we, geen (probleem|punt|enkel probleem|bezwaar), waarom niet,
    niet erg, staat (genoteerd|erin), komt (in orde|voor elkaar), precies wat ik, ik ben er,
    ben ik er, genoeg, zat $, precies, zie ik [wel] zitten, lijkt me [wel] wat, teken ik voor,
    in orde, dik voor elkaar, mee leven, mee uit de voeten, dat gaat (net|wel|nog),
    valt [wel] mee, doenbaar, (dat|die) blijft [zo], op het lijf,
    (neem|doe|ga voor) [dan] [maar] de (hoogste|grootste)`,
});

export const ACKNOWLEDGEMENT = new Vocabulary({
  en: `okay, ok, alright, all right, right, got it, understood, noted, thanks, thank you, cheers,
    mmhmm, uhhuh, cool`,
  nl: 'oke, ok, okay, okido, duidelijk, helder, begrepen, genoteerd, dank, bedankt, dankjewel',
});

export const DENIAL = new Vocabulary({ en: 'no, nope, nah', nl: 'nee, neen, neuh' });

export const REFUSAL = new Vocabulary({
  en: `(can|could|will) not, would not $, (rather|prefer|afraid|better) not,
    (do|would) not (want|like|think so|do|feel|give|share), (does|would) not (work|suit|fit), not
    (possible|going to|interested|for me|really|an option|comfortable|allowed|able|good|okay|yet
    |now), no (way|chance|thanks|thank you|good), impossible, out of the question, too (much|many
    |far|long|little|few|early|late|soon|short|tight), i (will pass|refuse), not enough,
    (absolutely|definitely|certainly) not, (is|be) [a bit|very] (difficult|tricky|hard|a problem),
    i (do not have|have no|have not got) (one|any|a|an|cv), i [have] already (sent|did|done|gave
    |given|signed|uploaded|emailed|mailed|filled), i [have] (sent|did|signed|uploaded|emailed) (it
    |that|them) [to you] (already|yesterday|last|this morning), (more|less|longer|further) than i
    (can|could|want|would|need), i [have] already had`,
  nl: `(kan|kunnen|lukt|gaat|past|schikt|wil|doe|doen|red|haal|mag|ga|geef|hoef|begin) ... (niet
    |nooit), liever (niet|geen), helaas, onmogelijk,
    geen (interesse|zin|tijd|optie|sprake|behoefte),
    te (veel|ver|lang|weinig|vroeg|laat|kort|krap|snel|zwaar), (niks|niets) voor mij,
    niet (genoeg|mogelijk|haalbaar|handig|goed|echt), (absoluut|zeker|echt|denk het) niet,
    (is|wordt) [wel|een beetje] (lastig|moeilijk|niks), (ik heb|heb ik) [helemaal] (geen|niet $),
    (ik heb|heb ik) ... al (gedaan|gestuurd|opgestuurd|gemaild|getekend|ingevuld|geupload
    |ingeleverd|doorgegeven|geappt|ondertekend|verstuurd), (meer|minder|langer|verder) dan ik (kan
    |wil|aankan|zoek|zou), al gehad`,
});

export const HESITATION = new Vocabulary({
  en: `maybe, perhaps, not sure, do not know, no idea, depends, think (about it|it over),
    (i|we) will see, might, can not (promise|say|tell), no promises, (have|need) to check,
    who knows, hard to say`,
  nl: `misschien, wellicht, weet (ik|het) [nog|echt|het] niet, ik weet [nog] niet, geen idee,
    hangt ... af, ligt eraan, (over|even) nadenken, (zie|zien|kijk) [ik|we] [nog] wel,
    (niks|niets|niet) beloven, beloof (niks|niets), twijfel, wie weet,
    moet ik ... overleggen`,
});

/** Phrases that contain a negative word and deny nothing. */
export const FALSE_NEGATION = new Vocabulary({
  en: `no (problem|worries|bother|trouble|issue|rush|hurry), not [be] (a|an|any) (problem|issue),
    why not, (do|would) not mind, (does|would) not (matter|bother|say no), not (bad|too bad|far|too far), or not,
    (no|not) [any|much|a minute] (more|over|longer|further|later|earlier|sooner) [than that] $,
    (no|not) (later than|(longer|further) than $), do not (forget|worry),
    (is|do|are|does|can|will|did) not (it|you|i|we|they) $, not before $, if not,
    (more|longer) (is not possible|i can not), no hardship, no more no less,
    week is out, not complain*,
    no complaints`,
  nl: `geen [enkel] (probleem|punt|bezwaar|haast|moeite), waarom niet, [vind ik|is] niet [zo] erg,
    maakt [me|mij] niet [zoveel|veel] uit, of niet,
    niet (meer|langer|verder|later|eerder) [dan dat] $, (meer|langer|verder|eerder) [echt|liever
    |ook|hoeft|wil ik|kan ik] niet $, niet later dan, vergeet niet, niet vergeten,
    niet (ver|verkeerd|gek), geeft (niet|niks), (meer|langer|verder) (kan|mag|gaat|lukt|hoeft|red
    |trek|wil|moet) [ik|het] [echt|ook] niet, niet veel (meer|langer|verder) $, meer hoef ik niet,
    (heb ik|ik heb) [nu] (niks|niets) (meer|omhanden|te doen|$), meer zoek ik niet, niet klagen,
    klaag ik niet, geen (minuut|seconde|meter|stap) (meer|langer|verder), geen nee, niet probleem,
    niet meer en niet minder, niet (verder|langer) dan $, (hou|houd) ... vol, vol gas`,
});

/** Rules out the date or the amount in its clause. */
export const NEGATION = new Vocabulary({
  en: `not, never, impossible, unable, unacceptable, no more # hours, no (earlier|sooner) than,
    difficult, tricky, (is|be) hard, a problem,
    no (good|way|chance|longer), unavailable, except, apart from, instead of, rather than, too
    (much|many|far|long|little|few|early|late|soon|short|tight|heavy|busy),
    (is|are) (out|off|taken|full|bad), (i am|${EN.day} is) booked, booked (up|solid), busy,
    fully booked, (am|is|are|be) away, a lot $, a bit much, killing, cancel*, forget, prefer no $`,
  nl: `niet, geen, nooit, niks, onmogelijk, lastig, moeilijk, een probleem, behalve,
    in plaats van, bezet, verhinderd, vol, druk, uitgesloten, te (veel|ver|lang|weinig|vroeg|laat
    |kort|krap|snel|zwaar|gek), teveel, (wel|erg|best) (veel|ver|krap), valt af, vervalt,
    (ben ik|ik ben) weg, afzeggen`,
});

export const CORRECTION = new Vocabulary({
  en: `^ no, sorry, actually, wait, i (mean|meant), make (it|that), let us (say|make|do), ^ say,
    rather, instead, on second thought*, correction, scratch that, change (it|that), should be,
    put [me] down, make (the|my), hold on, hang on, (oh|ah|or) no, my mistake, i lie, tell a lie,
    come to think, change (the|my) _ to, but let us, call it, seriously,
    (only|just) (joking|kidding)`,
  nl: `^ nee, sorry, pardon, wacht, bedoel, bedoelde, maak (er|daar), (doe|zeg|zet) [dan|toch] maar, toch,
    bij nader inzien, herstel, correctie, moet ... zijn, (het|dat) wordt, wordt het,
    laten we zeggen, maak van, (of|o|oh|ach|nou) nee, vergis, foutje, wat zeg ik, ik lieg,
    (verander|wijzig) (de|het|dat|mijn), pas (de|het|dat|mijn), zet (de|die), hou het [maar] op,
    serieus, grapje`,
});

export const FAREWELL = new Vocabulary({
  en: `(speak|talk) [to you] (then|soon|[on] ${EN.day}),
    (have a|enjoy) ... (weekend|day|evening|afternoon), ^ [okay] (until|till) ${EN.day} [then] $`,
  nl: `tot (dan|ziens|straks|zo|later|snel), ^ [_] tot ${NL.day} [dan|he|hoor|_] $, (fijn|fijne
    |goed|prettig|prettige) (weekend|dag|avond|middag), ^ [ja|he|hoi] (goede|goeie) morgen,
    ^ [ja] morgen met`,
});

/** Draws a polite "no need". */
export const APOLOGY = new Vocabulary({
  en: 'sorry, apolog*, nervous, worried, so kind, thank you so much, grateful',
  nl: 'sorry, excuses, zenuwachtig, bezorgd, heel erg bedankt, dankbaar',
});

export const REMINDER = new Vocabulary({
  en: 'do not forget',
  nl: 'vergeet ... niet, niet vergeten',
});

/** A question to which "yes" means that the listener objects. */
export const OBJECTION_QUESTION = new Vocabulary({
  en: `you mind, (a|an|any) (problem|issue|objection*), too (far|long|much|many|soon|early),
    bother you`,
  nl: '(het|dat) erg, erg $, probleem, bezwaar, moeite, te (ver|lang|veel|snel|vroeg)',
});

export const COMMENT_START = new Vocabulary({
  en: '[oh] (that|sounds|suits)',
  nl: '[o] (dat|daar|klinkt|lijkt)',
});

export const RESERVATION = new Vocabulary({
  en: `but, only, lot, bit, more, less, quite, rather, was, old, steep, heavy, depends, pity,
    shame, afraid, wrong, far, long`,
  nl: `maar, alleen, veel, weinig, meer, minder, nogal, wel, was, oud, pittig, fors, zwaar, krap,
    hangt, jammer, fout, ver, lang`,
});

export const ALREADY = new Vocabulary({
  en: `already, just, yesterday, this morning, last _, myself, i have, here, wait, hang on,
    hold on`,
  nl: 'al, net, gisteren, vanochtend, vorige, zelf, heb ik, ik heb, hier, wacht',
});
