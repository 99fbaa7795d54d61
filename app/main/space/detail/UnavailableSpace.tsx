import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackTitleBar } from '@/app/navigation/BackTitleBar';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScroll } from '@/components/ScreenScroll';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StatusMessage } from '@/components/StatusMessage';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useCall, useIsOnline, useSpaces } from '@/hooks/useStores';
import { sizes } from '@/styles';
import { formatEnding, type EndingText } from '../formatEnding';
import { MiniCallBar } from '../MiniCallBar';

interface UnavailableSpaceProps {
  spaceId: string;
  isDeleted: boolean;
}

/** Null while the list of spaces is loading: a cached list cannot prove a lack of access. */
function useExplanation({
  spaceId,
  isDeleted,
}: UnavailableSpaceProps): EndingText | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isListCurrent = useSpaces(({ source }) => source === 'server');
  const hasListError = useSpaces(({ hasError }) => hasError);
  const wasInCall = useCall(({ ending }) => ending?.spaceId === spaceId);

  if (isDeleted) return formatEnding(t, 'space-deleted');
  if (!isOnline) {
    return {
      icon: 'cloud-offline-outline',
      title: t('common.offline.title'),
      message: t('common.offline.message'),
    };
  }
  if (isListCurrent) {
    const ending = formatEnding(t, 'no-access');
    return wasInCall
      ? ending
      : { ...ending, message: t('space.noAccessMessage') };
  }
  if (!hasListError) return null;
  return {
    icon: 'cloud-offline-outline',
    title: t('common.launch.slowTitle'),
    message: t('common.launch.slowMessage'),
  };
}

/** A space that is loading, deleted or closed to the user. */
export function UnavailableSpace(props: UnavailableSpaceProps) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const explanation = useExplanation(props);
  useAnnouncement(explanation?.title);

  return (
    <ScreenFrame>
      <BackTitleBar />
      <ScreenScroll contentContainerStyle={explanation && styles.centered}>
        {explanation ? (
          <StatusMessage
            {...explanation}
            action={{
              label: t('space.backToHome'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        ) : (
          <SkeletonRows label={t('common.loading')} />
        )}
      </ScreenScroll>
      <MiniCallBar visibleSpaceId={props.spaceId} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center', paddingBottom: sizes.titleBar },
});
