import { useEffect } from 'react';
import { ignoreEvent } from '../../ui/story';
import type { ProfileFormProps } from './ProfileForm';
import { useProfileForm, type ProfileValues } from './use-profile-form';

export type ExampleFormOptions = Partial<ProfileValues & ProfileFormProps>;

export const EXAMPLE_PHOTO_URI = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="#F6B08E" />
    <circle cx="66" cy="36" r="12" fill="#FFF1D0" />
    <path d="M0 70 28 36 54 68 72 54 100 76V100H0Z" fill="#5B5395" />
    <path d="M0 86 38 68 70 84 100 74V100H0Z" fill="#2F3166" />
  </svg>`,
)}`;

/** Returns the form props for a story. A given `displayName` is validated at once. */
export function useExampleForm({
  displayName = '',
  bio = '',
  ...formProps
}: ExampleFormOptions): ProfileFormProps {
  const { control, trigger } = useProfileForm({ displayName, bio });
  useEffect(() => {
    if (displayName) void trigger();
  }, [displayName, trigger]);
  return {
    control,
    userId: 'alex-novak',
    avatarUri: null,
    isSaving: false,
    onEditPhoto: ignoreEvent,
    onSave: ignoreEvent,
    ...formProps,
  };
}
