import { encodeHTML } from 'zrender/lib/core/dom.js';
import { vNodeToString } from 'zrender/lib/svg/core.js';
import { buildChartNode } from '@/components/chart/buildChartNode';
import { listAxisLabels, listMarkerIndexes } from '@/components/chart/chartModel';
import { SUBSCALE_BAND_LABELS, SUBSCALE_NAMES } from '@/content/assessmentLabels';
import { DISCLAIMER } from '@/content/disclaimer';
import { INSTRUMENT } from '@/content/instrument';
import {
  describeCaringRole,
  describeReportFinding,
  REPORT_BAND_LABELS,
  REPORT_METHOD,
} from '@/content/reportText';
import { DIMENSION_STRAIN_NAMES } from '@/content/trendText';
import { MIN_HIGH_SCORE, MIN_MODERATE_SCORE, SUBSCALES } from '@/domain/assessment';
import { DIMENSIONS, type CheckIn } from '@/domain/checkIn';
import { listTodayInsights } from '@/domain/insightSelection';
import { MIN_RED_STRAIN } from '@/domain/strain';
import { calculateTrend, filterCheckIns, type Trend, type TrendAverages } from '@/domain/trend';
import type { DateFormat } from '@/state/dateFormat';
import type { ReportData } from '@/state/report/readReportData';
import { REPORT_COLORS, REPORT_FONT_FAMILY, REPORT_STYLES } from './reportStyles';

// Every interpolated string that the user can influence goes through `encodeHTML`.

/** More rows would not fit on one page. */
const MAX_ASSESSMENT_COUNT = 4;
const CHART_SIZE = { width: 720, height: 190, fontSize: 12 };
const AXIS_LABEL_COUNT = 5;

