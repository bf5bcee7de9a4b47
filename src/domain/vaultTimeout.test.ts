import { hasVaultTimedOut } from './vaultTimeout';

const SUSPENDED_AT = { wallMs: 1_800_000_000_000, monotonicMs: 5000 };

it.each([
  ['59.999 s on both clocks', 59_999, 59_999, false],
  ['60 s on both clocks', 60_000, 60_000, true],
  ['60 s on the wall clock while the phone slept', 60_000, 1000, true],
  ['60 s on the monotonic clock', 59_000, 60_000, true],
  ['a clock set back to before the suspension', -1, 0, true],
  ['a clock set back by less than the elapsed time', 10_000, 40_000, true],
  ['a drift of a few milliseconds', 9990, 10_000, false],
])('%s: wall %d ms, monotonic %d ms gives %s', (_name, wallMs, monotonicMs, expected) => {
  const resumedAt = {
    wallMs: SUSPENDED_AT.wallMs + wallMs,
    monotonicMs: SUSPENDED_AT.monotonicMs + monotonicMs,
  };

  expect(hasVaultTimedOut(SUSPENDED_AT, resumedAt)).toBe(expected);
});
