import type { Locator, Page } from '@playwright/test';
import type { UnknownAction } from '@reduxjs/toolkit';
import { readFile } from 'node:fs/promises';
import type { PreviewControls } from '~/dev/preview/preview-controls';
import type { Conditions } from '~/dev/server/conditions';
import type { DevServer } from '~/dev/server/dev-server';
import { buildRecordingContent, type RecordingFixture } from '~/dev/testing/recording-fixture';
import type { PartEndReason } from '~/platform/audio-recorder';
import type { HapticPattern, LocalNotification } from '~/platform/system';
import type { RootState } from '~/store/store';
import { TranslatedPage } from './translated-page';

const LONG_PRESS_MS = 1000;

interface NamedFile {
    name: string;
    bytes: Uint8Array;
}

interface DeviceLogs {
    haptics: HapticPattern[];
    notifications: LocalNotification[];
    sharedFiles: { path: string; mimeType: string }[];
    clipboardText: string;
    seekPositionsMs: number[];
}

/** Drives the app in one page, with the controls of the dev panel. */
export class AppDriver extends TranslatedPage {
    constructor(
        page: Page,
        private readonly server: DevServer,
    ) {
        super(page);
    }

    /** Launches the app at path and waits for the end of start-up. A running app is killed first, and loses its uncommitted state. */
    async launch(path = '/'): Promise<void> {
        await this.page.goto(this.server.url + path);
        await this.waitForStartup();
    }

    /** Runs an action that makes the app reload itself, and waits for the new launch. */
    async waitForRelaunch(triggerReload: () => Promise<unknown>): Promise<void> {
        await Promise.all([this.page.waitForEvent('load'), triggerReload()]);
        await this.waitForStartup();
    }

    async forceQuit(): Promise<void> {
        this.server.phone.terminateApp();
        await this.page.goto('about:blank');
    }

    /** Opens a route in the running app. */
    navigate(path: string): Promise<void> {
        return this.evaluate(({ router }, href) => router.navigate(href), path);
    }

    /** Works before a launch too. */
    setConditions(changes: Partial<Conditions>): Promise<void> {
        return this.server.phone.setConditions(changes);
    }

    /** Runs pageFunction in the page, so it cannot use the test's variables or imports. Pass those in argument. */
    async evaluate<Result, Argument = undefined>(
        pageFunction: (controls: PreviewControls, argument: Argument) => Promise<Result> | Result,
        argument?: Argument,
    ): Promise<Result> {
        const controls = await this.page.evaluateHandle(() => window.previewControls!);
        return controls.evaluate(pageFunction as (controls: PreviewControls, argument: unknown) => Result, argument);
    }

    getState(): Promise<RootState> {
        return this.evaluate(({ services }) => services.store.getState());
    }

    dispatch(action: UnknownAction): Promise<void> {
        return this.evaluate(({ services }, pageAction) => void services.store.dispatch(pageAction), action);
    }

    waitForCommit(): Promise<void> {
        return this.evaluate(({ services }) => services.persistence.waitForCommit());
    }

    loadSampleLibrary(): Promise<void> {
        return this.evaluate(controls => controls.loadSampleLibrary());
    }

    /** Resolves to the recording's id once it is committed. */
    addRecording(fixture: RecordingFixture = {}): Promise<string> {
        return this.evaluate((controls, content) => controls.addRecording(content), buildRecordingContent(fixture));
    }

    /** Waits until the recorder's current part contains durationMs of audio. */
    async waitForPartDuration(durationMs: number): Promise<void> {
        const hasDuration = (minimumMs: number): boolean =>
            window.previewControls!.platform.recorder.getStatus().partDurationMs >= minimumMs;
        await this.page.waitForFunction(hasDuration, durationMs, { polling: 50, timeout: 0 });
    }

    /** 'interrupted' is an incoming call. */
    endRecorderPart(reason: PartEndReason): Promise<void> {
        return this.evaluate(({ platform }, pageReason) => platform.recorder.endPart(pageReason), reason);
    }

    activateShortcut(): Promise<void> {
        return this.evaluate(({ platform }) => platform.recordShortcut.activateShortcut());
    }

    receiveSharedFiles(files: NamedFile[]): Promise<void> {
        return this.evaluate(
            (controls, pageFiles) => controls.receiveSharedFiles(pageFiles.map(({ name, bytes }) => new File([bytes], name))),
            files.map(({ name, bytes }) => ({ name, bytes: new Uint8Array(bytes) })),
        );
    }

    /** Presses a control that opens the file picker, and selects files. */
    async pickFiles(control: Locator, files: NamedFile[]): Promise<void> {
        const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.click()]);
        await fileChooser.setFiles(files.map(({ name, bytes }) => ({ name, mimeType: '', buffer: Buffer.from(bytes) })));
    }

    /** Presses a control that opens the share sheet, and resolves to the shared file. */
    async readSharedFile(control: Locator): Promise<NamedFile & { text: string }> {
        const [download] = await Promise.all([this.page.waitForEvent('download'), control.click()]);
        const bytes = await readFile(await download.path());
        return { name: download.suggestedFilename(), bytes, text: bytes.toString() };
    }

    longPress(control: Locator): Promise<void> {
        return control.click({ delay: LONG_PRESS_MS });
    }

    /** Covers the current launch. */
    getDeviceLogs(): Promise<DeviceLogs> {
        return this.evaluate(({ platform }) => ({
            haptics: platform.haptics.patterns,
            notifications: platform.notifier.notifications,
            sharedFiles: platform.shareSheet.sharedFiles,
            clipboardText: platform.clipboard.text,
            seekPositionsMs: platform.player.seekPositionsMs,
        }));
    }

    private async waitForStartup(): Promise<void> {
        await this.page.waitForFunction(() => window.previewControls?.platform.systemUi.isSplashScreenVisible === false);
        await this.loadTranslations();
    }
}
