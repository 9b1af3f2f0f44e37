import { createTestPlatform } from '~/dev/testing/create-test-platform';
import { decodeSamples } from '~/dev/testing/synthetic-audio';

async function startRecording() {
    const platform = createTestPlatform();
    platform.clock.freeze();
    await platform.setAudioMode('recording');
    const partPath = await platform.recorder.preparePart();
    await platform.recorder.startPart();
    return { ...platform, partPath };
}

test('keeps writing frames in the background', async () => {
    const { lifecycle, clock, partContainer, partPath } = await startRecording();

    lifecycle.setForeground(false);
    clock.advance(60_000);

    expect((await partContainer.inspectPart(partPath))?.durationMs).toBeCloseTo(60_000, -2);
});

test('writes decodable digital silence while silenced', async () => {
    const { recorder, clock, decoder, partPath } = await startRecording();

    recorder.isSilenced = true;
    clock.advance(1500);

    expect(new Set(await decodeSamples(decoder, partPath))).toEqual(new Set([0]));
});

test('changes the format of the next part when a headset connects', async () => {
    const { recorder, clock, partContainer } = await startRecording();
    recorder.connectHeadset();
    clock.advance(1000);
    await recorder.stopPart();

    await recorder.preparePart();
    await recorder.startPart();
    clock.advance(1000);

    const [firstPart, secondPart] = await Promise.all(recorder.partPaths.map(path => partContainer.inspectPart(path)));
    expect(secondPart!.formatKey).not.toBe(firstPart!.formatKey);
});

test('requires stopPart after an error', async () => {
    const { recorder } = await startRecording();

    recorder.endPart('error');

    await expect(recorder.preparePart()).rejects.toThrow('requires stopPart');
});
