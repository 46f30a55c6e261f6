import {
  AMBIGUOUS_FAMILY,
  AMBIGUOUS_HEALTH,
  AMBIGUOUS_IDENTITY,
  AMBIGUOUS_LAW_AND_MONEY,
} from './sensitive/ambiguousTerms';
import { CRIMINAL_RECORD, DEBTS, FAMILY_MATTERS } from './sensitive/circumstances';
import {
  CARE_WORKPLACES,
  PATIENT_PHRASES,
  PRACTITIONERS,
  PREGNANCY,
  TREATMENTS,
} from './sensitive/healthCare';
import {
  AFFILIATION,
  CITIZEN_NUMBER,
  ETHNIC_ORIGIN,
  RELIGION,
  SEXUAL_ORIENTATION,
} from './sensitive/identity';
import { INSTITUTIONS } from './sensitive/institutions';
import { ADDICTION, MENTAL_HEALTH } from './sensitive/mentalHealth';
import {
  BODY_PARTS,
  DISABILITIES,
  DISEASES,
  SYMPTOMS_AND_INJURIES,
} from './sensitive/physicalHealth';
import type { TermList } from './sensitive/TermList';
import { Vocabulary } from './Vocabulary';

function mergeTermLists(termLists: TermList[]): Vocabulary {
  return new Vocabulary({
    en: termLists.flatMap(({ shared, en }) => [shared, en]).join(','),
    nl: termLists.flatMap(({ shared, nl }) => [shared, nl]).join(','),
  });
}

export const SENSITIVE_TERM = mergeTermLists([
  DISEASES,
  SYMPTOMS_AND_INJURIES,
  BODY_PARTS,
  DISABILITIES,
  MENTAL_HEALTH,
  ADDICTION,
  TREATMENTS,
  PRACTITIONERS,
  CARE_WORKPLACES,
  PATIENT_PHRASES,
  PREGNANCY,
  RELIGION,
  ETHNIC_ORIGIN,
  SEXUAL_ORIENTATION,
  AFFILIATION,
  CITIZEN_NUMBER,
  CRIMINAL_RECORD,
  DEBTS,
  FAMILY_MATTERS,
  INSTITUTIONS,
]);

/** Treated as a word outside the lexicon, because it is too often harmless to be sensitive. */
export const AMBIGUOUS_TERM = mergeTermLists([
  AMBIGUOUS_HEALTH,
  AMBIGUOUS_FAMILY,
  AMBIGUOUS_LAW_AND_MONEY,
  AMBIGUOUS_IDENTITY,
]);

export const CARE_WORKPLACE = mergeTermLists([CARE_WORKPLACES]);

const EN_FIELD = `(hospital|clinic|ward|medical|dental|gp|doctors|dentists|physio*|dialysis
  |dementia|oncology|cardiology|maternity|psychiatric|surgical|rehab*|disability|addiction|baby
  |intensive care|mental health|prison|court|funeral|debt|fraud|ambulance)`;

/** Work, names and everyday words that match a sensitive term and say nothing about a person. */
export const HARMLESS_TERM = new Vocabulary({
  en: `${EN_FIELD} (job*|vacanc*|role*|position*|work|shift*|roster|rota|experience|kitchen
    |cleaner*|porter*|secretar*|receptionist*|assistant*|director|manager|planner|team|staff|site
    |contract|hr|practice|training|diploma|supplies|devices), health and safety,
    (health|mental health|dementia|disability|maternity|wound) care, health insurance, sick pay,
    treatment (menu|plant|room), baby (room|group), allergen*, injection mould*, knee pads,
    mass production, food court, ms _, trophy, sympathy, empathy, fertiliser`,
  nl: `medisch (secretaresse|secretariaat), (dokters*|tandarts*) (assistent*|praktijk),
    doktersassistent*, tandartsassistent*, operatieassistent*, *praktijk,
    wondzorg, ambulancechauffeur*, ziekenhuiskok, ziekenhuisschoonmaak, rolstoelvervoer,
    operatiekamer*, luchtbehandeling, in behandeling, *cooperatie, gezondheidszorg, allergenen*,
    ziektekostenverzekering, ziekteverzuim, kniebeschermer*, *academie, chemie, *premie,
    *spreek, pepijn, aarts, inbreuk, sympathie, empathie, nostalgie, *muziek, christa, christel,
    christiaan, christine, christina`,
});
