import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { RootStack } from '@/navigation/RootStack';
import { Tabs } from '@/navigation/Tabs';
import { renderApp } from '../renderApp';
import { pressControl } from '../userActions';
import { auditScreen } from './auditScreen';
import { SCREEN_CASES } from './screenCases';

/** The selected tab, or the name in the route key (`<name>-<id>`) of the stack's visible screen. */
function getVisibleRouteName() {
  const selectedTab = screen.queryByRole('tab', { selected: true });
  if (selectedTab) return selectedTab.props.accessibilityLabel;

  const [stackScreen] = screen.container.queryAll(
    (element) => element.props.screenId && !isHiddenFromAccessibility(element),
  );
  return stackScreen.props.screenId.split('-')[0];
}

test('has a case for every route and tab', () => {
  const screenMaps = [Tabs.config, RootStack.config, ...Object.values(RootStack.config.groups)];
  const routeNames = screenMaps.flatMap(({ screens = {} }) => Object.keys(screens));

  const coveredRouteNames = ['Tabs', ...SCREEN_CASES.map(([routeName]) => routeName)];

  expect(new Set(coveredRouteNames)).toEqual(new Set(routeNames));
});

test.each(SCREEN_CASES)(
  '%s (%s) has no violation',
  async (routeName, _variant, scenario, steps) => {
    await renderApp({ scenario });

    for (const step of steps) await pressControl(...[step].flat());

    expect(getVisibleRouteName()).toBe(routeName);
    expect(auditScreen()).toEqual([]);
  },
);

test('the lock screen has no violation', async () => {
  await renderApp({ scenario: 'locked' });

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(auditScreen()).toEqual([]);
});

test('the crisis screen above the lock has no violation', async () => {
  await renderApp({ scenario: 'locked' });

  await pressControl('In crisis?');

  expect(auditScreen()).toEqual([]);
});

test('the recovery screen has no violation', async () => {
  await renderApp({ scenario: 'database-error' });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(auditScreen()).toEqual([]);
});

test('a confirmation dialog has no violation', async () => {
  await renderApp({ scenario: 'database-error' });

  await pressControl('Start again');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  expect(auditScreen()).toEqual([]);
});
