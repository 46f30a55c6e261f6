import { EN, NL } from './fragments';
import { Vocabulary } from './Vocabulary';

export const HOURS_TOPIC = new Vocabulary({
  en: `hours, hourswise, fulltime, parttime, (full|part) time,
    (size|sort|kind|type) of (contract|week), contract size, working week,
    how (much|many days) ... work*, how big ... (contract|week|job),
    (how (many|much)|and|#) (a|per|each) week, contract for, fte, workload,
    a (big|small|full) week, ^ [_] [and] how (many|much) [then|roughly] $, how (many|much) (do
    |would|can|could|are) you (want|like|do|need|after|thinking|looking), your week,
    how much ... (give|offer) (us|me), # hours ... (which|choose|prefer), what amount,
    you are on #, how (large|big) a, how much of your week, (work|do) (more|less) $,
    (stay on|drop to|cut back to) #`,
  nl: `(hoeveel|aantal|^ #|(voor|is|je|u|van|naar|dus|ook|en|heb|zou|met|of|dan|het|dat|wel|oke
    |excuses) #) uur, uren, urenaantal, fulltime, parttime, voltijd*, deeltijd, werkweek,
    contractomvang, omvang, hoeveel ... (werken|draaien), hoe groot ... (contract|baan),
    wat voor contract, (hoeveel|en|#) (per|in de) week, urenweek, *urige, vier vijfde, fte,
    hoeveel (dagen|wil je|wilt u), # keer #, uurtjes, hoeveel [dan|ongeveer] $,
    hoeveel (sta|werk|draai|maak|doe|zou|zoek|kun|had) je, je week,
    (bieden|biedt|zoeken|vragen|geven) [je|u] # uur, # uur ... (welke|kies), hoeveel erbij,
    je (staat|zit) [nu] op #, (meer|minder) [gaan] werken, (zakken|minderen) naar #`,
});

export const TRAVEL_TOPIC = new Vocabulary({
  en: `travel [time], travelling, traveling, commut*, journey, trip, distance, how far, too far,
    on the road, (one|each) way, door to door, get (there|here|to work|to _ $), (the|a|minute
    |minutes|hour|hours|you|i|can|would|(willing|prepared|happy|want|like) to) (drive|ride|cycle
    |walk|bike), (minutes|hour|mind|spend) (driving|cycling|walking), (minutes|hour) (away|from),
    (by|with|on|in) [the|my|a] (car|bus|train|tram|metro|bike|bicycle|ebike|scooter|moped|public
    transport|foot), how long ... (for you|take you|from (you|your|home)), in minutes,
    how many minutes, from (my|your) (house|home|place|door),
    (getting|going|way|driving|cycling) to work, in the car, radius, getting (there|here|to),
    (by|with|on) (the|my|a) _ (train|bus|bike), how long is (that|it) $, get to (the|us),
    how long (may|can|should) (it|the|that), getting (about|around), on the way,
    (furthest|farthest), in transit, (sit|sitting|spend) (in traffic|on (a|the) (bus|train))`,
  nl: `*reistijd, reis, reizen, reisafstand, reisbereidheid, afstand, hoe ver, hoever, te ver,
    onderweg, rijden, fietsen, rit, ritje, woonwerk*, pendelen, forenzen,
    (lang|ver) (rij|rijd|fiets|rijdt|fietst) (je|u), (rij|rijd|fiets) ik, ik (rij|rijd|fiets),
    van deur tot deur, vandaan, van huis, (met|op|in) [de|het|mijn] (auto|bus|trein|tram|metro
    |fiets|ebike|scooter|brommer|ov|openbaar vervoer),
    (hoe lang|hoelang) ... (voor (jou|u|je)|erover|over $), in minuten, hoeveel minuten,
    verplaatsing*, naar (je|uw|het) werk, in de auto, straal, actieradius,
    (met|op) (de|mijn) _ (trein|bus|fiets), hoe lang is dat $, *reis, rijtijd, fietstijd,
    (minuten|minuutjes|uur|kwartier|kwartiertje|uurtje) lopen, (hoe lang|hoelang) mag, verder dan,
    in de file, (verst|verste)`,
});

