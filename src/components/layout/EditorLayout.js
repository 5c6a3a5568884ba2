import { FormProvider } from 'react-hook-form';
import { DiscardDialog } from '../overlays/ConfirmDialog.js';
import { StackLayout } from './StackLayout.js';

/** A `StackLayout` that provides the form of `editor`, which comes from `useEditor`. */
export function EditorLayout({ editor, ...layoutProps }) {
  return (
    <FormProvider {...editor.form}>
      <StackLayout {...layoutProps} />
      {editor.isConfirmingDiscard && (
        <DiscardDialog onConfirm={editor.confirmDiscard} onCancel={editor.cancelDiscard} />
      )}
    </FormProvider>
  );
}
