import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '@/state/ServicesContext';
import type { StoreActions } from '@/state/subscription/useStoreActions';
import { useAction } from '@/state/useAction';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

/** Restore, Terms and Privacy, which the stores require beside every offer. */
export function StoreLinks({ actions }: { actions: StoreActions }): ReactNode {
  const navigation = useNavigation();
  const { termsUrl } = useServices().appInfo;
  const openUrl = useAction(({ services }, url: string) => services.system.openUrl(url));

  return (
    <>
      <View style={styles.links}>
        <StoreLink
          label="Restore purchases"
          isBusy={actions.isRestoring}
          onPress={actions.startRestore}
        />
        {termsUrl !== null && <StoreLink label="Terms" onPress={() => openUrl.mutate(termsUrl)} />}
        <StoreLink label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
      {openUrl.isError && <Notice kind="info" message={`You can read the terms at ${termsUrl}`} />}
    </>
  );
}

interface StoreLinkProps {
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

function StoreLink({ label, isBusy, onPress }: StoreLinkProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable label={label} aria-busy={isBusy} onPress={() => onPress()} style={styles.link}>
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      <Text variant="captionStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.screen,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: SIZE.minTouchTarget,
    minHeight: SIZE.minTouchTarget,
    maxWidth: '100%',
  },
});
