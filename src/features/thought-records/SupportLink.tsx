import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import type { GuiltType } from '@/domain/thoughtRecord';
import { InlineButton } from './InlineButton';

const LABELS: Partial<Record<GuiltType, string>> = {
  end_wish: 'Too heavy to hold alone? Find support',
  patient: 'Physical harm is never okay. If that has happened, or you fear it could, get help now',
};

/** A link to Crisis, for the guilt types that have one. */
export function SupportLink({ guiltType }: { guiltType: GuiltType }): ReactNode {
  const navigation = useNavigation();
  const label = LABELS[guiltType];

  return (
    label && (
      <InlineButton
        label={label}
        icon={LifeBuoy}
        color="textSecondary"
        onPress={() => navigation.navigate('Crisis')}
      />
    )
  );
}
