import { connect } from 'node:net';
import type { SocketAddress } from '~/platform/network';
import { startLoopbackServer } from './scripted-peers';

interface RecordingProxy {
    address: SocketAddress;
    getPhoneBytes(): Buffer;
    getDesktopBytes(): Buffer;
}

/** Forwards connections to desktopAddress, and keeps the bytes that each side has sent. */
export async function startRecordingProxy(desktopAddress: SocketAddress): Promise<RecordingProxy> {
    const phoneBlocks: Buffer[] = [];
    const desktopBlocks: Buffer[] = [];
    const address = await startLoopbackServer(phoneSocket => {
        const desktopSocket = connect({ ...desktopAddress, noDelay: true }).on('error', () => phoneSocket.destroy());
        phoneSocket.on('close', () => desktopSocket.destroy());
        phoneSocket.on('data', block => phoneBlocks.push(block)).pipe(desktopSocket);
        desktopSocket.on('data', block => desktopBlocks.push(block)).pipe(phoneSocket);
    });
    return { address, getPhoneBytes: () => Buffer.concat(phoneBlocks), getDesktopBytes: () => Buffer.concat(desktopBlocks) };
}
