import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FocusedHeading } from '@/components/FocusedHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Button } from '@/ui/Button';
import { Horizon } from '@/ui/illustrations/Horizon';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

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

  return (
    <Screen
      header={<ScreenHeader />}
      hero={!isLargeText && <Horizon />}
      footer={
        <>
          <Button label="Done" onPress={navigation.goBack} />
          {secondaryAction}
        </>
      }
    >
      <FocusedHeading variant="display">{title}</FocusedHeading>
      <Text color="textSecondary">{description}</Text>
    </Screen>
  );
}
