import { StyleSheet, View } from 'react-native';
import { avatarSizes, radii, useTheme, type ColorToken } from '@/styles';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  color?: ColorToken;
  fill?: ColorToken;
  isRound?: boolean;
}

export function IconTile({
  icon,
  size = avatarSizes.row,
  color = 'primary',
  fill = 'primarySoft',
  isRound = false,
}: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  round: { borderRadius: radii.full },
});
