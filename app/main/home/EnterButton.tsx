import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openSpace } from '@/app/navigation/openSpace';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { PillButton } from '@/components/PillButton';
import { useEnterSpace } from '@/hooks/useEnterSpace';
import { useCall, useIsOnline } from '@/hooks/useStores';

interface EnterButtonProps {
  spaceId: string;
  spaceTitle: string;
}

/** Opens the Space screen, and enters unless the user is already in that space. */
export function EnterButton({ spaceId, spaceTitle }: EnterButtonProps) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const isOnline = useIsOnline();
  const isPresent = useCall((state) => state.entry?.spaceId === spaceId);
  const enterSpace = useEnterSpace(spaceId);

  function handlePress() {
    if (!isPresent) void enterSpace.run();
    openSpace(navigation, spaceId);
  }

  return (
    <PillButton
      label={t(isPresent ? 'home.return' : 'home.enter')}
      accessibilityHint={spaceTitle}
      variant={isPresent ? 'soft' : 'primary'}
      size="small"
      disabled={!isOnline && !isPresent}
      isPending={enterSpace.isPending}
      style={styles.button}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 76 } });
