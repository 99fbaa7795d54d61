import {
  onAuthStateChanged,
  signInWithCustomToken,
  type Auth,
} from 'firebase/auth';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SIGN_IN_ACCOUNTS } from '@/dev/demoAccounts';
import { launchOptions } from '@/dev/launchOptions';
import { SECOND_MS } from '@/domain/time';
import { PanelButton } from './PanelButton';

const CONNECTION_LOSS_MS = 10 * SECOND_MS;
const MESSAGE_DURATION_MS = 2 * SECOND_MS;

export interface DevPanelProps {
  auth: Auth;
  /** Absent when the voice channel is not the fake. */
  simulateConnectionLoss?(durationMs: number): void;
}

async function sendPeerRequest(
  method: 'POST' | 'DELETE',
  userId: string,
): Promise<string> {
  const { host, ports } = launchOptions;
  const response = await fetch(
    `http://${host}:${ports.control}/users/${userId}/peers`,
    { method },
  );
  return response.text();
}

/** A bar below the app, so that it covers none of the app's controls. */
export function DevPanel({ auth, simulateConnectionLoss }: DevPanelProps) {
  const [userId, setUserId] = useState<string>();
  const [message, setMessage] = useState<string>();
  const [isHidden, setIsHidden] = useState(false);

  useEffect(
    () => onAuthStateChanged(auth, (user) => setUserId(user?.uid)),
    [auth],
  );
  useEffect(() => {
    const timer = setTimeout(() => setMessage(undefined), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  function showError(error: Error) {
    setMessage(error.message);
  }

  function signIn(uid: string) {
    // The Auth emulator accepts plain JSON claims as a custom token.
    signInWithCustomToken(auth, JSON.stringify({ uid })).catch(showError);
  }

  function renderActions() {
    if (!userId) {
      return (
        <>
          <Text style={styles.text}>Sign in as</Text>
          {SIGN_IN_ACCOUNTS.map((account) => (
            <PanelButton
              key={account.userId}
              label={account.displayName}
              accessibilityLabel={`Sign in as ${account.displayName}`}
              onPress={() => signIn(account.userId)}
            />
          ))}
        </>
      );
    }
    return (
      <>
        <PanelButton
          label="Add peer"
          onPress={() =>
            sendPeerRequest('POST', userId).then(setMessage, showError)
          }
        />
        <PanelButton
          label="Remove peer"
          onPress={() =>
            sendPeerRequest('DELETE', userId).then(setMessage, showError)
          }
        />
        {simulateConnectionLoss && (
          <PanelButton
            label="Drop connection"
            onPress={() => simulateConnectionLoss(CONNECTION_LOSS_MS)}
          />
        )}
      </>
    );
  }

  if (isHidden) return null;
  return (
    <SafeAreaView
      edges={['bottom']}
      role="toolbar"
      aria-label="Dev panel"
      style={styles.panel}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.actions}
      >
        {message ? (
          <Text role="status" style={styles.text}>
            {message}
          </Text>
        ) : (
          renderActions()
        )}
      </ScrollView>
      <PanelButton
        label="Hide"
        accessibilityLabel="Hide the dev panel"
        onPress={() => setIsHidden(true)}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 8,
    backgroundColor: '#0B0D10',
  },
  actions: { alignItems: 'center', gap: 6 },
  text: { paddingHorizontal: 4, color: '#A3ACB9', fontSize: 12 },
});
