import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { ActionButton } from '../common/buttons.js';

/** Validates the surrounding form, then calls `onSubmit(values)`. */
export function SubmitButton({ label, onSubmit }) {
  const { handleSubmit } = useFormContext();
  const [submitForm, isSubmitting] = useAsyncAction(
    handleSubmit((values) => {
      Keyboard.dismiss();
      return onSubmit(values);
    }),
  );
  return <ActionButton label={label} onPress={submitForm} isBusy={isSubmitting} />;
}
