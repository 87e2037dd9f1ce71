import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FocusedHeading } from '@/components/FocusedHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Button } from '@/ui/Button';
import { Horizon } from '@/ui/illustrations/Horizon';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

const HORIZON_HEIGHT_FRACTION = 0.33;

interface ImportResultStepProps {
  title: string;
  description: string;
  secondaryAction?: ReactNode;
}

export function ImportResultStep({
  title,
  description,
  secondaryAction,
}: ImportResultStepProps): ReactNode {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();

  return (
    <Screen
      header={<ScreenHeader />}
      hero={!isLargeText && <Horizon visibleHeight={height * HORIZON_HEIGHT_FRACTION} />}
      footer={
        <>
          <Button label="Done" onPress={navigation.goBack} />
          {secondaryAction}
        </>
      }
    >
      <FocusedHeading>{title}</FocusedHeading>
      <Text color="textSecondary">{description}</Text>
    </Screen>
  );
}
