import fc from 'fast-check';
import { getErrorDetails } from '@/domain/errors';
import { MAX_AVATAR_BYTES } from '@/domain/limits';
import {
  createSegment,
  insertSegment,
  JPEG,
} from '@/test/functions/support/jpeg';
import { sanitizeAvatar } from './sanitizeAvatar';

const PROGRESSIVE_FRAME_MARKER = Buffer.from([0xff, 0xc2]);

function sanitize(jpeg) {
  return sanitizeAvatar(jpeg.toString('base64'));
}

/** Returns the issue of the refusal, `'unknown'` for any other error, or `'ok'`. */
function getIssue(jpeg) {
  try {
    sanitize(jpeg);
    return 'ok';
  } catch (error) {
    const { issue, reason } = getErrorDetails(error);
    return issue ?? reason;
  }
}

function setDimensions(width, height) {
  const jpeg = Buffer.from(JPEG);
  const frameOffset = jpeg.indexOf(PROGRESSIVE_FRAME_MARKER);
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

test('returns an image without metadata unchanged', () => {
  expect(sanitize(JPEG)).toEqual(JPEG);
});

test.each([
  ['JFIF', 0xe0],
  ['Exif', 0xe1],
  ['MPF', 0xe2],
  ['Photoshop 3.0', 0xed],
  ['a comment', 0xfe],
])('removes the segment with %s', (text, marker) => {
  expect(sanitize(insertSegment(JPEG, createSegment(marker, text)))).toEqual(
    JPEG,
  );
});

test('removes a comment that follows the last scan', () => {
  const comment = createSegment(0xfe, 'Taken at home');
  expect(sanitize(insertSegment(JPEG, comment, JPEG.length - 2))).toEqual(JPEG);
});

test('removes data after the end marker', () => {
  expect(sanitize(Buffer.concat([JPEG, JPEG]))).toEqual(JPEG);
});

test('keeps the colour profile', () => {
  const jpeg = insertSegment(JPEG, createSegment(0xe2, 'ICC_PROFILE\0'));
  expect(sanitize(jpeg)).toEqual(jpeg);
});

test.each([
  [512, 512, 'ok'],
  [513, 513, 'avatar-too-large'],
  [512, 384, 'avatar-invalid'],
  [0, 0, 'avatar-invalid'],
])('%i x %i px gives %s', (width, height, expected) => {
  expect(getIssue(setDimensions(width, height))).toBe(expected);
});

test.each([
  [MAX_AVATAR_BYTES, 'ok'],
  [MAX_AVATAR_BYTES + 1, 'avatar-too-large'],
])('%i bytes give %s', (byteCount, expected) => {
  expect(getIssue(Buffer.concat([JPEG], byteCount))).toBe(expected);
});

test('refuses a PNG', () => {
  expect(getIssue(Buffer.from('89504e470d0a1a0a', 'hex'))).toBe(
    'avatar-invalid',
  );
});

test('refuses every truncation', () => {
  const issues = [...JPEG].map((_, length) =>
    getIssue(JPEG.subarray(0, length)),
  );
  expect(new Set(issues)).toEqual(new Set(['avatar-invalid']));
});

test('throws only refusals for a corrupted byte', () => {
  fc.assert(
    fc.property(fc.nat(JPEG.length - 1), fc.nat(0xff), (offset, value) => {
      const jpeg = Buffer.from(JPEG);
      jpeg[offset] = value;
      expect(getIssue(jpeg)).not.toBe('unknown');
    }),
    { seed: 1, numRuns: 1000 },
  );
});
