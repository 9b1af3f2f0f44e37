import { router } from 'expo-router';

/** Closes the screens above the tabs first, because navigating from one of them would push a second set of tabs. */
export function openRecordScreen(): void {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/record');
}
