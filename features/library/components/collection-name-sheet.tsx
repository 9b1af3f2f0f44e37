import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { SheetVisibilityProps } from '~/components/ui/sheet';
import { TextPromptSheet } from '~/components/ui/text-prompt-sheet';
import type { Collection } from '~/data/tables/collections';
import { useServices } from '~/features/services-context';
import { collectionSaved, selectAllCollections } from '~/store/collections-slice';

const MAX_NAME_LENGTH = 60;

interface CollectionNameSheetProps extends SheetVisibilityProps {
    /** The collection to rename. Without it the sheet creates one. */
    collection?: Collection;
    onSaved?(collectionId: string): void;
}

export function CollectionNameSheet({ collection, onSaved, ...sheetProps }: CollectionNameSheetProps): ReactNode {
    const { t } = useTranslation();
    const { store, platform } = useServices();

    function validateName(name: string): string | null {
        const isTaken = selectAllCollections(store.getState()).some(
            other => other.id !== collection?.id && other.name.toLowerCase() === name.toLowerCase(),
        );
        return isTaken ? t('collections.nameTaken') : null;
    }

    function saveCollection(name: string): void {
        const savedCollection = { id: createUuid(), createdAt: platform.clock.getEpochMs(), ...collection, name };
        store.dispatch(collectionSaved(savedCollection));
        onSaved?.(savedCollection.id);
    }

    return (
        <TextPromptSheet
            {...sheetProps}
            title={t(collection ? 'actions.rename' : 'collections.new')}
            label={t('collections.nameLabel')}
            initialValue={collection?.name}
            inputProps={{ maxLength: MAX_NAME_LENGTH }}
            validateValue={validateName}
            onSubmit={saveCollection}
        />
    );
}
