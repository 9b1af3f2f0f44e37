import { useTranslation } from 'react-i18next';
import type { Formatters } from '~/i18n/formatters';
import { useServices } from '../services-context';

export function useFormatters(): Formatters {
    // Subscribes the component to changes of the interface language.
    useTranslation();
    return useServices().getFormatters();
}
