import * as v from 'valibot';
import { countSchema, hex32BytesSchema, nonEmptyStringSchema, timeMsSchema, uuidSchema } from '~/utils/schemas';
import { sanitizeDeviceName } from './device-name';
import { ProtocolError } from './errors';

const name = v.pipe(v.string(), v.transform(sanitizeDeviceName));
const recordingId = uuidSchema;

/** The protocol does not fix the fields of a segment or bookmark. These are the ones that the desktop stand-in displays. */
const segmentSchema = v.looseObject({
    startMs: v.nullish(timeMsSchema),
    speaker: v.nullish(v.string()),
    speakerKey: v.nullish(v.string()),
    text: v.string(),
});

const metadataSchema = v.object({
    title: v.string(),
    /** Epoch milliseconds, or a date string from another implementation. */
    createdAt: v.union([v.number(), v.string()]),
    durationMs: timeMsSchema,
    language: v.nullable(v.string()),
    segments: v.nullable(v.array(segmentSchema), []),
    bookmarks: v.nullable(v.array(v.unknown()), []),
});

const speakerTurnSchema = v.object({ startMs: timeMsSchema, endMs: timeMsSchema, speakerKey: nonEmptyStringSchema });

const resultContentSchema = v.object({
    summary: v.nullable(v.string(), ''),
    actionItems: v.nullable(v.array(v.string()), []),
    speakers: v.nullable(v.record(v.string(), v.string()), {}),
    speakerTurns: v.nullish(v.array(speakerTurnSchema)),
});

/** Unknown fields are dropped. Null is read as an empty collection, which is how some JSON libraries write one. */
export const headerSchema = v.variant('type', [
    v.object({ type: v.literal('ping') }),
    v.object({ type: v.literal('pair_commit'), name, commitment: hex32BytesSchema }),
    v.object({ type: v.literal('pair_nonce'), name, desktopNonce: hex32BytesSchema }),
    v.object({ type: v.literal('pair_reveal'), phoneNonce: hex32BytesSchema }),
    v.object({ type: v.literal('pair_confirm') }),
    v.object({ type: v.literal('pair_decline') }),
    v.object({ type: v.literal('hello'), name, features: v.nullable(v.array(v.string()), []) }),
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
