import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileInput from 'lucide-react-native/icons/file-input';
import Folder from 'lucide-react-native/icons/folder';
import Heart from 'lucide-react-native/icons/heart';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenScrollView } from '~/components/layout/screen';
import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { useServices } from '~/features/services-context';
import type { LibraryFilter } from '../library-items';
import { RecentlyDeletedChip } from './recently-deleted-chip';

export function EmptyLibrary(): ReactNode {
    const { t } = useTranslation();
    const { importer } = useServices();
    return (
        <ScreenScrollView>
            <EmptyState icon={AudioLines} title={t('library.emptyTitle')} message={t('library.emptyMessage')}>
                <Button icon={Mic} label={t('tabs.record')} onPress={() => router.navigate('/record')} />
                <Button variant="surface" icon={FileInput} label={t('library.import')} onPress={() => importer.pickAndImportFiles()} />
            </EmptyState>
            <RecentlyDeletedChip />
        </ScreenScrollView>
    );
}

export function EmptyFilter({ filter }: { filter: LibraryFilter }): ReactNode {
    const { t } = useTranslation();
    return (
        <ScreenScrollView>
            <EmptyState
                icon={filter.kind === 'favorites' ? Heart : Folder}
                title={t('library.emptyFilterTitle')}
                message={t('library.emptyFilterMessage')}
            />
        </ScreenScrollView>
    );
}
