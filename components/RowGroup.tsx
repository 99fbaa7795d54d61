import { Children, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { DividerInset } from './Divider';
import { GroupedRow } from './GroupedRow';

interface RowGroupProps {
  dividerInset?: DividerInset;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card with one row for each child element. A fragment counts as one row. */
export function RowGroup({ dividerInset, style, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={style}>
      {rows.map((row, index) => (
        <GroupedRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          dividerInset={dividerInset}
        >
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
