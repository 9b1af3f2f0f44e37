import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import { useFormatters } from '~/features/interface-language/use-formatters';
import type { Selection } from '../hooks/use-selection';

export function SelectionHeader({ selection, visibleIds }: { selection: Selection; visibleIds: string[] }): ReactNode {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const selectedCount = selection.selectedIds?.size ?? 0;
    const isAllSelected = selectedCount === visibleIds.length;
    return (
        <View className="mb-2 min-h-14 flex-row items-center gap-3 pe-5 ps-3.5">
            <IconButton icon={X} label={t('actions.cancel')} onPress={selection.endSelection} />
            <Text role="heading" aria-live="polite" variant="heading" maxFontSizeMultiplier={1.3} className="flex-1">
                {t('library.selectedCount', { number: formatNumber(selectedCount) })}
            </Text>
            <Button
                variant="link"
                className="shrink"
                label={t(isAllSelected ? 'library.deselectAll' : 'library.selectAll')}
                onPress={() => selection.selectIds(isAllSelected ? [] : visibleIds)}
            />
        </View>
    );
}
