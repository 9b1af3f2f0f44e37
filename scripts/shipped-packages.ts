import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Dependencies of the app's libraries that run only in the build or in a browser. Their own dependencies are omitted with them. */
const UNSHIPPED_PACKAGE_NAMES = [
    /^@types\/|^@babel\/(?!runtime$)|^babel-|^metro-(?!runtime$)|^metro$/,
    /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro-config|plist|schema-utils)$/,
    /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
    /^(chalk|commander|comment-json|expo-modules-autolinking|hermes-compiler|lightningcss|react-devtools-core)$/,
    /^(pretty-format|schema-utils|tinyglobby|type-fest|ws|xml2js|yargs)$/,
    /^(@egjs\/hammerjs|@radix-ui\/react-tabs|css-select|css-tree|fontfaceobserver|ua-parser-js|vaul)$/,
];

interface LockEntry {
    license?: string;
    dependencies?: Record<string, string>;
}

interface ShippedPackage {
    name: string;
    /** SPDX expression. */
    license: string;
    /** Relative to the repository root. */
    directory: string;
}

/** Keyed by directory. The key of the app itself is the empty string. */
const lockEntries: Record<string, LockEntry> = JSON.parse(readFileSync(path.join(__dirname, '../package-lock.json'), 'utf8')).packages;

/** Searches the node_modules of directory and then of each ancestor, as Node does. */
function resolvePackageDirectory(name: string, directory: string): string {
    const candidate = path.posix.join(directory, 'node_modules', name);
    if (candidate in lockEntries) return candidate;
    if (directory === '.') throw new Error(`package-lock.json has no entry for the package name ${name}`);
    return resolvePackageDirectory(name, path.posix.dirname(directory));
}

/** Lists the packages that can contribute JavaScript or native code to the app. */
export function listShippedPackages(): ShippedPackage[] {
    const packagesByDirectory = new Map<string, ShippedPackage>();

    function addDependencies(parentDirectory: string): void {
        for (const name of Object.keys(lockEntries[parentDirectory].dependencies ?? {})) {
            if (UNSHIPPED_PACKAGE_NAMES.some(pattern => pattern.test(name))) continue;
            const directory = resolvePackageDirectory(name, parentDirectory);
            if (packagesByDirectory.has(directory)) continue;
            packagesByDirectory.set(directory, { name, directory, license: lockEntries[directory].license ?? '' });
            addDependencies(directory);
        }
    }

    addDependencies('');
    return [...packagesByDirectory.values()];
}
