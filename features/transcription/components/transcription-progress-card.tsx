import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { ProgressBar } from '~/components/ui/progress-bar';
import { Text } from '~/components/ui/text';
import type { Recording } from '~/data/tables/recordings';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import { useObservable } from '~/hooks/use-observable';
import { useAppSelector } from '~/store/hooks';
import { selectIsCaptureActive } from '../job-selection';

const ESTIMATE_STEP_MS = 5000;

function useProgressCaption(isRunning: boolean): string {
    const { t } = useTranslation();
    const { formatDuration } = useFormatters();
    const remainingMs = useObservable(useServices().transcription.remainingMs);
    const isCaptureActive = useAppSelector(selectIsCaptureActive);
    if (!isRunning) return isCaptureActive ? t('transcription.afterCapture') : t('transcription.afterOthers');
    if (remainingMs === null) return t('transcription.keepOpen');
    return t('common.timeLeft', { duration: formatDuration(Math.max(1, Math.ceil(remainingMs / ESTIMATE_STEP_MS)) * ESTIMATE_STEP_MS) });
}

/** The card of a queued or running job. */
export function TranscriptionProgressCard({
    recording,
    isRetranscription,
}: {
    recording: Recording;
    isRetranscription: boolean;
}): ReactNode {
    const { t } = useTranslation();
    const { formatPercent } = useFormatters();
    const { transcription } = useServices();
    const isRunning = recording.transcriptState === 'running';
    const title = isRunning ? t('transcription.running') : t('transcription.queued');
    const caption = useProgressCaption(isRunning);
    return (
        <Card className="pb-0.5 pt-3.5">
            <View className="flex-row gap-3">
                <Text aria-live="polite" weight="semibold" className="flex-1">
                    {title}
                </Text>
                <Text weight="semibold" color={isRunning ? 'info' : 'text-secondary'} isTabular>
                    {formatPercent(recording.transcriptProgress)}
                </Text>
            </View>
            {isRetranscription && (
                <Text variant="caption" color="text-secondary">
                    {t('transcription.keepsCurrent')}
                </Text>
            )}
            <ProgressBar
                percent={recording.transcriptProgress}
                label={title}
                color={isRunning ? 'primary' : 'text-secondary'}
                className="mt-2"
            />
            <View className="flex-row items-center gap-3">
                <Text variant="caption" color="text-secondary" className="flex-1 py-2">
                    {caption}
                </Text>
                <Button
                    variant="link"
                    size="small"
                    label={t('actions.cancel')}
                    onPress={() => transcription.cancelTranscription(recording.id)}
                />
            </View>
        </Card>
    );
}
