import { RELATIVE, YOU } from './wordClasses';

const TONE = '(piep|piepje|toon|pieptoon|signaal|biep|beep)';

export const DUTCH_LISTENERS = {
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
    (persoon|nummer|abonnee|klant|toestel|degene|*telefoon|mobiel|gebruiker|correspondent) (die|
      dat) ${YOU} (probeert|belt|heeft|hebt|gebeld),
    (gekozen|gebelde) (nummer|abonnee|persoon), (toets|druk op) (#|een|hekje|sterretje),
    spreek [maar|even] in, (oproep|gesprek) ... niet ... (beantwoord*|aannemen), berichtendienst,
    niemand ... (oproep|telefoon) ... (beantwoord*|aannemen|opnemen), berichtenbox, inbox is vol,
    laat ... (bericht*|boodschap) na, ^ (de|het) _ [_] (die|dat) ${YOU} (probeert|belt)`,
  voicemailHint: `
    (is|ben|zijn) [momenteel|op dit moment|tijdelijk|nu|helaas] [telefonisch] (niet bereikbaar|
      onbereikbaar|gesloten),
    bent verbonden met, (kan|kunnen) ... niet (opnemen|aan de telefoon komen),
    telefoon ... niet (opnemen|aannemen|beantwoorden), neem [nu] niet op, niet in gebruik,
    buiten gebruik, (ik ben|we zijn|wij zijn) er [nu] niet, zo (snel|spoedig) mogelijk terug,
    je weet wat je moet doen, openingstijden, (is|met) (het|mijn|ons) antwoordapparaat, piep,
    (wij|we) zijn [nu|momenteel] niet (thuis|aanwezig), uitgeschakeld,
    (lijnen|medewerkers) zijn (bezet|in gesprek), berichten (worden|kunnen),
    je weet hoe het (werkt|gaat), (oproep|verbinding) kan niet, ^ toestel, inspreken`,

  wrongPerson: `
    (verkeerd|verkeerde|fout|foute) (nummer|telefoonnummer|persoon|verbonden|gebeld|gedraaid|man|
      vrouw|naam|voor),
    (hebt|heeft|belt) de verkeerde, (verwart|verwar|verwisselt) (me|mij),
    (in de war|door elkaar) met,
    (vorige|oude|vroegere) (eigenaar|eigenares*|gebruiker|bewoner|bewoonster),
    niemand [hier] (met die naam|die zo heet),
    (u spreekt met|je spreekt met|ik ben|dit is|^ [nee] met) (zijn|haar|er) [_] ${RELATIVE},
    niet [meer] (van hem|van haar|zijn nummer|haar nummer), (zijn|haar) (oude nummer|nummer niet),
    niet (degene|de persoon) die, zo heet ik niet, ik heet (geen|niet),
    (nummer|gegevens) (klopt|kloppen) niet, (een ander|iemand anders) (nodig|hebben $),
    mis verbonden, (bent|zijt|zit) (mis|abuis), (mis|abuis) (zijt|bent|zit),
    (zoekt|bedoelt) een andere, (je|u) (zoekt|bedoelt|moet) (iemand anders|een ander $),
    [oude] (telefoon|nummer|mobiel|gsm) van (mama|papa|mijn ${RELATIVE}),
    (nooit|nergens) (gesolliciteerd|ingeschreven), dat ben ik niet ik,
    (u|je) (bent|zit|belt) verkeerd, (nooit|nergens|niet) [op|voor|bij (u|jullie)] gesolliciteerd,
    (een andere|een ander|iemand anders) [_] [_] (zoekt|bedoelt|moet hebben|nodig heeft),
    (je|u) moet (een andere _|mijn ${RELATIVE}) hebben,
    voor (mijn ${RELATIVE}|iemand anders) bedoeld,
    niet de _ die (je|u) (zoekt|bedoelt|denkt|moet), (u|je) mijn ${RELATIVE} (zoekt|bedoelt|moet),
    ik ben niet (die|de juiste|de goede) (persoon|man|vrouw|meneer|mevrouw),
    (mensen|ons|namen|nummers) door elkaar, naamgenoot, (sta|ben) niet bij (jullie|u) ingeschreven`,
  wrongPersonHint: `
    (woont|werkt|is) hier (geen|niet|niemand), hier (woont|werkt|is) (geen|niemand),
    hier [al _] niet meer, nooit van gehoord, ken [ik] (geen|niemand), (die|hem|haar) ken ik niet,
    ken (hem|haar|die) [_] niet, ^ ken ik niet, (dat|die) ben ik niet,
    ik ben (het|hem|haar|dat) niet, niet mijn naam, ik ben niet (meneer|mevrouw),
    (moet|zoekt|bedoelt|ben|hebt|heeft) ... iemand anders, (andere|ander) persoon,
    naam zegt (me|mij) (niks|niets),
    (hij|zij|ze|die) (is er [nu|even] niet|is [nu] niet|is weg|is verhuisd|is overleden|is op|is
      naar|is aan het|woont|heeft een (ander|nieuw)|zit in|slaapt),
    is niet thuis, is er [nu] niet, (zijn|haar) (${RELATIVE}|telefoon|nummer|mobiel),
    ik ben de ${RELATIVE}, dit nummer (pas|net|sinds|nog maar|is van|is nieuw|overgenomen),
    (pas|net) dit nummer, vergissing, vergist, verkeerd*,
    (belt|spreekt) met (een|de|het) [_] (*bedrijf|restaurant|pizzeria|snackbar|*winkel|garage|
      bakker*|kapsalon|kapper|*praktijk|apotheek|hotel|school|cafe|slager*),
    (zit|belt) (u|je) fout, (u|je) (zit|belt) fout, (met|al jaren met) pensioen, gepensioneerd,
    moet mijn ${RELATIVE}, (dat is|dat was|bedoelt|zoekt) mijn ${RELATIVE},
    (dit is|met) de (receptie|balie|centrale), heb niet gesolliciteerd, wie is _ ik ken,
    (ken|kennen) (deze|die) (man|vrouw|meneer|mevrouw|persoon|naam) niet, ^ wie nee,
    geen idee wie (dat|hij|zij|u bedoelt|je bedoelt), ik ben (*tachtig|*negentig),
    (andere|ander) (man|vrouw|naam|nummer), ik niet ken*, ben niet _ $, wie (denkt u|denk je) dat,
    wie (zoekt|zoek|moet|moest) (u|je), die (meneer|mevrouw|man|vrouw) (is|woont|werkt|ken),
    ^ wie _ nee`,

  handOver: `
    ik (geef|haal|roep|pak) (hem|haar|m|er|ze) [wel] (even|erbij|$),
    (zal|ga) (hem|haar|m|ze) (halen|roepen|geven), (hier|daar) (is|komt) (hij|ze|zij|ie),
    (hij|ze|zij) komt eraan, ik verbind (je|u) door, (je|u) wordt doorverbonden`,
};
