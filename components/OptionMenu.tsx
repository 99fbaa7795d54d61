import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles';
import { AppText } from './AppText';
import { ConfirmPanel, type Confirmation } from './ConfirmPanel';
import { Divider } from './Divider';
import { type IconName } from './Icon';
import { ModalFrame } from './ModalFrame';
import { ModalPanel } from './ModalPanel';
import { PillButton } from './PillButton';
import { SettingsRow } from './SettingsRow';

export interface MenuOption {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shown before `onSelect` runs, in the menu's modal: iOS presents one modal at a time. */
  confirmation?: Confirmation;
  onSelect: () => void;
}

interface MenuContentProps {
  title: string;
  message?: string;
  options: readonly MenuOption[];
  cancelLabel: string;
  onClose: () => void;
}

interface OptionMenuProps extends MenuContentProps {
  isVisible: boolean;
}

export function OptionMenu({ isVisible, ...contentProps }: OptionMenuProps) {
  return (
    <ModalFrame
      isVisible={isVisible}
      label={contentProps.title}
      onClose={contentProps.onClose}
    >
      <MenuContent {...contentProps} />
    </ModalFrame>
  );
}

/** Unmounts with the modal, which resets `unconfirmedOption`. */
function MenuContent({
  title,
  message,
  options,
  cancelLabel,
  onClose,
}: MenuContentProps) {
  const [unconfirmedOption, setUnconfirmedOption] = useState<MenuOption>();

  function selectOption(option: MenuOption) {
    onClose();
    option.onSelect();
  }

  if (unconfirmedOption?.confirmation) {
    return (
      <ConfirmPanel
        {...unconfirmedOption.confirmation}
        cancelLabel={cancelLabel}
        isDestructive={unconfirmedOption.isDestructive}
        onConfirm={() => selectOption(unconfirmedOption)}
        onCancel={onClose}
      />
    );
  }

  return (
    <ModalPanel style={styles.panel}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="subhead" color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {options.map((option) => (
        <Fragment key={option.label}>
          <Divider />
          <SettingsRow
            title={option.label}
            icon={option.icon}
            isDestructive={option.isDestructive}
            minHeight={56}
            onPress={() =>
              option.confirmation
                ? setUnconfirmedOption(option)
                : selectOption(option)
            }
          />
        </Fragment>
      ))}
      <PillButton
        label={cancelLabel}
        variant="muted"
        style={styles.cancel}
        onPress={onClose}
      />
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 'auto' },
  header: { gap: spacing.xs, padding: spacing.lg },
  cancel: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
  },
});
