/** "1 record" or "3 records". Hermes has no `Intl.PluralRules`, and every noun used is regular. */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}
