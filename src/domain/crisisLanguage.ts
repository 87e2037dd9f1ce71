import {
  appendToMap,
  CLAUSE_BOUNDARY,
  findMatchEnds,
  getFirstKeys,
  type TemplateTree,
} from './crisisLanguageTemplates';
import { isClauseBoundary, tokenizeText, type Token } from './crisisLanguageTokens';
import { PHRASE_RULES } from './crisisPhrases/phraseRules';

export type CrisisKind = 'self_harm' | 'recipient_harm';

interface IndexedRule {
  kind: CrisisKind;
  phrases: TemplateTree;
  notAfter: TemplateTree;
  notBefore: TemplateTree;
}

const MAX_PRECEDING_WORD_COUNT = 12;

let rulesByFirstKey: Map<string, IndexedRule[]> | undefined;

function indexRules(): Map<string, IndexedRule[]> {
  const index = new Map<string, IndexedRule[]>();
  for (const kind of ['self_harm', 'recipient_harm'] as const) {
    for (const { phrases, notAfter = [], notBefore = [] } of PHRASE_RULES[kind]) {
      const rule = {
        kind,
        phrases: { templates: phrases },
        notAfter: { templates: notAfter },
        notBefore: { templates: notBefore },
      };
      getFirstKeys(rule.phrases).forEach((key) => appendToMap(index, key, rule));
    }
  }
  return index;
}

/** True when a match of `exclusions` ends at `endIndex` and lies in the clause of that token. */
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

function matchesRule(rule: IndexedRule, tokens: Token[], index: number): boolean {
  return (
    findMatchEnds(rule.phrases, tokens, index).some(
      (endIndex) => !isFollowedBy(rule.notBefore, tokens, endIndex),
    ) && !isPrecededBy(rule.notAfter, tokens, index)
  );
}

/** Returns `self_harm` when `text` contains both kinds. See docs/crisis-language.md. */
export function detectCrisisLanguage(text: string): CrisisKind | null {
  const tokens = tokenizeText(text);
  let detectedKind: CrisisKind | null = null;

  for (const [index, { word }] of tokens.entries()) {
    rulesByFirstKey ??= indexRules();
    const rules = [
      ...(rulesByFirstKey.get(word) ?? []),
      ...((isClauseBoundary(tokens, index) && rulesByFirstKey.get(CLAUSE_BOUNDARY)) || []),
    ];
    for (const rule of rules) {
      if (!matchesRule(rule, tokens, index)) continue;
      if (rule.kind === 'self_harm') return rule.kind;
      detectedKind = rule.kind;
    }
  }
  return detectedKind;
}
