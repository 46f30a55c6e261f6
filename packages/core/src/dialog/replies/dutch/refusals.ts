import { HUMAN, MACHINE, STAFF } from './wordClasses';

const REAL = '(echt|echte|levend|levende|normaal|normale|gewoon|gewone|menselijk|menselijke)';
const TALK = `
  (spreken|spreek|praten|praat|bespreken|bespreek|overleggen|overleg|doornemen|regelen|regel)`;
const CALL = `
  (bellen|belt|bel|opbellen|gebeld|benader*|lastigvallen|lastiggevallen|lastig|contact|
    contacteren|gecontacteerd|storen|telefoontje*|belletje*|oproepen)`;
const DETAILS = `
  (nummer|telefoonnummer|*gegevens|naam|profiel|dossier|cv|account|inschrijving|registratie|data)`;
const RECORDS = `
  (*lijst|*lijsten|*bestand|*bestanden|systeem|systemen|database|databank|administratie|
    kaartenbak)`;
const DELETE = `
  (verwijder*|wis|wissen|wist|gewist|schrap*|geschrapt|vernietig*|vergeet|vergeten|blokkeer|
    blokkeren|delete*|weghalen|weggooien|annule*)`;

export const DUTCH_REFUSALS = {
  unrelated: `
    (*dagen|*uren|verlof|vakantie|vrij|ontslag) [op] [te] (opnemen|opgenomen|nemen),
    opgenomen in het ziekenhuis, ziekenhuis opgenomen, (aan de|lopende) band, lekke band,
    (werk|werken|werkte|gewerkt) [graag|liever|veel] (met|achter|aan|op) [de|een] (computer*|
      machine*|robot*),
    (met|achter|aan) [de|een] (computer*|machine*|robot*) (werken|gewerkt|zitten),
    ik ben [ook|toch] geen (robot|machine), lasrobot*, machineoperator*, machinebedien*,
    machinebouw*, machinefabriek, machinist*, computercursus,
    (rijbewijs|rij|rijd) [alleen] [voor] [een] automaat,
    (als|ben) [_] (medewerker|medewerkster|operator|planner|manager),
    (je|uw|jullie) (voicemail|bericht) (gehoord|gekregen|afgeluisterd), ingesproken,
    met mijn [huidige] (baas|manager|leidinggevende|chef|werkgever|man|vrouw|partner|ouders),
    iemand [anders] (gevonden|inwerken|aangenomen), met mensen (werken|omgaan),
    werk graag met mensen, (dan|daarna) (stop|kap) ik (ermee|er mee|daar), bel maar en,
    later deze (week|maand), later dit jaar, (radio|tv|muziek) (uit|zachter),
    (wil|ga) niet (nog een keer|nog eens) (#|een|zo),
    (je|u) (hebt|heeft) (me|mij|het) niet [goed] (verstaan|begrepen),
    een mens (moet|wil|kan|heeft),
    maar [wel] [graag] [praat|spreek] [wel] [een beetje|wat] (langzaam|rustig|langzamer) [praten|
      spreken],
    die mens, maar beetje (langzaam|rustig) [praten],
    (wat|als|zoals) (een|ieder|elk) [normaal|gewoon] mens (werkt|doet|$),
    (slechter|beter|beleefder|aardiger|sneller|vriendelijker) dan [de|een|mijn] [_] (recruiter*|
      intercedent*|mens|mensen),
    (juiste|goede) (persoon|nummer), ik (zeg|herhaal) het nog (een keer|eens|maar eens),
    (ik ben|ben ik) [_] [_] (een|geen|zon) [_] (mens|persoon),
    (iets|werk|baan) met [echte] mensen, de rest van (de|het) (week|maand|jaar|tijd|dagen),
    ^ [he] eindelijk [belt] [er] iemand,
    (mens|iemand|recruiter) [er|het] [naar] (kijkt|leest|beslist|controleert) $, air*, aisha,
    aicha, aida, aimee, ik heb (het|een) (verkeerde|verkeerd) _ (ingevuld|opgegeven|genoemd)`,

  machine: MACHINE,
  digitalColleague: `
    (digitale|virtuele|ai|automatische|nep) (collega*|medewerk*|recruiter*|persoon|mens)`,
  recording: `
    opnemen, opgenomen, opneemt, opneem, *opname, *opnames, opnamen, opnameapparaat, op te nemen,
    (neem|neemt|nemen) [je|u|jullie] (dit|het gesprek|me|mij|ons|alles|niks|niets|niet) ... op,
    recorder, *recorder, (op|de|die) (band|tape), tapen, vastleg*, vastgelegd, vast te leggen,
    (leg|legt) ... vast, opslaan, opgeslagen, opslaat, bewaard, bewaren, bewaart, mijn stem,
    meeluister*, afluister*, meeloopt, gesprek ... (geregistreerd|registreren),
    (loopt|draait) (die|de|er een) (band|recorder), op een server, dit geregistreerd, meedraait,
    (draait|loopt) mee`,
  objection: `
    stop, stoppen, stopt, stopzetten, uit $, (zet|zetten|mag|kan|moet|doe|schakel) ... uit,
    uitzet*, uitschakel*, zonder, verboden, wis, wissen, gewist, verwijder*, genoeg, tenzij,
    alleen als, te ver, allergisch, uitgaat, uitgezet, uit (gaat|staat|kan|mag), achterwege,
    afzetten, (zet|zetten) ... af, op pauze, pauzeren, behalve, op ... na $, laat ... weg,
    weglaten, overslaan, (${MACHINE}|*opname|opnemen) (wel|minder) $, (een ander|ander) verhaal,
    andere koek, moeite, eraf`,
  displeasure: `
    weiger*, bezwaar, haat, hekel, (ben|is) ... tegen $, ongemakkelijk, onprettig, vervelend, eng,
    griezelig, verbied, beu, klaar mee, klaar met (dit|dat|die|deze|jou|jullie), kap, kappen,
    belachelijk, onzin, onbeschoft, respectloos, schandalig, waardeloos, flauwekul, gezeik,
    (dit|dat|wat een) gedoe, rotzooi, hang ... op, ophangen, doei, (hou|houd) ... op, ophouden,
    te raar, moeite mee, trek ... in, laat maar $, de groeten, *kut*, klote*,
    (stom|stomme|domme|achterlijke|alweer zon|weer zon|alweer een) ${MACHINE}, onpersoonlijk,
    schande, beledig*, idioot, bespottelijk, absurd, waarom zou ik, irritant, vernederend,
    armoedig, te oud (voor|om), dwars, kriebels, gek van, keel uit, strot uit, zenuwen, akelig,
    eigenaardig, een grap, triest, treurig, zielloos, verspil*, ik ben weg,
    (naar|slecht|raar|onbehaaglijk) gevoel, voelt (nep|verkeerd|fout), kriegel,
    (ben|word|zijn) ... *zat, (pas ik|ik pas) (voor|ervoor|hiervoor|daarvoor|bedankt|sorry|$)`,

  optOut: `
    uitschrijven, uitgeschreven, uit te schrijven, afmelden, afgemeld, af te melden,
    (schrijf|schrijft) [u] (me|mij) ... uit, (meld|meldt) [u] (me|mij) ... af, belmeniet*,
    bel me niet register, recht (op|om) (vergetelheid|vergeten), met rust,
    laatste (keer|telefoontje) dat (je|u|jullie),
    (bel|belt|benader|benadert|contacteer|stoor|val) ... (niet meer|nooit|niet weer|niet nog eens|
      niet opnieuw),
    ^ bel (me|mij) niet $,
    (niet|nooit|niet langer|nooit weer) [meer] [door (jullie|u)] [telefonisch] [te] [worden]
      (gebeld|benaderd|lastiggevallen|gecontacteerd),
    (niet|nooit) (meer|weer|langer) [op] [te|wilt|willen|hoeven|zouden] ${CALL},
    niet (bellen|belt) (meer|$), geen [_] (telefoontjes|belletjes|oproepen),
    geen [enkel] (contact|telefoontje|telefoon) meer, geen contact ... (opne*|op te nemen),
    (stop|stoppen|stopt|ophouden|kappen|kap|op) [nou|eens|alsjeblieft] met ... (bellen|gebel|
      lastigvallen|lastig te vallen|telefoontjes|benaderen),
    (niks|niets|nooit) meer ... (van|met) (jullie|u|je|dit bureau),
    (gebel|bellen|telefoontjes) ... (stoppen|stopt|ophouden|ophoudt|afgelopen),
    (haal|haalt|gooi|streep|schrap) [u] (me|mij|mijn ${DETAILS}|dit nummer) ... (van|uit|weg|
      eruit|eraf|door),
    (uit|van) (de|het|je|uw|jullie|die|dat) ${RECORDS} ... (halen|gehaald|haalt|af|${DELETE}),
    wil ... (uit|van) (de|het|je|uw|jullie|die|dat) ${RECORDS},
    niet [meer|langer] (in|op) (de|het|je|uw|jullie) ${RECORDS},
    ${DELETE} [u] [al] (mijn|dit) ${DETAILS},
    (verwijder|verwijdert|schrap|wis) [u] (me|mij|alles),
    (mijn|dit) ${DETAILS} ... (${DELETE}|weg|stopzetten|beeindigen|opzeggen|intrekken),
    (me|mij) ... (verwijderen|schrappen), blokkeer (je|jullie|u), zwarte lijst,
    niet meer ingeschreven, niet meer ... ingeschreven, (sluit|beeindig) mijn ${DETAILS},
    (niks|niets) meer met ... te maken, laat (me|mij) ... gerust, (uw|jullie) telefoons,
    van (die|jullie|dat) (telefoontjes|gebel|belletjes) af, laatste ... van (je|u|jullie) hoor,
    schei uit met ... (bellen|gebel|telefoontjes), geen contact ... (wens*|wil*),
    (wens|wil) geen contact, (bellen|belt) ... (klacht|aangifte|politie|advocaat),
    niet bellen (lijst|register), nietbel*, nietmeerbel*, recht van verzet,
    laatste (belletje|telefoontje), vergeet dat ik besta,
    (gevraagd|wil) ... (verwijderd|geschrapt) [te] worden,
    verzoek (tot|om) (verwijdering|uitschrijving), jullie niet (moeten|mogen) bellen`,
  optOutHint: `
    nooit meer, nooit weer, voorgoed, definitief, avg, (jullie|uw) ${RECORDS}, bellijst,
    blijven bellen, stalk*, hoe vaak moet ik, (en|ook) nooit $,
    (keer|telefoontje) (deze week|vandaag) ... (afgelopen|stoppen|genoeg|ophouden)`,

  requestHuman: `
    ${HUMAN} ... (spreken|praten|bespreken|overleggen|doornemen|aan de (lijn|telefoon)|te woord),
    ${TALK} ... met [een|de|mijn|je|uw|jullie|die] [_] ${HUMAN}, doorverbind*, doorverbonden,
    doorschakel*, door te (verbinden|schakelen), (me|mij) ... (verbinden|doorzetten),
    (verbind|verbindt|zet|schakel) [u] (me|mij) ... (door|met), verbind ... door,
    (geef|geeft|haal|roep|doe) [u] [me|mij] [maar|even|eens|gewoon|dan|nou|liever] [maar|even|
      gewoon] (een|de|je|uw|mijn) [_] ${HUMAN},
    (geef|geeft) [u] (me|mij) ... iemand,
    (wil|liever|graag|eis) [gewoon|graag|liever|wel|nu] [met|door|van] (een|de) (mens|persoon|
      ${STAFF}),
    (laat|kan|kun|kunt|mag|wil|zou|vraag|liever) ... ${HUMAN} ... (*bellen|*belt|*gebeld|
      overnemen|belletje|overneemt|contact),
    is er [ook|daar] [een|geen] (mens|medewerker|persoon),
    (geef|mag ik|kan ik|wil) ... aan de (lijn|telefoon),
    aan (iemand|een mens|een ${STAFF}|de ${STAFF}) ... (uitleggen|vertellen|vragen),
    (geef|geeft|mag|wil|liever|haal) ... een van (je|uw|jullie|de) [_] (mensen|${STAFF}),
    (roep|haal|zoek) ... ${HUMAN} ... (bij|erbij), iemand die (daar|er|bij jullie) werkt,
    die [wel] (ademt|leeft), is er ... (collega|iemand) van (je|u|jullie), zelf ... te woord,
    doorgezet, doorgeschakeld, ${HUMAN} die (niet|geen) ${MACHINE} is, in contact (brengen|komen),
    (mag|wil) ik degene`,
  realPerson: `
    ${REAL} (mens|mensen|persoon|personen|iemand|man|vrouw|meneer|mevrouw|wezen|ziel|stem|contact|
      ${STAFF}),
    mens, vlees en bloed, (een|met) (hartslag|polsslag|kloppend hart)`,
  requestHumanHint: `
    menselijk*, medewerk*, intercedent*, recruiter*, consulent*, contactpersoon, klantenservice,
    telefonist*, operator, iemand (van|op|bij|uit) (kantoor|het|de|jullie),
    is er [ook|daar] (iemand|niemand), (laat|laten) ... (mij|me|zelf) ... (bellen|terugbellen),
    laat _ [maar|even] [maar|even] (bellen|terugbellen),
    (of|dat) (ze|hij|zij) (me|mij) ... (belt|terugbelt),
    (je|uw) (baas|manager|leidinggevende|chef), persoon (graag|alsjeblieft|alstublieft),
    (mag|kan|moet) (me|mij) [maar] (zelf|persoonlijk) [even|maar] (bellen|terugbellen),
    (met|voor) een van (de|je|uw) ${STAFF}, liever ... (me|mij) (bellen|belt),
    geef (hem|haar|die) maar, (werken|zijn|zitten) er ... mensen, zit er iemand`,
  requestByName: `
    (mag ik|kan ik|ik wil|wil ik|ik zou) ... (spreken|praten met),
    (praat|spreek) [ik] (liever|alleen) met, (liever|alleen|graag) met _ (praten|spreken),
    geef (me|mij) _ maar`,

  refusal: `
    (rot|flikker|donder|sodemieter|hoepel|lazer|tief|pleur|zout|duvel) [toch|maar|eens|lekker] op,
    oprotten, opzouten, opdonderen, wegwezen, bekijk het [maar] $, bekijk het maar,
    ik (hang|leg) [nu|maar|gewoon|dus] (op|neer), ga [nu|maar] ophangen,
    (hang|leg) ik [nu] (op|neer), (kap|stop|nok) [ik] [nu] (ermee|hiermee|er mee|er nu mee) $,
    (kap|nok) [ik] ermee, (haak|haken) [ik] [hier|nu] af,
    (doe|werk) [ik] [hier|daar|er] niet [meer|langer] [aan] mee,
    niet [meer] (meedoen|meewerken|verdergaan),
    (wil|ga) [ik] [hier] niet [meer] (verder|door|doorgaan) (met|mee|$),
    (gesprek|dit) (is|hier) ... (afgelopen|beeindigen|stoppen),
    (einde|stop het|stop dit|beeindig het|beeindig dit) gesprek,
    geen (vragen|antwoord|antwoorden) meer, (beantwoord|zeg|vertel) [ik] (niks|niets|geen _) meer,
    trek mijn toestemming [weer] in $, geen toestemming, we zijn klaar,
    (wil|laten we) [nu|hier|hiermee|ermee] stoppen $, (is|t is) goed met (je|jou|u) $,
    had (je|u) (gedacht|gedroomd|gewild), zou (je|u) [wel] willen $,
    zoek [maar] (een ander|een andere _|iemand anders) $,
    krijg de (*pest|*kolere|klere|tering|pleuris), val dood, opgedonderd, opgehoepeld, ophoepelen,
    scheer je weg, (trap|bol) het af, kus mijn, (ga|gaat u) [maar] (door|verder) zonder mij,
    verbreek, breek (dit|het) [gesprek] [nu|hier] af, (hou|houd|laat) het hierbij,
    bespaar (je|u|me|mij), op je buik, (we|ik) (houden|hou|houd) ermee op $`,
  refusalHint: `
    geen (interesse|zin (meer|in $|$)|behoefte|trek|belangstelling|sprake|denken),
    niet geinteresseerd, nee (bedankt|dank*), (liever|absoluut|zeker|echt|mooi|dacht het) niet $,
    ik bedank, bedank ik, laat maar (dan|hoor|ik|joh|$), laat ... zitten, vergeet het, ammehoela,
    (me|mij) niet gezien, ben je (gek|mal|belazerd|bedonderd), in je dromen, droom lekker,
    over mijn lijk, ik weiger, (sla|slaan) ... over, de groeten, ^ stop,
    (kap|stop) [ik] (ermee|hiermee), klaar mee, (hou|houd) [toch|maar|eens] op,
    zoek het [maar|lekker] uit, ga [toch] (weg|fietsen), je kan me wat, de (pot op|boom in),
    zonde van mijn tijd, (niks|niets) voor mij, hoeft [van mij|voor mij] niet [meer] $,
    me bedacht, doei, doeg, dahag, tot ziens, houdoe, ajuus, toedeloe, hierbij laten,
    wel (bezwaar|erg|een probleem), iemand anders (lastig*|vervelen|pesten), voor een ander,
    gaat (je|u) (niks|niets|geen), het lef, moet niet gekker, slaat nergens op,
    wil (dit|het) [toch] niet [meer] $, geen goed gevoel,
    (voelt|vind dit|vind het|wordt me) [toch|echt] (te raar|niet goed|niks|niet prettig|maar niks|
      te gek),
    dit (werkt|wordt) (niet|niks), ik geef het op, we stoppen, hou ermee op, hou er mee op,
    wel (wat|iets) beters, mooi geweest, stop [ik] liever, ^ klaar, (vind|is) niet leuk,
    (zo|nu) is het genoeg, genoeg (zo|geweest), meer (krijg je|zeg ik) niet, loop (heen|naar de),
    zie (ervan|er van|hiervan|daarvan) af, lekker zelf, welletjes, schei uit, no way,
    bedank [ik] voor de eer, maak dat de kat, dikke (doei|vinger),
    aan (me|mijn) (hoela|nooit niet), (laat|laten) [we] het (hier|daar) [maar] bij,
    (hou|houd) het voor gezien, pasen en pinksteren, sint juttemis, sintjuttemis, aju, ajuu, salu,
    saluut, adios, toedels, (fijne|prettige) dag, tot nooit, (eet|ga|blijf) [nog] liever,
    mooi niet, ja dag $, ja daag, doe normaal, zet jezelf, trek mijn toestemming, kom op zeg,
    kom nou, laat (me|mij) ... buiten, (net of|alsof) ik tegen, ik stop $,
    (pas ik|ik pas) (voor|ervoor|hiervoor|daarvoor|bedankt|sorry|$)`,
};
