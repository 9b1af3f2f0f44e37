import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** In react-native-web, Text and TextInput are forwardRef objects. */
interface ForwardRefComponent {
    render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
    if (props.allowFontScaling === false) return props;
    const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = { fontSize: fontSize && fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
    return { ...props, style: [props.style, scaledStyle] };
}

/** Simulates the system text size. react-native-web has a fixed fontScale of 1 and ignores maxFontSizeMultiplier. */
export function applyTextScale(fontScale: number): void {
    if (fontScale === 1) return;
    Object.assign(Dimensions.get('window'), { fontScale });
    Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
    for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
        const { render } = component;
        component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
    }
}
