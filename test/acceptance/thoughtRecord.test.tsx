import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { answerSteps, startRecord } from '../thoughtRecordActions';
import { pressControl } from '../userActions';

test('check 8: Complete without a balanced thought shows a message and leaves a draft that reopens', async () => {
  const { selectRows } = await renderApp({ scenario: 'first-day' });
  await startRecord('Resentment');
  await answerSteps({ balancedThought: '' });

  await pressControl('Complete');

  expect(screen.getByRole('alert')).toHaveTextContent(/add a fairer way to say it/);
  expect(screen.getByLabelText('A fairer thought')).toBeOnTheScreen();
  expect(selectRows('SELECT guiltType, status FROM thoughtRecords')).toEqual([
    { guiltType: 'resentment', status: 'draft' },
  ]);

  await pressControl('Close');
  await pressControl('Resentment draft, January 14');

  expect(screen.getByLabelText('The thought')).toHaveDisplayValue('I am selfish.');
});
