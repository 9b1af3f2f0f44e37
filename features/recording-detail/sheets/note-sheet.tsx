import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '~/components/ui/text-prompt-sheet';
import { useAppDispatch } from '~/store/hooks';
import { recordingUpdated } from '~/store/recordings-slice';
import type { DetailSheetProps } from './sheet-request';

export function NoteSheet({ recording, onClose }: DetailSheetProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <TextPromptSheet
            isOpen
            onClose={onClose}
            title={t('detail.note')}
            label={t('detail.note')}
            initialValue={recording.note}
            isEmptyAllowed
            inputProps={{ multiline: true, placeholder: t('detail.notePlaceholder') }}
            onSubmit={note => dispatch(recordingUpdated({ id: recording.id, changes: { note } }))}
        />
    );
}
