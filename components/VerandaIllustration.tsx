import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import {
  EmptyCushion,
  PersonWithBook,
  PersonWithLaptop,
} from './artwork/VerandaFigures';
import { VerandaHouse } from './artwork/VerandaHouse';

const ARTWORK_WIDTH = 320;
const ARTWORK_HEIGHT = 204;

interface VerandaIllustrationProps {
  /** When false, an empty cushion replaces the second person. */
  hasFriend?: boolean;
  /** The illustration shrinks to fit a narrower parent. */
  width?: number;
}

export function VerandaIllustration({
  hasFriend = true,
  width = ARTWORK_WIDTH,
}: VerandaIllustrationProps) {
  return (
    <View aria-hidden style={[styles.frame, { width }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${ARTWORK_WIDTH} ${ARTWORK_HEIGHT}`}
      >
        <VerandaHouse />
        <PersonWithBook />
        {hasFriend ? <PersonWithLaptop /> : <EmptyCushion />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', aspectRatio: ARTWORK_WIDTH / ARTWORK_HEIGHT },
});
