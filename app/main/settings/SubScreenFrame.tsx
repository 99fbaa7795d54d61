import type { ReactNode } from 'react';
import { BackTitleBar } from '@/app/navigation/BackTitleBar';
import { ScreenFrame } from '@/components/ScreenFrame';

interface SubScreenFrameProps {
  title: string;
  /** Must pad the bottom safe area itself. */
  children: ReactNode;
}

/** A screen that Settings pushes: a title bar with Back, above `children`. */
export function SubScreenFrame({ title, children }: SubScreenFrameProps) {
  return (
    <ScreenFrame edges={['top']} avoidsKeyboard>
      <BackTitleBar title={title} />
      {children}
    </ScreenFrame>
  );
}
