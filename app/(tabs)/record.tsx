export { RecordScreen as default } from '~/features/capture/record-screen';
