import { AppDriver } from './support/app-driver';
import { test as baseTest, expect } from './support/fixtures';
import { PrivacyMonitor } from './support/privacy-monitor';

// These tests cause violations, so they replace the app fixture, which fails on a violation.
const test = baseTest.extend<{ monitor: PrivacyMonitor }>({
    app: ({ page, server }, provideFixture) => provideFixture(new AppDriver(page, server)),
    monitor: ({ page, server }, provideFixture) => provideFixture(new PrivacyMonitor(page, server)),
});

test('reports a browser request, an HTTP request and a socket to another local server', async ({ app, server, monitor }) => {
    const { origin, hostname: host, port } = new URL(server.desktopPageUrl);
    await app.launch();

    await app.evaluate(
        async ({ platform }, target) => {
            await Promise.allSettled([
                fetch(`${target.origin}/from-browser`),
                platform.http.sendRequest({
                    url: `${target.origin}/from-app`,
                    method: 'HEAD',
                    headers: {},
                    signal: new AbortController().signal,
                }),
                platform.tcp.openConnection(target.address, 1000),
            ]);
        },
        { origin, address: { host, port: Number(port) } },
    );

    expect(monitor.listUnexpectedUrls()).toEqual([`${origin}/from-browser`, `${origin}/from-app`, `tcp://${host}:${port}`]);
});

test('reports a title, a segment and a key in the console', async ({ app, monitor }) => {
    const texts = { title: 'Source interview', segment: 'This is off the record.', key: 'ab'.repeat(32) };
    await app.launch();
    await app.addRecording({ title: texts.title, segments: ['Good morning.', texts.segment] });
    await app.evaluate(({ platform }, key) => platform.secrets.writeSecret('privateKey', key), texts.key);

    await app.evaluate((_controls, pageTexts) => console.log({ details: pageTexts }), texts);

    expect(new Set(await monitor.listLoggedPrivateTexts())).toEqual(new Set(Object.values(texts)));
});
