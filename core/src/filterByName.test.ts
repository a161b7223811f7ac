import { expect, test } from 'vitest';

import { filterByName } from './filterByName.ts';

const buildItems = (...names) => names.map((name) => ({ name }));

test.each([
  ['zoe', 'Zoë Müller'],
  ['MULL', 'Zoë Müller'],
  ['soren', 'Søren'],
  ['lukasz', 'Łukasz'],
  ['rémi', 'Remi'],
])('the search text %s finds %s', (searchText, name) => {
  expect(filterByName(buildItems('Ada', name), searchText)).toEqual(buildItems(name));
});

test('names that start with the search text come first', () => {
  expect(filterByName(buildItems('Hannah', 'Anna'), 'ann')).toEqual(buildItems('Anna', 'Hannah'));
});
