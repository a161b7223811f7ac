import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { MULTIPART_BOUNDARY, type EncodedRequest } from './calls.ts';
import type { OperationRequest } from './operation.ts';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T[^_]+/;
const MONTH_PATTERN = /^\d{4}-\d{2}$/;

const WRONG_TYPES = [undefined, null, '', true, 1, [], { toString: null }];
const NUMBERS = [
  -1,
  0,
  0.5,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
  -1e308,
  5e-324,
];
const TEXTS = ['a\0b', 'abc\ud800', '\'; %_\\ $1 {"<&>', '__proto__', 'x'.repeat(5000)];
const UUIDS = [
  '00000000-0000-0000-0000-000000000000',
  '9b2e4c1a-7d3f-4e58-a6b0-123456789abc',
  'a\0b',
];
/** The years 0000, 0001 and 9999 each have a Monday here, so that they pass as a week's start. */
const DATES = [
  '0000-01-03',
  '0001-01-01',
  '1970-01-01',
  '2099-12-28',
  '9999-12-27',
  '2027-02-29',
  '2027-13-01',
];
const INSTANTS = [
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.9999999-23:59',
  '2026-06-30T23:59:60Z',
];
const MONTHS = ['0000-01', '1000-01', '2999-12', '9999-12', '2027-00', '2027-13'];

export type FieldPath = string[];

/** Lists every field of the request at every depth. The first element of an array stands for all. */
export function listFieldPaths({ params, query, body }: OperationRequest): FieldPath[] {
  function listNestedPaths(value: unknown, path: FieldPath): FieldPath[] {
    const children = Array.isArray(value) ? value.slice(0, 1) : value;
    const entries = children instanceof Object ? Object.entries(children) : [];
    return entries.flatMap(([key, child]) => [
      [...path, key],
      ...listNestedPaths(child, [...path, key]),
    ]);
  }
  return [
    ...listNestedPaths(params, ['params']),
    ...listNestedPaths(query, ['query']),
    ...(body === undefined ? [] : listNestedPaths({ body }, [])),
  ];
}

export function getField(request: OperationRequest, path: FieldPath) {
  return path.reduce((value, key) => value[key], request);
}

export function replaceField(request: OperationRequest, path: FieldPath, value: unknown) {
  const copy = structuredClone(request);
  getField(copy, path.slice(0, -1))[path.at(-1)] = value;
  return copy;
}

/** Values of the same type as `validValue`, which are the likeliest to pass validation. */
function listSimilarValues(validValue: unknown): unknown[] {
  if (typeof validValue === 'number') {
    return NUMBERS;
  }
  if (Array.isArray(validValue)) {
    return [[validValue[0], validValue[0]], new Array(500).fill(validValue[0])];
  }
  if (validValue === null || UUID_PATTERN.test(validValue)) {
    return UUIDS;
  }
  if (typeof validValue !== 'string') {
    return [];
  }
  const replaceMatch = (pattern: RegExp, values: string[]) =>
    pattern.test(validValue) ? values.map((value) => validValue.replace(pattern, value)) : [];
  return [
    ...TEXTS,
    ...replaceMatch(DATE_PATTERN, DATES),
    ...replaceMatch(INSTANT_PATTERN, INSTANTS),
    ...replaceMatch(MONTH_PATTERN, MONTHS),
  ];
}

export function listReplacements(validValue: unknown): unknown[] {
  return [...WRONG_TYPES, ...listSimilarValues(validValue)];
}

/** Random fields with random values, from the seed of `configureFastCheck.ts`. */
export function sampleReplacements(paths: FieldPath[], count: number) {
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.maxSafeInteger());
  return fc.sample(fc.record({ path: fc.constantFrom(...paths), value }), count);
}

type Corruption = (request: EncodedRequest) => Partial<EncodedRequest>;

const setContentType = (contentType: string) => () => ({
  headers: { 'content-type': contentType },
});
const setBody = (text: string) => () => ({ body: Buffer.from(text) });

/** `latin1` keeps every byte of a binary file. */
function replaceInBody(pattern: RegExp, replacement: string): Corruption {
  return ({ body }) => ({
    body: body && Buffer.from(body.toString('latin1').replace(pattern, replacement), 'latin1'),
  });
}

