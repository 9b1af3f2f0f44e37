import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useThemeColors, type ColorToken } from '~/theme/colors';

const SPEAKER_COLORS: ColorToken[] = ['speaker-1', 'speaker-2', 'speaker-3', 'speaker-4', 'speaker-5', 'speaker-6'];

/** Derives the color from the number in speakerKey, so that it is stable when speakers are added or removed. */
export function getSpeakerColor(speakerKey: string): ColorToken {
    const speakerNumber = Number(speakerKey.replace(/\D/g, ''));
    return SPEAKER_COLORS[(speakerNumber + SPEAKER_COLORS.length - 1) % SPEAKER_COLORS.length];
}

export function SpeakerDot({ speakerKey, size = 8 }: { speakerKey: string; size?: number }): ReactNode {
    const colors = useThemeColors();
    return <View className="rounded-full" style={{ width: size, height: size, backgroundColor: colors[getSpeakerColor(speakerKey)] }} />;
}
