import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { isPocketSphinxInstalled } from './fakes/node/pocketsphinx-recognizer';
import { startDevServer, type DevServer } from './server/dev-server';
import { startMetro } from './server/expo-cli';
import { createMetroPageSource } from './server/metro-page-source';
import { RECOGNIZER_DESCRIPTIONS } from './server/rpc-contract';

const USAGE = 'Usage: npm run dev -- [--port N] [--data-directory D] [--recognizer pocketsphinx|scripted]';
/** Slow enough for the progress of a model download to be visible. */
const DOWNLOAD_BYTES_PER_SECOND = 150_000;

const optionsSchema = z.object({
    port: z.coerce.number().int().min(0).max(65_535).default(8090),
    'data-directory': z.string().min(1).default(join(__dirname, '../.dev-data')),
    recognizer: z
        .enum(['pocketsphinx', 'scripted'])
        .refine(kind => kind === 'scripted' || isPocketSphinxInstalled(), 'PocketSphinx is not installed')
        .default(() => (isPocketSphinxInstalled() ? 'pocketsphinx' : 'scripted')),
});

function parseOptions(): z.infer<typeof optionsSchema> {
    const { values } = parseArgs({
        options: { port: { type: 'string' }, 'data-directory': { type: 'string' }, recognizer: { type: 'string' } },
    });
    const { data, error } = optionsSchema.safeParse(values);
    if (error) throw new Error(z.prettifyError(error));
    return data;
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
