import { AppError, type InputIssue } from '@/domain/errors';
import { MAX_AVATAR_BYTES, MAX_AVATAR_SIZE_PX } from '@/domain/limits';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = Buffer.from([MARKER_PREFIX, 0xd8]);
const END_OF_IMAGE = Buffer.from([MARKER_PREFIX, 0xd9]);
const START_OF_SCAN = 0xda;
/** Baseline, extended sequential and progressive frame headers. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** Huffman tables, quantisation tables and the restart interval. */
const TABLE_MARKERS = [0xc4, 0xdb, 0xdd];
/** Application segments that define the colours, by marker. */
const COLOR_SEGMENT_SIGNATURES: Record<number, string> = {
  0xe2: 'ICC_PROFILE',
  0xee: 'Adobe',
};
/** The marker and the length field. */
const SEGMENT_HEADER_LENGTH = 4;
const MIN_FRAME_SEGMENT_LENGTH = 13;

interface Segment {
  marker: number;
  /** From the marker on; a scan includes its entropy-coded data. */
  bytes: Buffer;
}

function rejectAvatar(issue: InputIssue, cause: string): never {
  throw new AppError(
    { reason: 'invalid-input', issue },
    `Invalid input at "avatarBase64": ${cause}`,
  );
}

/** Skips entropy-coded data, in which 0xFF precedes only 0x00 or a restart marker. */
function findScanEnd(jpeg: Buffer, startOffset: number): number {
  for (let offset = startOffset; offset + 1 < jpeg.length; offset++) {
    const nextByte = jpeg.readUInt8(offset + 1);
    const isScanData = nextByte === 0 || (nextByte >= 0xd0 && nextByte <= 0xd7);
    if (jpeg[offset] === MARKER_PREFIX && !isScanData) return offset;
  }
  return jpeg.length;
}

/** Returns the segments between the start and end markers of the first image. */
function parseSegments(jpeg: Buffer): Segment[] {
  if (!jpeg.subarray(0, START_OF_IMAGE.length).equals(START_OF_IMAGE)) {
    rejectAvatar('avatar-invalid', 'missing JPEG signature');
  }
  const segments: Segment[] = [];
  let offset = START_OF_IMAGE.length;
  while (offset + 1 < jpeg.length && jpeg[offset] === MARKER_PREFIX) {
    const marker = jpeg.readUInt8(offset + 1);
    if (marker === END_OF_IMAGE[1]) return segments;
    if (marker === MARKER_PREFIX) {
      offset++; // Fill byte.
      continue;
    }
    if (offset + SEGMENT_HEADER_LENGTH > jpeg.length) break;

    const headerEnd = offset + 2 + jpeg.readUInt16BE(offset + 2);
    const end =
      marker === START_OF_SCAN ? findScanEnd(jpeg, headerEnd) : headerEnd;
    segments.push({ marker, bytes: jpeg.subarray(offset, end) });
    offset = end;
  }
  return rejectAvatar('avatar-invalid', `malformed JPEG at offset ${offset}`);
}

function isNeededForDecoding({ marker, bytes }: Segment): boolean {
  const signature = COLOR_SEGMENT_SIGNATURES[marker];
  return signature
    ? bytes.indexOf(signature) === SEGMENT_HEADER_LENGTH
    : [...FRAME_MARKERS, ...TABLE_MARKERS, START_OF_SCAN].includes(marker);
}

function validateFrame(segments: Segment[]): void {
  const [frame, extraFrame] = segments.filter(({ marker }) =>
    FRAME_MARKERS.includes(marker),
  );
  const hasScan = segments.some(({ marker }) => marker === START_OF_SCAN);
  if (
    !frame ||
    frame.bytes.length < MIN_FRAME_SEGMENT_LENGTH ||
    extraFrame ||
    !hasScan
  ) {
    rejectAvatar('avatar-invalid', 'expected one frame header and a scan');
  }

  const height = frame.bytes.readUInt16BE(5);
  const width = frame.bytes.readUInt16BE(7);
  if (width !== height || width === 0) {
    rejectAvatar('avatar-invalid', `${width}x${height} px is not square`);
  }
  if (width > MAX_AVATAR_SIZE_PX) {
    rejectAvatar(
      'avatar-too-large',
      `width ${width} exceeds ${MAX_AVATAR_SIZE_PX} px`,
    );
  }
}

/**
 * Returns the JPEG without Exif, XMP, thumbnails, comments or trailing data.
 * The pixel data is not decoded.
 * @throws AppError with reason `invalid-input` unless it is a square JPEG within the limits.
 */
export function sanitizeAvatar(avatarBase64: string): Buffer {
  const jpeg = Buffer.from(avatarBase64, 'base64');
  if (jpeg.length > MAX_AVATAR_BYTES) {
    rejectAvatar(
      'avatar-too-large',
      `size ${jpeg.length} exceeds ${MAX_AVATAR_BYTES} bytes`,
    );
  }
  const segments = parseSegments(jpeg).filter(isNeededForDecoding);
  validateFrame(segments);
  return Buffer.concat([
    START_OF_IMAGE,
    ...segments.map(({ bytes }) => bytes),
    END_OF_IMAGE,
  ]);
}
