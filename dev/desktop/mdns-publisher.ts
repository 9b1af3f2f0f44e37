import { Bonjour, type Service } from 'bonjour-service';
import { randomBytes } from 'node:crypto';
import type { DiscoveredService } from '~/platform/network';
import type { ReadonlyObservable } from '~/utils/observable-value';

/** Publishes the advertisements as _keepsaid._tcp on every interface. The returned function withdraws them. */
export function publishAdvertisements(advertisements: ReadonlyObservable<DiscoveredService[]>): () => Promise<void> {
    const bonjour = new Bonjour();
    // The library's default is the computer's host name, which can identify its owner.
    const host = `${randomBytes(8).toString('hex')}.local`;
    const publishedServices = new Map<string, Service>();

    function publishServices(services: DiscoveredService[]): void {
        for (const [instanceName, publishedService] of publishedServices) {
            if (services.some(service => service.instanceName === instanceName)) continue;
            publishedService.stop?.();
            publishedServices.delete(instanceName);
        }
        for (const { instanceName, port, txt } of services.filter(service => !publishedServices.has(service.instanceName))) {
            publishedServices.set(
                instanceName,
                bonjour.publish({ type: 'keepsaid', name: instanceName, host, port, txt, disableIPv6: true }),
            );
        }
    }

    publishServices(advertisements.getValue());
    const unsubscribe = advertisements.subscribe(publishServices);
    return () => {
        unsubscribe();
        return new Promise(resolve => bonjour.unpublishAll(() => bonjour.destroy(resolve)));
    };
}
