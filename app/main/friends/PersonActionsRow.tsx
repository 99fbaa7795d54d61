import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import type { Person } from '@/domain/models';
import { sizes, spacing } from '@/styles';

interface PersonActionsRowProps {
  person: Person;
  children: ReactNode;
}

/** A name followed by buttons, which move to a second line when the name needs the width. */
export function PersonActionsRow({ person, children }: PersonActionsRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <Avatar user={person} />
        <AppText weight="semibold" style={styles.name}>
          {person.displayName}
        </AppText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: sizes.listRow,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingVertical: spacing.md,
  },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
  },
  name: { flexShrink: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
