import type { fetch as expoFetch } from 'expo/fetch';
import type { HttpClient } from '../network';

export function createHttpClient(fetch: typeof expoFetch): HttpClient {
    return {
        async sendRequest({ url, method, headers, signal }) {
            // Transparent decompression would invalidate Content-Length and Range offsets.
            const response = await fetch(url, {
                method,
                headers: { 'Accept-Encoding': 'identity', ...headers },
                signal,
                credentials: 'omit',
            });
            const responseHeaders: Record<string, string> = {};
            response.headers.forEach((value, name) => (responseHeaders[name] = value));
            const reader = response.body?.getReader();
            return { status: response.status, headers: responseHeaders, readChunk: async () => (await reader?.read())?.value ?? null };
        },
    };
}
