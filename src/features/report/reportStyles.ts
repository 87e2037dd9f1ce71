import { PALETTES } from '@/ui/colors';

/** The report is printed on white paper in both color schemes. */
export const REPORT_COLORS = PALETTES.light;
export const REPORT_FONT_FAMILY = 'Helvetica, Arial, sans-serif';

const { text, textSecondary, primary, border, borderStrong, surfaceMuted } = REPORT_COLORS;

export const REPORT_STYLES = `
@page { margin: 36pt; }
* { box-sizing: border-box; margin: 0; }
body {
  color: ${text}; font: 10pt/1.35 ${REPORT_FONT_FAMILY}; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
header { padding-bottom: 7pt; border-bottom: 1.5pt solid ${primary}; }
h1 { font: 20pt/1.25 Georgia, serif; }
h2 { margin: 11pt 0 4pt; font-size: 11pt; break-after: avoid; }
small { color: ${textSecondary}; font-size: 8.5pt; font-weight: normal; }
h2 small { margin-left: 4pt; }
svg { display: block; width: 100%; height: auto; }
.figures { display: flex; margin: 9pt 0 7pt; }
.figures p { flex: 1; padding-left: 12pt; border-left: 0.75pt solid ${border}; }
.figures p:first-child { padding: 0; border: 0; }
.figures b { display: block; font-size: 20pt; line-height: 1.2; }
.figures small { font-size: 10pt; }
.finding { padding: 3pt 8pt; border-left: 3pt solid ${text}; background: ${surfaceMuted}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 2pt 6pt 2pt 0; text-align: left; vertical-align: top; }
tr { break-inside: avoid; }
tbody th { font-weight: normal; }
.ruled th, .ruled td { border-bottom: 0.5pt solid ${border}; }
.dimensions th { width: 110pt; }
.dimensions th, .dimensions td { padding-top: 1pt; padding-bottom: 1pt; vertical-align: middle; }
.dimensions .value { width: 28pt; font-weight: bold; }
.track { border: 0.5pt solid ${borderStrong}; border-radius: 4pt; overflow: hidden; }
.bar { border-top: 6pt solid ${primary}; }
.date { width: 110pt; }
footer { margin-top: 11pt; color: ${textSecondary}; font-size: 8pt; }
footer p { margin-top: 3pt; }
.notes { break-before: page; }
.notes td { padding: 4pt 0; white-space: pre-wrap; }
.notes th { padding-top: 4pt; }
`;
