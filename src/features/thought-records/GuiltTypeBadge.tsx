import type { ReactNode } from 'react';
import { GUILT_TYPE_NAMES } from '@/content/guiltTypes';
import type { GuiltType } from '@/domain/thoughtRecord';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/layout';
import { GUILT_TYPE_ICONS } from './guiltTypeIcons';

export function GuiltTypeBadge({ guiltType }: { guiltType: GuiltType }): ReactNode {
  return (
    <Row>
      <Badge label={GUILT_TYPE_NAMES[guiltType]} icon={GUILT_TYPE_ICONS[guiltType]} tone="guilt" />
    </Row>
  );
}
