import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '~/components/ui/button';
import { TextPromptSheet } from '~/components/ui/text-prompt-sheet';
import { useServices } from '~/features/services-context';
import { DEFAULT_SYNC_PORT, formatAddress, parseAddress } from '~/protocol/address';

const EXAMPLE_ADDRESS = formatAddress({ host: '192.168.1.20', port: DEFAULT_SYNC_PORT });

const INPUT_PROPS = {
    placeholder: EXAMPLE_ADDRESS,
    // Android's numeric keyboards have no colon. This one has ASCII digits and punctuation in every language.
    keyboardType: Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation',
    autoCapitalize: 'none',
    autoCorrect: false,
} as const;

export function PairByAddressRow(): ReactNode {
    const { t } = useTranslation();
    const { sync, platform } = useServices();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function validateAddress(text: string): string | null {
        const address = parseAddress(text);
        if (!address) return t('pairing.addressInvalid', { example: EXAMPLE_ADDRESS });
        return platform.tcp.isHostAllowed(address.host) ? null : t('pairing.addressNotLocal');
    }

    function startPairing(text: string): void {
        const address = parseAddress(text);
        if (address) sync.pairing.startPairing({ name: address.host, addresses: [address] });
    }

    return (
        <>
            <Button variant="link" className="self-start" label={t('pairing.byAddress')} onPress={() => setIsSheetOpen(true)} />
            <TextPromptSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('pairing.byAddress')}
                label={t('pairing.addressLabel')}
                submitLabel={t('pairing.pair')}
                validateValue={validateAddress}
                onSubmit={startPairing}
                inputProps={INPUT_PROPS}
            />
        </>
    );
}
