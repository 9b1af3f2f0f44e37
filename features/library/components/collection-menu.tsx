import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '~/components/ui/action-sheet';
import { useConfirmation } from '~/components/ui/confirmation';
import { IconButton } from '~/components/ui/icon-button';
import type { Collection } from '~/data/tables/collections';
import { collectionRemoved } from '~/store/collections-slice';
import { useAppDispatch } from '~/store/hooks';
import { CollectionNameSheet } from './collection-name-sheet';

/** The header button that renames or deletes the open collection. */
export function CollectionMenu({ collection, onDeleted }: { collection: Collection; onDeleted(): void }): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const confirmAction = useConfirmation();
    const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
    const closeSheet = (): void => setOpenSheet(null);

    async function deleteCollection(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('library.deleteOne', { title: collection.name }),
            message: t('collections.deleteMessage'),
            confirmLabel: t('actions.delete'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        dispatch(collectionRemoved(collection.id));
        onDeleted();
    }

    return (
        <>
            <IconButton icon={Ellipsis} label={t('actions.more')} onPress={() => setOpenSheet('menu')} />
            <ActionSheet
                isOpen={openSheet === 'menu'}
                onClose={closeSheet}
                title={collection.name}
                actions={[
                    { label: t('actions.rename'), icon: Pencil, onPress: () => setOpenSheet('rename') },
                    { label: t('actions.delete'), icon: Trash, isDestructive: true, onPress: deleteCollection },
                ]}
            />
            <CollectionNameSheet isOpen={openSheet === 'rename'} onClose={closeSheet} collection={collection} />
        </>
    );
}
