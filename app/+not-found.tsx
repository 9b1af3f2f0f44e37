export { UnknownRouteScreen as default } from '~/bootstrap/error-screens';
