import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TitleBar } from '@/components/TitleBar';

interface BackTitleBarProps {
  title?: string;
  trailing?: ReactNode;
}

export function BackTitleBar(props: BackTitleBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TitleBar
      exit={{
        kind: 'back',
        label: t('common.back'),
        onPress: () => navigation.goBack(),
      }}
      hasIconSides={!props.trailing}
      {...props}
    />
  );
}
