import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const SELECTED_DATE = new Date('2000-01-01T07:05:00Z');

function buildProps() {
  return { time: '20:30', uses24HourClock: true, onChangeTime: jest.fn(), onClose: jest.fn() };
}

function getPickerProps() {
  return DateTimePicker.mock.lastCall[0];
}

test('shows the time independently of the device time zone', async () => {
  await render(<TimePicker {...buildProps()} />);

  expect(getPickerProps()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T20:30:00Z'),
  });
});

test('reports the selection as HH:mm', async () => {
  const props = buildProps();
  await render(<TimePicker {...props} />);

  getPickerProps().onValueChange({}, SELECTED_DATE);

  expect(props.onChangeTime).toHaveBeenCalledWith('07:05');
});

test('closes after a selection on Android only', async () => {
  const props = buildProps();
  await render(<TimePicker {...props} />);

  getPickerProps().onValueChange({}, SELECTED_DATE);

  expect(props.onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('keeps its callbacks across renders, so the Android dialog does not reopen', async () => {
  const { rerender } = await render(<TimePicker {...buildProps()} />);
  const { onValueChange, onDismiss } = getPickerProps();

  await rerender(<TimePicker {...buildProps()} />);

  expect(getPickerProps()).toMatchObject({ onValueChange, onDismiss });
});

test('calls the latest onClose on dismissal', async () => {
  const { rerender } = await render(<TimePicker {...buildProps()} />);
  const latestProps = buildProps();
  await rerender(<TimePicker {...latestProps} />);

  getPickerProps().onDismiss();

  expect(latestProps.onClose).toHaveBeenCalledTimes(1);
});
