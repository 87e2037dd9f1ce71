import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { detectCrisisLanguage } from '@/domain/crisisLanguage';

/**
 * Opens Crisis when the screen is removed, in any way, and one of `getTexts()` contains crisis
 * language. After a submit that replaces the screen, Crisis therefore covers the next screen.
 * Call the returned function after a submit that leaves the screen in place.
 */
export function useCrisisScan(getTexts: () => string[]): () => void {
  const navigation = useNavigation();

  function scanTexts(): void {
    if (!getTexts().some((text) => detectCrisisLanguage(text))) return;
    // Deferred, because the pending removal would discard a navigation made during beforeRemove.
    Promise.resolve().then(() => navigation.navigate('Crisis', { isOffer: true }));
  }

  const handleRemove = useEffectEvent(scanTexts);
  useEffect(() => navigation.addListener('beforeRemove', () => handleRemove()), [navigation]);

  return scanTexts;
}