/** A self-contained document: one page, then the notes if `data.shouldIncludeNotes`. */
export function renderReportHtml(data: ReportData, dateFormat: DateFormat): string {
  const { profile, recentCheckIns, currentLocalDate, dayCount } = data;
  const trend = calculateTrend(recentCheckIns, currentLocalDate, dayCount);
  const { startDate, endDate, averages } = trend.summary;
  const period = [startDate, endDate].map((date) => dateFormat.formatDate(date, 'monthDayYear'));
  const subtitle = [profile.firstName, describeCaringRole(profile), period.join(' to ')];

  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Caregiver wellbeing summary</title>
<style>${REPORT_STYLES}</style>
</head>
<body>
<header>
  <h1>Caregiver wellbeing summary</h1>
  <p>${encodeHTML(subtitle.filter(Boolean).join(' · '))}</p>
</header>
${averages ? renderCheckInSections(data, trend, averages, dateFormat) : '<h2>Strain</h2><p>No check-ins in this period.</p>'}
${renderAssessments(data, dateFormat)}
<footer>
  <p>${REPORT_METHOD}</p>
  ${data.assessments.length > 0 ? `<p>${encodeHTML(INSTRUMENT.attribution)}</p>` : ''}
  <p>${DISCLAIMER}</p>
</footer>
${data.shouldIncludeNotes ? renderNotes(filterCheckIns(recentCheckIns, trend.summary), dateFormat) : ''}
</body>
</html>`;
}

function renderCheckInSections(
  data: ReportData,
  trend: Trend,
  averages: TrendAverages,
  dateFormat: DateFormat,
): string {
  const { checkInCount, redDayCount } = trend.summary;
  const findings = listTodayInsights(data.recentCheckIns, data.currentLocalDate)
    .map(describeReportFinding)
    .map(({ title, evidence }) => `<p class="finding"><b>${title}</b> ${evidence}</p>`);

  return `<div class="figures">
  <p><b>${averages.strain} <small>of 100</small></b>Average strain: ${REPORT_BAND_LABELS[averages.band].toLowerCase()}</p>
  <p><b>${redDayCount} <small>of ${checkInCount}</small></b>Days of high strain (${MIN_RED_STRAIN} or more)</p>
  <p><b>${checkInCount} <small>of ${data.dayCount}</small></b>Days with a check-in</p>
</div>
${findings.join('')}
${renderChart(data, trend, dateFormat)}
${renderDimensions(averages)}`;
}

function renderChart(
  { assessments, dayCount }: ReportData,
  { buckets }: Trend,
  { formatDate }: DateFormat,
): string {
  const node = buildChartNode({
    ...CHART_SIZE,
    buckets,
    axisLabels: listAxisLabels(buckets, AXIS_LABEL_COUNT, (localDate) =>
      formatDate(localDate, 'shortMonthDay'),
    ),
    markerIndexes: listMarkerIndexes(buckets, assessments),
    dimensions: [],
    bandLabels: REPORT_BAND_LABELS,
    colors: REPORT_COLORS,
    fontFamily: REPORT_FONT_FAMILY,
  });
  const title = buckets.length < dayCount ? 'Strain, averaged by week' : 'Strain, day by day';
  const legend = assessments.length > 0 ? ' A diamond marks an assessment.' : '';

  return `<h2>${title} <small>Higher is harder. A gap has no check-in.${legend}</small></h2>
${vNodeToString(node)}`;
}

function renderDimensions({ dimensions: values }: TrendAverages): string {
  const rows = [...DIMENSIONS]
    .sort((first, second) => values[second] - values[first])
    .map(
      (dimension) => `<tr>
  <th>${DIMENSION_STRAIN_NAMES[dimension]}</th>
  <td class="value">${values[dimension]}</td>
  <td><div class="track"><div class="bar" style="width: ${values[dimension]}%"></div></div></td>
</tr>`,
    );

  return `<h2>The five answers <small>Averages from 0 to 100, hardest first.</small></h2>
<table class="dimensions">${rows.join('')}</table>`;
}

function renderAssessments({ assessments }: ReportData, { formatDate }: DateFormat): string {
  const title = 'Compassion fatigue assessment';
  if (assessments.length === 0) return `<h2>${title}</h2><p>None completed in this period.</p>`;

  const rows = assessments.slice(-MAX_ASSESSMENT_COUNT).map((assessment) => {
    const cells = SUBSCALES.map(
      (subscale) =>
        `<td><b>${assessment[`${subscale}Score`]}</b> ${SUBSCALE_BAND_LABELS[assessment[`${subscale}Band`]]}</td>`,
    );
    const date = formatDate(assessment.completedLocalDate, 'shortMonthDayYear');
    return `<tr><th>${date}</th>${cells.join('')}</tr>`;
  });
  const headings = SUBSCALES.map(
    (subscale) =>
      `<th>${SUBSCALE_NAMES[subscale]}<br><small>Higher is ${subscale === 'cs' ? 'better' : 'harder'}</small></th>`,
  );
  const omission =
    rows.length < assessments.length ? ` The latest ${rows.length} of ${assessments.length}.` : '';

  return `<h2>${title} <small>Scores from 10 to 50. Moderate is ${MIN_MODERATE_SCORE} to ${MIN_HIGH_SCORE - 1}.${omission}</small></h2>
<table class="ruled">
<thead><tr><th class="date">Date</th>${headings.join('')}</tr></thead>
<tbody>${rows.join('')}</tbody>
</table>`;
}

function renderNotes(checkIns: CheckIn[], { formatDate }: DateFormat): string {
  const rows = checkIns.flatMap(({ localDate, strain, sittingNote }) =>
    sittingNote
      ? `<tr>
  <th class="date">${formatDate(localDate, 'shortMonthDayYear')}<br><small>Strain ${strain}</small></th>
  <td>${encodeHTML(sittingNote)}</td>
</tr>`
      : [],
  );
  if (rows.length === 0) return '';

  return `<section class="notes">
<h2>Notes <small>In the caregiver's own words.</small></h2>
<table class="ruled">${rows.join('')}</table>
</section>`;
}
