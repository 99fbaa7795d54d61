import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { PillButton } from '@/components/PillButton';
import type { Space } from '@/domain/models';
import { useAction } from '@/hooks/useAction';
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
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteRoom = useAction(async () => {
    await social.deleteRoom(room.spaceId);
    setIsConfirming(false);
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
        onPress={() => {
          deleteRoom.clearError();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('room.delete.title', { name: room.name })}
        message={t('room.delete.message')}
        confirmLabel={t('room.delete.confirm')}
        cancelLabel={t('common.cancel')}
        isDestructive
        isPending={deleteRoom.isPending}
        errorMessage={deleteRoom.errorText}
        onConfirm={() => deleteRoom.run()}
        onCancel={() => setIsConfirming(false)}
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
