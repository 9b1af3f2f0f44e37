import type { Clock } from '~/platform/clock';
import type { CryptoProvider, KeyPair } from '~/platform/crypto-provider';
import type { PhoneRegistry } from './phone-registry';
import type { RecordingArchive } from './recording-archive';
import type { TransferCondition } from './transfer-condition';

/** What all connections of one desktop share. */
export interface DesktopContext {
    readonly name: string;
    readonly clock: Clock;
    readonly crypto: CryptoProvider;
    readonly keyPair: KeyPair;
    readonly phones: PhoneRegistry;
    readonly archive: RecordingArchive;
    readonly partialDirectory: string;
    /** Simulated latency of ack and complete. It does not delay reading. */
    readonly ackDelayMs: number;
    transferCondition: TransferCondition;
}
