// Prints the summary for a doctor in Chromium, and fails unless each sample without notes has 1 page.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { ASSESSMENT_ITEM_COUNT } from '@/domain/assessment';
import { addDays, getTrailingRange, isInRange } from '@/domain/localDate';
import { MAX_NAME_LENGTH } from '@/domain/profile';
import { renderReportHtml } from '@/features/report/renderReportHtml';
import { createDateFormat } from '@/state/dateFormat';
import type { ReportData } from '@/state/report/readReportData';
import { buildAssessment, buildCheckIn } from '../dev/builders';
import { generateThreeMonthHistory } from '../dev/simulation/histories';
import { findChromium } from './findChromium';
import { OUTPUT_DIRECTORY } from './screenshots/captureState';

const CURRENT_LOCAL_DATE = '2027-01-14';
/** Leaves a margin for a phone's print engine, whose fonts and scale differ from Chromium's. */
const PRINT_SCALE = 1.07;
const DATE_FORMAT = createDateFormat({
  languageTag: 'en-US',
  regionCode: 'US',
  uses24HourClock: false,
  firstWeekday: 7,
});

const history = generateThreeMonthHistory(CURRENT_LOCAL_DATE);
const typicalData: ReportData = {
  currentLocalDate: CURRENT_LOCAL_DATE,
  dayCount: 90,
  shouldIncludeNotes: false,
  profile: { firstName: 'Ruth', recipientType: 'parent', hasCaringEnded: false },
  recentCheckIns: history.checkIns,
  assessments: history.assessments.filter(({ completedLocalDate }) =>
    isInRange(completedLocalDate, getTrailingRange(CURRENT_LOCAL_DATE, 90)),
  ),
};

/** The widest name, both findings, and more assessments than the table lists. */
const longestData: ReportData = {
  ...typicalData,
  dayCount: 30,
  profile: {
    firstName: 'W'.repeat(MAX_NAME_LENGTH),
    recipientType: 'spouse',
    hasCaringEnded: true,
  },
  recentCheckIns: history.checkIns.map((checkIn) =>
    isInRange(checkIn.localDate, getTrailingRange(CURRENT_LOCAL_DATE, 14))
      ? buildCheckIn(checkIn.localDate, {
          strain: Math.min(checkIn.strain + 45, 100),
          sittingWeight: 5,
        })
      : checkIn,
  ),
  assessments: [1, 2, 3, 3, 4, 5].map((answer, index) =>
    buildAssessment(addDays(CURRENT_LOCAL_DATE, 5 * index - 26), {
      answers: Array<number>(ASSESSMENT_ITEM_COUNT).fill(answer),
    }),
  ),
};

const SAMPLES: Record<string, ReportData> = {
  typical: typicalData,
  longest: longestData,
  notes: { ...typicalData, shouldIncludeNotes: true },
};

/** Chromium writes each page's dictionary uncompressed. */
function countPages(pdf: Buffer): number {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}

async function printSamples(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const [name, data] of Object.entries(SAMPLES)) {
      await page.setContent(renderReportHtml(data, DATE_FORMAT));
      for (const format of ['a4', 'letter']) {
        const outputPath = path.join(OUTPUT_DIRECTORY, `report-${name}.${format}.pdf`);
        const pageCount = countPages(
          await page.pdf({ path: outputPath, format, scale: PRINT_SCALE }),
        );
        console.log(`${outputPath}: page count ${pageCount}`);
        if (!data.shouldIncludeNotes && pageCount !== 1) {
          console.error(`${outputPath}: expected page count 1`);
          process.exitCode = 1;
        }
      }
    }
  } finally {
    await browser.close();
  }
}

printSamples();
