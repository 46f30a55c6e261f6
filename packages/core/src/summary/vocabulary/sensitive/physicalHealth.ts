import type { TermList } from './TermList';

/** The suffixes match the medical names that no list can hold. */
export const DISEASES: TermList = {
  shared: `*itis, *algia, *algie, hiv, aids, copd, ms, rsi, tia, tbc, covid*, corona*, diabet*,
    epilep*, narcolep*, migraine*, hernia*, tumor*, tumour*, allerg*, parkinson*, alzheimer*,
    dement*, crohn*, lupus, lyme, psoriasis, whiplash, tinnitus, vertigo, meniere*, pfeiffer,
    huntington*, malaria, sepsis, aneurysm*, angina, obes*, syndro*, melano*, carcino*, glauco*,
    endometrios*, *sclero*, scolios*, osteo*, sarcoid*, tuberculos*, *virus*, mrsa, herpes,
    incontinen*, cholesterol, menopau*, pcos, chroni*, spasm*, spastis*, spastic, rosacea, acne,
    spina bifida, alopecia, vitiligo, raynaud*, hodgkin*, bechterew, hpv, soa, chlamydia, syphilis,
    syfilis, prolaps*, metasta*, autoimm*, ringworm, dvt, congenita*`,
  en: `*osis, *emia, *aemic, *pathy, *plegia, *plegic, *trophy, ill, illness*, sick*, unwell,
    poorly, disease*, disorder*, health, (my|your|his|her|a|skin) condition, flu, a cold $, infect*,
    contagious, pneumonia, cancer*, lymphoma, lump, cyst*, polyp*, ulcer*, abscess, asthma*,
    arthritic, rheum*, gout, eczema, shingles, chickenpox, measles, mumps, scabies, stroke,
    sciatica, lumbago, cataract*, apnoea, apnea, coeliac, celiac, ibs, tb, emphysema, gallstones,
    haemorrhoid*, varicose, embolism, palsy, arrhythmia, hypertension, intoleran*, remission,
    malignant, poisoning, carpal tunnel, overweight, cardiac, *edema, *philia, hayfever,
    sickle cell, dwarfism, piles $, murmur, clot, clots, terminally, has downs, hot (flush*|flash*),
    menstrua*, (my|her) period*, dermat*, hives, reflux`,
  nl: `*emie, *pathie, *trofie, ziek*, *ziek, *ziekte*, *aandoening*, *stoornis*, *syndroom,
    gezondheid*, *kwaal, *griep*, verkouden*, *infectie*, *ontsteking*, ontstoken, besmettelijk,
    *kanker, lymf*, knobbel*, gezwel*, uitzaai*, uitgezaaid, cyste*, poliep*, *zweer, abces, astma*,
    reuma*, artrose, jicht, eczeem, gordelroos, waterpokken, mazelen, schurft, beroerte, *infarct,
    ischias, spit, staar, *apneu, coeliakie, galste*, aambei*, spatader*, trombose*, *embolie,
    *intolerant*, *vergiftiging, overgewicht, (mijn|je|zijn) suiker, de overgang, *oedeem,
    sikkelcel*, hemofilie, dwerggroei, verzakking, *afwijking, aangeboren, heeft down, opvlieger*,
    ongesteld*, menstrua*, netelroos, ongeneeslijk`,
};

export const SYMPTOMS_AND_INJURIES: TermList = {
  shared: 'sympto*, amput*, coma, hyperventil*',
  en: `pain, pains, painful, painkiller*, ache, aches, headache*, backache, toothache, fever*,
    seizure*, dizz*, faint, fainted, fainting, blackout*, collapsed, nause*, vomit*, throwing up,
    diarrh*, cough*, rash, cramp*, swollen, swelling, bleed*, numb, numbness, tremor*, palpitation*,
    breathless*, fatigue, insomnia, sleepwalk*, (trapped|pinched) nerve, nerve damage,
    (my|your|the) burns, scar, scars, limp*, unconscious, passed out, wheez*, flare up, relapse*,
    injur*, wound*, concussion, fractur*, sprain*, dislocat*, torn, bruis*,
    (slipped|herniated) disc,
    (broke|broken|hurt|sore|bad) [my|your|his|her] (arm|leg|foot|hand|finger|toe|thumb|neck|eye*)`,
  nl: `pijn, pijnstill*, *pijn, *klachten, *koorts*, *aanval*, duizel*, flauwgevallen, flauwval*,
    *misselijk*, wegraking*, bewusteloos, *zenuw, beknel*, vertild, litteken*, mank, diarree,
    hoest*, *kramp*, gezwollen, *bloeding*, benauwd*, kortademig*, oorsuizen, *vermoeid*,
    slapeloos*, slaapprobl*, slaaponderzoek, slaapwandel*, terugval, *blessure*, geblesseerd,
    *letsel, gewond*, *wond, *wonden, gebroken, *breuk, gekneusd*, kneuzing*, verstuikt*, verzwikt*,
    gescheurde, uit de kom`,
};

export const BODY_PARTS: TermList = {
  shared: 'meniscus, retina, urine*, achilles*, prosta*, pancreas, appendix',
  en: `heart, blood, kidney*, lung*, liver, stomach, bowel*, *bladder, thyroid, tonsil*, womb,
    uterus, ovar*, breast*, brain, knee*, shoulder*, hip, hips, wrist, wrists, ankle*, elbow*,
    spine, spinal, pelvi*, rib, ribs, collarbone, tendon*, ligament*, (my|bad|your|his|lower) back,
    back (problem*|trouble), (my|your|his|her) (neck|eyes|eyesight|skin|joints|leg|legs|chest)`,
  nl: `hart, hartprobl*, hartritme*, hartklep*, hartklop*, hartfalen, hartstilstand, hartfilm*,
    bloed*, nier*, longen, longfunctie*, longfoto, maag*, *darm, darm*, galblaas, schildklier*,
    alvleesklier*, amandelen, baarmoeder*, eierstok*, borsten, hersen*, knie*, schouder*, heup*,
    (mijn|je|uw|zijn|haar) (pols|enkel|nek|ogen|oog|huid|been|benen|voet|arm|lever|blaas), elleboog,
    bekken*, *wervel*, ribben, sleutelbeen, *pees, kruisband*, gewricht*, netvlies*, rug, rugprobl*,
    onderrug`,
};

export const DISABILITIES: TermList = {
  shared: 'handicap*, dyslex*, dyslect*, dyscalcul*, dysprax*, tourette*, wia, wajong, wao',
  en: `disab*, impair*, wheelchair*, hearing (aid*|loss|test), my hearing, hard of hearing, deaf*,
    blind, blindness, colourblind, partially sighted, one (eye|arm|leg), guide dog, paralys*,
    stutter*, stammer*, illitera*, learning difficult*, incapacity, unfit`,
  nl: `*beperking, gehandicapt, invalid*, rolstoel*, scootmobiel, rollator, gehoor, gehoorapparaat,
    gehoorschade, gehoorverlies, gehoortest, hoortoestel*, doof, doofheid, slechthorend*,
    slechtziend*, blind, *blindheid, kleurenblind, *geleidehond, hulphond, verlam*, stotter*,
    laaggeletterd*, analfabe*, arbeidsongeschikt*, afgekeurd, doelgroepregister, reintegrat*`,
};
