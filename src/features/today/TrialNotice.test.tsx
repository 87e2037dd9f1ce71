import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

// In the scenario, the trial ends in exactly 120 hours.
test.each([
  [71, []],
  [72, ['Your trial ends in 2 days']],
  [119, ['Your trial ends today']],
  [120, []],
])('after %i hours Today shows %j', async (hours, expectedTexts) => {
  const { suspendApp } = await renderApp({ scenario: 'first-day' });

  await suspendApp({ hours });

  const notices = screen.queryAllByText(/^Your trial ends/);
  expect(notices.map(({ children }) => children.join(''))).toEqual(expectedTexts);
});
