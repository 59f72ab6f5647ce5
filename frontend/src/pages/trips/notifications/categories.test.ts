import { categoryOf } from './categories';

it('gives a neutral look to a kind that is newer than the app', () => {
  expect(categoryOf('tip_received')).toEqual(['support', 'info']);
});