export const START_TOPIC = new Vocabulary({
  en: `(when|soon|quickly|fast|date|earliest|day) ... you ... (start|begin|available|free|join
    |ready|commence), you ... (start|begin) (on|from|in|by|right|straight|immediately|${EN.day}),
    (can|could|would) you [be able to] (start|begin), (start|starting) (date|when|day),
    (and|about) (starting|start) $, from when, (as of|since) when,
    how (soon|quickly) (could|can) you (be|move|get going), notice, availability,
    (are|be) you ... available, you (are|be) [still] available, first [working] day,
    when (can|could) you [come] [back to] work, when (can|could) you $, when (does|do|are|is|will)
    (you|your) ... (end|finish*|done|run out|back), ready to (start|work|go), still looking,
    you (can|could) (start|begin), available (from|on|as of), (someone|somebody) (from|to start),
    (job|it|project|assignment) starts, starting (on|from|the|${EN.day}|#), first shift,
    (want|need) you [there] (on|from) ... first, with effect from, get (going|started),
    (what|which) date ... (you|suit*|work*), date ... (work|free),
    (from|as of) (what|which) (date|day), available date, timing, timeline, timescale,
    (allowed|able|cleared|free) to (start|begin), first possible (day|date), day ... your first $,
    (someone|somebody) (on|by) the #, when (can|could|may) (they|we) expect you`,
  nl: `(wanneer|snel|datum|vroegst|dag) ... (beginnen|starten|beschikbaar|aan de slag|aan het werk
    |inzetbaar), (wanneer|snel|datum|vroegst) ... vrij,
    (vanaf|per) wanneer, (vanaf|per) welke, startdatum, ingangsdatum,
    begindatum, (kun|kan|kunt|zou|wil|wilt) ${NL.you} ... (beginnen|starten|aan de slag),
    opzegtermijn, beschikbaarheid, beschikbaar, eerste werkdag, wanneer (kun|kan|kunt|zou)
    ${NL.you} [weer] [kunnen] [werken] $, wanneer (loopt|eindigt|stopt) ... contract,
    wanneer (ben|bent) ${NL.you} ... (klaar|terug), nog (op zoek|werkzoekend), zoek je nog,
    ${NL.you} (kunt|kan) ... (beginnen|starten), iemand (vanaf|per), eerste dienst, ingang, opzeg,
    instromen, overstappen, timing, (ergens|eraan) [aan] vast, eerste mogelijke (dag|datum),
    eerst mogelijke, (mag|mogen) ... (beginnen|starten|aan de slag), dag ... (je|uw) eerste,
    (kunt|kan) (per|vanaf) $`,
});

export const SCHEDULE_TOPIC = new Vocabulary({
  en: `(which|what|any) [particular|specific|other] (days|day|shifts|times),
    (days|times|shifts) (that|when|you), when (can|could) you work, availability,
    when are you available, weekends, nights, evenings, mornings, shifts, weekend work,
    (night|evening|early|late) shift, (saturdays|sundays), irregular,
    work ... (weekend|${EN.weekday}), (take|cover|do|work|pick up) (a|an|the) [extra] shift,
    you (work|cover|fill in) [on|this] ${EN.day}`,
  nl: `(welke|bepaalde|vaste) (dagen|diensten|tijden|dagdelen|momenten),
    (dagen|tijden|diensten|momenten) (dat|waarop|die), wanneer ... werken, beschikbaarheid,
    wanneer (ben|bent) ${NL.you} beschikbaar, weekenden, nachten, avonden, ochtenden, *diensten,
    nachtdienst, *ploegen*, onregelmatig*, in het weekend, s (nachts|avonds),
    ${NL.weekday} ... werken, dienst ... (draaien|doen|overnemen|werken), invallen,
    (kun|kan|kunt) (je|u) ${NL.day} [extra|komen] werken, welke dag ... (vrij|werken)`,
});

