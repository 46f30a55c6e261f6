import { HUMAN, RELATIVE } from './wordClasses';

export const DUTCH_SUBJECTS = {
  contact: `
    bel, belt, bellen, gebeld, gebel, opbellen, belletje*, telefoontje*, contact, contacteren,
    benader*, lastig*, van (jullie|u) [te] horen, berichten, telefoons, telefoneren, opbelt`,
  thisCall: 'dit (telefoontje|belletje), (kan|mag) [ik] [nu|hier] niet (meer|langer) bellen',
  cessation: `
    (niet|geen|niks|niets) ... (meer|langer|in de toekomst), nooit, stop, stopt, stoppen,
    ophouden, ophoudt, kappen, (hou|houd) ... op, verder ... niet, voortaan ... (niet|geen), beu,
    niemand ... (nog|meer), (ben|word|zijn) ... *zat`,
  withdrawal: 'trek ... in, intrekken, ingetrokken, verbied*',
  personalData: `
    mijn [_] (*nummer|*gegevens|profiel|inschrijving|registratie|account|cv|dossier), dit nummer,
    (je|jullie|uw|de|het|die|dat) [_] (*lijst|*bestand|systeem|database|administratie), mijn naam`,
  deletion: `
    verwijder*, wis, wissen, gewist, *schrap*, vernietig*, weggooien, weghalen, gehaald, eruit,
    eraf, annule*, stopzetten, beeindig*, verscheur*, opheffen, opzeggen, deactiv*, archiveren,
    zeg ... op $, (haal|gooi*) ... (uit|van|weg|af|prullenbak), (uit|van) ... (halen|gooien|af $),
    (sluit|sluiten) (mijn|$)`,

  human: `
    persoon, mensen, iemand, collega*, manager, leidinggevende, adviseur, consultant, planner,
    kantoor, vestiging, persoonlijk, meisje, dame, die (mevrouw|meneer|jongen), degene`,
  humanInstead: `
    (geef|stuur|wil|alleen|liever|maar|wel) [me|mij] [alstublieft|alsjeblieft|maar] [met] [een|
      de] (${HUMAN}|mevrouw|meneer),
    ${HUMAN} (graag|alsjeblieft|alstublieft)`,
  preference: `
    liever, liefst, wil, (mag|kan) ik, (kan|kun|kunt) (je|u|uw), alsjeblieft, alstublieft, geef,
    haal, roep, wacht ... (op|tot), ^ laat`,
  otherIdentity: `
    ^ [nee|sorry] [_] (hij|zij|ze|die) (is|heeft|was|zit|woont|werkt),
    (dit|deze|zijn|haar|mijn) [oude|nieuwe] (nummer|telefoon|toestel|gsm), fout*, abuis,
    mijn naam, ik heet, die naam, wie is _ (ik ben|dit is), (uitgekomen|terechtgekomen),
    werktelefoon, zakelijk nummer, (oud|verouderd) nummer, is mijn ${RELATIVE}, verhuisd,
    overleden, geemigreerd, vaste lijn, *school, ^ dit is (de|het|een), ^ _ wie, cijfer*`,
  transfer: `
    roep, roepen, halen, erbij, (geef|geeft) (me|mij|u), doorgeven, aan de (lijn|telefoon),
    spreken, te woord, overnemen, afhandelen, (praat|spreek|praten) met`,
  identityVerb: 'ben, is, ken, kennen, heet, woont, hier, naam, gehoord',
  perception: 'versta*, verstond, hoorde, snap*, begrijp*, begreep, begrepen, volg, volgen',
  callVerb: 'bel, belt, bellen, terugbel*',
  otherCall: `
    (bel|bellen) [ik] (mijn|ze|hem|haar), (mijn _|ze|hem|haar) [nog] bellen,
    (ze|hij|zij) (belt|bellen)`,
  postponement: `
    morgen*, overmorgen, vanavond, vanmiddag, volgende week, maandag*, dinsdag*, woensdag*,
    donderdag*, vrijdag*, zaterdag*, zondag*,
    na (#|enen|tweeen|drieen|vieren|vijven|zessen|zevenen|achten|het werk|het eten|de lunch|
      werktijd),
    (over|geef me|geef mij) (#|een) [paar|half] (minu*|uur*|kwartier*|halfuur*),
    kan (het|dit) wachten, uitstellen, verzetten, (avonds|middags|ochtends), tussen de middag,
    in (de|mijn) pauze, in het weekend`,

  workTerm: `
    computer*, machine*, software, automa*, digita*, programma, appara*, mensen, collega*,
    medewerk*, manager, leidinggevende, chef, baas, planner, operator, receptie, telefonist*,
    adviseur, personeel*, opnemen, opgenomen, band, opslaan, vastleggen,
    (nooit|niet) gesolliciteerd`,
  thisQuestion: `
    dit, dat, hierover, daarover, hiervoor, daarvoor, je, uw, jullie, vraag, ^ sorry,
    persoon nodig, ^ (kan|kun|kunt|mag|zou), alsjeblieft, alstublieft`,
  thisConversation: `
    dit, je, jij, jou, u, jullie, me, mij, alsjeblieft, alstublieft, vertel*, *antwoord*, vragen,
    gesprek, hierover, daarover, echt, echte, (mag|kan) ik,
    (praat|spreek) [ik] (niet|alleen|liever), tegen een, niet (opnemen|opgenomen), spreken,
    wil praten`,

  selfIntroduction: `
    ^ [hoi|hallo|hey|he|yo|hai|goedendag|dag] [je spreekt|u spreekt] met _ [_] [_] (ik|we|wij|
      helaas|sorry),
    ^ (hoi|hallo|hey|he|yo|hai|goedendag|dag) dit is, (hebt|heeft) _ [_] (gebeld|bereikt),
    (telefoon|nummer|toestel) van, (bedankt|leuk|fijn) (voor|dat) ... (bellen|belt), welkom bij,
    ^ (hoi|hallo|hey|yo) _ hier,
    ^ (dit|het|de|uw|deze) [_] (nummer|abonnee|correspondent|persoon|klant)`,
  absence: `
    (bel|bellen) [ik|we|wij] [je|u] ... terug,
    (stuur|stuurt) ... (appje|berichtje|sms*|whatsapp*|mail*), app (me|mij),
    niet (bereikbaar|beschikbaar|aanwezig|thuis|in de buurt), afwezig, waarschijnlijk,
    (probeer|probeert u) het later, (op|met) vakantie, zeg [even] wie je bent, geopend, gesloten,
    (is|zijn) (in gesprek|bezet), niet te bereiken, (app|sms|mail) maar, kan niet opnemen,
    (me|mij|je) gemist, je kent het wel, luister ... af, buiten bereik`,

  name: '<name>',
  namedHuman: `
    (praat|spreek|bespreek|overleg|regel) ... (liever|alleen|wel|zelf) ... met <name>,
    (wil|mag ik|kan ik|liever) ... <name> ... (spreken|praten|bespreken|overleggen),
    (laat|kan|vraag|zou|wil) [de heer|meneer|mevrouw] <name> ... (bellen|belt|terugbellen|
      terugbelt),
    <name> ... (geef|haal|roep|mag ik|kan ik) (hem|haar|die), vraag of <name> ... (belt|terugbelt)`,
  namedHumanHint: `
    wacht [wel] (op|tot) <name>,
    (met|voor|wil|liever) <name> [zelf|graag|alsjeblieft|alstublieft] $,
    <name> ... (spreken|praten|bespreken|overleggen|regelen|doornemen|bellen|belt|terugbellen|
      terugbelt),
    (praat|spreek|bespreek|overleg|regel) ... met <name>, is <name> (er|daar|aanwezig|op kantoor),
    (laat|vraag|(geef|doe) [me|mij] [maar]|mag ik|haal|roep|kan) <name>, waar is <name>,
    (mag|moet) <name>`,
  deniedName: 'ik (ben|heet) (geen|niet) [de|die] <name>, ik ben <name> niet',
  otherName: `
    (ben|heet|is) (geen|niet) <name>, (ben|ken) <name> niet, (wie is|geen) <name>,
    (nee|wie) (u spreekt met|je spreekt met|met|dit is|ik ben|ik heet|mijn naam is) <name>,
    <name> niet <name>, klink ik als [een] <name>`,

  request: `
    kan, kun, kunt, mag, zou, alsjeblieft, alstublieft, graag, mogelijk, beschikbaar, aanwezig,
    vrij, wil, krijg*, geef, (hebben|heb|heeft) (jullie|je|u), toets, waar, waarom, kantoor,
    (werkt|werken) er, (is|zit) er iemand, optie, mogelijkheid, er iemand`,
  procedure: `
    daarna, hierna, achteraf, later, beslis*, bepaalt, kijkt, leest, beoordeel*, controleer*,
    luistert, ziet, train*, antwoorden, gegevens, sollicitatie`,
  functionWord: `
    ik, je, u, uw, jullie, de, het, een, dit, dat, mijn, mij, niet, geen, nee, en, met, van, na`,
  languageBarrier: `
    (geen|niet) ... engels, (spreek|spreekt|praat|in het|alleen) ... nederlands,
    nederlands (graag|alsjeblieft|alstublieft)`,
};
