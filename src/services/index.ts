export type * from './billing';
export type * from './device';
export type * from './files';
export type * from './geolocation';
export type * from './incoming';
export type * from './map';
export { ServicesProvider, useServices, type Services } from './ServicesProvider';
