import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { avatarSizes, radii, spacing, useTheme } from '@/styles';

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

interface OpenSeatsTileProps {
  count: number;
  avatarSize: number;
}

export function OpenSeatsTile({ count, avatarSize }: OpenSeatsTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { borderColor: colors.border }]}>
      <SeatOutline size={avatarSize} />
      <AppText
        variant={avatarSize >= avatarSizes.tile ? 'body' : 'caption'}
        color="textSecondary"
        align="center"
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
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.panel,
    borderWidth: 1,
  },
});
