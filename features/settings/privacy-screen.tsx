import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { StackHeader } from '~/components/layout/screen-header';
import { RowCard } from '~/components/ui/card';
import { IconTile } from '~/components/ui/icon-tile';
import { Text } from '~/components/ui/text';

const STATEMENTS = [
    { topic: 'device', icon: Smartphone },
    { topic: 'download', icon: Download },
    { topic: 'sync', icon: Monitor },
    { topic: 'backup', icon: CloudOff },
] as const;

export function PrivacyScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen>
            <StackHeader title={t('privacy.title')} />
            <ScreenScrollView>
                <RowCard className="mt-2">
                    {STATEMENTS.map(({ topic, icon }) => (
                        <View key={topic} className="flex-row gap-3.5 py-4">
                            <IconTile icon={icon} />
                            <View className="flex-1 gap-0.5">
                                <Text role="heading" weight="semibold">
                                    {t(`privacy.${topic}Title`)}
                                </Text>
                                <Text color="text-secondary">{t(`privacy.${topic}Text`)}</Text>
                            </View>
                        </View>
                    ))}
                </RowCard>
            </ScreenScrollView>
        </Screen>
    );
}
