import type { ReactNode } from 'react';
import type { GuiltPrompts } from '@/content/guiltPrompts';
import type { GuiltType, RequiredField } from '@/domain/thoughtRecord';
import type { ThoughtRecordInput } from '@/domain/thoughtRecordInput';

/** The props of each step after the choice of a guilt type. */
export interface StepProps {
  guiltType: GuiltType;
  input: ThoughtRecordInput;
  prompts: GuiltPrompts;
  /** The example button and the save status, which each step positions itself. */
  exampleDisclosure: ReactNode;
  onChange: (changes: Partial<ThoughtRecordInput>) => void;
  /** The field that blocks Complete, once the user has pressed it. */
  missingField: RequiredField | null;
}
