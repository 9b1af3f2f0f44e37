import Laptop from 'lucide-react-native/icons/laptop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '~/components/ui/button';
import { RowCard, SectionTitle } from '~/components/ui/card';
import { IconTile } from '~/components/ui/icon-tile';
import { ListRow } from '~/components/ui/list-row';
import { Text } from '~/components/ui/text';
import { useServices } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import type { NearbyDesktop } from '~/store/sync-slice';
import { useThemeColors } from '~/theme/colors';
import { selectHasConnectedDevice, selectUnpairedDesktops } from '../sync-selectors';
import { PairByAddressRow } from './pair-by-address-row';

/** Anyone on the network can advertise any number of desktops. */
const MAX_VISIBLE_DESKTOP_COUNT = 30;

function NearbyDesktopRow({ desktop }: { desktop: NearbyDesktop }): ReactNode {
    const { t } = useTranslation();
    const { sync } = useServices();
    return (
        <View className="flex-row items-center gap-3 py-3">
            <IconTile icon={Laptop} tone="neutral" />
            <Text variant="row" numberOfLines={2} className="flex-1">
                {desktop.name}
            </Text>
            <Button
                variant="tinted"
                size="small"
                label={t('pairing.pair')}
                aria-label={t('pairing.pairWith', { name: desktop.name })}
                testID="pair-desktop"
                onPress={() => sync.pairing.startPairing(desktop)}
            />
        </View>
    );
}

function SearchStatusRow(): ReactNode {
    const { t } = useTranslation();
    const colors = useThemeColors();
    const isSearching = useAppSelector(state => state.sync.isSearching);
    if (!isSearching) {
        return (
            <View className="py-1">
                <ListRow title={t('sync.noneFoundTitle')} description={t('sync.noneFoundMessage')} />
            </View>
        );
    }
    return (
        <ListRow
            title={t('sync.searching')}
            color="text-secondary"
            trailing={<ActivityIndicator aria-hidden color={colors['text-secondary']} />}
        />
    );
}

export function NearbySection(): ReactNode {
    const { t } = useTranslation();
    const desktops = useAppSelector(selectUnpairedDesktops);
    const hasFoundDesktop = useAppSelector(state => state.sync.nearbyDesktops.length > 0 || selectHasConnectedDevice(state));
    return (
        <>
            <SectionTitle title={t('sync.nearby')} />
            <RowCard>
                {desktops.slice(0, MAX_VISIBLE_DESKTOP_COUNT).map(desktop => (
                    <NearbyDesktopRow key={desktop.instanceName} desktop={desktop} />
                ))}
                {!hasFoundDesktop && <SearchStatusRow />}
                <PairByAddressRow />
            </RowCard>
        </>
    );
}
