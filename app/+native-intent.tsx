/** expo-sharing opens the app with this URL, which is not a route. */
const SHARE_URL = 'keepsaid://expo-sharing';

/** Expo Router calls this function with each URL that opens the app. */
export function redirectSystemPath({ path }: { path: string }): string {
    return path.startsWith(SHARE_URL) ? '/' : path;
}
