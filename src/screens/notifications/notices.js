import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice.js';
import { BellIcon, BellOffIcon, TriangleAlertIcon } from '../../components/icons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { colors } from '../../theme/theme.js';

export function PermissionDeniedNotice({ detail }) {
  const { t } = useTranslation();
  const [openSystemSettings] = useAsyncAction(
    useAppStore((state) => state.openSystemSettings),
    'errors.actionFailed',
  );
  return (
    <Notice
      icon={BellOffIcon}
      title={t('notifications.denied.title')}
      detail={detail}
      button={{ label: t('notifications.openSettings'), onPress: openSystemSettings }}
    />
  );
}

export function PermissionRequestNotice() {
  const { t } = useTranslation();
  const [requestPermission] = useAsyncAction(
    useAppStore((state) => state.requestNotificationPermission),
    'errors.actionFailed',
  );
  return (
    <Notice
      icon={BellIcon}
      color={colors.accent}
      title={t('notifications.undetermined.title')}
      detail={t('notifications.undetermined.detail')}
      button={{ label: t('notifications.allow'), onPress: requestPermission }}
    />
  );
}

/** Renders only after the notifications or widgets could not be updated. */
export function OutputFailureNotice() {
  const { t } = useTranslation();
  const hasOutputFailed = useAppStore((state) => state.hasOutputFailed);
  const syncOutputs = useAppStore((state) => state.syncOutputs);
  if (!hasOutputFailed) return null;
  return (
    <Notice
      icon={TriangleAlertIcon}
      title={t('notifications.failed.title')}
      detail={t('notifications.failed.detail')}
      link={{ label: t('common.retry'), onPress: syncOutputs }}
    />
  );
}
