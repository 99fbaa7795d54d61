import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { ModalPanel } from './ModalPanel';
import { PillButton } from './PillButton';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
}

export interface ConfirmPanelProps extends Confirmation {
  cancelLabel: string;
  isDestructive?: boolean;
  isPending?: boolean;
  /** Shown in the panel, because a modal covers toasts. */
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmPanel({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  errorMessage,
  onConfirm,
  onCancel,
  children,
}: ConfirmPanelProps) {
  return (
    <ModalPanel style={styles.panel}>
      <View style={styles.content}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
        {children}
        <ErrorText message={errorMessage} />
        <View style={styles.buttons}>
          <PillButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isPending={isPending}
            onPress={onConfirm}
          />
          <PillButton
            label={cancelLabel}
            variant="muted"
            disabled={isPending}
            onPress={onCancel}
          />
        </View>
      </View>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 326 },
  content: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.xxl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
});
