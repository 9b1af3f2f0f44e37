import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '~/features/services-context';
import { openRecordScreen } from '../open-record-screen';

/** Starts a recording from the app icon's shortcut. It uses no route or parameter, because any app can open those with a link. */
export function useRecordShortcut(): void {
    const { t } = useTranslation();
    const { platform, capture } = useServices();
    const title = t('capture.shortcut');

    useEffect(() => {
        // Some Android launchers do not support shortcuts.
        platform.recordShortcut.setTitle(title).catch(noop);
    }, [platform, title]);

    useEffect(() => {
        return platform.recordShortcut.subscribeToActivation(() => {
            openRecordScreen();
            void capture.startRecording();
        });
    }, [platform, capture]);
}
