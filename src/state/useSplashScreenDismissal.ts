import { useEffect } from 'react';
import { useServices } from './ServicesContext';

/** Hides the splash screen once `isReady`. Whichever screen can be the first one calls it. */
export function useSplashScreenDismissal(isReady: boolean): void {
  const { system } = useServices();

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [system, isReady]);
}
