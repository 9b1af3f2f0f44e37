import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, ButtonRow } from '~/components/ui/button';
import { Icon } from '~/components/ui/icon';
import { IconTile } from '~/components/ui/icon-tile';
import { Text } from '~/components/ui/text';
import { useServices } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import { selectPairedDevice } from '~/store/paired-devices-slice';
import type { CodeComparison, PairingFailure } from '~/store/sync-slice';
import { useThemeColors } from '~/theme/colors';
import { useEarlierRecordings } from '../hooks/use-earlier-recordings';
import { PairingCode } from './pairing-code';

const LINK_ICONS = { info: Ellipsis, success: Check, neutral: X };

interface StepHeaderProps {
    tone: keyof typeof LINK_ICONS;
    title: string;
    lines?: string[];
}

function StepHeader({ tone, title, lines = [] }: StepHeaderProps): ReactNode {
    return (
        <View aria-live="polite" className="items-center pb-1 pt-3">
            <View className="mb-3 flex-row items-center gap-3.5">
                <IconTile icon={Smartphone} tone={tone} size={56} />
                <Icon icon={LINK_ICONS[tone]} size={24} color="text-secondary" />
                <IconTile icon={Laptop} tone={tone} size={56} />
            </View>
            <Text role="heading" variant="heading" align="center">
                {title}
            </Text>
            {lines.map(line => (
                <Text key={line} color="text-secondary" align="center">
                    {line}
                </Text>
            ))}
        </View>
    );
}

export function ConnectingStep({ desktopName }: { desktopName: string }): ReactNode {
    const { t } = useTranslation();
    const colors = useThemeColors();
    const { pairing } = useServices().sync;
    return (
        <>
            <StepHeader tone="info" title={t('pairing.connecting', { name: desktopName })} />
            <View className="h-[136px] justify-center">
                <ActivityIndicator aria-hidden size="large" color={colors.primary} />
            </View>
            <Button variant="secondary" label={t('actions.cancel')} onPress={() => pairing.closePairing()} />
        </>
    );
}

export function ComparingStep({ desktopName, code, deadlineMs, isCodeVerified }: CodeComparison): ReactNode {
    const { t } = useTranslation();
    const { pairing } = useServices().sync;
    const isAutoSyncEnabled = useAppSelector(state => state.settings.isAutoSyncEnabled);
    const instruction = t(isCodeVerified ? 'pairing.confirmOnDesktop' : 'pairing.checkCode');
    return (
        <>
            <StepHeader
                tone="info"
                title={t('pairing.title', { name: desktopName })}
                lines={isAutoSyncEnabled ? [instruction, t('pairing.autoSyncNote')] : [instruction]}
            />
            <PairingCode code={code} deadlineMs={deadlineMs} />
            <ButtonRow>
                <Button variant="secondary" label={t('pairing.decline')} onPress={() => pairing.closePairing()} />
                <Button label={t('pairing.codesMatch')} isBusy={isCodeVerified} onPress={() => pairing.confirmCode()} />
            </ButtonRow>
        </>
    );
}

export function PairedStep({ deviceId }: { deviceId: string }): ReactNode {
    const { t } = useTranslation();
    const { pairing } = useServices().sync;
    const name = useAppSelector(state => selectPairedDevice(state, deviceId)?.name ?? '');
    const earlierRecordings = useEarlierRecordings(deviceId);

    function sendAndClose(): void {
        earlierRecordings?.sendAll();
        pairing.closePairing();
    }

    return (
        <>
            <StepHeader
                tone="success"
                title={t('pairing.pairedTitle', { name })}
                lines={earlierRecordings ? [t('pairing.earlierQuestion'), earlierRecordings.description] : []}
            />
            {/* "Not now" is where "Codes match" was, so that a double tap sends nothing. */}
            {earlierRecordings && <Button label={t('syncDevice.sendEarlier')} onPress={sendAndClose} />}
            <Button
                variant={earlierRecordings ? 'secondary' : 'primary'}
                label={t(earlierRecordings ? 'pairing.notNow' : 'actions.done')}
                onPress={() => pairing.closePairing()}
            />
        </>
    );
}

export function FailedStep({ failure }: { failure: PairingFailure }): ReactNode {
    const { t } = useTranslation();
    const { pairing } = useServices().sync;
    const message = t(failure === 'incompatible' ? 'syncDevice.incompatible' : `pairing.${failure}`);
    return (
        <>
            <StepHeader tone="neutral" title={t('pairing.failedTitle')} lines={[message]} />
            {/* Retry is above the position of "Codes match", so that a double tap confirms no code. */}
            <Button label={t('actions.retry')} onPress={() => pairing.retryPairing()} />
            <Button variant="secondary" label={t('actions.cancel')} onPress={() => pairing.closePairing()} />
        </>
    );
}
