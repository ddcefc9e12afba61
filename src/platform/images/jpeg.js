// Marker codes and segment layouts are from ITU-T T.81, annex B.
const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const APP0 = 0xe0;
const APP2 = 0xe2;
const APP14 = 0xee;
const MARKER_LENGTH = 2;
const SEGMENT_HEADER_LENGTH = 4;

// The application segments that affect how pixels decode, with their identifiers.
const COLOR_SEGMENT_IDENTIFIERS = {
  [APP0]: 'JFIF\0',
  [APP2]: 'ICC_PROFILE\0',
  [APP14]: 'Adobe',
};

/**
 * Removes EXIF, XMP, IPTC, thumbnails and comments without re-encoding.
 * The orientation tag is removed too, so the pixels must already be upright.
 *
 * @param {Uint8Array} jpegBytes
 * @returns {Uint8Array}
 */
export function stripJpegMetadata(jpegBytes) {
  const outputChunks = [
    jpegBytes.subarray(0, MARKER_LENGTH),
    ...parseSegments(jpegBytes)
      .filter(segment => !isMetadata(segment))
      .map(segment => segment.bytes),
  ];

  const result = new Uint8Array(jpegBytes.length);
  let byteCount = 0;
  for (const chunk of outputChunks) {
    result.set(chunk, byteCount);
    byteCount += chunk.length;
  }
  return result.slice(0, byteCount);
}

/** @returns {{width: number, height: number}} The size in pixels. */
export function readJpegSize(jpegBytes) {
  const frame = parseSegments(jpegBytes).find(({marker}) =>
    FRAME_MARKERS.includes(marker),
  );
  if (!frame) {
    throw new Error('jpegBytes has no start-of-frame segment');
  }
  return {
    width: readUint16(frame.bytes, 7),
    height: readUint16(frame.bytes, 5),
  };
}

// The last segment runs from the first scan to the end of the file.
function parseSegments(jpegBytes) {
  if (jpegBytes[0] !== MARKER_PREFIX || jpegBytes[1] !== START_OF_IMAGE) {
    throw new Error('jpegBytes does not begin with a start-of-image marker');
  }

  const segments = [];
  let offset = MARKER_LENGTH;
  while (jpegBytes[offset] === MARKER_PREFIX) {
    const marker = jpegBytes[offset + 1];
    if (marker === START_OF_SCAN) {
      return [...segments, {marker, bytes: jpegBytes.subarray(offset)}];
    }
    const endOffset =
      offset + MARKER_LENGTH + readUint16(jpegBytes, offset + MARKER_LENGTH);
    segments.push({marker, bytes: jpegBytes.subarray(offset, endOffset)});
    offset = endOffset;
  }
  throw new Error(`jpegBytes has no marker at offset ${offset}`);
}

// Application segments and the comment segment all have codes from APP0 up.
function isMetadata({marker, bytes}) {
  if (marker < APP0) {
    return false;
  }
  const identifier = COLOR_SEGMENT_IDENTIFIERS[marker];
  return !identifier || readAscii(bytes, identifier.length) !== identifier;
}

function readAscii(segmentBytes, length) {
  return String.fromCharCode(
    ...segmentBytes.subarray(
      SEGMENT_HEADER_LENGTH,
      SEGMENT_HEADER_LENGTH + length,
    ),
  );
}

function readUint16(bytes, offset) {
  return bytes[offset] * 256 + bytes[offset + 1];
}
