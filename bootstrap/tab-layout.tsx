import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Mic from 'lucide-react-native/icons/mic';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '~/components/layout/bottom-bar';
import { BottomInsetBoundary } from '~/components/layout/bottom-inset-boundary';
import { Icon } from '~/components/ui/icon';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import { AppStatusBars } from './app-status-bars';

const TABS = [
    { routeName: 'index', labelKey: 'tabs.library', icon: LibraryBig },
    { routeName: 'record', labelKey: 'tabs.record', icon: Mic },
    { routeName: 'sync', labelKey: 'tabs.sync', icon: RefreshCw },
    { routeName: 'settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
    const { t } = useTranslation();

    function openTab(routeName: string): void {
        // useScrollToTop listens for this event.
        navigation.emit({ type: 'tabPress', target: state.routes.find(route => route.name === routeName)?.key, canPreventDefault: true });
        navigation.navigate(routeName);
    }

    return (
        <BottomBar className="bg-background">
            <AppStatusBars />
            <View className="items-center border-t border-control bg-surface" style={{ paddingBottom: Math.max(insets.bottom, 4) }}>
                <View role="tablist" className="w-full max-w-content flex-row px-1">
                    {TABS.map(({ routeName, labelKey, icon }) => {
                        const isSelected = state.routes[state.index].name === routeName;
                        const color = isSelected ? 'info' : 'text-secondary';
                        return (
                            <SpringPressable
                                key={routeName}
                                role="tab"
                                aria-selected={isSelected}
                                onPress={() => openTab(routeName)}
                                className="flex-1"
                                contentClassName="items-center gap-0.5 px-0.5 pt-2">
                                <Icon icon={icon} size={24} color={color} />
                                <Text
                                    variant="label"
                                    weight="medium"
                                    color={color}
                                    align="center"
                                    numberOfLines={1}
                                    adjustsFontSizeToFit
                                    maxFontSizeMultiplier={1.2}
                                    className="py-0.5">
                                    {t(labelKey)}
                                </Text>
                            </SpringPressable>
                        );
                    })}
                </View>
            </View>
        </BottomBar>
    );
}

export function TabLayout(): ReactNode {
    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <BottomInsetBoundary isInsetConsumed>{children}</BottomInsetBoundary>}
            tabBar={tabBarProps => <TabBar {...tabBarProps} />}>
            {TABS.map(({ routeName }) => (
                <Tabs.Screen key={routeName} name={routeName} />
            ))}
        </Tabs>
    );
}
