import type { ReactNode } from 'react';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ASSET_CREDITS } from '@/content/attribution';
import { INSTRUMENT } from '@/content/instrument';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { TextSection } from './TextSection';

export function AttributionScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Attribution" />}>
      <Section title="The assessment">
        <Card>
          <Text variant="caption">{INSTRUMENT.attribution}</Text>
        </Card>
      </Section>
      <TextSection title="Fonts and icons" items={ASSET_CREDITS} />
    </Screen>
  );
}
