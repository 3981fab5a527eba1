import { layOutLabels, listLandmarkBoxes, listMarkerBoxes } from './labelLayout';
import { createProjection, listFramedPositions } from './projection';

const AREA = { width: 320, height: 300 };
const CENTRE = { x: 160, y: 150 };
const LABEL_SIZE = { width: 100, height: 36 };

function findBoxes(candidateLists, constraints = {}) {
  const labels = candidateLists.map((candidates) => ({ candidates }));
  return [...layOutLabels(labels, { area: AREA, reservedBoxes: [], visiblePoints: [], ...constraints }).values()];
}

it('centres the icon of a lone label on its anchor', () => {
  expect(findBoxes([listMarkerBoxes(CENTRE, LABEL_SIZE)])).toMatchObject([{ x: 142, y: 132, direction: 'row' }]);
});

it('separates five labels with the same anchor', () => {
  const boxes = findBoxes(Array(5).fill(listMarkerBoxes(CENTRE, LABEL_SIZE)));

  const overlappingPairs = boxes.flatMap((left, index) =>
    boxes.slice(index + 1).filter((right) => Math.abs(left.x - right.x) < 100 && Math.abs(left.y - right.y) < 36),
  );
  expect(boxes).toHaveLength(5);
  expect(overlappingPairs).toEqual([]);
});

it('reverses a label at the right edge, so that its icon stays on the anchor', () => {
  expect(findBoxes([listMarkerBoxes({ x: 290, y: 150 }, LABEL_SIZE)])).toMatchObject([
    { x: 208, direction: 'row-reverse', iconCentre: { x: 290, y: 150 } },
  ]);
});

it("keeps a label off another marker's position", () => {
  const boxes = findBoxes([listMarkerBoxes(CENTRE, LABEL_SIZE)], { visiblePoints: [CENTRE, { x: 210, y: 150 }] });

  expect(boxes).toMatchObject([{ x: 78, direction: 'row-reverse' }]);
});

it("keeps the icon of a displaced label off another marker's position", () => {
  const visiblePoints = [CENTRE, { x: 190, y: 150 }, { x: 110, y: 150 }];

  const [box] = findBoxes([listMarkerBoxes(CENTRE, LABEL_SIZE)], { visiblePoints });

  expect(box.iconCentre.y).toBeCloseTo(176, 0);
});

it('puts the name of a landmark under its icon when both sides are taken', () => {
  const reservedBoxes = [
    { x: 0, y: 0, width: 100, height: 300 },
    { x: 220, y: 0, width: 100, height: 300 },
  ];

  expect(findBoxes([listLandmarkBoxes(CENTRE, LABEL_SIZE)], { reservedBoxes })).toMatchObject([
    { x: 128, y: 132, direction: 'column' },
  ]);
});

it('keeps only the icon of a landmark whose name has no room', () => {
  const candidates = listLandmarkBoxes({ x: 20, y: 20 }, LABEL_SIZE);

  expect(findBoxes([candidates], { area: { width: 40, height: 40 } })).toMatchObject([{ width: 36, height: 36 }]);
});

it('leaves out a landmark that a marker covers', () => {
  expect(findBoxes([listMarkerBoxes(CENTRE, LABEL_SIZE), listLandmarkBoxes(CENTRE, LABEL_SIZE)])).toHaveLength(1);
});

describe('a protected box beside a marker', () => {
  const markerLabel = { candidates: listMarkerBoxes(CENTRE, LABEL_SIZE).slice(0, 2) };

  function findMarkerBox(protectedBox) {
    const labels = [markerLabel, { candidates: [], protectedBox }];
    return layOutLabels(labels, { area: AREA, reservedBoxes: [], visiblePoints: [] }).get(markerLabel);
  }

  it("moves the marker's label to the other side", () => {
    expect(findMarkerBox({ x: 200, y: 140, width: 22, height: 22 })).toMatchObject({ direction: 'row-reverse' });
  });

  it('is covered by a label with no other candidate', () => {
    expect(findMarkerBox({ x: 150, y: 140, width: 22, height: 22 })).toMatchObject({ direction: 'row' });
  });
});

it('frames the markers with the origin and their nearest landmarks, and no other', () => {
  const marker = { lat: 23.2, lng: 80 };
  const nearest = { lat: 23.1, lng: 80 };
  const origin = { lat: 23.8, lng: 80.4, isOrigin: true };

  expect(listFramedPositions([marker], [{ lat: 23.2, lng: 77.4 }, nearest, origin])).toEqual([marker, origin, nearest]);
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
