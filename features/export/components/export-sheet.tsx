import { sumBy } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Braces from 'lucide-react-native/icons/braces';
import Captions from 'lucide-react-native/icons/captions';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Banner } from '~/components/ui/banner';
import { Button } from '~/components/ui/button';
import { ListRow } from '~/components/ui/list-row';
import { Sheet, type SheetVisibilityProps } from '~/components/ui/sheet';
import { Text } from '~/components/ui/text';
import type { Recording } from '~/data/tables/recordings';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import { useObservable } from '~/hooks/use-observable';
import { useAppSelector } from '~/store/hooks';
import { useThemeColors } from '~/theme/colors';
import { getLocalAudioBytes } from '../audio-export';
import { selectRecordings } from '../export-service';
import { canExportTranscripts, type TranscriptFormat } from '../formats/transcript-formats';

interface ExportSheetProps extends SheetVisibilityProps {
    recordingIds: string[];
}

interface ExportOption {
    title: string;
    description: string;
    icon: LucideIcon;
    isAvailable: boolean;
    shareFile(): Promise<void>;
}

function useExportOptions(recordings: Recording[]): ExportOption[] {
    const { t } = useTranslation();
    const { formatBytes } = useFormatters();
    const { exporter } = useServices();
    const recordingIds = recordings.map(recording => recording.id);
    const audioBytes = sumBy(recordings, getLocalAudioBytes);

    function createTranscriptOption(format: TranscriptFormat, title: string, icon: LucideIcon): ExportOption {
        return {
            title,
            description: t(`export.${format}Hint`),
            icon,
            isAvailable: canExportTranscripts(recordings, format),
            shareFile: () => exporter.shareTranscripts(recordingIds, format),
        };
    }

    return [
        createTranscriptOption('text', t('export.text'), FileText),
        {
            title: t('export.audio'),
            description: audioBytes > 0 ? formatBytes(audioBytes) : t('export.audioMissing'),
            icon: AudioLines,
            isAvailable: audioBytes > 0,
            shareFile: () => exporter.shareAudio(recordingIds),
        },
        createTranscriptOption('markdown', 'Markdown', NotebookText),
        createTranscriptOption('srt', 'SRT', Captions),
        createTranscriptOption('vtt', 'WebVTT', Globe),
        createTranscriptOption('json', 'JSON', Braces),
        {
            title: t('settings.backup'),
            description: t('export.backupHint'),
            icon: Archive,
            isAvailable: true,
            shareFile: () => exporter.shareSelectionBackup(recordingIds),
        },
    ];
}

function ExportProgress(): ReactNode {
    const { t } = useTranslation();
    const colors = useThemeColors();
    const { formatPercent } = useFormatters();
    const percent = useObservable(useServices().exporter.task.percent);
    if (percent === null) return null;
    return (
        <View className="flex-row items-center gap-2">
            {percent > 0 && (
                <Text variant="caption" weight="semibold" color="info" isTabular>
                    {formatPercent(percent)}
                </Text>
            )}
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        </View>
    );
}

function OpenExportSheet({ recordingIds, onClose }: ExportSheetProps): ReactNode {
    const { t } = useTranslation();
    const { exporter } = useServices();
    const { formatNumber } = useFormatters();
    const recordings = useAppSelector(state => selectRecordings(state, recordingIds), shallowEqual);
    const options = useExportOptions(recordings);
    const [activeTitle, setActiveTitle] = useState<string | null>(null);
    const isDismissed = useRef(false);
    const isExporting = activeTitle !== null;

    async function runExport(option: ExportOption): Promise<void> {
        setActiveTitle(option.title);
        await option.shareFile();
        // After a dismissal, onClose could close another sheet that the user has opened since.
        if (!isDismissed.current) onClose();
    }

    function dismissSheet(): void {
        isDismissed.current = true;
        if (isExporting) exporter.task.cancelOperation();
        onClose();
    }

    const recordingCount = t('search.recordingCount', { count: recordings.length, number: formatNumber(recordings.length) });
    const cancelButton = isExporting && <Button variant="link" size="small" label={t('actions.cancel')} onPress={dismissSheet} />;
    return (
        <Sheet isOpen title={t('detail.export')} titleAccessory={cancelButton} onClose={dismissSheet}>
            <Text color="text-secondary" numberOfLines={1} className="-mt-4">
                {recordings.length === 1 ? recordings[0].title : recordingCount}
            </Text>
            {recordings.some(recording => recording.transcriptState !== 'done') && (
                <Banner icon={Hourglass} message={t('export.incomplete')} />
            )}
            <View>
                {options.map(option => {
                    const { title, description, icon, isAvailable } = option;
                    const stateProps =
                        title === activeTitle
                            ? { trailing: <ExportProgress /> }
                            : { disabled: isExporting || !isAvailable, onPress: () => runExport(option) };
                    return <ListRow key={title} title={title} description={description} icon={icon} {...stateProps} />;
                })}
            </View>
        </Sheet>
    );
}

/** Offers every export format for one or more recordings. */
export function ExportSheet(sheetProps: ExportSheetProps): ReactNode {
    return sheetProps.isOpen ? <OpenExportSheet {...sheetProps} /> : null;
}
