import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getGuiltTypeSummary, GUILT_TYPE_NAMES } from '@/content/guiltTypes';
import { GUILT_TYPES, type GuiltType } from '@/domain/thoughtRecord';
import { useProfile } from '@/state/profile';
import { playLightHaptic } from '@/ui/haptics';
import { Icon, IconTile } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { GUILT_TYPE_ICONS } from '../guiltTypeIcons';
import { StepHeading } from './StepHeading';

interface GuiltTypeStepProps {
  value: GuiltType | null;
  onChange: (guiltType: GuiltType) => void;
}

const QUESTION = 'Which guilt is this?';

export function GuiltTypeStep({ value, onChange }: GuiltTypeStepProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { hasCaringEnded } = useProfile();

  function renderOption(guiltType: GuiltType): ReactNode {
    const { description, note } = getGuiltTypeSummary(guiltType, hasCaringEnded);
    const isSelected = guiltType === value;
    const borderColor = isSelected ? colors.guilt : colors.border;

    return (
      <Touchable
        key={guiltType}
        role="radio"
        label={GUILT_TYPE_NAMES[guiltType]}
        accessibilityHint={`${description}. ${note}`}
        aria-checked={isSelected}
        onPress={() => {
          playLightHaptic();
          onChange(guiltType);
        }}
        style={[
          styles.option,
          { backgroundColor: colors.surface, borderColor },
          isSelected && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {!isLargeText && <IconTile icon={GUILT_TYPE_ICONS[guiltType]} tone="guilt" />}
        <Column gap="none" isFlexible>
          <Row justify="space-between">
            <Text variant="bodyStrong">{GUILT_TYPE_NAMES[guiltType]}</Text>
            {isSelected && <Icon icon={CircleCheck} color="guilt" />}
          </Row>
          <Caption>{description}</Caption>
          <Text variant="caption" color="guilt">
            {note}
          </Text>
        </Column>
      </Touchable>
    );
  }

  return (
    <>
      <StepHeading
        question={QUESTION}
        prompt="These feelings are normal. They do not make you a bad person."
      />
      <Column role="radiogroup" aria-label={QUESTION} gap="sm">
        {GUILT_TYPES.map(renderOption)}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
