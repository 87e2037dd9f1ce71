import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactNode } from 'react';
import { ScreenHeader } from '@/components/ScreenHeader';
import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from '@/content/privacy';
import { useServices } from '@/state/ServicesContext';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { TextSection } from './TextSection';

export function PrivacyScreen(): ReactNode {
  const { privacyPolicyUrl } = useServices().appInfo;

  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      <Heading>Your words stay with you.</Heading>
      <Text color="textSecondary">{PRIVACY_SUMMARY}</Text>
      {PRIVACY_SECTIONS.map((section) => (
        <TextSection key={section.title} {...section} />
      ))}
      {privacyPolicyUrl !== null && <PolicyLink url={privacyPolicyUrl} />}
    </Screen>
  );
}

function PolicyLink({ url }: { url: string }): ReactNode {
  const { system } = useServices();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  return (
    <>
      {hasOpenFailed && <Notice kind="info" message={`You can read it in any browser at ${url}`} />}
      <Button
        variant="secondary"
        icon={ExternalLink}
        label="Read the privacy policy"
        onPress={() => system.openUrl(url).catch(() => setHasOpenFailed(true))}
      />
    </>
  );
}
