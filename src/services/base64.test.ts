import * as fc from 'fast-check';

import { decodeBase64, encodeBase64 } from './base64';

const bytesArbitrary = fc.uint8Array({ maxLength: 10_000, size: 'max' });

it('encodes as Node does, across chunk boundaries', () => {
  fc.assert(
    fc.property(bytesArbitrary, (bytes) => {
      expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
    }),
  );
});

it('decodes what Node encodes', () => {
  fc.assert(
    fc.property(bytesArbitrary, (bytes) => {
      const decodedBytes = decodeBase64(Buffer.from(bytes).toString('base64'));

      expect(Buffer.compare(decodedBytes, bytes)).toBe(0);
    }),
  );
});

it('returns null for text that is not Base64', () => {
  expect(decodeBase64('not*base64')).toBeNull();
});
