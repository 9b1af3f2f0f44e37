import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_SYNC_PORT, formatAddress, isPrivateAddress } from '~/protocol/address';
import { publishAdvertisements } from './mdns-publisher';
import { startDesktopPage } from './page-server';
import { startDesktop } from './start-desktop';

const USAGE = 'Usage: npm run desktop -- [--port N] [--data-directory D] [--name NAME] [--lan]';

const OPTIONS = {
    port: { type: 'string', default: String(DEFAULT_SYNC_PORT) },
    'data-directory': { type: 'string', default: '.dev-data/standalone-desktop' },
    name: { type: 'string' },
    lan: { type: 'boolean', default: false },
    help: { type: 'boolean', default: false },
} as const;

function listPrivateHosts(): string[] {
    const interfaceAddresses = Object.values(networkInterfaces()).flatMap(addresses => addresses ?? []);
    return interfaceAddresses.map(({ address }) => address).filter(isPrivateAddress);
}

async function runDesktop(): Promise<void> {
    const { values } = parseArgs({ options: OPTIONS });
    if (values.help) return console.log(USAGE);
    if (!/^\d+$/.test(values.port)) throw new RangeError(`--port ${values.port} is not a port number`);

    const dataDirectory = resolve(values['data-directory']);
    const desktop = await startDesktop({
        port: Number(values.port),
        dataDirectory,
        name: values.name,
        host: values.lan ? '0.0.0.0' : undefined,
    });
    const addresses = values.lan ? listPrivateHosts().map(host => ({ host, port: desktop.address.port })) : [desktop.address];
    const page = await startDesktopPage(desktop, 0, addresses);
    const stopPublishing = values.lan ? publishAdvertisements(desktop.advertisements) : null;
    console.log(`Page:           ${page.url}`);
    console.log(`Sync address:   ${addresses.map(formatAddress).join(', ') || 'none: no interface has a private IPv4 address'}`);
    console.log(`Data directory: ${dataDirectory}`);

    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await stopPublishing?.();
    await Promise.all([page.stop(), desktop.stop()]);
}

runDesktop().catch((error: Error) => {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(1);
});
