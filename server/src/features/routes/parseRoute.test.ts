import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { routeSchema, routeUpdateSchema } from '@bunchline/core/contract/routes.ts';
import { METRES_PER_DEGREE } from '@bunchline/core/geo/haversine.ts';
import { buildGpx, buildPoints, wrapGpx } from '@bunchline/test/builders/routes.ts';
import { RequestError } from '#server/errors.ts';

import { parseRoute } from './parseRoute.ts';

const TRACK_SEGMENT = '<trkseg><trkpt lat="45" lon="6"/><trkpt lat="45.01" lon="6"/></trkseg>';
const ROUTE_POINTS = `
  <rtept lat="45.00" lon="6.00"><ele>100</ele></rtept>
  <rtept lat="45.01" lon="6.00"><ele>150</ele></rtept>
  <rtept lat="45.02" lon="6.00"><ele>200</ele></rtept>`;

const cleanGpx = buildGpx({ name: 'Côte d’Arâches', segments: [buildPoints({ stepM: 200 })] });

const parseText = (content, fileName?) => parseRoute(Buffer.from(content), fileName);
const wrapTrack = (points) => wrapGpx(`<trk><trkseg>${points}</trkseg></trk>`);
const nestElements = (count) => '<a>'.repeat(count) + '</a>'.repeat(count);
const buildGpxOfLength = (distanceM) =>
  wrapTrack(`<trkpt lat="0" lon="1"/><trkpt lat="0" lon="${1 + distanceM / METRES_PER_DEGREE}"/>`);
const buildGpxOfSize = (pointCount) =>
  buildGpx({ segments: [buildPoints({ distanceM: pointCount - 1, stepM: 1 })] });

describe('points', () => {
  test('an rte without a trk is a route with a profile', () => {
    const { course } = parseText(wrapGpx(`<rte>${ROUTE_POINTS}</rte>`));

    expect(course).toMatchObject({ distanceM: 2223.9, ascentM: 100, maxGradePct: 4.5 });
  });

  test('track points take precedence over route points', () => {
    const { course } = parseText(wrapGpx(`<rte>${ROUTE_POINTS}</rte><trk>${TRACK_SEGMENT}</trk>`));

    expect(course.pointCount).toBe(2);
  });

  test('an empty track does not hide the route points', () => {
    const { course } = parseText(wrapGpx(`<trk><trkseg/></trk><rte>${ROUTE_POINTS}</rte>`));

    expect(course.pointCount).toBe(3);
  });

  test('an empty ele is missing and not 0', () => {
    expect(parseText(cleanGpx.replace('150.0', '')).course.ascentM).toBe(100);
  });

  test('50,000 points are accepted', () => {
    expect(parseText(buildGpxOfSize(50_000)).course.pointCount).toBe(50_000);
  });

  test('10,000 km are accepted', () => {
    expect(parseText(buildGpxOfLength(10_000_000)).course.distanceM).toBe(10_000_000);
  });

  test('64 levels of nesting are accepted', () => {
    const { course } = parseText(wrapGpx(`${nestElements(63)}<trk>${TRACK_SEGMENT}</trk>`));

    expect(course.pointCount).toBe(2);
  });
});

describe('the name', () => {
  const namedPaths = `<rte><name>Rte</name></rte><trk><name>Trk</name>${TRACK_SEGMENT}</trk>`;

  test.each([
    ['Metadata', `<metadata><name>Metadata</name></metadata>${namedPaths}`],
    ['Root', `<name>Root</name>${namedPaths}`],
    ['Trk', `<metadata><name> </name><author><name>Ann</name></author></metadata>${namedPaths}`],
    ['Rte', `<rte><name>Rte</name></rte><trk>${TRACK_SEGMENT}</trk>`],
    ['File', `<wpt lat="1" lon="1"><name>Café</name></wpt><trk>${TRACK_SEGMENT}</trk>`],
  ])('is taken from %s when nothing precedes it', (expectedName, content) => {
    expect(parseText(wrapGpx(content), 'File.GPX').name).toBe(expectedName);
  });

  test.each([
    ['Hills &amp; dales &#x1F6B4;', 'Hills & dales 🚴'],
    ['<![CDATA[A <b> &amp; c]]>', 'A <b> &amp; c'],
    ['Fish & chips', 'Fish & chips'],
    ['\n  Two\r\n\tlines\0\n', 'Two lines'],
    ['x'.repeat(119) + '🚴', 'x'.repeat(119)],
  ])('%j is read as %j', (name, expectedName) => {
    expect(parseText(buildGpx({ name })).name).toBe(expectedName);
  });
});

