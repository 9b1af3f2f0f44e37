export { AppLanguageScreen as default } from '~/features/interface-language/app-language-screen';
