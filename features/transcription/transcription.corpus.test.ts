import { joinClips, readConversations, selectLibriSpeechClips } from '~/dev/corpus/speech-corpus';
import { computeCoveragePercent, computeWordErrorPercent } from '~/dev/corpus/speech-metrics';
import { joinSegmentTexts, recognizeContinuously, transcribeSamples } from '~/dev/corpus/transcribe-samples';
import { createTestApp } from '~/dev/testing/create-test-app';

jest.setTimeout(600_000);

test('has a word error rate at most 2 points above pocketsphinx_continuous on joined LibriSpeech clips', async () => {
    const app = await createTestApp({ recognizerKind: 'pocketsphinx' });
    const { samples, referenceText } = joinClips(selectLibriSpeechClips(120_000));
    const [baselineText, { segments }] = await Promise.all([recognizeContinuously(app.platform, samples), transcribeSamples(app, samples)]);
    const baselinePercent = computeWordErrorPercent(referenceText, baselineText);
    expect(baselinePercent).toBeLessThan(50);
    expect(computeWordErrorPercent(referenceText, joinSegmentTexts(segments))).toBeLessThanOrEqual(baselinePercent + 2);
});

test('recognizes nearly the same words in speech attenuated by 30 dB', async () => {
    const app = await createTestApp({ recognizerKind: 'pocketsphinx' });
    const { samples } = joinClips(selectLibriSpeechClips(10_000));
    const transcribeText = async gain =>
        joinSegmentTexts(
            (
                await transcribeSamples(
                    app,
                    samples.map(sample => sample * gain),
                )
            ).segments,
        );
    expect(computeWordErrorPercent(await transcribeText(1), await transcribeText(1 / 31.6))).toBeLessThanOrEqual(20);
});

test('passes at least 99% of the reference speech in conversations to the recognizer', async () => {
    const app = await createTestApp();
    app.platform.systemRecognizer.defaultResponse = { text: 'word', words: [] };
    const results = [];
    for (const { samples, turns } of readConversations()) results.push({ turns, ...(await transcribeSamples(app, samples)) });
    expect(computeCoveragePercent(results)).toBeGreaterThanOrEqual(99);
});
