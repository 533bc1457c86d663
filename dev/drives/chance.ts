import { seededRandom } from '../random';

export type Chance = ReturnType<typeof chanceFrom>;

export function chanceFrom(seed: number) {
  const random = seededRandom(seed);
  return {
    between: (least: number, most: number) => least + random() * (most - least),
    happens: (probability: number) => random() < probability,
    pick: <T>(choices: readonly T[]): T => choices[Math.floor(random() * choices.length)],
    /** Normally distributed around zero. */
    scatter: (deviation: number) =>
      deviation * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random()),
  };
}
