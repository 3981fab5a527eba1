import { PSM, type Worker } from 'tesseract.js';
import { createPipeline, type GrayscaleImage } from './grayscale-image.ts';
import { deskewImage, flattenIllumination } from './preprocessing.ts';

export async function readPassImage(tesseract: Worker, image: GrayscaleImage): Promise<string[]> {
  const page = await deskewImage(await flattenIllumination(image));
  await tesseract.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK, user_defined_dpi: '300' });
  const { data } = await tesseract.recognize(await createPipeline(page).png({ compressionLevel: 1 }).toBuffer());
  return [data.text];
}
