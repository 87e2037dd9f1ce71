import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CrisisLink } from '@/components/CrisisButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccessState } from '@/state/subscription/entitlement';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Paywall } from './Paywall';

export function PaywallScreen(): ReactNode {
  const navigation = useNavigation();
  const isSubscribed = useAccessState().kind === 'subscribed';
  if (!isSubscribed) return <Paywall placement="stack" />;

  return (
    <Screen
      header={<ScreenHeader exit="close" trailing={<CrisisLink />} />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <EmptyState
        scene="support"
        title="You're subscribed"
        description="Tools and Trends stay open to you. You can manage your plan in Settings."
      />
    </Screen>
  );
}
