// Readers of the workout exports. They share no code with the writers.

import { XMLParser } from 'fast-xml-parser';
import FitParser from 'fit-file-parser';

const INTERVALS_STEP_PATTERN = /^- (?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s)? (\d+)%$/;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (name) => name === 'SteadyState',
});

/** Throws unless `xml` is well-formed. */
export function parseZwo(xml: string) {
  const { name, description, sportType, workout } = xmlParser.parse(xml, true).workout_file;
  return {
    title: name,
    note: description,
    sportType,
    segments: workout.SteadyState.map((step) => ({
      label: step.textevent?.message ?? '',
      durationS: Number(step.Duration),
      targetPctFtp: Math.round(Number(step.Power) * 100),
    })),
  };
}

/** Throws for a line that is not a bare step. */
export function parseIntervalsText(text: string) {
  return text
    .trimEnd()
    .split('\n')
    .map((line) => {
      const match = INTERVALS_STEP_PATTERN.exec(line);
      if (!match) {
        throw new Error(`Not a step: ${line}`);
      }
      const [hours, minutes, seconds, targetPctFtp] = match
        .slice(1)
        .map((group) => Number(group ?? 0));
      return { durationS: hours * 3600 + minutes * 60 + seconds, targetPctFtp };
    });
}

/** Returns the messages by name. Rejects if the header or a checksum is wrong. */
export async function parseFitMessages(bytes: Uint8Array) {
  return (await new FitParser({ force: false }).parseAsync(Buffer.from(bytes))).messages;
}

export async function parseFitWorkout(bytes: Uint8Array) {
  const messages = await parseFitMessages(bytes);
  return {
    title: messages.workout[0].wkt_name,
    segments: messages.workout_step.map((step) => ({
      label: step.wkt_step_name,
      durationS: step.duration_value / 1000,
      targetPctFtp: (step.custom_target_value_low + step.custom_target_value_high) / 2,
    })),
  };
}
