import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useContentBottomPadding } from '../layout/screen';
import { Divider, SectionTitle } from './card';

export interface CardSection<Item> {
    /** Unique within the list. */
    title?: string;
    items: Item[];
}

interface CardListProps<Item> {
    sections: CardSection<Item>[];
    getKey(item: Item): string;
    renderRow(item: Item): ReactNode;
    header?: ReactElement;
}

interface CardListEntry<Item> {
    item: Item;
    sectionTitle: string | undefined;
    isFirst: boolean;
    isLast: boolean;
}

function CardListRow({ entry, children }: { entry: CardListEntry<unknown>; children: ReactNode }): ReactElement {
    const { sectionTitle, isFirst, isLast } = entry;
    return (
        <View>
            {isFirst && (sectionTitle === undefined ? <View className="h-3" /> : <SectionTitle title={sectionTitle} />)}
            <View className={clsx('bg-surface px-4', isFirst && 'rounded-t-card pt-1', isLast && 'rounded-b-card pb-1')}>
                {!isFirst && <Divider />}
                {children}
            </View>
        </View>
    );
}

/** The body of a screen whose RowCards are too long to mount at once. */
export function CardList<Item>({ sections, getKey, renderRow, header }: CardListProps<Item>): ReactNode {
    const keyboardHeight = useKeyboardState(state => state.height);
    const paddingBottom = useContentBottomPadding() + keyboardHeight;
    const entries = sections.flatMap(({ title, items }) =>
        items.map((item, index): CardListEntry<Item> => ({
            item,
            sectionTitle: title,
            isFirst: index === 0,
            isLast: index === items.length - 1,
        })),
    );
    return (
        <FlashList
            data={entries}
            keyExtractor={entry => `${entry.sectionTitle}:${getKey(entry.item)}`}
            renderItem={({ item: entry }) => <CardListRow entry={entry}>{renderRow(entry.item)}</CardListRow>}
            ListHeaderComponent={header}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
        />
    );
}
