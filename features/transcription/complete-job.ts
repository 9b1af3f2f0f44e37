import { omit } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { splitSegment } from '~/data/segment-operations';
import type { Interruption, Recording } from '~/data/tables/recordings';
import { DEFAULT_SPEAKER_KEY, type Segment } from '~/data/tables/segments';
import type { TranscriptionJob } from '~/data/tables/transcription-jobs';
import { selectDesktopResults } from '~/store/desktop-results-slice';
import { transcriptionJobRemoved } from '~/store/transcription-jobs-slice';
import type { CoreServices } from '../core-services';
import type { EngineChoice } from '../models/engine-selection';
import { createStateAction, requireRecording } from './job-state';
import { getSplitIndexBeforeWord } from './pipeline/phrase';

/**
 * Every new segment has DEFAULT_SPEAKER_KEY, so the name of that key would attribute a whole conversation to one speaker.
 * It stays when the old transcript has no other speaker, or when a desktop result will assign the keys again.
 */
async function readRetainedSpeakerNames({ store, transcripts }: CoreServices, recordingId: string): Promise<Recording['speakerNames']> {
    const oldSegments = await transcripts.readSegments(recordingId);
    const hasOneSpeaker = oldSegments.every(segment => segment.speakerKey === DEFAULT_SPEAKER_KEY);
    const hasSpeakerTurns = selectDesktopResults(store.getState(), recordingId).some(result => result.speakerTurns.length > 0);
    const { speakerNames } = requireRecording(store, recordingId);
    return hasOneSpeaker || hasSpeakerTurns ? speakerNames : omit(speakerNames, [DEFAULT_SPEAKER_KEY]);
}

/** The audio has no pause at an interruption, although its two sides are separate utterances. A segment without word times stays whole. */
function splitAtInterruption(segments: Segment[], { offsetMs }: Interruption): Segment[] {
    return segments.flatMap(segment => {
        const wordIndex = segment.words.findIndex(word => word.startMs >= offsetMs);
        return wordIndex > 0 ? splitSegment(segment, getSplitIndexBeforeWord(segment, wordIndex), createUuid()) : segment;
    });
}

/** Sets the state 'done' and records the language and engine. A retranscription replaces the old transcript in the same transaction. */
export async function completeJob(core: CoreServices, job: TranscriptionJob, choice: EngineChoice): Promise<void> {
    const { store, transcripts } = core;
    const { recordingId, language } = job;
    const changes = {
        transcriptProgress: 100,
        language,
        engine: choice.engine,
        modelId: choice.engine === 'model' ? choice.model.id : null,
    };
    if (job.isRetranscription) {
        const speakerNames = await readRetainedSpeakerNames(core, recordingId);
        const doneAction = createStateAction(recordingId, 'done', { ...changes, speakerNames });
        await transcripts.publishDraft(recordingId, [transcriptionJobRemoved(job.id), doneAction]);
    } else {
        store.dispatch(transcriptionJobRemoved(job.id));
        store.dispatch(createStateAction(recordingId, 'done', changes));
    }
    // A live job cannot do this per window, because a recording gets its interruptions only at Stop.
    const { interruptions } = requireRecording(store, recordingId);
    if (interruptions.length > 0)
        await transcripts.updateSegments(recordingId, segments => interruptions.reduce(splitAtInterruption, segments));
}
