import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { TextColumn } from '~/components/layout/text-column';
import { Badge } from '~/components/ui/badge';
import { Button } from '~/components/ui/button';
import { HighlightedText } from '~/components/ui/highlighted-text';
import { Text } from '~/components/ui/text';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { DurationItem } from '~/features/library/components/metadata-item';
import { openRecording } from '~/features/library/open-recording';
import { formatTimecode } from '~/utils/time-format';
import type { SearchHit } from '../search-library';
import { createSnippet, findTermRanges } from '../search-terms';

interface SnippetRowProps {
    badge: ReactNode;
    text: string;
    terms: string[];
    onPress(): void;
}

function SnippetRow({ badge, text, terms, onPress }: SnippetRowProps): ReactNode {
    const snippet = createSnippet(text, terms);
    return (
        <Pressable role="button" onPress={onPress} className="min-h-11 flex-row flex-wrap items-start gap-x-2 py-1 active:opacity-60">
            {badge}
            <TextColumn minWidth={192}>
                <HighlightedText text={snippet} ranges={findTermRanges(snippet, terms)} />
            </TextColumn>
        </Pressable>
    );
}

interface SearchHitRowProps {
    hit: SearchHit;
    terms: string[];
    startOfToday: number;
    onShowMore(): void;
}

export function SearchHitRow({ hit, terms, startOfToday, onShowMore }: SearchHitRowProps): ReactNode {
    const { t } = useTranslation();
    const { formatShortDay, formatNumber } = useFormatters();
    const { recording, segments, segmentMatchCount, isNoteMatch } = hit;
    const hiddenCount = segmentMatchCount - segments.length;
    return (
        <View className="mx-5 border-b border-control pb-2">
            <Pressable role="button" onPress={() => openRecording(recording.id)} className="min-h-11 gap-0.5 pb-1 pt-3 active:opacity-60">
                <View className="flex-row items-center gap-3">
                    <HighlightedText
                        variant="row"
                        numberOfLines={2}
                        className="flex-1"
                        text={recording.title}
                        ranges={findTermRanges(recording.title, terms)}
                    />
                    <Text variant="caption" color="text-secondary">
                        {formatShortDay(recording.createdAt, startOfToday)}
                    </Text>
                </View>
                {segments.length === 0 && !isNoteMatch && <DurationItem durationMs={recording.durationMs} />}
            </Pressable>
            {isNoteMatch && (
                <SnippetRow
                    badge={<Badge icon={NotebookPen} label={t('search.note')} />}
                    text={recording.note}
                    terms={terms}
                    onPress={() => openRecording(recording.id)}
                />
            )}
            {segments.map(({ id, startMs, text }) => (
                <SnippetRow
                    key={id}
                    badge={<Badge tone="info" icon={Play} isIconFilled label={formatTimecode(startMs)} />}
                    text={text}
                    terms={terms}
                    onPress={() => openRecording(recording.id, startMs)}
                />
            ))}
            {hiddenCount > 0 && (
                <Button
                    variant="link"
                    size="small"
                    className="self-start"
                    label={t('search.showMore', { number: formatNumber(hiddenCount) })}
                    onPress={onShowMore}
                />
            )}
        </View>
    );
}
