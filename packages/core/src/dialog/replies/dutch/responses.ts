import { HUMAN, MACHINE } from './wordClasses';

const FINE = '(goed|prima|oke|ok|okay|best|akkoord|top|in orde|uitstekend)';
const INVITATION = `
  (ga|gaat) [u] [gerust|maar] (je|uw) gang,
  (vraag|vraagt|begin|begint|zeg|zegt|vertel|vertelt|kom|komt|stel|stelt|toe|start|roep|probeer)
    [u] [het|ze|je vragen|uw vragen] (maar|gerust|raak),
  (brand|brandt) [u] [maar] los, shoot, laat maar (horen|komen), vooruit, ik luister,
  laten we (beginnen|het doen|het proberen|maar), wat (wil|wilt) (je|u) weten,
  (zeg|zegt u|vertel|vertelt u) [het] eens, ga ervoor, barst los, vraag [maar] wat (je|u),
  (gooi|schiet|knal|steek|spreek|praat|vuur|laat (ze|die vragen)) [ze|het] maar,
  doe (je|uw) (ding|best), laat (horen|komen), (stel|stelt u) (je|uw|de|die) (vraag|vragen),
  (ga|gaat) [u] [gerust|maar] (verder|door|van start|los), begint u,
  (steekt u|steek) [maar] van wal, gaan met die banaan,
  (je|u) (mag|kan|kunt) (beginnen|vragen|starten), hup, hop, huppakee, daar gaan we, aan de slag,
  (ga|gaat u) maar $, laten we ... (wagen|gokken|starten|van start), moet (je|u) doen $,
  kom op (met|dan|maar|$),
  (doe|doet) [u] [het] (maar|gerust) ($|ja|ik|het|dat|als|maar|want|snel|kort|voort|(je|uw)
    (vragen|ding)|vragen|meneer|mevrouw|jongen|kind|he),
  dus ja $, doe maar op`;

