import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { HeaderBar, HeaderButton } from '@/ui/HeaderBar';
import { Heading } from '@/ui/Text';

interface ScreenHeaderProps {
  title?: string;
  /** `close` is for a screen that interrupts the user's flow, such as Crisis. */
  exit?: 'back' | 'close';
  trailing?: ReactNode;
}

/** The header of a screen above the tabs. */
export function ScreenHeader({ title, exit = 'back', trailing }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const isBack = exit === 'back';

  return (
    <HeaderBar
      leading={
        <HeaderButton
          label={isBack ? 'Back' : 'Close'}
          icon={isBack ? ChevronLeft : X}
          onPress={navigation.goBack}
        />
      }
      trailing={trailing}
    >
      {title && (
        <Heading variant="barTitle" align="center">
          {title}
        </Heading>
      )}
    </HeaderBar>
  );
}
