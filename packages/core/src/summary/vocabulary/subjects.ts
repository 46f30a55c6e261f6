import type { Language } from '../../documents';
import { Vocabulary } from './Vocabulary';

/** A label is fixed text, so it never repeats a private remark. */
export interface Subject {
  label: Record<Language, string>;
  cue: Vocabulary;
}

const HOURS_LABEL = { en: 'the hours', nl: 'de uren' };

const WORK_SUBJECTS: Subject[] = [
  {
    label: { en: 'the invoice', nl: 'de factuur' },
    cue: new Vocabulary({ en: 'invoice, invoices', nl: '*factuur, facturen' }),
  },
  {
    label: { en: 'the travel expenses', nl: 'de reiskosten' },
    cue: new Vocabulary({
      en: 'travel (expenses|costs|allowance), mileage',
      nl: 'reiskosten*, kilometervergoeding',
    }),
  },
  {
    label: { en: 'the tax details', nl: 'de belastinggegevens' },
    cue: new Vocabulary({
      en: 'tax (credit|statement|form), annual statement',
      nl: '*heffingskorting, jaaropgave, jaaropgaaf',
    }),
  },
  {
    label: { en: 'the pay', nl: 'het loon' },
    cue: new Vocabulary({
      en: `wage, wages, salary, payslip*, bonus, supplement, (my|your|the|extra|holiday) pay,
        (get|got|been|be|were|was|are|a) paid`,
      nl: `loon, uurloon, loonstro*, salaris, bonus, vakantiegeld, eindejaarsuitkering,
        nachttoeslag, ploegentoeslag, doorbetaald, uitbetaald, (krijg|wordt|worden) ... betaald`,
    }),
  },
  {
    label: { en: 'the time off', nl: 'het verlof' },
    cue: new Vocabulary({
      en: '(day|days|week|time) off, (holiday|leave) (hours|days|balance)',
      nl: 'verlof*, vakantieuren, vakantiedagen, vakantie (uren|dagen), vrij (nemen|vragen|krijgen)',
    }),
  },
  {
    label: { en: 'the contract', nl: 'het contract' },
    cue: new Vocabulary({ en: '(my|your|the) contract', nl: '(mijn|je|het) contract' }),
  },
  {
    label: { en: 'the work clothes', nl: 'de werkkleding' },
    cue: new Vocabulary({
      en: 'workwear, uniform, overalls, (work|safety) (clothes|shoes|boots)',
      nl: 'werkkleding, bedrijfskleding, werkschoenen, veiligheidsschoenen, uniform, overall',
    }),
  },
  {
    label: HOURS_LABEL,
    cue: new Vocabulary({
      en: `timesheet*, (my|your) [#] hours,
        how many hours ... you (want|like|need|thinking|looking)`,
      nl: 'urenbrief*, (mijn|je) uren, uren ... invullen, hoeveel uur ... (werken|maken)',
    }),
  },
  {
    label: { en: 'the schedule', nl: 'het rooster' },
    cue: new Vocabulary({ en: 'roster, rota', nl: 'rooster, ingeroosterd' }),
  },
];

/** What "it" can mean in "I'll correct it", in order of precedence. */
export const TASK_SUBJECTS: Subject[] = [
  ...WORK_SUBJECTS,
  // These cues also occur in small talk, so they count only before a task.
  {
    label: HOURS_LABEL,
    cue: new Vocabulary({
      en: `(how many|the|same|more|fewer) hours, (#|hours) (a|per) week,
        (^|want|wants|do|typed|after|to|on|for|be) # hours`,
      nl: `hoeveel (uur|uren), (meer|minder|die|de) uren, uur (per|in de) week, uur (minder|meer),
        (^|wil|naar|deed|typ|nu|op|die|dan|samen|iemand voor) # uur`,
    }),
  },
  {
    label: { en: 'the travel time', nl: 'de reistijd' },
    cue: new Vocabulary({ en: 'travel time, commute, distance', nl: 'reistijd, afstand' }),
  },
  {
    label: { en: 'the start date', nl: 'de startdatum' },
    cue: new Vocabulary({
      en: '(i|you) [can|could|will] (start|begin), start date, how soon',
      nl: '(kan|kun|kunt) ... (beginnen|starten), startdatum, je begint',
    }),
  },
  {
    label: { en: 'the availability', nl: 'de beschikbaarheid' },
    cue: new Vocabulary({
      en: 'i (can|could) [not] work, i am (free|available)',
      nl: '(kan ik|ik kan) ... werken, beschikbaar, wanneer (kun je|kunt u)',
    }),
  },
];

/** Reasons for a call that gives no facts and no agreements, in order of precedence. */
export const CALL_SUBJECTS: Subject[] = [
  {
    label: { en: 'an unsuccessful application', nl: 'een afwijzing' },
    cue: new Vocabulary({
      en: `(chosen|chose|gone with|went with|picked) (someone|somebody|another candidate|the
        other candidate), you did not get the job`,
      nl: `je bent (het niet geworden|afgewezen),
        (voor iemand anders|andere kandidaat) gekozen`,
    }),
  },
  {
    label: { en: 'a cancelled appointment', nl: 'een afgezegde afspraak' },
    cue: new Vocabulary({
      en: `(cancel*|call off) (the|our) [_] (interview|intake|meeting),
        (interview|intake|meeting) ... (is off|cancelled)`,
      nl: '(*gesprek|intake|evaluatie|onze afspraak) ... (afzeggen|afgezegd|niet door)',
    }),
  },
  {
    label: { en: 'an exam result', nl: 'een examenuitslag' },
    cue: new Vocabulary({
      en: 'i [have] (passed|failed) ($|my|the _ (exam|test))',
      nl: '(ik ben|ben ik) (geslaagd|gezakt), ik heb mijn (*examen|*diploma|*bewijs|vca) gehaald',
    }),
  },
  {
    label: { en: 'how the work is going', nl: 'hoe het werk bevalt' },
    cue: new Vocabulary({
      en: `how (was|did|is) _ first (day|week|shift), settling in,
        (wanted|ringing|calling) to (hear|see|ask|check) how ... (going|went|doing)`,
      nl: `(hoe was|hoe ging|benieuwd naar) (je|de|uw) eerste (dag|week|dienst|werkdag),
        ^ [en] [hoe] bevalt het, horen hoe (de eerste|het ... (gaat|ging|gegaan))`,
    }),
  },
  ...WORK_SUBJECTS,
  {
    label: { en: 'a document', nl: 'een document' },
    cue: new Vocabulary({
      en: '(my|your) [_] (cv|diploma|certificate|licence|license|passport|id)',
      nl: '(mijn|je) [_] (cv|*diploma|*certificaat|*rijbewijs|paspoort|id|vog)',
    }),
  },
];

/** The user tells a caller that they reached the wrong business. */
export const WRONG_BUSINESS = new Vocabulary({
  en: `(you have|you have got|that is|this is) the wrong (number|company), misdial*,
    (we are|this is) (a|an) (staffing|recruitment|temp|temping|employment) agency`,
  nl: `(heeft u|hebt u|u heeft|u hebt) ... (verkeerd|verkeerde) (nummer|verbonden),
    (dit is|wij zijn|we zijn|spreekt met) een (uitzendbureau|wervingsbureau)`,
});
