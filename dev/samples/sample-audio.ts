import type { RecognizedWord } from '~/platform/speech-recognizer';
import sampleIndex from './audio/index.json';

/** Times are relative to the start of the sample file. */
export interface SampleLine {
    /** S1 for the first voice of the file, S2 for the second, and so on. */
    speakerKey: string;
    text: string;
    startMs: number;
    endMs: number;
    words: RecognizedWord[];
    /** RMS amplitude in thousandths of full scale, at every LINE_ENVELOPE_STEP_MS from startMs. */
    envelope: number[];
}

export interface SampleAudio {
    /** A file in dev/samples/audio. */
    fileName: string;
    durationMs: number;
    lines: SampleLine[];
}

export const SAMPLES: Record<keyof typeof sampleIndex, SampleAudio> = sampleIndex;

/** Two voices, in ADTS at 44.1 kHz. The lines at index 0 and 4 contain the name "Jon". */
export const SAMPLE_CONVERSATION = SAMPLES.conversation;
