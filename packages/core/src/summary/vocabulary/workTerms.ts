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
    roommate, old, last, current, previous, final, own, extra, side, place, spot, keen, interested`,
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
    interesse`,
});

/** A job title that says nothing about the work. */
export const GENERIC_JOB = new Vocabulary({
  en: '',
  nl: '^ (medewerker|medewerkster|uitzendkrachten) $',
});
