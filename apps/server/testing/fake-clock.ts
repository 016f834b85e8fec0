import type { Clock } from '../src/infrastructure/clock.ts';

const START_INSTANT = '2027-01-08T12:00:00.000Z';

/** Starts on a fixed day, so that no test depends on today's date, and then runs at normal speed. */
export interface FakeClock extends Clock {
  set(instant: string): void;
  advance(durationMs: number): void;
  reset(): void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  const clock: FakeClock = {
    now: () => new Date(Date.now() + offsetMs),
    set(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
    reset: () => clock.set(START_INSTANT),
  };
  clock.reset();
  return clock;
}
