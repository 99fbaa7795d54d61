import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/styles';
import { nameOutline, readingOutline } from './artwork/wordmarkOutlines';

const READING_TO_NAME_HEIGHT_RATIO = 20 / 52;

interface WordmarkProps {
  /** The accessibility label. */
  label: string;
  /** The height of the name, without the reading. */
  height?: number;
  hasReading?: boolean;
}

export function Wordmark({
  label,
  height = 52,
  hasReading = false,
}: WordmarkProps) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.wordmark}>
      <OutlineText outline={nameOutline} height={height} color={colors.text} />
      {hasReading && (
        <OutlineText
          outline={readingOutline}
          height={height * READING_TO_NAME_HEIGHT_RATIO}
          color={colors.onStoneSecondary}
        />
      )}
    </View>
  );
}

interface OutlineTextProps {
  outline: typeof nameOutline;
  height: number;
  color: string;
}

function OutlineText({ outline, height, color }: OutlineTextProps) {
  return (
    <Svg
      width={(height * outline.width) / outline.height}
      height={height}
      viewBox={`0 0 ${outline.width} ${outline.height}`}
    >
      <Path d={outline.paths.join('')} fill={color} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', gap: 6 },
});
