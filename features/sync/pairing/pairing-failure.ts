import { PeerError, VersionMismatchError } from '~/protocol/errors';
import { PairingDeclinedError } from '~/protocol/pairing-exchange';
import type { PairingFailure } from '~/store/sync-slice';
import { KeychainError } from '../connection/sync-identity';
import { UnpairedError } from '../sync-errors';

export function classifyPairingError(error: unknown, hasShownCode: boolean): PairingFailure {
    if (error instanceof PairingDeclinedError || error instanceof UnpairedError) return 'declined';
    if (error instanceof KeychainError) return 'keychain';
    if (error instanceof VersionMismatchError) return 'incompatible';
    if (hasShownCode) return 'disconnected';
    return error instanceof PeerError ? 'busy' : 'unreachable';
}
