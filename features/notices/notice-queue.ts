import { ObservableValue } from '~/utils/observable-value';

/** A short translated message for the snackbar. */
export interface Notice {
    message: string;
    action?: { label: string; onPress(): void };
}

export class NoticeQueue {
    /** The first notice is the visible one. */
    readonly pendingNotices = new ObservableValue<Notice[]>([]);

    /** Replaces a pending notice that has the same message. */
    showNotice(notice: Notice): void {
        this.pendingNotices.setValue([...this.pendingNotices.getValue().filter(({ message }) => message !== notice.message), notice]);
    }

    dismissNotice(notice: Notice): void {
        this.pendingNotices.setValue(this.pendingNotices.getValue().filter(pendingNotice => pendingNotice !== notice));
    }
}
