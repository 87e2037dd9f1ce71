import { screen } from '@testing-library/react-native';
import { RETAKE_SUGGESTION } from '@/content/assessmentStatus';
import { buildAssessment } from '../../../dev/builders';
import { createAssessmentScenario } from '../../../dev/scenarios/assessmentScenarios';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

async function openToolsAfterAssessment(dayCount, profileFields) {
  await renderApp({
    scenario: createAssessmentScenario(
      (getPastDate) => [buildAssessment(getPastDate(dayCount))],
      profileFields,
    ),
  });
  await pressControl('Tools', 'tab');
}

test('shows the date of an assessment that is 29 days old', async () => {
  await openToolsAfterAssessment(29);

  expect(screen.getByText('Last taken December 16, 2026.')).toBeOnTheScreen();
});

test('suggests a retake after 30 days', async () => {
  await openToolsAfterAssessment(30);

  expect(screen.getByText(RETAKE_SUGGESTION)).toBeOnTheScreen();
});

test('suggests no retake after caring has ended', async () => {
  await openToolsAfterAssessment(30, { hasCaringEnded: true });

  expect(screen.getByText(/^Last taken/)).toBeOnTheScreen();
  expect(screen.queryByText(RETAKE_SUGGESTION)).not.toBeOnTheScreen();
});
