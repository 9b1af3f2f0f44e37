import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { isRtlLanguage } from '~/i18n/languages';

export type Direction = 'ltr' | 'rtl';

export function getLanguageDirection(languageTag: string): Direction {
    return isRtlLanguage(languageTag) ? 'rtl' : 'ltr';
}

/** Lays its children out in direction, whatever the direction of the interface language. */
export function DirectionView({ direction, ...viewProps }: Omit<ViewProps, 'style'> & { direction: Direction }): ReactNode {
    return <View style={{ direction }} {...viewProps} />;
}
