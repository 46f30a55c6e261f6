import { DUTCH_MACHINE } from './refusals';

const RELATIVE = `
  (vrouw|man|partner|moeder|vader|zoon|dochter|broer*|zus*|vriend|vriendin|huisgeno*|collega|baas|
    buur*|oom|tante|neef|nicht|oma|opa|echtgeno*|assistent*|secretaresse|ex)`;
const LATER = `
  (later|straks|strakjes|morgen*|overmorgen|vanavond|vanmiddag|(andere|ander|beter) (keer|keertje|
    dag|moment|tijdstip)|volgende week|na (#|*en|het|mijn|de|half)|over (#|een) ... (minu*|uur*|
    kwartier*|halfuur*|dag*)|over een (uur*|kwartier*|halfuur*)|maandag*|dinsdag*|woensdag*|
    donderdag*|vrijdag*|zaterdag*|(om|rond) (#|half)|zo meteen|zometeen|dadelijk|eind van de)`;
const YOU = '(je|jij|u|ge|gij)';
const PARTICLE = `
  [nou|nu|dan|eigenlijk|soms|wel|hier|echt|toevallig|misschien|serieus|dus|precies|gewoon|toch]`;
const BEING = `(${DUTCH_MACHINE}|mens|persoon|echt|iemand|opname|menselijk|nep)`;
const A_BEING = `
  [een|ne|nen|zon|geen|een of andere] [echt|echte|levend|levende] ${BEING} [van vlees en bloed]`;
const TONE = '(piep|piepje|toon|pieptoon|signaal|biep|beep)';

