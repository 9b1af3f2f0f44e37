import { clsx } from 'clsx';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { BottomBar } from '~/components/layout/bottom-bar';
import { Badge } from '~/components/ui/badge';
import { Banner } from '~/components/ui/banner';
import { Text } from '~/components/ui/text';
import { LiveTranscriptCard } from '~/features/transcription/components/live-transcript-card';
import { useIsLiveTranscriptActive } from '~/features/transcription/hooks/use-is-live-transcript-active';
import type { ActiveCapture, CaptureProblem } from '~/store/capture-slice';
import { PROBLEM_MESSAGE_KEYS } from '../capture-alerts';
import { useElapsedTimecode } from '../hooks/use-elapsed-timecode';
import { CaptureControls } from './capture-controls';
import { CaptureLocalOnlyToggle } from './capture-local-only-toggle';
import { LiveWaveform } from './live-waveform';
import { STATUS_APPEARANCES } from './status-appearance';

const PROBLEM_APPEARANCES = {
    'no-sound': { icon: MicOff, tone: 'warning' },
    stalled: { icon: TriangleAlert, tone: 'danger' },
    'low-storage': { icon: HardDrive, tone: 'warning' },
    interrupted: { icon: PhoneIncoming, tone: 'warning' },
    'recorder-failed': { icon: TriangleAlert, tone: 'danger' },
    'storage-full': { icon: HardDrive, tone: 'danger' },
} as const satisfies Record<CaptureProblem, unknown>;

function CaptureTimer(): ReactNode {
    return (
        <Text role="timer" variant="timer" align="center" isTabular>
            {useElapsedTimecode()}
        </Text>
    );
}

function ProblemBanner({ problem }: { problem: CaptureProblem }): ReactNode {
    const { t } = useTranslation();
    const time = useElapsedTimecode();
    return <Banner {...PROBLEM_APPEARANCES[problem]} message={t(PROBLEM_MESSAGE_KEYS[problem], { time })} />;
}

export function ActiveCaptureView({ activeCapture }: { activeCapture: ActiveCapture }): ReactNode {
    const { recordingId, status, problem } = activeCapture;
    const { t } = useTranslation();
    const hasLiveTranscript = useIsLiveTranscriptActive();
    const { labelKey, icon, tone } = STATUS_APPEARANCES[status];
    return (
        <>
            <ScrollView className="flex-1" contentContainerStyle={{ flexGrow: 1 }} alwaysBounceVertical={false}>
                <View className="grow gap-2.5 px-4">
                    <View className={clsx('grow', hasLiveTranscript && 'max-h-2.5')} />
                    <View className="flex-row justify-center">
                        <Badge icon={icon} label={t(labelKey)} tone={tone} isIconFilled={status === 'recording'} />
                    </View>
                    <CaptureTimer />
                    <LiveWaveform
                        recordingId={recordingId}
                        isRecording={status === 'recording'}
                        className={hasLiveTranscript ? 'mb-1.5 h-16 max-h-36 grow' : 'h-16 max-h-56 grow-[4]'}
                    />
                    {!hasLiveTranscript && <View className="grow" />}
                    {problem && <ProblemBanner problem={problem} />}
                    {hasLiveTranscript && (
                        // The absolute position keeps the transcript's length from changing the height of the scrolling content.
                        <View className="h-28 grow">
                            <View className="absolute inset-0">
                                <LiveTranscriptCard recordingId={recordingId} />
                            </View>
                        </View>
                    )}
                    {!hasLiveTranscript && !problem && (
                        <Text
                            variant="caption"
                            color="text-secondary"
                            align="center"
                            aria-hidden={status !== 'recording'}
                            className={clsx('px-8 pb-1', status !== 'recording' && 'opacity-0')}>
                            {t('capture.backgroundHint')}
                        </Text>
                    )}
                </View>
            </ScrollView>
            <BottomBar className="gap-1.5 px-4 pb-4 pt-1.5">
                <CaptureLocalOnlyToggle />
                <CaptureControls {...activeCapture} />
            </BottomBar>
        </>
    );
}
