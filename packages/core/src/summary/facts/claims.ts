/** How firmly the words tie a value to the candidate. */
export const STRENGTH = {
  /** Neither asked for nor ruled out. It counts only in a call that gives another fact. */
  possible: 1,
  /** Mentioned without being asked, or a description such as "it is 20 minutes from here". */
  mentioned: 2,
  /** Part of an answer, or a bound that the candidate would put up with. */
  implied: 3,
  /** Asked for, given as the answer, corrected to or agreed to. */
  stated: 4,
} as const;

export type Strength = (typeof STRENGTH)[keyof typeof STRENGTH];

/** Returns the last of the strongest claims, so that a correction wins. */
export function selectClaim<Claim extends { strength: Strength }>(claims: Claim[]): Claim | null {
  return claims.reduce<Claim | null>(
    (best, claim) => (best && best.strength > claim.strength ? best : claim),
    null,
  );
}
