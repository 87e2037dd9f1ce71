import type { ReactNode } from 'react';
import { DIMENSION_LINE_STYLES } from '@/components/chart/chartModel';
import { DIMENSION_TEXT } from '@/content/dimensions';
import { DIMENSIONS, type Dimension } from '@/domain/checkIn';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Caption } from '@/ui/Text';
import { ChartSymbol } from './ChartSymbol';

interface DimensionChipsProps {
  dimensions: Dimension[];
  onChange: (dimensions: Dimension[]) => void;
}

/** The toggles of the dimension lines, which are also their legend. */
export function DimensionChips({ dimensions, onChange }: DimensionChipsProps): ReactNode {
  function toggleDimension(toggled: Dimension): void {
    onChange(
      DIMENSIONS.filter((dimension) => dimensions.includes(dimension) !== (dimension === toggled)),
    );
  }

  return (
    <>
      <ChipGroup label="Lines on the chart" role="group">
        {DIMENSIONS.map((dimension) => (
          <Chip
            key={dimension}
            role="checkbox"
            label={DIMENSION_TEXT[dimension].name}
            tone={dimension}
            marker={
              <ChartSymbol path={DIMENSION_LINE_STYLES[dimension].symbol} color={dimension} />
            }
            isSelected={dimensions.includes(dimension)}
            onPress={() => toggleDimension(dimension)}
          />
        ))}
      </ChipGroup>
      {dimensions.length > 0 && (
        <Caption>On every line, higher means harder. A day with no energy is at the top.</Caption>
      )}
    </>
  );
}
