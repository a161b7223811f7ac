import { RequestError } from '#server/errors.ts';

import { parseXmlNumber, readXml, type XmlAttributes } from './readXml.ts';

/** A missing or unreadable number is NaN. No range is checked. */
export interface GpxPoint {
  lat: number;
  lon: number;
  ele: number;
  /** The text of the point's descendants that `fieldNames` lists. */
  fields: Partial<Record<string, string>> | undefined;
}

/** A `trk`, or an `rte`, which has one segment. No segment is empty, and missing text is ''. */
interface GpxPath {
  name: string;
  type: string;
  segments: GpxPoint[][];
}

interface Gpx {
  /** The name in the metadata or, in GPX 1.0, in the root element. */
  name: string;
  tracks: GpxPath[];
  routes: GpxPath[];
  waypointCount: number;
}

interface GpxOptions {
  /** Limits the track points and, separately, the route points. */
  maxPointCount: number;
  /** Elements to read from each point, at any depth and without prefix, such as `time` or `hr`. */
  fieldNames?: ReadonlySet<string>;
}

/** Reads GPX 1.0 and 1.1. Adds the error codes `not_gpx` and `too_many_points` to `readXml`'s. */
export function readGpx(bytes: Uint8Array, { maxPointCount, fieldNames }: GpxOptions): Gpx {
  const gpx: Gpx = { name: '', tracks: [], routes: [], waypointCount: 0 };
  const pointCounts = { trkpt: 0, rtept: 0 };
  let path: GpxPath | undefined;
  let segment: GpxPoint[] = [];
  let point: GpxPoint | undefined;

  function openPath(paths: GpxPath[]): void {
    path = { name: '', type: '', segments: [] };
    paths.push(path);
    segment = [];
  }

  function openPoint(name: keyof typeof pointCounts, { lat, lon }: XmlAttributes): void {
    pointCounts[name] += 1;
    if (pointCounts[name] > maxPointCount) {
      throw new RequestError(413, 'too_many_points', `The file exceeds ${maxPointCount} points`);
    }
    if (segment.length === 0) {
      path?.segments.push(segment);
    }
    point = { lat: parseXmlNumber(lat), lon: parseXmlNumber(lon), ele: NaN, fields: undefined };
    segment.push(point);
  }

  function closePointElement(current: GpxPoint, name: string, parent: string, text: string): void {
    if (name === 'trkpt' || name === 'rtept') {
      point = undefined;
    } else if (name === 'ele' && (parent === 'trkpt' || parent === 'rtept')) {
      current.ele = parseXmlNumber(text);
    } else if (fieldNames?.has(name)) {
      current.fields ??= {};
      current.fields[name] = text;
    }
  }

  readXml(bytes, {
    onOpen: (name, ancestors, getAttributes) => {
      if (ancestors.length === 0 && name !== 'gpx') {
        throw new RequestError(422, 'not_gpx', 'The root element must be gpx');
      }
      if (name === 'trkpt' || name === 'rtept') {
        openPoint(name, getAttributes());
      } else if (name === 'trkseg') {
        segment = [];
      } else if (ancestors.length === 1 && (name === 'trk' || name === 'rte')) {
        openPath(name === 'trk' ? gpx.tracks : gpx.routes);
      } else if (name === 'wpt') {
        gpx.waypointCount += 1;
      }
    },
    onClose: (name, ancestors, text) => {
      const parent = ancestors.at(-1) ?? '';
      if (point) {
        closePointElement(point, name, parent, text);
      } else if (name === 'name' && (parent === 'gpx' || parent === 'metadata')) {
        gpx.name ||= text;
      } else if (parent === 'gpx') {
        path = undefined;
      } else if (path && ancestors.length === 2 && (name === 'name' || name === 'type')) {
        path[name] = text;
      }
    },
  });
  return gpx;
}
