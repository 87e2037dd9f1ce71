import { expect } from 'detox';
import { expectText, findField } from './elementQueries';
import { launchScenario } from './launchScenario';
import { fillField, pressControl } from './userActions';

const STEP_COUNT_AFTER_THOUGHT = 4;

test('check 8: Complete without a balanced thought shows a message and leaves a draft that reopens', async () => {
  await launchScenario('first-day');
  await pressControl('Tools');
  await pressControl('Guilt thought records');
  await pressControl('New record');
  await pressControl('Resentment');
  await pressControl('Next');
  await fillField('What happened', 'He called again.');
  await pressControl('Next');
  await pressControl('More: How much did you believe it?');
  await fillField('The thought', 'I am selfish.');
  for (let index = 0; index < STEP_COUNT_AFTER_THOUGHT; index += 1) await pressControl('Next');

  await pressControl('Complete');

  await expectText(/.*add a fairer way to say it.*/);

  await pressControl('Close');
  await pressControl(/Resentment draft, \w+ \d+/);

  await expect(await findField('The thought')).toHaveText('I am selfish.');
});
