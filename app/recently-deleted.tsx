export { RecentlyDeletedScreen as default } from '~/features/library/recently-deleted-screen';
