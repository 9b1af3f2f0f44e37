import type { LaunchRequest } from '../child-protocol';
import { createChildApp } from './child-app';
import { KillSwitch } from './kill-switch';
import { OPERATIONS, recordParts } from './operations';
import { prepareLibrary } from './prepare-library';
import { takeSnapshot } from './take-snapshot';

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
        app.logEvent({ type: 'snapshot', snapshot: await takeSnapshot(app) });
    } else {
        await app.startApp();
        if (command === 'merging') await recordParts(app);
        killSwitch.instrumentPlatform(app.platform);
        await OPERATIONS[command](app);
        killSwitch.visitPoint('after the operation');
    }
}

// The app's services have no shutdown, so their timers would keep the process alive. A rejection exits with code 1.
void runCommand(JSON.parse(process.argv[2])).then(() => process.exit(0));
