import type { TermList } from './TermList';

export const CRIMINAL_RECORD: TermList = {
  shared: 'fraud*',
  en: `convict*, prison*, imprison*, jail*, parole*, probation (officer|service), on probation,
    criminal (past|case|history|charge*), (my|your|his|her|a) criminal record, arrest*, custody,
    detention, locked up, behind bars, (served|did|done|doing) time, (was|been|years|months) inside,
    sentenced, sentencing, (suspended|my|your|his|her) sentence, community service,
    (electronic|ankle) (tag|monitor), court, (an|my|your|the|that) (offence|offense), offender,
    felony, shoplift*, remand, bail, (a|police) caution, halfway house, manslaughter, murder,
    prosecut*, summons, charged with, theft, burglary, robbery, assault*, (drink|drunk) driving,
    drinkdriving, dui, driving ban`,
  nl: `strafblad, strafzaak, strafbaar*, strafrecht*, strafbeschikking, doodslag, moord, borgtocht,
    dagvaarding, *straf, veroorde*, gevangen*, bajes, detentie*, gedetineerd*, vastgezeten,
    vast (gezeten|zat), vastzat, (heb|hebt|heeft) gezeten, (jaar|maanden) gezeten, in de (bak|cel),
    *arrest, gearresteerd, aanhouding, reclassering*, enkelband*, tbs, rechtbank, rechtszaak,
    rechter, politierechter, (mijn|je|de) zitting, justitie*, *delict*, *diefstal, inbraak,
    mishandel*, onder invloed, *ontzegging, ingevorderd, vonnis*`,
};

export const DEBTS: TermList = {
  shared: 'wsnp, bkr',
  en: `debt*, bailiff*, garnish*, bankrupt*, insolven*, arrears, creditors, evict*, food bank,
    homeless*, collection agency, payday loan*, repossess*,
    sleeping (rough|in (the|my|your) car)`,
  nl: `schuld, *schulden, gokschuld, schuldsanering*, schuldhulp*, schuldeiser*, schuldregeling,
    deurwaarder*, *beslag, beslaglegging, bewind*, budgetbeheer*, failliet, faillissement,
    flitskrediet, huurachterstand, betalingsachterstand, incassobureau, voedselbank, dakloos,
    daklozen*, leefgeld*, budgetcoach, dwangbevel, dwangsom, kredietbank, stadsbank`,
};

export const FAMILY_MATTERS: TermList = {
  shared: 'stalk*',
  en: `divorc*, alimony, domestic (violence|abuse), abusive, restraining order,
    (womens|a|the) shelter, funeral, cremation, bereave*, passed away, died, death of,
    (child|pay) (maintenance|support|protection), safe house`,
  nl: `scheiding, echtscheiding*, vechtscheiding, alimentatie, voogdij, omgangsregeling,
    huiselijk geweld, blijfvan*, blijf van mijn lijf*, contactverbod, begrafenis, uitvaart,
    crematie, overleden, overlijden*, rouw, kinderbescherming, jeugdbescherming, veilig thuis,
    vrouwenopvang, *voogd`,
};
