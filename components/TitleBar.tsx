import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/styles';
import { AppText } from './AppText';
import type { LabeledAction } from './LabeledAction';
import { RoundButton } from './RoundButton';
import { TextLink } from './TextLink';

const EXIT_ICONS = {
  back: 'chevron-back',
  collapse: 'chevron-down',
  close: 'close',
} as const;

interface ExitAction extends LabeledAction {
  /** `cancel` shows `label` as text; the others show an icon. */
  kind: keyof typeof EXIT_ICONS | 'cancel';
}

interface TitleBarProps {
  title?: string;
  subtitle?: string;
  exit?: ExitAction;
  trailing?: ReactNode;
  /** Both sides are single icons, so the title can be wider. */
  hasIconSides?: boolean;
}

function ExitButton({ kind, ...action }: ExitAction) {
  return kind === 'cancel' ? (
    <TextLink variant="body" weight="regular" {...action} />
  ) : (
    <RoundButton
      icon={EXIT_ICONS[kind]}
      size={sizes.touchTarget}
      iconSize={26}
      style={styles.exitIcon}
      {...action}
    />
  );
}

export function TitleBar({
  title,
  subtitle,
  exit,
  trailing,
  hasIconSides = false,
}: TitleBarProps) {
  const sideStyle = [styles.side, hasIconSides && styles.iconSide];
  return (
    <View style={styles.bar}>
      <View style={sideStyle}>{exit && <ExitButton {...exit} />}</View>
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="subhead" color="textSecondary" align="center">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[sideStyle, styles.end]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.titleBar,
    paddingHorizontal: spacing.lg,
  },
  // An equal minimum width centres the title; a wider action shifts it instead of wrapping.
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: 64,
    maxWidth: '40%',
  },
  iconSide: { minWidth: 36 },
  end: { justifyContent: 'flex-end' },
  titles: { flex: 1 },
  exitIcon: { marginLeft: -spacing.sm },
});
