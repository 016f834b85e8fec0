import { systemClock } from '../../../apps/server/src/infrastructure/clock.ts';

// Each server process loads this file first, so that the dates in the factories do not depend on today's date.
const offsetMs = Number(process.env.CLOCK_OFFSET_MS);
systemClock.now = () => new Date(Date.now() + offsetMs);
