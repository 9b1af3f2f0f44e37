import { createNodePlatform, type NodePlatform, type NodePlatformOptions } from '../fakes/node/node-platform';
import { createTemporaryDirectory, registerCleanup } from './test-cleanup';

/** Creates the stand-ins without services. They are terminated after the current test. */
export function createTestPlatform(options: Partial<NodePlatformOptions> = {}): NodePlatform {
    const platform = createNodePlatform({ ...options, dataDirectory: options.dataDirectory ?? createTemporaryDirectory() });
    registerCleanup(platform.terminate);
    return platform;
}
