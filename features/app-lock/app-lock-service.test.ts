import { setImmediate } from 'node:timers/promises';
import { createTestApp } from '~/dev/testing/create-test-app';

const PENDING_PROMPT = new Promise(() => {});

async function launchWithLock(authenticatorFields) {
    const app = await createTestApp({ settings: { isAppLockEnabled: true } });
    await app.restart({ configure: platform => void Object.assign(platform.authenticator, authenticatorFields) });
    await setImmediate();
    return app;
}

async function leaveAndReturn({ platform }) {
    platform.lifecycle.setForeground(false);
    platform.lifecycle.setForeground(true);
    await setImmediate();
}

const isEnabled = app => app.store.getState().settings.isAppLockEnabled;
const isLocked = app => isEnabled(app) && !app.appLock.isUserVerified.getValue();

describe('setLockEnabled', () => {
    test('enables the lock without locking the running app', async () => {
        const app = await createTestApp();

        await app.appLock.setLockEnabled(true);

        expect([isEnabled(app), isLocked(app)]).toEqual([true, false]);
    });

    test('hides the app-switcher image only while the lock is enabled', async () => {
        const app = await createTestApp();
        await app.appLock.setLockEnabled(true);
        expect(app.platform.authenticator.isAppSwitcherImageHidden).toBe(true);

        await app.appLock.setLockEnabled(false);

        expect(app.platform.authenticator.isAppSwitcherImageHidden).toBe(false);
    });

    test.each([true, false])('does not change the setting to %s when verification is rejected', async isRequested => {
        const app = await createTestApp({ settings: { isAppLockEnabled: !isRequested } });
        app.platform.authenticator.promptResult = false;

        await app.appLock.setLockEnabled(isRequested);

        expect(isEnabled(app)).toBe(!isRequested);
    });

    test('explains that the lock requires a screen lock', async () => {
        const app = await createTestApp();
        app.platform.authenticator.hasScreenLock = false;

        await app.appLock.setLockEnabled(true);

        expect(isEnabled(app)).toBe(false);
        expect(app.notices.pendingNotices.getValue()).toEqual([{ message: app.i18n.t('appLock.needsScreenLock') }]);
    });
});

describe('with the lock enabled', () => {
    test('is locked at launch while the prompt is pending', async () => {
        expect(isLocked(await launchWithLock({ promptResult: PENDING_PROMPT }))).toBe(true);
    });

    test('hides the app-switcher image at launch', async () => {
        const app = await launchWithLock({ promptResult: false });

        expect(app.platform.authenticator.isAppSwitcherImageHidden).toBe(true);
    });

    test('unlocks after verification', async () => {
        expect(isLocked(await launchWithLock({ promptResult: true }))).toBe(false);
    });

    test('locks on leaving the foreground', async () => {
        const app = await launchWithLock({ promptResult: true });

        app.platform.lifecycle.setForeground(false);

        expect(isLocked(app)).toBe(true);
    });

    test('prompts again on a return to the foreground', async () => {
        const app = await launchWithLock({ promptResult: true });

        await leaveAndReturn(app);

        expect(app.platform.authenticator.promptMessages).toHaveLength(2);
    });

    test('does not prompt again on a return from the passcode activity', async () => {
        const app = await launchWithLock({ promptResult: PENDING_PROMPT });

        await leaveAndReturn(app);

        expect(app.platform.authenticator.promptMessages).toHaveLength(1);
    });

    test('unlocks although an earlier prompt never settled', async () => {
        const app = await launchWithLock({ promptResult: PENDING_PROMPT });
        app.platform.authenticator.promptResult = true;

        await app.appLock.unlockApp();

        expect(isLocked(app)).toBe(false);
    });

    test('stays locked and reports an authenticator error', async () => {
        const app = await launchWithLock({ authenticateUser: () => Promise.reject(new Error('unable_to_process')) });

        expect([isLocked(app), app.appLock.hasUnlockFailed.getValue()]).toEqual([true, true]);
    });

    test('disables the lock after the screen lock was removed', async () => {
        expect(isEnabled(await launchWithLock({ hasScreenLock: false }))).toBe(false);
    });
});

describe('a verification that arrives in the background', () => {
    async function returnAfterVerification(delayMs) {
        let resolvePrompt;
        const app = await launchWithLock({ promptResult: new Promise(resolve => (resolvePrompt = resolve)) });
        const { authenticator, clock, lifecycle } = app.platform;
        clock.freeze();
        lifecycle.setForeground(false);
        resolvePrompt(true);
        await setImmediate();
        authenticator.promptResult = PENDING_PROMPT;
        clock.advance(delayMs);
        lifecycle.setForeground(true);
        await setImmediate();
        return app;
    }

    test('unlocks on the immediate return from the passcode activity', async () => {
        expect(isLocked(await returnAfterVerification(100))).toBe(false);
    });

    test('does not unlock on a return after 60 s', async () => {
        expect(isLocked(await returnAfterVerification(60_000))).toBe(true);
    });
});

test('never prompts while the lock is disabled', async () => {
    const app = await createTestApp();

    await leaveAndReturn(app);

    expect(app.platform.authenticator.promptMessages).toEqual([]);
});
