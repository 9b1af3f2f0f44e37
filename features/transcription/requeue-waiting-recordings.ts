import type { Recording, TranscriptError } from '~/data/tables/recordings';
import { selectAllRecordings } from '~/store/recordings-slice';
import type { AppStore } from '~/store/store';
import { selectTranscriptionJob } from '~/store/transcription-jobs-slice';
import type { CoreServices } from '../core-services';
import { chooseEngine } from '../models/engine-selection';
import type { EngineProvider } from './engine-provider';
import { createStateAction } from './job-state';

function listFailedRecordings(store: AppStore, error: TranscriptError): Recording[] {
    return selectAllRecordings(store.getState()).filter(
        recording => recording.transcriptState === 'failed' && recording.transcriptError === error,
    );
}

/** Queues the recordings that needed a model and whose language now has an engine. */
export async function requeueForEngine({ store }: CoreServices, engines: EngineProvider): Promise<void> {
    if (listFailedRecordings(store, 'needs-model').length === 0) return;
    const availability = await engines.readAvailability();
    for (const recording of listFailedRecordings(store, 'needs-model')) {
        const options = selectTranscriptionJob(store.getState(), recording.id) ?? recording;
        if (chooseEngine(options.language, options, availability)) store.dispatch(createStateAction(recording.id, 'queued'));
    }
}

/** Queues the recordings that needed the microphone permission, which the system recognizer requires for files too, once it is granted. */
export async function requeueForPermission({ store, platform }: CoreServices): Promise<void> {
    if (listFailedRecordings(store, 'permission-denied').length === 0) return;
    if ((await platform.permissions.getMicrophonePermission()) !== 'granted') return;
    for (const recording of listFailedRecordings(store, 'permission-denied')) store.dispatch(createStateAction(recording.id, 'queued'));
}
