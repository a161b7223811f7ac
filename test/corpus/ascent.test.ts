import { expect, test } from 'vitest';

import { sumAscentM } from '@bunchline/core/geo/ascent.ts';
import { getReadings } from '@bunchline/core/rides/samples.ts';
import { getTrailingMeans } from '@bunchline/core/statistics.ts';

import { replays } from './replays.ts';

test.each(replays.filter(({ computed }) => computed.ascentGpsFilterM !== null))(
  'smoothing and hysteresis agree with the reference implementation on $name',
  ({ loadSamples, computed }) => {
    const altitudesM = getTrailingMeans(getReadings(loadSamples(), 'altM'), 30);

    expect(sumAscentM(altitudesM, 12)).toBeCloseTo(computed.ascentGpsFilterM, 0);
  },
);
