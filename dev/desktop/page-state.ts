import { orderBy, uniq } from 'es-toolkit';
import type { SocketAddress } from '~/platform/network';
import { formatAddress } from '~/protocol/address';
import type { Desktop } from './desktop';
import type { PairingPrompt } from './pairing-responder';
import type { AdmittedPhone } from './phone-registry';
import { formatTranscriptLines, type ArchivedRecording, type RecordingKey } from './recording-archive';
import type { TransferCondition } from './transfer-condition';

const PREVIEW_LINE_COUNT = 3;

export interface PhoneView extends AdmittedPhone {
    isConnected: boolean;
}

export interface RecordingView extends RecordingKey, Pick<ArchivedRecording, 'totalBytes' | 'result'> {
    title: string;
    createdAt: number;
    durationMs: number;
    previewLines: string[];
    speakerKeys: string[];
}

/** Everything that the page shows. */
export interface PageState {
    name: string;
    addresses: string[];
    prompt: PairingPrompt | null;
    isInviting: boolean;
    isPairingLimitReached: boolean;
    transferCondition: TransferCondition;
    phones: PhoneView[];
    recordings: RecordingView[];
}

function describeRecording({ phoneId, recordingId, totalBytes, result, metadata }: ArchivedRecording): RecordingView {
    return {
        phoneId,
        recordingId,
        totalBytes,
        result,
        title: metadata.title,
        createdAt: new Date(metadata.createdAt).getTime(),
        durationMs: metadata.durationMs,
        previewLines: formatTranscriptLines({ ...metadata, segments: metadata.segments.slice(0, PREVIEW_LINE_COUNT) }),
        speakerKeys: uniq(metadata.segments.flatMap(segment => segment.speakerKey ?? [])),
    };
}

export function getPageState(desktop: Desktop, addresses: SocketAddress[]): PageState {
    const { name, phones, archive, transferCondition } = desktop.context;
    return {
        name,
        addresses: addresses.map(formatAddress),
        prompt: desktop.pairing.getPrompt(),
        isInviting: desktop.advertiser.isInviting(),
        isPairingLimitReached: desktop.pairing.rateLimiter.isLimitReached(),
        transferCondition,
        phones: phones.listPhones().map(phone => ({ ...phone, isConnected: desktop.isPhoneConnected(phone.id) })),
        recordings: orderBy(archive.listRecordings().map(describeRecording), ['createdAt'], ['desc']),
    };
}
