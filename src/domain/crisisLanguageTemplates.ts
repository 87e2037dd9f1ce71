import { isClauseBoundary, isSentenceBoundary, type Token } from './crisisLanguageTokens';
import { WORD_GROUPS } from './crisisPhrases/wordGroups';

/**
 * A node of a prefix tree of templates. `templates` holds what remains of each template below the
 * node. It is parsed by one term on the first visit, so a scan parses only what the text reaches.
 */
export interface TemplateTree {
  templates: readonly string[];
  branches?: Branches;
}

interface Branches {
  isComplete: boolean;
  /** Keyed by each word that the edge can start with, or by `CLAUSE_BOUNDARY` or `GAP`. */
  edgesByKey: Map<string, Edge[]>;
}

interface Edge {
  /** The alternatives of a `(a|b)` or `<group>` term, or null when the term is its own key. */
  alternatives: TemplateTree | null;
  next: TemplateTree;
}

export const CLAUSE_BOUNDARY = '/';
const GAP = '...';
const MAX_GAP_WORD_COUNT = 5;
const CLOSING_BRACKETS: Record<string, string> = { '(': ')', '[': ']' };

const alternativesByTerm = new Map<string, TemplateTree>();

export function appendToMap<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

function getFirstTerm(template: string): string {
  const closingBracket = CLOSING_BRACKETS[template.charAt(0)];
  const endIndex = closingBracket ? template.indexOf(closingBracket) + 1 : template.indexOf(' ');
  return endIndex > 0 ? template.slice(0, endIndex) : template;
}

function getAlternatives(term: string): TemplateTree | null {
  if (!'<(['.includes(term.charAt(0))) return null;
  let alternatives = alternativesByTerm.get(term);
  if (!alternatives) {
    const content = term.slice(1, -1);
    const templates = term.startsWith('<') ? WORD_GROUPS[content] : content.split('|');
    if (!templates) throw new Error(`WORD_GROUPS has no entry for ${term}`);
    alternatives = { templates };
    alternativesByTerm.set(term, alternatives);
  }
  return alternatives;
}

function parseBranches(templates: readonly string[]): Branches {
  const remaindersByTerm = new Map<string, string[]>();
  let isComplete = false;

  function addTemplate(template: string): void {
    if (template === '') {
      isComplete = true;
      return;
    }
    const term = getFirstTerm(template);
    const remainder = template.slice(term.length + 1);
    appendToMap(remaindersByTerm, term, remainder);
    if (term.startsWith('[')) addTemplate(remainder);
  }
  templates.forEach(addTemplate);

  const edgesByKey = new Map<string, Edge[]>();
  remaindersByTerm.forEach((remainders, term) => {
    const alternatives = getAlternatives(term);
    const edge = { alternatives, next: { templates: remainders } };
    if (alternatives)
      getFirstKeys(alternatives).forEach((key) => appendToMap(edgesByKey, key, edge));
    else appendToMap(edgesByKey, term, edge);
  });
  return { isComplete, edgesByKey };
}

function getBranches(tree: TemplateTree): Branches {
  return (tree.branches ??= parseBranches(tree.templates));
}

/** The words that a match of `tree` can start with, and `CLAUSE_BOUNDARY` if it can start there. */
export function getFirstKeys(tree: TemplateTree): string[] {
  return [...getBranches(tree).edgesByKey.keys()];
}

function followEdges(edges: Edge[], tokens: Token[], index: number, nextIndex: number): number[] {
  const endIndexes: number[] = [];
  for (const { alternatives, next } of edges) {
    const termEndIndexes = alternatives ? findMatchEnds(alternatives, tokens, index) : [nextIndex];
    for (const termEndIndex of termEndIndexes) {
      endIndexes.push(...findMatchEnds(next, tokens, termEndIndex));
    }
  }
  return endIndexes;
}

/** The exclusive end index of each match of `tree` that starts at `index`. */
export function findMatchEnds(tree: TemplateTree, tokens: Token[], index: number): number[] {
  const { isComplete, edgesByKey } = getBranches(tree);
  const endIndexes = isComplete ? [index] : [];

  const wordEdges = edgesByKey.get(tokens[index]?.word ?? '');
  if (wordEdges) endIndexes.push(...followEdges(wordEdges, tokens, index, index + 1));

  const boundaryEdges = edgesByKey.get(CLAUSE_BOUNDARY);
  if (boundaryEdges && isClauseBoundary(tokens, index)) {
    endIndexes.push(...followEdges(boundaryEdges, tokens, index, index));
  }

  const gapEdges = edgesByKey.get(GAP);
  for (let wordCount = 0; gapEdges && wordCount <= MAX_GAP_WORD_COUNT; wordCount++) {
    if (isSentenceBoundary(tokens, index + wordCount)) break;
    endIndexes.push(...followEdges(gapEdges, tokens, index, index + wordCount));
  }
  return endIndexes.length > 1 ? [...new Set(endIndexes)] : endIndexes;
}
