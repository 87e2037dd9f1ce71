import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

const LABEL = 'In crisis?';

/** Opens the Crisis screen. */
export function CrisisLink(): ReactNode {
  const navigation = useNavigation();
  return <CrisisButton onPress={() => navigation.navigate('Crisis')} />;
}

/** For the lock screen, which has no navigator. */
export function CrisisButton({ onPress }: { onPress: () => void }): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable label={LABEL} onPress={onPress} style={styles.target}>
      <View
        style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <Icon icon={LifeBuoy} size={18} />
        <Text variant="barLabel">{LABEL}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: SPACING.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
