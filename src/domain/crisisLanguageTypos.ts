import { TYPO_EXCEPTIONS, TYPO_TOLERANT_WORDS } from './crisisPhrases/spellingVariants';

/** True when at most one insertion, deletion, substitution or transposition separates the words. */
function isWithinOneEdit(word: string, keyword: string): boolean {
  if (Math.abs(word.length - keyword.length) > 1) return false;
  let index = 0;
  while (index < word.length && word[index] === keyword[index]) index++;
  const wordRest = word.slice(index + 1);
  const keywordRest = keyword.slice(index + 1);
  return (
    wordRest === keyword.slice(index) ||
    word.slice(index) === keywordRest ||
    wordRest === keywordRest ||
    word.slice(index) === `${keyword[index + 1]}${keyword[index]}${keyword.slice(index + 2)}`
  );
}

const MIN_WORD_LENGTH = 5;
const PREFIX_LENGTH = 2;
const KEYWORD_PREFIXES = new Set(TYPO_TOLERANT_WORDS.map((word) => word.slice(0, PREFIX_LENGTH)));

/** The entry of `TYPO_TOLERANT_WORDS` that lowercase `word` misspells, or else `word`. */
export function correctTypo(word: string): string {
  if (word.length < MIN_WORD_LENGTH) return word;
  const prefix = word.slice(0, PREFIX_LENGTH);
  if (!KEYWORD_PREFIXES.has(prefix)) return word;
  if (TYPO_TOLERANT_WORDS.includes(word) || TYPO_EXCEPTIONS.includes(word)) return word;
  return (
    TYPO_TOLERANT_WORDS.find(
      (keyword) => keyword.startsWith(prefix) && isWithinOneEdit(word, keyword),
    ) ?? word
  );
}
