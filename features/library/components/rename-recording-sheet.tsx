import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetVisibilityProps } from '~/components/ui/sheet';
import { TextPromptSheet } from '~/components/ui/text-prompt-sheet';
import { MAX_TITLE_LENGTH, type Recording } from '~/data/tables/recordings';
import { useAppDispatch } from '~/store/hooks';
import { recordingUpdated } from '~/store/recordings-slice';

interface RenameRecordingSheetProps extends SheetVisibilityProps {
    recording: Pick<Recording, 'id' | 'title'>;
}

export function RenameRecordingSheet({ recording, ...sheetProps }: RenameRecordingSheetProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <TextPromptSheet
            {...sheetProps}
            title={t('actions.rename')}
            label={t('library.titleLabel')}
            initialValue={recording.title}
            inputProps={{ maxLength: MAX_TITLE_LENGTH, selectTextOnFocus: true }}
            onSubmit={title => dispatch(recordingUpdated({ id: recording.id, changes: { title } }))}
        />
    );
}
