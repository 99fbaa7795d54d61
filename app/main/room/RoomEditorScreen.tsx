import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { DiscardPrompt } from '@/app/navigation/DiscardPrompt';
import { EditorTitleBar } from '@/app/navigation/EditorTitleBar';
import type { MainScreenProps } from '@/app/navigation/routes';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchField } from '@/components/SearchField';
import { SectionHeading } from '@/components/SectionHeading';
import { TextField } from '@/components/TextField';
import { MAX_ROOM_NAME_LENGTH, SPACE_CAPACITY } from '@/domain/limits';
import type { Contact } from '@/domain/models';
import { useNameFormSubmit } from '@/hooks/useNameFormSubmit';
import { useSearch } from '@/hooks/useSearch';
import { useSpace } from '@/hooks/useSpace';
import { useDevice, useUserStores } from '@/hooks/useStores';
import { spacing } from '@/styles';
import { DeleteRoomBar } from './DeleteRoomBar';
import { FriendOption } from './FriendOption';
import { NoFriendOptions } from './NoFriendOptions';
import { useRoomDraft } from './useRoomDraft';

const getDisplayName = (friend: Contact) => friend.displayName;

export function RoomEditorScreen({
  navigation,
  route,
}: MainScreenProps<'RoomEditor'>) {
  const { t } = useTranslation();
  const device = useDevice();
  const { social } = useUserStores();
  const spaceId = route.params?.spaceId;
  const room = useSpace(spaceId);
  const draft = useRoomDraft(room);
  const { query, setQuery, matches } = useSearch(draft.friends, getDisplayName);
  const listRef = useRef<FlatList<Contact>>(null);
  // Repeating a creation whose response was lost must not create a second Room.
  const [requestId] = useState(() => device.createId());
  const [isFinished, setIsFinished] = useState(false);

  const save = useNameFormSubmit(async () => {
    await social.saveRoom({
      ...(spaceId ? { spaceId } : { requestId }),
      name: draft.name,
      allowedUserIds: [...draft.selectedIds],
    });
    setIsFinished(true);
  });

  // In an effect, so that `DiscardPrompt` has stopped blocking navigation.
  useEffect(() => {
    if (isFinished) navigation.popTo('Tabs', { screen: 'Home' });
  }, [isFinished, navigation]);

  useEffect(() => {
    if (save.nameErrorText) listRef.current?.scrollToOffset({ offset: 0 });
  }, [save.nameErrorText]);

  const hasFriends = draft.friends.length > 0;
  // Above the keyboard, the bar would cover the search results.
  const hasDeleteBar = room !== undefined && query === '';

  const header = (
    <View style={styles.header}>
      <SectionHeading title={t('room.name')} isFirst />
      <TextField
        label={t('room.name')}
        labelPosition="hidden"
        placeholder={t('room.namePlaceholder')}
        value={draft.name}
        characterLimit={MAX_ROOM_NAME_LENGTH}
        errorMessage={save.nameErrorText}
        returnKeyType="done"
        onChangeText={(text) => {
          draft.setName(text);
          save.clearError();
        }}
      />
      <SectionHeading
        title={t('room.whoCanEnter')}
        detail={
          hasFriends
            ? t('room.selectedCount', { selectedCount: draft.selectedIds.size })
            : undefined
        }
        description={t('room.capacityHint', { capacity: SPACE_CAPACITY.room })}
      />
      {hasFriends && (
        <SearchField
          label={t('room.search')}
          clearLabel={t('room.clearSearch')}
          value={query}
          onChangeText={setQuery}
        />
      )}
    </View>
  );

  return (
    <ScreenFrame
      edges={hasDeleteBar ? ['top'] : ['top', 'bottom']}
      avoidsKeyboard
    >
      <EditorTitleBar
        title={t(spaceId ? 'room.editTitle' : 'room.createTitle')}
        isSaving={save.isPending}
        onSave={save.run}
      />
      <FlatList
        ref={listRef}
        data={matches}
        keyExtractor={(friend) => friend.userId}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoFriendOptions hasFriends={hasFriends} />}
        renderItem={({ item: friend, index }) => (
          <FriendOption
            friend={friend}
            isSelected={draft.selectedIds.has(friend.userId)}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            onChange={draft.setFriendSelected}
          />
        )}
      />
      {hasDeleteBar && (
        <DeleteRoomBar room={room} onDeleted={() => setIsFinished(true)} />
      )}
      <DiscardPrompt hasChanges={draft.hasChanges && !isFinished} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.md },
});
