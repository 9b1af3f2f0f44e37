export { EngineScreen as default } from '~/features/settings/engine-screen';
