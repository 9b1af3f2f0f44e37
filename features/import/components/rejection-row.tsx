import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextColumn } from '~/components/layout/text-column';
import { Button } from '~/components/ui/button';
import { IconTile } from '~/components/ui/icon-tile';
import { Text } from '~/components/ui/text';
import type { Recording } from '~/data/tables/recordings';
import { openRecording } from '~/features/library/open-recording';
import { useServices } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import type { ImportRejection } from '~/store/imports-slice';
import { selectRecording } from '~/store/recordings-slice';
import { isRetryable } from '../import-error';

function DuplicateButton({ rejection, duplicate }: { rejection: ImportRejection; duplicate: Recording }): ReactNode {
    const { t } = useTranslation();
    const { importer, deletion } = useServices();
    const isDeleted = duplicate.deletedAt !== null;

    function openDuplicate(): void {
        if (isDeleted) deletion.restoreRecordings([duplicate.id]);
        void importer.dismissRejections([rejection]);
        openRecording(duplicate.id);
    }

    return <Button variant="tinted" size="small" label={t(isDeleted ? 'deleted.restore' : 'importStatus.open')} onPress={openDuplicate} />;
}

export function RejectionRow({ rejection }: { rejection: ImportRejection }): ReactNode {
    const { t } = useTranslation();
    const { importer } = useServices();
    const { file, cause, duplicateId } = rejection;
    const duplicate = useAppSelector(state => (duplicateId === null ? undefined : selectRecording(state, duplicateId)));
    const isInRecentlyDeleted = duplicate !== undefined && duplicate.deletedAt !== null;
    return (
        <View className="flex-row flex-wrap items-center justify-end gap-x-3 border-t border-control py-2.5">
            <TextColumn minWidth={208} className="flex-row items-center gap-3">
                {cause === 'duplicate' ? <IconTile icon={Copy} size={36} /> : <IconTile icon={CircleAlert} tone="danger" size={36} />}
                <View accessible role="alert" className="flex-1">
                    <Text weight="medium" numberOfLines={1} ellipsizeMode="middle">
                        {file.name}
                    </Text>
                    <Text variant="caption" color="text-secondary">
                        {isInRecentlyDeleted ? t('importStatus.inRecentlyDeleted') : t(`importRejection.${cause}`)}
                    </Text>
                </View>
            </TextColumn>
            {duplicate && <DuplicateButton rejection={rejection} duplicate={duplicate} />}
            {isRetryable(rejection) && (
                <Button variant="tinted" size="small" label={t('actions.retry')} onPress={() => importer.retryImport(rejection)} />
            )}
        </View>
    );
}
