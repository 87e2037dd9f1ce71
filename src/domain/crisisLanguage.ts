import { meetsConditions } from './crisisLanguageConditions';
import { findMatches, labelTemplate, type TemplateTree } from './crisisLanguageTemplates';
import { tokenizeText } from './crisisLanguageTokens';
import { PHRASE_RULES } from './crisisPhrases/phraseRules';

type CrisisKind = 'self_harm' | 'recipient_harm';

const RULES = [...PHRASE_RULES.self_harm, ...PHRASE_RULES.recipient_harm];

/** The phrases of all rules, each labelled with the index of its rule in `RULES`. */
const ALL_PHRASES: TemplateTree = {
  templates: RULES.flatMap(({ phrases }, ruleIndex) =>
    phrases.map((phrase) => labelTemplate(phrase, ruleIndex)),
  ),
};

/** Returns `self_harm` when `text` contains both kinds. See docs/crisis-language.md. */
export function detectCrisisLanguage(text: string): CrisisKind | null {
  const tokens = tokenizeText(text);

  let result: CrisisKind | null = null;
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    const matches = findMatches(ALL_PHRASES, tokens, startIndex);
    for (let matchIndex = 0; matchIndex < matches.length; matchIndex++) {
      const { label: ruleIndex, endIndex } = matches[matchIndex]!;
      if (!meetsConditions(RULES[ruleIndex]!, tokens, startIndex, endIndex)) continue;
      if (ruleIndex < PHRASE_RULES.self_harm.length) return 'self_harm';
      result = 'recipient_harm';
    }
  }
  return result;
}
