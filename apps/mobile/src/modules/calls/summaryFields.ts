import type { CandidateFacts, FactField } from '@callega/core/documents';
import type { CorrectionField } from '@callega/core/forms';

import { joinDetails } from '../../formatting/text';

export const SUMMARY_FIELD_LABELS: Record<CorrectionField, string> = {
  availability: 'Availability',
  hoursPerWeek: 'Hours per week',
  travelTimeMin: 'Travel time',
  text: 'Summary',
};

/** Returns null when the fact was not discussed. */
export function formatFact(facts: CandidateFacts, field: FactField): string | null {
  const value = facts[field];
  if (value === null) return null;
  return field === 'travelTimeMin' ? `${value} min` : String(value);
}

/** Returns "32 h · 40 min", without the amounts that were not discussed. */
export function formatAmounts({ hoursPerWeek, travelTimeMin }: CandidateFacts): string {
  // Without the hours before it, "40 min" reads as the duration of the call.
  const travelUnit = hoursPerWeek === null ? 'min travel' : 'min';
  return joinDetails(
    hoursPerWeek !== null && `${hoursPerWeek} h`,
    travelTimeMin !== null && `${travelTimeMin} ${travelUnit}`,
  );
}
