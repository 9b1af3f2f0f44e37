import type { CoreServices } from '~/features/core-services';

export function getNoticeMessages({ notices }: Pick<CoreServices, 'notices'>): string[] {
    return notices.pendingNotices.getValue().map(notice => notice.message);
}
