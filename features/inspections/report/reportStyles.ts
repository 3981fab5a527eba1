import { PDF_MARGIN_POINTS } from '@/services/device/types';
import { lightColors as colors } from '@/theme/colors';
import type { Markup } from './markup';

/** A printer may drop background colours, so meaning is carried by text and borders. */
export const REPORT_STYLES: Markup = {
  source: `
    @page { size: A4; margin: ${PDF_MARGIN_POINTS}pt; }
    body { margin: 0; font: 10.5pt/1.45 'Noto Sans', 'Noto Sans Devanagari', sans-serif; color: ${colors.textPrimary};
      overflow-wrap: break-word; word-break: break-word; }
    header { padding-bottom: 6pt; border-bottom: 2pt solid ${colors.header}; color: ${colors.header}; }
    header strong { display: block; font-size: 13pt; }
    h1 { margin: 0; font-size: 17pt; line-height: 1.35; }
    h2 { margin: 12pt 0 4pt; font-size: 11.5pt; color: ${colors.primary}; page-break-after: avoid; }
    p { margin: 0; }
    table { width: 100%; border-collapse: collapse; }
    tr, img, footer { page-break-inside: avoid; }
    th, td { padding: 3pt 4pt 3pt 0; border-bottom: 0.5pt solid ${colors.divider}; text-align: left; vertical-align: top; }
    th { width: 30%; font-weight: normal; color: ${colors.textTertiary}; }
    .summary { display: flex; align-items: center; justify-content: space-between; margin: 10pt 0; }
    .score { flex: none; margin-left: 12pt; padding: 4pt 14pt; border: 1.5pt solid ${colors.primary};
      border-radius: 8pt; text-align: center; }
    .score strong { display: block; font-size: 24pt; line-height: 1.2; color: ${colors.primary}; }
    .position { width: 20pt; color: ${colors.textTertiary}; }
    .result { width: 70pt; font-weight: bold; text-align: right; }
    .pass { color: ${colors.success}; }
    .fail { color: ${colors.danger}; }
    .na, .note { color: ${colors.textTertiary}; }
    .remarks { white-space: pre-wrap; }
    .photos { page-break-before: always; }
    img { max-width: 48%; max-height: 330pt; margin: 0 1% 8pt 0; vertical-align: top; }
    footer { display: flex; align-items: flex-end; justify-content: space-between; padding-top: 40pt; font-size: 8.5pt;
      page-break-before: avoid; }
    .signature { flex: none; width: 160pt; padding-top: 3pt; border-top: 0.5pt solid ${colors.textTertiary};
      text-align: center; }`,
};
