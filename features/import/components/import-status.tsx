import FileInput from 'lucide-react-native/icons/file-input';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card } from '~/components/ui/card';
import { IconButton } from '~/components/ui/icon-button';
import { IconTile } from '~/components/ui/icon-tile';
import { ProgressBar } from '~/components/ui/progress-bar';
import { Text } from '~/components/ui/text';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import { RejectionRow } from './rejection-row';

/** A longer list of rejections scrolls, so that the library stays visible. */
const MAX_LIST_HEIGHT_RATIO = 0.3;

function ProgressCard(): ReactNode {
    const { t } = useTranslation();
    const { importer } = useServices();
    const { formatNumber } = useFormatters();
    const { pendingItems, finishedCount } = useAppSelector(state => state.imports);
    if (pendingItems.length === 0) return null;

    const totalCount = finishedCount + pendingItems.length;
    return (
        <Card className="mx-4 mb-2.5 gap-3 py-3.5">
            <View className="flex-row items-center gap-1">
                <View accessible aria-live="polite" className="flex-1 flex-row items-center gap-3">
                    <IconTile icon={FileInput} size={36} />
                    <View className="flex-1">
                        <Text weight="semibold">{t('importStatus.importing')}</Text>
                        <Text variant="caption" color="text-secondary" numberOfLines={1} ellipsizeMode="middle">
                            {pendingItems[0].file.name}
                        </Text>
                    </View>
                    {totalCount > 1 && (
                        <Text variant="caption" weight="semibold" color="info" isTabular>
                            {t('importStatus.position', { position: formatNumber(finishedCount + 1), total: formatNumber(totalCount) })}
                        </Text>
                    )}
                </View>
                <IconButton
                    icon={X}
                    variant="plain"
                    className="-me-3"
                    label={t('actions.cancel')}
                    onPress={() => importer.cancelImports()}
                />
            </View>
            <ProgressBar percent={finishedCount > 0 ? (100 * finishedCount) / totalCount : null} label={t('importStatus.importing')} />
        </Card>
    );
}

function RejectionCard(): ReactNode {
    const { t } = useTranslation();
    const { importer } = useServices();
    const { formatNumber } = useFormatters();
    const { height: windowHeight } = useWindowDimensions();
    const rejections = useAppSelector(state => state.imports.rejections);
    if (rejections.length === 0) return null;
    return (
        <Card className="mx-4 mb-2.5 py-1">
            <View className="flex-row items-center gap-3">
                <Text role="heading" aria-live="polite" weight="semibold" className="shrink">
                    {t('importStatus.rejected')}
                </Text>
                {rejections.length > 1 && (
                    <Text color="text-secondary" isTabular>
                        {formatNumber(rejections.length)}
                    </Text>
                )}
                <IconButton
                    icon={X}
                    variant="plain"
                    className="-me-3 ms-auto"
                    label={t('actions.close')}
                    onPress={() => importer.dismissRejections(rejections)}
                />
            </View>
            <ScrollView tabIndex={0} persistentScrollbar style={{ maxHeight: windowHeight * MAX_LIST_HEIGHT_RATIO }}>
                {rejections.map(rejection => (
                    <RejectionRow key={rejection.id} rejection={rejection} />
                ))}
            </ScrollView>
        </Card>
    );
}

/** Shows the running import and the rejected files. Renders nothing when there are none. */
export function ImportStatus(): ReactNode {
    return (
        <>
            <ProgressCard />
            <RejectionCard />
        </>
    );
}
