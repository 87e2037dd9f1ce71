export const SESSION_MINUTE_COUNTS = [1, 3, 5] as const;
export type SessionMinuteCount = (typeof SESSION_MINUTE_COUNTS)[number];

/** The phases that end after a fixed time. */
export const PHASE_DURATIONS_MS = { prepare: 3000, inhale: 4000, exhale: 6000 };
type TimedPhase = keyof typeof PHASE_DURATIONS_MS;
export type BreathingPhase = TimedPhase | 'paused' | 'finished';

const BREATHS_PER_MINUTE = 60_000 / (PHASE_DURATIONS_MS.inhale + PHASE_DURATIONS_MS.exhale);

export interface BreathingSession {
  minuteCount: SessionMinuteCount;
  phase: BreathingPhase;
  completedBreathCount: number;
}

export function createSession(minuteCount: SessionMinuteCount): BreathingSession {
  return { minuteCount, phase: 'prepare', completedBreathCount: 0 };
}

export function isTimedPhase(phase: BreathingPhase): phase is TimedPhase {
  return phase in PHASE_DURATIONS_MS;
}

export function getTotalBreathCount({ minuteCount }: BreathingSession): number {
  return minuteCount * BREATHS_PER_MINUTE;
}

/** Moves to the next phase. A paused session repeats the interrupted breath; a finished one restarts. */
export function advanceSession(session: BreathingSession): BreathingSession {
  switch (session.phase) {
    case 'prepare':
      return { ...session, phase: 'inhale' };
    case 'inhale':
      return { ...session, phase: 'exhale' };
    case 'exhale': {
      const completedBreathCount = session.completedBreathCount + 1;
      const isComplete = completedBreathCount >= getTotalBreathCount(session);
      return { ...session, completedBreathCount, phase: isComplete ? 'finished' : 'inhale' };
    }
    case 'paused':
      return { ...session, phase: 'prepare' };
    case 'finished':
      return createSession(session.minuteCount);
  }
}

export function pauseSession(session: BreathingSession): BreathingSession {
  return isTimedPhase(session.phase) ? { ...session, phase: 'paused' } : session;
}
