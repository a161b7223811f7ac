import type { Segment, Workout } from '#core/contract/plans.ts';

import { escapeXmlText } from './xml.ts';

function writeStepLines({ label, durationS, targetPctFtp }: Segment): string[] {
  const attributes = `Duration="${durationS}" Power="${targetPctFtp / 100}"`;
  if (label === '') {
    return [`    <SteadyState ${attributes}/>`];
  }
  return [
    `    <SteadyState ${attributes}>`,
    `      <textevent timeoffset="0" message="${escapeXmlText(label)}"/>`,
    '    </SteadyState>',
  ];
}

/** Writes a Zwift workout. A segment's label is the message that Zwift shows at its start. */
export function writeZwo({ title, note, segments }: Workout): string {
  return [
    '<workout_file>',
    '  <author>Bunchline</author>',
    `  <name>${escapeXmlText(title)}</name>`,
    `  <description>${escapeXmlText(note)}</description>`,
    '  <sportType>bike</sportType>',
    '  <workout>',
    ...segments.flatMap(writeStepLines),
    '  </workout>',
    '</workout_file>',
    '',
  ].join('\n');
}
