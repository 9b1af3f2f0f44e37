import { uniq } from 'es-toolkit';
import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, RadioRow } from '~/components/ui/list-row';
import { Sheet, type SheetVisibilityProps } from '~/components/ui/sheet';
import { selectAllCollections } from '~/store/collections-slice';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { recordingsUpdated, selectRecording } from '~/store/recordings-slice';
import type { RootState } from '~/store/store';
import { CollectionNameSheet } from './collection-name-sheet';

interface MoveToCollectionSheetProps extends SheetVisibilityProps {
    recordingIds: string[];
    onMoved?(): void;
}

/** Returns undefined when the recordings are in different collections. */
function selectCommonCollectionId(state: RootState, recordingIds: string[]): string | null | undefined {
    const collectionIds = uniq(recordingIds.map(id => selectRecording(state, id)?.collectionId));
    return collectionIds.length === 1 ? collectionIds[0] : undefined;
}

export function MoveToCollectionSheet({ recordingIds, isOpen, onClose, onMoved }: MoveToCollectionSheetProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const collections = useAppSelector(selectAllCollections);
    const currentId = useAppSelector(state => selectCommonCollectionId(state, recordingIds));
    const [isCreating, setIsCreating] = useState(false);

    function moveRecordings(collectionId: string | null): void {
        dispatch(recordingsUpdated(recordingIds.map(id => ({ id, changes: { collectionId } }))));
        onClose();
        onMoved?.();
    }

    return (
        <>
            <Sheet isOpen={isOpen && !isCreating} onClose={onClose} title={t('collections.moveTo')}>
                <View>
                    <RadioRow
                        icon={Inbox}
                        title={t('collections.none')}
                        isSelected={currentId === null}
                        onPress={() => moveRecordings(null)}
                    />
                    {collections.map(({ id, name }) => (
                        <RadioRow key={id} icon={Folder} title={name} isSelected={currentId === id} onPress={() => moveRecordings(id)} />
                    ))}
                    <ListRow icon={Plus} color="info" title={t('collections.new')} onPress={() => setIsCreating(true)} />
                </View>
            </Sheet>
            <CollectionNameSheet isOpen={isCreating} onClose={() => setIsCreating(false)} onSaved={moveRecordings} />
        </>
    );
}
