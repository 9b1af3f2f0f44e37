import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { StackHeader } from '~/components/layout/screen-header';
import { RowCard, SectionTitle } from '~/components/ui/card';
import { ListRow, NavigationRow } from '~/components/ui/list-row';
import { Text } from '~/components/ui/text';
import { useServices } from '../services-context';

export function AboutScreen(): ReactNode {
    const { t } = useTranslation();
    const { device, modelCatalog } = useServices().platform;
    return (
        <Screen>
            <StackHeader title={t('about.title')} />
            <ScreenScrollView>
                <View className="items-center pb-6 pt-3">
                    <Image aria-hidden source={require('../../assets/icon.png')} style={{ width: 76, height: 76, borderRadius: 18 }} />
                    <Text variant="heading" className="mt-3">
                        Keepsaid
                    </Text>
                    <Text variant="caption" color="text-secondary" selectable>
                        {t('about.version', { version: device.appVersion })}
                    </Text>
                </View>
                <RowCard>
                    <NavigationRow
                        icon={ShieldCheck}
                        title={t('privacy.title')}
                        description={t('privacy.deviceTitle')}
                        onPress={() => router.navigate('/settings/privacy')}
                    />
                    <NavigationRow icon={Scale} title={t('about.licenses')} onPress={() => router.navigate('/settings/licenses')} />
                </RowCard>
                <SectionTitle title={t('about.modelCredits')} />
                <RowCard>
                    {modelCatalog.map(model => (
                        <ListRow key={model.id} title={model.name} description={`© ${model.maker} · ${model.license}`} />
                    ))}
                </RowCard>
                <Text variant="caption" color="text-secondary" className="px-4 pt-2" selectable>
                    {t('about.modelNote', { url: 'spdx.org/licenses' })}
                </Text>
            </ScreenScrollView>
        </Screen>
    );
}
