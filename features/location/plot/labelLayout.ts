import type { Point, Size } from './projection';

export type Box = Point & Size;

/** A label starts with a square icon, whose centre belongs on `anchor`. */
export interface LabelRequest extends Size {
  anchor: Point;
  /** How far the label may move from its anchor before it is left out. */
  maxOffset: number;
}

const GAP = 3;
const OFFSET_STEP = 14;
const DIRECTION_COUNT = 12;

function isOverlapping(left: Box, right: Box): boolean {
  return (
    left.x < right.x + right.width + GAP &&
    right.x < left.x + left.width + GAP &&
    left.y < right.y + right.height + GAP &&
    right.y < left.y + left.height + GAP
  );
}

function findFreeBox(request: LabelRequest, area: Size, occupiedBoxes: Box[]): Box | undefined {
  const { anchor, width, height, maxOffset } = request;
  for (let offset = 0; offset <= maxOffset; offset += OFFSET_STEP) {
    for (let index = 0; index < (offset === 0 ? 1 : DIRECTION_COUNT); index += 1) {
      const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
      const x = anchor.x - height / 2 + offset * Math.cos(angle);
      const y = anchor.y - height / 2 + offset * Math.sin(angle);
      const box = {
        x: Math.max(GAP, Math.min(x, area.width - width - GAP)),
        y: Math.max(GAP, Math.min(y, area.height - height - GAP)),
        width,
        height,
      };
      if (!occupiedBoxes.some((occupiedBox) => isOverlapping(box, occupiedBox))) return box;
    }
  }
  return undefined;
}

/** Gives each label, in order, the nearest box inside `area` that overlaps nothing, or undefined if there is none. */
export function layOutLabels(requests: LabelRequest[], area: Size, reservedBoxes: Box[] = []): (Box | undefined)[] {
  const occupiedBoxes = [...reservedBoxes];
  return requests.map((request) => {
    const box = findFreeBox(request, area, occupiedBoxes);
    if (box) occupiedBoxes.push(box);
    return box;
  });
}
