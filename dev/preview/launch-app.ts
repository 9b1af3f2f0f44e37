import { I18nManager } from 'react-native';
import { createPreviewPlatform } from './browser/preview-platform';
import { connectToDevServer, type ServerConnection } from './browser/server-connection';
import { applyTextInputWorkarounds } from './text-input-workarounds';
import { applyTextScale } from './text-scale';

function showTerminationMessage(): void {
    const textContent = 'The app stopped, because it was opened in another tab or the dev server exited. Reload to start it again.';
    document.body.append(Object.assign(document.createElement('p'), { className: 'termination-message', textContent }));
}

async function selectAvailableMicrophone({ rpc, conditions }: ServerConnection): Promise<void> {
    if (conditions.getValue().microphone === 'sample') return;
    const devices = await navigator.mediaDevices.enumerateDevices();
    if (!devices.some(({ kind }) => kind === 'audioinput')) await rpc.setConditions({ microphone: 'sample' });
}

/** The I18nManager of react-native-web always reports left-to-right. */
function applyLayoutDirection(isRTL: boolean): void {
    document.documentElement.dir = isRTL ? 'rtl' : 'ltr';
    Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
}

export async function launchApp(): Promise<void> {
    const connection = await connectToDevServer(showTerminationMessage);
    await selectAvailableMicrophone(connection);
    const platform = createPreviewPlatform(connection);
    applyLayoutDirection(platform.layoutDirection.isRtl());
    applyTextScale(connection.launchInfo.conditions.textScale);
    applyTextInputWorkarounds();
    await document.fonts.load('1em "Inter Variable"');
    // UI libraries read the layout direction when they are imported.
    const { renderApp } = await import('./render-app');
    renderApp(platform, connection);
}
