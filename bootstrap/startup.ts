import { Mutex } from 'async-mutex';
import { readLibrary } from '~/data/library-queries';
import { NewerSchemaError } from '~/data/migrations/run-migrations';
import { TEMPORARY_DIRECTORY } from '~/data/paths';
import { replayImportJournal } from '~/features/import/import-journal';
import type { Services } from '~/features/services-context';
import { appStateChanged } from '~/store/app-slice';
import { libraryLoaded } from '~/store/library-loaded';

type StartupServices = Omit<Services, 'startApp'>;
type StartupStep = () => unknown;

function listStartupSteps(services: StartupServices): StartupStep[] {
    const { platform, database, store } = services;
    return [
        () => store.dispatch(appStateChanged({ deviceLanguage: platform.device.getPreferredLanguages()[0] })),
        // Before the database opens, because it may need the space.
        () => platform.files.deletePath(TEMPORARY_DIRECTORY),
        () => database.open(),
        async () => store.dispatch(libraryLoaded(await readLibrary(database))),
        () => services.persistence.start(),
        () => services.interfaceLanguage.start(),
        () => services.appLock.start(),
        // Capture recovery adopts every unknown audio file, so nothing else may add or delete one until it has finished.
        () => services.backup.start(),
        () => replayImportJournal(services),
        () => services.capture.start(),
        () => services.deletion.start(),
        () => services.playback.start(),
        () => services.languagePacks.start(),
        () => services.models.start(),
        () => services.transcription.start(),
        () => services.languagePacks.systemLanguages.subscribe(() => services.transcription.requeueWaitingRecordings()),
        () => services.sync.start(),
        () => services.importer.start(),
    ];
}

/** Runs each start-up step to completion exactly once. A call after a failure continues at the failed step. */
export class Startup {
    private readonly mutex = new Mutex();
    private readonly remainingSteps: StartupStep[];

    constructor(private readonly services: StartupServices) {
        this.remainingSteps = listStartupSteps(services);
    }

    startApp(): Promise<void> {
        const { store } = this.services;
        return this.mutex.runExclusive(async () => {
            try {
                while (this.remainingSteps.length > 0) {
                    await this.remainingSteps[0]();
                    this.remainingSteps.shift();
                }
                store.dispatch(appStateChanged({ startupState: 'ready' }));
            } catch (error) {
                store.dispatch(appStateChanged({ startupState: error instanceof NewerSchemaError ? 'newer-database' : 'failed' }));
            }
        });
    }
}
