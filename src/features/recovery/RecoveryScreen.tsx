import { useState, type ReactNode } from 'react';
import { useConfirmDialog } from '@/components/ConfirmDialog';
import { CrisisGuidance } from '@/components/CrisisContent';
import { FocusedHeading } from '@/components/FocusedHeading';
import { getFailureKind, type FailureKind } from '@/state/failureKind';
import { useSplashScreenDismissal } from '@/state/useSplashScreenDismissal';
import { Button } from '@/ui/Button';
import { HeaderBar } from '@/ui/HeaderBar';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

const FAILURE_TEXT: Record<FailureKind, { title: string; description: string }> = {
  database: {
    title: "We couldn't open your records.",
    description:
      'Nothing has been deleted. If your phone is low on storage, free some space and retry.',
  },
  newer_database: {
    title: 'Your records need a newer version.',
    description: 'Nothing has been deleted. Update the app to open them.',
  },
  render: {
    title: 'Something went wrong on our side.',
    description: 'It was nothing you did, and what you saved is safe.',
  },
};

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => Promise<void>;
  onStartAgain: () => Promise<void>;
}

/** Replaces the app after a failed start, a failed read or a render error. */
export function RecoveryScreen({ error, onRetry, onStartAgain }: RecoveryScreenProps): ReactNode {
  const { isSmallScreen } = useTheme();
  const showConfirmDialog = useConfirmDialog();
  const [retryStatus, setRetryStatus] = useState<'idle' | 'pending' | 'finished'>('idle');
  const failureKind = getFailureKind(error);
  const { title, description } = FAILURE_TEXT[failureKind];

  useSplashScreenDismissal(true);

  async function retryStartup(): Promise<void> {
    setRetryStatus('pending');
    await onRetry();
    setRetryStatus('finished');
  }

  function confirmStartAgain(): void {
    showConfirmDialog({
      title: 'Start again with an empty app?',
      message:
        'Your records will no longer appear. They stay on this phone until you choose Delete all data.',
      confirmLabel: 'Set aside and start again',
      onConfirm: onStartAgain,
    });
  }

  const footer = (
    <>
      {/* A successful retry unmounts this screen. */}
      {retryStatus === 'finished' && <Notice kind="error" message="That didn't work this time." />}
      <Button label="Retry" isBusy={retryStatus === 'pending'} onPress={retryStartup} />
      {failureKind !== 'render' && (
        <Button variant="text" label="Start again" onPress={confirmStartAgain} />
      )}
    </>
  );

  return (
    <Screen header={!isSmallScreen && <HeaderBar />} footer={footer}>
      <Column gap="xl">
        <Column gap="sm">
          <FocusedHeading>{title}</FocusedHeading>
          <Text color="textSecondary">{description}</Text>
        </Column>
        <Column gap="sm">
          <Heading variant="bodyStrong">In crisis? A person can help right now.</Heading>
          <CrisisGuidance />
        </Column>
      </Column>
    </Screen>
  );
}
