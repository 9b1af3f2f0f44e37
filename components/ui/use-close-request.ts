import { useTranslation } from 'react-i18next';
import { useConfirmation } from './confirmation';

/** Returns a function that calls onClose, after a confirmation when hasUnsavedChanges is true. */
export function useCloseRequest(onClose: () => void, hasUnsavedChanges: boolean): () => Promise<void> {
    const { t } = useTranslation();
    const confirmAction = useConfirmation();
    return async () => {
        const discardRequest = {
            title: t('common.discardTitle'),
            confirmLabel: t('actions.discard'),
            cancelLabel: t('common.keepEditing'),
            isDestructive: true,
        };
        if (!hasUnsavedChanges || (await confirmAction(discardRequest))) onClose();
    };
}
