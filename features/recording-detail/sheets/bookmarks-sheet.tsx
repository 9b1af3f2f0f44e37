import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '~/components/ui/button';
import { Divider } from '~/components/ui/card';
import { useConfirmation } from '~/components/ui/confirmation';
import { EmptyState } from '~/components/ui/empty-state';
import { Icon } from '~/components/ui/icon';
import { IconButton } from '~/components/ui/icon-button';
import { Sheet } from '~/components/ui/sheet';
import { Text } from '~/components/ui/text';
import { TextPromptSheet } from '~/components/ui/text-prompt-sheet';
import type { Bookmark } from '~/data/tables/bookmarks';
import { bookmarkRemoved, bookmarkSaved, selectBookmarks } from '~/store/bookmarks-slice';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { formatTimecode } from '~/utils/time-format';
import { useAddBookmark } from '../hooks/use-add-bookmark';
import { getSpokenExcerpt } from '../transcript/excerpts';
import type { DetailSheetProps } from './sheet-request';

const MAX_COMMENT_LENGTH = 1000;

interface BookmarkRowProps {
    bookmark: Bookmark;
    excerpt: string;
    hasAudio: boolean;
    onPlay(): void;
    onComment(): void;
}

function BookmarkRow({ bookmark, excerpt, hasAudio, onPlay, onComment }: BookmarkRowProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const confirmAction = useConfirmation();
    const time = formatTimecode(bookmark.offsetMs);

    async function deleteBookmark(): Promise<void> {
        const request = { title: t('marks.deleteTitle', { time }), confirmLabel: t('actions.delete'), isDestructive: true };
        if (await confirmAction(request)) dispatch(bookmarkRemoved(bookmark));
    }

    return (
        <View testID="bookmark-row" className="-me-2 flex-row items-start">
            <Pressable role="button" disabled={!hasAudio} className="min-h-11 flex-1 gap-0.5 py-3 active:opacity-60" onPress={onPlay}>
                <View className="flex-row items-center gap-1.5">
                    <Icon icon={BookmarkIcon} size={13} color="bookmark" isFilled />
                    <Text variant="caption" weight="semibold" isTabular>
                        {time}
                    </Text>
                </View>
                {bookmark.comment !== '' && <Text weight="medium">{bookmark.comment}</Text>}
                {excerpt !== '' && <Text color="text-secondary">{excerpt}</Text>}
            </Pressable>
            <IconButton icon={MessageSquareText} iconSize={18} variant="plain" label={t('marks.comment')} onPress={onComment} />
            <IconButton icon={Trash} iconSize={18} variant="plain" label={t('marks.delete')} onPress={deleteBookmark} />
        </View>
    );
}

export function BookmarksSheet({ recording, segments, hasAudio, onPlayFrom, onClose }: DetailSheetProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const bookmarks = useAppSelector(state => selectBookmarks(state, recording.id));
    const addBookmark = useAddBookmark(recording.id);
    const [commentedBookmark, setCommentedBookmark] = useState<Bookmark | null>(null);

    function playBookmark({ offsetMs }: Bookmark): void {
        onClose();
        onPlayFrom(offsetMs);
    }

    if (commentedBookmark) {
        return (
            <TextPromptSheet
                isOpen
                onClose={() => setCommentedBookmark(null)}
                title={t('marks.markAt', { time: formatTimecode(commentedBookmark.offsetMs) })}
                label={t('marks.comment')}
                initialValue={commentedBookmark.comment}
                isEmptyAllowed
                inputProps={{ maxLength: MAX_COMMENT_LENGTH }}
                onSubmit={comment => dispatch(bookmarkSaved({ ...commentedBookmark, comment }))}
            />
        );
    }

    const addButton = hasAudio && <Button variant="tinted" size="small" icon={BookmarkPlus} label={t('marks.add')} onPress={addBookmark} />;
    return (
        <Sheet isOpen onClose={onClose} title={t('marks.title')} titleAccessory={addButton}>
            <View>
                {bookmarks.length === 0 && (
                    <EmptyState icon={BookmarkIcon} tone="warning" title={t('marks.emptyTitle')} message={t('marks.emptyMessage')} />
                )}
                {bookmarks.map((bookmark, index) => (
                    <View key={bookmark.id}>
                        {index > 0 && <Divider />}
                        <BookmarkRow
                            bookmark={bookmark}
                            excerpt={getSpokenExcerpt(segments, bookmark.offsetMs)}
                            hasAudio={hasAudio}
                            onPlay={() => playBookmark(bookmark)}
                            onComment={() => setCommentedBookmark(bookmark)}
                        />
                    </View>
                ))}
            </View>
        </Sheet>
    );
}
