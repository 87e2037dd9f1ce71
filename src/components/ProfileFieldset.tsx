import type { ReactNode } from 'react';
import { RECIPIENT_TYPE_LABELS } from '@/content/recipientTypes';
import { MAX_NAME_LENGTH, RECIPIENT_TYPES, type RecipientType } from '@/domain/profile';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

const RECIPIENT_LABEL = 'Who do you care for? (optional)';

export interface ProfileFormValues {
  firstName: string;
  recipientType: RecipientType | null;
}

interface ProfileFieldsetProps {
  values: ProfileFormValues;
  onChange: (values: ProfileFormValues) => void;
}

/** The optional name and recipient type. Pressing the selected type clears it. */
export function ProfileFieldset({ values, onChange }: ProfileFieldsetProps): ReactNode {
  return (
    <Column gap="lg">
      <TextField
        label="First name (optional)"
        value={values.firstName}
        onChangeText={(firstName) => onChange({ ...values, firstName })}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Column gap="xs">
        <Text variant="captionStrong">{RECIPIENT_LABEL}</Text>
        <ChipGroup role="radiogroup" label={RECIPIENT_LABEL}>
          {RECIPIENT_TYPES.map((recipientType) => {
            const isSelected = recipientType === values.recipientType;
            return (
              <Chip
                key={recipientType}
                role="radio"
                label={RECIPIENT_TYPE_LABELS[recipientType]}
                isSelected={isSelected}
                onPress={() =>
                  onChange({ ...values, recipientType: isSelected ? null : recipientType })
                }
              />
            );
          })}
        </ChipGroup>
      </Column>
    </Column>
  );
}
