import { EN, NL } from './fragments';
import { Vocabulary } from './Vocabulary';

/** Without a date, these uses of a task verb happen in the call itself. */
export const CALL_MANAGEMENT = new Vocabulary({
  en: `(ask|asking) [you] (a (few|couple|quick|question|little)|something|#|why|what you|how (old
    |many|long)|anyway), ask (you|away) $, (can|may|could) i [just] (ask|check|confirm),
    you can ask, (few|some|#|quick|short) questions,
    tell (me|you|us) (about|what|how|a (bit|little)|more|why|that|this|where|which|when|if|whether
    |your|my|honestly|the truth|now|$), (tell|say|mention|report) [you] something,
    (i|we) need to (test|know|ask you|hear),
    (speak|talk) (up|slower|slowly|more|louder|a (bit|little)|freely|now|$),
    (speaking|talking) (to|with|$),
    (can|could|may|to) [i] (speak|talk) (to|with) (a|someone|somebody),
    (i am|we are) (calling|ringing|phoning|looking|checking|following|returning|working),
    i [just] (call|ring|phone) [you] (about|for|because|to), (make a|take) note,
    (write|writing|put|note|mark) (that|it|this|you|me) down, just write (#|down|that),
    (put|note|add) (it|that) (in|on|to) (your|the|my) (file|notes),
    (check|confirm|read) (that|it|this) back, confirm (your (name|date)|that (you|i)),
    (record|end) (this|the) call, (wrap|finish|hang) up, get (going|started),
    let (me|us) (find (a|an|my)|get (a|my|into|out)|see|think|grab|say|go|do it|put (you|the phone)
    |turn|switch), after the (tone|beep), leave (a|your) (message|name),
    need your (help|advice|opinion|permission|consent),
    give me (one|a|an|the) [single|exact|rough] (number|figure|date|idea|estimate|moment|second
    |minute) $,
    (go|run|walk) (through|over) (your|the|a few) (application|details|answers|form) [with you] $,
    (only|just) (write|note|record), (write|note|record) (#|only), i need a (number|figure) $,
    (talk|speak) (fast|quickly), be (quick|brief),
    ^ [and] go back to the (hours|question|start|last), ask you (some|a few) things,
    put a (number|figure) on, give (me|you) (one|a single) (number|figure),
    give me (that|it) (as|in), (i am|we are) just checking, would you (consider|recommend)`,
  nl: `(vraag|vragen|vraagje) stellen, stel ... (vraag|vragen), (iets|wat|anders) vragen,
    (mag ik|kan ik|wil) ... vragen $, mag ik [even] (vragen|checken), vraag (maar|me ... af),
    ik vraag het (maar|omdat), (met|naar) (mijn|de) vragen, vragen (doorlopen|doornemen|overlopen),
    (iets|wat) (doorgeven|melden|zeggen|bespreken|overleggen|vertellen) $,
    (ik bel|bel ik) [je|u|jullie|iedereen] [even|eigenlijk|alleen|nog|ook|maar] [even] (over|voor
    |namens|om|omdat|naar aanleiding|in verband|vanwege|met de vraag|gelegen|ongelegen|wakker|uit
    |$), (daarom|daarvoor) bel ik, (spreek|spreekt|spreken) [ik|je|u|we] met,
    (iemand|mens|persoon|medewerker) (spreken|praten), (harder|langzamer|vrijuit|rustig) praten,
    (schrijf|zet) [ik] (het|dat) [even] (op|erbij) $, (dat|die) schrijf ik op, vraag niet verder,
    vragen (hoeveel|wanneer|hoe lang) ... (je|u), ik vraag dit,
   
    (schrijf|zet) [dan] maar, notitie, (zet|noteer) [ik] (het|dat) in (je|uw|het) dossier,
    er [even] bij $, erbij $, op de speaker, (neem|nemen) ... (gesprek|dit) op,
    (rond|sluit) ... af $, of alles [nog] klopt, na de (toon|piep), bericht (in|achter),
    (mag|kan) ik ... (sollicitatie|gegevens|antwoorden|inschrijving|profiel) ... (doornemen
    |doorlopen|checken|controleren), ik dacht ... bel, ik bel [maar] gewoon [even] $,
    (dingen|vragen|iets) voorleggen, mag ik ... (voorleggen|doornemen) $, vertel*,
    (ik neem|we nemen) op, (even|vrij|gewoon) praten $, praat (maar|ik), praten we $,
    laat maar horen, ik lees ... voor, daarom vraag ik, ik bel [nog] even terug over,
    ik bel met [_] nieuws, ik kijk (meteen|gelijk|even) $`,
});

/** Says what is recorded or noted in the call itself, or corrects such a note. */
export const NOTE_TAKING = new Vocabulary({
  en: `(i am|we are) recording, read (your|the) (details|answers) back, only (note|write|pass on),
    give me your [#] (hours|numbers) ($|hours|your), (lower|make) (it|that) (by #|(a|#) _ (later
    |earlier|more|less)), i am writing (it|that) (in|down)`,
  nl: `maak [ik] een opname, ik lees ... terug, buiten (je|uw|het) (dossier|systeem),
    alleen ... schrijf ik op, (schrijf|noteer|geef) [ik] alleen, (iets|wat) ... (wijzigen
    |veranderen) $, schrijf [ik] mee $, laat ik ... (open|leeg) $`,
});

