import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { BREATHING_PHASE_TITLES } from '@/content/breathing';
import {
  advanceSession,
  createSession,
  isTimedPhase,
  pauseSession,
  PHASE_DURATIONS_MS,
  type BreathingSession,
  type SessionMinuteCount,
} from '@/domain/breathing';
import { useStore } from '@/state/AppContext';
import { useServices } from '@/state/ServicesContext';
import { playLightHaptic } from '@/ui/haptics';

interface BreathingControls {
  session: BreathingSession;
  setMinuteCount: (minuteCount: SessionMinuteCount) => void;
  /** Resumes a paused session or restarts a finished one. */
  continueSession: () => void;
}

/** Starts a one-minute session on mount, and pauses it whenever the screen is not visible. */
export function useBreathingSession(): BreathingControls {
  const { lifecycle, system } = useServices();
  const { isLocked } = useStore();
  const isVisible = useIsFocused() && !isLocked;
  const [session, setSession] = useState(createSession(1));
  const { phase } = session;
  const isRunning = isTimedPhase(phase);

  if (isRunning && !isVisible) setSession(pauseSession);

  useEffect(
    () =>
      lifecycle.addStateListener((lifecycleState) => {
        if (lifecycleState !== 'active') setSession(pauseSession);
      }),
    [lifecycle],
  );

  useEffect(() => (isRunning ? system.keepScreenAwake() : undefined), [system, isRunning]);

  useEffect(() => {
    if (!isTimedPhase(phase)) return;
    const timeoutId = setTimeout(() => setSession(advanceSession), PHASE_DURATIONS_MS[phase]);
    return () => clearTimeout(timeoutId);
  }, [phase]);

  useEffect(() => {
    if (phase === 'paused') return;
    playLightHaptic();
    AccessibilityInfo.announceForAccessibility(BREATHING_PHASE_TITLES[phase]);
  }, [phase]);

  return {
    session,
    setMinuteCount: (minuteCount) => setSession((current) => ({ ...current, minuteCount })),
    continueSession: () => setSession(advanceSession),
  };
}
