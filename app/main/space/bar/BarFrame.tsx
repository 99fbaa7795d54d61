import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openSpace } from '@/app/navigation/openSpace';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PressTarget } from '@/components/PressTarget';
import { radii, sizes, spacing, type ColorToken } from '@/styles';

export const BAR_ICON_SIZE = 36;

interface BarFrameProps {
  /** The space that a press opens. */
  spaceId: string;
  fill?: ColorToken;
  icon: ReactNode;
  title: string;
  titleLineCount?: number;
  status: ReactNode;
  /** The buttons. */
  children: ReactNode;
}

export function BarFrame({
  spaceId,
  fill,
  icon,
  title,
  titleLineCount = 1,
  status,
  children,
}: BarFrameProps) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <Card
      isPadded={false}
      fill={fill}
      testID="mini-call-bar"
      style={styles.bar}
    >
      <PressTarget
        accessibilityHint={t('space.bar.openHint')}
        style={styles.target}
        onPress={() => openSpace(navigation, spaceId)}
      >
        <View aria-hidden style={styles.icon}>
          {icon}
        </View>
        <View style={styles.texts}>
          <AppText weight="semibold" numberOfLines={titleLineCount}>
            {title}
          </AppText>
          <AppText variant="subhead" color="textSecondary" numberOfLines={2}>
            {status}
          </AppText>
        </View>
      </PressTarget>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingEnd: spacing.sm,
    borderRadius: radii.panel,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.listRow,
    paddingStart: spacing.md,
    paddingVertical: spacing.sm,
  },
  icon: { width: BAR_ICON_SIZE, alignItems: 'center' },
  texts: { flex: 1 },
});
