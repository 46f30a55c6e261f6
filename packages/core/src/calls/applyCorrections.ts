import type { Summary, SummaryCorrections } from '../documents';

/** Returns `summary` with the owner's corrections in place of the extracted values. */
export function applyCorrections(summary: Summary, corrections: SummaryCorrections): Summary {
  // The extracted start date describes the extracted availability only.
  const availableFrom = corrections.availability === undefined ? summary.availableFrom : null;
  return { ...summary, ...corrections, availableFrom };
}
