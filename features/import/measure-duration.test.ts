import { createSilence } from '~/dev/testing/synthetic-audio';
import { AudioDecodeError } from '~/platform/audio-decoder';
import { measureDurationMs } from './measure-duration';

function createDecoder({ declaredMs, playableMs, finalError = null }) {
    return {
        decodedMs: 0,
        readDurationMs: async () => declaredMs,
        async decodeFile({ startMs, onBlock }) {
            const blockMs = Math.max(0, playableMs - startMs);
            this.decodedMs += blockMs;
            if (blockMs > 0) await onBlock(createSilence(blockMs));
            if (finalError) throw finalError;
        },
    };
}

test('decodes only the last 10 s of a file whose declared duration is correct', async () => {
    const decoder = createDecoder({ declaredMs: 7_200_000, playableMs: 7_200_000 });

    expect(await measureDurationMs(decoder, 'audio')).toBe(7_200_000);
    expect(decoder.decodedMs).toBe(10_000);
});

test.each([143_165_000, 34_000, 20_000, null])('measures 30 s of audio that declares a duration of %p ms', async declaredMs => {
    expect(await measureDurationMs(createDecoder({ declaredMs, playableMs: 30_000 }), 'audio')).toBe(30_000);
});

test('measures the audio before a decoder error', async () => {
    const finalError = new AudioDecodeError('decode-failed', 'Unexpected end of file');

    expect(await measureDurationMs(createDecoder({ declaredMs: 60_000, playableMs: 12_000, finalError }), 'audio')).toBe(12_000);
});

test('rejects a file that declares a duration and has no sample', async () => {
    await expect(measureDurationMs(createDecoder({ declaredMs: 60_000, playableMs: 0 }), 'audio')).rejects.toThrow(AudioDecodeError);
});
