import { Buffer } from 'node:buffer';
import * as nodeCrypto from 'node:crypto';
import type { CryptoProvider } from '~/platform/crypto-provider';
import { createOpenSslCryptoProvider } from '~/platform/openssl-crypto-provider';

export const nodeCryptoProvider: CryptoProvider = createOpenSslCryptoProvider(nodeCrypto, Buffer);
