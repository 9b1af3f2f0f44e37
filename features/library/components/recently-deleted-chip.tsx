import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/ui/chip';
import { useAppSelector } from '~/store/hooks';
import { selectDeletedRecordings } from '~/store/recordings-slice';

/** Leads to Recently deleted while it holds a recording. */
export function RecentlyDeletedChip(): ReactNode {
    const { t } = useTranslation();
    const hasDeletedRecordings = useAppSelector(state => selectDeletedRecordings(state).length > 0);
    if (!hasDeletedRecordings) return null;
    return <Chip icon={Trash} label={t('deleted.title')} className="self-center" onPress={() => router.navigate('/recently-deleted')} />;
}
