import { recordingUpdated } from '~/store/recordings-slice';
import { settingsChanged } from '~/store/settings-slice';
import { defineScenario } from './scenario';

defineScenario('database-failed', async ({ app }) => {
    await app.setConditions({ isDatabaseFailing: true });
    await app.launch();
    await app.getByText('startup.failedTitle').waitFor();
});

defineScenario('changes-not-saved', async ({ app }) => {
    await app.loadSampleLibrary();
    await app.setConditions({ isDatabaseFailing: true });
    await app.dispatch(settingsChanged({ playbackRate: 2 }));
    await app.getByText('startup.commitFailed').waitFor();
});

defineScenario('unexpected-error', async ({ app }) => {
    const id = await app.addRecording();
    await app.page.getByText('Test recording').waitFor();
    // Formatting a time beyond the range of Date throws while the row renders.
    await app.dispatch(recordingUpdated({ id, changes: { createdAt: Number.MAX_SAFE_INTEGER } }));
    await app.getByText('startup.errorTitle').waitFor();
});

defineScenario('unknown-route', async ({ app }) => {
    await app.navigate('/unknown');
    await app.getByText('startup.unknownRoute').waitFor();
});
