import { json, Router, type ErrorRequestHandler } from 'express';
import * as v from 'valibot';
import type { SocketAddress } from '~/platform/network';
import type { Desktop } from './desktop';
import { getPageState } from './page-state';
import { parseResultForm } from './result-form';
import { TRANSFER_CONDITIONS } from './transfer-condition';

const codeSchema = v.object({ code: v.string() });
const phoneSchema = v.object({ phoneId: v.string() });
const recordingKeySchema = v.object({ phoneId: v.string(), recordingId: v.string() });
const conditionSchema = v.object({ condition: v.picklist(TRANSFER_CONDITIONS) });

/** Each action is a POST to /api/NAME. */
const ACTIONS = {
    invite: desktop => desktop.advertiser.startInvitation(),
    confirm: (desktop, body) => desktop.confirmPairing(v.parse(codeSchema, body).code),
    decline: desktop => desktop.pairing.declineRequest(),
    'reset-limit': desktop => desktop.pairing.rateLimiter.clearEvents(),
    unpair: (desktop, body) => desktop.unpairPhone(v.parse(phoneSchema, body).phoneId),
    result: (desktop, body) => desktop.sendResult(v.parse(recordingKeySchema, body), parseResultForm(body)),
    drop: desktop => desktop.dropConnections(),
    condition(desktop, body) {
        desktop.context.transferCondition = v.parse(conditionSchema, body).condition;
    },
} satisfies Record<string, (desktop: Desktop, body: unknown) => void>;

export type ActionName = keyof typeof ACTIONS;

const reportInvalidRequest: ErrorRequestHandler = (error, _request, response, next) => {
    if (v.isValiError(error)) response.status(400).type('text').send(v.summarize(error.issues));
    else if (error instanceof RangeError) response.status(400).type('text').send(error.message);
    else next(error);
};

export function createPageApi(desktop: Desktop, addresses: SocketAddress[]): Router {
    const router = Router().use(json({ limit: '1mb' }));
    router.get('/state', (_request, response) => response.json(getPageState(desktop, addresses)));
    for (const [name, runAction] of Object.entries(ACTIONS)) {
        router.post(`/${name}`, (request, response) => {
            runAction(desktop, request.body);
            response.sendStatus(204);
        });
    }
    return router.use(reportInvalidRequest);
}
