import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '~/components/ui/list-row';
import { useAppSelector } from '~/store/hooks';
import { useServices } from '../../services-context';
import { selectIsAppLockEnabled } from '../app-lock-service';

export function AppLockRow(): ReactNode {
    const { t } = useTranslation();
    const { appLock } = useServices();
    const isEnabled = useAppSelector(selectIsAppLockEnabled);
    return (
        <SwitchRow
            icon={Lock}
            title={t('appLock.title')}
            description={t('appLock.hint')}
            isOn={isEnabled}
            onChange={isOn => void appLock.setLockEnabled(isOn)}
        />
    );
}
