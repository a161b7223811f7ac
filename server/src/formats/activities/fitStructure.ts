const SIGNATURE = '.FIT';
const SIGNATURE_OFFSET = 8;
const DATA_SIZE_OFFSET = 4;
const CRC_SIZE = 2;

const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
/** The record header, a reserved byte, the byte order and the global message number. */
const DEFINITION_PREFIX_SIZE = 5;
const FIELD_DEFINITION_SIZE = 3;

const FILE_TYPE_FIELD_NUMBER = 0;
const ACTIVITY_TYPE_NUMBER = 4;
const COURSE_TYPE_NUMBER = 6;

interface Definition {
  isFileId: boolean;
  messageSize: number;
  /** The offset of each field in a message, by field number. */
  fieldOffsets: Map<number, number>;
}

export function isFit(bytes: Buffer): boolean {
  return (
    bytes.toString('latin1', SIGNATURE_OFFSET, SIGNATURE_OFFSET + SIGNATURE.length) === SIGNATURE
  );
}

function getDataEnd(bytes: Buffer): number {
  return bytes.readUInt8(0) + bytes.readUInt32LE(DATA_SIZE_OFFSET);
}

/** Yields each FIT file of a chain, which has one unless a device has appended more. */
export function* splitFitChain(bytes: Buffer<ArrayBuffer>): Generator<Buffer<ArrayBuffer>> {
  let remainder = bytes;
  while (isFit(remainder)) {
    const end = getDataEnd(remainder) + CRC_SIZE;
    yield remainder.subarray(0, end);
    remainder = remainder.subarray(end);
  }
}

/** A device writes the data size last, so one that loses power leaves it at 0. */
export function isFitTruncated(bytes: Buffer): boolean {
  return bytes.readUInt32LE(DATA_SIZE_OFFSET) === 0 || bytes.length < getDataEnd(bytes) + CRC_SIZE;
}

/** Reads a field count followed by the number, size and type of each field. */
function readFieldList(
  bytes: Buffer,
  start: number,
): Omit<Definition, 'isFileId'> & { end: number } {
  const end = start + 1 + (bytes[start] ?? 0) * FIELD_DEFINITION_SIZE;
  const fieldOffsets = new Map<number, number>();
  let messageSize = 0;
  for (let offset = start + 1; offset < end; offset += FIELD_DEFINITION_SIZE) {
    fieldOffsets.set(bytes[offset] ?? -1, messageSize);
    messageSize += bytes[offset + 1] ?? 0;
  }
  return { fieldOffsets, messageSize, end };
}

/** Locates the data messages without decoding them, as far as the file is well formed. */
function* locateMessages(bytes: Buffer): Generator<{ definition: Definition; start: number }> {
  const definitions: (Definition | undefined)[] = [];
  const dataEnd = Math.min(getDataEnd(bytes), bytes.length);
  let offset = bytes.readUInt8(0);
  while (offset < dataEnd) {
    const header = bytes.readUInt8(offset);
    const isCompressed = (header & COMPRESSED_TIMESTAMP_FLAG) !== 0;
    const localNumber = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    const definition = definitions[localNumber];
    if (!isCompressed && header & DEFINITION_FLAG) {
      const fields = readFieldList(bytes, offset + DEFINITION_PREFIX_SIZE);
      const developerFields =
        header & DEVELOPER_FIELDS_FLAG ? readFieldList(bytes, fields.end) : null;
      definitions[localNumber] = {
        isFileId: bytes[offset + 3] === 0 && bytes[offset + 4] === 0,
        messageSize: fields.messageSize + (developerFields?.messageSize ?? 0),
        fieldOffsets: fields.fieldOffsets,
      };
      offset = (developerFields ?? fields).end;
    } else if (definition) {
      yield { definition, start: offset + 1 };
      offset += 1 + definition.messageSize;
    } else {
      return;
    }
  }
}

export function countFitMessages(bytes: Buffer): number {
  const messages = locateMessages(bytes);
  let count = 0;
  while (!messages.next().done) {
    count += 1;
  }
  return count;
}

/** Reads `type` of the leading `file_id` message, for which the start of the file is enough. */
export function getFitFileType(bytes: Buffer): 'activity' | 'course' | 'other' {
  const [message] = locateMessages(bytes);
  const fieldOffset = message?.definition.fieldOffsets.get(FILE_TYPE_FIELD_NUMBER);
  if (!message?.definition.isFileId || fieldOffset === undefined) {
    return 'activity';
  }
  const typeNumber = bytes[message.start + fieldOffset] ?? ACTIVITY_TYPE_NUMBER;
  if (typeNumber === ACTIVITY_TYPE_NUMBER) {
    return 'activity';
  }
  return typeNumber === COURSE_TYPE_NUMBER ? 'course' : 'other';
}
