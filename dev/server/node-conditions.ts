import { RecognitionError, type SystemLanguages } from '~/platform/speech-recognizer';
import { PENDING_RESPONSE, type FakeSystemRecognizer, type ScriptedResponse } from '../fakes/fake-system-recognizer';
import type { NodePlatform } from '../fakes/node/node-platform';
import { isLocalNetworkReachable, type Conditions } from './conditions';

const FREE_BYTES: Record<Conditions['storage'], number> = { normal: 12_000_000_000, low: 150_000_000, full: 0 };

const SYSTEM_LANGUAGES: Record<Conditions['languagePack'], SystemLanguages> = {
    installed: { installed: ['en-US'], installable: [] },
    installable: { installed: [], installable: ['en-US'] },
    unavailable: { installed: [], installable: [] },
};

function getDefaultResponse(recognizer: FakeSystemRecognizer, condition: Conditions['recognizer']): ScriptedResponse {
    if (condition === 'failing') return new RecognitionError('failed', 'Injected recognizer failure');
    return condition === 'stalled' ? PENDING_RESPONSE : request => recognizer.recognizeAudio(request);
}

function applyStorageConditions({ files, sqlite }: NodePlatform, { storage, isDatabaseFailing }: Conditions): void {
    files.freeBytes = FREE_BYTES[storage];
    files.isDiskFull = storage === 'full';
    sqlite.openError = isDatabaseFailing ? new Error('disk I/O error') : null;
    sqlite.writeError = files.isDiskFull ? new Error('database or disk is full') : sqlite.openError;
}

/** Configures only the stand-ins that changes affects, so that the others keep their state, such as an installed language pack. */
export function applyNodeConditions(platform: NodePlatform, conditions: Conditions, changes: Partial<Conditions>): void {
    if ('storage' in changes || 'isDatabaseFailing' in changes) applyStorageConditions(platform, conditions);
    if ('languagePack' in changes) platform.systemRecognizer.languages = SYSTEM_LANGUAGES[conditions.languagePack];
    if ('recognizer' in changes) {
        for (const recognizer of [platform.systemRecognizer, platform.modelRecognizer]) {
            recognizer.defaultResponse = getDefaultResponse(recognizer, conditions.recognizer);
        }
    }
    if (!isLocalNetworkReachable(conditions)) platform.tcp.dropConnections();
}