const setFileNameParameter = (parameter: string) => replaceInBody(/filename=".*"/, parameter);

function setGzipBody(encode: (body: Buffer) => Buffer): Corruption {
  return ({ headers, body = Buffer.alloc(0) }) => ({
    headers: { ...headers, 'content-encoding': 'gzip' },
    body: encode(body),
  });
}

/** Five corruptions that each overwrite a few random bytes of the body. */
function sampleByteCorruptions(): Record<string, Corruption> {
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), { minLength: 1 });
  return Object.fromEntries(
    fc.sample(edits, 5).map((sample, index) => [
      `overwritten bytes ${index}`,
      ({ body }) => {
        const copy = Buffer.from(body ?? ' ');
        sample.forEach(([offset, byte]) => copy.writeUInt8(byte, offset % copy.length));
        return { body: copy };
      },
    ]),
  );
}

export const URL_CORRUPTIONS: Record<string, Corruption> = {
  'repeated query parameters': ({ query }) => ({ query: `${query}&${query}` }),
  'a query with an encoded lone surrogate': ({ query }) => ({ query: `${query}%ED%A0%80` }),
  'a path with a broken escape': ({ path }) => ({ path: `${path}%E0%A4%A` }),
};

export const BODY_CORRUPTIONS: Record<string, Corruption> = {
  'no body': () => ({ headers: {}, body: undefined }),
  'an empty body': setBody(''),
  'half of the body': ({ body }) => ({ body: body?.subarray(0, body.length / 2) }),
  'a body without its last bytes': ({ body }) => ({ body: body?.subarray(0, -4) }),
  'deeply nested JSON': setBody('['.repeat(8000) + ']'.repeat(8000)),
  'JSON with a __proto__ key': setBody('{"__proto__": {"length": 1}}'),
  'no content type': () => ({ headers: {} }),
  'the content type of JSON': setContentType('application/json'),
  'the content type of text': setContentType('text/plain'),
  'the content type of a form': setContentType('application/x-www-form-urlencoded'),
  'multipart without a boundary': setContentType('multipart/form-data'),
  'a plain body declared as gzip': setGzipBody((body) => body),
  'truncated gzip': setGzipBody((body) => gzipSync(body).subarray(0, -10)),
  'gzip with a wrong checksum': setGzipBody((body) =>
    Buffer.concat([gzipSync(body).subarray(0, -8), Buffer.alloc(8, 1)]),
  ),
  ...sampleByteCorruptions(),
};

export const MULTIPART_CORRUPTIONS: Record<string, Corruption> = {
  'multipart with another boundary': setContentType('multipart/form-data; boundary=other'),
  'multipart without parts': setBody(`--${MULTIPART_BOUNDARY}--\r\n`),
  'multipart with a broken part header': setBody(
    `--${MULTIPART_BOUNDARY}\r\n\0\r\n\r\ntext\r\n--${MULTIPART_BOUNDARY}--\r\n`,
  ),
  'multipart with a text field only': setBody(
    `--${MULTIPART_BOUNDARY}\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext\r\n--${MULTIPART_BOUNDARY}--\r\n`,
  ),
  'an empty file name': setFileNameParameter('filename=""'),
  'a file name with NUL': setFileNameParameter("filename*=UTF-8''a%00b"),
  'a file name with a lone surrogate': setFileNameParameter("filename*=UTF-16LE''%00%D8"),
  'GPX with NUL in its name': replaceInBody(/<name>/, '<name>a&#0;b'),
  'GPX with a lone surrogate in its name': replaceInBody(/<name>/, '<name>a&#xD800;'),
  'GPX with a huge elevation': replaceInBody(/<ele>[^<]*/, '<ele>1e308'),
  'GPX in the year 0000': replaceInBody(/<time>\d{4}/g, '<time>0000'),
  'GPX in the year 9999': replaceInBody(/<time>\d{4}/g, '<time>9999'),
  'a long file name': setFileNameParameter(`filename="${'x'.repeat(100_000)}"`),
};