/** Asks for a better answer to the previous question. */
export const FOLLOW_UP_QUESTION = new Vocabulary({
  en: `repeat, (did|could) not (catch|hear|understand|get), say (that|it) again, (a|one|any|rough
    |single|exact) (number|figure|date|idea|estimate), ballpark, more (precise|specific),
    (new|next) (job|role|position), with us, going forward,
    what (do|would) you (want|like|prefer), what would suit,
    (should|can|do) i (change|correct|note|write|put), # minutes, half an hour,
    (how|what) (does that sound|do you (think|say|reckon)), (something|anything) for you,
    interested, up for, (does|would|will|is) (that|this) _ [_] [you] $, (with|for|about) that $,
    which [one] (would|do|suits|appeals), (does|would|will|is) that (match|suit|fit|work|appeal
    |sound|do|be|what|something|enough)`,
  nl: `herhalen, niet [goed] (verstaan|begrepen|gehoord), verstond, nog (een keer|eens),
    een (getal|aantal|datum|idee|schatting|indicatie), (nieuwe|volgende) (baan|functie), bij ons,
    wat (wil|wilt|zou|zoek|zoekt) ${NL.you} [zelf|dan|nu|straks|graag|het liefst] [willen] $,
    (moet|mag|zal|kan) ik ... (aanpassen|noteren|opschrijven|veranderen|invullen), # minuten,
    half uur, (zie|ziet) (je|u) dat zitten, (iets|wat) voor (jou|u|je), interesse, hoe klinkt,
    wat (vind|denk|zeg) je, bezwaar, (is|lukt|past|bevalt|schikt|lijkt|spreekt) (dat|dit) [_] [_]
    [_] $, welke (wil|kies|heeft|past|spreekt|lijkt|wordt), ^ [en] (sluit|past|is|lijkt|spreekt
    |komt|zou|klopt|geldt) dat, (kun|kan|kunt|ben|bent|ga|gaat|kom|komt) (je|u) [je|zich] (daarin
    |daarmee|daar)`,
});

/** The remote party hires staff or sells something, so they are not a candidate. */
export const NON_CANDIDATE_SPEECH = new Vocabulary({
  en: `we [urgently|also|still] (need|are looking for|are short) (#|a|an|some|someone|somebody
    |extra|more|people|staff), i need (#|some|extra|more) [_] [_] (people|staff|temps|*ers|*ors),
    i need (someone|somebody), we (are [only] (open|closed)|open|close|deliver),
    (our|the) opening (hours|times), your (order|parcel|package|delivery|reservation|booking|car
    is), delivery (time|takes|is), in stock, how (can|may) i help, my (quote|quotation) (is|for),
    i will (send|email|give) [you] (a|the|my) (quote|quotation)`,
  nl: `(we|wij) (zoeken|hebben ... nodig), ik (heb|zoek) ... (mensen|iemand|man|*krachten|*ers
    |*eurs|*eur) ... nodig, ik zoek [nog] iemand, (we|wij) (zijn ... (open|geopend|gesloten|dicht)
    |sluiten|bezorgen|leveren), openingstijden,
    (uw|je) (bestelling|pakket|pakketje|levering|reservering), levertijd, bezorgtijd, op voorraad,
    waarmee kan ik, mijn offerte, ik (stuur|mail|maak) ... offerte, voorrijkosten`,
});

/** Hours and dates of something other than the job that the candidate wants. */
export const OTHER_TOPIC = new Vocabulary({
  en: `(shop|store|office|you|it|they) [be] (open|closed) $,
    (are|is) ... open (on|at|until|a|per|in), opening (hours|times), delivery (time|take), (the|my
    |your) (order|parcel|package|delivery) (take|be|is|arrive), payslip*, timesheet*, overtime,
    invoice*, (missing|holiday|unpaid) hours, hours (are|were) (missing|paid|approved),
    (submit|enter|approve|log|fill in|correct) ... hours, travel (expenses|costs|allowance),
    (is|are) (the|it|my) [_] (available|ready), availability for ${EN.month},
    (send|fill in|enter|submit|update) ... availability, (enough|many) hours (left|saved),
    day missing`,
  nl: `(winkel|zaak|kantoor|jullie|u) ... (open|geopend), openingstijden, openingsuren, levertijd,
    bezorgtijd, bestelling, loonstrook*, urenbrief*, weekstaat, overuren, factuur, vakantieuren,
    uren ... (invullen|vullen|doorgeven|indienen|goedkeuren|ontbreken|uitbetaald|mis),
    (mis|mist) ... uren, is (de|het|mijn) [_] (beschikbaar|leverbaar|klaar),
    beschikbaarheid (voor|van) (${NL.month}|volgende|week), beschikbaarheid ... (invullen
    |doorgeven|sturen|binnen|mailen), (genoeg|hoeveel) uren (staan|over)`,
});

