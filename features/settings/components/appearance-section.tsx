import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard, SectionTitle } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { NavigationRow } from '~/components/ui/list-row';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { Text } from '~/components/ui/text';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { settingsChanged } from '~/store/settings-slice';
import { useFormatters } from '../../interface-language/use-formatters';

function ThemeRow(): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const selectedTheme = useAppSelector(state => state.settings.theme);
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1">
            <View className="min-h-11 flex-row items-center gap-3">
                <Icon icon={SunMoon} />
                <Text>{t('settings.theme')}</Text>
            </View>
            <SegmentedControl
                label={t('settings.theme')}
                options={[
                    { value: 'system', label: t('settings.themeSystem') },
                    { value: 'light', label: t('settings.themeLight') },
                    { value: 'dark', label: t('settings.themeDark') },
                ]}
                selectedValue={selectedTheme}
                onSelect={theme => dispatch(settingsChanged({ theme }))}
            />
        </View>
    );
}

export function AppearanceSection(): ReactNode {
    const { t, i18n } = useTranslation();
    const { formatLanguageName } = useFormatters();
    return (
        <>
            <SectionTitle title={t('settings.appearance')} />
            <RowCard>
                <NavigationRow
                    icon={Languages}
                    title={t('appLanguage.title')}
                    value={formatLanguageName(i18n.language)}
                    onPress={() => router.navigate('/settings/app-language')}
                />
                <ThemeRow />
            </RowCard>
        </>
    );
}
