import type { CoreServices } from '~/features/core-services';
import type { SocketAddress } from '~/platform/network';
import { initiateChannel } from '~/protocol/handshake';
import { computeDeviceId } from '~/protocol/keys';
import { CONNECT_TIMEOUT_MS } from '~/protocol/limits';
import type { SecureChannel } from '~/protocol/secure-channel';
import type { NativeQueueLease } from './native-queue-lease';
import type { SyncIdentity } from './sync-identity';

export interface ChannelDependencies {
    core: CoreServices;
    identity: SyncIdentity;
    lease: NativeQueueLease;
}

export interface DesktopChannel {
    channel: SecureChannel;
    /** Derived from the key that the handshake authenticated. */
    deviceId: string;
    address: SocketAddress;
}

/** Connects and runs the handshake. Call it while holding the lease. */
export async function openChannel(
    { core, identity, lease }: ChannelDependencies,
    address: SocketAddress,
    isDeviceAccepted: (deviceId: string) => boolean,
): Promise<DesktopChannel> {
    const { tcp, crypto, clock } = core.platform;
    const keyPair = await identity.getKeyPair();
    const socket = await tcp.openConnection(address, CONNECT_TIMEOUT_MS);
    const channel = await initiateChannel(
        { socket, crypto, clock, keyPair, schedulePing: sendPing => lease.runWithLease(sendPing) },
        publicKey => isDeviceAccepted(computeDeviceId(crypto, publicKey)),
    );
    return { channel, deviceId: computeDeviceId(crypto, channel.remotePublicKey), address };
}
