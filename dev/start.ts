import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { nonEmptyStringSchema } from '~/utils/schemas';
import { isPocketSphinxInstalled } from './fakes/node/pocketsphinx-recognizer';
import { startDevServer, type DevServer } from './server/dev-server';
import { startMetro } from './server/expo-cli';
import { createMetroPageSource } from './server/metro-page-source';
import { RECOGNIZER_DESCRIPTIONS } from './server/rpc-contract';

const USAGE = 'Usage: npm run dev -- [--port N] [--data-directory D] [--recognizer pocketsphinx|scripted]';
/** Slow enough for the progress of a model download to be visible. */
const DOWNLOAD_BYTES_PER_SECOND = 150_000;

const optionsSchema = v.object({
    port: v.optional(v.pipe(v.string(), v.digits(), v.toNumber(), v.maxValue(65_535)), '8090'),
    'data-directory': v.optional(nonEmptyStringSchema, join(__dirname, '../.dev-data')),
    recognizer: v.optional(
        v.pipe(
            v.picklist(['pocketsphinx', 'scripted']),
            v.check(kind => kind === 'scripted' || isPocketSphinxInstalled(), 'PocketSphinx is not installed'),
        ),
        () => (isPocketSphinxInstalled() ? 'pocketsphinx' : 'scripted'),
    ),
});

function parseOptions(): v.InferOutput<typeof optionsSchema> {
    const { values } = parseArgs({
        options: { port: { type: 'string' }, 'data-directory': { type: 'string' }, recognizer: { type: 'string' } },
    });
    const result = v.safeParse(optionsSchema, values);
    if (!result.success) throw new Error(v.summarize(result.issues));
    return result.output;
}

function stopOnSignal(server: DevServer): void {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.once(signal, () => void server.stop().finally(() => process.exit()));
    }
}

async function startPreview(): Promise<void> {
    const { port, 'data-directory': dataDirectory, recognizer: recognizerKind } = parseOptions();
    const metroUrl = await startMetro(exitCode => process.exit(exitCode));
    const server = await startDevServer({ port, dataDirectory, recognizerKind, pageSource: createMetroPageSource(metroUrl) });
    stopOnSignal(server);
    server.modelHost.setBehavior({ bytesPerSecond: DOWNLOAD_BYTES_PER_SECOND });
    // The scripted recognizer would find no speech in audio from a real microphone.
    await server.phone.setConditions({ microphone: recognizerKind === 'scripted' ? 'sample' : 'real' });

    console.log(`
  Keepsaid preview   ${server.url}
  Desktop stand-in   ${server.desktopPageUrl}
  Recognizer         ${RECOGNIZER_DESCRIPTIONS[recognizerKind]}
  Data directory     ${resolve(dataDirectory)}

  The first page load bundles the app, which can take two minutes. Press Ctrl+C to stop.
`);
}

startPreview().catch((error: Error) => {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(1);
});
