import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

/** The picture of a switch. SwitchRow is the control, so that the whole row is one touch and screen-reader target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
    const onOffset = I18nManager.isRTL ? -THUMB_TRAVEL : THUMB_TRAVEL;
    const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: 160 }) }] }));
    return (
        <View className={clsx('h-[30px] w-[50px] flex-row rounded-full p-0.5', isOn ? 'bg-primary' : 'bg-waveform')}>
            <Animated.View style={thumbStyle}>
                <View className="size-[26px] rounded-full bg-on-accent" />
            </Animated.View>
        </View>
    );
}
