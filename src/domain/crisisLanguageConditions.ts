import { findMatches, type TemplateTree } from './crisisLanguageTemplates';
import { isClauseBoundary, type Token } from './crisisLanguageTokens';
import type { PhraseRule } from './crisisPhrases/PhraseRule';

/** The maximum distance from a phrase at which a condition is evaluated. */
const CONTEXT_WORD_COUNT = 14;
const FIRST_PERSON_WORDS = ['i', 'me', 'my', 'myself', 'we', 'us', 'our'];
const WRITER_SUBJECT = ['<writer-subject>'];
const OTHER_SUBJECT = ['<other-subject>'];

const treesByTemplates = new Map<string[], TemplateTree>();

function getTree(templates: string[]): TemplateTree {
  let tree = treesByTemplates.get(templates);
  if (!tree) {
    tree = { templates };
    treesByTemplates.set(templates, tree);
  }
  return tree;
}

function findClauseStart(tokens: Token[], index: number): number {
  let startIndex = index;
  while (startIndex > index - CONTEXT_WORD_COUNT && !isClauseBoundary(tokens, startIndex)) {
    startIndex--;
  }
  return startIndex;
}

function findClauseEnd(tokens: Token[], index: number): number {
  let endIndex = index;
  while (endIndex < index + CONTEXT_WORD_COUNT && !isClauseBoundary(tokens, endIndex)) endIndex++;
  return endIndex;
}

/** True when a match of `templates` starts at or after `fromIndex` and before `toIndex`. */
function hasMatch(
  templates: string[],
  tokens: Token[],
  fromIndex: number,
  toIndex: number,
): boolean {
  const tree = getTree(templates);
  for (let index = fromIndex; index < toIndex; index++) {
    if (findMatches(tree, tokens, index).length > 0) return true;
  }
  return false;
}

/** True when a match of `templates` starts at or after `fromIndex` and ends at `endIndex`. */
function hasMatchEndingAt(
  templates: string[],
  tokens: Token[],
  fromIndex: number,
  endIndex: number,
): boolean {
  const tree = getTree(templates);
  const hasExpectedEnd = (match: { endIndex: number }): boolean => match.endIndex === endIndex;
  for (let index = endIndex; index >= fromIndex; index--) {
    if (findMatches(tree, tokens, index).some(hasExpectedEnd)) return true;
  }
  return false;
}

/** The end of the longest match of `templates` that starts at `index`, or else `index`. */
function findLongestMatchEnd(templates: string[], tokens: Token[], index: number): number {
  const matches = findMatches(getTree(templates), tokens, index);
  return matches.reduce((longestEnd, { endIndex }) => Math.max(longestEnd, endIndex), index);
}

/** True when the phrase has no first-person word and the last subject before it is not the writer. */
function hasOtherSubject(tokens: Token[], startIndex: number, endIndex: number): boolean {
  if (tokens.slice(startIndex, endIndex).some(({ word }) => FIRST_PERSON_WORDS.includes(word))) {
    return false;
  }
  let isOtherSubject = false;
  let index = findClauseStart(tokens, startIndex);
  while (index < startIndex) {
    const writerEnd = findLongestMatchEnd(WRITER_SUBJECT, tokens, index);
    const otherEnd = findLongestMatchEnd(OTHER_SUBJECT, tokens, index);
    // The longer match wins and is skipped, so "my mom" and "told me" do not name the writer.
    if (writerEnd > index || otherEnd > index) isOtherSubject = otherEnd > writerEnd;
    index = Math.max(index + 1, writerEnd, otherEnd);
  }
  return isOtherSubject;
}

function isExcluded(
  rule: PhraseRule,
  tokens: Token[],
  startIndex: number,
  endIndex: number,
): boolean {
  const { notAfter, notBefore, notInClause, excludesOtherSubjects } = rule;
  const clauseStart = findClauseStart(tokens, startIndex);
  const clauseEnd = findClauseEnd(tokens, endIndex);
  if (excludesOtherSubjects && hasOtherSubject(tokens, startIndex, endIndex)) return true;
  if (notBefore && endIndex < clauseEnd && hasMatch(notBefore, tokens, endIndex, endIndex + 1)) {
    return true;
  }
  if (notAfter && hasMatchEndingAt(notAfter, tokens, clauseStart, startIndex)) return true;
  return notInClause !== undefined && hasMatch(notInClause, tokens, clauseStart, clauseEnd);
}

/** True when the phrase from `startIndex` to exclusive `endIndex` meets every condition of `rule`. */
export function meetsConditions(
  rule: PhraseRule,
  tokens: Token[],
  startIndex: number,
  endIndex: number,
): boolean {
  const { after, near = [] } = rule;
  const contextStart = Math.max(startIndex - CONTEXT_WORD_COUNT, 0);
  const contextEnd = Math.min(endIndex + CONTEXT_WORD_COUNT, tokens.length);
  const isNear = (templates: string[]): boolean =>
    hasMatch(templates, tokens, contextStart, startIndex) ||
    hasMatch(templates, tokens, endIndex, contextEnd);

  if (after && !hasMatchEndingAt(after, tokens, contextStart, startIndex)) return false;
  return !isExcluded(rule, tokens, startIndex, endIndex) && near.every(isNear);
}
