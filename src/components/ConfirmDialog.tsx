import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { FocusedHeading } from './FocusedHeading';
import { SaveError } from './SaveError';
import { useBackListener } from './useBackListener';

interface ConfirmRequest {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  /** The dialog closes when this resolves, and shows the write error when it rejects. */
  onConfirm(): Promise<unknown>;
}

const ConfirmDialogContext = createContext<((request: ConfirmRequest) => void) | null>(null);

/** Returns a function that asks before a destructive action. */
export function useConfirmDialog(): (request: ConfirmRequest) => void {
  const showDialog = use(ConfirmDialogContext);
  if (!showDialog) throw new Error('useConfirmDialog() was called outside ConfirmDialogProvider');
  return showDialog;
}

/** Draws the dialog in the React tree, because a native Modal or Alert would cover the app lock. */
export function ConfirmDialogProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  return (
    <ConfirmDialogContext value={setRequest}>
      <View aria-hidden={request !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {request && <ConfirmDialog request={request} onClose={() => setRequest(null)} />}
    </ConfirmDialogContext>
  );
}

function ConfirmDialog({
  request,
  onClose,
}: {
  request: ConfirmRequest;
  onClose: () => void;
}): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  useBackListener(true, onClose);

  function handleConfirm(): void {
    if (status === 'pending') return;
    setStatus('pending');
    request.onConfirm().then(onClose, () => setStatus('failed'));
  }

  return (
    <View
      role="alertdialog"
      aria-label={request.title}
      // `View` ignores aria-modal. Without this prop it is flattened and misses the escape gesture.
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      onLayout={Keyboard.dismiss}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.dialog}>
        <Card padding="xl" gap="screen">
          <Column gap="sm">
            <FocusedHeading variant="heading">{request.title}</FocusedHeading>
            <Text color="textSecondary">{request.message}</Text>
          </Column>
          <Column gap="sm">
            <SaveError isVisible={status === 'failed'} />
            <Button variant="danger" label={request.confirmLabel} onPress={handleConfirm} />
            <Button variant="text" label="Cancel" onPress={onClose} />
          </Column>
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  dialog: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: SPACING.screen,
  },
});
