import type { RideSample } from '@bunchline/core/contract/rides.ts';
import { escapeXmlText } from '@bunchline/core/formats/xml.ts';
import type { Position } from '@bunchline/core/geo/haversine.ts';
import { hasPosition, splitTimerIntervals } from '@bunchline/core/rides/samples.ts';

export interface GpxMetadata {
  name: string;
  startedAt: string;
}

function writeOptionalElement(name: string, content: string | number = ''): string {
  return content === '' ? '' : `<${name}>${content}</${name}>`;
}

/** Cadence is written twice: Strava documents the unprefixed element, and other apps read Garmin's. */
function writeTrackPoint(sample: RideSample & Position, startMs: number): string {
  const garminExtension = writeOptionalElement(
    'gpxtpx:TrackPointExtension',
    writeOptionalElement('gpxtpx:hr', sample.hr) + writeOptionalElement('gpxtpx:cad', sample.cad),
  );
  const extensions =
    writeOptionalElement('power', sample.powerW) +
    writeOptionalElement('cadence', sample.cad) +
    writeOptionalElement('speed', sample.speedMs) +
    garminExtension;
  return (
    // Without toFixed, a coordinate near 0 would be written with an exponent.
    `<trkpt lat="${sample.lat.toFixed(7)}" lon="${sample.lon.toFixed(7)}">` +
    writeOptionalElement('ele', sample.altM) +
    `<time>${new Date(startMs + sample.t * 1000).toISOString()}</time>` +
    writeOptionalElement('extensions', extensions) +
    '</trkpt>'
  );
}

/** Writes the samples that have a position, with one `trkseg` for each timer interval. */
export function writeRideGpx(
  samples: readonly RideSample[],
  { name, startedAt }: GpxMetadata,
): string {
  const startMs = Date.parse(startedAt);
  const segments = splitTimerIntervals(samples)
    .map((interval) =>
      interval.filter(hasPosition).map((sample) => writeTrackPoint(sample, startMs)),
    )
    .filter((points) => points.length > 0)
    .map((points) => `<trkseg>\n${points.join('\n')}\n</trkseg>`);

  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Bunchline" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
<metadata><time>${startedAt}</time></metadata>
<trk>
${writeOptionalElement('name', escapeXmlText(name))}
<type>cycling</type>
${segments.join('\n')}
</trk>
</gpx>
`;
}
