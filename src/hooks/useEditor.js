import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

/** Creates the form of an editor screen, and intercepts leaving it with unsaved changes. */
export function useEditor(defaultValues) {
  const navigation = useNavigation();
  const form = useForm({ defaultValues });
  const [closingAction, setClosingAction] = useState(null);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.formState.isDirty && !closingAction, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Dispatched after the render that lifts the guard above, and only once.
  useEffect(() => {
    if (closingAction) navigation.dispatch(closingAction);
  }, [closingAction, navigation]);

  return {
    form,
    isConfirmingDiscard: blockedAction !== null,
    closeEditor: (action = CommonActions.goBack()) =>
      setClosingAction((firstAction) => firstAction ?? action),
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard: () => navigation.dispatch(blockedAction),
  };
}
