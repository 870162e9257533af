import { titleSchema } from '@all-one/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const groupFormSchema = z.object({ title: titleSchema });

export type GroupValues = z.infer<typeof groupFormSchema>;

export function useGroupForm(title: string): UseFormReturn<GroupValues> {
  return useForm({ resolver: zodResolver(groupFormSchema), defaultValues: { title } });
}
