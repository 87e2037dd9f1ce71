import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

const NOTES_HEADING = '<h2>Notes';

async function openReport(scenario) {
  const app = await renderApp({ scenario });
  await pressControl('Trends', 'tab');
  await pressControl('Share a summary');
  return app;
}

function readFigure(labelPattern) {
  return screen.getByLabelText(labelPattern).props['aria-label'].match(/\d+/)[0];
}

test.each([30, 90])('has the figures of Trends for %i days', async (dayCount) => {
  const { fakes } = await renderApp({ scenario: 'three-months' });
  await pressControl('Trends', 'tab');
  await pressControl(`${dayCount} days`, 'radio');
  const averageStrain = readFigure(/^Average strain:/);
  const checkInCount = readFigure(/^Check-ins:/);

  await pressControl('Share a summary');
  await pressControl('Share or print');

  const [{ html }] = fakes.files.pdfFiles;
  expect(html).toContain(`<b>${averageStrain} <small>of 100</small></b>Average strain`);
  expect(html).toContain(`<b>${checkInCount} <small>of ${dayCount}</small></b>Days with`);
});

test('includes notes only after the switch is turned on', async () => {
  const { fakes } = await openReport('three-months');

  await pressControl('Share or print');
  await pressControl('Include my notes', 'switch');
  await pressControl('Share or print');

  expect(fakes.files.pdfFiles.map(({ html }) => html.includes(NOTES_HEADING))).toEqual([
    false,
    true,
  ]);
});

test('lists the end of caring among the disclosed details', async () => {
  await openReport('sustained-strain-after-caring');

  expect(screen.getByText('That caring has ended')).toBeOnTheScreen();
});

test('shows an error when the file cannot be shared', async () => {
  await openReport('report-failure');

  await pressControl('Share or print');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't make the summary. Try again.");
});

test('offers no sharing for a window without records', async () => {
  await openReport('first-day');

  expect(screen.getByText('Nothing to summarize yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share or print' })).not.toBeOnTheScreen();
});
