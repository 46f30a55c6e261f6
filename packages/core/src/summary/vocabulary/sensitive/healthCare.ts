import type { TermList } from './TermList';

export const TREATMENTS: TermList = {
  shared: `*therap*, medica*, medici*, medis*, diagnos*, chemo*, dialys*, rehab*, mri*, ecg, eeg,
    biops*, *transplant*, mammogra*, (ct|pet) scan, ctscan, pacemaker, stent, bypass, stoma*,
    insulin*, antibiot*, antidepress*, ritalin, lithium, predniso*, *azepam, *oxetine, sertraline,
    citalopram, oxycodon*, tramadol, metformin*, ozempic, epipen, hormo*, implant*, ambulance,
    *cardiogram, audiogram, angiogra*, *cillin, *cilline, *mycin, *statin, *statine, *olol, *azole,
    *triptan, *profen, warfarin, valium, xanax, prozac, spirometr*, codein*, paracetamol, icu, nicu,
    intensive care, hospice, revalid*, *umab, *imab, *oxone, *prazol*, *apine, *sartan, *codone,
    holter*, cpap*, tens (unit|machine|apparaat)`,
  en: `*ectomy, *otomy, *oscopy, *plasty, surgery, surgical, operation, operated, (my|your|the) op,
    anaesthe*, treatment*, radiation, pills, tablets, dose, dosage, meds, prescription*, morphine,
    steroid*, inhaler, injection*, infusion*, xray*, smear, checkup, recover*, crutches, plaster,
    splint, sling, (my|your|the|a) cast, stitches, prosthe*, catheter, root canal, hospitalis*,
    keyhole, sleep study, wisdom (tooth|teeth), hospitaliz*, admitted to, discharge (letter|date),
    emergency room, outpatient*, sterilisation, inpatient*, scan (result*|date*|appointment),
    (after|before) (the|my|your) (scan|procedure), fit note, phased return, *ostomy, *pexy,
    *tripsy, *centesis, sharps (bin|box|container)`,
  nl: `*ectomie, *scopie, *operatie*, geopereerd, opereren, ingreep, onder het mes, narcose,
    *behandeling*, bestral*, *kuur, pillen, tabletten, dosis, dosering, morfine, *remmers,
    *verdunners, puffer, pufje*, injectie*, infuus, *punctie, rontgenfoto*, uitstrijkje,
    sterilisatie*, herstellende, (mijn|je|uw|zijn|haar) (herstel|opname), gips, krukken, spalk,
    mitella, hechtingen, *prothese*, couveuse, katheter*, spoedeisende, poli, polikliniek,
    steunkous*, steunzo*, kunstgebit, uitstrijkjes, kijkonderzoek, bevolkingsonderzoek, *brace,
    naaldencontainer*`,
};

export const PRACTITIONERS: TermList = {
  shared: `cardiolo*, oncolo*, neurolo*, gyn*, dermatolo*, urolo*, radiolo*, endocrin*, orthop*,
    internist, chiropract*`,
  en: `*iatrist*, *iatrician, rheumatolo*, audiolo*, doctor*, gp, dentist*, physio*, surgeon,
    physician, dietician, dietitian, (my|your|his|her|from the|see the|see a) specialist,
    *odontist`,
  nl: `podolo*, audicien, dokter*, *arts, *artsen*, fysio*, *chirurg*, dietist*, logopedi*,
    behandelaar, (mijn|je|uw|zijn|haar|van de|naar de) specialist`,
};

/** Either where somebody is treated or where they work. */
export const CARE_WORKPLACES: TermList = {
  shared: '',
  en: 'hospital, hospitals, clinic, clinics, ward',
  nl: 'ziekenhuis, ziekenhuizen, kliniek, revalidatiecentrum, huisartsenpost, ggz',
};

/** A care workplace as a patient speaks of it. */
export const PATIENT_PHRASES: TermList = {
  shared: '',
  en: `(in|into|out of|to|from) hospital, (go|going|have|been|taken|off) to the (hospital|clinic),
    (letter|note|results) from the (hospital|clinic),
    (hospital|clinic) (appointment*|visit*|letter|stay|results|bill*)`,
  nl: `(lig|ligt|lag|gelegen|moet|moest) ... (in|naar) het ziekenhuis,
    (brief|uitslag) van het ziekenhuis, uit het ziekenhuis`,
};

export const PREGNANCY: TermList = {
  shared: 'ivf*, icsi, baby, trimester, prenat*, postnat*, postpartum, inseminat*, embryo*, doula',
  en: `pregnan*, expecting, maternity, midwi*, obstetric*, antenatal, ultrasound, week scan,
    miscarr*, stillb*, *fertil*, (give|giving|gave|the) birth, childbirth, breastfeed*,
    (express|expressing|pump|pumping) milk, (lactation|pumping) room, caesarean, cesarean, csection,
    abortion, (weeks|months) (along|gone), (my|your|her) (due date|bump),
    (i am|you are|she is) due (in|on), in labour, waters (break|broke),
    egg (retrieval|collection|freezing|transfer)`,
  nl: `*zwanger*, in verwachting, (ben|bent|is) ... uitgerekend, uitgerekend (ben|bent|is),
    uitgerekende, verloskundig*, vroedvrouw, *echo, miskraam, bevalling*,
    (moet|ga|gaat|ben|is|net) bevallen, kraamweek, kraamtijd, kraamverlof, kolven, kolf*,
    keizersnede*, abortus, *vruchtbaar*, kinderwens, weeen,
    (kindje|kleintje) (op komst|verwacht|krijg*), # weken ver, moederschaps*, terugplaatsing,
    curettage, eicel*, moedermelk`,
};
