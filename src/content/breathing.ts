import type { BreathingPhase, BreathingSession, SessionMinuteCount } from '@/domain/breathing';

export const BREATHING_PHASE_TITLES: Record<BreathingPhase, string> = {
  prepare: 'Get comfortable',
  inhale: 'Breathe in',
  exhale: 'Breathe out',
  paused: 'Paused',
  finished: 'That was for you.',
};

const DURATION_LABELS: Record<SessionMinuteCount, string> = {
  1: 'one minute',
  3: 'three minutes',
  5: 'five minutes',
};

export function getBreathingMessage(
  { phase, minuteCount }: BreathingSession,
  hasCaringEnded: boolean,
): string {
  switch (phase) {
    case 'prepare':
      return 'Breathe with the moon, nice and easy.';
    case 'inhale':
    case 'exhale':
      return `Nothing else is needed for ${DURATION_LABELS[minuteCount]}.`;
    case 'paused':
      return 'Pick it up again whenever you like.';
    case 'finished':
      return hasCaringEnded
        ? 'Whatever you feel now, there is no hurry.'
        : 'Stay here a moment, if you can.';
  }
}
