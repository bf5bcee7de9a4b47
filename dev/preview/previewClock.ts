import { parseISO } from 'date-fns/parseISO';

import type { FakeClock } from '../fakes/system';

export const UNIT_MS = { m: 60_000, h: 3_600_000, d: 86_400_000 };

const OFFSET_STORAGE_KEY = 'clockOffsetMs';

export interface PreviewClock extends FakeClock {
  /** Undoes every `setNow` and `advanceBy` on the wall clock. */
  resetOffset(): void;
}

/** `now` is a date and time, which freezes the clock, or an offset such as `90m`, `-2h` or `30d`. */
function createTimeSource(now: string | undefined): () => number {
  if (now === undefined) return Date.now;

  const offset = /^\s*([+-]?\d+)([mhd])$/.exec(now);
  if (offset) {
    const offsetMs = Number(offset[1]) * UNIT_MS[offset[2] as keyof typeof UNIT_MS];
    return () => Date.now() + offsetMs;
  }

  const frozenMs = parseISO(now).getTime();
  if (Number.isNaN(frozenMs)) {
    throw new Error(`Invalid now "${now}"; expected an ISO 8601 time or an offset such as 30d`);
  }
  return () => frozenMs;
}

/** The wall clock's offset is kept in session storage, so that a reload does not set it back. */
export function createPreviewClock(now: string | undefined): PreviewClock {
  const getSourceMs = createTimeSource(now);
  let wallOffsetMs = Number(sessionStorage.getItem(OFFSET_STORAGE_KEY));
  let monotonicOffsetMs = 0;

  function setWallOffset(offsetMs: number): void {
    wallOffsetMs = offsetMs;
    sessionStorage.setItem(OFFSET_STORAGE_KEY, String(offsetMs));
  }

  return {
    getNow: () => new Date(getSourceMs() + wallOffsetMs),
    getMonotonicMs: () => performance.now() + monotonicOffsetMs,
    setNow: (date) => setWallOffset(date.getTime() - getSourceMs()),
    advanceBy(durationMs) {
      setWallOffset(wallOffsetMs + durationMs);
      monotonicOffsetMs += durationMs;
    },
    resetOffset: () => setWallOffset(0),
  };
}
