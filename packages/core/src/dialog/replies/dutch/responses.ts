const VERB = `
  (is|zijn|was|heb|hebt|heeft|hebben|kan|kun|kunt|kunnen|moet|moeten|mag|krijg|krijgt|wordt|
    worden|word|gaat|ga|zit|zitten|ligt|betaalt|betalen|verdien|verdient|duurt|begint|kom|komt|
    komen|zou|doen|doe|gebeurt|houdt|bel|belt|bellen|zoeken|staat|schuift|geldt|werkt)`;
const SUBJECT = '(ik|je|jij|u|jullie|we|ze|het|dat|dit|er|de|die|mijn|daar|t)';
const FINE = '(goed|prima|oke|ok|okay|best|akkoord|top|in orde|uitstekend)';

export const DUTCH_RESPONSES = {
  acceptance: `
    geen [enkel] (probleem|problemen|bezwaar|bezwaren|punt|moeite|haast|geheimen|stress),
    niet [zo] erg $, (vind|is) ... niet erg, waarom [ook|eigenlijk] niet,
    maakt [me|mij] [echt|helemaal|verder|ook] (niet|niks|niets) [veel] uit,
    (stoort|boeit|deert) [me|mij] niet, kan (me|mij) (niet|niks) schelen, kan geen kwaad,
    (niks|niets) (op tegen|tegen|mis mee|te verbergen|te doen|beters|anders te doen|te verliezen),
    niet (druk|bezig), (zit|lig) [ik] [er|daar] niet (mee|wakker), zeg [ik] geen nee,
    nog nooit ... (gepraat|gesproken|gedaan|gehad|meegemaakt|gebeld),
    nederlands [is] niet [zo|heel] (goed|best|perfect), niet [al] [te|zo] lang [duurt],
    (ai|robot|mens) of niet, (zou niet weten|zie niet in) waarom niet,
    (zie|heb) [er] geen (kwaad|reden), wie ben ik om nee te zeggen, (me|mij) om het even,
    niet (moeilijk|bang), geen (enkele moeite|verschil), niet (vervelend|bezwaarlijk),
    ga nergens heen,
    (mens|robot|computer|ai|machine) of (mens|robot|computer|ai|machine) [dat|het] (maakt|is mij|
      boeit),
    (maakt|boeit) [me|mij] niet [uit] (dat|of) (je|u|het|dit) [een] _ (bent|is),
    ook niet (tegen|met) (de opname|het opnemen|ai), geen probleem mee, kan niet slechter,
    (mens|robot|computer|ai|machine) of (mens|robot|computer|ai|machine) (mij|alles|allebei)`,
  agreeingNo: `
    ^ ja nee [dat] [is] [helemaal] (${FINE}|tuurlijk $|natuurlijk $),
    ^ [ja] nee [hoor] [dat] klopt,
    ^ [ja] nee [hoor|joh] [dat] [is] [helemaal] (${FINE}|geen probleem|geen bezwaar|tuurlijk|
      natuurlijk) [hoor] (vraag maar|ga je gang|kom maar|begin maar|zeg het maar),
    ^ nee (hoor|joh) [dat] [is|vind ik] [helemaal] (geen (probleem|bezwaar|punt)|niet erg),
    ^ nee [hoor|joh] [dat] (vind ik|is) [helemaal] (niet (erg|vervelend|bezwaarlijk)|geen
      (probleem|bezwaar|punt))`,
  doubt: 'weet [ik] [het] [nog|eigenlijk] niet, geen idee, niet zeker, over nadenken',
  negation: 'nee, neen, neu, nope, no, niet, geen, nooit, niks, niets, nergens, niemand, noch',
  contrast: `
    maar (ik|dat|dit|die|het|de|niet|geen|met|dan|een|zonder|wel|alleen|goed|vooruit|oke|ok|prima|
      doe|vraag|ga|toe|kom),
    echter, behalve, maar (ach|ja|eigenlijk|nou)`,

  permission: `
    (ga|gaat) [u] [gerust|maar] (je|uw) gang,
    (vraag|vraagt|doe|doet|begin|begint|zeg|zegt|vertel|vertelt|kom|komt|stel|stelt|ga|gaat|toe|
      start|roep|probeer) [u] [het|ze|je vragen|uw vragen] (maar|gerust|raak),
    (brand|brandt) [u] [maar] los, steek [maar] van wal, schiet [maar] op, shoot,
    laat maar (horen|komen), kom op met, vooruit, ga (door|verder), ik luister,
    (een en al|ben) oor, (dat|het|van mij) (mag|kan), mag (wel|hoor|best|gerust|zeker),
    ^ [ja] mag $, (je|u) mag,
    (is|vind ik|vind het|lijkt me|klinkt|mij) [helemaal|wel|allemaal|ook|hartstikke] ${FINE},
    helemaal ${FINE},
    (heb|heb ik) [nu|wel] [wel] [even|alle] (tijd|een (paar|momentje|minuutje)|# minu*),
    heb wel even, akkoord, (geef|hebt|heeft) [mijn] toestemming, ja graag, met plezier,
    komt goed uit, (hou|houd|houdt) [u] het [wel|maar] kort, als het (kort|snel|moet),
    als het maar (kort|snel), laten we (beginnen|het doen|het proberen|maar), klaar voor,
    wat (wil|wilt) (je|u) weten, heb [wel] (even|eventjes|effe) $,
    (zeg|zegt u|vertel|vertelt u) [het] eens, ^ [ja|nou|oke] vertel, moet kunnen, lijkt me leuk,
    ga ervoor, kom maar door, barst los, vuur maar, waarmee kan ik, ik doe mee, ik werk mee,
    neem gerust op, kan (wel|hoor|prima), schikt [wel|prima] $, kan ik mee leven,
    vraag [maar] wat (je|u), vraag nou maar, zal wel (kunnen|mogen|lukken), laat maar zien,
    komt [nu] [wel] uit, heb maar # minu*, ik kan [wel] even,
    (zolang|als) het (er maar een paar|bij een paar|snel gaat), ben ik (oke|ok|akkoord) mee,
    als (je|u) opschiet, wat mij betreft wel, hebben we het maar gehad,
    liever met een (bot|robot|ai|computer), doe maar voort, zeg maar eens, ga gerust verder,
    doe (ook|toch|dan) maar`,
  affirmation: `
    ja, jawel, jazeker, jahoor, jaja, jep, jup, yes, joa, oke, ok, okay, okee, okido, prima, goed,
    best, zeker, natuurlijk, tuurlijk, uiteraard, absoluut, graag, top, vanzelfsprekend, mhm,
    uhhuh, zekers, sure, in orde, uitstekend, welja, sowieso, jawohl, vooruit, okidoki, jazekers,
    ca va`,
  firmAffirmation: `
    ja hoor, ja $, jazeker, jawel, natuurlijk, tuurlijk, uiteraard, prima, zeker, goed, absoluut`,
  remarkStart: '^ (ik|het|dat|nu|we)',
  courtesy: `
    ik, ben, is, het, dat, dit, dan, nou, nu, o, oh, ah, hoor, joh, wel, maar, even, alsjeblieft,
    alstublieft, dank*, bedankt, hallo, hoi, he, goedemorgen, goedemiddag, meneer, mevrouw, je, u,
    een, de, paar, vragen, vraag, snel, kort, gewoon, helemaal, kan, mag, leuk, grappig,
    interessant, gezellig, apart, wat, ha, haha, ai, robot, en, zeg, weten, klopt, inderdaad,
    sorry, heel, toch, man, fijn, belt, eerste keer,
    mijn nederlands is ... (langzaam|slecht|beetje),
    (verwachtte|wachtte op|zat te wachten op) (je|uw|dit|jullie) (telefoontje|belletje), jongeman,
    jongedame, eerste, ach, allez, schat $, kerel, maat, joe, hoor, boeien, zo, door, dus,
    eigenlijk`,
  willingness: `
    ik kan [wel|nu] [even] (praten|bellen), (heb|zit in mijn) [net|toch|nu] pauze,
    (ben|zit) [toch|gewoon|nu] thuis, (zit|sta|lig|ben) toch, verwachtte, hoopte, te wachten,
    benieuwd, nieuwsgierig, blij, (zoek|wil|aan) [graag] [een] (werk|baan), helpt, makkelijk*,
    handig, sneller, (lijkt me|wat|wel) (leuk|grappig|interessant|modern), spannend,
    ik (begrijp|snap) het, wilde ... bellen`,
  reluctance: `
    liever, liefst, voorkeur, geen [grote] fan,
    niet [zo] (dol|gek|leuk|fijn|prettig|ideaal|gewend|van), raar, vreemd, gek, apart, wennen,
    (niet|weinig) ... (lang|tijd), had ... (verwacht|gehoopt), verwachtte,
    (wou|wilde) [eerst|eigenlijk|net] ... (zeggen|ophangen|weigeren)`,
  reservation: `
    liever, liefst, voorkeur, in plaats, tenzij, mits, alleen (als|met|wanneer), misschien,
    hangt ... af, ligt eraan, twijfel*, stop, stoppen, verwijder*, ophangen, persoon, mensen,
    iemand, mail*, email, app, appje, whatsapp, sms, schriftelijk, oplicht*, spam*, advocaat,
    politie, morgen, vanavond, volgende week, haat, hekel, weiger, zonder mij, ja dag, ja daag,
    (een|aan een) ander, ^ [nou] ja maar $, ^ nou ja $, ^ ja (hallo|hoi) $`,

  identityConfirmation: `
    (daar|die) (spreek|spreekt) (je|u) mee, daarmee, spreekt u mee, spreek je mee,
    (dat|die) ben ik, ik ben het, klopt, inderdaad, in eigen persoon, aan de lijn, correct,
    de enige echte`,
  readBackConfirmation: `
    klopt, correct, juist, precies, inderdaad, exact, dat is het, zo is het, helemaal`,
  nothingToChange: `
    ^ [nee] (niks|niets),
    (niks|niets) (aan te passen|te veranderen|aanpassen|veranderen|toe te voegen),
    geen (wijzigingen|aanpassingen)`,
  correction: `
    fout*, verkeerd*, onjuist, eigenlijk, verander*, aanpassen, wijzig*, maak er,
    ik (zei|bedoel|bedoelde), moet ... zijn, in plaats, bijna, behalve, alleen, toch (liever|maar)`,

  leadIn: `
    en, maar, dus, nou, o, oh, oke, ok, ja, nee, sorry, wacht, even, zeg, eerst, he, hoi, hallo,
    trouwens, eigenlijk, [een] [korte] (vraag|vraagje), nog, luister,
    voordat (ik antwoord [geef]|we (beginnen|verdergaan)), [dat] (hangt ervan af|ligt eraan)`,
  questionStart: `
    ${VERB} ${SUBJECT},
    (is|zijn|wordt|worden) _ [_] (vergoed|betaald|verplicht|nodig|mogelijk|geregeld|inbegrepen),
    [om|over|voor|bij] (welke|welk|wat voor) (vacature|baan|functie|werk|bedrijf|soort|
      sollicitatie|locatie|diensten),
    waarom, hoezo, (rijdt|stopt|bestaat|valt|klopt|telt|vergoedt|maakt|scheelt) (daar|er|dat|de),
    kost (dit|dat|het), (tellen|telt|gelden|geldt) _ [_] (mee|als|ook)`,
  question: `
    (wat|waar|wanneer|waarom|waarover|waarvoor|hoe|hoeveel|hoelang|wie) [precies|lang|ver|snel|
      vaak|laat] ${VERB} ${SUBJECT},
    (welke|welk|hoeveel|wat voor) [soort] _ ${VERB} ${SUBJECT},
    (kun|kunt|kan) (je|u) [me|mij] ... (vertellen|uitleggen),
    weet (je|u) [ook|al|misschien] (of|waar|wanneer|hoe|hoeveel|wat (het|de|ik)),
    (hebben|betalen|vergoeden|bieden|regelen) jullie,
    wil ... weten (wat|waar|wanneer|of|hoe|hoeveel|welke|om), (vroeg|vraag) me af,
    benieuwd (wat (het|ik)|waar|of ik|hoeveel|naar het (salaris|*loon)),
    mag ik [iets|wat|even] vragen, ik heb [nog|eerst] een (vraag|vraagje),
    (bedrijf|jullie|ze) (geeft|betaalt|heeft|geven|betalen) ... of (niet|nee) $, wanneer hoor ik,
    (wat|waar|wanneer|hoeveel) (wil|willen|verwacht|verwachten|vragen|zoekt|bieden|biedt) (ze|
      jullie|het bedrijf|de werkgever|de klant)`,
  rhetoricalQuestion: `
    (is|kan|mag|lukt) (dat|dit) [ook|wel] [goed|oke|genoeg|mogelijk|een probleem|te _] $,
    wat (zal|moet|kan) ik zeggen, hoe (moet|zal) ik, wat is het [vandaag] (#|$), weet je $,
    (kan|moet|heb|zou) ik [nog|nu|zo|echt] (niet (zeggen|weten|$)|even),
    (is|gaat) (het|dat) (niet|wel) $, zullen we zeggen,
    moet ik ... (overleggen|kijken|bespreken|opzeggen|navragen|nakijken|uitzoeken|nadenken)`,
  questionWord: 'wat, waar, waarheen, waarnaartoe, welke, welk, wie, waarom, hoe, hoeveel',
  echo: '^ [sorry] (wat|he|huh|sorry) [sorry] $',
  jobTerm: `
    *loon, salaris, betaal*, verdien*, geld, contract, baan, vacature, functie, bedrijf, locatie,
    adres, parke*, *vergoeding, vergoed, reiskosten, *toeslag*, huisvesting, opleiding,
    werkkleding, overuren, pensioen, sollicitatie*, *baan, *vacature, *contract`,
  recordingQuestion: `
    ^ [_] (wordt (dit|het) [gesprek]|word ik) [nu|echt] opgenomen,
    ^ [_] (neem je|neemt u) dit [gesprek] op`,
  purposeQuestion: `
    waar (gaat|ging) (het|dit) over, waarover (gaat|belt|bel),
    (waarom|waarvoor) (bel|belt|bellen), waar (bel|belt) (je|u) (voor|over)`,

  answerTerm: `
    beschikbaar*, start*, begin*, opzeg*, contract, fulltime, parttime, voltijd*, deeltijd*,
    flexibel, altijd, overal, weekend*, doordeweeks*, *dienst, *diensten, ploegen,
    (elke|iedere) dag, alle dagen, ver, afstand, reis*, reizen, dichtbij, buurt, fiets*, trein,
    bus, ov, hangt ... af, ligt eraan, baan, (ander|al) werk, (ergens|iets) anders, zoek, zoveel,
    zo veel, weet [ik] [het] [nog] niet, geen idee, examen*, tentamen*, vakantie, uren, file*`,
  workingDays: `
    *dag, *dagen, weekenden, doordeweeks*, *ochtend*, *middag*, *avond*, nacht*, *dienst*,
    ploegen*, altijd, alleen`,
  flexibility: `
    flexibel, alle, allemaal, alles, altijd, dag, dagen, wanneer dan ook, geen voorkeur`,
  unavailability: `
    niet (meer|langer) (beschikbaar|op zoek), zoek (niet|niks|geen werk) meer, niet beschikbaar $,
    ^ [nee] niet meer $, (al|inmiddels) (een baan|werk|een andere baan|ander werk|iets anders),
    (baan|werk|iets|iets anders) gevonden, ergens anders (getekend|begonnen|aangenomen)`,

  work: 'soort (werk|baan), gewenst* werk, het werk, de (baan|functie)',
  experience: '*ervaring',
  licences: '*rijbewij*, *certifica*, diploma*, vca',
  availability: 'start*, *datum, beschikbaar*, begin*',
  days: '*dag, *dagen, weekend*',
  hours: 'uur, uren',
  transport: '*vervoer, auto, fiets, bus, trein, scooter, ov',
  travel: 'reis*, reizen, minuten, afstand',
};
