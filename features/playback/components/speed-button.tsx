import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '~/components/ui/list-row';
import { Sheet } from '~/components/ui/sheet';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { settingsChanged } from '~/store/settings-slice';

const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5, 2];

/** Shows the playback rate, and opens the sheet for the rate and for skipping silence. */
export function SpeedButton(): ReactNode {
    const { t, i18n } = useTranslation();
    const dispatch = useAppDispatch();
    const { playbackRate, isSkipSilenceEnabled } = useAppSelector(state => state.settings);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const rateFormat = new Intl.NumberFormat(i18n.language);
    const formatRate = (rate: number): string => `${rateFormat.format(rate)}×`;

    return (
        <>
            <SpringPressable
                aria-label={`${t('player.speed')}, ${formatRate(playbackRate)}`}
                contentClassName="h-12 min-w-12 items-center justify-center rounded-full bg-surface-muted px-1"
                onPress={() => setIsSheetOpen(true)}>
                <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3}>
                    {formatRate(playbackRate)}
                </Text>
            </SpringPressable>
            <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('player.speed')}>
                <View role="radiogroup" aria-label={t('player.speed')} className="flex-row flex-wrap gap-2">
                    {PLAYBACK_RATES.map(rate => (
                        <SpringPressable
                            key={rate}
                            role="radio"
                            aria-checked={rate === playbackRate}
                            className="grow basis-[30%]"
                            contentClassName={clsx(
                                'min-h-12 items-center justify-center rounded-input',
                                rate === playbackRate ? 'bg-primary-strong' : 'bg-surface-muted',
                            )}
                            onPress={() => dispatch(settingsChanged({ playbackRate: rate }))}>
                            <Text weight="semibold" color={rate === playbackRate ? 'on-accent' : 'text'}>
                                {formatRate(rate)}
                            </Text>
                        </SpringPressable>
                    ))}
                </View>
                <SwitchRow
                    title={t('player.skipSilence')}
                    description={t('player.skipSilenceHint')}
                    isOn={isSkipSilenceEnabled}
                    onChange={isOn => dispatch(settingsChanged({ isSkipSilenceEnabled: isOn }))}
                />
            </Sheet>
        </>
    );
}
