import DoorOpen from 'lucide-react-native/icons/door-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Caption, Heading, Text } from '@/ui/Text';

/** The three kinds of crisis and what to do in each. It needs neither a navigator nor the database. */
export function CrisisGuidance(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon={Phone}
        tone="support"
        title="If anyone is in danger"
        description="Call your local emergency number."
      />
      <ListRow
        icon={MessageCircle}
        tone="support"
        title="If you think of harming yourself"
        description="Call or text a crisis line in your region. You can say just what you feel."
      />
      <ListRow
        icon={DoorOpen}
        tone="support"
        title="If you fear you might hurt someone"
        description="Make sure they are safe, step out of the room, and call someone."
      />
    </RowGroup>
  );
}

/** The text of the Crisis screen. `isOffer` is true when the app opened it after scanning a text. */
export function CrisisContent({ isOffer = false }: { isOffer?: boolean }): ReactNode {
  return (
    <>
      <Heading variant="display">{"You don't have to get through this alone."}</Heading>
      <Text color="textSecondary">
        {isOffer && 'This is here in case you need it. '}
        This app is not an emergency service. A person can help right now.
      </Text>
      <CrisisGuidance />
      <Caption align="center">The app tells no one what you write.</Caption>
    </>
  );
}
