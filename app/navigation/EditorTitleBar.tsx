import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/PillButton';
import { TitleBar } from '@/components/TitleBar';

interface EditorTitleBarProps {
  title: string;
  isSaving: boolean;
  onSave: () => void;
}

export function EditorTitleBar({
  title,
  isSaving,
  onSave,
}: EditorTitleBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TitleBar
      title={title}
      exit={{
        kind: 'cancel',
        label: t('common.cancel'),
        onPress: () => navigation.goBack(),
      }}
      trailing={
        <PillButton
          label={t('common.save')}
          size="small"
          isPending={isSaving}
          onPress={() => onSave()}
        />
      }
    />
  );
}
