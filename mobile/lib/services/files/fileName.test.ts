import { createFileName } from './fileName.ts';

it.each([
  ['Col d’Èze & back', 'Col d’Èze & back.gpx'],
  ['30/30s: <hard>?', '30 30s hard.gpx'],
  ['../../secret', 'secret.gpx'],
  ['朝のライド', '朝のライド.gpx'],
  ['Line one\nline two.', 'Line one line two.gpx'],
  ['🚴‍♀️', 'Bunchline.gpx'],
])('names a file for the title %j', (title, expectedName) => {
  expect(createFileName(title, 'gpx')).toBe(expectedName);
});

it('keeps a long name within 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('𠮷'.repeat(200), 'gpx'))).toBeLessThanOrEqual(255);
});
