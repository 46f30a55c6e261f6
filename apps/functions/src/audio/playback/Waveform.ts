import { getSampleCount, type PcmAudio } from '../PcmAudio';

const PEAK_COUNT = 200;
const INTERVAL_MS = 50;
/** The smallest amplitude that is drawn at full height, so that line noise stays flat. */
const MIN_SCALE = 2000;

/** Collects the peak amplitudes of a recording whose duration is not known in advance. */
export class Waveform {
  private readonly intervalPeaks: number[] = [];
  private currentPeak = 0;
  private currentLength = 0;

  addAudio({ samples, sampleRate }: PcmAudio): void {
    const intervalLength = getSampleCount(INTERVAL_MS, sampleRate);
    for (const sample of samples) {
      this.currentPeak = Math.max(this.currentPeak, Math.abs(sample));
      this.currentLength += 1;
      if (this.currentLength < intervalLength) continue;
      this.intervalPeaks.push(this.currentPeak);
      this.currentPeak = 0;
      this.currentLength = 0;
    }
  }

  /**
   * Returns PEAK_COUNT values from 0 to 1. Each is the mean of its intervals' peaks, because
   * their maximum is almost constant over a long call.
   */
  getPeaks(): number[] {
    const intervalsPerPeak = this.intervalPeaks.length / PEAK_COUNT;
    const peaks = Array.from({ length: PEAK_COUNT }, (_, index) => {
      const start = Math.floor(index * intervalsPerPeak);
      const values = this.intervalPeaks.slice(start, Math.ceil((index + 1) * intervalsPerPeak));
      return values.reduce((total, value) => total + value / values.length, 0);
    });
    const scale = Math.max(MIN_SCALE, ...peaks);
    return peaks.map((peak) => Number((peak / scale).toFixed(2)));
  }
}
