import { sortBy } from 'es-toolkit';
import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import type { RecognizedWord } from '~/platform/speech-recognizer';
import { computeEnergyEnvelope, LINE_ENVELOPE_STEP_MS } from '../samples/energy-envelope';
import { SAMPLES, type SampleLine } from '../samples/sample-audio';

const SEARCH_STEP_MS = 10;
const STRIDE = LINE_ENVELOPE_STEP_MS / SEARCH_STEP_MS;
const MIN_OVERLAP_COUNT = 500 / LINE_ENVELOPE_STEP_MS;
const MIN_CORRELATION = 0.9;
/** A bound on Fisher's z statistic, so that a shorter overlap needs a higher correlation. */
const MIN_SCORE = 15;

const SAMPLE_LINES = Object.values(SAMPLES).flatMap(sample => sample.lines);

/** Times are relative to the searched audio, and lie outside it for a truncated line. */
interface LineMatch {
    line: SampleLine;
    startMs: number;
    endMs: number;
    score: number;
}

/** Scores the Pearson correlation of the overlap when lineEnvelope starts at offset in envelope. */
function scoreAlignment(lineEnvelope: number[], envelope: number[], offset: number): number {
    let [count, sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0, 0];
    for (let lineIndex = 0, index = offset; lineIndex < lineEnvelope.length && index < envelope.length; lineIndex++, index += STRIDE) {
        if (index < 0) continue;
        const x = lineEnvelope[lineIndex];
        const y = envelope[index];
        count++;
        sumX += x;
        sumY += y;
        sumXX += x * x;
        sumYY += y * y;
        sumXY += x * y;
    }
    const varianceProduct = (count * sumXX - sumX * sumX) * (count * sumYY - sumY * sumY);
    // A constant envelope, such as that of silence or a tone, leaves only rounding error in varianceProduct.
    if (count < MIN_OVERLAP_COUNT || varianceProduct < 1) return 0;
    const correlation = (count * sumXY - sumX * sumY) / varianceProduct ** 0.5;
    return correlation < MIN_CORRELATION ? 0 : Math.atanh(Math.min(correlation, 1)) * Math.sqrt(count);
}

function findCandidates(line: SampleLine, envelope: number[]): LineMatch[] {
    const candidates: LineMatch[] = [];
    for (let offset = -line.envelope.length * STRIDE; offset < envelope.length; offset++) {
        const score = scoreAlignment(line.envelope, envelope, offset);
        const startMs = offset * SEARCH_STEP_MS;
        if (score >= MIN_SCORE) candidates.push({ line, startMs, endMs: startMs + line.endMs - line.startMs, score });
    }
    return candidates;
}

function selectBestMatches(candidates: LineMatch[]): LineMatch[] {
    const matches: LineMatch[] = [];
    for (const candidate of sortBy(candidates, [({ score }) => -score])) {
        if (matches.every(match => candidate.endMs <= match.startMs || candidate.startMs >= match.endMs)) matches.push(candidate);
    }
    return sortBy(matches, ['startMs']);
}

/** Finds sample lines in 16 kHz audio by their energy envelopes, and returns each word whose midpoint is inside the audio. */
export function findSampleWords(samples: Float32Array): RecognizedWord[] {
    const durationMs = Math.floor(samples.length / SAMPLES_PER_MS);
    const envelope = computeEnergyEnvelope(samples, SEARCH_STEP_MS);
    return selectBestMatches(SAMPLE_LINES.flatMap(line => findCandidates(line, envelope)))
        .flatMap(({ line, startMs }) => {
            const shiftMs = startMs - line.startMs;
            return line.words.map(word => ({ ...word, startMs: word.startMs + shiftMs, endMs: word.endMs + shiftMs }));
        })
        .filter(word => {
            const midpointMs = (word.startMs + word.endMs) / 2;
            return midpointMs >= 0 && midpointMs < durationMs;
        })
        .map(word => ({ ...word, startMs: Math.max(0, word.startMs), endMs: Math.min(durationMs, word.endMs) }));
}
