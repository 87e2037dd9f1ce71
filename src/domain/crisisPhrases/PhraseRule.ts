/** Every string is a template in the notation of docs/crisis-language.md. */
export interface PhraseRule {
  phrases: string[];
  /** Cancels a match that follows `<someone-else>` and contains none of `FIRST_PERSON_WORDS`. */
  excludesOtherSubjects?: true;
  /** Cancels a match of `phrases` that directly follows one of these in the same clause. */
  notAfter?: string[];
  /** Cancels a match of `phrases` that directly precedes one of these in the same clause. */
  notBefore?: string[];
}
