import type { Subscale, SubscaleBand } from '@/domain/assessment';

export const SUBSCALE_NAMES: Record<Subscale, string> = {
  cs: 'Compassion satisfaction',
  bo: 'Burnout',
  sts: 'Secondary traumatic stress',
};

export const SUBSCALE_BAND_LABELS: Record<SubscaleBand, string> = {
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
};
