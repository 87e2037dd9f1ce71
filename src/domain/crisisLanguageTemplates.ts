import { isClauseBoundary, type Token } from './crisisLanguageTokens';
import { WORD_GROUPS } from './crisisPhrases/wordGroups';

/**
 * A node of a prefix tree of templates. `templates` holds what remains of each template below the
 * node. Their first terms are parsed on the first visit, so a scan parses only what it reaches.
 */
export interface TemplateTree {
  templates: string[];
  branches?: Branches;
}

interface Branches {
  isComplete: boolean;
  /** A key is a word, a word class or `CLAUSE_BOUNDARY`. A group's edge is under each first key. */
  edgesByKey: Map<string, Edge[]>;
  hasBoundaryEdges: boolean;
  gapChild: TemplateTree | undefined;
}

interface Edge {
  /** The templates of a `<group>` term, or null when the term is the key itself. */
  group: TemplateTree | null;
  child: TemplateTree;
}

const CLAUSE_BOUNDARY = '/';
const GAP = '...';
const MAX_GAP_WORD_COUNT = 6;

const groupsByTerm = new Map<string, TemplateTree>();

function getGroup(term: string): TemplateTree {
  let group = groupsByTerm.get(term);
  if (!group) {
    const templates = WORD_GROUPS[term.slice(1, -1)];
    if (!templates) throw new Error(`WORD_GROUPS has no entry for ${term}`);
    group = { templates };
    groupsByTerm.set(term, group);
  }
  return group;
}

/** Groups `templates` by first term, after it expands a leading `(a|b)` or `[a|b]`. */
function splitByFirstTerm(templates: string[]): Map<string, TemplateTree> {
  const childrenByTerm = new Map<string, TemplateTree>();

  function addRemainder(term: string, remainder: string): void {
    const child = childrenByTerm.get(term);
    if (child) child.templates.push(remainder);
    else childrenByTerm.set(term, { templates: [remainder] });
  }

  function addTemplate(template: string): void {
    const isOptional = template[0] === '[';
    if (!isOptional && template[0] !== '(') {
      const spaceIndex = template.indexOf(' ');
      if (spaceIndex < 0) addRemainder(template, '');
      else addRemainder(template.slice(0, spaceIndex), template.slice(spaceIndex + 1));
      return;
    }
    const bracketIndex = template.indexOf(isOptional ? ']' : ')');
    const suffix = template.slice(bracketIndex + 1);
    const remainder = suffix.slice(1);
    const alternatives = template.slice(1, bracketIndex).split('|');
    alternatives.forEach((alternative) => {
      if (alternative.includes(' ')) addTemplate(alternative + suffix);
      else addRemainder(alternative, remainder);
    });
    if (isOptional) addTemplate(remainder);
  }

  templates.forEach(addTemplate);
  return childrenByTerm;
}

function parseBranches(tree: TemplateTree): Branches {
  const childrenByTerm = splitByFirstTerm(tree.templates);
  const edgesByKey = new Map<string, Edge[]>();

  childrenByTerm.forEach((child, term) => {
    if (term === '' || term === GAP) return;
    const group = term[0] === '<' ? getGroup(term) : null;
    // Keys share this array, so it is never mutated.
    const termEdges = [{ group, child }];
    const addEdge = (_: unknown, key: string): void => {
      edgesByKey.set(key, edgesByKey.get(key)?.concat(termEdges) ?? termEdges);
    };
    if (group) (group.branches ?? parseBranches(group)).edgesByKey.forEach(addEdge);
    else addEdge(null, term);
  });

  tree.branches = {
    isComplete: childrenByTerm.has(''),
    edgesByKey,
    hasBoundaryEdges: edgesByKey.has(CLAUSE_BOUNDARY),
    gapChild: childrenByTerm.get(GAP),
  };
  return tree.branches;
}

/** The exclusive end index of each match of `root` that starts at `startIndex`. */
export function findMatchEnds(root: TemplateTree, tokens: Token[], startIndex: number): number[] {
  const endIndexes: number[] = [];
  visitNode(root, tokens, startIndex, endIndexes);
  return endIndexes;
}

function visitNode(tree: TemplateTree, tokens: Token[], index: number, endIndexes: number[]): void {
  const branches = tree.branches ?? parseBranches(tree);
  if (branches.isComplete && !endIndexes.includes(index)) endIndexes.push(index);

  const token = tokens[index];
  const wordEdges = token && branches.edgesByKey.get(token.word);
  if (wordEdges) followEdges(wordEdges, tokens, index, index + 1, endIndexes);

  const classEdges = token?.wordClass && branches.edgesByKey.get(token.wordClass);
  if (classEdges) followEdges(classEdges, tokens, index, index + 1, endIndexes);

  if (branches.hasBoundaryEdges && isClauseBoundary(tokens, index)) {
    followEdges(branches.edgesByKey.get(CLAUSE_BOUNDARY)!, tokens, index, index, endIndexes);
  }

  if (branches.gapChild) {
    const lastIndex = Math.min(index + MAX_GAP_WORD_COUNT, tokens.length);
    for (let gapEndIndex = index; gapEndIndex <= lastIndex; gapEndIndex++) {
      visitNode(branches.gapChild, tokens, gapEndIndex, endIndexes);
    }
  }
}

// The loops are indexed because an interpreter allocates an iterator for each `for...of`.
function followEdges(
  edges: Edge[],
  tokens: Token[],
  index: number,
  keyEndIndex: number,
  endIndexes: number[],
): void {
  for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
    const { group, child } = edges[edgeIndex]!;
    const termEndIndexes = group ? findMatchEnds(group, tokens, index) : [keyEndIndex];
    for (let matchIndex = 0; matchIndex < termEndIndexes.length; matchIndex++) {
      visitNode(child, tokens, termEndIndexes[matchIndex]!, endIndexes);
    }
  }
}
