import type { FileStorage } from '~/platform/file-storage';
import type { RecognitionRequest, RecognizedWord } from '~/platform/speech-recognizer';
import { FakeSystemRecognizer } from './fake-system-recognizer';
import { decodeWav } from './pcm-audio';
import { findSampleWords } from './sample-matching';

/** Recognizes the lines of dev/samples and no other audio. Needs no speech engine. */
export class ScriptedRecognizer extends FakeSystemRecognizer {
    constructor(private readonly files: FileStorage) {
        super();
    }

    protected async recognizeWords({ wavPath }: RecognitionRequest): Promise<RecognizedWord[]> {
        const fileInfo = await this.files.getFileInfo(wavPath);
        if (!fileInfo) throw new Error('The file does not exist');
        const { channelData } = decodeWav(await this.files.readBytes(wavPath, 0, fileInfo.sizeBytes));
        return findSampleWords(channelData[0]);
    }
}
