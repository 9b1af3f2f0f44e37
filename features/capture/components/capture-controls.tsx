import { clsx } from 'clsx';
import { router, useNavigation } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { DirectionView } from '~/components/ui/direction-view';
import { Icon } from '~/components/ui/icon';
import { IconButton } from '~/components/ui/icon-button';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import { selectBookmarks } from '~/store/bookmarks-slice';
import type { ActiveCapture } from '~/store/capture-slice';
import { useAppSelector } from '~/store/hooks';
import { FLOATING_SHADOW, useThemeColors } from '~/theme/colors';

const WIDE_CONTROL_CLASS = 'min-h-16 flex-row items-center justify-center gap-2 rounded-full px-3';
/** At 320 pt, the space between the round buttons holds no larger label. */
const MAX_LABEL_SCALE = 1.3;
const MIN_WIDTH_FOR_MARK_ICON = 375;

/** One component for both states, so that a screen reader's focus stays on it. */
function PauseResumeButton({ isPaused }: { isPaused: boolean }): ReactNode {
    const { t } = useTranslation();
    const { capture } = useServices();
    return (
        <IconButton
            isRound
            size={64}
            iconSize={26}
            icon={isPaused ? Mic : Pause}
            isFilled={!isPaused}
            variant={isPaused ? 'primary' : 'muted'}
            label={t(isPaused ? 'capture.resume' : 'capture.pause')}
            onPress={() => (isPaused ? capture.resumeRecording() : capture.pauseRecording())}
        />
    );
}

function MarkButton({ recordingId }: { recordingId: string }): ReactNode {
    const { t } = useTranslation();
    const { capture } = useServices();
    const { formatNumber } = useFormatters();
    const bookmarkCount = useAppSelector(state => selectBookmarks(state, recordingId).length);
    const hasIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_MARK_ICON;
    return (
        <SpringPressable
            aria-label={t('capture.mark')}
            onPress={() => capture.addBookmark()}
            className="flex-1"
            contentClassName={clsx(WIDE_CONTROL_CLASS, 'bg-warning-surface')}>
            {hasIcon && <Icon icon={BookmarkPlus} size={22} color="warning" />}
            <Text
                variant="row"
                weight="semibold"
                color="warning"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                className="shrink">
                {t('capture.mark')}
            </Text>
            {bookmarkCount > 0 && (
                <View className="min-w-[22px] rounded-full bg-warning px-1.5 py-px">
                    <Text
                        variant="caption"
                        weight="semibold"
                        color="warning-surface"
                        align="center"
                        isTabular
                        maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                        {formatNumber(bookmarkCount)}
                    </Text>
                </View>
            )}
        </SpringPressable>
    );
}

function RetryButton(): ReactNode {
    const { t } = useTranslation();
    const { capture } = useServices();
    return (
        <SpringPressable
            onPress={() => capture.resumeRecording()}
            className="flex-1"
            contentClassName={clsx(WIDE_CONTROL_CLASS, 'bg-primary-strong')}>
            <Icon icon={RotateCcw} color="on-accent" />
            <Text variant="row" weight="semibold" color="on-accent" className="shrink">
                {t('actions.retry')}
            </Text>
        </SpringPressable>
    );
}

function StopButton(): ReactNode {
    const { t } = useTranslation();
    const { capture } = useServices();
    const navigation = useNavigation();

    async function stopAndOpenRecording(): Promise<void> {
        const recordingId = await capture.stopRecording();
        // The user can switch tabs while a long recording is being saved.
        if (recordingId && navigation.isFocused()) router.push({ pathname: '/recording/[id]', params: { id: recordingId } });
    }

    return (
        <SpringPressable
            aria-label={t('capture.stop')}
            onPress={stopAndOpenRecording}
            contentClassName="size-16 items-center justify-center rounded-full bg-recording">
            <View className="size-5 rounded bg-on-accent" />
        </SpringPressable>
    );
}

function SavingIndicator(): ReactNode {
    const { t } = useTranslation();
    const colors = useThemeColors();
    return (
        <View className={clsx(WIDE_CONTROL_CLASS, 'flex-1')}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text color="text-secondary" className="shrink">
                {t('capture.addingToLibrary')}
            </Text>
        </View>
    );
}

export function CaptureControls({ recordingId, status }: ActiveCapture): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="w-full max-w-md self-center rounded-full bg-surface p-2.5" style={FLOATING_SHADOW}>
            <DirectionView direction="ltr" className="flex-row items-center gap-2.5">
                {(status === 'recording' || status === 'paused') && <PauseResumeButton isPaused={status === 'paused'} />}
                {status === 'recording' && <MarkButton recordingId={recordingId} />}
                {status === 'paused' && (
                    <Text color="text-secondary" align="center" maxFontSizeMultiplier={MAX_LABEL_SCALE} className="flex-1">
                        {t('capture.resumeOrStop')}
                    </Text>
                )}
                {status === 'failed' && <RetryButton />}
                {status === 'saving' ? <SavingIndicator /> : <StopButton />}
            </DirectionView>
        </View>
    );
}
