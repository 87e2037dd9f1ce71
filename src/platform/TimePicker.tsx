import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { TimePickerProps } from '@/services/Services';

export function TimePicker(props: TimePickerProps): ReactElement {
  // The Android dialog reopens, losing the selection, whenever a callback's identity changes.
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });
  const handleClose = useCallback(() => propsRef.current.onClose(), []);
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    propsRef.current.onChangeTime(date.toISOString().slice(11, 16));
    if (Platform.OS === 'android') propsRef.current.onClose();
  }, []);

  // The picker runs in UTC, so neither daylight saving nor a zone change can shift the time.
  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      timeZoneName="UTC"
      value={new Date(`2000-01-01T${props.time}:00Z`)}
      is24Hour={props.uses24HourClock}
      onValueChange={handleValueChange}
      onDismiss={handleClose}
      onError={handleClose}
    />
  );
}
