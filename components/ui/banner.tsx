import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, useThemeColors, type Tone } from '~/theme/colors';
import { TextColumn } from '../layout/text-column';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface BannerProps {
    icon: LucideIcon;
    message: string;
    tone?: Tone;
    action?: { label: string; onPress(): void; isBusy?: boolean };
    className?: string;
}

/** A tinted message that stays until its cause is gone. */
export function Banner({ icon, message, tone = 'warning', action, className }: BannerProps): ReactNode {
    const colors = useThemeColors();
    const { foreground, background } = TONE_COLORS[tone];
    return (
        <View
            className={clsx('flex-row flex-wrap items-center justify-end gap-x-3 rounded-card px-4 py-1.5', className)}
            style={{ backgroundColor: colors[background] }}>
            <TextColumn minWidth={176} className="flex-row items-center gap-3 py-1.5">
                <Icon icon={icon} color={foreground} />
                <Text role="alert" aria-live="polite" variant="caption" weight="medium" color={foreground} className="flex-1">
                    {message}
                </Text>
            </TextColumn>
            {action && <Button variant="surface" size="small" {...action} />}
        </View>
    );
}
