import { useTranslation } from 'react-i18next';
import type { TabScreenProps } from '@/app/navigation/routes';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { RoundButton } from '@/components/RoundButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useIsOnline, useSpaces } from '@/hooks/useStores';
import { ConnectionBanner } from './ConnectionBanner';
import { SpacesPlaceholder } from './HomeEmptyStates';
import { HomeList } from './HomeList';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLoaded = useSpaces((state) => state.source !== 'none');

  return (
    <ScreenFrame edges={['top']}>
      <LargeTitleBar
        title={t('common.tabs.home')}
        trailing={
          <RoundButton
            label={t('home.newRoom')}
            icon="add"
            variant="primary"
            iconSize={26}
            disabled={!isOnline}
            onPress={() => navigation.navigate('RoomEditor')}
          />
        }
      />
      <ConnectionBanner />
      {isLoaded ? <HomeList /> : <SpacesPlaceholder />}
    </ScreenFrame>
  );
}
