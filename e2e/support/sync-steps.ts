import { expect } from '@playwright/test';
import type { Desktop } from '~/dev/desktop/desktop';
import type { AppDriver } from './app-driver';

/** Opens the Sync tab and starts pairing with the only desktop. Resolves to the code on the phone. */
export async function showPairingCode(app: AppDriver): Promise<string> {
    await app.navigate('/sync');
    await app.page.getByTestId('pair-desktop').click();
    return (await app.page.getByTestId('pairing-code').textContent())!;
}

/** Confirms the code on both devices, and leaves the sheet open. */
export async function confirmPairing(app: AppDriver, desktop: Desktop): Promise<void> {
    await admitOnDesktop(desktop, await showPairingCode(app));
    await app.getButton('pairing.codesMatch').click();
    await expect(app.getByText('pairing.pairedTitle', { name: desktop.context.name })).toBeVisible();
}

export async function admitOnDesktop(desktop: Desktop, code: string): Promise<void> {
    await expect.poll(() => desktop.pairing.getPrompt()?.code).toBe(code);
    desktop.confirmPairing(code);
}

/** For an app with an empty library. */
export async function pairWithDesktop(app: AppDriver, desktop: Desktop): Promise<void> {
    await confirmPairing(app, desktop);
    await app.getButton('actions.done').click();
    await expect(app.getByText('syncDevice.connected')).toBeVisible();
}
