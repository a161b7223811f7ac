import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

const FILE_ID_MESSAGE_NUMBER = 0;
const DEVELOPMENT_MANUFACTURER = 255;
/** A string field holds 254 bytes, and a code point takes up to 4. */
const MAX_STRING_CODE_POINT_COUNT = 63;

export const FIT_CYCLING_SPORT = 2;

const INTEGER_TYPES = {
  enum: { baseType: FitBaseType.Enum, size: 1 },
  uint8: { baseType: FitBaseType.Uint8, size: 1 },
  uint16: { baseType: FitBaseType.Uint16, size: 2 },
  sint32: { baseType: FitBaseType.Sint32, size: 4 },
  uint32: { baseType: FitBaseType.Uint32, size: 4 },
  uint32z: { baseType: FitBaseType.Uint32z, size: 4 },
};

/** `number` is the field's number in the FIT profile, and `value` is already scaled. NaN omits the field. */
type FitField =
  | { number: number; type: keyof typeof INTEGER_TYPES; value: number }
  | { number: number; type: 'string'; value: string };

export interface FitMessage {
  /** The global message number. */
  number: number;
  /** By their names in the FIT profile. */
  fields: Record<string, FitField>;
}

interface FitFileIdentity {
  fileType: number;
  /** The UUID of what the file holds. */
  id: string;
  createdAtMs: number;
}

function encodeField({ number, type, value }: FitField): FitEncoderField {
  if (type !== 'string') {
    return { number, value: Math.round(value), ...INTEGER_TYPES[type] };
  }
  const bytes = FitEncoder.string([...value].slice(0, MAX_STRING_CODE_POINT_COUNT).join(''));
  return { number, value: bytes, baseType: FitBaseType.String, size: bytes.length };
}

/** A device takes files with the same serial number and creation time for one file. */
function createFileIdMessage({ fileType, id, createdAtMs }: FitFileIdentity): FitMessage {
  const serialNumber = Number.parseInt(id.slice(0, 8), 16);
  const timeCreated = FitEncoder.toFitTimestamp(new Date(createdAtMs));
  return {
    number: FILE_ID_MESSAGE_NUMBER,
    fields: {
      type: { number: 0, type: 'enum', value: fileType },
      manufacturer: { number: 1, type: 'uint16', value: DEVELOPMENT_MANUFACTURER },
      product: { number: 2, type: 'uint16', value: 0 },
      serialNumber: { number: 3, type: 'uint32z', value: serialNumber },
      timeCreated: { number: 4, type: 'uint32', value: timeCreated },
    },
  };
}

/** Writes the header, the file_id message, `messages` and the checksum. */
export function writeFitFile(identity: FitFileIdentity, messages: FitMessage[]): Uint8Array {
  const encoder = new FitEncoder();
  for (const { number, fields } of [createFileIdMessage(identity), ...messages]) {
    const presentFields = Object.values(fields).filter(({ value }) => !Number.isNaN(value));
    encoder.writeMessage(number, presentFields.map(encodeField));
  }
  return encoder.close();
}
