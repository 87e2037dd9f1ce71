import { inflectWord } from './crisisLanguageInflection';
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

interface Match {
  /** Exclusive. */
  endIndex: number;
  label: number;
}

interface Branches {
  /** The labels of the templates that end at this node. */
  labels: number[];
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
const INFLECTION_MARKER = '~';
const LABEL_MARKER = '#';
const DEFAULT_LABEL = 0;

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

/** Appends a term that makes each match of `template` report `label`. */
export function labelTemplate(template: string, label: number): string {
  return `${template} ${LABEL_MARKER}${label}`;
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

function getTermKeys(term: string, group: TemplateTree | null): string[] {
  if (group) return Array.from((group.branches ?? parseBranches(group)).edgesByKey.keys());
  return term.endsWith(INFLECTION_MARKER) ? inflectWord(term.slice(0, -1)) : [term];
}

// Loops from here on are indexed, because an interpreter allocates an iterator for each `for...of`.
function parseBranches(tree: TemplateTree): Branches {
  const childrenByTerm = splitByFirstTerm(tree.templates);
  const edgesByKey = new Map<string, Edge[]>();
  const labels: number[] = [];

  childrenByTerm.forEach((child, term) => {
    if (term === '') labels.push(DEFAULT_LABEL);
    else if (term[0] === LABEL_MARKER) labels.push(Number(term.slice(1)));
    else if (term !== GAP) {
      const group = term[0] === '<' ? getGroup(term) : null;
      const keys = getTermKeys(term, group);
      // Keys share this array, so it is never mutated.
      const termEdges = [{ group, child }];
      for (let keyIndex = 0; keyIndex < keys.length; keyIndex++) {
        const key = keys[keyIndex]!;
        edgesByKey.set(key, edgesByKey.get(key)?.concat(termEdges) ?? termEdges);
      }
    }
  });

  tree.branches = {
    labels,
    edgesByKey,
    hasBoundaryEdges: edgesByKey.has(CLAUSE_BOUNDARY),
    gapChild: childrenByTerm.get(GAP),
  };
  return tree.branches;
}

/** Each match of `root` that starts at `startIndex`. */
export function findMatches(root: TemplateTree, tokens: Token[], startIndex: number): Match[] {
  const matches: Match[] = [];
  visitNode(root, tokens, startIndex, matches);
  return matches;
}

function addMatches(labels: number[], endIndex: number, matches: Match[]): void {
  labels.forEach((label) => {
    const isDuplicate = matches.some(
      (match) => match.endIndex === endIndex && match.label === label,
    );
    if (!isDuplicate) matches.push({ endIndex, label });
  });
}

function visitNode(tree: TemplateTree, tokens: Token[], index: number, matches: Match[]): void {
  const branches = tree.branches ?? parseBranches(tree);
  if (branches.labels.length > 0) addMatches(branches.labels, index, matches);

  const token = tokens[index];
  const wordEdges = token && branches.edgesByKey.get(token.word);
  if (wordEdges) followEdges(wordEdges, tokens, index, index + 1, matches);

  const classEdges = token?.wordClass && branches.edgesByKey.get(token.wordClass);
  if (classEdges) followEdges(classEdges, tokens, index, index + 1, matches);

  if (branches.hasBoundaryEdges && isClauseBoundary(tokens, index)) {
    followEdges(branches.edgesByKey.get(CLAUSE_BOUNDARY)!, tokens, index, index, matches);
  }

  if (branches.gapChild) {
    const lastIndex = Math.min(index + MAX_GAP_WORD_COUNT, tokens.length);
    for (let gapEndIndex = index; gapEndIndex <= lastIndex; gapEndIndex++) {
      visitNode(branches.gapChild, tokens, gapEndIndex, matches);
    }
  }
}

function followEdges(
  edges: Edge[],
  tokens: Token[],
  index: number,
  keyEndIndex: number,
  matches: Match[],
): void {
  for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
    const { group, child } = edges[edgeIndex]!;
    if (!group) {
      visitNode(child, tokens, keyEndIndex, matches);
      continue;
    }
    const groupMatches = findMatches(group, tokens, index);
    for (let matchIndex = 0; matchIndex < groupMatches.length; matchIndex++) {
      visitNode(child, tokens, groupMatches[matchIndex]!.endIndex, matches);
    }
  }
}
