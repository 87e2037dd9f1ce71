import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { REST_PERMISSION_HEADLINE, REST_REASON_TEXT } from '@/content/rest';
import type { RestPermission } from '@/domain/restPermission';
import { answerRestPermission } from '@/state/restPermissions';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { PALETTES } from '@/ui/colors';
import { RestScene } from '@/ui/illustrations/RestScene';
import { Caption, Text } from '@/ui/Text';
import { NightTheme, useTheme } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { SaveError } from './SaveError';

interface RestCardProps {
  permission: RestPermission;
  /** Omits the illustration, where it would push the message below the screen's edge. */
  isCompact?: boolean;
}

/** A pending rest permission. Its message opens the Rest screen. */
export function RestCard({ permission, isCompact }: RestCardProps): ReactNode {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const answer = useAction(answerRestPermission);
  const { localDate, triggerReason } = permission;
  const hasIllustration = !isLargeText && !isCompact;

  return (
    <NightTheme>
      <View style={styles.card}>
        <Touchable
          label={`${REST_PERMISSION_HEADLINE} ${REST_REASON_TEXT[triggerReason]}`}
          accessibilityHint="Opens ideas for resting"
          onPress={() => navigation.navigate('Rest')}
        >
          {hasIllustration && <RestScene />}
          <View
            style={[styles.message, { marginTop: hasIllustration ? -SPACING.xxl : SPACING.lg }]}
          >
            <Text variant="heading">{REST_PERMISSION_HEADLINE}</Text>
            <Caption>{REST_REASON_TEXT[triggerReason]}</Caption>
          </View>
        </Touchable>
        <View style={styles.footer}>
          <SaveError isVisible={answer.isError} />
          <View style={[styles.buttons, !isLargeText && styles.buttonRow]}>
            <View style={!isLargeText && styles.rowButton}>
              <Button
                label="I'll rest"
                onPress={() => answer.mutate({ localDate, response: 'accepted' })}
              />
            </View>
            <View style={!isLargeText && styles.rowButton}>
              <Button
                variant="secondary"
                label="Not today"
                onPress={() => answer.mutate({ localDate, response: 'dismissed' })}
              />
            </View>
          </View>
        </View>
      </View>
    </NightTheme>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: PALETTES.night.background,
  },
  message: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg },
  buttons: { gap: SPACING.sm },
  buttonRow: { flexDirection: 'row' },
  rowButton: { flex: 1 },
});
