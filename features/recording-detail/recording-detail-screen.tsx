import { Stack, useFocusEffect, useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { navigateBack, StackHeader } from '~/components/layout/screen-header';
import { EmptyState } from '~/components/ui/empty-state';
import { useAppSelector } from '~/store/hooks';
import { selectRecording } from '~/store/recordings-slice';
import { RecordingDetail } from './components/recording-detail';

/** From iOS 26 the back swipe starts anywhere by default, where it competes with a drag on the scrubber. This confines it to the edge. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** Returns null for a missing or malformed parameter, which a link from another app can contain. */
function parsePositionMs(parameter: string | undefined): number | null {
    return parameter && Number.isFinite(Number(parameter)) ? Number(parameter) : null;
}

export function RecordingDetailScreen(): ReactNode {
    const { t } = useTranslation();
    const { id, positionMs } = useLocalSearchParams<{ id: string; positionMs?: string }>();
    const recording = useAppSelector(state => selectRecording(state, id));
    const isDeleted = recording !== undefined && recording.deletedAt !== null;

    useFocusEffect(
        useCallback(() => {
            if (isDeleted) navigateBack();
        }, [isDeleted]),
    );

    if (recording?.recState === 'saved') {
        return (
            <>
                <Stack.Screen options={SCREEN_OPTIONS} />
                <RecordingDetail key={id} recording={recording} initialPositionMs={parsePositionMs(positionMs)} />
            </>
        );
    }
    return (
        <Screen>
            <StackHeader />
            <ScreenScrollView>
                <EmptyState icon={FileQuestionMark} title={t('detail.notFoundTitle')} message={t('detail.notFoundMessage')} />
            </ScreenScrollView>
        </Screen>
    );
}
