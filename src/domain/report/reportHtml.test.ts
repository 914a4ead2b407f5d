import { buildTestReport } from '../../../test/reportBuilders';
import { renderReportHtml } from './reportHtml';

function extractText(html: string) {
  return html.replace(/(<[^>]+>|\s)+/g, ' ');
}

test.each([
  ['the target range', 'Target zone: 100–116 bpm 60–70% of a maximum'],
  ['the column headings', 'Week Minutes in zone Rides Average bpm Highest bpm'],
  ['a week with a ride', '10 May – 13 May 20 1 108 128'],
  ['a week without a ride', '3 May – 9 May 0 0 — —'],
  ['the total', 'All 12 weeks 20 1 108 128'],
])('prints %s', (_, expectedText) => {
  expect(extractText(renderReportHtml(buildTestReport()))).toContain(expectedText);
});

test('references no external resource', () => {
  expect(renderReportHtml(buildTestReport())).not.toMatch(/src=|href=|url\(|@import/);
});
