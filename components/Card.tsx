import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useTheme, type ColorToken } from '@/styles';

interface CardProps extends ViewProps {
  fill?: ColorToken;
  isPadded?: boolean;
  /** The larger radius and no outline, for stone and phase backgrounds. */
  isPanel?: boolean;
}

export function Card({
  fill = 'surface',
  isPadded = true,
  isPanel = false,
  style,
  ...viewProps
}: CardProps) {
  const { colors } = useTheme();
  const borderColor = colors[fill === 'surface' ? 'border' : fill];
  return (
    <View
      style={[
        styles.card,
        isPanel && styles.panel,
        isPadded && styles.padded,
        { backgroundColor: colors[fill], borderColor },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  panel: { borderRadius: radii.panel, borderWidth: 0 },
  padded: { padding: spacing.lg },
});
