import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { expect, test } from 'vitest';

import { buildSamples, moveNorth } from '@bunchline/test/builders/samples.ts';

import { writeRideGpx } from './rideGpx.ts';

const riding = { durationS: 3, getReadings: moveNorth(10) };

function writeAndParseTrack(samples, name = 'Ride') {
  const gpx = writeRideGpx(samples, { name, startedAt: '2027-03-01T09:00:00.000Z' });
  expect(XMLValidator.validate(gpx)).toBe(true);
  return new XMLParser({ ignoreAttributes: false }).parse(gpx).gpx.trk;
}

test('a point has its time, altitude, power, heart rate and cadence', () => {
  const sample = { t: 61, lat: 45.5, lon: -6.25, altM: 0, powerW: 0, hr: 140, cad: 90 };

  expect(writeAndParseTrack([sample]).trkseg.trkpt).toEqual({
    '@_lat': '45.5000000',
    '@_lon': '-6.2500000',
    ele: 0,
    time: '2027-03-01T09:01:01.000Z',
    extensions: {
      power: 0,
      cadence: 90,
      'gpxtpx:TrackPointExtension': { 'gpxtpx:hr': 140, 'gpxtpx:cad': 90 },
    },
  });
});

test('missing readings have no elements', () => {
  const point = writeAndParseTrack([{ t: 0, lat: 45, lon: 6 }]).trkseg.trkpt;

  expect(Object.keys(point)).toEqual(['time', '@_lat', '@_lon']);
});

test('a coordinate near 0 has no exponent', () => {
  expect(writeAndParseTrack([{ t: 0, lat: 51.5, lon: 1e-7 }]).trkseg.trkpt['@_lon']).toBe(
    '0.0000001',
  );
});

test('each timer interval with positions is one segment', () => {
  const noPosition = { durationS: 5 };
  const pause = { pauseS: 10 };
  const samples = buildSamples(riding, noPosition, riding, pause, noPosition, pause, riding);

  expect(writeAndParseTrack(samples).trkseg.map(({ trkpt }) => trkpt.length)).toEqual([6, 3]);
});

test('markup in the name stays text and control characters are removed', () => {
  expect(writeAndParseTrack(buildSamples(riding), 'Café & </name>\u0007 🚴').name).toBe(
    'Café & </name> 🚴',
  );
});
