import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const PRESSED_SCALE = 0.95;
const SPRING_CONFIG = { duration: 220, dampingRatio: 0.7 };

export interface SpringPressableProps extends Omit<PressableProps, 'children' | 'style' | 'onPressIn' | 'onPressOut'> {
    /** Positions the touch target, for example flex-1. */
    className?: string;
    /** Styles the visible shape, which scales. */
    contentClassName?: string;
    contentStyle?: StyleProp<ViewStyle>;
    children: ReactNode;
}

function getOpacity(isPressed: boolean, isDisabled: boolean): number {
    if (isDisabled) return 0.4;
    return isPressed ? 0.8 : 1;
}

/** A button that shrinks while pressed. It also dims, which remains as feedback under reduced motion. */
export function SpringPressable({ contentClassName, contentStyle, children, ...pressableProps }: SpringPressableProps): ReactNode {
    const scale = useSharedValue(1);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    return (
        <Pressable
            role="button"
            onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
            onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
            {...pressableProps}>
            {({ pressed }) => (
                <Animated.View style={scaleStyle}>
                    <View
                        className={contentClassName}
                        style={[contentStyle, { opacity: getOpacity(pressed, Boolean(pressableProps.disabled)) }]}>
                        {children}
                    </View>
                </Animated.View>
            )}
        </Pressable>
    );
}
