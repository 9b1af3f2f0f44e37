import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const cleanupSteps: (() => unknown)[] = [];

afterEach(async () => {
    for (const runStep of cleanupSteps.splice(0).reverse()) await runStep();
});

/** Steps run after the current test, in reverse order of registration. */
export function registerCleanup(runStep: () => unknown): void {
    cleanupSteps.push(runStep);
}

/** The directory is deleted after the current test. */
export function createTemporaryDirectory(): string {
    const directory = mkdtempSync(join(tmpdir(), 'keepsaid-test-'));
    registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
    return directory;
}
