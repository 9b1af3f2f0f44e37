import CalendarDays from 'lucide-react-native/icons/calendar-days';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import type { Recording } from '~/data/tables/recordings';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { RenameRecordingSheet } from '~/features/library/components/rename-recording-sheet';
import { useServices } from '~/features/services-context';
import { SyncStateBadge } from '~/features/sync/components/sync-state-badge';
import { TranscriptionStatusCard } from '~/features/transcription/components/transcription-status-card';
import type { OpenSheet } from '../sheets/sheet-request';

function NotePreview({ note, onPress }: { note: string; onPress(): void }): ReactNode {
    const { t } = useTranslation();
    return (
        <Pressable
            role="button"
            accessibilityHint={t('detail.note')}
            className="flex-row items-center gap-3 rounded-2xl bg-control px-4 py-3 active:opacity-60"
            onPress={onPress}>
            <Icon icon={NotepadText} size={18} color="text-secondary" />
            <Text numberOfLines={2} className="flex-1">
                {note}
            </Text>
        </Pressable>
    );
}

/** Everything above the transcript: the editable title, the metadata, the note and the transcription status. */
export function TranscriptHeader({ recording, onOpenSheet }: { recording: Recording; onOpenSheet: OpenSheet }): ReactNode {
    const { t } = useTranslation();
    const { clock } = useServices().platform;
    const { formatLanguageName, formatShortDay, formatTime } = useFormatters();
    const [isRenaming, setIsRenaming] = useState(false);
    const metadata = [
        formatShortDay(recording.createdAt, clock.getEpochMs()),
        formatTime(recording.createdAt),
        formatLanguageName(recording.language),
    ];

    return (
        <View className="gap-3 px-4 pb-2">
            <View className="px-1">
                <Pressable
                    role="button"
                    accessibilityHint={t('actions.rename')}
                    className="min-h-11 justify-center active:opacity-60"
                    onPress={() => setIsRenaming(true)}>
                    <Text testID="recording-title" variant="subtitle" numberOfLines={3}>
                        {recording.title}
                    </Text>
                </Pressable>
                <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
                    <View className="shrink flex-row items-center gap-1.5">
                        <Icon icon={CalendarDays} size={14} color="text-secondary" />
                        <Text variant="caption" color="text-secondary" className="shrink">
                            {metadata.join(' · ')}
                        </Text>
                    </View>
                    <SyncStateBadge recording={recording} hasLabel />
                </View>
            </View>
            {recording.note !== '' && <NotePreview note={recording.note} onPress={() => onOpenSheet({ kind: 'note' })} />}
            <TranscriptionStatusCard recordingId={recording.id} />
            <RenameRecordingSheet recording={recording} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
        </View>
    );
}
