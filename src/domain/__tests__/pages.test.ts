import { flattenPages } from '../pages';

test('an item that moved onto the next page appears once', () => {
  const pages = [{ items: ['a', 'b'] }, { items: ['b', 'c'] }];

  expect(flattenPages(pages, (item) => item)).toEqual(['a', 'b', 'c']);
});
