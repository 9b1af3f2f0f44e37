import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/components/ui/banner';
import { useServices } from '~/features/services-context';
import { useObservable } from '~/hooks/use-observable';

const MESSAGE_KEYS = {
    'needs-reload': 'appLanguage.reloadMessage',
    'reload-pending': 'appLanguage.reloadPending',
    'needs-reopen': 'appLanguage.reopen',
} as const;

/** Says what is left to do while the layout direction differs from that of the interface language. */
export function DirectionBanner(): ReactNode {
    const { t } = useTranslation();
    const { interfaceLanguage } = useServices();
    const directionState = useObservable(interfaceLanguage.directionState);
    if (directionState === 'applied') return null;
    const reloadAction = { label: t('appLanguage.reload'), onPress: () => interfaceLanguage.requestReload() };
    return (
        <Banner
            tone="info"
            icon={ArrowLeftRight}
            className="mx-4 mt-2"
            message={t(MESSAGE_KEYS[directionState])}
            action={directionState === 'needs-reload' ? reloadAction : undefined}
        />
    );
}
