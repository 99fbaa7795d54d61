import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { IconName } from '@/components/Icon';
import { SettingsRow } from '@/components/SettingsRow';
import { useConfirmation } from '@/hooks/useConfirmation';

interface AccountActionRowProps {
  icon: IconName;
  label: string;
  title: string;
  message: string;
  isDestructive?: boolean;
  /** Ends the session on success. After a failure the dialog stays open for a retry. */
  perform: () => Promise<void>;
}

export function AccountActionRow({
  icon,
  label,
  isDestructive,
  perform,
  ...texts
}: AccountActionRowProps) {
  const { t } = useTranslation();
  const { openDialog, dialogProps } = useConfirmation(perform);

  return (
    <>
      <SettingsRow
        icon={icon}
        title={label}
        isDestructive={isDestructive}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...texts}
        {...dialogProps}
        confirmLabel={dialogProps.errorMessage ? t('common.tryAgain') : label}
        isDestructive={isDestructive}
      />
    </>
  );
}
