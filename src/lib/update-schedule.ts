import type { IsoTimestamp } from './model';

const UPDATE_CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

export function isUpdateCheckDue(lastCheckAt: IsoTimestamp | null, now: Date): boolean {
  if (lastCheckAt === null) return true;
  const elapsedMs = now.getTime() - Date.parse(lastCheckAt);
  // A check recorded under a wrong, future clock must not suspend checking.
  return elapsedMs < 0 || elapsedMs >= UPDATE_CHECK_INTERVAL_MS;
}
