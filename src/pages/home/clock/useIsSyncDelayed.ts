import { useIsOnline } from "../../../hooks/useIsOnline";
import type { Clock } from "../../../services/taps/useClock";
import { useLiveValue } from "../../../services/taps/useLiveValue";

/** An online tap is normally acknowledged well within this time, and should not flash a warning. */
const SYNC_GRACE_PERIOD_MS = 2000;

export function useIsSyncDelayed({ pendingTaps: [oldestTap] }: Clock): boolean {
  const isOnline = useIsOnline();
  return useLiveValue(() => {
    if (!oldestTap) return false;
    const ageMs = Math.abs(Date.now() - Date.parse(oldestTap.deviceTime));
    return !isOnline || ageMs > SYNC_GRACE_PERIOD_MS;
  });
}
