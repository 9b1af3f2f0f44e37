export { TabLayout as default } from '~/bootstrap/tab-layout';
