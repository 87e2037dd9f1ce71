import { use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { Tone } from './colors';
import { InertContext } from './InertContext';
import { Column, Row } from './layout';
import { limitInsertion } from './limitInsertion';
import { Notice } from './Notice';
import { Caption, Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from './tokens';

const COUNTER_THRESHOLD = 0.9;
const INPUT_PADDING = 14;

interface TextFieldProps extends Pick<
  TextInputProps,
  | 'placeholder'
  | 'keyboardType'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'returnKeyType'
  | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** In code points. */
  maxLength: number;
  /** For a field whose question is the heading above it. The label remains its accessible name. */
  isLabelHidden?: boolean;
  /** Makes the field multiline, with this initial height. It grows with its text. */
  lineCount?: number;
  /** Shown inside the field beside a character counter, which otherwise appears near the limit. */
  hint?: string;
  errorMessage?: string | null;
  tone?: Tone;
}

export function TextField({
  label,
  value,
  onChangeText,
  maxLength,
  isLabelHidden,
  lineCount,
  hint,
  errorMessage,
  tone = 'primary',
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const isInert = use(InertContext);
  const [isFocused, setIsFocused] = useState(false);
  const { maxScale, lineHeight, ...font } = TYPOGRAPHY.body;
  const characterCount = Array.from(value).length;
  const hasCounter = hint !== undefined || characterCount >= maxLength * COUNTER_THRESHOLD;
  const borderColor = errorMessage ? colors.danger : isFocused ? colors[tone] : colors.borderStrong;

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <TextInput
          {...inputProps}
          aria-label={label}
          editable={!isInert}
          value={value}
          onChangeText={(text) => onChangeText(limitInsertion(value, text, maxLength))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline={lineCount !== undefined}
          scrollEnabled={false}
          importantForAutofill="no"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxScale}
          placeholderTextColor={colors.textSecondary}
          style={[
            styles.input,
            { ...font, color: colors.text },
            // A line height on a single-line input shifts its text downward on iOS.
            lineCount !== undefined && {
              lineHeight,
              minHeight: lineCount * lineHeight + 2 * INPUT_PADDING,
              textAlignVertical: 'top',
            },
          ]}
        />
        {hasCounter && (
          <View style={styles.counter}>
            <Row canWrap gap="xs" justify="space-between">
              <Caption>{hint}</Caption>
              <Caption
                aria-label={`${characterCount} of ${maxLength} characters`}
              >{`${characterCount} / ${maxLength}`}</Caption>
            </Row>
          </View>
        )}
      </View>
      {errorMessage && <Notice kind="error" message={errorMessage} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control + 4, borderWidth: 1 },
  input: {
    minHeight: SIZE.buttonHeight - 2,
    paddingHorizontal: SPACING.lg,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
  },
  counter: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
