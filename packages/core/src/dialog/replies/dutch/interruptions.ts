import { MACHINE, YOU } from './wordClasses';

const LATER_TODAY = `
  (vanavond|vanmiddag|straks|strakjes|dadelijk|zometeen|tussen de middag|na (het eten|de lunch|
    werktijd))`;
const LATER = `
  (later|${LATER_TODAY}|morgen*|overmorgen|(andere|ander|beter) (keer|keertje|dag|moment|
    tijdstip)|volgende week|na (#|*en|het|mijn|de|half)|over (#|een) ... (minu*|uur*|kwartier*|
    halfuur*|dag*)|over een (uur*|kwartier*|halfuur*)|maandag*|dinsdag*|woensdag*|donderdag*|
    vrijdag*|zaterdag*|(om|rond) (#|half|*en)|zo meteen|eind van de|(als|zodra|wanneer) ik ...
    (ben|sta|heb|zit)|zo (terug|weer|verder|oppakken|opnieuw)|in (de|mijn) pauze|deze (namiddag|
    avond)|seffens|subiet)`;
const PARTICLE = '[nu|wel|hier]';
const BEING = `(${MACHINE}|mens|persoon|echt|iemand|opname|menselijk|nep)`;
const A_BEING = `
  [een|ne|nen|zon|geen|een of andere] [echt|echte|levend|levende] ${BEING} [van vlees en bloed]`;

