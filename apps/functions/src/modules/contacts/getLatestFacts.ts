import { applyCorrections } from '@callega/core/calls';
import type { Call, CandidateFacts } from '@callega/core/documents';
import { compareDesc } from 'date-fns/compareDesc';

/** Returns the newest corrected value of each fact, or null when `calls` state none. */
export function getLatestFacts(calls: Call[]): CandidateFacts | null {
  const summaries = calls
    .toSorted((first, second) => compareDesc(first.startedAt, second.startedAt))
    .flatMap(({ summary, summaryCorrections }) =>
      summary === null ? [] : [applyCorrections(summary, summaryCorrections)],
    );

  function findNewestWith(field: keyof CandidateFacts): CandidateFacts | undefined {
    return summaries.find((summary) => summary[field] !== null);
  }

  const facts = {
    availability: findNewestWith('availability')?.availability ?? null,
    // An older call's start date could contradict the newest availability.
    availableFrom: findNewestWith('availability')?.availableFrom ?? null,
    hoursPerWeek: findNewestWith('hoursPerWeek')?.hoursPerWeek ?? null,
    travelTimeMin: findNewestWith('travelTimeMin')?.travelTimeMin ?? null,
  };
  return Object.values(facts).every((value) => value === null) ? null : facts;
}
