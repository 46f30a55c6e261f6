import type { TermList } from './TermList';

export const MENTAL_HEALTH: TermList = {
  shared: `adhd, autis*, asperger*, neurodiver*, ptsd, ptss, ocd, burnout*, burn out, depress*,
    psych*, bipola*, borderline, trauma*, schizo*, parano*, anorexi*, bulimi*, boulimi*, suicid*`,
  en: `*phobia, *phobic, anxiety, anxious, panic, stress*, mental*, overworked, burned out,
    burnt out, (nervous|my|your|his|her|had a) breakdown, manic, self harm, selfharm,
    on the spectrum, counsell*, counselor, counseling,
    (my|a) shrink, support group, sectioned`,
  nl: `*fobie, angst*, faalangst, paniek*, stress*, mentaal, mentale, overspannen*, inzinking,
    ingestort, dwanggedachte*, dwangneuro*, manisch*, somberheid, zelfmoord*, zelfdoding, ggz,
    eetprobl*, crisisdienst, lotgenoten*, praatgroep`,
};

export const ADDICTION: TermList = {
  shared: 'methadon*, detox*, overdos*, cocain*, heroin*, cannabis, drugs, alcoholi*, aa, jellinek',
  en: `addict*, sober, sobriety, drunk, (my|your|his|her) drinking, (drink|drinking|alcohol|drug)
    (problem*|use|abuse|habit), gambl*, (years|months) clean`,
  nl: `*verslav*, *verslaafd*, afkick*, afgekickt, dronken*, drankprobl*, drankgebruik,
    alcoholprobl*, alcoholgebruik, aan de drank, drugsgebruik, gokken, gokprobl*, blowen, blowt, wiet,
    (jaar|maanden) (clean|nuchter|droog)`,
};
