import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Banner } from '~/components/ui/banner';
import { Icon } from '~/components/ui/icon';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { TranscriptionSetup } from '~/features/models/components/transcription-setup';
import { useServices } from '~/features/services-context';
import { selectHasTrustedDevice } from '~/features/sync/sync-selectors';
import { useAppSelector } from '~/store/hooks';
import { useThemeColors } from '~/theme/colors';
import { formatTimecode } from '~/utils/time-format';
import { estimateRecordableMs } from '../storage-limits';
import { CaptureLocalOnlyToggle } from './capture-local-only-toggle';
import { DottedLine } from './dotted-line';

function RecordButton(): ReactNode {
    const { t } = useTranslation();
    const { capture } = useServices();
    const colors = useThemeColors();
    const isStarting = useAppSelector(state => state.capture.status === 'starting');
    return (
        <SpringPressable
            aria-label={t('capture.start')}
            aria-busy={isStarting}
            onPress={() => capture.startRecording()}
            className="self-center"
            contentClassName="rounded-full bg-info-surface p-5">
            <View
                className="size-[116px] items-center justify-center rounded-full bg-primary"
                style={{ boxShadow: `0 10px 24px ${colors.primary}55` }}>
                <Icon icon={Mic} size={48} color="on-accent" />
            </View>
        </SpringPressable>
    );
}

function StorageNote(): ReactNode {
    const { t } = useTranslation();
    const { formatDuration } = useFormatters();
    const freeBytes = useAppSelector(state => state.capture.freeBytes);
    const hasDesktop = useAppSelector(selectHasTrustedDevice);
    return (
        <View className="min-h-5 flex-row items-center justify-center gap-1.5 px-4">
            {freeBytes !== null && (
                <>
                    {!hasDesktop && <Icon icon={Lock} size={13} color="text-secondary" />}
                    <Text variant="caption" color="text-secondary" className="shrink">
                        {t(hasDesktop ? 'capture.room' : 'capture.staysOnPhone', {
                            duration: formatDuration(estimateRecordableMs(freeBytes)),
                        })}
                    </Text>
                </>
            )}
        </View>
    );
}

export function ReadyState(): ReactNode {
    const { t } = useTranslation();
    const { capture } = useServices();
    const hasStartFailed = useAppSelector(state => state.capture.status === 'failed');
    return (
        <>
            {hasStartFailed && (
                <Banner
                    icon={TriangleAlert}
                    tone="danger"
                    message={t('captureProblem.startFailed')}
                    action={{ label: t('actions.retry'), onPress: () => capture.startRecording() }}
                />
            )}
            <View className="grow justify-center py-2">
                <Text aria-hidden variant="timer" color="text-secondary" align="center" isTabular>
                    {formatTimecode(0)}
                </Text>
                <View aria-hidden className="max-h-24 min-h-6 grow justify-center px-4">
                    <Svg width="100%" height={4}>
                        <DottedLine startX={2} y={2} />
                    </Svg>
                </View>
                <RecordButton />
                <Text aria-hidden color="text-secondary" align="center" className="pt-5">
                    {t('capture.startHint')}
                </Text>
            </View>
            <View>
                <TranscriptionSetup />
                <CaptureLocalOnlyToggle />
            </View>
            <StorageNote />
        </>
    );
}
