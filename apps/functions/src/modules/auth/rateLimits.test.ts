import fc from 'fast-check';
import { expect, test } from 'vitest';

import { appendEventTime, getRetryAfterSec } from './rateLimits';

const LIMIT = { maxCount: 3, windowSec: 60 };

test('allows an event exactly when the preceding window holds fewer than maxCount', () => {
  const property = fc.property(fc.array(fc.nat(40_000), { minLength: 20 }), (intervalsMs) => {
    const allowedTimesMs: number[] = [];
    let storedTimes: Date[] = [];
    let nowMs = 0;
    for (const intervalMs of intervalsMs) {
      nowMs += intervalMs;
      const recentCount = allowedTimesMs.filter((timeMs) => nowMs - timeMs < 60_000).length;

      const isAllowed = getRetryAfterSec(LIMIT, storedTimes, new Date(nowMs)) === 0;

      expect(isAllowed).toBe(recentCount < LIMIT.maxCount);
      if (!isAllowed) continue;
      allowedTimesMs.push(nowMs);
      storedTimes = appendEventTime(LIMIT, storedTimes, new Date(nowMs));
    }
  });

  fc.assert(property, { seed: 1 });
});

test('counts an event from an instance whose clock is ahead', () => {
  expect(getRetryAfterSec({ maxCount: 1, windowSec: 30 }, [new Date(2000)], new Date(0))).toBe(32);
});
