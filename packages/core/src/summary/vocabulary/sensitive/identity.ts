import type { TermList } from './TermList';

export const RELIGION: TermList = {
  shared: `religi*, atheis*, islam*, ramadan, eid, iftar, halal, haram, hijab, niqab, nikab, abaya,
    imam, koran, quran, jumm*, jumuah, hajj, hadj, umrah, mecca, mekka, ashura, sabbat, sabbath,
    shabbat, synago*, (yom|jom) (kippur|kipoer|kippoer), hanuk*, chanuk*, chanoek*, pesach,
    (rosh|rosj) has*, sukkot, soekot, purim, poerim, (bar|bat) mit*, rabbi, rabbijn, torah, thora,
    jehov*, protestant*, orthodox*, evangelic*, evangelis*, adventist*, baptist, mormo*, hindu*,
    sikh*, diwali, divali, holi, navratri, puja, vaisakhi, gurdwara, mandir, vesak, rastafa*, shul,
    sjoel, nowruz, noroez, quaker*, bahai, laylat*`,
  en: `muslim*, sunni, shia, mosque, pray*, fasting, headscarf, head covering, ablution*, veil,
    burqa, turban, kippah, yarmulke, christian*, catholic*, church*, chapel, parish, congregation,
    kingdom hall, mass, sermon, worship*, sunday service, (during|for|in) lent, bible, priest,
    pastor, vicar, reformed, pentecostal, methodist, baptism, baptised, christening, confession,
    communion, jew, jews, jewish, judaism, kosher, passover, buddhis*, temple, faith, believer,
    (my|your|his|her) beliefs, pilgrim*`,
  nl: `moslim*, soenni*, sjiit*, moskee*, bidden, bid, bidt, bidruimte, *gebed*, vasten*,
    suikerfeest, offerfeest, hoofddoek*, sluier, boerka, tulband, keppel*, christ*, *katholiek*,
    kerk, kerkdienst*, kerkenraad, kerkelijk*, kerkgang*, parochie, koninkrijkszaal, *preek,
    pinkstergemeente, ouderling*, zondagsrust, biddag, dankdag, bijbel*, dominee, pastoor, priester,
    gereformeerd*, hervormd, reformatorisch*, doopdienst, gedoopt, belijdenis, biecht*, communie,
    joods*, jood, joden, koosjer, sjabbat, hindoe*, boeddh*, tempel,
    (mijn|het|ons|je|uw|zijn|haar) geloof, gelovig*, geloofs*, bedevaart`,
};

/** An adjective that also names a language or a document counts only where it describes a person. */
export const ETHNIC_ORIGIN: TermList = {
  shared:
    'roma, sinti, berber*, amazigh, ethnic*, etni*, racis*, yazidi*, jezidi*, azc, discrimin*',
  en: `race, racial*, skin colo*, origin, descent, (my|your|his|her) (roots|heritage), refugee*,
    asylum, deport*, undocumented, gypsy, kurd*, uyghur*, moroccan*, turkish, surinamese, antillean,
    somali, eritrean, syrian, arab, arabs, african, asian, caribbean,
    (black|brown|white) (people|person|man|woman|guy*), of colour,
    (am|are|is|being|as a|as an) (black|afghan|iraqi|iranian|palestinian|ghanaian|nigerian
    |ethiopian|sudanese|indian|pakistani|chinese|indonesian|filipino|foreigner|immigrant)`,
  nl: `afkomst, komaf, huidskleur, migratieachtergrond, vluchteling*, gevlucht, asiel*, uitzetting,
    ongedocumenteerd*, statushouder*, allochto*, zigeuner*, woonwagen*, koerd*, oeigoer*, marokka*,
    turks*, turken, surina*, antillia*, somali*, eritre*, syrisch*, syrier*, moluk*, afrikaan*,
    aziat*, kampers, (zwarte|donkere|witte|blanke) (mensen|man|vrouw|huid),
    (afghaan*|irakees|iraans|palestijn*|ghanees|nigeriaan*|ethiopisch|soedanees|pakistaan*|chinees
    |indisch|buitenlander) (ben|bent|is)`,
};

export const SEXUAL_ORIENTATION: TermList = {
  shared: 'gay, queer, transgender*, trans, lgbt*, lhbt*, intersex*, gender*',
  en: `lesbian, *sexual*, nonbinary, non binary, same sex, samesex, transitioning,
    (my|your|his|her) transition`,
  nl: `homo*, lesbi*, *seksue*, geaardheid, nonbinair*, non binair*, transvrouw, transman,
    (mijn|je|uw|zijn|haar|in) transitie`,
};

export const AFFILIATION: TermList = {
  shared: `fnv, cnv, abvv, acv, vvd, d66, cda, pvv, pvda, pvdd, groenlinks*, sgp, bbb, fvd, ja21,
    nsc, snp, ukip`,
  en: `(trade|the|my|a) union, union (member*|rep*), shop steward, political*, party member*,
    opposition party, tory, tories, lib dem*, liberal democrat*, the conservatives`,
  nl: 'vakbond*, de bond, kaderlid, politiek*, partijlid, christenunie, de sp',
};

/** Three numbers in a row are a dictated citizen service number. */
export const CITIZEN_NUMBER: TermList = {
  shared: 'bsn*, b s n, sofi, sofinummer, # # #',
  en: '(citizen [service]|social security|national insurance|personal) number',
  nl: 'burgerservice*, burger service*, persoonsnummer, rijksregisternummer',
};
