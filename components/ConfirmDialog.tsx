import { ConfirmPanel, type ConfirmPanelProps } from './ConfirmPanel';
import { ModalFrame } from './ModalFrame';

interface ConfirmDialogProps extends ConfirmPanelProps {
  isVisible: boolean;
}

export function ConfirmDialog({
  isVisible,
  ...panelProps
}: ConfirmDialogProps) {
  function cancelUnlessPending() {
    if (!panelProps.isPending) {
      panelProps.onCancel();
    }
  }

  return (
    <ModalFrame
      isVisible={isVisible}
      label={panelProps.title}
      onClose={cancelUnlessPending}
    >
      <ConfirmPanel {...panelProps} />
    </ModalFrame>
  );
}
