import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { IconTile } from '~/components/ui/icon-tile';
import { Text } from '~/components/ui/text';
import type { Recording } from '~/data/tables/recordings';
import type { TranscriptionJob } from '~/data/tables/transcription-jobs';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import { selectRecording } from '~/store/recordings-slice';
import { selectTranscriptionJob } from '~/store/transcription-jobs-slice';
import type { Tone } from '~/theme/colors';
import { TranscriptionProgressCard } from './transcription-progress-card';

interface MessageCardProps {
    icon: LucideIcon;
    tone: Tone;
    title: string;
    message: string;
    /** Buttons. */
    children: ReactNode;
}

interface FailureCardProps {
    recording: Recording;
    job: TranscriptionJob | undefined;
}

function MessageCard({ icon, tone, title, message, children }: MessageCardProps): ReactNode {
    return (
        <Card className="gap-3.5 py-4">
            <View className="flex-row items-start gap-3">
                <IconTile icon={icon} tone={tone} />
                <View accessible aria-live="polite" className="flex-1">
                    <Text weight="semibold">{title}</Text>
                    <Text variant="caption" color="text-secondary">
                        {message}
                    </Text>
                </View>
            </View>
            <ButtonRow>{children}</ButtonRow>
        </Card>
    );
}

function NotTranscribedCard({ recording }: { recording: Recording }): ReactNode {
    const { t } = useTranslation();
    const { formatPercent } = useFormatters();
    const { transcription } = useServices();
    const isPartial = recording.transcriptProgress > 0;
    const title = isPartial
        ? t('transcription.stopped', { percent: formatPercent(recording.transcriptProgress) })
        : t('transcriptBadge.none');
    return (
        <MessageCard
            icon={AudioLines}
            tone="info"
            title={title}
            message={isPartial ? t('transcription.restPending') : t('transcription.onDevice')}>
            <Button
                label={isPartial ? t('transcription.continue') : t('transcription.start')}
                onPress={() => transcription.queueRecording(recording.id)}
            />
        </MessageCard>
    );
}

function CancelButton({ recordingId }: { recordingId: string }): ReactNode {
    const { t } = useTranslation();
    const { transcription } = useServices();
    return <Button variant="secondary" label={t('actions.cancel')} onPress={() => transcription.cancelTranscription(recordingId)} />;
}

function NeedsModelCard({ recording, job }: FailureCardProps): ReactNode {
    const { t } = useTranslation();
    const { transcription } = useServices();
    const openModels = (): void => router.push({ pathname: '/settings/models', params: { language: (job ?? recording).language } });
    return (
        <MessageCard icon={Languages} tone="warning" title={t('transcriptBadge.needsModel')} message={t('transcriptError.needs-model')}>
            {job?.isRetranscription ? (
                <CancelButton recordingId={recording.id} />
            ) : (
                <Button variant="secondary" label={t('actions.retry')} onPress={() => transcription.queueRecording(recording.id)} />
            )}
            <Button label={t('transcription.getModel')} onPress={openModels} />
        </MessageCard>
    );
}

function FailureCard({ recording, job }: FailureCardProps): ReactNode {
    const { t } = useTranslation();
    const { transcription } = useServices();
    const error = recording.transcriptError ?? 'engine-failed';
    if (error === 'needs-model') return <NeedsModelCard recording={recording} job={job} />;
    return (
        <MessageCard icon={CircleAlert} tone="danger" title={t('transcriptBadge.failed')} message={t(`transcriptError.${error}`)}>
            {job?.isRetranscription && <CancelButton recordingId={recording.id} />}
            {error === 'permission-denied' ? (
                <Button label={t('transcription.allowAccess')} onPress={() => transcription.requestRecognizerPermission()} />
            ) : (
                <Button label={t('actions.retry')} onPress={() => transcription.queueRecording(recording.id)} />
            )}
        </MessageCard>
    );
}

/** The state of an unfinished transcription, with its actions. */
export function TranscriptionStatusCard({ recordingId }: { recordingId: string }): ReactNode {
    const recording = useAppSelector(state => selectRecording(state, recordingId));
    const job = useAppSelector(state => selectTranscriptionJob(state, recordingId));
    if (!recording) return null;
    switch (recording.transcriptState) {
        case 'none':
            return recording.localAudioRemoved ? null : <NotTranscribedCard recording={recording} />;
        case 'queued':
        case 'running':
            return <TranscriptionProgressCard recording={recording} isRetranscription={job?.isRetranscription ?? false} />;
        case 'failed':
            return <FailureCard recording={recording} job={job} />;
        case 'done':
            return null;
    }
}