/** Describes a job or its terms. */
export const JOB_OFFER = new Vocabulary({
  en: 'can [i] offer you (#|from|to clients), any chance of a [_] (contract|job|raise)',
  nl: 'kan (je|u) # uur ... aanbieden, (je|u) wordt ... (ingezet|ingepland), gaat ... in (op|per)',
});

export const PLEASANTRY = new Vocabulary({
  en: `(speak|talk) (to you|soon|later|then), let you (go|get|finish), leave you to,
    keep (it|this) (short|brief|quick), keep (you|that|it) in mind, keep (my|an) (eye*|fingers),
    keep you (posted|updated|informed|on file), (call|ring|contact|reach) (me|us) (any|anytime
    |whenever|on this|if), feel free, let me know if,
    (pass on|give|send|tell) ... (regards|love|best|hello|hi), quote you on, hold you to,
    tell that to, next time, (think|thinking) of you, will (look|watch) out for, look forward to,
    spare you, (pass on|give|send) ... (apologies|thanks|congratulations|condolences)`,
  nl: `(spreek|spreken) [ik|we] (je|u|elkaar), met rust,
    laat [ik] (je|u) [weer|maar] (gaan|verder), (hou|houd|houden) ... (kort|gedachten|achterhoofd
    |hoogte|gaten|ogen|bestand), gerust, groeten, groetjes, bedanken, duim*, kijk (eens|maar|aan),
    kijk ... uit $, maak (je|u) geen, volgende keer`,
});

export const PRIVATE_LIFE = new Vocabulary({
  en: `(pick|picking|drop|bring|collect|take) ... (the|my) (kids|children|son|daughter),
    (tell|ask|call) my (wife|husband|mum|mom|mother|father|dad|girlfriend|boyfriend|family),
    (move|moving) (house|flat|to|my (things|stuff)), the (dog|cat|match|game|kettle), coffee,
    biscuits, cake, groceries, shopping, birthday, (in|on) my (calendar|diary|agenda),
    (i|we) move (on the|in|next), sweets, do (my|the) (laundry|dishes), the lawn`,
  nl: `(de|mijn) kinderen, mijn (zoon|dochter) (op|naar|halen|ophalen), hond, boodschappen,
    koffie, koken, taart, koekjes, verjaardag, verhuis*, verhuizen, voetbal,
    (op|in) (de|mijn) (kalender|agenda), snoep, de (was|afwas) doen, het gras`,
});

