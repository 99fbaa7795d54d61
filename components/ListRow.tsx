import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';
import { TitleBlock, type TitleBlockProps } from './TitleBlock';

export interface ListRowProps
  extends TitleBlockProps, Omit<PressTargetProps, 'children' | 'style'> {
  leading?: ReactNode;
  value?: string;
  /** With `onPress`, it must not be interactive: screen readers cannot reach nested controls. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  minHeight?: number;
}

export function ListRow({
  title,
  titleColor,
  titleWeight,
  subtitle,
  subtitleColor,
  leading,
  value,
  trailing,
  hasChevron = false,
  minHeight = sizes.listRow,
  ...targetProps
}: ListRowProps) {
  const content = (
    <View style={[styles.row, { minHeight }]}>
      {leading}
      <TitleBlock
        title={title}
        titleColor={targetProps.disabled ? 'textDisabled' : titleColor}
        titleWeight={titleWeight}
        subtitle={subtitle}
        subtitleColor={subtitleColor}
      />
      {Boolean(value) && (
        <AppText
          variant={subtitle ? 'subhead' : 'body'}
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
      )}
    </View>
  );

  return targetProps.onPress ? (
    <PressTarget {...targetProps}>{content}</PressTarget>
  ) : (
    <View testID={targetProps.testID}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: '45%' },
  chevron: { marginStart: -spacing.sm, marginEnd: -spacing.xs },
});