test.each(
  Object.entries({
    'a byte order mark': `\uFEFF${cleanGpx}`,
    'UTF-16LE': Buffer.from(`\uFEFF${cleanGpx.replace('UTF-8', 'UTF-16')}`, 'utf16le'),
    'UTF-16BE': Buffer.from(`\uFEFF${cleanGpx}`, 'utf16le').swap16(),
    'windows-1252': Buffer.from(
      cleanGpx.replace('UTF-8', 'windows-1252').replace('’', '\x92'),
      'latin1',
    ),
    'CRLF line ends': cleanGpx.replaceAll('\n', '\r\n'),
    'CR line ends': cleanGpx.replaceAll('\n', '\r'),
    'blank lines before the declaration': `\n\n${cleanGpx}`,
    'lon before lat': cleanGpx.replaceAll(/(lat=".+?") (lon=".+?")/g, '$2\n$1'),
    'single quotes': cleanGpx.replaceAll('"', "'"),
    'spaces around equals signs': cleanGpx.replaceAll('=', ' = '),
    'spaces around values': cleanGpx.replaceAll(/\d+\.\d+/g, ' $& '),
    'decimal commas': cleanGpx.replaceAll(/(\d)\.(\d)/g, '$1,$2'),
    'namespace prefixes': cleanGpx.replaceAll(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns', 'xmlns:g'),
    'a commented point': cleanGpx.replace('<trkpt', '<!-- <trkpt lat="0" lon="0"/> --><trkpt'),
    'a document type': cleanGpx.replace('<gpx', '<!DOCTYPE gpx><gpx'),
  }),
)('a file with %s gives the same route', (_description, content) => {
  expect(parseText(content)).toEqual(parseText(cleanGpx));
});

test.each([
  ['an empty file', 'empty_file', ''],
  ['JSON', 'not_xml', '{"type": "LineString"}'],
  ['an HTML page', 'not_gpx', '<!DOCTYPE html><html><body>Log in</body></html>'],
  ['half of a file', 'xml_truncated', cleanGpx.slice(0, cleanGpx.length / 2)],
  ['a missing last tag', 'xml_truncated', cleanGpx.replace('</gpx>', '')],
  ['a mismatched tag', 'xml_malformed', cleanGpx.replace('</trkseg>', '')],
  ['65 levels of nesting', 'xml_too_deep', wrapGpx(nestElements(64))],
  ['an entity', 'xml_entity_declaration', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>'],
  ['50,001 points', 'too_many_points', buildGpxOfSize(50_001)],
  ['only waypoints', 'waypoints_only', wrapGpx('<wpt lat="45" lon="6"/>')],
  ['no points', 'no_distance', wrapTrack('')],
  ['equal points', 'no_distance', wrapTrack('<trkpt lat="45" lon="6"/>'.repeat(3))],
  ['a latitude of 91', 'invalid_coordinates', cleanGpx.replace('lat="45', 'lat="91')],
  ['a longitude of 181', 'invalid_coordinates', cleanGpx.replace('lon="6', 'lon="181')],
  ['an empty longitude', 'invalid_coordinates', cleanGpx.replace(/lon=".+?"/, 'lon=""')],
  ['10,000 km and 1 m', 'route_too_long', buildGpxOfLength(10_000_001)],
])('%s is rejected as %s', (_description, code, content) => {
  expect(() => parseText(content)).toThrow(expect.objectContaining({ code }));
});

test('any mutation of a file gives a valid route or a named error', () => {
  const courseSchema = routeSchema.omit({
    id: true,
    teamId: true,
    ownerId: true,
    name: true,
    createdAt: true,
    outline: true,
  });
  const tokens = ['<', '>', '"', '&#0;', '-', 'e99', '<![CDATA[', '<!--', '</trkseg><trkseg>'];
  const insertion = fc.oneof(fc.constantFrom(...tokens), fc.nat(99).map(String), fc.uint8Array());
  const edit = fc.tuple(fc.noBias(fc.nat(cleanGpx.length)), fc.nat(4), insertion);

  fc.assert(
    fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), (edits) => {
      const bytes = [...Buffer.from(cleanGpx)];
      for (const [index, deletedCount, inserted] of edits) {
        bytes.splice(index, deletedCount, ...Buffer.from(inserted));
      }
      try {
        const { name, course } = parseText(bytes);
        courseSchema.parse(course);
        routeUpdateSchema.parse({ name });
      } catch (error) {
        expect(error).toBeInstanceOf(RequestError);
      }
    }),
    { numRuns: 3000 },
  );
});
