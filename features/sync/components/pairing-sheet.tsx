import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '~/components/ui/sheet';
import { useServices } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import { ComparingStep, ConnectingStep, FailedStep, PairedStep } from './pairing-steps';

/** Closing the sheet before both users have confirmed the code declines the pairing. */
export function PairingSheet(): ReactNode {
    const { t } = useTranslation();
    const { sync } = useServices();
    const pairing = useAppSelector(state => state.sync.pairing);
    return (
        <Sheet isOpen={pairing !== null} onClose={() => sync.pairing.closePairing()} title={t('sync.introTitle')} isTitleHidden>
            {pairing?.phase === 'connecting' && <ConnectingStep desktopName={pairing.desktopName} />}
            {pairing?.phase === 'comparing' && <ComparingStep {...pairing} />}
            {pairing?.phase === 'paired' && <PairedStep deviceId={pairing.deviceId} />}
            {pairing?.phase === 'failed' && <FailedStep failure={pairing.failure} />}
        </Sheet>
    );
}
