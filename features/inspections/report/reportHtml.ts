import type { TextContext } from '@/features/modules/types';
import type { Inspection } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { listInspectionDetails } from '../inspectionDetails';
import { describeScore, formatScore, getItemText } from '../presentation';
import { html, type Markup } from './markup';
import { REPORT_STYLES } from './reportStyles';

export interface ReportContext extends TextContext {
  language: string;
  organisationName: string;
}

function renderChecklist({ checklist }: Inspection, { t, language }: ReportContext): Markup {
  const rows = checklist.map(
    (entry, index) =>
      html`<tr>
        <td class="position">${index + 1}</td>
        <td>${getItemText(entry, language)}</td>
        <td class="result ${entry.result}">${t(`inspections.results.${entry.result}`)}</td>
      </tr>`,
  );
  return html`<h2>${t('inspections.checklist')}</h2>
    <table>
      ${rows}
    </table>`;
}

function renderPhotos({ siteName }: Inspection, photoDataUrls: string[], { t }: ReportContext): Markup {
  return html`<section class="photos">
    <h2>${joinDetails(t('inspections.photos'), siteName)}</h2>
    ${photoDataUrls.map((url) => html`<img alt="" src="${url}" />`)}
  </section>`;
}

/** Returns a self-contained document: the photos are embedded, and it can load nothing else. */
export function buildReportHtml(inspection: Inspection, photoDataUrls: string[], context: ReportContext): string {
  const { t, dates, language, organisationName } = context;
  // A document outlives the current year, so every date is written in full.
  const formatDate = (date: string): string => dates.formatPattern(date, 'd MMMM yyyy');
  const detailRows = listInspectionDetails(inspection, context, formatDate).map(
    ({ label, value }) =>
      html`<tr>
        <th>${label}</th>
        <td>${value}</td>
      </tr>`,
  );
  const earlierScores = inspection.earlierScores.map(
    ({ completedAt, complianceScore }) => `${formatDate(dates.toDate(completedAt))}: ${formatScore(complianceScore)}`,
  );

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${joinDetails(t('inspections.report'), inspection.siteName)}</title>
        <style>
          ${REPORT_STYLES}
        </style>
      </head>
      <body>
        <header><strong>${organisationName}</strong>${t('inspections.report')}</header>
        <div class="summary">
          <div>
            <h1>${inspection.siteName}</h1>
            <p class="note">
              ${joinDetails(t(`inspections.siteTypes.${inspection.siteType}`), describeScore(t, inspection.checklist))}
            </p>
          </div>
          <div class="score"><strong>${formatScore(inspection.complianceScore)}</strong>${t('inspections.score')}</div>
        </div>
        <table>
          ${detailRows}
        </table>
        ${renderChecklist(inspection, context)}
        <h2>${t('inspections.remarks')}</h2>
        <p class="remarks">${inspection.remarks || t('inspections.noRemarks')}</p>
        ${
          earlierScores.length > 0 &&
          html`<h2>${t('inspections.earlierScores')}</h2>
            <p>${joinDetails(...earlierScores)}</p>`
        }
        <footer>
          <p class="note">${t('inspections.reportId', { id: inspection.id })}</p>
          <p class="signature">${inspection.inspectorName}<br />${t('inspections.inspector')}</p>
        </footer>
        ${photoDataUrls.length > 0 && renderPhotos(inspection, photoDataUrls, context)}
      </body>
    </html>`.source;
}
