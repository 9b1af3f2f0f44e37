import type { AppState } from 'react-native';
import type { AppLifecycle } from '../system';

export function createAppLifecycle(appState: Pick<typeof AppState, 'addEventListener' | 'currentState'>): AppLifecycle {
    // iOS is 'inactive' under a system prompt. Android is 'background' under a permission prompt, and suspends timers as well.
    const isForeground = (): boolean => appState.currentState !== 'background';
    return {
        isForeground,
        subscribeToForeground(listener) {
            let wasForeground = isForeground();
            const subscription = appState.addEventListener('change', () => {
                if (isForeground() === wasForeground) return;
                wasForeground = isForeground();
                listener(wasForeground);
            });
            return () => subscription.remove();
        },
    };
}
