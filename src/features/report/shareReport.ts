import { getPaperSize } from '@/domain/paperSize';
import type { SharedPdf } from '@/services/FileService';
import type { AppContext } from '@/state/AppContext';
import { createDateFormat } from '@/state/dateFormat';
import { readReportData, type ReportOptions } from '@/state/report/readReportData';

export async function buildReport(context: AppContext, options: ReportOptions): Promise<SharedPdf> {
  const locale = context.services.locale.getSettings();
  const data = await readReportData(context, options);
  // A static import would evaluate echarts at startup.
  const { renderReportHtml } = await import('./renderReportHtml');
  return {
    fileName: `wellbeing-summary-${data.currentLocalDate}.pdf`,
    html: renderReportHtml(data, createDateFormat(locale)),
    paperSize: getPaperSize(locale.regionCode),
  };
}

export async function shareReport(context: AppContext, options: ReportOptions): Promise<void> {
  await context.services.files.sharePdfFile(await buildReport(context, options));
}
