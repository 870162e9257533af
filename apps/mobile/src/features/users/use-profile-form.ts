import { bioSchema, displayNameSchema, type CurrentUser } from '@all-one/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const profileFormSchema = z.object({
  displayName: displayNameSchema,
  bio: bioSchema,
  discoverable: z.boolean(),
});

export type ProfileValues = z.infer<typeof profileFormSchema>;

export function useProfileForm({
  displayName,
  bio,
  discoverable,
}: Pick<CurrentUser, keyof ProfileValues>): UseFormReturn<ProfileValues> {
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: displayName ?? '', bio, discoverable },
  });
}
