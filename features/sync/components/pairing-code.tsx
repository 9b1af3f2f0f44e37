import { chunk } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '~/components/ui/text';
import { useServices } from '~/features/services-context';
import { formatMinutesAndSeconds } from '~/utils/time-format';

const DIGITS_PER_GROUP = 3;

function ExpiryCountdown({ deadlineMs }: { deadlineMs: number }): ReactNode {
    const { t } = useTranslation();
    const { clock } = useServices().platform;
    const [nowMs, setNowMs] = useState(() => clock.getMonotonicMs());
    useEffect(() => clock.startTimer(1000, () => setNowMs(clock.getMonotonicMs())), [clock, nowMs]);
    return (
        <Text variant="caption" color="text-secondary" align="center" isTabular>
            {t('pairing.expiresIn', { time: formatMinutesAndSeconds(deadlineMs - nowMs) })}
        </Text>
    );
}

/** The digits read left to right in every language, as they do on the desktop. */
export function PairingCode({ code, deadlineMs }: { code: string; deadlineMs: number }): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <View
                accessible
                role="img"
                testID="pairing-code"
                aria-label={t('pairing.code', { code: [...code].join(' ') })}
                className="w-full max-w-[320px] flex-row gap-4 self-center"
                style={{ direction: 'ltr' }}>
                {chunk([...code], DIGITS_PER_GROUP).map((digits, groupIndex) => (
                    <View key={groupIndex} className="flex-1 flex-row gap-1.5">
                        {digits.map((digit, digitIndex) => (
                            <View key={digitIndex} className="min-h-[60px] flex-1 justify-center rounded-input bg-surface-muted">
                                <Text variant="title" weight="semibold" align="center" isTabular>
                                    {digit}
                                </Text>
                            </View>
                        ))}
                    </View>
                ))}
            </View>
            <ExpiryCountdown deadlineMs={deadlineMs} />
        </>
    );
}
