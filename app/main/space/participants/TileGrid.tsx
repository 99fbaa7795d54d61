import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface TileGridProps {
  columnCount: number;
  gap?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Equal columns. The rows share any spare height. */
export function TileGrid({
  columnCount,
  gap = 0,
  style,
  children,
}: TileGridProps) {
  // In Yoga's 32-bit floats, five times 20% can exceed the row and wrap the last column.
  const widthPercent = 100 / columnCount - 0.01;
  const cellStyle = { width: `${widthPercent}%`, padding: gap / 2 } as const;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }, style]}>
      {Children.map(
        children,
        (child) => child && <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
});
