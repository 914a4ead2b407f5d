import { formatCompactDate } from '../domain/localDate';
import { getPageSize } from '../domain/report/pageSize';
import type { ReportContent } from '../domain/report/reportContent';
import { renderReportHtml } from '../domain/report/reportHtml';
import type { Ports } from '../ports/Ports';
import type { Calendar } from './calendar';
import type { FileExport } from './fileExport';

export interface ReportExport {
  /** Resolves when the share sheet closes. Rejects when rendering or sharing fails. */
  shareReport(content: ReportContent): Promise<void>;
}

interface Dependencies extends Pick<Ports, 'pdfRenderer' | 'systemSettings'> {
  calendar: Calendar;
  fileExport: FileExport;
}

export function createReportExport({
  calendar,
  fileExport,
  pdfRenderer,
  systemSettings,
}: Dependencies): ReportExport {
  return {
    async shareReport(content) {
      const html = renderReportHtml(content);
      const pageSize = getPageSize(systemSettings.getLocale().regionCode);
      await fileExport.exportFile({
        fileName: `progress-report-${formatCompactDate(calendar.getToday())}.pdf`,
        format: 'pdf',
        writeFile: (fileName) => pdfRenderer.renderPdf({ fileName, html, pageSize }),
      });
    },
  };
}
