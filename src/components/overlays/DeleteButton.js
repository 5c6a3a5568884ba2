import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { colors, statusColors } from '../../theme/theme.js';
import { IconButton, TextButton } from '../common/buttons.js';
import { TrashIcon } from '../icons.js';
import { ConfirmDialog } from './ConfirmDialog.js';

/** A button that calls `onDelete` once the user has confirmed `question`. */
export function DeleteButton({ label, question, detail, onDelete, isIconOnly }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [confirmDeletion] = useAsyncAction(() => {
    setIsConfirming(false);
    return onDelete();
  });

  function askForConfirmation() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon={TrashIcon}
          label={label}
          color={colors.muted}
          onPress={askForConfirmation}
        />
      ) : (
        <TextButton label={label} color={statusColors.error} onPress={askForConfirmation} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={question}
          detail={detail}
          confirmLabel={t('common.delete')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
