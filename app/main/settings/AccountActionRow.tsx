import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { IconName } from '@/components/Icon';
import { SettingsRow } from '@/components/SettingsRow';
import { useAction } from '@/hooks/useAction';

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
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAction(perform);

  return (
    <>
      <SettingsRow
        icon={icon}
        title={label}
        isDestructive={isDestructive}
        onPress={() => {
          action.clearError();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        {...texts}
        isVisible={isConfirming}
        confirmLabel={action.error ? t('common.tryAgain') : label}
        cancelLabel={t('common.cancel')}
        isDestructive={isDestructive}
        isPending={action.isPending}
        errorMessage={action.errorText}
        onConfirm={() => action.run()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