export const DUTCH_RESPONSES = {
  acceptance: `
    geen [enkel] (probleem|problemen|bezwaar|bezwaren|punt|moeite|haast|geheimen|stress),
    niet [zo] erg $, (vind|is) ... niet erg, waarom niet,
    maakt [me|mij] [echt|helemaal|verder|ook] (niet|niks|niets) [veel] uit,
    (stoort|boeit|deert) [me|mij] niet, kan (me|mij) (niet|niks) schelen, kan geen kwaad,
    (niks|niets) (op tegen|tegen|mis mee|te verbergen|te doen|beters|anders te doen|te verliezen),
    niet (druk|bezig), (zit|lig) [ik] [er|daar] niet (mee|wakker), zeg [ik] geen nee,
    nog nooit ... (gepraat|gesproken|gedaan|gehad|meegemaakt|gebeld),
    nederlands [is] niet [zo|heel] (goed|best|perfect), niet [al] [te|zo] lang [duurt],
    (ai|robot|mens) of niet, (zou niet weten|zie niet in) waarom niet,
    (zie|heb) [er] geen (kwaad|reden), wie ben ik om nee te zeggen, (me|mij) om het even,
    niet (moeilijk|bang), geen (enkele moeite|verschil), niet (vervelend|bezwaarlijk),
    ga nergens heen, (maakt|boeit) [me|mij] niet [uit] (dat|of) (je|u|het|dit) [een] _ (bent|is),
    geen probleem mee, kan niet slechter,
    (niks|niets) (gepland|omhanden|om handen|op de planning),
    geen (plannen|ramp|zorgen|last|probleempje), niet aan het (rijden|werk),
    niet (dood|minder|slechter) van, (voor|van) mij niet gelaten,
    baat het niet [dan] schaadt het niet, niet geschoten [is] altijd mis,
    hoef nergens (heen|naartoe), niet (verkeerd|gek|onaardig) $,
    hoef* [er|ik|voor mij] (geen|niet per se een) [echt|echte] ${HUMAN},
    geen [echt|echte] ${HUMAN} nodig,
    mens of ${MACHINE} ... (maakt|boeit|worst|om het even|prima|allebei),
    ${MACHINE} of mens ... (maakt|boeit|worst|om het even|prima|allebei),
    niet [zo] veel te (vertellen|doen|melden), hoeft niet terug te bellen, worst wezen,
    niet (slecht|gek) voor,
    (rij|rijd|aan het rijden|in de auto) ... (handsfree|carkit|speaker|geparkeerd|stil),
    (niks|niets) (belangrijks|bijzonders|spannends|dringends), doe [nu] (niks|niets) $,
    ^ (ja|prima|oke|goed) al _ ik (over|om|tot|maar) # [minu*|uur],
    zie (het|de) (probleem|bezwaar) niet, (schrikt|houdt) (me|mij) niet (af|tegen),
    (hindert|deert|stoort) niet, of (je|u) [een] _ bent of niet (vraag|maakt|begin|ga|kom),
    geen [enkel] (probleem|bezwaar) ook niet, niet te (moeilijk*|veel|persoonlijk*|ingewikkeld),
    waarom zou (dat|ik|het) niet, ik bijt niet, (je|u) stoort [me|mij] niet,
    ^ of (je|u) [een] _ bent of niet _`,
  agreeingNo: `
    ^ ja nee [dat] [is] (${FINE}|tuurlijk|natuurlijk|zeker|absoluut), ^ [ja] nee [dat] klopt,
    ^ [ja] nee [dat] [is] (${FINE}|geen probleem|geen bezwaar|tuurlijk|natuurlijk) (vraag maar|ga
      je gang|kom maar|begin maar|zeg het maar),
    ^ nee (hoor|joh) [dat] [is|vind ik] (geen (probleem|bezwaar|punt)|niet erg),
    ^ nee [dat] (vind ik|is) (niet (erg|vervelend|bezwaarlijk)|geen (probleem|bezwaar|punt)),
    ^ nee [nee] (ga je gang|gaat u uw gang|vraag maar|kom maar op|begin maar) $,
    ^ nee [hoor|joh] geen (probleem|bezwaar|punt), ^ nee [dat] vind ik ${FINE}`,
  leadingNo: '^ nee [nee]',
  doubt: 'weet [ik] [het] [nog|eigenlijk] niet, geen idee, niet zeker, over nadenken',
  negation: 'nee, neen, neu, nope, no, niet, geen, nooit, niks, niets, nergens, niemand, noch',
  denial: `
    ^ [sorry|ja|oke] (nee|neen), (nee|niet) $,
    niet (met|tegen|aan|voor|door|nu|vandaag|als|zolang),
    (wil*|hoef*|mag|praat|spreek|doe|vertrouw|hou|houd|vind|zeg|vertel|geef|liever|nu) ... (niet|
      geen|niks|niets|nooit),
    (niet|geen) ... (zin|interesse|behoefte|toestemming|akkoord|tijd|goed|oke|prettig|praten|
      spreken|mee),
    geen (robot*|bot*|ai|computer*|machine*|opname*)`,
  contrast: `
    maar (ik|dat|dit|die|het|de|niet|geen|met|dan|een (mens|robot|computer|ai)|zonder|wel|alleen|
      goed|vooruit|oke|ok|prima|doe|vraag|ga|toe|kom),
    echter, behalve, maar (ach|ja|eigenlijk|nou), maar (begin|zeg|stel|vertel), maar nee`,

  invitation: INVITATION,
  permission: `
    ${INVITATION}, schiet [maar] op, (een en al|ben) oor,
    (dat|het|van mij) (mag|kan) ($|je|u|het|dat|wel|best|zeker|gerust|altijd|ja|ik|als|maar|
      natuurlijk|prima|nu),
    mag (wel|hoor|best|gerust|zeker), ^ [ja] mag $,
    (je|u) mag [me|mij] (alles|ze|het|dat|je vragen|uw vragen|wat|gerust|best|opnemen|van mij|
      hoor|$),
    (is|vind ik|vind het|lijkt me|klinkt|mij) [helemaal|wel|allemaal|ook|hartstikke] ${FINE},
    helemaal ${FINE},
    (heb|heb ik) [nu|wel] [wel] [even|alle] (tijd|een (paar|momentje|minuutje)|# minu*),
    heb wel even, akkoord, (geef|hebt|heeft) [mijn|de] toestemming, ja graag, met plezier,
    komt goed uit, (hou|houd|houdt) [u] het [wel|maar] kort, als het (kort|snel|moet),
    als het maar (kort|snel), klaar voor, heb [wel] (even|eventjes|effe) $, ^ [ja|nou|oke] vertel,
    moet kunnen, lijkt me leuk, waarmee kan ik, ik doe mee, ik werk mee, neem gerust op,
    kan (wel|hoor|prima), schikt [wel|prima] $, kan ik mee leven, zal wel (kunnen|mogen|lukken),
    laat maar zien, komt [nu] [wel] uit, heb maar # minu*, ik kan [wel] even,
    (zolang|als) het (er maar een paar|bij een paar|snel gaat), ben ik (oke|ok|akkoord) mee,
    als (je|u) opschiet, wat mij betreft wel, liever met een (bot|robot|ai|computer),
    toestemming verleend, groen licht, (heel|erg) graag,
    ben (benieuwd|er klaar|van de partij|beschikbaar $), als (het|dat) helpt,
    als (je|u) (dat|het) (wil|wilt) $, voor mij [is] [het] ${FINE}, (het|dat) (past|schikt|lukt),
    zal wel gaan, (je|u) (hebt|heeft|krijgt) (# minu*|mijn (aandacht|zegen)),
    omdat (jij|u) het (bent|is), van mij wel, doen we $, wat (heb je|heeft u) voor (me|mij),
    mag ook $, hebben we (dat|het) [maar|weer] gehad, lijkt me wel,
    (ben|sta) [er|daar] (voor in|open voor|voor open), sta tot (je|uw) beschikking,
    zeeen van tijd, tijd (zat|genoeg), kan (ik|er) (mee|wel) (door|af),
    ik wil [best|wel|graag] (meewerken|meedoen|antwoorden|helpen), moet (dan|het) maar,
    is (chill|cool|top), van mijn kant ${FINE}, mits het (kort|snel), ik kan [wel] praten,
    heb maar tot, ^ ja [meneer|mevrouw] ik ben klaar $, vind alles ${FINE},
    sta (ervoor|daarvoor|hiervoor) open, komt [wel|nu] (mooi|prima|perfect) uit,
    als het maar een paar, zeg [ik] ja, geef (je|u) [mijn] toestemming, in de haak,
    moet [wel] lukken, mag altijd, altijd tijd, ben het ermee eens, (het|dat) moet maar,
    (goede|juiste|perfecte) moment, speel [wel] mee`,
  affirmation: `
    ja, jawel, jazeker, jahoor, jaja, jep, jup, yes, joa, oke, ok, okay, okee, okido, prima, goed,
    best, zeker, natuurlijk, tuurlijk, uiteraard, absoluut, graag, top, vanzelfsprekend, mhm,
    uhhuh, zekers, sure, in orde, uitstekend, welja, sowieso, jawohl, vooruit, okidoki, jazekers,
    ca va, allicht, welzeker, jaa, jao, joe, jo, oki, deal, zeker weten, gerust, mja, mmhm, jaah,
    jazekertje, okeej, okie, # procent, ik (denk|geloof) (het wel|van wel), super, perfect,
    geweldig, dik in orde, dolgraag, vanzelf, afgesproken, denk (het|van) wel`,
  firmAffirmation: `
    ja hoor, ja $, jazeker, jawel, natuurlijk, tuurlijk, uiteraard, prima, zeker, ^ [is] goed,
    absoluut, graag, ^ best, sowieso`,
  remarkStart: `
    ^ (ik|het|dat|nu|we|ze|er|de|mijn|(je|u) (treft|klinkt|belt)|zolang|alles|altijd|klinkt|even|
      scheelt|beter dan|heb|zit|ben)`,
  affirmedRemark: `
    ^ [ja|oke] (ja|jazeker|jawel|natuurlijk|tuurlijk|prima|zeker) ik (ben|heb|zit|sta|was|kan|had|
      zoek)`,
  courtesy: `
    ik, ben, is, het, dat, dit, dan, nou, nu, o, oh, ah, hoor, joh, wel, maar, even, alsjeblieft,
    alstublieft, dank*, bedankt, hallo, hoi, he, goedemorgen, goedemiddag, meneer, mevrouw, je, u,
    een, de, paar, vragen, vraag, snel, kort, gewoon, helemaal, kan, mag, leuk, grappig,
    interessant, gezellig, apart, wat, ha, haha, ai, robot, en, zeg, weten, klopt, inderdaad,
    sorry, heel, toch, man, fijn, belt, eerste keer,
    mijn nederlands is ... (langzaam|slecht|beetje),
    (verwachtte|wachtte op|zat te wachten op) (je|uw|dit|jullie) (telefoontje|belletje), jongeman,
    jongedame, eerste, ach, allez, schat $, kerel, maat, joe, hoor, boeien, zo, door, dus,
    eigenlijk, zelfs, vlot, vlug, rap, awel, allee, amai, goh, hè, juffrouw, computer, eventjes,
    beetje, ook, eens, af, zeker, # minu*, minuutje, heb, hebt, heeft, tijd, hier, er, met, we,
    op, voor, mij, me, mijn, vandaag, helpen, vast, te pakken, de goede, knap, modern, nieuw, die,
    kind, al, nog, vraagjes, jongen, meid, meisje, vriend, baas, de luxe, jong, lieverd, broer,
    gast, wicht, raak`,
  willingness: `
    ik kan [wel|nu] [even] (praten|bellen), (heb|zit in mijn) [net|toch|nu] pauze,
    (ben|zit) [toch|gewoon|nu] thuis, (zit|sta|lig|ben) toch, verwachtte, hoopte, te wachten,
    benieuwd, nieuwsgierig, blij, (zoek|wil|aan) [graag] [een] (werk|baan), helpt, makkelijk*,
    handig, sneller, (lijkt me|wat|wel) (leuk|grappig|interessant|modern), spannend,
    ik (begrijp|snap) het, wilde ... bellen, dat (je|u|jullie) (zou|zouden) bellen,
    (wacht|wachtte) ... (telefoontje|belletje), daarvoor (heb|ben) ik`,
  reluctance: `
    liever, liefst, voorkeur, geen [grote] fan,
    niet [zo] (dol|gek|leuk|fijn|prettig|ideaal|gewend|van), raar, vreemd, gek, apart, wennen,
    (niet|weinig) ... (lang|tijd), had ... (verwacht|gehoopt), verwachtte,
    (wou|wilde) [eerst|eigenlijk|net] ... (zeggen|ophangen|weigeren), beetje (eng|onpersoonlijk),
    over # ... (afspraak|vergadering|weg|bus|trein), ik (rij|rijd|zit in de auto|ben aan het _),
    eerst (dacht|wou|wilde), (dacht|wou|wilde) eerst, normaal [gesproken]`,
  inclusion: `
    ook, inclusief, en al, ^ [een] ${MACHINE} $`,
  departure: `
    ergens anders, elders, (ander|andere) (bureau|uitzendbureau), weg jij, dat was het,
    ik wacht wel, (toch|evengoed) bedankt, (is|was) [al|wel] goed zo $, zo is het [wel] goed,
    dag $, ook dat nog, blokkeer*, klacht, (niks|niets) tegen (jou|u), wel best zo $`,
  complaint: `
    (heb|had) ... (gevraagd|doorgegeven|aangegeven), (heb|had) ... al ... gezegd,
    # keer (vandaag|deze|al|dat), alweer, eens en voor altijd, dit keer, deze keer,
    nog steeds (gebeld|bellen), (bellen jullie|belt u) nog steeds`,
  reservation: `
    liever, liefst, voorkeur, in plaats, tenzij, mits, alleen (als|met|wanneer), misschien,
    hangt ... af, ligt eraan, twijfel*, stop, stoppen, mail*, email, app, appje, whatsapp, sms,
    schriftelijk, oplicht*, spam*, advocaat, politie, ja dag, ja daag, (een|aan een) ander,
    ^ [nou] ja maar $, ^ nou ja $, ^ ja (hallo|hoi) $,
    ^ (geweldig|super|perfect|top) [weer] een ${MACHINE},
    (om|rond|tegen|na) (half|# uur|enen|tweeen|drieen|vieren|vijven|zessen|zevenen|achten),
    en ik ben (de|sinterklaas), zonder, op ... na $, afgezien van, een probleem, vergeten $,
    aan je _ $, ^ [ja] hallo zeg, dat zal wel $, verwijder*, wis, wissen, gewist, *schrap*, eruit,
    eraf, op [een] voorwaarde, zodra, voor (anderen|sommigen|de jeugd|jongeren), onder vier ogen,
    zwijg*, (hou|houd) mijn mond, (tegen|met|aan) (jezelf|uzelf|de muur|de kat), jij (vindt|denkt)`,

  identityConfirmation: `
    (daar|die) (spreek|spreekt) (je|u) mee, daarmee, spreekt u mee, spreek je mee,
    (dat|die) ben ik, ik ben het, klopt, inderdaad, in eigen persoon, aan de lijn, correct,
    de enige echte`,
  readBackConfirmation: `
    klopt, correct, juist, precies, inderdaad, exact, dat is het, zo is het, helemaal`,
  nothingToChange: `
    ^ [nee] (niks|niets),
    (niks|niets) (aan te passen|te veranderen|aanpassen|veranderen|toe te voegen),
    geen (wijzigingen|aanpassingen),
    ^ [nee] [laat maar] [het|alles] (klopt|is) (toch|eigenlijk) [wel] [goed] $,
    ^ [nee] laat maar $, (niks|niets) op aan te merken, verder (niks|niets)`,
  correction: `
    fout*, verkeerd*, onjuist, eigenlijk, verander*, aanpassen, wijzig*, maak er,
    ik (zei|bedoel|bedoelde), moet ... zijn, in plaats, bijna, behalve, alleen, toch (liever|maar)`,
};
