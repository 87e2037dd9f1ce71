/**
 * Limits an edit to `maxLength` code points by shortening the inserted text, so that typing in the
 * middle of a full field never removes its end. TextInput's own `maxLength` counts UTF-16 units,
 * which makes an emoji two characters.
 */
export function limitInsertion(previousText: string, nextText: string, maxLength: number): string {
  const next = Array.from(nextText);
  if (next.length <= maxLength) return nextText;

  const previous = Array.from(previousText);
  const maxSuffixLength = Math.min(previous.length, maxLength);
  let suffixLength = 0;
  while (
    suffixLength < maxSuffixLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return [
    ...next.slice(0, maxLength - suffixLength),
    ...next.slice(next.length - suffixLength),
  ].join('');
}
