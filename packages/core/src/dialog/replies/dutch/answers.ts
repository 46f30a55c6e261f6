export const DUTCH_ANSWERS = {
  answerTerm: `
    beschikbaar*, start*, begin*, opzeg*, contract, fulltime, parttime, voltijd*, deeltijd*,
    flexibel, altijd, overal, weekend*, doordeweeks*, *dienst, *diensten, ploegen,
    (elke|iedere) dag, alle dagen, ver, afstand, reis*, reizen, dichtbij, buurt, fiets*, trein,
    bus, ov, hangt ... af, ligt eraan, baan, (ander|al) werk, (ergens|iets) anders, zoek, zoveel,
    zo veel, weet [ik] [het] [nog] niet, geen idee, examen*, tentamen*, vakantie, uren, file*,
    hoe _ hoe (beter|liever), zodra, *ochtenden, *avonden, nachten, zomer*, voorjaar, najaar,
    herfst, winter, kerst*, pasen, het uur, geen (interesse|belangstelling) meer,
    niet meer geinteresseerd`,
  topicReference: `
    over [de|mijn|die] (uren|beschikbaarheid|startdatum|reistijd|reizen|afstand),
    # (vragen|keer|procent), gaat [me|mij] te ver`,
  selfCorrection: 'ik (zei|bedoelde), maak er, toch, correctie, wacht, sorry',
  dayChange: `
    ook, erbij, plus, eraf, ^ [ja|nee] en, (niet|geen|behalve|zonder) ... (*dag|*dagen|weekend*),
    (*dag|*dagen|weekend*) ... niet`,
  workingDays: `
    *dag, *dagen, weekenden, doordeweeks*, *ochtend*, *middag*, *avond*, nacht*, *dienst*,
    ploegen*, altijd, alleen`,
  flexibility: `
    flexibel, alle, allemaal, alles, altijd, dag, dagen, wanneer dan ook, geen voorkeur`,
  unavailability: `
    niet (meer|langer) (beschikbaar|op zoek), zoek (niet|niks|geen werk) meer, niet beschikbaar $,
    ^ [nee] niet meer $, (al|inmiddels) (een baan|werk|een andere baan|ander werk|iets anders),
    (baan|werk|iets|iets anders) gevonden, ergens anders (getekend|begonnen|aangenomen),
    geen (interesse|belangstelling) meer, niet meer geinteresseerd`,

  work: 'soort (werk|baan), gewenst* werk, het werk, de (baan|functie)',
  experience: '*ervaring',
  licences: '*rijbewij*, *certifica*, diploma*, vca',
  availability: `
    start*, *datum, beschikbaar*, begin*, (vanaf|per|volgende|aanstaande) [week] *dag, vandaag`,
  days: '*dag, *dagen, weekend*',
  hours: 'uur, uren',
  transport: '*vervoer, auto, fiets, bus, trein, scooter, ov, meerijden, carpool*',
  travel: 'reis*, reizen, minuten, afstand',
};
