import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '~/features/services-context';
import { addDays, getStartOfDay } from '~/utils/calendar';

/** Returns the first instant of the current local day. It changes at midnight, and on a return to the foreground in another time zone. */
export function useStartOfToday(): number {
    const { clock, lifecycle } = useServices().platform;

    const subscribeToDayChange = useCallback(
        (onChange: () => void) => {
            const startMidnightTimer = (): (() => void) =>
                clock.startTimer(addDays(clock.getEpochMs(), 1) - clock.getEpochMs(), refreshDay);
            let cancelTimer = startMidnightTimer();

            function refreshDay(): void {
                cancelTimer();
                cancelTimer = startMidnightTimer();
                onChange();
            }

            const unsubscribe = lifecycle.subscribeToForeground(refreshDay);
            return () => {
                cancelTimer();
                unsubscribe();
            };
        },
        [clock, lifecycle],
    );

    return useSyncExternalStore(subscribeToDayChange, () => getStartOfDay(clock.getEpochMs()));
}