/** Talk of where something is, which makes a number of minutes a travel time. */
export const LOCATION = new Vocabulary({
  en: `doable, reach*, close, near, nearby, far, (you|i) live, (is|are) [based|located] in,
    (round|around) the corner, [be|am] there in, know (it|where)`,
  nl: `te doen, bereikba*, haalbaar, dichtbij, vlakbij, in de buurt, ver, woon, woont,
    (is|zit|zitten|ligt|staat) in, om de hoek, (daar ben ik|ben ik er|ik ben er) (in|binnen)`,
});

/** Asks how much time the candidate accepts, which in a screening is travel time. */
export const TOLERANCE_QUESTION = new Vocabulary({
  en: `(how (long|much time)|most|longest|limit|max*) ... (willing|prepared|want|accept*|happy
    |okay|mind|spend|you), your (limit|max*), how long (does|would|will) (it|that) take`,
  nl: `(hoe lang|hoelang|hoeveel tijd) (wil|wilt|mag|vind|vindt|zou|ben|bent|heb),
    (je|jouw|uw) (grens|maximum|max|limiet), (hoe lang|hoelang) (doe|doet|loop|zit) (je|u)`,
});

/** Asks for a number that is neither hours nor minutes. */
export const OTHER_AMOUNT_QUESTION = new Vocabulary({
  en: `how (old|many|tall|heavy|often|much), how long (have|did|has|were|was|ago),
    (what|which) (size|number|time|age|floor|year|bus|grade), age, size, number, address,
    postcode, salary, wage, rate, pay, earn, euro*, money, children, kids, experience, years,
    score`,
  nl: `hoe (oud|vaak|laat|zwaar|groot), hoeveel, (hoe lang|hoelang) ... (al|gewerkt|geleden),
    leeftijd, *maat, *nummer, *adres, postcode, salaris*, *loon, tarief, verdien*, euro, geld,
    kinderen, ervaring, jaar, cijfer`,
});

export const WHEN_QUESTION = new Vocabulary({
  en: `(when|how soon|how quickly|how fast|what date|which date) ... (can|could|would|are|will|do
    |is) (you|your|(we|i|they) (have|get|place|expect) you),
    (when|date) ... (suit*|work) [for] you, earliest,
    ^ [and|so] (starting|available|availability|start) $, (starting|available) $, soonest,
    a start, ^ so you (can|could) $`,
  nl: `(wanneer|hoe snel|welke datum|hoe gauw) ... (kun|kan|kunt|zou|wil|wilt|ben|bent|kom|komt
    |denk) (je|jij|u), wanneer (kunnen we|kan ik) (je|u), eerste (dag|datum|moment), vroegst*,
    ^ dus (je kunt|u kunt|je kan) $`,
});

export const OTHER_WHEN_QUESTION = new Vocabulary({
  en: `(do|have|get) (it|that|them), sign, know, hear, holiday, born, leave for, move house,
    moving, due, exam*, get home, time to, expir*, valid, birth*, (is|was) on (it|the), says,
    party, wedding, off $, ill, sick, get (round|around) to, get to (it|that|them), look at,
    pick (it|that|them) up, drop (it|that|them), need (it|that|them),
    (in|of|during) the (week|day), answer, decide, you _ (it|that|them) [in|out|off|back] $`,
  nl: `(het|dat|die) (doen|regelen|af|klaar), tekenen, weet, hoor, vakantie, geboren, jarig,
    verhui*, *examen, thuis, bereikbaar, tijd (om|voor), verloopt, geldig, geboorte*,
    staat (er|op), feest*, bruiloft, ziek, (erbij|eraan toe), ernaar kijken, ophalen, afgeven,
    langsbrengen, nodig, in de week, antwoorden, beslissen, (je|u|ik) (hem|het|dat|die) _ $`,
});

export const TOLERANCE = new Vocabulary({
  en: 'do not mind, max, maximum, at most, my limit, worth it, as long as it (is|stays)',
  nl: `niet erg, max, maximaal, maximum, hooguit, mijn grens, (ervoor|voor) over, zolang het,
    als het binnen`,
});

export const WORKING = new Vocabulary({
  en: 'start*, begin, notice, (you|to|for) work, working, shift*, join',
  nl: 'start*, beginnen, opzeg*, werken, werk, *dienst*, aan de slag, draaien, (vanaf|per) wanneer',
});
