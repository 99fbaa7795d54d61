import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScroll } from '@/components/ScreenScroll';
import { StatusMessage } from '@/components/StatusMessage';
import { TextLink } from '@/components/TextLink';
import { useSession } from '@/hooks/useStores';
import type { CallStore } from '@/stores/call/callStore';

function LeaveCallLink({ call }: { call: CallStore }) {
  const { t } = useTranslation();
  const { entry, leave } = useStore(call);
  return (
    entry && <TextLink label={t('common.crash.leaveCall')} onPress={leave} />
  );
}

function CrashScreen({ onReload }: { onReload(): void }) {
  const { t } = useTranslation();
  const session = useSession((state) => state.session);
  return (
    <ScreenFrame>
      <ScreenScroll contentContainerStyle={styles.content}>
        <StatusMessage
          icon="alert-circle-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.reload'), onPress: onReload }}
          style={styles.message}
        />
        {session.status === 'signedIn' && (
          <LeaveCallLink call={session.stores.call} />
        )}
      </ScreenScroll>
    </ScreenFrame>
  );
}

/** Catches render errors. The stores live above it, so a call survives one. */
export class CrashBoundary extends Component<
  { children: ReactNode },
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onReload={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  message: { alignSelf: 'stretch' },
});
