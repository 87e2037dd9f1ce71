import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CrisisContent } from '@/components/CrisisContent';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Screen } from '@/ui/Screen';

export function CrisisScreen({
  route,
}: StaticScreenProps<{ isOffer: boolean } | undefined>): ReactNode {
  return (
    <Screen header={<ScreenHeader exit="close" />}>
      <CrisisContent isOffer={route.params?.isOffer} />
    </Screen>
  );
}
