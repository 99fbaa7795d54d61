import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { Person } from '@/domain/models';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useNameFormSubmit } from '@/hooks/useNameFormSubmit';
import { useDevice } from '@/hooks/useStores';
import type { PickedAvatar } from '@/services/device/Device';
import type { ProfileInput } from '@/stores/sessionStore';

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** The unsaved changes to `profile`, for `ProfileFields`. */
export function useProfileForm(
  profile: Person,
  saveProfile: (input: ProfileInput) => Promise<void>,
) {
  const device = useDevice();
  const nameInputRef = useRef<TextInput>(null);
  const [displayName, setDisplayName] = useState(profile.displayName);
  // Undefined keeps the current avatar, and null removes it.
  const [avatar, setAvatar] = useState<PickedAvatar | null>();
  const avatarUrl =
    avatar === undefined ? profile.avatarUrl : (avatar?.uri ?? null);

  const pickAvatar = useAction(async () => {
    const pickedAvatar = await device.pickAvatar();
    if (pickedAvatar) setAvatar(pickedAvatar);
  }, useErrorToast());
  const submit = useNameFormSubmit(() =>
    saveProfile({
      displayName,
      ...(avatar !== undefined && { avatarBase64: avatar?.base64 ?? null }),
    }),
  );

  return {
    preview: { userId: profile.userId, displayName, avatarUrl },
    hasChanges:
      displayName !== profile.displayName || avatarUrl !== profile.avatarUrl,
    nameInputRef,
    changeName(text: string) {
      setDisplayName(text);
      submit.clearError();
    },
    pickAvatar,
    removeAvatar: () => setAvatar(null),
    submit,
  };
}
