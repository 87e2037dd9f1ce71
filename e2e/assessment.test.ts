import assert from 'node:assert/strict';
import { by } from 'detox';
import { countElements, expectText } from './elementQueries';
import { launchScenario } from './launchScenario';
import { pressControl } from './userActions';

async function openAssessmentEntry(): Promise<void> {
  await pressControl('Tools');
  await pressControl('Compassion fatigue');
}

test('check 6: with 29 of 30 answers, Finish is blocked and the unanswered card is highlighted', async () => {
  await launchScenario('assessment-skipped-item');
  await openAssessmentEntry();

  await pressControl('Finish');

  await expectText('12 of 30 · Needs an answer');
});

test('check 7: answering 3 on every card scores 30 and moderate in each subscale', async () => {
  await launchScenario('first-day');
  await openAssessmentEntry();
  await pressControl('Begin');

  for (let itemIndex = 0; itemIndex < 30; itemIndex += 1) {
    // A card advances after a delay, and the next one has the same answers.
    await expectText(new RegExp(`${itemIndex + 1} of 30 · .*`));
    await pressControl('Sometimes');
  }
  await pressControl('Finish');

  await expectText('Moderate · 30');
  assert.equal(await countElements(by.text('Moderate · 30')), 3);
});
