import escape from 'lodash/escape';
import { formatBpm } from '../format';
import type { ReportContent, ReportRow } from './reportContent';

/**
 * expo-print lays the page out in the platform's web view, without margins or network.
 * - The body's padding is the margin, because iOS does not reliably apply `@page` margins.
 * - Bars are borders, because printing may omit backgrounds.
 * - WebKit prints a CSS pixel as 0.8 pt and Chromium as 0.75 pt, so nothing has a fixed width or
 *   height and the page must still fit when 7% larger.
 */
const STYLE_SHEET = `
  @page { margin: 0; }
  html { -webkit-text-size-adjust: none; }
  body { margin: 0; padding: 36pt 40pt 30pt; color: #000; font: 16pt/1.25 Helvetica, Arial, sans-serif; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 26pt; color: #0b5d3b; }
  h2 { font-size: 20pt; margin: 12pt 0 2pt; }
  table { width: 100%; margin: 12pt 0 8pt; border-collapse: collapse; }
  th, td { padding: 4pt 0 4pt 12pt; text-align: right; white-space: nowrap; }
  th:first-child { padding-left: 0; text-align: left; }
  thead th { vertical-align: bottom; border-bottom: 2pt solid #000; }
  thead .minutes { text-align: left; }
  tbody th { font-weight: normal; }
  tbody tr { border-bottom: 0.75pt solid #bbb; }
  tfoot tr { border-top: 2pt solid #000; font-weight: bold; }
  .bar { width: 100%; padding-left: 8pt; }
  .bar div { border-top: 12pt solid #1fa866; }
  footer { font-size: 14pt; }
`;

function renderRow({ label, inTargetMin, barRatio, rideCount, avgHr, maxHr }: ReportRow): string {
  return `
    <tr>
      <th scope="row">${escape(label)}</th>
      <td><b>${inTargetMin}</b></td>
      <td class="bar"><div style="width: ${Math.round(barRatio * 100)}%"></div></td>
      <td>${rideCount}</td>
      <td>${formatBpm(avgHr)}</td>
      <td>${formatBpm(maxHr)}</td>
    </tr>`;
}

export function renderReportHtml(content: ReportContent): string {
  return `<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>E-bike progress report</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>
        <h1>E-bike progress report</h1>
        <p>${escape(content.period)}</p>
        <h2>Target zone: ${escape(content.targetRange)} bpm</h2>
        ${content.rangeNotes.map((note) => `<p>${escape(note)}</p>`).join('')}
        <table>
          <thead>
            <tr>
              <th>Week</th>
              <th class="minutes" colspan="2">Minutes<br>in zone</th>
              <th>Rides</th>
              <th>Average<br>bpm</th>
              <th>Highest<br>bpm</th>
            </tr>
          </thead>
          <tbody>${content.rows.map(renderRow).join('')}</tbody>
          <tfoot>${renderRow({ ...content.total, label: 'All 12 weeks', barRatio: 0 })}</tfoot>
        </table>
        <footer>
          Heart rate in beats per minute (bpm), from a strap or watch during rides.
          Recorded by E Bike Heart Rate, a wellness tool and not a medical device.
        </footer>
      </body>
    </html>`;
}
