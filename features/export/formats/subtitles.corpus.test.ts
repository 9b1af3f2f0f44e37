import { execFileSync } from 'node:child_process';
import { createTestApp } from '~/dev/testing/create-test-app';
import { getSharedPath } from '~/dev/testing/transfer-fixtures';

const SEGMENT_TEXTS = ['00:00:01,000 --> 00:00:02,000', 'Use <b>bold</b> &amp; more', 'First\n\n7\n\nlast', 'مرحبا 北京 🎙'];

/** Returns the start time and visible text of each cue, as ffmpeg converts them to ASS. Markup would become an ASS override. */
function parseWithFfmpeg(path) {
    const output = execFileSync('ffmpeg', ['-v', 'error', '-i', path, '-f', 'ass', '-'], { encoding: 'utf8' });
    const dialogues = [...output.matchAll(/^Dialogue: \d+,([^,]+),(?:[^,]*,){7}(.*)$/gm)];
    return dialogues.map(([, startTime, text]) => [startTime, text.replaceAll('\u2060', '')]);
}

test.each(['srt', 'vtt'])('ffmpeg reads arrows, tags and blank lines in %s as text', async format => {
    const app = await createTestApp();
    const { id } = await app.addRecording({ segments: SEGMENT_TEXTS });
    await app.exporter.shareTranscripts([id], format);

    expect(parseWithFfmpeg(getSharedPath(app))).toEqual([
        ['0:00:00.00', '00:00:01,000 --> 00:00:02,000'],
        ['0:00:05.00', 'Use <b>bold</b> &amp; more'],
        ['0:00:10.00', 'First 7 last'],
        ['0:00:15.00', 'مرحبا 北京 🎙'],
    ]);
});
