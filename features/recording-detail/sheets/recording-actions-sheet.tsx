import { clsx } from 'clsx';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import FileOutput from 'lucide-react-native/icons/file-output';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ActionSheet, type SheetAction } from '~/components/ui/action-sheet';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { useRecordingActions } from '~/features/library/hooks/use-recording-actions';
import { useSyncActions } from '~/features/sync/hooks/use-sync-actions';
import type { DetailSheetProps } from './sheet-request';

function ToolTile({ label, icon, isDisabled, onPress }: SheetAction): ReactNode {
    return (
        <Pressable
            role="button"
            disabled={isDisabled}
            className={clsx(
                'grow basis-[45%] flex-row items-center gap-3 rounded-input bg-surface-muted px-4 py-3.5 active:opacity-60',
                isDisabled && 'opacity-40',
            )}
            onPress={onPress}>
            <Icon icon={icon} color="info" />
            <Text weight="medium" className="flex-1" maxFontSizeMultiplier={1.4}>
                {label}
            </Text>
        </Pressable>
    );
}

/** Stays mounted while closed, because it owns the sheets that the library's actions open. */
export function RecordingActionsSheet({
    recording,
    segments,
    hasAudio,
    isOpen,
    onFind,
    onOpenSheet,
    onClose,
}: DetailSheetProps & { isOpen: boolean }): ReactNode {
    const { t } = useTranslation();
    const libraryActions = useRecordingActions(recording.id);
    const syncActions = useSyncActions(recording.id);
    const hasTranscript = segments.length > 0;

    function openSearch(): void {
        onClose();
        onFind();
    }

    const tools: SheetAction[] = [
        { label: t('detail.findShort'), icon: Search, isDisabled: !hasTranscript, onPress: openSearch },
        { label: t('marks.title'), icon: BookmarkIcon, onPress: () => onOpenSheet({ kind: 'bookmarks' }) },
        { label: t('speakers.title'), icon: UsersRound, isDisabled: !hasTranscript, onPress: () => onOpenSheet({ kind: 'speakers' }) },
        { label: t('detail.note'), icon: NotepadText, onPress: () => onOpenSheet({ kind: 'note' }) },
    ];
    const actions: SheetAction[] = [
        { label: t('detail.export'), icon: FileOutput, onPress: () => onOpenSheet({ kind: 'export' }) },
        ...libraryActions.actions,
        { label: t('detail.retranscribe'), icon: RefreshCw, isDisabled: !hasAudio, onPress: () => onOpenSheet({ kind: 'retranscribe' }) },
        ...syncActions,
        libraryActions.deleteAction,
    ];

    return (
        <>
            <ActionSheet isOpen={isOpen} onClose={onClose} title={recording.title} actions={actions}>
                <View className="flex-row flex-wrap gap-2">
                    {tools.map(tool => (
                        <ToolTile key={tool.label} {...tool} />
                    ))}
                </View>
            </ActionSheet>
            {libraryActions.sheets}
        </>
    );
}
