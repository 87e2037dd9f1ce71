import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TimePickerProps } from '@/services/Services';
import { TextField } from '@/ui/TextField';
import { SPACING } from '@/ui/tokens';

/** A text field that reports each valid `HH:mm`. The native picker has no browser form. */
export function FakeTimePicker({ time, onChangeTime }: TimePickerProps): ReactNode {
  const [text, setText] = useState(time);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    if (/^([01]\d|2[0-3]):[0-5]\d$/.test(nextText)) onChangeTime(nextText);
  }

  return (
    <View style={{ alignSelf: 'stretch', padding: SPACING.lg, paddingTop: 0 }}>
      <TextField label="Time as HH:mm" value={text} onChangeText={handleChangeText} maxLength={5} />
    </View>
  );
}
