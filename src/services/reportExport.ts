import { getPageSize } from '../domain/report/pageSize';
import type { ReportContent } from '../domain/report/reportContent';
import { renderReportHtml } from '../domain/report/reportHtml';
import type { Ports } from '../ports/Ports';
import type { Calendar } from './calendar';

export interface ReportExport {
  /** Resolves when the share sheet closes. Rejects when rendering or sharing fails. */
  shareReport(content: ReportContent): Promise<void>;
}

interface Dependencies extends Pick<Ports, 'fileSharing' | 'pdfRenderer' | 'systemSettings'> {
  calendar: Calendar;
}

export function createReportExport({
  calendar,
  fileSharing,
  pdfRenderer,
  systemSettings,
}: Dependencies): ReportExport {
  return {
    async shareReport(content) {
      const uri = await pdfRenderer.renderPdf({
        fileName: `progress-report-${calendar.getToday().replaceAll('-', '')}.pdf`,
        html: renderReportHtml(content),
        pageSize: getPageSize(systemSettings.getLocale().regionCode),
      });
      await fileSharing.shareFile(uri, 'pdf');
    },
  };
}
