import { MAX_AMOUNT } from '../values/index.ts';

/** Raises `maxRent` by round steps (100 for a budget of 1,500) until it covers `rent`. */
export function calculateSuggestedMaxRent(maxRent: number, rent: number): number {
  const step = 10 ** Math.max(0, String(maxRent).length - 2);
  return Math.min(MAX_AMOUNT, maxRent + Math.ceil((rent - maxRent) / step) * step);
}
