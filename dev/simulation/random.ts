import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

/** A normal variate with mean 0, by the Box–Muller transform. */
export function sampleNormal(generator: RandomGenerator, sd: number): number {
  const radius = Math.sqrt(-2 * Math.log(1 - uniformFloat64(generator)));
  return sd * radius * Math.cos(2 * Math.PI * uniformFloat64(generator));
}

export function sampleBoolean(generator: RandomGenerator, probability: number): boolean {
  return uniformFloat64(generator) < probability;
}

export function sampleElement<Element>(
  generator: RandomGenerator,
  elements: readonly Element[],
): Element {
  const element = elements[uniformInt(generator, 0, Math.max(0, elements.length - 1))];
  if (element === undefined) throw new RangeError('elements is empty');
  return element;
}
