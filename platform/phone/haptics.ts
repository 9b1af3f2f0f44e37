import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticPattern, Haptics } from '../system';

const EFFECTS: Record<HapticPattern, () => Promise<void>> = {
    start: () => impactAsync(ImpactFeedbackStyle.Medium),
    stop: () => notificationAsync(NotificationFeedbackType.Success),
    mark: () => impactAsync(ImpactFeedbackStyle.Heavy),
    warning: () => notificationAsync(NotificationFeedbackType.Error),
    selection: selectionAsync,
};

export const haptics: Haptics = {
    // An effect can reject on a device without a vibrator.
    playPattern: pattern => void EFFECTS[pattern]().catch(() => undefined),
};
