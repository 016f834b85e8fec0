import { createHash } from 'node:crypto';

export interface Random {
  /** Both bounds are included. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
  pickBoolean(probability?: number): boolean;
}

/** The same seed gives the same sequence, so every developer sees the same demo data. */
export function createRandom(seed: string): Random {
  let drawCount = 0;

  function drawFraction(): number {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  const pickInteger = (min: number, max: number): number => min + Math.floor(drawFraction() * (max - min + 1));
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)] ?? items[0],
    pickBoolean: (probability = 0.5) => drawFraction() < probability,
  };
}
