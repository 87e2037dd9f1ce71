import type { ReactNode } from 'react';
import { MISSING_FIELD_MESSAGES } from '@/content/thoughtRecordText';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/domain/thoughtRecord';
import { TextField } from '@/ui/TextField';
import type { StepProps } from './StepProps';

const FIELDS = {
  situation: { label: 'What happened', maxLength: MAX_SHORT_TEXT_LENGTH, lineCount: 5 },
  automaticThought: { label: 'The thought', maxLength: MAX_SHORT_TEXT_LENGTH, lineCount: 3 },
  evidenceFor: { label: 'What makes it seem true', maxLength: MAX_LONG_TEXT_LENGTH, lineCount: 2 },
  evidenceAgainst: { label: 'What it leaves out', maxLength: MAX_LONG_TEXT_LENGTH, lineCount: 3 },
  balancedThought: { label: 'A fairer thought', maxLength: MAX_LONG_TEXT_LENGTH, lineCount: 4 },
};

interface AnswerFieldProps extends StepProps {
  field: keyof typeof FIELDS;
  placeholder: string;
}

export function AnswerField({
  field,
  placeholder,
  input,
  onChange,
  missingField,
}: AnswerFieldProps): ReactNode {
  return (
    <TextField
      {...FIELDS[field]}
      isLabelHidden
      placeholder={placeholder}
      value={input[field]}
      onChangeText={(text) => onChange({ [field]: text })}
      errorMessage={missingField === field ? MISSING_FIELD_MESSAGES[missingField] : null}
      tone="guilt"
    />
  );
}
