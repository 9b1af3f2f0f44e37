import { omit } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '~/components/ui/icon-button';
import { ListRow, RadioRow } from '~/components/ui/list-row';
import { Sheet } from '~/components/ui/sheet';
import { TextPromptSheet } from '~/components/ui/text-prompt-sheet';
import type { Recording } from '~/data/tables/recordings';
import type { Segment } from '~/data/tables/segments';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useAppDispatch } from '~/store/hooks';
import { recordingUpdated } from '~/store/recordings-slice';
import { SpeakerDot } from '../components/speaker-dot';
import { createSpeakerKey, listSpeakerKeys } from '../editing/speakers';
import { assignSpeaker } from '../editing/transcript-edits';
import { useEditTranscript } from '../hooks/use-edit-transcript';
import type { DetailSheetProps } from './sheet-request';

const MAX_SPEAKER_NAME_LENGTH = 80;

function RenameSpeakerSheet({ recording, speakerKey, onClose }: { recording: Recording; speakerKey: string; onClose(): void }): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { formatSpeakerName } = useFormatters();

    /** An empty name restores the numbered label. */
    function saveName(name: string): void {
        const speakerNames = name === '' ? omit(recording.speakerNames, [speakerKey]) : { ...recording.speakerNames, [speakerKey]: name };
        dispatch(recordingUpdated({ id: recording.id, changes: { speakerNames } }));
    }

    return (
        <TextPromptSheet
            isOpen
            onClose={onClose}
            title={t('speakers.rename', { name: formatSpeakerName(speakerKey, recording.speakerNames) })}
            label={t('speakers.name')}
            initialValue={recording.speakerNames[speakerKey]}
            isEmptyAllowed
            inputProps={{ autoCapitalize: 'words', maxLength: MAX_SPEAKER_NAME_LENGTH, placeholder: formatSpeakerName(speakerKey, {}) }}
            onSubmit={saveName}
        />
    );
}

/** Lists the speakers for renaming. With a segment, a tap on a speaker assigns the segment to that speaker. */
export function SpeakersSheet({ recording, segments, segment, onClose }: DetailSheetProps & { segment?: Segment }): ReactNode {
    const { t } = useTranslation();
    const { formatSpeakerName } = useFormatters();
    const editTranscript = useEditTranscript(recording.id);
    const [renamedKey, setRenamedKey] = useState<string | null>(null);
    const speakerKeys = listSpeakerKeys(segments, recording.speakerNames);

    function selectSpeaker(selectedSegment: Segment, speakerKey: string): void {
        onClose();
        editTranscript(current => assignSpeaker(current, selectedSegment, speakerKey));
    }

    function renderSpeaker(speakerKey: string): ReactNode {
        const name = formatSpeakerName(speakerKey, recording.speakerNames);
        return (
            <View key={speakerKey} className="flex-row items-center gap-4 ps-1">
                <SpeakerDot speakerKey={speakerKey} size={12} />
                <View className="flex-1">
                    {segment ? (
                        <RadioRow
                            title={name}
                            isSelected={speakerKey === segment.speakerKey}
                            onPress={() => selectSpeaker(segment, speakerKey)}
                        />
                    ) : (
                        <ListRow title={name} onPress={() => setRenamedKey(speakerKey)} />
                    )}
                </View>
                <IconButton
                    icon={Pencil}
                    size={36}
                    iconSize={16}
                    variant="muted"
                    label={t('speakers.rename', { name })}
                    onPress={() => setRenamedKey(speakerKey)}
                />
            </View>
        );
    }

    if (renamedKey !== null)
        return <RenameSpeakerSheet recording={recording} speakerKey={renamedKey} onClose={() => setRenamedKey(null)} />;
    return (
        <Sheet isOpen onClose={onClose} title={t(segment ? 'speakers.assign' : 'speakers.title')}>
            <View>
                {speakerKeys.map(renderSpeaker)}
                {segment && (
                    <ListRow
                        icon={UserRoundPlus}
                        color="info"
                        title={t('speakers.add')}
                        onPress={() => selectSpeaker(segment, createSpeakerKey(speakerKeys))}
                    />
                )}
            </View>
        </Sheet>
    );
}
