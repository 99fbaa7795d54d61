import type { IconName } from './Icon';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

export interface ButtonAction extends LabeledAction {
  icon?: IconName;
  isPending?: boolean;
  disabled?: boolean;
}
