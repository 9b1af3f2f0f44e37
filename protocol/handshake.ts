import { equalBytes } from '@noble/ciphers/utils.js';
import type { CryptoProvider, KeyPair } from '~/platform/crypto-provider';
import type { TcpConnection } from '~/platform/network';
import { concatBytes } from '~/utils/bytes';
import { ProtocolError, VersionMismatchError } from './errors';
import { FrameConnection } from './frame-connection';
import { encodeFrames } from './frames';
import { createKeyPair } from './keys';
import { HANDSHAKE_TIMEOUT_MS, PROTOCOL_VERSION } from './limits';
import { runInitiatorHandshake, runResponderHandshake, type NoiseOptions, type NoiseSession } from './noise-xx';
import { SecureChannel, type ChannelOptions } from './secure-channel';

/** "KSD" in ASCII. */
const MAGIC_BYTES = Uint8Array.of(0x4b, 0x53, 0x44);
const PREAMBLE = concatBytes([MAGIC_BYTES, Uint8Array.of(PROTOCOL_VERSION)]);

interface HandshakeOptions extends ChannelOptions {
    socket: TcpConnection;
    crypto: CryptoProvider;
    keyPair: KeyPair;
}

async function exchangePreambles(connection: FrameConnection): Promise<void> {
    await connection.writeBytes(PREAMBLE);
    const preamble = await connection.reader.readBytes(PREAMBLE.length);
    if (!equalBytes(preamble.subarray(0, MAGIC_BYTES.length), MAGIC_BYTES)) throw new ProtocolError('Preamble does not start with KSD');
    const version = preamble[MAGIC_BYTES.length];
    if (version !== PROTOCOL_VERSION) throw new VersionMismatchError(`Peer version ${version} does not match version ${PROTOCOL_VERSION}`);
}

/** Closes the socket when the handshake fails. */
async function openChannel(
    options: HandshakeOptions,
    runHandshake: (options: NoiseOptions) => Promise<NoiseSession>,
): Promise<SecureChannel> {
    const { socket, clock, crypto, keyPair } = options;
    const connection = new FrameConnection(socket, clock);
    try {
        const session = await connection.runWithTimeout(HANDSHAKE_TIMEOUT_MS, async () => {
            await exchangePreambles(connection);
            return runHandshake({
                crypto,
                prologue: concatBytes([PREAMBLE, PREAMBLE]),
                staticKeyPair: keyPair,
                ephemeralKeyPair: createKeyPair(crypto),
                writeMessage: message => connection.writeBytes(encodeFrames([message])),
                readMessage: () => connection.reader.readFrame(),
            });
        });
        return new SecureChannel(connection, session, options);
    } catch (error) {
        socket.close();
        throw error;
    }
}

/** The phone's side. The phone's key is revealed only to a desktop whose key isKeyAccepted accepts. */
export function initiateChannel(options: HandshakeOptions, isKeyAccepted: (publicKey: Uint8Array) => boolean): Promise<SecureChannel> {
    return openChannel(options, noiseOptions => runInitiatorHandshake(noiseOptions, isKeyAccepted));
}

/** The desktop's side. */
export function acceptChannel(options: HandshakeOptions): Promise<SecureChannel> {
    return openChannel(options, runResponderHandshake);
}
