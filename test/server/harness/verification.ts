import request from 'supertest';
import { server } from './server';

export * from '../../steps/staff';
export * from '../../steps/verification';

export function fetchPhoto(viewer: { token: string }, url: string | null) {
  return request(server.url).get(String(url)).auth(viewer.token, { type: 'bearer' });
}
