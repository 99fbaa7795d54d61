import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { spacing } from '@/styles';

export function Footnote({ text }: { text: string }) {
  return (
    <AppText
      variant="caption"
      weight="regular"
      color="textSecondary"
      style={styles.footnote}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