export const DUTCH_INTERRUPTIONS = {
  hold: `
    (blijf|blijft u) [even] aan de lijn,
    [een|1] (moment|momentje|ogenblik*|seconde|secondje) [geduld], wacht [even|effe],
    even (wachten|geduld), even (denken|nadenken|kijken),
    even mijn agenda (pakken|erbij pakken|checken)`,

  callLater: `
    (bel|belt|probeer|probeert) ... ${LATER},
    ${LATER} ... (terugbellen|terug bellen|terug te bellen|terugbelt|teruggebeld),
    (kun|kunt|kan|wil|wilt|zou|kunnen|willen) (${YOU}|jullie) ... (terugbellen|bellen|proberen),
    (bel|belt) ... terug, ${LATER} [even|maar|nog eens|opnieuw|weer] (bellen|proberen),
    (kunnen we|zullen we|laten we|kan dit|kan de rest|mag dit|mag de rest|doen we) ... (later|
      straks|vanavond|vanmiddag|(andere|ander) (keer|keertje|moment)),
    (we|gesprek) ... ${LATER} ... afmaken,
    ${LATER} ... (verdergaan|verder gaan|verder praten|afronden $),
    (we|dit) ... ${LATER} (verder|doen) $, (komt|schikt) ... (niet|slecht) [zo] [goed|lekker] uit,
    schikt [het|me|mij] [nu] niet, ongelegen, niet gelegen,
    (geen|niet het|niet zon) (goed|goede|handig|beste|geschikt|juiste) (moment|tijdstip),
    (slecht|slechte|verkeerd|onhandig) (moment|timing|tijdstip),
    kan [ik] (nu|even|hier) niet (praten|bellen|vrijuit),
    (moet|ga) [nu|echt|er] [nu|echt] (vandoor|ervandoor|rennen),
    (batterij|accu|telefoon) is bijna leeg, vraag het ${LATER}, tot straks $,
    (bel|belt|probeer) ... (opnieuw|nog (eens|een keer)|weer) $,
    (staat|is) iemand (voor|aan) de deur,
    (krijg|heb) een (ander gesprek|wisselgesprek|andere lijn),
    (doe|doen we|vraag|mag|kan) de rest ... ${LATER}, word ... (*geroepen|gebeld op),
    (rij|ga) ... (tunnel|vergadering) in, ${LATER} (nog eens|nog een keer|opnieuw|terug) $,
    ^ [sorry] nu (ik kan niet|kan niet),
    moet (die|hem|dit|deze) (nemen|aannemen|opnemen|pakken) $, ^ ... morgen verder $,
    moet (de|mijn) (bus|trein) halen $, ${LATER_TODAY} verder`,
  callLaterHint: `
    (nu|vandaag|momenteel|op dit moment) [even|echt|liever] niet, niet (nu|vandaag|op dit moment),
    later, (^|liever|maar|graag) straks, (andere|ander) (keer|keertje|moment|tijdstip), geen tijd,
    handen vol, (andere lijn|ander gesprek|wisselgesprek), pauze is (voorbij|om|afgelopen),
    ${LATER} ... (beter|wel tijd|handiger), moet [nu|echt] (gaan|weg|ophangen),
    niet goed (moment|tijd), nu (lukt|gaat|kan) het niet`,
  callingHours: `
    bel (me|mij) niet [meer] (nu|op mijn werk|op het werk|tijdens|onder|zo vroeg|zo laat|overdag)`,
  activity: `
    druk, bezig, in [een] (vergadering|bespreking|overleg|meeting|gesprek), haast, midden in,
    achter het stuur, aan het (rijden|werk|eten|koken|werken|autorijden|afrekenen),
    (zit|ben) [nu|net] (in de (auto|les)|op (mijn|het) werk),
    bij de (dokter|tandarts|huisarts|kassa), (voor|aan) de deur, onder de douche,
    in (bad|de winkel|de supermarkt|de sportschool|de bioscoop|de rij), op de fiets,
    (baby|kleine|kinderen|baas|bus|trein|klant|bel|eten) (huilt|komt|staat|gaat|roept|wacht),
    onderweg, (net|lag te) (wakker|slapen), op het punt, aan tafel, ophalen,
    (op|bij|in) (een|de|het) (begrafenis|uitvaart|bruiloft|ziekenhuis|afspraak|heftruck|snelweg|
      wc|toilet|steiger|wachtkamer),
    slapen, sliep, in bed, nachtdienst, visite, bezoek,
    (kinderen|zoon*|dochter*) ... (halen|brengen), belt (ongelukkig|ongelegen|me wakker)`,

  interruption: `
    (voor|aan) de deur, (deurbel|bel) gaat, aangebeld, (andere|ander) (lijn|gesprek|telefoon),
    wisselgesprek, batterij, accu, tunnel, mijn (halte|beurt), aan de beurt, noodgeval,
    (iets|wat) tussen,
    (baas|chef|voorman|teamleider|leidinggevende|klant*|patient|baby|kleine|kind*|dochter*|zoon*|
      dokter|taxi|trein|bus|bezorger|pakket*|eten|pan|vergadering|les|dienst|pauze) [is|wordt]
      [net|zo] (komt|kijkt|wacht|te wachten|roept|huilt|wakker|binnen|kookt|brandt|begint|voorbij|
      om),
    is er net,
    (moet|ga) [nu] (gaan|weg|terug|ophangen|uitstappen|instappen|rennen|naar binnen|weer aan),
    beltegoed, moet zo`,
  resumption: `
    (bel|belt) (me|mij|u|maar), terugbellen, (je|u|jullie) [me|mij] bellen,
    (een|n) (belletje|seintje), probeer het, probeert u, hervatten,
    (gesprek|vragen) ... (afmaken|voortzetten), rest (doen|maken) we,
    (kunnen|zullen|gaan|praten|laten) we ... (verder|verdergaan|verderpraten),
    (kunnen|zullen) we dit, (je|u) _ (belt|terugbelt), bel daarna`,
  laterTime: LATER,
  laterToday: LATER_TODAY,
  shortDelay: `
    ${LATER_TODAY}, (over|na|om) (#|een|half) [paar|half] (minu*|uur*|kwartier*)`,
  apology: 'sorry, oei, oeps, excuseer, excuses, wacht',
  whereabouts: `
    (ik|we|wij) (sta|staan|zit|zitten|lig|loop|rij|rijd|fiets|stap), (ik|we|wij) _ net,
    (ik ben|we zijn) (op|in|bij|aan), ik ga zo`,

  askIdentity: `
    (ben ${YOU}|bent u|is dit|is dat|is het) ${PARTICLE} ${A_BEING} (of (${A_BEING}|niet|zo|wat)|
      ofzo|$|dan|nou|eigenlijk),
    (ben ${YOU}|bent u|is dit) ${PARTICLE} [een|zon|een of andere] [echt|echte|levend]
      (${MACHINE}|mens|persoon|opname) [van vlees en bloed],
    (ben ${YOU}|bent u) [nou|nu|wel] echt [of niet],
    (praat|spreek|bel|zit) ik ${PARTICLE} (met|tegen) ${A_BEING} [te praten] [of [met]
      (${A_BEING}|niet)],
    heb ik ${PARTICLE} ${A_BEING} [of ${A_BEING}] aan de (lijn|telefoon),
    (${YOU} bent|dit is) ${PARTICLE} ${A_BEING} (he|toch|zeker|of (niet|wat|${A_BEING})),
    (${YOU} bent|dit is) toch [geen|niet] ${A_BEING},
    ^ [dus|wacht|wacht even] (${YOU} bent|dit is) ${PARTICLE} ${A_BEING} $,
    of (${YOU}|dit) ${PARTICLE} ${A_BEING} (bent|is) [of niet],
    of ik ${PARTICLE} met ${A_BEING} (praat|spreek), ${YOU} klinkt [niet] [net] [als] ${A_BEING},
    zit (er|hier|daar) ${PARTICLE} ${A_BEING} (achter|aan|of|$), met wie,
    wie (ben ${YOU}|bent u|is dit|is daar|belt|zijn jullie|heb ik|spreek ik|zei ${YOU}),
    wie ${YOU} bent, wat (ben ${YOU}|bent u) ${PARTICLE} (voor|$), namens wie,
    voor wie (bel|belt|werk|werkt), hoe heet ${YOU}, wat (is|was) (je|uw|jouw) naam,
    (van|namens) (welk|welke) (bedrijf|bureau|uitzendbureau|organisatie|firma),
    welk (bureau|uitzendbureau), waar (bel|belt) ${YOU} (vandaan|van),
    wat (is|betekent|bedoel je met|bedoelt u met) [dat] [een] (digitale collega|ai), digitale wat,
    mens of [een] ${BEING}, ${MACHINE} of [een] mens, van wie (bel*|kom*),
    ^ [sorry] en ${YOU} bent $, digitale collega wat (is|betekent|houdt), ^ [sorry] wie [sorry] $,
    wat voor (collega|ding|assistent), wie (zit|heeft) ... (achter|gestuurd|gemaakt),
    wie (vraagt dat|wil dat weten), (zei|zeg|zegt) ${YOU} ${PARTICLE} dat ${YOU} ${A_BEING},
    of (zit|is) (er|dit) ${PARTICLE} ${A_BEING}, betekent dat dat ${YOU} ${A_BEING} bent,
    voor (welk|welke) (bedrijf|bureau|organisatie) (bel|belt|belde|werk|werkt) ${YOU},
    wie (mag|moet) ${YOU} [wel] (zijn|voorstellen), hoe (is|was) (je|uw|de) naam,
    (je|uw) naam (alweer|herhalen), (mens|persoon) ... of ... ${MACHINE},
    ^ [sorry] _ van (waar|wie), (leef|leeft) ${YOU} $, wie spreekt,
    ^ dus ik (praat|spreek) [nu] [niet] (met|tegen) ${A_BEING} $, wat voor _ (ben|bent) ${YOU}`,

  requestRepeat: `
    herhaal*, herhalen, pardon, wablief*, watte,
    wat (zeg|zegt|zei|vroeg|vraag|vraagt|bedoel|bedoelt) ${YOU}, hoe (bedoel|bedoelt|zegt) ${YOU},
    wat was (de|je|uw) [laatste] vraag, wat was dat, nog (een|1) (keer|keertje), nog eens,
    nogmaals, opnieuw (zeggen|stellen|vragen|graag|$),
    (versta*|verstond|hoorde|ik hoor|(dat|je|u|^) hoor ik) ... (niet|slecht|niks|niets|amper|
      nauwelijks|geen),
    ik (versta|hoor|hoorde|verstond|begrijp|snap) (niet $|niks|niets|bijna|alleen),
    (niet|slecht|niks|amper|nauwelijks|moeilijk) [goed|helemaal|zo goed] [te] (verstaan|gehoord|
      begrepen|horen|meegekregen|volgen),
    (snap|begrijp) [ik] (de vraag|het|${YOU}) niet, kreeg ... niet mee, (viel|valt|val) ... weg,
    wegvalt, hapert, haperde, kraakt, kraakte, stoort $, onverstaanbaar,
    (slechte|slecht) (lijn|verbinding|bereik|ontvangst),
    (lijn|verbinding|bereik) is [heel|erg|zo] slecht, harder, luider, langzamer,
    langzaam (praten|spreken|graag|alsjeblieft|alstublieft), rustiger, duidelijker,
    (praat|gaat|ging|spreekt) ... te (snel|zacht|vlug), (laatste|vraag|dat) ... gemist,
    miste (het|de|dat), ^ [sorry|wacht] (wat|he|huh|sorry|hoe) [wat|sorry] $,
    (hoeveel|hoe lang|wanneer|mijn) wat, kwam niet [helemaal|goed] (door|over), lette niet op,
    luisterde niet, was afgeleid, (heel|erg|zo|te) zacht, (veel|zon) (lawaai|herrie|ruis),
    ging [me] [wat|iets] te snel, wat betekent, ik niet (begrijp*|snap*|versta*),
    (makkelijker|eenvoudiger|simpeler|anders) zeggen, (je|u) was weg,
    (hoeveel|hoe lang|hoe ver|wanneer|of) (ik|je|u) wat, (per|een|kan|wil|over|voor) wat $,
    geruis, gekraak, gehoorapparaat, slechthorend, hardhorend, beetje doof,
    ^ [sorry] (zei|vroeg) ${YOU}, was er niet (bij|helemaal bij),
    (begin|begint u) [eens|maar] (opnieuw|overnieuw), van voren af`,
  presenceCheck: `
    ^ [hallo] [hallo] hallo $, ^ [hallo] (ben je|bent u) er [nog] $,
    ^ [oke|zo|ja|sorry] (ik ben er|daar ben ik) weer $`,
  requestRepeatHint: `
    (je|u|draad) kwijt, lawaai, herrie, blaf*, sirene*, echo*, mompel*, *doorheen,
    (klinkt|klonk) ... (ver|zacht|dof|blikkerig), langs (me|mij) heen, (de|deze) verbinding,
    storing, ontging, ontgaan, hoe (zei|was) (je|u|dat),
    (vrachtwagen|brommer|motor|trein|vliegtuig|ambulance) (langs|voorbij|over), ving ... op,
    ^ excuseer $, halverwege, vanaf het begin, (maximale|maximaal|de|het) wat $`,
};
