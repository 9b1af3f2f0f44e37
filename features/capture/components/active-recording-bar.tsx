import { usePathname } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Mic from 'lucide-react-native/icons/mic';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import { useServices } from '~/features/services-context';
import { selectActiveCapture, type ActiveCapture } from '~/store/capture-slice';
import { useAppSelector } from '~/store/hooks';
import { useElapsedTimecode } from '../hooks/use-elapsed-timecode';
import { openRecordScreen } from '../open-record-screen';
import { STATUS_APPEARANCES } from './status-appearance';

function ReturnButton({ status, problem }: ActiveCapture): ReactNode {
    const { t } = useTranslation();
    const timecode = useElapsedTimecode();
    const hasWarning = status === 'recording' && problem !== null;
    const label = t(hasWarning ? 'captureNotification.warning' : STATUS_APPEARANCES[status].labelKey);
    return (
        <SpringPressable
            aria-label={t('capture.returnToRecording', { status: label })}
            onPress={openRecordScreen}
            className="flex-1"
            contentClassName="min-h-14 flex-row items-center gap-2.5 py-1 pe-3 ps-5">
            {status === 'recording' && !hasWarning ? (
                <View className="size-2.5 rounded-full bg-recording" />
            ) : (
                <Icon icon={hasWarning ? TriangleAlert : STATUS_APPEARANCES[status].icon} size={16} color="surface" />
            )}
            <Text color="surface" weight="medium" numberOfLines={2} className="flex-1">
                {label}
            </Text>
            <Text color="surface" weight="semibold" isTabular>
                {timecode}
            </Text>
        </SpringPressable>
    );
}

function QuickAction({ isRecording }: { isRecording: boolean }): ReactNode {
    const { t } = useTranslation();
    const { capture } = useServices();
    return (
        <SpringPressable
            aria-label={t(isRecording ? 'capture.mark' : 'capture.resume')}
            onPress={() => (isRecording ? capture.addBookmark() : capture.resumeRecording())}
            contentClassName="size-11 items-center justify-center rounded-full bg-surface/15">
            <Icon icon={isRecording ? BookmarkPlus : Mic} color="surface" />
        </SpringPressable>
    );
}

/** Leads back to the running capture from every other screen. */
export function ActiveRecordingBar(): ReactNode {
    const activeCapture = useAppSelector(selectActiveCapture);
    const pathname = usePathname();
    if (!activeCapture || pathname === '/record') return null;
    return (
        <View className="mx-4 my-2 flex-row items-center rounded-[28px] bg-text pe-1.5">
            <ReturnButton {...activeCapture} />
            {activeCapture.status !== 'saving' && <QuickAction isRecording={activeCapture.status === 'recording'} />}
        </View>
    );
}
