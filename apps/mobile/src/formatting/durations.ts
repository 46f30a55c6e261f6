const padDigits = (value: number): string => String(value).padStart(2, '0');

/** Returns "45 sec", "4 min" or "1 h 5 min". */
export function formatDuration(durationSec: number): string {
  if (durationSec < 60) return `${Math.max(1, durationSec)} sec`;
  const minutes = Math.round(durationSec / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Returns "1:26" or "1:02:03". */
export function formatTimer(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
