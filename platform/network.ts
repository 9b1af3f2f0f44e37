import type { Unsubscribe } from './unsubscribe';

export interface HttpRequest {
    url: string;
    method: 'GET' | 'HEAD';
    headers: Record<string, string>;
    /** Aborting closes the connection and rejects a pending sendRequest or readChunk. */
    signal: AbortSignal;
}

export interface HttpResponse {
    status: number;
    /** Header names are lowercase. */
    headers: Record<string, string>;
    /** Resolves to null at the end of the body. */
    readChunk(): Promise<Uint8Array | null>;
}

export interface HttpClient {
    /** Follows redirects and resolves when the headers arrive. */
    sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

export interface SocketAddress {
    /** An IPv4 address in dotted notation. */
    host: string;
    port: number;
}

export interface TcpConnection {
    /** Resolves when the system has accepted the bytes, and rejects on a closed connection. Writes keep their call order. */
    writeBytes(bytes: Uint8Array): Promise<void>;
    /** Resolves to null once the connection has closed or failed. */
    readBytes(): Promise<Uint8Array | null>;
    /** Can drop writes that have not resolved. Safe to call repeatedly. */
    close(): void;
}

export interface TcpClient {
    /** The address policy. A phone allows private and link-local addresses. */
    isHostAllowed(host: string): boolean;
    /** Rejects when the host is not allowed. */
    openConnection(address: SocketAddress, timeoutMs: number): Promise<TcpConnection>;
}

/** An untrusted mDNS record of the type _keepsaid._tcp. */
export interface DiscoveredService {
    instanceName: string;
    /** IPv4 addresses. */
    hosts: string[];
    port: number;
    txt: Record<string, string>;
}

export interface ServiceDiscovery {
    /** Shows the system's local network prompt on the first call. Resolves to whether access is granted. */
    requestPermission(): Promise<boolean>;
    /** Scans until unsubscribed. The listener receives the complete list after each change. */
    scanServices(listener: (services: DiscoveredService[]) => void): Unsubscribe;
}

export type ConnectionType = 'wifi' | 'cellular' | 'none';

/** Describes the default route only: a hotspot, or Wi-Fi without internet access, can report 'cellular'. */
export interface NetworkMonitor {
    getConnectionType(): Promise<ConnectionType>;
    subscribeToConnectionType(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}
