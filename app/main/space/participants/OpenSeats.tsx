import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { avatarSizes, radii, useTheme } from '@/styles';
import { getTileAppearance, type TileProps } from './tileAppearance';

function SeatOutline({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.outline,
        { width: size, height: size, borderColor: colors.borderStrong },
      ]}
    >
      <Icon name="person-outline" size={size * 0.4} color="textSecondary" />
    </View>
  );
}

export function OpenSeatsRow({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<SeatOutline size={avatarSizes.row} />}
      title={t('space.seatsOpen', { count })}
      titleColor="textSecondary"
      titleWeight="regular"
    />
  );
}

export function OpenSeatsTile({
  count,
  ...tileProps
}: TileProps & { count: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { nameVariant, tileStyle, textStyle } = getTileAppearance(tileProps);
  return (
    <View style={[tileStyle, styles.tile, { borderColor: colors.border }]}>
      <SeatOutline size={tileProps.avatarSize} />
      <AppText
        variant={nameVariant}
        color="textSecondary"
        align="center"
        style={textStyle}
      >
        {t('space.seatsOpen', { count })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  tile: { borderRadius: radii.panel, borderWidth: 1 },
});
