import { CONCEPT_GROUPS } from './conceptGroups';
import { GRAMMAR_GROUPS } from './grammarGroups';

/** The templates that `<name>` stands for. */
export const WORD_GROUPS: Record<string, string[]> = { ...GRAMMAR_GROUPS, ...CONCEPT_GROUPS };
