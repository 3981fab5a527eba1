import { layOutLabels } from './labelLayout';
import { createProjection } from './projection';

const AREA = { width: 320, height: 300 };
const LABEL = { anchor: { x: 160, y: 150 }, width: 100, height: 36, maxOffset: 120 };

it('centres the icon of a lone label on its anchor', () => {
  expect(layOutLabels([LABEL], AREA)).toEqual([{ x: 142, y: 132, width: 100, height: 36 }]);
});

it('separates five labels with the same anchor', () => {
  const boxes = layOutLabels(Array(5).fill(LABEL), AREA);

  const overlappingPairs = boxes.flatMap((left, index) =>
    boxes.slice(index + 1).filter((right) => Math.abs(left.x - right.x) < 100 && Math.abs(left.y - right.y) < 36),
  );
  expect(overlappingPairs).toEqual([]);
});

it('keeps a label inside the plot', () => {
  expect(layOutLabels([{ ...LABEL, anchor: { x: 318, y: 2 } }], AREA)).toMatchObject([{ x: 217, y: 3 }]);
});

it('leaves out a label that has no free box in reach', () => {
  expect(layOutLabels([LABEL, { ...LABEL, maxOffset: 14 }], AREA)[1]).toBeUndefined();
});

it('draws north up, with a round scale bar', () => {
  const north = { lat: 23.5, lng: 80 };
  const { toPoint, scaleBar } = createProjection([north, { lat: 23, lng: 80 }], AREA);

  expect(toPoint(north).y).toBeCloseTo(36);
  expect(scaleBar.distanceKm).toBe(20);
});

it('centres a single position', () => {
  const position = { lat: 23.17, lng: 79.95 };

  expect(createProjection([position], AREA).toPoint(position)).toEqual({ x: 160, y: 150 });
});
