import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { TabHeader } from '@/components/TabHeader';
import { useProfile } from '@/state/profile';
import { useServices } from '@/state/ServicesContext';
import { useSubscriptionSummary } from '@/state/subscription/useSubscriptionSummary';
import { RowGroup } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { SettingsLinkRow } from '@/ui/SettingsRow';
import { Caption } from '@/ui/Text';
import { DataSettings } from './DataSettings';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { appInfo } = useServices();
  const { firstName, supportContactName } = useProfile();
  const subscriptionSummary = useSubscriptionSummary();

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <Section title="You">
        <RowGroup>
          <SettingsLinkRow
            icon={UserRound}
            label="Profile"
            value={firstName ?? undefined}
            onPress={() => navigation.navigate('Profile')}
          />
          <SettingsLinkRow
            icon={Phone}
            label="Support contact"
            value={supportContactName ?? undefined}
            onPress={() => navigation.navigate('SupportContact')}
          />
          <SettingsLinkRow
            icon={BadgeCheck}
            label="Subscription"
            value={subscriptionSummary}
            onPress={() => navigation.navigate('Subscription')}
          />
        </RowGroup>
      </Section>
      <ReminderSettings />
      <DataSettings />
      <Section title="About">
        <RowGroup>
          <SettingsLinkRow
            icon={Info}
            label="Disclaimer"
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <SettingsLinkRow
            icon={ShieldCheck}
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <SettingsLinkRow
            icon={BookOpen}
            label="Attribution"
            onPress={() => navigation.navigate('Attribution')}
          />
        </RowGroup>
      </Section>
      <Caption align="center">{`Version ${appInfo.version}`}</Caption>
    </Screen>
  );
}
