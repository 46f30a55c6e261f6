import { FACT_FIELDS, type Summary, type SummaryCorrections } from '../documents';

/** Returns `summary` with the owner's corrections in place of the extracted values. */
export function applyCorrections(summary: Summary, corrections: SummaryCorrections): Summary {
  const corrected = { ...summary, ...corrections };
  // The extracted text and start date describe the extracted facts only.
  const hasCorrectedFact = FACT_FIELDS.some((field) => corrected[field] !== summary[field]);
  return {
    ...corrected,
    text: corrections.text ?? (hasCorrectedFact ? summary.textWithoutFacts : summary.text),
    availableFrom: corrections.availability === undefined ? summary.availableFrom : null,
  };
}
