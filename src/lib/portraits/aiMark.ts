const SOI_LENGTH = 2;
const MARKER_LENGTH = 2;
const LENGTH_FIELD_SIZE = 2;
const APP0_MARKER = 0xffe0;
const APP1_MARKER = 0xffe1;

const XMP_PAYLOAD =
  'http://ns.adobe.com/xap/1.0/\0' +
  '<x:xmpmeta xmlns:x="adobe:ns:meta/">' +
  '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
  '<rdf:Description rdf:about=""' +
  ' xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/"' +
  ' Iptc4xmpExt:DigitalSourceType=' +
  '"http://cv.iptc.org/newscodes/digitalsourcetype/trainedAlgorithmicMedia"/>' +
  '</rdf:RDF></x:xmpmeta>';

function buildXmpSegment(): Uint8Array {
  const payload = new TextEncoder().encode(XMP_PAYLOAD);
  const segment = new Uint8Array(MARKER_LENGTH + LENGTH_FIELD_SIZE + payload.length);
  const view = new DataView(segment.buffer);
  view.setUint16(0, APP1_MARKER);
  view.setUint16(MARKER_LENGTH, LENGTH_FIELD_SIZE + payload.length);
  segment.set(payload, MARKER_LENGTH + LENGTH_FIELD_SIZE);
  return segment;
}

/** JFIF (APP0) and Exif (APP1) must lead the file, so XMP goes after them. */
function findInsertionOffset(jpeg: Uint8Array): number {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  let offset = SOI_LENGTH;
  while ([APP0_MARKER, APP1_MARKER].includes(view.getUint16(offset))) {
    offset += MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
  }
  return offset;
}

/** Returns `jpeg` with the IPTC metadata that marks it as AI-generated. */
export function insertAiMark(jpeg: Uint8Array): Uint8Array<ArrayBuffer> {
  const segment = buildXmpSegment();
  const offset = findInsertionOffset(jpeg);
  const markedJpeg = new Uint8Array(jpeg.length + segment.length);
  markedJpeg.set(jpeg.subarray(0, offset));
  markedJpeg.set(segment, offset);
  markedJpeg.set(jpeg.subarray(offset), offset + segment.length);
  return markedJpeg;
}
