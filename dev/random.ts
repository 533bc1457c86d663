import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Like `Math.random`, but the same seed gives the same numbers. */
export function seededRandom(seed: number): () => number {
  const generator = xoroshiro128plus(seed);
  // Close seeds start out alike, so move far along the sequence first.
  generator.jump();
  return () => (generator.next() >>> 0) / 2 ** 32;
}
