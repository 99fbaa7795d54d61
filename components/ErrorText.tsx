import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps {
  message: string | null | undefined;
}

export function ErrorText({ message }: ErrorTextProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText
        role="alert"
        variant="subhead"
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  message: { flexShrink: 1 },
});
