import { findStrainPoints } from '../../../test/chartQueries';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

jest.mock('echarts/core', () => {
  globalThis.isEchartsEvaluated = true;
  return jest.requireActual('echarts/core');
});

test('evaluates echarts only when a chart is shown', async () => {
  await renderApp({ scenario: 'long-absence' });
  await pressControl('Trends', 'tab');
  expect(globalThis.isEchartsEvaluated).toBeUndefined();

  await pressControl('90 days', 'radio');
  await findStrainPoints();

  expect(globalThis.isEchartsEvaluated).toBe(true);
});
