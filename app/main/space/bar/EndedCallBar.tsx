import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { CallEndReason } from '@/domain/callEnd';
import { useCall } from '@/hooks/useStores';
import { sizes } from '@/styles';
import { formatEnding } from '../formatEnding';
import { BarFrame } from './BarFrame';

interface EndedCallBarProps {
  spaceId: string;
  reason: CallEndReason;
}

export function EndedCallBar({ spaceId, reason }: EndedCallBarProps) {
  const { t } = useTranslation();
  const dismissEnding = useCall((state) => state.dismissEnding);
  const { icon, title } = formatEnding(t, reason);
  useAnnouncement(title);
  return (
    <BarFrame
      spaceId={spaceId}
      fill="warningSoft"
      icon={<Icon name={icon} size={24} color="warning" />}
      title={title}
      titleLineCount={3}
      status={t('space.bar.ended')}
    >
      <RoundButton
        label={t('common.close')}
        icon="close"
        size={sizes.touchTarget}
        onPress={dismissEnding}
      />
    </BarFrame>
  );
}
