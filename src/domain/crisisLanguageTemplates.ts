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
  /** Keyed by a word, `Name` or `Number`. */
  childrenByWord: Map<string, TemplateTree>;
  /** Keyed by each word that the group can start with. */
  groupEdgesByWord: Map<string, GroupEdge[]> | undefined;
  hasBoundary: boolean;
  gapChild: TemplateTree | undefined;
}

interface GroupEdge {
  group: TemplateTree;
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

function indexGroupEdges(childrenByGroup: Map<string, TemplateTree>): Map<string, GroupEdge[]> {
  const edgesByWord = new Map<string, GroupEdge[]>();
  childrenByGroup.forEach((child, term) => {
    const edge = { group: getGroup(term), child };
    const addEdge = (_: unknown, word: string): void => {
      const edges = edgesByWord.get(word);
      if (!edges) edgesByWord.set(word, [edge]);
      else if (!edges.includes(edge)) edges.push(edge);
    };
    const { childrenByWord, groupEdgesByWord } = getBranches(edge.group);
    childrenByWord.forEach(addEdge);
    groupEdgesByWord?.forEach(addEdge);
  });
  return edgesByWord;
}

function parseBranches(templates: string[]): Branches {
  const childrenByWord = new Map<string, TemplateTree>();
  const childrenByGroup = new Map<string, TemplateTree>();
  let isComplete = false;

  /** Adds the template that consists of `sequence`, which has no brackets, then `remainder`. */
  function addSequence(sequence: string, remainder: string): void {
    const spaceIndex = sequence.indexOf(' ');
    const term = spaceIndex < 0 ? sequence : sequence.slice(0, spaceIndex);
    const template = spaceIndex < 0 ? remainder : `${sequence.slice(spaceIndex + 1)} ${remainder}`;
    const children = term[0] === '<' ? childrenByGroup : childrenByWord;
    const child = children.get(term);
    if (child) child.templates.push(template);
    else children.set(term, { templates: [template] });
  }

  function addTemplate(template: string): void {
    if (template === '') {
      isComplete = true;
    } else if (template[0] === '(' || template[0] === '[') {
      const isOptional = template[0] === '[';
      const endIndex = template.indexOf(isOptional ? ']' : ')');
      const remainder = template.slice(endIndex + 2);
      const alternatives = template.slice(1, endIndex).split('|');
      alternatives.forEach((alternative) => addSequence(alternative, remainder));
      if (isOptional) addTemplate(remainder);
    } else {
      const endIndex = template.indexOf(' ');
      if (endIndex < 0) addSequence(template, '');
      else addSequence(template.slice(0, endIndex), template.slice(endIndex + 1));
    }
  }

  templates.forEach(addTemplate);
  const groupEdgesByWord = childrenByGroup.size > 0 ? indexGroupEdges(childrenByGroup) : undefined;
  return {
    isComplete,
    childrenByWord,
    groupEdgesByWord,
    hasBoundary: childrenByWord.has(CLAUSE_BOUNDARY) || !!groupEdgesByWord?.has(CLAUSE_BOUNDARY),
    gapChild: childrenByWord.get(GAP),
  };
}

function getBranches(tree: TemplateTree): Branches {
  return (tree.branches ??= parseBranches(tree.templates));
}

function collectWordMatchEnds(
  { childrenByWord, groupEdgesByWord }: Branches,
  word: string,
  tokens: Token[],
  index: number,
  endIndexes: number[],
): void {
  const child = childrenByWord.get(word);
  if (child)
    collectMatchEnds(child, tokens, word === CLAUSE_BOUNDARY ? index : index + 1, endIndexes);

  groupEdgesByWord?.get(word)?.forEach((edge) => {
    findMatchEnds(edge.group, tokens, index).forEach((groupEndIndex) =>
      collectMatchEnds(edge.child, tokens, groupEndIndex, endIndexes),
    );
  });
}

function collectMatchEnds(
  tree: TemplateTree,
  tokens: Token[],
  index: number,
  endIndexes: number[],
): void {
  const branches = tree.branches ?? getBranches(tree);
  if (branches.isComplete && !endIndexes.includes(index)) endIndexes.push(index);

  const token = tokens[index];
  if (token) {
    collectWordMatchEnds(branches, token.word, tokens, index, endIndexes);
    if (token.wordClass) collectWordMatchEnds(branches, token.wordClass, tokens, index, endIndexes);
  }
  if (branches.hasBoundary && isClauseBoundary(tokens, index)) {
    collectWordMatchEnds(branches, CLAUSE_BOUNDARY, tokens, index, endIndexes);
  }
  if (branches.gapChild) {
    const lastIndex = Math.min(index + MAX_GAP_WORD_COUNT, tokens.length);
    for (let next = index; next <= lastIndex; next++) {
      collectMatchEnds(branches.gapChild, tokens, next, endIndexes);
    }
  }
}

/** The exclusive end index of each match of `tree` that starts at `index`. */
export function findMatchEnds(tree: TemplateTree, tokens: Token[], index: number): number[] {
  const endIndexes: number[] = [];
  collectMatchEnds(tree, tokens, index, endIndexes);
  return endIndexes;
}
