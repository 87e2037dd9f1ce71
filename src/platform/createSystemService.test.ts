import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Linking, Share } from 'react-native';
import { createSystemService } from './createSystemService';

jest.mock('expo-keep-awake');
jest.mock('expo-splash-screen');

beforeEach(() => {
  jest.clearAllMocks();
  activateKeepAwakeAsync.mockResolvedValue(undefined);
});

test('keeps the splash screen visible from creation', () => {
  createSystemService();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(createSystemService().openUrl('tel:5550100')).rejects.toThrow('No Activity');
});

test('opens a URL without canOpenURL, which needs declared schemes', async () => {
  await createSystemService().openUrl('tel:5550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createSystemService().shareText('Could you call on Sunday?');

  expect(share).toHaveBeenCalledWith({ message: 'Could you call on Sunday?' });
});

test('releases only its own wake lock', async () => {
  const system = createSystemService();
  const releaseFirstLock = system.keepScreenAwake();
  system.keepScreenAwake();
  const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();

  releaseFirstLock();
  await flushPromises();

  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  expect(firstTag).not.toBe(secondTag);
});

test('does not release a wake lock whose activation failed', async () => {
  activateKeepAwakeAsync.mockRejectedValue(new Error('Current activity is not available'));

  createSystemService().keepScreenAwake()();
  await flushPromises();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
