import type { LucideIcon } from 'lucide-react-native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { BottomBar } from '~/components/layout/bottom-bar';
import { Icon } from '~/components/ui/icon';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import { ExportSheet } from '~/features/export/components/export-sheet';
import { RetranscribeSheet } from '~/features/models/components/retranscribe-sheet';
import { useAppSelector } from '~/store/hooks';
import { selectLibraryRecordings } from '~/store/recordings-slice';
import type { ColorToken } from '~/theme/colors';
import { useDeleteRecordings } from '../hooks/use-delete-recordings';
import type { Selection } from '../hooks/use-selection';
import { MoveToCollectionSheet } from './move-to-collection-sheet';

interface ToolbarButtonProps {
    icon: LucideIcon;
    label: string;
    color?: ColorToken;
    disabled: boolean;
    onPress(): void;
}

function ToolbarButton({ icon, label, color = 'text', disabled, onPress }: ToolbarButtonProps): ReactNode {
    return (
        <SpringPressable
            disabled={disabled}
            className="min-w-14 max-w-full grow"
            contentClassName="items-center gap-0.5 rounded-input bg-surface-muted px-1.5 pb-1 pt-2"
            onPress={onPress}>
            <Icon icon={icon} size={20} color={color} />
            <Text variant="label" weight="medium" color={color} align="center" maxFontSizeMultiplier={1.3}>
                {label}
            </Text>
        </SpringPressable>
    );
}

export function SelectionToolbar({ selection }: { selection: Selection }): ReactNode {
    const { t } = useTranslation();
    const deleteRecordings = useDeleteRecordings();
    const [openSheet, setOpenSheet] = useState<'move' | 'share' | 'retranscribe' | null>(null);
    const closeSheet = (): void => setOpenSheet(null);
    const recordingIds = [...(selection.selectedIds ?? [])];
    const recordingsWithAudio = useAppSelector(
        state => selectLibraryRecordings(state).filter(({ id, audioPath }) => selection.selectedIds?.has(id) && audioPath !== null),
        shallowEqual,
    );
    const isEmpty = recordingIds.length === 0;
    const hasAudio = recordingsWithAudio.length > 0;

    async function deleteSelection(): Promise<void> {
        if (await deleteRecordings(recordingIds)) selection.endSelection();
    }

    return (
        <BottomBar className="flex-row flex-wrap gap-1.5 border-t border-control bg-surface px-3 py-2">
            <ToolbarButton icon={FolderInput} label={t('collections.move')} disabled={isEmpty} onPress={() => setOpenSheet('move')} />
            <ToolbarButton icon={Share} label={t('actions.share')} disabled={isEmpty} onPress={() => setOpenSheet('share')} />
            <ToolbarButton
                icon={RefreshCw}
                label={t('detail.retranscribe')}
                disabled={!hasAudio}
                onPress={() => setOpenSheet('retranscribe')}
            />
            <ToolbarButton icon={Trash} label={t('actions.delete')} color="danger" disabled={isEmpty} onPress={deleteSelection} />
            <MoveToCollectionSheet
                recordingIds={recordingIds}
                isOpen={openSheet === 'move'}
                onClose={closeSheet}
                onMoved={selection.endSelection}
            />
            <ExportSheet recordingIds={recordingIds} isOpen={openSheet === 'share'} onClose={closeSheet} />
            {openSheet === 'retranscribe' && hasAudio && (
                <RetranscribeSheet recordings={recordingsWithAudio} onClose={closeSheet} onSubmitted={selection.endSelection} />
            )}
        </BottomBar>
    );
}
