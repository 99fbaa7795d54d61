import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '@/hooks/useStores';

/** While mounted on the focused screen, Android back calls `onBack` instead of navigating. */
export function BackInterceptor({ onBack }: { onBack: () => void }) {
  const device = useDevice();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (isFocused) return device.interceptBack(() => handleBack());
  }, [device, isFocused]);
  return null;
}
