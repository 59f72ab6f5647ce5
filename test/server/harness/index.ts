export * from '../../places';
export * from './carpool';
export * from './money';
export * from './other-server';
export * from './people';
export * from './server';
export * from './taxi';
export * from './verification';
