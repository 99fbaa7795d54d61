import { Pressable, StyleSheet, Text } from 'react-native';

interface PanelButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
}

export function PanelButton({
  label,
  accessibilityLabel = label,
  onPress,
}: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <Text
          numberOfLines={1}
          style={[styles.label, pressed && styles.pressed]}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { height: 44, justifyContent: 'center' },
  label: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: '#2C333D',
    color: '#F3F4F6',
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
  },
  pressed: { opacity: 0.6 },
});
