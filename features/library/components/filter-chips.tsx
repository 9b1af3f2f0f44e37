import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '~/components/ui/chip';
import { selectAllCollections } from '~/store/collections-slice';
import { useAppSelector } from '~/store/hooks';
import type { LibraryFilter } from '../library-items';
import { CollectionNameSheet } from './collection-name-sheet';
import { RecentlyDeletedChip } from './recently-deleted-chip';

export function FilterChips({ filter, onChange }: { filter: LibraryFilter; onChange(filter: LibraryFilter): void }): ReactNode {
    const { t } = useTranslation();
    const collections = useAppSelector(selectAllCollections);
    const [isCreating, setIsCreating] = useState(false);
    const openCollection = (collectionId: string): void => onChange({ kind: 'collection', collectionId });
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className="shrink-0 grow-0"
            contentContainerClassName="gap-2 px-4 pb-2">
            <Chip role="radio" label={t('library.all')} isSelected={filter.kind === 'all'} onPress={() => onChange({ kind: 'all' })} />
            <Chip
                role="radio"
                icon={Heart}
                label={t('library.favorites')}
                isSelected={filter.kind === 'favorites'}
                onPress={() => onChange({ kind: 'favorites' })}
            />
            {collections.map(({ id, name }) => (
                <Chip
                    key={id}
                    role="radio"
                    label={name}
                    isSelected={filter.kind === 'collection' && filter.collectionId === id}
                    onPress={() => openCollection(id)}
                />
            ))}
            <RecentlyDeletedChip />
            <Chip icon={Plus} label={t('collections.new')} onPress={() => setIsCreating(true)} />
            <CollectionNameSheet isOpen={isCreating} onClose={() => setIsCreating(false)} onSaved={openCollection} />
        </ScrollView>
    );
}
