import * as fc from 'fast-check';

import { adjustCrop, createCenteredCrop, getCropRectangle } from './crop';

const LANDSCAPE = { width: 400, height: 300 };

function getRectangleAfter(adjustment: Parameters<typeof adjustCrop>[2]) {
  const crop = adjustCrop(createCenteredCrop(LANDSCAPE), LANDSCAPE, adjustment);
  return getCropRectangle(crop, LANDSCAPE);
}

test('starts as the largest centred square', () => {
  expect(getRectangleAfter({})).toEqual({ originX: 50, originY: 0, width: 300, height: 300 });
});

test('zooms around the centre', () => {
  expect(getRectangleAfter({ zoomFactor: 3 })).toEqual({
    originX: 150,
    originY: 100,
    width: 100,
    height: 100,
  });
});

test('moving the photo right selects a region further left', () => {
  expect(getRectangleAfter({ moveX: 0.1 }).originX).toBe(20);
});

test('any sequence of adjustments gives a square inside the photo', () => {
  const side = fc.integer({ min: 4, max: 8000 });
  const move = fc.double({ min: -2, max: 2, noNaN: true });
  const zoomFactor = fc.double({ min: 0.1, max: 10, noNaN: true });
  const adjustments = fc.array(fc.record({ moveX: move, moveY: move, zoomFactor }));

  fc.assert(
    fc.property(fc.record({ width: side, height: side }), adjustments, (size, sequence) => {
      const crop = sequence.reduce(
        (current, adjustment) => adjustCrop(current, size, adjustment),
        createCenteredCrop(size),
      );
      const { originX, originY, width, height } = getCropRectangle(crop, size);

      expect(width).toBe(height);
      expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
      expect(originX + width).toBeLessThanOrEqual(size.width);
      expect(originY + height).toBeLessThanOrEqual(size.height);
    }),
  );
});
