import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { TabHeader } from '~/components/layout/screen-header';
import { Card, RowCard, SectionTitle } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { NavigationRow } from '~/components/ui/list-row';
import { AppLockRow } from '../app-lock/components/app-lock-row';
import { FreeSyncedAudioRow } from '../sync/components/free-synced-audio-row';
import { AppearanceSection } from './components/appearance-section';
import { StorageSummary } from './components/storage-summary';
import { TranscriptionSection } from './components/transcription-section';

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen>
            <TabHeader title={t('tabs.settings')} />
            <ScreenScrollView contentContainerClassName="-mt-2">
                <TranscriptionSection />
                <AppearanceSection />

                <SectionTitle title={t('storageUsage.title')} />
                <Card>
                    <Pressable role="button" className="active:opacity-60" onPress={() => router.navigate('/settings/storage')}>
                        <StorageSummary accessory={<Icon icon={ChevronRight} size={18} color="text-secondary" isDirectional />} />
                    </Pressable>
                    <FreeSyncedAudioRow />
                </Card>

                <SectionTitle title={t('settings.yourData')} />
                <RowCard>
                    <AppLockRow />
                    <NavigationRow icon={Archive} title={t('settings.backup')} onPress={() => router.navigate('/settings/backup')} />
                    <NavigationRow icon={ShieldCheck} title={t('privacy.title')} onPress={() => router.navigate('/settings/privacy')} />
                </RowCard>

                <RowCard className="mt-5">
                    <NavigationRow icon={Info} title={t('about.title')} onPress={() => router.navigate('/settings/about')} />
                </RowCard>
            </ScreenScrollView>
        </Screen>
    );
}
