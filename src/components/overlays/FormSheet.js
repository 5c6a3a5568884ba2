import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SubmitButton } from '../forms/SubmitButton.js';
import { BottomSheet } from './BottomSheet.js';
import { DiscardDialog } from './ConfirmDialog.js';

/** A bottom sheet that edits `form`. It closes after `onSubmit`, and asks before discarding changes. */
export function FormSheet({
  form,
  title,
  submitLabel,
  onSubmit,
  onClose,
  secondaryButton,
  children,
}) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty } = form.formState;

  function requestClose() {
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  async function submitAndClose(values) {
    await onSubmit(values);
    onClose();
  }

  const footer = (
    <FormProvider {...form}>
      <SubmitButton label={submitLabel ?? t('common.save')} onSubmit={submitAndClose} />
      {secondaryButton}
    </FormProvider>
  );

  return (
    <>
      <BottomSheet title={title} footer={footer} onDismiss={requestClose}>
        <FormProvider {...form}>{children}</FormProvider>
      </BottomSheet>
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
