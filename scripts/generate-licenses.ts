import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { collectLicenses } from './collect-licenses';

const OUTPUT_PATH = path.join(__dirname, '../features/settings/licenses.json');

async function main(): Promise<void> {
    const licenseList = collectLicenses();
    await writeFile(OUTPUT_PATH, await format(JSON.stringify(licenseList), { ...(await resolveConfig(OUTPUT_PATH)), parser: 'json' }));
    console.log(`Wrote ${licenseList.packages.length} packages to ${path.relative('.', OUTPUT_PATH)}`);
}

void main();
