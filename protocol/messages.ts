import * as v from 'valibot';
import { countSchema, hex32BytesSchema, nonEmptyStringSchema, timeMsSchema, uuidSchema } from '~/utils/schemas';
import { sanitizeDeviceName } from './device-name';
import { ProtocolError } from './errors';

const name = v.pipe(v.string(), v.transform(sanitizeDeviceName));
const recordingId = uuidSchema;

const segmentSchema = v.object({
    id: v.optional(v.string()),
    index: v.optional(countSchema),
    startMs: timeMsSchema,
    endMs: timeMsSchema,
    /** Null until the speaker has a name. */
    speaker: v.nullish(v.string()),
    speakerKey: v.optional(v.string()),
    text: v.string(),
    edited: v.optional(v.boolean()),
});

const bookmarkSchema = v.looseObject({ offsetMs: timeMsSchema, comment: v.optional(v.string()) });

const metadataSchema = v.object({
    title: v.string(),
    /** The phone sends epoch milliseconds. */
    createdAt: v.union([v.number(), v.pipe(v.string(), v.isoTimestamp())]),
    durationMs: timeMsSchema,
    language: v.string(),
    segments: v.array(segmentSchema),
    bookmarks: v.array(bookmarkSchema),
});

const speakerTurnSchema = v.object({ startMs: timeMsSchema, endMs: timeMsSchema, speakerKey: nonEmptyStringSchema });

const resultContentSchema = v.object({
    summary: v.string(),
    actionItems: v.array(v.string()),
    speakers: v.record(v.string(), v.string()),
    speakerTurns: v.optional(v.array(speakerTurnSchema)),
});

/** Unknown fields are dropped. */
export const headerSchema = v.variant('type', [
    v.object({ type: v.literal('ping') }),
    v.object({ type: v.literal('pair_commit'), name, commitment: hex32BytesSchema }),
    v.object({ type: v.literal('pair_nonce'), name, desktopNonce: hex32BytesSchema }),
    v.object({ type: v.literal('pair_reveal'), phoneNonce: hex32BytesSchema }),
    v.object({ type: v.literal('pair_confirm') }),
    v.object({ type: v.literal('pair_decline') }),
    v.object({ type: v.literal('hello'), name, features: v.array(v.string()) }),
    v.object({ type: v.literal('not_paired') }),
    v.object({
        type: v.literal('offer'),
        recordingId,
        totalBytes: countSchema,
        sha256: hex32BytesSchema,
        format: v.string(),
        revision: countSchema,
        metadata: metadataSchema,
    }),
    v.object({ type: v.literal('accept'), recordingId, offset: countSchema }),
    v.object({ type: v.literal('chunk'), recordingId, offset: countSchema }),
    v.object({ type: v.literal('ack'), recordingId, offset: countSchema }),
    v.object({ type: v.literal('complete'), recordingId, sha256: hex32BytesSchema }),
    v.object({ type: v.literal('update'), recordingId, revision: countSchema, metadata: metadataSchema }),
    v.object({ type: v.literal('update_ack'), recordingId, revision: countSchema }),
    // A result with any unknown recordingId is discarded, so its format is no reason to close the connection.
    v.object({ type: v.literal('result'), recordingId: v.string(), revision: countSchema, ...resultContentSchema.entries }),
    v.object({ type: v.literal('result_ack'), recordingId: v.string(), revision: countSchema }),
    v.object({ type: v.literal('verify'), recordingId }),
    v.object({ type: v.literal('verify_result'), recordingId, sha256: v.nullable(hex32BytesSchema) }),
    v.object({ type: v.literal('unpair') }),
    v.object({ type: v.literal('error'), code: v.string() }),
]);

export type MessageHeader = v.InferOutput<typeof headerSchema>;
export type MessageType = MessageHeader['type'];
export type Header<Type extends MessageType> = Extract<MessageHeader, { type: Type }>;
/** A received message. Only a chunk has a non-empty body. */
export type Message<Type extends MessageType = MessageType> = Header<Type> & { body: Uint8Array };

export type RecordingMetadata = v.InferOutput<typeof metadataSchema>;
export type ResultContent = v.InferOutput<typeof resultContentSchema>;
export type SpeakerTurn = v.InferOutput<typeof speakerTurnSchema>;

/** Narrows message to one of expectedTypes, or throws ProtocolError. */
export function requireMessageType<Type extends MessageType>(message: Message, ...expectedTypes: Type[]): Message<Type> {
    if (!expectedTypes.some(type => type === message.type)) {
        throw new ProtocolError(`Message type ${message.type} does not match expectedTypes ${expectedTypes.join(', ')}`);
    }
    return message as Message<Type>;
}
