import { insertAiMark } from './aiMark';

const SOI = [0xff, 0xd8];
const JFIF_SEGMENT = [0xff, 0xe0, 0, 4, 1, 2];
const EXIF_SEGMENT = [0xff, 0xe1, 0, 3, 9];
const IMAGE_DATA = [0xff, 0xdb, 0, 2, 0xff, 0xd9];

test.each([
  ['no header segment', SOI],
  ['JFIF, as on Android', [...SOI, ...JFIF_SEGMENT]],
  ['JFIF and Exif, as on iOS', [...SOI, ...JFIF_SEGMENT, ...EXIF_SEGMENT]],
])('one XMP segment lies between the header and the image data: %s', (_, header) => {
  const jpeg = Buffer.from(insertAiMark(new Uint8Array([...header, ...IMAGE_DATA])));

  const segment = jpeg.subarray(header.length, -IMAGE_DATA.length);
  expect([...jpeg]).toEqual([...header, ...segment, ...IMAGE_DATA]);
  expect([segment.readUInt16BE(0), segment.readUInt16BE(2)]).toEqual([0xffe1, segment.length - 2]);
  expect(segment.subarray(4).toString()).toMatch(/^http:\/\/ns.adobe.com\/xap\/1.0\/\0<x:xmpmeta/);
});
