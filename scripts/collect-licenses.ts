import { compact, countBy, maxBy, partition, sortBy, uniq, uniqBy } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { LicenseList } from '~/features/settings/license-list';
import { listShippedPackages } from './shipped-packages';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)\b/i;
const COPYRIGHT_LINE = /^\W*(Copyright\s+(?!and\b|Holder|License|[[{]yyyy)|©)/;

/** Native libraries that react-native-sherpa-onnx links, apart from FFmpeg and its codecs, which the build disables. */
const NATIVE_LICENSES = { 'sherpa-onnx': 'Apache-2.0', onnxruntime: 'MIT', libarchive: 'BSD-2-Clause', zstd: 'BSD-3-Clause' };
const NATIVE_LICENSE_DIRECTORY = 'node_modules/react-native-sherpa-onnx/THIRD_PARTY_LICENSES';

interface LicenseSource {
    name: string;
    license: string;
    filePaths: string[];
}

function readText(filePath: string): string {
    return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

function listLicenseFiles(directory: string): string[] {
    const entries = readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true });
    return entries
        .filter(entry => entry.isFile() && LICENSE_FILE_NAME.test(entry.name))
        .map(entry => `${directory}/${entry.name}`)
        .sort();
}

/** Separates the copyright lines, and unwraps the rest to one line per paragraph. */
function parseLicenseFiles(filePaths: string[]): { copyright: string; text: string } {
    const lines = filePaths
        .map(readText)
        .join('\n\n')
        .split('\n')
        .map(line => line.trim());
    const [copyrightLines, textLines] = partition(lines, line => COPYRIGHT_LINE.test(line));
    const paragraphs = textLines
        .join('\n')
        .split('\n\n')
        .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
    return { copyright: uniq(copyrightLines).join('\n'), text: compact(paragraphs).join('\n') };
}

export function collectLicenses(): LicenseList {
    const nativeLibraries = Object.entries(NATIVE_LICENSES).map(([name, license]) => ({
        name,
        license,
        filePaths: [`${NATIVE_LICENSE_DIRECTORY}/${name}.txt`],
    }));
    const packages = listShippedPackages().map(({ name, license, directory }) => ({
        name,
        license,
        filePaths: listLicenseFiles(directory),
    }));
    const sources: LicenseSource[] = uniqBy([...packages, ...nativeLibraries], source => source.name);
    const entries = sortBy(sources, ['name']).map(({ name, license, filePaths }) => ({ name, license, ...parseLicenseFiles(filePaths) }));
    // A package without a license file gets the text that most packages with its license have.
    const findUsualText = (license: string): string => {
        const texts = compact(entries.filter(entry => entry.license === license).map(entry => entry.text));
        return maxBy(Object.entries(countBy(texts, text => text)), ([, count]) => count)?.[0] ?? '';
    };
    const packageTexts = entries.map(entry => entry.text || findUsualText(entry.license));
    const texts = uniq(packageTexts);
    return {
        packages: entries.map(({ name, license, copyright }, index) => ({
            name,
            license,
            copyright,
            textIndex: texts.indexOf(packageTexts[index]),
        })),
        texts,
    };
}
