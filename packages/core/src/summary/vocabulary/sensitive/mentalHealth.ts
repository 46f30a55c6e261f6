import type { TermList } from './TermList';

export const MENTAL_HEALTH: TermList = {
  shared: `adhd, autis*, asperger*, neurodiver*, ptsd, ptss, ocd, burnout*, burn out, depress*,
    *psych*, emdr, cbt, bipola*, borderline, trauma*, schizo*, parano*, anorexi*, bulimi*, boulimi*,
    suicid*`,
  en: `*phobia, *phobic, anxiety, anxious, panic, stress*, mental*, overworked, burned out,
    burnt out, (nervous|my|your|his|her|had a) breakdown, manic, self harm, selfharm,
    on the spectrum, counsell*, counselor, counseling, (my|a) shrink, support group, flashback*,
    hallucinat*, meltdown*, low mood, sectioned, crisis team`,
  nl: `*fobie, angst*, faalangst, paniek*, stress*, mentaal, mentale, overspannen*, inzinking,
    ingestort, dwanggedachte*, dwangneuro*, manisch*, somberheid, zelfmoord*, zelfdoding, ggz,
    herbeleving*, hallucin*, wanen, eetprobl*, crisisdienst, crisisteam, lotgenoten*, praatgroep`,
};

export const ADDICTION: TermList = {
  shared: `methadon*, detox*, overdos*, cocain*, heroin*, cannabis, ketamine, amfetamin*,
    amphetamin*, ghb, xtc, opia*, opioid*, drugs, alcoholi*, aa, jellinek`,
  en: `addict*, sober, sobriety, drunk, hungover, hangover, (my|your|his|her) drinking,
    (drink|drinking|alcohol|drug) (problem*|use|abuse|habit), gambl*, (years|months) clean`,
  nl: `*verslav*, *verslaafd*, afkick*, afgekickt, dronken*, drankprobl*, drankgebruik,
    alcoholprobl*, alcoholgebruik, aan de drank, drugsgebruik, gokken, gokprobl*, blowen, blowt,
    wiet, (jaar|maanden) (clean|nuchter|droog)`,
};
