import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { detectCrisisLanguage } from '@/domain/crisisLanguage';

interface CrisisOffer {
  /** True while one of the texts has crisis language for which Crisis has not opened. */
  isOfferPending: boolean;
  showPendingOffer: () => void;
}

/**
 * Opens Crisis once for each of `texts` that has crisis language. Unlike `useCrisisScan`, it cancels
 * an exit and opens Crisis above the screen, because `texts` are not stored and would be lost.
 */
export function useCrisisOffer(texts: string[]): CrisisOffer {
  const navigation = useNavigation();
  const [offeredTexts, setOfferedTexts] = useState<string[]>([]);
  const isOfferPending = texts.some(
    (text) => !offeredTexts.includes(text) && detectCrisisLanguage(text),
  );

  function showPendingOffer(): void {
    if (!isOfferPending) return;
    setOfferedTexts(texts);
    Keyboard.dismiss();
    navigation.navigate('Crisis', { isOffer: true });
  }

  usePreventRemove(isOfferPending, showPendingOffer);

  return { isOfferPending, showPendingOffer };
}
