export { SpokenLanguageScreen as default } from '~/features/settings/spoken-language-screen';
