import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/state/ServicesContext';

/** While `isEnabled`, Android's back action calls `onBack` instead of leaving the screen. */
export function useBackListener(isEnabled: boolean, onBack: () => void): void {
  const { input } = useServices();
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(
    () => (isEnabled ? input.addBackListener(() => handleBack()) : undefined),
    [input, isEnabled],
  );
}
