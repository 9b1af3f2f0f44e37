import { pick } from 'es-toolkit';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { TRANSCRIPT_FORMATS } from '~/features/export/formats/transcript-formats';
import { requireRecording } from '~/features/transcription/job-state';
import { selectAllRecordings } from '~/store/recordings-slice';
import { runWithApp } from './benchmarks/run-with-app';
import { waitForTranscript, type NodeApp } from './corpus/transcribe-samples';
import { describeExternalFile } from './fakes/node/node-file-storage';
import { isPocketSphinxInstalled } from './fakes/node/pocketsphinx-recognizer';

const USAGE = 'Usage: npm run transcribe -- FILE [--json]';

function parseCommandLine(): { inputPath: string; isJson: boolean } {
    const { values, positionals } = parseArgs({ options: { json: { type: 'boolean', default: false } }, allowPositionals: true });
    if (positionals.length !== 1) throw new Error(USAGE);
    // npm runs scripts in the project directory, and passes the caller's directory as INIT_CWD.
    const inputPath = resolve(process.env.INIT_CWD ?? '', positionals[0]);
    if (!statSync(inputPath, { throwIfNoEntry: false })?.isFile()) throw new Error(`No file exists at ${inputPath}`);
    return { inputPath, isJson: values.json };
}

function requirePrograms(): void {
    if (['ffmpeg', 'ffprobe'].some(programName => spawnSync(programName, ['-version']).error)) {
        throw new Error('ffmpeg is not installed. On Debian or Ubuntu, install the package ffmpeg.');
    }
    if (!isPocketSphinxInstalled()) {
        throw new Error('PocketSphinx is not installed. On Debian or Ubuntu, install the packages pocketsphinx and pocketsphinx-en-us.');
    }
}

/** Resolves to the id of the new recording. Rejects with the message that the app shows for a rejected file. */
async function importInputFile({ platform, importer, store, i18n }: NodeApp, inputPath: string): Promise<string> {
    platform.filePicker.nextFiles = [describeExternalFile(inputPath)];
    await importer.pickAndImportFiles();
    const [rejection] = store.getState().imports.rejections;
    if (rejection) throw new Error(`${rejection.file.name}: ${i18n.t(`importRejection.${rejection.cause}`)}`);
    return selectAllRecordings(store.getState())[0].id;
}

async function transcribeFile(app: NodeApp, inputPath: string, isJson: boolean): Promise<string> {
    const recordingId = await importInputFile(app, inputPath);
    await waitForTranscript(app, recordingId);
    const recording = requireRecording(app.store, recordingId);
    if (!isJson) return TRANSCRIPT_FORMATS.text.renderRecording(app, recording);
    const exportedContent = JSON.parse(await TRANSCRIPT_FORMATS.json.renderRecording(app, recording));
    return `${JSON.stringify(pick(exportedContent, ['recording', 'segments']), null, 2)}\n`;
}

/** Turns Ctrl+C into an error, so that the temporary copy of the audio is deleted. */
async function rejectOnInterrupt(): Promise<never> {
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    throw new Error('Interrupted');
}

async function main(): Promise<void> {
    const { inputPath, isJson } = parseCommandLine();
    requirePrograms();
    const output = await runWithApp({ decoderKind: 'ffmpeg', recognizerKind: 'pocketsphinx' }, app =>
        Promise.race([transcribeFile(app, inputPath, isJson), rejectOnInterrupt()]),
    );
    process.stdout.write(output);
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
