const LOCK_TIMEOUT_MS = 60_000;

/** The two clocks are not read at the same instant, and time synchronization adjusts one. */
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/** Both clocks count: the wall clock can be changed, and the monotonic clock stops in sleep. */
export function hasVaultTimedOut(suspendedAt: ClockReading, resumedAt: ClockReading): boolean {
  const wallElapsedMs = resumedAt.wallMs - suspendedAt.wallMs;
  const monotonicElapsedMs = resumedAt.monotonicMs - suspendedAt.monotonicMs;
  const wasClockSetBack =
    wallElapsedMs < 0 || wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
