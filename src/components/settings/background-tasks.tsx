import { usePremiumSync } from '@/hooks/use-premium-sync';
import { useLaunchUpdateCheck } from '@/hooks/use-update-check';

/** A component of its own, so that the tasks' state changes do not render the navigator again. */
export function BackgroundTasks() {
  usePremiumSync();
  useLaunchUpdateCheck();
  return null;
}
