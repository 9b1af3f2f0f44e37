import { mapValues, omit } from 'es-toolkit';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { URL } from 'node:url';
import type { HttpClient, HttpRequest, HttpResponse } from '~/platform/network';
import { isLoopbackAddress } from './loopback-tcp-client';
import { ProcessLifetime } from './process-lifetime';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECT_COUNT = 20;

/** Real HTTP to loopback addresses only. It follows redirects itself, in order to check each address. */
export class LoopbackHttpClient implements HttpClient {
    /** Every request, including redirected and rejected ones. */
    readonly requests: Omit<HttpRequest, 'signal'>[] = [];

    constructor(private readonly lifetime = new ProcessLifetime()) {}

    async sendRequest(request: HttpRequest): Promise<HttpResponse> {
        const response = await this.lifetime.runNativeCall(() => this.followRedirects(request));
        const chunks = response[Symbol.asyncIterator]();
        return {
            status: response.statusCode ?? 0,
            headers: mapValues(response.headers, String),
            readChunk: () =>
                this.lifetime.runNativeCall(async () => {
                    const { done, value } = await chunks.next();
                    if (request.signal.aborted) throw new Error(`Request for url ${request.url} was aborted`);
                    return done ? null : new Uint8Array(value);
                }),
        };
    }

    private async followRedirects(request: HttpRequest): Promise<IncomingMessage> {
        let { url } = request;
        for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
            const response = await this.openResponse({ ...request, url });
            if (!REDIRECT_STATUSES.includes(response.statusCode ?? 0) || !response.headers.location) return response;
            response.destroy();
            url = new URL(response.headers.location, url).href;
        }
        throw new Error(`Request for url ${request.url} exceeded ${MAX_REDIRECT_COUNT} redirects`);
    }

    private openResponse(request: HttpRequest): Promise<IncomingMessage> {
        const { url, method, headers, signal } = request;
        this.requests.push(omit(request, ['signal']));
        if (!isLoopbackAddress(new URL(url).hostname)) throw new Error(`The host of url ${url} is not a loopback address`);
        return new Promise((resolve, reject) => {
            const clientRequest = createRequest(url, { method, headers, signal, agent: false }, resolve);
            const unsubscribe = this.lifetime.subscribeToTermination(() => clientRequest.destroy());
            clientRequest.on('error', reject).once('close', unsubscribe).end();
        });
    }
}
