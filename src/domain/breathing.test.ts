import {
  advanceSession,
  createSession,
  isTimedPhase,
  pauseSession,
  PHASE_DURATIONS_MS,
  SESSION_MINUTE_COUNTS,
} from './breathing';

test('an exhale is longer than an inhale', () => {
  expect(PHASE_DURATIONS_MS.exhale).toBeGreaterThan(PHASE_DURATIONS_MS.inhale);
});

test.each(SESSION_MINUTE_COUNTS)(
  'the breaths of a %i-minute session fill that time',
  (minuteCount) => {
    let session = advanceSession(createSession(minuteCount));
    let elapsedMs = 0;
    while (isTimedPhase(session.phase)) {
      elapsedMs += PHASE_DURATIONS_MS[session.phase];
      session = advanceSession(session);
    }

    expect(elapsedMs).toBe(minuteCount * 60_000);
  },
);

test('a session shortened below its completed breaths finishes after the current breath', () => {
  const session = advanceSession({ minuteCount: 1, phase: 'exhale', completedBreathCount: 10 });

  expect(session.phase).toBe('finished');
});

test('a paused session resumes with its completed breaths', () => {
  const session = pauseSession({ minuteCount: 3, phase: 'exhale', completedBreathCount: 4 });

  expect(advanceSession(session)).toEqual({
    minuteCount: 3,
    phase: 'prepare',
    completedBreathCount: 4,
  });
});

test('a finished session restarts with the same duration', () => {
  const session = advanceSession({ minuteCount: 3, phase: 'finished', completedBreathCount: 18 });

  expect(session).toEqual(createSession(3));
});

test('pauseSession leaves a finished session finished', () => {
  const session = pauseSession({ minuteCount: 1, phase: 'finished', completedBreathCount: 6 });

  expect(session.phase).toBe('finished');
});
