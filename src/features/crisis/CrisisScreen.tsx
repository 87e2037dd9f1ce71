import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { CrisisContent } from '@/components/CrisisContent';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SupportContactActions } from '@/components/SupportContactActions';
import { useProfile } from '@/state/profile';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { Spacer } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

export function CrisisScreen({
  route,
}: StaticScreenProps<{ isOffer: boolean } | undefined>): ReactNode {
  const navigation = useNavigation();
  const hasContact = useProfile().supportContactPhone !== null;

  function openContactForm(): void {
    navigation.navigate('SupportContact');
  }

  const editButton = <Button variant="text" label="Edit contact" onPress={openContactForm} />;

  return (
    <Screen
      header={<ScreenHeader exit="close" trailing={hasContact && editButton} />}
      footer={hasContact && <SupportContactActions />}
      isFooterAlwaysFixed
    >
      <CrisisContent isOffer={route.params?.isOffer} />
      {!hasContact && (
        <>
          <Spacer />
          <RowGroup>
            <ListRow
              icon={UserRoundPlus}
              tone="primary"
              title="Add a support contact"
              description="Someone you trust, one tap away"
              onPress={openContactForm}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
