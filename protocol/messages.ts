import { z } from 'zod';
import { sanitizeDeviceName } from './device-name';
import { ProtocolError } from './errors';

const count = z.int().nonnegative();
const timeMs = z.number().nonnegative();
const name = z.string().transform(sanitizeDeviceName);
const recordingId = z.guid();
const hex32Bytes = z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/);

const segmentSchema = z.object({
    id: z.string().optional(),
    index: count.optional(),
    startMs: timeMs,
    endMs: timeMs,
    /** Null until the speaker has a name. */
    speaker: z.string().nullish(),
    speakerKey: z.string().optional(),
    text: z.string(),
    edited: z.boolean().optional(),
});

const bookmarkSchema = z.looseObject({ offsetMs: timeMs, comment: z.string().optional() });

const metadataSchema = z.object({
    title: z.string(),
    /** The phone sends epoch milliseconds. */
    createdAt: z.union([z.number(), z.iso.datetime({ offset: true })]),
    durationMs: timeMs,
    language: z.string(),
    segments: z.array(segmentSchema),
    bookmarks: z.array(bookmarkSchema),
});

const speakerTurnSchema = z.object({ startMs: timeMs, endMs: timeMs, speakerKey: z.string().min(1) });

const resultContentSchema = z.object({
    summary: z.string(),
    actionItems: z.array(z.string()),
    speakers: z.record(z.string(), z.string()),
    speakerTurns: z.array(speakerTurnSchema).optional(),
});

/** Unknown fields are dropped. */
export const headerSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('ping') }),
    z.object({ type: z.literal('pair_commit'), name, commitment: hex32Bytes }),
    z.object({ type: z.literal('pair_nonce'), name, desktopNonce: hex32Bytes }),
    z.object({ type: z.literal('pair_reveal'), phoneNonce: hex32Bytes }),
    z.object({ type: z.literal('pair_confirm') }),
    z.object({ type: z.literal('pair_decline') }),
    z.object({ type: z.literal('hello'), name, features: z.array(z.string()) }),
    z.object({ type: z.literal('not_paired') }),
    z.object({
        type: z.literal('offer'),
        recordingId,
        totalBytes: count,
        sha256: hex32Bytes,
        format: z.string(),
        revision: count,
        metadata: metadataSchema,
    }),
    z.object({ type: z.literal('accept'), recordingId, offset: count }),
    z.object({ type: z.literal('chunk'), recordingId, offset: count }),
    z.object({ type: z.literal('ack'), recordingId, offset: count }),
    z.object({ type: z.literal('complete'), recordingId, sha256: hex32Bytes }),
    z.object({ type: z.literal('update'), recordingId, revision: count, metadata: metadataSchema }),
    z.object({ type: z.literal('update_ack'), recordingId, revision: count }),
    // A result with any unknown recordingId is discarded, so its format is no reason to close the connection.
    z.object({ type: z.literal('result'), recordingId: z.string(), revision: count, ...resultContentSchema.shape }),
    z.object({ type: z.literal('result_ack'), recordingId: z.string(), revision: count }),
    z.object({ type: z.literal('verify'), recordingId }),
    z.object({ type: z.literal('verify_result'), recordingId, sha256: hex32Bytes.nullable() }),
    z.object({ type: z.literal('unpair') }),
    z.object({ type: z.literal('error'), code: z.string() }),
]);

export type MessageHeader = z.infer<typeof headerSchema>;
export type MessageType = MessageHeader['type'];
export type Header<Type extends MessageType> = Extract<MessageHeader, { type: Type }>;
/** A received message. Only a chunk has a non-empty body. */
export type Message<Type extends MessageType = MessageType> = Header<Type> & { body: Uint8Array };

export type RecordingMetadata = z.infer<typeof metadataSchema>;
export type ResultContent = z.infer<typeof resultContentSchema>;
export type SpeakerTurn = z.infer<typeof speakerTurnSchema>;

/** Narrows message to one of expectedTypes, or throws ProtocolError. */
export function requireMessageType<Type extends MessageType>(message: Message, ...expectedTypes: Type[]): Message<Type> {
    if (!expectedTypes.some(type => type === message.type)) {
        throw new ProtocolError(`Message type ${message.type} does not match expectedTypes ${expectedTypes.join(', ')}`);
    }
    return message as Message<Type>;
}
