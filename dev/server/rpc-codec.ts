import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';
import { StorageFullError } from '~/platform/file-storage';
import { RecognitionError } from '~/platform/speech-recognizer';

function decodeError(bytes: Uint8Array): Error {
    const fields = decode(bytes) as Error;
    if (fields.name === 'StorageFullError') return new StorageFullError(fields.message);
    if (fields.name !== 'RecognitionError') return Object.assign(new Error(), fields);
    const { code, message, partialResult } = fields as RecognitionError;
    return new RecognitionError(code, message, partialResult);
}

const extensionCodec = new ExtensionCodec();
// The app distinguishes errors by class, so the class must survive the transfer.
extensionCodec.register({
    type: 0,
    encode: value => (value instanceof Error ? encode({ ...value, name: value.name, message: value.message }) : null),
    decode: decodeError,
});

/** The birpc options of both ends. There is no timeout, because a socket read can stay pending indefinitely. */
export const RPC_OPTIONS = {
    serialize: (message: unknown): Uint8Array => encode(message, { extensionCodec, ignoreUndefined: true }),
    deserialize: (bytes: ArrayBuffer | Uint8Array): unknown => decode(bytes, { extensionCodec }),
    timeout: -1,
};
