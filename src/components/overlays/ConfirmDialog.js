import { useTranslation } from 'react-i18next';
import { Dialog, Portal } from 'react-native-paper';
import styled from 'styled-components/native';
import { colors, radii, sizes, spacing, statusColors } from '../../theme/theme.js';
import { AppText } from '../common/AppText.js';
import { TextButton } from '../common/buttons.js';
import { Column } from '../common/flex.js';

const DIALOG_STYLE = {
  borderRadius: radii.card,
  borderWidth: sizes.border,
  borderColor: colors.border,
};

const Content = styled(Column)`
  padding: 0 ${spacing.large}px ${spacing.gap}px;
`;

const Actions = styled.View`
  flex-flow: row wrap;
  justify-content: flex-end;
  column-gap: ${spacing.large}px;
`;

/** Open while mounted. `children` are its buttons. */
export function ChoiceDialog({ title, detail, onDismiss, children }) {
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={DIALOG_STYLE}>
        <Content role="alertdialog">
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText color={colors.secondary}>{detail}</AppText>
          <Actions>{children}</Actions>
        </Content>
      </Dialog>
    </Portal>
  );
}

/** Asks before an action that loses data. */
export function ConfirmDialog({ title, detail, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  return (
    <ChoiceDialog title={title} detail={detail} onDismiss={onCancel}>
      <TextButton label={cancelLabel} onPress={onCancel} />
      <TextButton label={confirmLabel} color={statusColors.error} onPress={onConfirm} />
    </ChoiceDialog>
  );
}

export function DiscardDialog({ onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('discard.title')}
      detail={t('discard.detail')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
