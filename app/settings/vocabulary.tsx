export { VocabularyScreen as default } from '~/features/settings/vocabulary-screen';
