import FolderInput from 'lucide-react-native/icons/folder-input';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '~/components/ui/action-sheet';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { recordingUpdated, selectRecording } from '~/store/recordings-slice';
import { MoveToCollectionSheet } from '../components/move-to-collection-sheet';
import { RenameRecordingSheet } from '../components/rename-recording-sheet';
import { useDeleteRecordings } from './use-delete-recordings';

interface RecordingActions {
    actions: SheetAction[];
    deleteAction: SheetAction;
    /** The sheets that the actions open. The caller renders them. */
    sheets: ReactNode;
}

export function useRecordingActions(recordingId: string): RecordingActions {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const deleteRecordings = useDeleteRecordings();
    const title = useAppSelector(state => selectRecording(state, recordingId)?.title ?? '');
    const isFavorite = useAppSelector(state => selectRecording(state, recordingId)?.isFavorite);
    const [openSheet, setOpenSheet] = useState<'rename' | 'move' | null>(null);
    const closeSheet = (): void => setOpenSheet(null);

    return {
        actions: [
            { label: t('actions.rename'), icon: Pencil, onPress: () => setOpenSheet('rename') },
            {
                label: t(isFavorite ? 'library.removeFavorite' : 'library.addFavorite'),
                icon: isFavorite ? HeartOff : Heart,
                onPress: () => dispatch(recordingUpdated({ id: recordingId, changes: { isFavorite: !isFavorite } })),
            },
            { label: t('collections.moveTo'), icon: FolderInput, onPress: () => setOpenSheet('move') },
        ],
        deleteAction: { label: t('actions.delete'), icon: Trash, isDestructive: true, onPress: () => void deleteRecordings([recordingId]) },
        sheets: (
            <>
                <RenameRecordingSheet recording={{ id: recordingId, title }} isOpen={openSheet === 'rename'} onClose={closeSheet} />
                <MoveToCollectionSheet recordingIds={[recordingId]} isOpen={openSheet === 'move'} onClose={closeSheet} />
            </>
        ),
    };
}