/** A task verb in a phrase that states, asks or supposes something and promises no work. */
export const STATIVE_IDIOM = new Vocabulary({
  en: `^ [yes|no|oh|okay|well] [correct|sure] [and|but|so|now|${EN.day}] (i|we) [also|just] (have
    |get|work|think|see|keep|find|start|go|look|hold|run|handle|leave),
    i [just] (warn|tell|propose|read|record|try|start|work) (it|that|you|them|we|so) $,
    i (see|think|suggest), i (have|get|find|keep|take) (it|that|them),
    ^ [_] [_] (do|have) (i|we|they), ^ [_] [_] (what|which|why|how (many|much|long|often)) ... you,
    ^ [_] [_] when (can|could|may) i (book|plan|put|schedule|have) you, you work (as|on|in|at|for),
    speak (dutch|english|german|polish), read (drawings|technical), need (anything|something),
    (will|do) you pay (my|for|the) (travel|petrol|fuel|parking),
    make (it|that) (${EN.day}|#|the|next), you make (it|that) $, call it, take it that, do better,
    (know|hear) it $,
    (finish|finishing|end|leave|leaving) (my|the|this) [current] (job|contract|shift|studies|school
    |work), finish (on|at|there|here|work), get back to (work|my),
    keep (it|that|them) (here|for now|to myself), can offer [you] (${EN.day}|the #),
    finish (early|late),
    ^ [so|and] (pass|list|copy|quote|invoice|schedule|order|report|post|review|roster|plan|scan
    |photograph|shortlist|offer) (application|${EN.day}|on ${EN.day}), ^ [then|so|okay] let us,
    i have ... since, hand in my (kit|uniform|keys|badge|laptop),
    ^ [_] i read (that|you|your|in|on), i (pass|drive past) (it|there) (on|every),
    i (want|need|have) to finish ... first, see what i can (find|do) $,
    i am [just] (calling|ringing|phoning) (about|because|from|regarding|to), i can see,
    when (do|would) you (want|like) to, drop in (on|at|for), would love (to|that) ($|but),
    (i|should) have had, (i|we) have [just|already] *ed,
    i hand (back|over) the keys, keep ... out of _ (notes|file|records|system),
    (can|could|would) you tell me (whether|if|what|which|when|where|how|why), go over a few,
    leave the _ details, (lie|sit) down, we hand ... over, first (i|we) have heard,
    if you could _ your own, (i|we) will pass ($|this year|this time), ^ my _ [_] comes,
    ^ tell (him|her|them), take it from there,
    do (my|our) best, what i do now, do not miss, i will go (with|by) the,
    ^ [then|so] i will leave (that|it|the)`,
  nl: `stel [ik] voor $, (me|mij) [wel|goed|iets bij] voorstellen $, neem [ik] aan, teken ik voor,
    klaar met, (maak|draai) ... # uur $, tekening* lezen,
    (spreek|spreekt|spreken) [ik|je|u] (nederlands|engels),
    ik zoek [nog|wel|ook|nu|eigenlijk] (werk|een baan|iets|#), zoek (je|jij), zoekt u, iemand zoekt,
    (we zoeken|ik zoek) ... (iemand|mensen|*er|*ers|*eur|*eurs) ($|voor|die|#|in),
    meld [ik] (me|mij) ziek, (iets|wat) ... nodig, (je|u|jij) (hebt|heeft) ... nodig,
    (^|en|dan|daarvoor|daar|wat) (heb je|heeft u) ... nodig, nodig gehad,
    ^ [_] [_] (wat|welke|waarom|hoeveel|hoe lang) ... (je|u), ^ (waar|hoe|wanneer|wat) _ ik,
    ^ [_] [_] (wanneer|hoe ver) (mag|kan) ik (je|u|zoeken), (hou|houd) ik (hier|zelf|maar|voor me),
    kan (je|u) (de #|${NL.day}) aanbieden, (kun|kunt) (je|u) praten, rekening mee, ik hoor (je|u),
    ik waarschuw (je|u) $, (af en toe|soms) hoor je, ter sprake, gaan ... (open|dicht) $,
    ik las (het|dat|in|net|over|op), (ik doe (dat|het)|doe ik) nu (ook|al),
    ik _ nu [al] # (uur|jaar), (laat ik|ik laat) (het|dat) [dan] (zo|hierbij|daarbij|zitten),
    laat ik ... (uit de|weg $|achterwege|erbuiten),
    wanneer (wil|wilt) (je|u) ... (beginnen|starten|werken|komen),
    ^ [ja|o] dat zou (fijn|mooi|top) zijn, ^ [en|maar] (de|het) _ vraagt,
    ^ [_] [_] ik bel [even|eigenlijk] (over (de|het|mijn|je|uw|die|dat|onze)|omdat|vanwege
    |in verband|naar aanleiding), ^ [en|maar] nu _ ik, waarom belt, (bel|belt) (je|u) zeker,
    (kun je|kunt u) nagaan, (hou|houd) [ik] het (op|bij), niet nodig, ^ [_] ik kom terug,
    ik geef [ook] [nog] (les|cursus|training),
    (kun|kunt|wil|wilt) (je|u) [me|mij] (vertellen|zeggen|aangeven) (of|wat|welke|wanneer|waar|hoe
    |hoeveel|waarom)`,
});

/** First-person verbs that describe a state, so that a date beside them is no deadline. */
export const STATIVE_VERB = new Vocabulary({
  en: 'know, need, want, hear, miss, stay, wait, hope, remember, await, owe',
  nl: `ben, heb, zit, sta, lig, werk, woon, blijf, kan, kun, wil, moet, mag, zou, zal, hoef, zie,
    weet, krijg, word, was, had, dacht, zei, verwacht, wens, wacht, hoop, snap, begrijp, denk,
    vind, bedoel, zeg, red, kom, mis, noteer, ontvang, hoor, vertrek, land, vlieg`,
});

/** What a candidate does to end their current job. */
export const LEAVING_JOB = new Vocabulary({
  en: 'hand ... (in|over|back), handing, return, finish, tell',
  nl: 'inleveren, opleveren, uitwerken, afmaken, (lever|leveren) ... (in|op), werk ... uit',
});

export const OBLIGATION_OR_WISH = new Vocabulary({
  en: 'i (must|want to|would (like|love) to)',
  nl: 'ik wil, wil ik, ik zou graag, moet ik ... cursus',
});

/** Before a name, says how to address the speaker. */
export const NAME_LEAD_IN = new Vocabulary({ en: 'call me', nl: '' });

export const EXCLAMATION = new Vocabulary({
  en: 'what a _, how (nice|lovely|annoying)',
  nl: 'wat (fijn|leuk|goed|mooi|jammer|vervelend|handig|heerlijk), [dat] (begrijp|snap) ik',
});

/** Past forms that do not end in -ed. */
export const IRREGULAR_PAST = new Vocabulary({
  en: `drove, rode, bought, sold, lost, forgot, found, broke, kept, built, taught, caught, won, ran,
    told`,
  nl: 'zag, stond, las, liep, reed, kreeg, vroeg, sprak, schreef, gaf, nam, bracht, kocht, vond',
});
