export { RecordingDetailScreen as default } from '~/features/recording-detail/recording-detail-screen';
