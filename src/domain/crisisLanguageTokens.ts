import { correctTypo } from './crisisLanguageTypos';
import { SPELLING_VARIANTS } from './crisisPhrases/spellingVariants';

export interface Token {
  word: string;
  /** The spaces and punctuation between the previous word and `word`. */
  separator: string;
  /** `Name` for a capitalized word such as "Frank", and `Number` for digits. */
  wordClass: 'Name' | 'Number' | null;
}

const APOSTROPHES = /['`´‘’‛ʼ′＇]/g;
// Combining accents, invisible format characters, and the asterisk in "k*ll" or "*die*".
const IGNORED_CHARACTERS = /[\u0300-\u036f\u00ad\u200b-\u200d\u2060*]/g;
const REPEATED_LETTER = /([a-z])\1\1+/gi;
const WORD = /([a-zA-Z0-9]+)/;
const CAPITALIZED_WORD = /^[A-Z][a-z]/;
const NUMBER = /^[0-9]+$/;
const WORD_SEPARATOR = /^[^\S\n]*$|^[-\u2010\u2011_]$/;

let standardWordsByVariant: Map<string, string[]> | undefined;

function indexSpellingVariants(): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const [standardSpelling, variants] of Object.entries(SPELLING_VARIANTS)) {
    const standardWords = standardSpelling.split(' ');
    for (const variant of variants.split(' ')) index.set(variant, standardWords);
  }
  return index;
}

function getWordClass(writtenWord: string): Token['wordClass'] {
  if (writtenWord >= 'a') return null;
  if (CAPITALIZED_WORD.test(writtenWord)) return 'Name';
  return NUMBER.test(writtenWord) ? 'Number' : null;
}

/** Splits `text` into lowercase words in standard spelling, with contractions expanded. */
export function tokenizeText(text: string): Token[] {
  standardWordsByVariant ??= indexSpellingVariants();
  // The capture group in WORD makes `parts` alternate between a separator and a word.
  const parts = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPEATED_LETTER, '$1')
    .split(WORD);

  const tokens: Token[] = [];
  for (let index = 1; index < parts.length; index += 2) {
    const writtenWord = parts[index]!;
    const word = writtenWord.toLowerCase();
    const separator = parts[index - 1]!;
    const standardWords = standardWordsByVariant.get(word);
    if (standardWords) {
      standardWords.forEach((standardWord, wordIndex) =>
        tokens.push({
          word: standardWord,
          separator: wordIndex === 0 ? separator : ' ',
          wordClass: null,
        }),
      );
    } else {
      tokens.push({ word: correctTypo(word), separator, wordClass: getWordClass(writtenWord) });
    }
  }
  return tokens;
}

/** True at both ends of the text, and where punctuation, an emoji or a line break precedes `index`. */
export function isClauseBoundary(tokens: Token[], index: number): boolean {
  const separator = tokens[index]?.separator;
  if (index === 0 || separator === undefined) return true;
  return separator !== ' ' && !WORD_SEPARATOR.test(separator);
}
