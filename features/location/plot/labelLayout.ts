import type { Point, Size } from './projection';

export type Box = Point & Size;

/** Where a label may go. It consists of a square icon and a text, in the order of `direction`. */
export interface LabelBox extends Box {
  direction: 'row' | 'row-reverse' | 'column' | 'column-reverse';
  iconCentre: Point;
  /** The icon is not on the position that the label names. */
  isDisplaced?: boolean;
}

const GAP = 3;
const MARKER_OFFSETS = [30, 44, 58, 72, 86, 100, 114, 128];
const ANGLE_COUNT = 12;
/** A position this close to the centre of an undisplaced icon shares that icon. */
const ICON_TOLERANCE = 12;

function listRowBoxes(iconCentre: Point, { width, height }: Size): LabelBox[] {
  const row = { y: iconCentre.y - height / 2, width, height, iconCentre };
  return [
    { ...row, x: iconCentre.x - height / 2, direction: 'row' },
    { ...row, x: iconCentre.x + height / 2 - width, direction: 'row-reverse' },
  ];
}

/** Lists the boxes on `anchor` and then around it, nearest first. */
export function listMarkerBoxes(anchor: Point, size: Size): LabelBox[] {
  const displacedBoxes = MARKER_OFFSETS.flatMap((offset) =>
    Array.from({ length: ANGLE_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / ANGLE_COUNT;
      const iconCentre = { x: anchor.x + offset * Math.cos(angle), y: anchor.y + offset * Math.sin(angle) };
      return listRowBoxes(iconCentre, size).map((box) => ({ ...box, isDisplaced: true }));
    }).flat(),
  );
  return [...listRowBoxes(anchor, size), ...displacedBoxes];
}

/** Lists the boxes with the icon on `anchor` and the name on each side, then with no name. `size` is that of a row. */
export function listLandmarkBoxes(anchor: Point, size: Size): LabelBox[] {
  const width = size.width - size.height;
  const column = { x: anchor.x - width / 2, width, height: 2 * size.height, iconCentre: anchor };
  return [
    ...listRowBoxes(anchor, size),
    { ...column, y: anchor.y - 0.5 * size.height, direction: 'column' },
    { ...column, y: anchor.y - 1.5 * size.height, direction: 'column-reverse' },
    ...listRowBoxes(anchor, { width: size.height, height: size.height }),
  ];
}

function isOverlapping(left: Box, right: Box): boolean {
  return (
    left.x < right.x + right.width + GAP &&
    right.x < left.x + left.width + GAP &&
    left.y < right.y + right.height + GAP &&
    right.y < left.y + left.height + GAP
  );
}

function isInside({ x, y, width, height }: Box, area: Size): boolean {
  return x >= 0 && y >= 0 && x + width <= area.width && y + height <= area.height;
}

function isHiding(box: LabelBox, point: Point): boolean {
  const isUnderIcon = Math.hypot(point.x - box.iconCentre.x, point.y - box.iconCentre.y) <= ICON_TOLERANCE;
  return (box.isDisplaced || !isUnderIcon) && isOverlapping(box, { ...point, width: 0, height: 0 });
}

interface LayoutConstraints {
  area: Size;
  reservedBoxes: Box[];
  /** Positions that no label may hide. */
  visiblePoints: Point[];
}

interface LabelRequest {
  candidates: LabelBox[];
  /** Other labels cover this box only if they have no other free candidate. */
  protectedBox?: Box;
}

/** Gives each label, in order, the first of its candidate boxes that is free. A label with none is left out. */
export function layOutLabels<Label extends LabelRequest>(
  labels: Label[],
  { area, reservedBoxes, visiblePoints }: LayoutConstraints,
): Map<Label, LabelBox> {
  const boxes = new Map<Label, LabelBox>();
  for (const label of labels) {
    const occupiedBoxes = [...reservedBoxes, ...boxes.values()];
    const protectedBoxes = labels.flatMap((other) => (other !== label && other.protectedBox) || []);
    const findFreeBox = (obstacles: Box[]): LabelBox | undefined =>
      label.candidates.find(
        (box) =>
          isInside(box, area) &&
          !obstacles.some((obstacle) => isOverlapping(box, obstacle)) &&
          !visiblePoints.some((point) => isHiding(box, point)),
      );
    const freeBox = findFreeBox([...occupiedBoxes, ...protectedBoxes]) ?? findFreeBox(occupiedBoxes);
    if (freeBox) boxes.set(label, freeBox);
  }
  return boxes;
}
