const SIBILANT_ENDING = /(s|sh|ch|x)$/;
const CONSONANT_Y_ENDING = /[^aeiou]y$/;
const DOUBLING_ENDING = /[^aeiou][aeiou][bdglmnprt]$/;

/** `word` and its regular inflections, spelled both with and without a change to the stem. */
export function inflectWord(word: string): string[] {
  const stem = word.endsWith('e') ? word.slice(0, -1) : word;
  const forms = [word, word + (SIBILANT_ENDING.test(word) ? 'es' : 's'), `${stem}ed`, `${stem}ing`];
  if (word.endsWith('e')) return forms.concat(`${word}ing`);
  if (CONSONANT_Y_ENDING.test(word)) {
    return forms.concat(`${word.slice(0, -1)}ies`, `${word.slice(0, -1)}ied`);
  }
  if (!DOUBLING_ENDING.test(word)) return forms;
  const doubledStem = word + word.slice(-1);
  return forms.concat(`${doubledStem}ed`, `${doubledStem}ing`);
}