export const DUTCH_INTERRUPTIONS = {
  screening: `
    *screening*, gescreend, google assistent, belassistent, oproepassistent, gespreksfilter,
    (je|uw) naam ... (reden|waarom ${YOU} belt|waarvoor ${YOU} belt) ... (kijk|verbind|
      beschikbaar),
    (zeg|noem|vermeld) [dan] (je|uw) naam en ... (reden|waarom),
    of (deze persoon|hij|zij|ze) beschikbaar is`,

  voicemail: `
    *voicemail*, voice mail, *mailbox, (het|dit) antwoordapparaat van, berichtenservice,
    (na|op) (de|het) ${TONE}, (spreek|spreekt) ... (bericht*|boodschap|naam|wat|iets) ... in,
    (bericht*|boodschap|iets|wat) (inspreken|in te spreken|achterlaten|achter te laten|inspreekt|
      achterlaat),
    laat ... (bericht*|boodschap|naam|nummer|wat|iets) ... achter,
    (persoon|nummer|abonnee|klant|toestel|degene) (die|dat) ${YOU} (probeert|belt|heeft|hebt|
      gebeld),
    (gekozen|gebelde) (nummer|abonnee|persoon), (toets|druk op) (#|een|hekje|sterretje),
    spreek [maar|even] in, (oproep|gesprek) ... niet ... (beantwoord*|aannemen), berichtendienst,
    niemand ... (oproep|telefoon) ... (beantwoord*|aannemen|opnemen), berichtenbox, inbox is vol`,
  voicemailHint: `
    (is|ben|zijn) [momenteel|op dit moment|tijdelijk|nu|helaas] [even] [telefonisch] (niet
      bereikbaar|onbereikbaar|gesloten),
    bent verbonden met, (kan|kunnen) ... niet (opnemen|aan de telefoon komen),
    telefoon ... niet (opnemen|aannemen|beantwoorden), neem [nu] [even] niet op, niet in gebruik,
    buiten gebruik, (ik ben|we zijn|wij zijn) er [nu] [even] niet,
    zo (snel|spoedig) mogelijk terug, je weet wat je moet doen, openingstijden,
    (is|met) (het|mijn|ons) antwoordapparaat, piep,
    (wij|we) zijn [nu|momenteel] niet (thuis|aanwezig), uitgeschakeld,
    (lijnen|medewerkers) zijn (bezet|in gesprek), berichten (worden|kunnen)`,

  wrongPerson: `
    (verkeerd|verkeerde|fout|foute) (nummer|telefoonnummer|persoon|verbonden|gebeld|gedraaid|man|
      vrouw|naam|voor),
    (hebt|heeft|belt) de verkeerde, (verwart|verwar|verwisselt) (me|mij),
    (in de war|door elkaar) met, (vorige|oude|vroegere) (eigenaar|eigenares*|gebruiker),
    niemand [hier] (met die naam|die zo heet),
    (u spreekt met|je spreekt met|ik ben|dit is|^ [nee] met) (zijn|haar|er) [_] ${RELATIVE},
    niet [meer] (van hem|van haar|zijn nummer|haar nummer), (zijn|haar) (oude nummer|nummer niet),
    niet (degene|de persoon) die, zo heet ik niet, ik heet [helemaal] (geen|niet),
    (nummer|gegevens) (klopt|kloppen) niet, (een ander|iemand anders) (nodig|hebben $),
    mis verbonden, (bent|zijt|zit) (mis|abuis), (mis|abuis) (zijt|bent|zit),
    nergens gesolliciteerd, (zoekt|bedoelt) een andere`,
  wrongPersonHint: `
    (woont|werkt|is) hier (geen|niet|niemand), hier (woont|werkt|is) (geen|niemand),
    hier [al _] niet meer, nooit van gehoord, ken [ik] [helemaal] (geen|niemand),
    (die|hem|haar) ken ik niet, ken (hem|haar|die) [_] niet, ^ ken ik niet, (dat|die) ben ik niet,
    ik ben (het|hem|haar|dat) niet, niet mijn naam, ik ben niet (meneer|mevrouw),
    (moet|zoekt|bedoelt|ben|hebt|heeft) ... iemand anders, (andere|ander) persoon,
    naam zegt (me|mij) (niks|niets),
    (hij|zij|ze|die) (is er [nu|even] niet|is [nu] niet|is weg|is verhuisd|is overleden|is op|is
      naar|is aan het|woont|heeft een (ander|nieuw)|zit in|slaapt),
    is niet thuis, is er [nu] niet, (zijn|haar) (${RELATIVE}|telefoon|nummer|mobiel),
    ik ben de ${RELATIVE}, dit nummer (pas|net|sinds|nog maar|is van|is nieuw|overgenomen),
    (pas|net) dit nummer, nooit (gesolliciteerd|ingeschreven), vergissing, vergist, verkeerd*,
    (belt|spreekt) met (een|de|het) [_] (*bedrijf|restaurant|pizzeria|snackbar|*winkel|garage|
      bakker*|kapsalon|kapper|*praktijk|apotheek|hotel|school|cafe|slager*),
    (zit|belt) (u|je) fout, (u|je) (zit|belt) fout, (met|al jaren met) pensioen, gepensioneerd,
    moet mijn ${RELATIVE}, (dat is|dat was|bedoelt|zoekt) mijn ${RELATIVE},
    (dit is|met) de (receptie|balie|centrale), heb niet gesolliciteerd, wie is _ ik ken,
    (ken|kennen) (deze|die) (man|vrouw|meneer|mevrouw|persoon|naam) niet, ^ wie nee,
    geen idee wie (dat|hij|zij|u bedoelt|je bedoelt), ik ben (*tachtig|*negentig),
    (andere|ander) (man|vrouw|naam|nummer), ik niet ken*, ben niet _ $, wie (denkt u|denk je) dat`,

  handOver: `
    ik (geef|haal|roep|pak) (hem|haar|m|er|ze) [wel] (even|erbij|$),
    (zal|ga) (hem|haar|m|ze) [even] (halen|roepen|geven), (hier|daar) (is|komt) (hij|ze|zij|ie),
    (hij|ze|zij) komt eraan, ik verbind (je|u) door, (je|u) wordt doorverbonden`,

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
    ${LATER} ... (afmaken|verdergaan|verder gaan|verder praten|afronden $),
    (we|dit) ... ${LATER} (verder|doen $), (komt|schikt) ... (niet|slecht) [zo] [goed|lekker] uit,
    schikt [het|me|mij] [nu] [even] niet, ongelegen, niet gelegen,
    (geen|niet het|niet zon) (goed|goede|handig|beste|geschikt|juiste) (moment|tijdstip),
    (slecht|slechte|verkeerd|onhandig) (moment|timing|tijdstip),
    kan [ik] (nu|even|hier) [even|echt] niet (praten|bellen|vrijuit),
    (moet|ga) [nu|echt|er] [nu|echt] (vandoor|ervandoor|rennen),
    (batterij|accu|telefoon) is bijna leeg, vraag het ${LATER}, tot straks $,
    (bel|belt|probeer) ... (opnieuw|nog (eens|een keer)|weer) $,
    (staat|is) iemand (voor|aan) de deur,
    (krijg|heb) een (ander gesprek|wisselgesprek|andere lijn),
    (doe|doen we|vraag|mag|kan) de rest ... ${LATER}, word ... (*geroepen|gebeld op),
    (rij|ga) ... (tunnel|vergadering) in, ${LATER} (nog eens|nog een keer|opnieuw|terug) $,
    ^ [sorry] nu (ik kan niet|kan niet)`,
  callLaterHint: `
    (nu|vandaag|momenteel|op dit moment) [even|echt|liever] [even] niet,
    niet (nu|vandaag|op dit moment), later, straks, (andere|ander) (keer|keertje|moment|tijdstip),
    geen tijd, handen vol, (andere lijn|ander gesprek|wisselgesprek),
    pauze is (voorbij|om|afgelopen), ${LATER} ... (beter|wel tijd|handiger),
    moet [nu|echt] (gaan|weg|ophangen)`,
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
    slapen, sliep, in bed, nachtdienst`,

  askIdentity: `
    ((ben|zijt) ${YOU}|bent u|is dit|is dat|is het) ${PARTICLE} ${PARTICLE} ${A_BEING} (of
      (${A_BEING}|niet|zo|wat)|ofzo|$|dan|nou|eigenlijk),
    ((ben|zijt) ${YOU}|bent u|is dit) ${PARTICLE} ${PARTICLE} [een|zon|een of andere] [echt|echte|
      levend] (${DUTCH_MACHINE}|mens|persoon|opname) [van vlees en bloed],
    ((ben|zijt) ${YOU}|bent u) ${PARTICLE} echt,
    (praat|spreek|bel|zit) ik ${PARTICLE} ${PARTICLE} (met|tegen) ${A_BEING} [te praten] [of [met]
      (${A_BEING}|niet)],
    heb ik ${PARTICLE} ${PARTICLE} ${A_BEING} [of ${A_BEING}] aan de (lijn|telefoon),
    (${YOU} bent|dit is) ${PARTICLE} ${A_BEING} (he|toch|zeker|of (niet|wat|${A_BEING})),
    (${YOU} bent|dit is) toch [geen|niet] ${A_BEING},
    ^ [dus|wacht|wacht even] (${YOU} bent|dit is) ${PARTICLE} ${A_BEING} $,
    of (${YOU}|dit) ${PARTICLE} ${A_BEING} (bent|is) [of niet],
    of ik ${PARTICLE} met ${A_BEING} (praat|spreek), ${YOU} klinkt [niet] [net] [als] ${A_BEING},
    zit (er|hier|daar) ${PARTICLE} ${A_BEING}, met wie,
    wie ((ben|zijt) ${YOU}|bent u|is dit|is daar|belt|zijn jullie|heb ik|spreek ik|zei ${YOU}),
    wie ${YOU} bent, wat ((ben|zijt) ${YOU}|bent u) ${PARTICLE} (voor|$), namens wie,
    voor wie (bel|belt|werk|werkt), hoe heet ${YOU}, wat (is|was) (je|uw|jouw) naam,
    (van|namens) (welk|welke) (bedrijf|bureau|uitzendbureau|organisatie|firma),
    welk (bureau|uitzendbureau), waar (bel|belt) ${YOU} (vandaan|van),
    wat (is|betekent|bedoel je met|bedoelt u met) [dat] [een] (digitale collega|ai), digitale wat,
    mens of [een] ${BEING}, ${DUTCH_MACHINE} of [een] mens, van wie (bel*|kom*),
    ^ [sorry] en ${YOU} bent $, digitale collega wat (is|betekent|houdt), ^ [sorry] wie [sorry] $,
    wat voor (collega|ding|assistent), wie (zit|heeft) ... (achter|gestuurd|gemaakt),
    wie (vraagt dat|wil dat weten), (zei|zeg|zegt) ${YOU} ${PARTICLE} dat ${YOU} ${A_BEING},
    word ik ${PARTICLE} door ${A_BEING} gebeld, of (zit|is) (er|dit) ${PARTICLE} ${A_BEING},
    betekent dat dat ${YOU} ${A_BEING} bent, is (dit|dat) een echte stem,
    voor (welk|welke) (bedrijf|bureau|organisatie) (bel|belt|belde|werk|werkt) ${YOU}`,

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
    (hoeveel|hoe lang|wanneer|mijn) wat, kwam niet [helemaal|goed] (door|over),
    lette [even] niet op, luisterde [even] niet, was [even] afgeleid, (heel|erg|zo|te) zacht,
    (veel|zon) (lawaai|herrie|ruis), ging [me] [wat|iets] te snel, wat betekent,
    ik niet (begrijp*|snap*|versta*), (makkelijker|eenvoudiger|simpeler|anders) zeggen,
    (je|u) was [even] weg, (hoeveel|hoe lang|hoe ver|wanneer|of) ik wat,
    (per|een|kan|wil|over|voor) wat $, geruis, gekraak, gehoorapparaat, slechthorend, hardhorend,
    beetje doof`,
};
