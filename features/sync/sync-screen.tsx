import { useFocusEffect } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { TabHeader } from '~/components/layout/screen-header';
import { Button } from '~/components/ui/button';
import { RowCard, SectionTitle } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { SwitchRow } from '~/components/ui/list-row';
import { Text } from '~/components/ui/text';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { selectAllPairedDevices } from '~/store/paired-devices-slice';
import { settingsChanged } from '~/store/settings-slice';
import { useServices } from '../services-context';
import { NearbySection } from './components/nearby-section';
import { PairByAddressRow } from './components/pair-by-address-row';
import { PairedDeviceRow } from './components/paired-device-row';
import { PairingSheet } from './components/pairing-sheet';
import { QueueSection } from './components/queue-section';
import { StatusCard } from './components/status-card';
import { selectHasTrustedDevice, selectIsOffline } from './sync-selectors';

function PairedSection(): ReactNode {
    const { t } = useTranslation();
    const devices = useAppSelector(selectAllPairedDevices);
    if (devices.length === 0) return null;
    return (
        <>
            <SectionTitle title={t('sync.paired')} />
            <RowCard>
                {devices.map(device => (
                    <PairedDeviceRow key={device.id} device={device} />
                ))}
            </RowCard>
        </>
    );
}

function AutoSyncRow(): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isOn = useAppSelector(state => state.settings.isAutoSyncEnabled);
    return (
        <SwitchRow
            title={t('sync.autoSync')}
            isOn={isOn}
            onChange={isAutoSyncEnabled => dispatch(settingsChanged({ isAutoSyncEnabled }))}
        />
    );
}

function PrivacyNote(): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="flex-row gap-2 px-4 pt-4">
            <View className="pt-[3px]">
                <Icon icon={Lock} size={14} color="text-secondary" />
            </View>
            <Text variant="caption" color="text-secondary" className="flex-1">
                {t('sync.privacyNote')}
            </Text>
        </View>
    );
}

export function SyncScreen(): ReactNode {
    const { t } = useTranslation();
    const { sync } = useServices();
    const hasTrustedDevice = useAppSelector(selectHasTrustedDevice);
    const isPermitted = useAppSelector(state => state.sync.permission === 'granted');
    const isOffline = useAppSelector(selectIsOffline) && isPermitted;
    const isOnline = isPermitted && !isOffline;

    useFocusEffect(
        useCallback(() => {
            sync.discovery.setSyncTabVisible(true);
            return () => sync.discovery.setSyncTabVisible(false);
        }, [sync]),
    );

    return (
        <Screen>
            <TabHeader title={t('tabs.sync')}>
                {hasTrustedDevice && isOnline && (
                    <Button
                        size="small"
                        icon={RefreshCw}
                        label={t('sync.syncNow')}
                        className="shrink"
                        onPress={() => sync.syncNewRecordings()}
                    />
                )}
            </TabHeader>
            <ScreenScrollView>
                <StatusCard />
                <PairedSection />
                {hasTrustedDevice && <QueueSection />}
                {isOnline && <NearbySection />}
                {(hasTrustedDevice || isOffline) && (
                    <RowCard className="mt-4">
                        {/* A phone that is a hotspot reports no Wi-Fi, and can still reach a desktop. */}
                        {isOffline && <PairByAddressRow />}
                        {hasTrustedDevice && <AutoSyncRow />}
                    </RowCard>
                )}
                <PrivacyNote />
            </ScreenScrollView>
            <PairingSheet />
        </Screen>
    );
}
