import type { ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Caption } from '@/ui/Text';

export function PercentProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  const percent = Math.round(fraction * 100);

  return (
    <Column gap="sm">
      <ProgressBar label={label} value={percent} maxValue={100} />
      <Row aria-hidden justify="space-between">
        <Caption>{label}</Caption>
        <Caption>{`${percent}%`}</Caption>
      </Row>
    </Column>
  );
}
