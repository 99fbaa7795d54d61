import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '@/styles';

const BAR_HEIGHT_RATIOS = [0.45, 1, 0.65];

/** Level bars, so that speaking is not shown by colour alone. */
export function SpeakingIcon({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bars, { gap: size / 7 }]}>
      {BAR_HEIGHT_RATIOS.map((ratio) => (
        <View
          key={ratio}
          style={[
            styles.bar,
            {
              width: size / 5,
              height: size * ratio,
              backgroundColor: colors.success,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center' },
  bar: { borderRadius: radii.full },
});
