export * from '../../places';
export * from './people';
export * from './server';
