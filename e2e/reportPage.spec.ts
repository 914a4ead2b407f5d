import { expect, test } from '@playwright/test';
import { listDatesInRange } from '../src/domain/localDate';
import { getPageSize } from '../src/domain/report/pageSize';
import { getReportQueryRange } from '../src/domain/report/report';
import { renderReportHtml } from '../src/domain/report/reportHtml';
import { calculateZoneBands } from '../src/domain/zones';
import { buildProfile, buildRide } from '../test/builders';
import { buildTestReport } from '../test/reportBuilders';

const PAGE_SIZES = { A4: getPageSize('GB'), Letter: getPageSize('US') };
const POINTS_PER_CSS_PIXEL = { Android: 0.75, iOS: 0.8 };
/** Portuguese has some of the widest dates: `22 de mar. – 28 de mar.`. */
const LANGUAGE_TAGS = ['en-US', 'pt-BR'];

/** Every note at its longest, and the most digits in every column. */
function renderFullestReport(languageTag: string) {
  const profile = buildProfile({
    takesHrMedication: true,
    zoneMethod: 'custom',
    customZoneBands: calculateZoneBands(170),
    customZoneSource: 'talkTest',
    upperLimitBpm: 140,
  });
  const rides = listDatesInRange(getReportQueryRange('2027-05-13')).flatMap((localDate, dayIndex) =>
    [180, 190, 200].map((maxHr) =>
      buildRide({
        localDate,
        secInTarget: 2400 + 20 * dayIndex,
        zoneBands: calculateZoneBands(maxHr),
      }),
    ),
  );
  return renderReportHtml(buildTestReport({ profile, rides, languageTag }));
}

function countPdfPages(pdf: Buffer) {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

for (const [paperName, { widthPt, heightPt }] of Object.entries(PAGE_SIZES)) {
  for (const [platform, pointsPerPixel] of Object.entries(POINTS_PER_CSS_PIXEL)) {
    for (const languageTag of LANGUAGE_TAGS) {
      test.describe(`the fullest ${languageTag} report on ${paperName} at the ${platform} scale`, () => {
        test.use({ viewport: { width: Math.floor(widthPt / pointsPerPixel), height: 1200 } });
        test.beforeEach(({ page }) => page.setContent(renderFullestReport(languageTag)));

        test('prints as one page', async ({ page }, testInfo) => {
          const pdf = await page.pdf({
            path: testInfo.outputPath('report.pdf'),
            width: `${widthPt / 72}in`,
            height: `${heightPt / 72}in`,
            scale: pointsPerPixel / POINTS_PER_CSS_PIXEL.Android,
          });

          expect(countPdfPages(pdf)).toBe(1);
        });

        test('keeps the table inside the margins', async ({ page }) => {
          const table = await page.getByRole('table').boundingBox();
          const title = await page.getByRole('heading', { level: 1 }).boundingBox();

          expect(table.width).toBeCloseTo(title.width, 0);
        });
      });
    }
  }
}
