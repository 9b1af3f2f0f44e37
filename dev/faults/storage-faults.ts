import type { TestApp } from '../testing/create-test-app';

export const STORAGE_FAULTS = ['a full disk', 'a failing database write'] as const;

export function startStorageFault({ platform }: TestApp, fault: (typeof STORAGE_FAULTS)[number]): void {
    if (fault === 'a full disk') platform.files.isDiskFull = true;
    else platform.sqlite.writeError = new Error('SQLITE_IOERR');
}

/** Resolves once the pending changes are committed. A transaction that started during the fault can still fail. */
export async function endStorageFault({ platform, persistence }: TestApp): Promise<void> {
    platform.files.isDiskFull = false;
    platform.sqlite.writeError = null;
    await persistence.waitForCommit().catch(() => persistence.waitForCommit());
}
