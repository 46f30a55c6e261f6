import type { TermList } from './TermList';

// Words in `ordinaryWords.json`, and their compounds, that have a private meaning as well.

export const AMBIGUOUS_HEALTH: TermList = {
  shared: `alcohol*, vaccin*, vitamin*, bacteri*, salmonella, legionella, orthodont*, pedicure*,
    patient, pcr, ggd, crisis*, episode*`,
  en: `accident, (the|his|her|my|your|those|having) fits, stockings, compression, diet, diets,
    sugar*, nuts, nut, wig, lens*, (my|your|his|her|reading) glasses, (the|a|my|your) hearing,
    eye, eyes, ear, ears, feet, leg, legs, toe, toes, nose, mouth, gut, muscle*, bone, bones,
    nerves, breath*, snor*, lice, queasy, screening (unit|van|letter), referral,
    occupational, chemist, optician*, optometrist, pathology, donor*, specimen, valve, the nurse,
    lab result*, light duties, pip, special needs, (quiet|rest) room,
    sleep (test|lab|centre|machine), grief, (anger|weight) (management|loss),
    memory (test|loss|problem*), smoking, tooth, teeth, arm, stepfree, (my|your|his|her) weight,
    sharps, needles, drip`,
  nl: `ongeluk*, ongeval, dieet, dieten, suiker*, pinda*, lenzen, oog*, ogen, oor, oren, neus*,
    mond, gebit*, tand, tanden, buik*, benen, armen, voeten, vinger*, pols, ellebogen, lever,
    lijf, lichamelijk*, adem*, snurk*, jeuk*, blaar, blaren, schimmel*, inenting*, prik, prikpost,
    prikdienst, geprikt, slik*, sonde*, amnesie, hoogtevrees, nachtmerrie*, slaapgebrek,
    maatschoenen, afwijkingen, overgang, apotheek, opticien, audiciens, verwijs*, verwijzing,
    arbodienst, praktijkondersteuner, dagbesteding, (mijn|je|de) indicatie, *waardes,
    (na|voor) de (scan|controle), aangepast werk, rustruimte, verzuimmelding, spanningen,
    behandel*, hersteld*, de opname, opnamedat*, prikken, prikkel*, drempelvrij*,
    jobcoach, somber, strompel*, consultatiebureau, mondhygienist*`,
};

export const AMBIGUOUS_FAMILY: TermList = {
  shared: 'ex, adopt*, crematorium, mediat*',
  en: `twins, twin, triplets, quadruplets, babies, pram, foster*, marriage,
    contact (centre|order|visit*), (care|nursing) home, social (work*|services),
    (key|case|youth|family) worker, grave, cemetery, hearse, undertaker, condolences, dying, dead,
    (his|her) (husband|wife|boyfriend|girlfriend), separated, separation, (my|your) sponsor,
    mortuary`,
  nl: `tweeling*, drieling*, baby*, geboorte, geboorteverlof, kraam*, kinderwagen, pleeg*,
    relatie*, huwelijk*, ruzie*, jeugdzorg, jeugdconsulent, kindertehuis, omgang*, verpleeghuis,
    verzorgingshuis, zorgverlof, maatschappelijk*, wijkteam, buurtteam, vertrouwenspersoon,
    nachtopvang, noodopvang, graf, condoleance*, nabestaande*, overledene*, erfenis, *problemen,
    mantelzorg*, begraafplaats`,
};

export const AMBIGUOUS_LAW_AND_MONEY: TermList = {
  shared: 'curator, ind',
  en: `police (station|interview|report|record|cell), the police, solicitor*, lawyer*, barrister,
    judge, tribunal, courts, courthouse, verdict, sentence, offence, crime, witness, appeal, cell,
    legal aid, (the|my|your|a) (tag|ban|fine|fines), banned, barred, suspended, on licence,
    (day|early) release, unpaid work, (my|penalty) points, trustee*, loan, loans, benefits office,
    universal credit, credit (score|union), (repayment|payment) plan, budget coach, casino, hostel,
    shelters, immigration, home office, salvation army, (with|to|from|at) probation`,
  nl: `politie*, wijkagent, advoca*, strafregister, meldplicht*, *verbod, getuige, hoger beroep,
    *boete, *boetes, bekeuring*, verdacht*, krediet*, lening*, afbetal*, aflossing*, aanmaning*,
    *achterstand*, incasso*, betalingsregeling, *sanering*, *schuld, bijstand*, sociale dienst,
    blut, onderdak, inburgering*, verblijfsstatus, huurincasso, opgesloten, opgepakt, uitkering,
    ontruiming`,
};

export const AMBIGUOUS_IDENTITY: TermList = {
  shared: 'protest, pride, tigrinya',
  en: `pork, holy, sacred, saint, god, (the|my|your) fast, meeting (house|hall), elders, ceremony,
    unions, strike, picket, canvass*, election*, (labour|green|socialist|conservative) party,
    accent, nationalit*, iranian, haitian, creole, fled, the war, coming out`,
  nl: `varken*, heilig*, god, geloof, kerk*, kapel, klooster, abdij, paters, koster, doop*, *viering,
    allerheiligen, ceremonie, bonden, staking*, verkiezing*, partij*, nationaliteit, accent, oorlog,
    uit de kast`,
};
