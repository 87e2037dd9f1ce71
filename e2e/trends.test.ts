import assert from 'node:assert/strict';
import { by, element, expect } from 'detox';
import { countElements, expectLabel, expectText } from './elementQueries';
import { launchScenario } from './launchScenario';
import { completeCheckIn, pressControl, WORST_ANSWERS } from './userActions';

const EMPTY_MESSAGE = 'Check in on at least 2 days to see a trend.';
const CHART_LABEL = /Strain chart\. .*/;
// Each point has a button. `[^.]` excludes their container, whose label on Android joins theirs.
const POINT_LABEL = /\w+, \w+ \d+\. Strain [^.]*/;

async function countStrainPoints(): Promise<number> {
  await expectLabel(POINT_LABEL);
  return countElements(by.label(POINT_LABEL));
}

test('check 9: Trends shows the empty state with check-ins on 1 day', async () => {
  await launchScenario('one-check-in');

  await pressControl('Trends');

  await expectText(EMPTY_MESSAGE);
  await expect(element(by.label(CHART_LABEL))).not.toExist();
});

test("check 9: the chart draws two points after a second day's check-in", async () => {
  await launchScenario('one-check-in');
  await pressControl('Trends');

  await completeCheckIn(WORST_ANSWERS);
  await pressControl('Done');

  assert.equal(await countStrainPoints(), 2);
  await expect(element(by.text(EMPTY_MESSAGE))).not.toExist();
});

// Detox has no airplane mode. The store is the app's only use of the network, and it is offline here.
test('check 10: a check-in and Trends work offline during the trial', async () => {
  await launchScenario('trial-offline');

  await completeCheckIn();
  await pressControl('Done');
  await pressControl('Trends');

  await expectLabel('Average strain: 40, Stretched');
  assert.equal(await countStrainPoints(), 3);
});
