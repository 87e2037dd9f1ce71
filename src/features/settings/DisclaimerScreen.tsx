import type { ReactNode } from 'react';
import { CrisisLink } from '@/components/CrisisButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { DISCLAIMER } from '@/content/disclaimer';
import { Horizon } from '@/ui/illustrations/Horizon';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

export function DisclaimerScreen(): ReactNode {
  const { isLargeText } = useTheme();

  return (
    <Screen header={<ScreenHeader trailing={<CrisisLink />} />} hero={!isLargeText && <Horizon />}>
      <Heading>Disclaimer</Heading>
      <Text>{DISCLAIMER}</Text>
      <Text color="textSecondary">
        Scores and insights are a guide for reflection, not a diagnosis. The questions and exercises
        have not had a clinical review. If how you feel worries you, please talk to a doctor or
        counselor.
      </Text>
    </Screen>
  );
}
