import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { ScreenFrame } from '@/components/ScreenFrame';
import { TitleBar } from '@/components/TitleBar';

interface SubScreenFrameProps {
  title: string;
  /** Must pad the bottom safe area itself. */
  children: ReactNode;
}

/** A screen that Settings pushes: a title bar with Back, above `children`. */
export function SubScreenFrame({ title, children }: SubScreenFrameProps) {
  const { t } = useTranslation();
  const { goBack } = useMainNavigation();
  return (
    <ScreenFrame edges={['top']} avoidsKeyboard>
      <TitleBar
        title={title}
        exit={{ kind: 'back', label: t('common.back'), onPress: goBack }}
      />
      {children}
    </ScreenFrame>
  );
}
