import { json, Router, type ErrorRequestHandler } from 'express';
import { z } from 'zod';
import type { SocketAddress } from '~/platform/network';
import type { Desktop } from './desktop';
import { getPageState } from './page-state';
import { parseResultForm } from './result-form';
import { TRANSFER_CONDITIONS } from './transfer-condition';

const codeSchema = z.object({ code: z.string() });
const phoneSchema = z.object({ phoneId: z.string() });
const recordingKeySchema = z.object({ phoneId: z.string(), recordingId: z.string() });
const conditionSchema = z.object({ condition: z.enum(TRANSFER_CONDITIONS) });

/** Each action is a POST to /api/NAME. */
const ACTIONS = {
    invite: desktop => desktop.advertiser.startInvitation(),
    confirm: (desktop, body) => desktop.confirmPairing(codeSchema.parse(body).code),
    decline: desktop => desktop.pairing.declineRequest(),
    'reset-limit': desktop => desktop.pairing.rateLimiter.clearEvents(),
    unpair: (desktop, body) => desktop.unpairPhone(phoneSchema.parse(body).phoneId),
    result: (desktop, body) => desktop.sendResult(recordingKeySchema.parse(body), parseResultForm(body)),
    drop: desktop => desktop.dropConnections(),
    condition(desktop, body) {
        desktop.context.transferCondition = conditionSchema.parse(body).condition;
    },
} satisfies Record<string, (desktop: Desktop, body: unknown) => void>;

export type ActionName = keyof typeof ACTIONS;

const reportInvalidRequest: ErrorRequestHandler = (error, _request, response, next) => {
    if (error instanceof z.ZodError) response.status(400).type('text').send(z.prettifyError(error));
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
