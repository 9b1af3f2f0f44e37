import { type ReactNode } from 'react';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomBarsHeight } from '~/components/layout/bottom-bar';
import { Text } from '~/components/ui/text';
import { useIosAnnouncement } from '~/hooks/use-ios-announcement';
import { useObservable } from '~/hooks/use-observable';
import { useServices } from '../services-context';
import type { Notice } from './notice-queue';

const BASE_DURATION_MS = 2500;
const READING_MS_PER_CHARACTER = 50;
const ACTION_DURATION_MS = 3000;

function getDurationMs({ message, action }: Notice): number {
    return BASE_DURATION_MS + message.length * READING_MS_PER_CHARACTER + (action ? ACTION_DURATION_MS : 0);
}

export function NoticeSnackbar(): ReactNode {
    const { notices } = useServices();
    const notice = useObservable(notices.pendingNotices).at(0);
    const paddingBottom = Math.max(useBottomBarsHeight(), useSafeAreaInsets().bottom);

    useIosAnnouncement(notice?.message);

    if (!notice) return null;
    return (
        <Portal key={notice.message}>
            <Snackbar
                visible
                duration={getDurationMs(notice)}
                action={notice.action}
                onDismiss={() => notices.dismissNotice(notice)}
                wrapperStyle={{ paddingBottom, maxWidth: 600, alignSelf: 'center' }}
                style={{ marginHorizontal: 16, borderRadius: 16 }}>
                <Text color="surface">{notice.message}</Text>
            </Snackbar>
        </Portal>
    );
}
