import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');

/** Returns the standard output. Throws with the error output when the command fails. */
export function runExpoCommand(binaryName: 'expo' | 'expo-modules-autolinking', args: string[], cwd = REPOSITORY_ROOT): string {
    // Jest sets NODE_ENV to 'test', which changes the Babel and Metro configuration.
    const env = {
        ...process.env,
        NODE_ENV: 'production',
        JEST_WORKER_ID: undefined,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
    } as const;
    return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', binaryName), args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

interface Autolinking {
    packageNames: string[];
    buildFromSource: string[];
}

/** Lists the Expo modules and the React Native libraries that a native build links. */
export function resolveAutolinking(platform: 'ios' | 'android'): Autolinking {
    const expoPlatform = platform === 'ios' ? 'apple' : platform;
    const expoResult = JSON.parse(runExpoCommand('expo-modules-autolinking', ['resolve', '--json', '--platform', expoPlatform]));
    const { dependencies } = JSON.parse(
        runExpoCommand('expo-modules-autolinking', ['react-native-config', '--json', '--platform', platform]),
    );
    const expoPackageNames = expoResult.modules.map((module: { packageName: string }) => module.packageName);
    return { packageNames: [...expoPackageNames, ...Object.keys(dependencies)], buildFromSource: expoResult.configuration.buildFromSource };
}
