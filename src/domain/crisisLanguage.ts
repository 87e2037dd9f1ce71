import { findMatchEnds, type TemplateTree } from './crisisLanguageTemplates';
import { isClauseBoundary, tokenizeText, type Token } from './crisisLanguageTokens';
import type { PhraseRule } from './crisisPhrases/PhraseRule';
import { PHRASE_RULES } from './crisisPhrases/phraseRules';

type CrisisKind = 'self_harm' | 'recipient_harm';

interface RuleTrees {
  phrases: TemplateTree;
  notAfter: TemplateTree;
  notBefore: TemplateTree;
  excludesOtherSubjects: boolean;
}

interface Matcher {
  /** The phrases of all rules, so that one lookup rejects most token indexes. */
  allPhrases: TemplateTree;
  selfHarmRules: RuleTrees[];
  recipientHarmRules: RuleTrees[];
}

const MAX_PRECEDING_WORD_COUNT = 12;
const FIRST_PERSON_WORDS = ['i', 'me', 'my', 'myself', 'we', 'us', 'our'];
const OTHER_SUBJECT: TemplateTree = { templates: ['<someone-else>'] };

let matcher: Matcher | undefined;

function createRuleTrees(rule: PhraseRule): RuleTrees {
  return {
    phrases: { templates: rule.phrases },
    notAfter: { templates: rule.notAfter ?? [] },
    notBefore: { templates: rule.notBefore ?? [] },
    excludesOtherSubjects: rule.excludesOtherSubjects ?? false,
  };
}

function createMatcher(): Matcher {
  const allRules = Object.values(PHRASE_RULES).flat();
  return {
    allPhrases: { templates: allRules.flatMap((rule) => rule.phrases) },
    selfHarmRules: PHRASE_RULES.self_harm.map(createRuleTrees),
    recipientHarmRules: PHRASE_RULES.recipient_harm.map(createRuleTrees),
  };
}

/** True when a match of `exclusions` ends at `endIndex`, in the clause of that token. */
function isPrecededBy(exclusions: TemplateTree, tokens: Token[], endIndex: number): boolean {
  for (let index = endIndex - 1; index >= endIndex - MAX_PRECEDING_WORD_COUNT; index--) {
    if (isClauseBoundary(tokens, index + 1)) return false;
    if (findMatchEnds(exclusions, tokens, index).includes(endIndex)) return true;
  }
  return false;
}

/** True when a match of `exclusions` starts at `index`, in the clause of the previous token. */
function isFollowedBy(exclusions: TemplateTree, tokens: Token[], index: number): boolean {
  return !isClauseBoundary(tokens, index) && findMatchEnds(exclusions, tokens, index).length > 0;
}

function hasOtherSubject(tokens: Token[], startIndex: number, endIndex: number): boolean {
  return (
    !tokens.slice(startIndex, endIndex).some(({ word }) => FIRST_PERSON_WORDS.includes(word)) &&
    isPrecededBy(OTHER_SUBJECT, tokens, startIndex)
  );
}

function matchesRule(rule: RuleTrees, tokens: Token[], index: number): boolean {
  return findMatchEnds(rule.phrases, tokens, index).some(
    (endIndex) =>
      !isFollowedBy(rule.notBefore, tokens, endIndex) &&
      !isPrecededBy(rule.notAfter, tokens, index) &&
      !(rule.excludesOtherSubjects && hasOtherSubject(tokens, index, endIndex)),
  );
}

/** Returns `self_harm` when `text` contains both kinds. See docs/crisis-language.md. */
export function detectCrisisLanguage(text: string): CrisisKind | null {
  const { allPhrases, selfHarmRules, recipientHarmRules } = (matcher ??= createMatcher());
  const tokens = tokenizeText(text);

  const phraseIndexes: number[] = [];
  for (let index = 0; index < tokens.length; index++) {
    if (findMatchEnds(allPhrases, tokens, index).length > 0) phraseIndexes.push(index);
  }
  const hasMatch = (rule: RuleTrees): boolean =>
    phraseIndexes.some((index) => matchesRule(rule, tokens, index));

  if (selfHarmRules.some(hasMatch)) return 'self_harm';
  return recipientHarmRules.some(hasMatch) ? 'recipient_harm' : null;
}
