import { Vocabulary } from './Vocabulary';

/** Everyday words of work that no other vocabulary holds. None of them reveals a private matter. */
export const WORK_TERM = new Vocabulary({
  en: `name, date, head, building, instagram, question*, answer, team*, site, office, desk,
    department, branch, agency, warehouse, factory, kitchen, canteen, shop, hotel, school, floor,
    line, gate, yard, project*, area, neighbourhood, town, house, people, staff, crew, temp*, lads,
    guys, workers, colleagues, recruiter, placement, apprenticeship, internship, experience, skills,
    studies, lectures, qualification*, grade*, level, age, balance, leave, notice, break*, rent,
    mortgage, travel*, commute, mileage, fuel, car, van, truck, bike, scooter, bus, train, taxi,
    forklift, machine*, tools, knife, knives, kit, gear, overalls, clothes, measurements, phone,
    laptop, system, website, linkedin, enrolment, seniority, raise, tips, supplement, surcharge,
    fee*, money, permanent, temporary, parttime, fulltime, student, freelance*, english, dutch,
    german, language, husband, wife, partner, mother, father, parents, family, kids, children,
    roommate, old, last, current, previous, final, own, extra, side, place, spot, keen, interested,
    interpreter, chair, equipment, earn*, quit, stop, switch, fail, late, clearance, addresses,
    towns, choice, preference*, meal, meals, status, absence, carpool*, tram, metro, ferry`,
  nl: `naam, datum, afwezigheid, instagram, wachten, vraag, antwoord, *team, *ploeg*, kantoor,
    afdeling, vestiging, *bureau, magazijn, fabriek, keuken, kantine, winkel, hotel, school,
    project*, buurt, regio, huis, mensen, personeel, collega*, compagnon, recruiter, stage*,
    *ervaring, studie, *opleiding*, *niveau, leeftijd, *saldo, verlof, opzeg*, *pauze*, huur,
    hypotheek, reis*, *auto, *bus, busje, *wagen, *truck, fiets, scooter, trein, taxi, *vervoer, ov,
    *machine*, gereedschap, spullen, telefoon, systeem, site, website, linkedin, digid, kandidatuur,
    keuze, *uren, *dagen, *jaren, jaar, periodiek*, schaal, fooi*, *geld, *budget, *bevoegdheid,
    *pas, *papier, *brevet, *verslag, abonnement, tijdelijk*, parttime, fulltime, student, zzp*,
    engels*, nederlands*, duits*, taal, man, vrouw, partner, moeder, vader, ouders, gezin, kinderen,
    oud, oude, nieuw, laatste, huidige, vorige, opgebouwde, lopende, eigen, extra, vrije, kant,
    interesse, werkplek, stoel, tolk, beschikking, *verdien*, stop, stoppen, zak, opgebouwd,
    toilet, seizoen, techniek, cabine, balie, pool, klus, klussen, banen, inwerk*, *shoofd,
    protocol, flyer, kilometer*, labjas, inactief, kalender, overplaatsing, tram, metro, pont`,
});

/** A job title that says nothing about the work. */
export const GENERIC_JOB = new Vocabulary({
  en: '',
  nl: '^ (medewerker|medewerkster|uitzendkrachten) $',
});

/** An unknown word before one of these names a trade, a qualification or an employer. */
export const TRADE_NOUN = new Vocabulary({
  en: `certificate*, certification*, cert, certs, diploma*, degree, qualification*, licence*, exam,
    vacanc*, role, roles, apprenticeship, depot, warehouse, factory`,
  nl: `*certifica*, *diploma*, *brevet, *licentie*, *bevoegdheid, *opleiding*, *examen*, *vacature,
    *vacatures`,
});

/** An unknown word after one of these names an employer or a town. */
export const WORKPLACE_LEAD_IN = new Vocabulary({
  en: `(job|jobs|vacanc*|role|position|placement|depot|warehouse|factory|site|branch|project|client)
    (at|in|near) [_ or [at|in]], (reference|references|bus|train) from`,
  nl: `(baan|vacature*|functie|klus|magazijn|fabriek|vestiging|filiaal|project|klant) (bij|in)
    [_ of [bij|in]], (vacature*|referentie*) van, (bus|trein) (uit|vanuit|vanaf)`,
});

/** Words of work that count only as a part of a Dutch compound: "looneis", "meeloopdag". */
export const COMPOUND_PARTS = new Set(
  `app bar bel bon bus dag eis job kok las les map pak pas rit uur vak ict vca vog werk
  werken werkplaats bouw bedrijfs bedrijven personeels productie verkoop inkoop omzet proef oefen
  meeloop afstudeer veiligheids toegangs identiteits integriteits bekwaamheids adviseur coordinator
  maker chef hoofd programma opgave`.split(/\s+/),
);
