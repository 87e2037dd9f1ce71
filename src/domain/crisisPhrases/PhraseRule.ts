/** Every string except `example` is a template in the notation of docs/crisis-language.md. */
export interface PhraseRule {
  /** A sentence that the rule matches. */
  example: string;
  /** The keywords of the rule. The conditions below are evaluated only where one matches. */
  phrases: string[];
  /** Requires one of these directly before the phrase. */
  after?: string[];
  /** Requires a match of each list within `CONTEXT_WORD_COUNT` words, on either side. */
  near?: string[][];
  /** Cancels a match that directly follows one of these in the same clause. */
  notAfter?: string[];
  /** Cancels a match that directly precedes one of these in the same clause. */
  notBefore?: string[];
  /** Cancels a match whose clause contains one of these. */
  notInClause?: string[];
  /** Cancels a match when the last subject in its clause is an `<other-subject>`. */
  excludesOtherSubjects?: true;
}
