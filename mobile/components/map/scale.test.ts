import { getMapScale } from './scale.ts';

it.each([
  [4, 'metric', /^200\sm$/, 50],
  [62.5, 'metric', /^5\skm$/, 80],
  [4, 'imperial', /^1,000\sft$/, 76.2],
  [50, 'imperial', /^2\smi$/, 64.37],
])('labels %d m per point in %s units as %s', (metresPerPoint, units, label, width) => {
  expect(getMapScale(metresPerPoint, units)).toEqual({
    label: expect.stringMatching(label),
    width: expect.closeTo(width),
  });
});
