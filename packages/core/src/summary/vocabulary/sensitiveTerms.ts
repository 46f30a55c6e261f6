import { Vocabulary } from './Vocabulary';

/** Terms that are spelled alike in both languages. Three numbers in a row are a dictated BSN. */
const SHARED_TERMS = `bsn*, b s n, sofi*, # # #, adhd, autis*, ptsd, ptss, hiv, aids, copd, ms, mri, ivf, rsi, covid*, corona*, diabet*, insulin*,
  epilep*, migraine*, hernia*, burnout*, burn out, depress*, antidepress*, chemo*, dialys*, diagnos*, tumor*, tumour*, dyslex*, dyslect*,
  allergi*, psych*, *therap*, medic*, medis*, antibiot*, bipola*, trauma*, whiplash, parkinson*, alzheimer*, dement*, crohn*, cardiolo*, oncolo*, neurolo*,
  gyn*, rehab*, ritalin, baby*, islam*, ramadan, eid, iftar, halal, hijab, imam, koran, quran, sabbat*, shabbat, synago*, jehov*, protestant*,
  orthodox*, hindu*, sikh*, diwali, religi*, roma, sinti, berber*, ethnic*, etni*, hajj, hadj, umrah, mecca, mekka, ashura, (yom|jom) (kippur|kipoer|kippoer),
  hanuk*, chanuk*, chanoek*, pesach, (rosh|rosj) has*, sukkot, soekot, purim, poerim, (bar|bat) mit*, rabbi, rabbijn, torah, thora, holi, divali,
  vaisakhi, gurdwara, mandir, vesak, biops*, *transplant*, endoscop*, colonoscop*, coloscop*, gastroscop*, mammogra*, (ct|pet) scan, ctscan,
  dermatolo*, urolo*, orthop*, pacemaker, leukemi*, leukaemi*, fibromyalg*, endometrios*, schizo*, anorexi*, menopau*`;

/**
 * Health, pregnancy, religion, ethnic origin and citizen service numbers, and the commonest terms
 * for debts, convictions, sexual orientation and union membership.
 */
export const SENSITIVE_TERM = new Vocabulary({
  en: `${SHARED_TERMS}, (citizen [service]|social security|national insurance|personal) number,
    ill, illness*, sick*, unwell, disease*, disorder*, health, my condition, chronic*, disab*,
    handicap*, wheelchair, hearing aid*, deaf, blind*, injur*, pain*, *ache, *aches, flu, fever,
    infection*, pneumonia, cancer, asthma*, inhaler, arthritis, rheum*, allergy, eczema, stroke,
    concussion, seizure*, heart, blood, kidney*, lung*, liver, stomach, knee*, shoulder*, hip,
    wrist, ankle, spine, (my|bad|your|his|her|lower) back, back (problem*|trouble), slipped disc,
    (broke|broken) [my|his|her] (arm|leg|foot|hand), fractur*, crutches, plaster, stitches,
    anxiety, anxious, panic, stress*, mental*, addict*, alcoholi*, overworked, burned out,
    burnt out, insomnia, doctor*, gp, dentist*, hospital, hospitalis*, hospitaliz*, clinic,
    physio*, surgeon, surgery, operation, operated, treatment*, radiation, pills, tablets,
    prescription*, counsel*, recover*, checkup, pregnan*, expecting, maternity, midwife,
    ultrasound, miscarriage, fertility, trimester, (give|giving|the) birth, breastfeed*, prenatal,
    caesarean, cesarean, csection, abortion, baptism, christening, communion,
    muslim*, mosque, pray*, fasting, headscarf, christian*, catholic*, church*, mass, bible,
    priest, pastor, reformed, adventist, jew*, kosher, passover, buddhis*, temple, faith,
    pilgrim*, race, racis*, skin colo*, origin, descent, refugee*, asylum, gypsy, kurd*, moroccan,
    turkish, surinamese, antillean, somali, eritrean, syrian, arab, african, asian, debt*,
    bailiff*, garnish*, bankrupt*, convict*, prison, jail, probation officer,
    criminal (past|case|history), gay, lesbian, bisexual, transgender, (trade union|union member*)`,
  nl: `${SHARED_TERMS}, burgerservice*, burger service*, persoonsnummer, ziek*, *ziekte*,
    aandoening*, *stoornis*, gezondheid*, chronisch*, *beperking, handicap*, gehandicapt,
    rolstoel*, gehoorapparaat, doof, slechthorend, slechtziend, blind, blessure*, geblesseerd,
    pijn*, *pijn, *klachten, griep*, koorts, *infectie*, *ontsteking*, *kanker, astma*, reuma*,
    artrose, eczeem, beroerte, hersen*, *aanval*, *infarct, hart, hartprobl*, hartritme*, bloed*,
    nier*, longen, maag*, knie*, schouder*, heup*, pols, rug, rugprobl*, gebroken, gips, krukken,
    angst*, paniek*, stress*, mentaal, mentale, verslav*, verslaafd, afkick*, overspannen, ggz,
    wia, wajong, arbeidsongeschikt*, afgekeurd, reintegrat*, dokter*, *arts, *artsen*, kliniek,
    fysio*, chirurg*, *operatie*, geopereerd, behandeling*, bestraling*, pillen, tabletten,
    revalid*, herstellende, zwanger*, in verwachting, (ben|is) ... uitgerekend, uitgerekende,
    verloskundige, echo, miskraam, bevalling*, kraam*, borstvoeding, kolven, kolf*,
    keizersnede*, abortus, darm*, doopdienst, communie, moslim*,
    moskee*, bidden, bid, *gebed*, vasten, suikerfeest, offerfeest, hoofddoek*, christ*,
    katholiek*, kerk, kerkdienst*, bijbel*, dominee, pastoor, gereformeerd*, hervormd,
    reformatorisch*, joods*, jood, koosjer, sjabbat, hindoe*, boeddh*, tempel,
    (mijn|het|ons|je) geloof, gelovig*, geloofs*, bedevaart, afkomst, komaf, huidskleur, racis*,
    vluchteling*, asiel*, statushouder, allochto*, koerd*, marokkaan*, turks*, surinaam*,
    antilliaan*, somali*, eritre*, syrisch*, moluks*, schuld, schulden, schuldsanering,
    schuldhulp*, deurwaarder*, *beslag, bewindvoerder, failliet, strafblad, veroordeeld,
    gevangenis, detentie, reclassering, taakstraf, homo*, lesbisch, biseksueel, transgender,
    vakbond*`,
});

/** Work and workplaces that contain a sensitive word and say nothing about a person. */
export const HARMLESS_TERM = new Vocabulary({
  en: `health and safety, (health|mental health) care,
    hospital (job|vacancy|kitchen|cleaner|role|position), medical (secretary|supplies|devices),
    ms _, treatment (menu|plant|room), (hospital|clinic) (director|manager|planner|team|site
    |contract|hr)`,
  nl: 'medisch secretaresse, doktersassistent*, in behandeling',
});
