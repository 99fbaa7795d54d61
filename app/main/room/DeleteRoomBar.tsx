import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { PillButton } from '@/components/PillButton';
import type { Space } from '@/domain/models';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useUserStores } from '@/hooks/useStores';
import { spacing, useTheme } from '@/styles';

interface DeleteRoomBarProps {
  room: Space;
  onDeleted: () => void;
}

export function DeleteRoomBar({ room, onDeleted }: DeleteRoomBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { social } = useUserStores();
  const { openDialog, dialogProps } = useConfirmation(async () => {
    await social.deleteRoom(room.spaceId);
    onDeleted();
  });

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
      ]}
    >
      <PillButton
        label={t('room.delete.action')}
        icon="trash-outline"
        variant="dangerSoft"
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('room.delete.title', { name: room.name })}
        message={t('room.delete.message')}
        confirmLabel={t('room.delete.confirm')}
        isDestructive
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
