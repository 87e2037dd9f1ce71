import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/ui/Chip';
import { RadioGroup, type OptionGroupProps } from '@/ui/Choice';
import { useTheme } from '@/ui/theme';

/** Chips replace the rows on a small screen, so that the message is visible before it is shared. */
export function RequestOptions(props: OptionGroupProps<number>): ReactNode {
  const { isSmallScreen } = useTheme();
  if (!isSmallScreen) return <RadioGroup {...props} />;

  return (
    <ChipGroup role="radiogroup" label={props.label}>
      {props.options.map(({ label, value }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </ChipGroup>
  );
}
