import type { Contact } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../../app/navigation/routes';
import { DiscardChangesDialog } from '../../../../ui/DiscardChangesDialog';
import { ImagePickerSheet } from '../../../attachments/ImagePickerSheet';
import { GroupFormView } from './GroupFormView';
import { useGroupEditor, type GroupEditorOptions } from './use-group-editor';

interface GroupEditorProps extends GroupEditorOptions {
  invitees?: Contact[];
}

/** Edits the name and photo of a new or existing group. Nothing is uploaded before saving. */
export function GroupEditor({ invitees, ...options }: GroupEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const { form, photoSheet, discardDialog } = useGroupEditor(options);
  return (
    <>
      <GroupFormView form={form} invitees={invitees} onBack={() => navigation.goBack()} />
      <ImagePickerSheet {...photoSheet} />
      <DiscardChangesDialog {...discardDialog} />
    </>
  );
}
