import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { PillButton } from '@/components/PillButton';
import { TitleBar } from '@/components/TitleBar';

/** Above this text scale, the word Cancel leaves no room for the title. */
const MAX_FONT_SCALE_FOR_CANCEL_TEXT = 1.3;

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
  const { fontScale } = useWindowDimensions();
  return (
    <TitleBar
      title={title}
      exit={{
        kind: fontScale > MAX_FONT_SCALE_FOR_CANCEL_TEXT ? 'close' : 'cancel',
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
