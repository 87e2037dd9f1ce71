import type { ReactNode } from 'react';
import { SaveError } from '@/components/SaveError';
import { startTrial } from '@/state/subscription/entitlement';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { Horizon } from '@/ui/illustrations/Horizon';
import { Screen } from '@/ui/Screen';
import { Heading } from '@/ui/Text';

export function StartTrialScreen(): ReactNode {
  const start = useAction(startTrial);

  return (
    <Screen
      hero={<Horizon />}
      footer={
        <>
          <SaveError isVisible={start.isError} />
          <Button label="Start trial" onPress={start.mutate} />
        </>
      }
    >
      <Heading>{'Seven days free.\nNo card needed.'}</Heading>
    </Screen>
  );
}
