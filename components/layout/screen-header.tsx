import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

interface HeaderProps {
    title: string;
    /** Buttons at the end of the header. */
    children?: ReactNode;
}

/** Opens the library when there is no previous screen, as after a deep link. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

export function TabHeader({ title, children }: HeaderProps): ReactNode {
    return (
        <View className="min-h-14 flex-row flex-wrap content-center items-center gap-x-1 pe-4 ps-5">
            <Text role="heading" variant="title" className="max-w-full grow pe-2">
                {title}
            </Text>
            {children}
        </View>
    );
}

/** The header of a screen above the tabs, with a back button. */
export function StackHeader({ title, children }: Partial<HeaderProps>): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="min-h-14 flex-row items-center gap-1 px-3.5">
            <IconButton icon={ArrowLeft} isDirectional label={t('actions.back')} onPress={navigateBack} />
            <View className="flex-1 px-2">
                {title !== undefined && (
                    <Text role="heading" variant="heading" numberOfLines={1}>
                        {title}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}
