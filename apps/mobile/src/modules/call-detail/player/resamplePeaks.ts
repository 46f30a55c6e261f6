/** Returns `barCount` values, each the mean of the peaks that its bar covers. */
export function resamplePeaks(peaks: readonly number[], barCount: number): number[] {
  const peaksPerBar = peaks.length / barCount;
  return Array.from({ length: barCount }, (_, barIndex) => {
    const barPeaks = peaks.slice(
      Math.floor(barIndex * peaksPerBar),
      Math.ceil((barIndex + 1) * peaksPerBar),
    );
    return barPeaks.reduce((mean, peak) => mean + peak / barPeaks.length, 0);
  });
}
