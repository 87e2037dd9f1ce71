export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function calculateMean(values: number[]): number {
  return calculateSum(values) / values.length;
}

function sumSquaredDeviations(values: number[]): number {
  const mean = calculateMean(values);
  return calculateSum(values.map((value) => (value - mean) ** 2));
}

/** The standard deviation with Bessel's correction. `values` must have at least 2 elements. */
export function calculateSampleSd(values: number[]): number {
  return Math.sqrt(sumSquaredDeviations(values) / (values.length - 1));
}

/** Student's two-sample t. It is infinite when the means differ and both samples are constant. */
export function calculatePooledT(first: number[], second: number[]): number {
  const pooledVariance =
    (sumSquaredDeviations(first) + sumSquaredDeviations(second)) /
    (first.length + second.length - 2);
  const standardError = Math.sqrt(pooledVariance * (1 / first.length + 1 / second.length));
  return (calculateMean(first) - calculateMean(second)) / standardError;
}

/** Every element of `items` that has the maximum value, in the order of `items`. */
export function findMaxima<Item>(items: readonly Item[], getValue: (item: Item) => number): Item[] {
  const values = items.map(getValue);
  const maxValue = Math.max(...values);
  return items.filter((_, index) => values[index] === maxValue);
}
