import { sumBy } from 'es-toolkit';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { StackHeader } from '~/components/layout/screen-header';
import { Banner } from '~/components/ui/banner';
import { Button } from '~/components/ui/button';
import { ScreenIntro } from '~/components/ui/screen-intro';
import { Text } from '~/components/ui/text';
import { useObservable } from '~/hooks/use-observable';
import { selectAllCorrections } from '~/store/corrections-slice';
import { useAppSelector } from '~/store/hooks';
import { selectLibraryRecordings } from '~/store/recordings-slice';
import { getLocalAudioBytes } from '../export/audio-export';
import { useFormatters } from '../interface-language/use-formatters';
import { useServices } from '../services-context';
import { TaskCard } from './components/task-card';

function CreateBackupCard(): ReactNode {
    const { t } = useTranslation();
    const { formatBytes, formatNumber } = useFormatters();
    const { exporter, backup } = useServices();
    const recordings = useAppSelector(selectLibraryRecordings);
    const hasVocabulary = useAppSelector(state => selectAllCorrections(state).length > 0);
    const isRestoring = useObservable(backup.restoreTask.percent) !== null;
    const hasRecordings = recordings.length > 0;
    const recordingCount = t('search.recordingCount', { count: recordings.length, number: formatNumber(recordings.length) });
    return (
        <TaskCard
            icon={Archive}
            title={t('backup.createTitle')}
            caption={hasRecordings ? `${recordingCount} · ${formatBytes(sumBy(recordings, getLocalAudioBytes))}` : t('library.emptyTitle')}
            message={t('backup.createMessage')}
            task={exporter.task}
            progressLabel={t('backup.creating')}>
            <Button
                label={t('backup.create')}
                disabled={isRestoring || !(hasRecordings || hasVocabulary)}
                onPress={() => exporter.shareLibraryBackup()}
            />
        </TaskCard>
    );
}

function RestoreBackupCard(): ReactNode {
    const { t } = useTranslation();
    const { exporter, backup } = useServices();
    const outcome = useObservable(backup.restoreOutcome);
    const isExporting = useObservable(exporter.task.percent) !== null;
    return (
        <TaskCard
            icon={ArchiveRestore}
            title={t('backup.restoreTitle')}
            message={t('backup.restoreMessage')}
            task={backup.restoreTask}
            progressLabel={t('backup.restoring')}>
            {outcome && (
                <Banner
                    icon={outcome.isSuccess ? CircleCheck : CircleAlert}
                    tone={outcome.isSuccess ? 'success' : 'danger'}
                    message={outcome.message}
                />
            )}
            <Button
                variant="secondary"
                label={t('backup.chooseFile')}
                disabled={isExporting}
                onPress={() => backup.pickAndRestoreBackup()}
            />
        </TaskCard>
    );
}

export function BackupScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen>
            <StackHeader title={t('settings.backup')} />
            <ScreenScrollView>
                <ScreenIntro text={t('backup.intro')} />
                <CreateBackupCard />
                <Text variant="caption" color="text-secondary" className="px-4 pb-1 pt-2">
                    {t('backup.selectionHint')}
                </Text>
                <RestoreBackupCard />
            </ScreenScrollView>
        </Screen>
    );
}
