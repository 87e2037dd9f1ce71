import type { ReactNode } from 'react';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { PercentSlider } from '@/ui/PercentSlider';
import { Caption, Text } from '@/ui/Text';

const SCALES = {
  belief: { minLabel: 'Not at all', maxLabel: 'Completely' },
  intensity: { minLabel: 'Barely there', maxLabel: 'Very strong' },
};

interface RatingCardProps {
  label: string;
  scale: keyof typeof SCALES;
  value: number | null;
  onChange: (value: number) => void;
  /** The rating that this one repeats. */
  previousValue?: number | null;
}

export function RatingCard({
  scale,
  previousValue = null,
  ...sliderProps
}: RatingCardProps): ReactNode {
  return (
    <Card>
      <Column gap="xxs">
        <Text aria-hidden variant="bodyStrong">
          {sliderProps.label}
        </Text>
        {previousValue !== null && <Caption>{`Before, you said ${previousValue}%.`}</Caption>}
      </Column>
      <PercentSlider {...sliderProps} {...SCALES[scale]} tone="guilt" />
    </Card>
  );
}
