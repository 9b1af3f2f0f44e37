import { COMMIT_INTERVAL_MS } from '~/store/persistence';
import { selectAllRecordings } from '~/store/recordings-slice';
import { waitUntil } from '../../testing/wait-until';
import type { LaunchRequest } from '../child-protocol';
import { createChildApp, type ChildApp } from './child-app';
import { KillSwitch } from './kill-switch';
import { OPERATIONS, recordParts } from './operations';
import { prepareLibrary } from './prepare-library';
import { takeSnapshot } from './take-snapshot';

/** A job that was killed twice at one checkpoint waits for the user's Retry. */
async function retryCrashedJobs({ store, transcription }: ChildApp): Promise<void> {
    const recordings = selectAllRecordings(store.getState()).filter(recording => recording.transcriptError === 'repeated-crash');
    for (const { id } of recordings) await transcription.queueRecording(id);
}

/** Keeps the handshake out of an operation's kill points. The operation then starts at the beginning of a commit interval. */
async function waitForDesktop({ store, platform, persistence }: ChildApp): Promise<void> {
    await waitUntil(() => Object.values(store.getState().sync.connections).includes('connected'));
    platform.clock.advance(COMMIT_INTERVAL_MS);
    await persistence.waitForCommit();
}

async function runCommand(request: LaunchRequest): Promise<void> {
    const { command, killPoint } = request;
    const app = createChildApp(request);
    const killSwitch = new KillSwitch(killPoint, app.logEvent);

    if (command === 'prepare') {
        await app.startApp();
        await prepareLibrary(app);
    } else if (command === 'recover') {
        killSwitch.instrumentPlatform(app.platform);
        await app.startApp();
        await retryCrashedJobs(app);
        app.logEvent({ type: 'snapshot', snapshot: await takeSnapshot(app) });
    } else {
        await app.startApp();
        await waitForDesktop(app);
        if (command === 'merging') await recordParts(app);
        killSwitch.instrumentPlatform(app.platform);
        await OPERATIONS[command](app);
        killSwitch.visitPoint('after the operation');
    }
}

// The app's services have no shutdown, so their timers would keep the process alive. A rejection exits with code 1.
void runCommand(JSON.parse(process.argv[2])).then(() => process.exit(0));
