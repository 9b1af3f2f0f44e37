import type TcpSocket from 'react-native-tcp-socket';
import { isPrivateAddress } from '~/protocol/address';
import type { TcpClient, TcpConnection } from '../network';
import type { OperatingSystem } from './operating-system';
import { PhoneTcpConnection, type EncodeBase64, type Socket } from './tcp-connection';

interface Dependencies {
    tcpSocket: Pick<typeof TcpSocket, 'Socket'>;
    encodeBase64: EncodeBase64;
    operatingSystem: OperatingSystem;
}

export function createTcpClient({ tcpSocket, encodeBase64, operatingSystem }: Dependencies): TcpClient {
    function connectSocket(options: Parameters<Socket['connect']>[0]): Promise<TcpConnection> {
        return new Promise((resolve, reject) => {
            const socket = new tcpSocket.Socket();
            // The library destroys the socket before it emits an error.
            socket.once('error', reject);
            socket.once('close', () => reject(new Error('The socket closed before it connected')));
            socket.connect(options, () => resolve(new PhoneTcpConnection(socket, encodeBase64)));
        });
    }

    return {
        isHostAllowed: isPrivateAddress,
        async openConnection({ host, port }, timeoutMs) {
            if (!isPrivateAddress(host)) throw new Error(`host ${host} is not a private or link-local address`);
            const options = { host, port, connectTimeout: timeoutMs };
            if (operatingSystem === 'ios') return connectSocket(options);
            // Android's default route avoids Wi-Fi without internet access, and the 'wifi' interface fails when the phone is the hotspot.
            return connectSocket({ ...options, interface: 'wifi' }).catch(() => connectSocket(options));
        },
    };
}
