import { useEffect } from 'react';
import { ignoreEvent } from '../../ui/story';
import { ALEX } from '../conversations/conversation.fixtures';
import type { ProfileFormProps } from './ProfileForm';
import { useProfileForm, type ProfileValues } from './use-profile-form';

export type ExampleFormOptions = Partial<ProfileValues & ProfileFormProps>;

export const EXAMPLE_PHOTO_URI = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0.16" stop-color="#5B66C8" />
      <stop offset="0.48" stop-color="#E39C9C" />
      <stop offset="0.62" stop-color="#FFB985" />
    </linearGradient>
    <rect width="100" height="100" fill="url(#sky)" />
    <circle cx="67" cy="51" r="7" fill="#FFF1D0" />
    <path d="M0 64 21 41 38 60 51 50 72 63 88 52 100 60V100H0Z" fill="#5B5395" />
    <path d="M0 70 40 60 66 69 86 64 100 69V100H0Z" fill="#2F3166" />
  </svg>`,
)}`;

/** Returns the form props for a story. A given `displayName` is validated at once. */
export function useExampleForm({
  displayName = '',
  bio = '',
  discoverable = false,
  ...formProps
}: ExampleFormOptions): ProfileFormProps {
  const { control, trigger } = useProfileForm({ displayName, bio, discoverable });
  useEffect(() => {
    if (displayName) void trigger();
  }, [displayName, trigger]);
  return {
    control,
    userId: ALEX.id,
    avatarUri: null,
    isSaving: false,
    onEditPhoto: ignoreEvent,
    onSave: ignoreEvent,
    ...formProps,
  };
}
