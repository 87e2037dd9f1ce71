import { useState, type ReactNode } from 'react';
import type { TimePickerProps } from '@/services/Services';
import { TextField } from '@/ui/TextField';

/** A text field that reports each valid `HH:mm`. The native picker has no browser form. */
export function FakeTimePicker({ time, onChangeTime }: TimePickerProps): ReactNode {
  const [text, setText] = useState(time);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    if (/^([01]\d|2[0-3]):[0-5]\d$/.test(nextText)) onChangeTime(nextText);
  }

  return (
    <TextField label="Time as HH:mm" value={text} onChangeText={handleChangeText} maxLength={5} />
  );
}
