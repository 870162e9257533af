import { parseServerUrl } from '@all-one/client';
import { signInCodeRequestSchema } from '@all-one/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { formatServerAddress } from '../../session/server-address';

const signInFormSchema = signInCodeRequestSchema.extend({
  serverUrl: z.string().transform(parseServerUrl).pipe(z.string()),
});

export type SignInValues = z.infer<typeof signInFormSchema>;

export function useSignInForm(defaultServerUrl: string | null): UseFormReturn<SignInValues> {
  return useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', serverUrl: formatServerAddress(defaultServerUrl ?? '') },
  });
}
