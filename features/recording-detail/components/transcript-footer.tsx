import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import type { Recording } from '~/data/tables/recordings';
import { DesktopResults } from '~/features/sync/components/desktop-results';
import type { Transcript } from '../hooks/use-transcript';
import type { OpenSheet } from '../sheets/sheet-request';

interface TranscriptFooterProps {
    recording: Recording;
    transcript: Transcript;
    hasAudio: boolean;
    onOpenSheet: OpenSheet;
}

const SKELETON_LINE_CLASSES = ['w-1/4', 'w-[96%]', 'w-[70%]', 'mt-3 w-1/4', 'w-[88%]'];

function TranscriptSkeleton(): ReactNode {
    return (
        <View aria-hidden className="gap-2.5 px-1 py-4">
            {SKELETON_LINE_CLASSES.map(lineClasses => (
                <View key={lineClasses} className={`h-3 rounded-full bg-control ${lineClasses}`} />
            ))}
        </View>
    );
}

function TranscriptPlaceholder({ recording, transcript, hasAudio, onOpenSheet }: TranscriptFooterProps): ReactNode {
    const { t } = useTranslation();
    if (transcript.loadState === 'failed') {
        return (
            <EmptyState icon={CircleAlert} tone="danger" title={t('detail.loadFailed')}>
                <Button label={t('actions.retry')} onPress={transcript.retryLoad} />
            </EmptyState>
        );
    }
    const isTranscribing = recording.transcriptState === 'queued' || recording.transcriptState === 'running';
    if (isTranscribing || transcript.loadState === 'partial') return <TranscriptSkeleton />;
    if (recording.transcriptState !== 'done' || transcript.segments.length > 0) return null;
    return (
        <EmptyState icon={MessageSquareOff} title={t('detail.noSpeechTitle')} message={hasAudio ? t('detail.noSpeechMessage') : undefined}>
            {hasAudio && <Button variant="tinted" label={t('detail.retranscribe')} onPress={() => onOpenSheet({ kind: 'retranscribe' })} />}
        </EmptyState>
    );
}

export function TranscriptFooter(props: TranscriptFooterProps): ReactNode {
    return (
        <View className="px-4 pb-16">
            <TranscriptPlaceholder {...props} />
            <DesktopResults recordingId={props.recording.id} />
        </View>
    );
}
