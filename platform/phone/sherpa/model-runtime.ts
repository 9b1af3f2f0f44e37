import type { SttEngine, STTInitializeOptions } from 'react-native-sherpa-onnx/stt';
import type { ModelRuntime } from '~/platform/model-runtime';
import { SherpaRecognizer } from './sherpa-recognizer';

interface SherpaModelRuntimeOptions {
    /** Maps a FileStorage path to a file-system path. The binding does not accept file:// URIs. */
    getAbsolutePath(path: string): string;
}

async function createEngine(options: STTInitializeOptions): Promise<SttEngine> {
    const { createSTT } = await import('react-native-sherpa-onnx/stt');
    return createSTT(options);
}

/** Imports the binding on first use: the import loads the ONNX runtime, and throws when the native module is missing. */
export function createSherpaModelRuntime({ getAbsolutePath }: SherpaModelRuntimeOptions): ModelRuntime {
    return {
        async extractArchive({ archivePath, outputDirectory, signal, onProgress }) {
            const { extractArchive } = await import('react-native-sherpa-onnx/extraction');
            const result = await extractArchive(
                // The type requires modelId, but the binding does not read it.
                { modelId: archivePath, archivePath: getAbsolutePath(archivePath), format: 'tar.bz2' },
                getAbsolutePath(outputDirectory),
                { force: true, showNotificationsEnabled: false, signal, onProgress: event => onProgress(event.percent) },
            );
            // The binding resolves when it pauses an extraction, and rejects for every other failure.
            if (!result.success) throw new Error(`Extraction of archivePath ${archivePath} paused at entry ${result.lastEntryIndex}`);
        },
        createRecognizer: (model, modelDirectory) => new SherpaRecognizer({ model, modelDirectory, getAbsolutePath, createEngine }),
    };
}
