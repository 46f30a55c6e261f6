const VERB = `
  (is|zijn|was|heb|hebt|heeft|hebben|kan|kun|kunt|kunnen|moet|moeten|mag|krijg|krijgt|wordt|
    worden|word|gaat|ga|zit|zitten|ligt|betaalt|betalen|verdien|verdient|duurt|begint|kom|komt|
    komen|zou|doen|doe|gebeurt|houdt|bel|belt|bellen|zoeken|staat|schuift|geldt|werkt|moest|mogen|
    zullen|zal|zouden|krijgen|bieden|biedt|gaan|blijft|blijven|wisselen|wisselt|regelen|regelt|
    bewaren|bewaart|kijkt|leest|vragen|zoekt|geven|geeft|rijdt|liggen|hoort|bedoel|bedoelt|telt|
    ben|bent)`;
const SUBJECT = '(ik|je|jij|u|jullie|we|ze|het|dat|dit|er|de|die|mijn|daar|t)';

export const DUTCH_QUESTIONS = {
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
    kost (dit|dat|het), (tellen|telt|gelden|geldt) _ [_] (mee|als|ook), (worden|wordt|zijn) *en _,
    wat (gebeurt|als), wie (krijgt|ziet|hoort|leest|luistert|beslist|betaalt), waar ergens,
    hoe (zit|kom*), (wil|wilt|willen|werken|werk|rijden|beginnen|start) (je|u|jullie|ze|we),
    is (parkeren|vervoer|ervaring|reistijd|overwerk|lunch) _`,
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
      jullie|het bedrijf|de werkgever|de klant),
    ^ _ (wordt|worden) (betaald|vergoed) $, hoeveel is (dat|het) $`,
  rhetoricalQuestion: `
    (kan|mag|lukt) (dat|dit) [wel] $,
    is (dat|dit) [wel] (goed|oke|genoeg|mogelijk|een probleem|te _) $,
    wat (zal|moet|kan) ik zeggen, hoe (moet|zal) ik, wat is het [vandaag] (#|$), weet je $,
    (kan|moet|heb|zou) ik [nog|nu|zo|echt] (niet (zeggen|weten|$)|even),
    (is|gaat) (het|dat) (niet|wel) $, zullen we zeggen,
    moet ik ... (overleggen|kijken|bespreken|opzeggen|navragen|nakijken|uitzoeken|nadenken),
    (is|kan|mag|zou|lukt) ([de] #|*dag|volgende|morgen|een uur|een half) ... (goed|oke|genoeg|
      mogelijk|kunnen|ook|te _|redelijk) $,
    (kan|mag) (#|*dag|morgen) [uur] $, ^ (wil|kan|doe|mag) ik (wel|best), of (zo|zoiets) $,
    (wat|hoeveel) is dat #,
    ^ [een|de] (opgenomen|opname|opnemen) (geen probleem|prima|is goed|dat is|oke)`,
  questionWord: `
    wat, waar, waarheen, waarnaartoe, welke, welk, wie, waarom, hoe, hoeveel, ze, jullie`,
  questionHint: `
    ^ ${VERB}, _ of _`,
  learnerQuestion: '^ (wat|waar|hoe|wanneer) (je|jij|u|jullie|ik)',
  echo: '^ [sorry] (wat|he|huh|sorry) [sorry] $',
  callerReference: `
    (ben|bent|besta|bestaat) (je|jij|u), (is|was) (dit|dat|het),
    (praat|spreek|bel|zit|heb|word|klets|hoor|sta|ben) ik, (je|jij|u) (bent|klinkt), dit is,
    dat ik`,
  nature: `
    (ben|bent|besta|bestaat) (je|jij|u) echt, echte, levend*, persoon, nep, (een|zon) opname,
    stem, live`,
  jobTerm: `
    *loon, salaris, betaal*, verdien*, geld, contract, baan, vacature, functie, bedrijf, locatie,
    adres, parke*, *vergoeding, vergoed, reiskosten, *toeslag*, huisvesting, opleiding,
    werkkleding, overuren, pensioen, sollicitatie*, *baan, *vacature, *contract`,
  recordingQuestion: `
    ^ [_] (wordt (dit|het) [gesprek]|word ik) [nu|echt] opgenomen,
    ^ [_] (neem je|neemt u) dit [gesprek] op`,
  durationQuestion: '(hoe lang|hoelang) (duurt|gaat) (dit|het|dat) [gesprek] [nog] [duren] $',
  purposeQuestion: `
    waar (gaat|ging) (het|dit) over, waarover (gaat|belt|bel),
    (waarom|waarvoor) (bel|belt|bellen), waar (bel|belt) (je|u) (voor|over),
    (gaat|is) (dit|het) (over|naar aanleiding|vanwege)`,
};
