import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/ui/chip';
import { useAppSelector } from '~/store/hooks';
import { selectHasTrustedDevice } from '../sync-selectors';

interface LocalOnlyToggleProps {
    isLocalOnly: boolean;
    onChange(isLocalOnly: boolean): void;
}

export function LocalOnlyToggle({ isLocalOnly, onChange }: LocalOnlyToggleProps): ReactNode {
    const { t } = useTranslation();
    const hasTrustedDevice = useAppSelector(selectHasTrustedDevice);
    if (!hasTrustedDevice) return null;
    return (
        <Chip
            icon={isLocalOnly ? Lock : LockOpen}
            label={t('syncActions.keepLocal')}
            isSelected={isLocalOnly}
            onPress={() => onChange(!isLocalOnly)}
        />
    );
}
