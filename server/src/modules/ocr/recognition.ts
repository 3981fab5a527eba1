import type { Sharp } from 'sharp';
import { PSM, type Bbox, type Page, type Worker } from 'tesseract.js';
import { SECOND_MS } from '../../domain/time.ts';
import { findCandidates, hasStrongCandidate } from './candidates.ts';
import { createPipeline, renderGrayscale, type GrayscaleImage } from './grayscale-image.ts';
import { deskewImage, flattenIllumination } from './preprocessing.ts';

/** A phone held flat over a pass often stores the photo sideways. */
const ALTERNATIVE_ROTATIONS_DEGREES = [90, 270, 180];
/** No further rotation is tried after this time, which leaves room for one reading within the queue's timeout. */
const ROTATION_DEADLINE_MS = 5 * SECOND_MS;
const MAX_REREAD_LINE_COUNT = 3;
const LINE_MARGIN_PIXELS = 8;
const LINE_SCALE = 2;

interface LineCrop {
  /** The margin at the left and right, in line heights. */
  sideMarginRatio: number;
  stretchFactor: number;
}

/** The wide crop recovers characters that the page layout cut off. The stretched one separates blurred characters. */
const LINE_CROPS: LineCrop[] = [
  { sideMarginRatio: 5, stretchFactor: 1 },
  { sideMarginRatio: 0.5, stretchFactor: 1.3 },
];

async function recognizeText(tesseract: Worker, pipeline: Sharp, segmentationMode: PSM): Promise<Page> {
  await tesseract.setParameters({ tessedit_pageseg_mode: segmentationMode });
  const content = await pipeline.png({ compressionLevel: 1 }).toBuffer();
  return (await tesseract.recognize(content, {}, { text: true, blocks: true })).data;
}

function cropLine(page: GrayscaleImage, { x0, y0, x1, y1 }: Bbox, { sideMarginRatio, stretchFactor }: LineCrop): Sharp {
  const sideMargin = Math.ceil((y1 - y0) * sideMarginRatio);
  const left = Math.max(0, x0 - sideMargin);
  const top = Math.max(0, y0 - LINE_MARGIN_PIXELS);
  const width = Math.min(page.width, x1 + sideMargin) - left;
  const height = Math.min(page.height, y1 + LINE_MARGIN_PIXELS) - top;
  return createPipeline(page)
    .extract({ left, top, width, height })
    .resize(Math.round(width * LINE_SCALE * stretchFactor), height * LINE_SCALE, { fit: 'fill' })
    .normalise();
}

/** Returns the boxes of the lines with the best candidates. A longer candidate wins a tie. */
function selectLineBoxes({ blocks }: Page): Bbox[] {
  const lines = (blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
  const boxes = lines
    .flatMap(({ text, bbox }) => findCandidates(text).map((candidate) => ({ ...candidate, bbox })))
    .sort((left, right) => right.score - left.score || right.passNo.length - left.passNo.length)
    .map(({ bbox }) => bbox);
  return [...new Set(boxes)].slice(0, MAX_REREAD_LINE_COUNT);
}

async function readUprightImage(tesseract: Worker, image: GrayscaleImage): Promise<string[]> {
  const page = await deskewImage(image);
  // The single-block mode misreads or skips text between table rules.
  const pageResult = await recognizeText(tesseract, createPipeline(page), PSM.SPARSE_TEXT);
  const readings = [pageResult.text.replace(/\n+/g, '\n')];
  for (const box of selectLineBoxes(pageResult)) {
    for (const crop of LINE_CROPS) {
      readings.push((await recognizeText(tesseract, cropLine(page, box, crop), PSM.SINGLE_LINE)).text);
    }
  }
  return readings;
}

/** Returns the text of the whole pass, followed by further readings of the lines that may hold its number. */
export async function readPassImage(tesseract: Worker, image: GrayscaleImage): Promise<string[]> {
  const deadline = performance.now() + ROTATION_DEADLINE_MS;
  const flattened = await flattenIllumination(image);
  const uprightReadings = await readUprightImage(tesseract, flattened);
  if (uprightReadings.some(hasStrongCandidate)) return uprightReadings;

  for (const degrees of ALTERNATIVE_ROTATIONS_DEGREES) {
    if (performance.now() > deadline) break;
    const rotated = await renderGrayscale(createPipeline(flattened).rotate(degrees));
    const readings = await readUprightImage(tesseract, rotated);
    if (readings.some(hasStrongCandidate)) return readings;
  }
  return uprightReadings;
}
