import { screen } from '@testing-library/react-native';
import { INSTRUMENT } from '@/content/instrument';
import { openAssessmentEntry } from '../assessmentActions';
import { renderApp } from '../renderApp';
import { pressControl } from '../userActions';

test('check 6: with 29 of 30 answers, Finish is blocked and the unanswered card is highlighted', async () => {
  const { selectRows } = await renderApp({ scenario: 'assessment-skipped-item' });
  await openAssessmentEntry();

  await pressControl('Finish');

  expect(screen.getByRole('heading', { name: INSTRUMENT.statements[11] })).toBeOnTheScreen();
  expect(screen.getByText('12 of 30 · Needs an answer')).toBeOnTheScreen();
  expect(selectRows('SELECT status FROM assessments')).toEqual([{ status: 'draft' }]);
});

test('check 7: answering 3 on every card scores 30 and moderate in each subscale', async () => {
  const { selectRows } = await renderApp({ scenario: 'first-day' });
  await openAssessmentEntry();
  await pressControl('Begin');

  for (let itemIndex = 0; itemIndex < 30; itemIndex += 1) await pressControl('Sometimes', 'radio');
  await pressControl('Finish');

  expect(screen.getAllByText('Moderate · 30')).toHaveLength(3);
  expect(selectRows('SELECT * FROM assessments')).toMatchObject([
    {
      csScore: 30,
      boScore: 30,
      stsScore: 30,
      csBand: 'moderate',
      boBand: 'moderate',
      stsBand: 'moderate',
    },
  ]);
});
