import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptionText } from '../../components/common/AppText.js';
import { ActionButton } from '../../components/common/buttons.js';
import { Column } from '../../components/common/flex.js';
import { BellIcon, BellOffIcon } from '../../components/icons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { formatTimeWithDay } from '../../i18n/timeText.js';
import { selectCalendar, selectNowMs } from '../../store/selectors/priceSelectors.js';
import { spacing } from '../../theme/theme.js';
import { OutputFailureNotice, PermissionDeniedNotice } from '../notifications/notices.js';

export function ReminderControls({ plan }) {
  const { t } = useTranslation();
  const calendar = useAppStore(selectCalendar);
  const nowMs = useAppStore(selectNowMs);
  const isDenied = useAppStore((state) => state.notificationPermission === 'denied');
  const fireAtMs = useAppStore((state) => state.fireTimesById[plan.notificationId]);
  const setReminder = useAppStore((state) => state.setReminder);
  const cancelReminder = useAppStore((state) => state.cancelReminder);
  const [wasRequested, setWasRequested] = useState(false);

  const [removeReminder] = useAsyncAction(() => cancelReminder(plan.device));
  const [requestReminder] = useAsyncAction(() => {
    setWasRequested(true);
    return setReminder(plan.device);
  });
  const time = fireAtMs && formatTimeWithDay(fireAtMs, calendar);

  if (isDenied && (wasRequested || plan.hasReminder))
    return <PermissionDeniedNotice detail={t('devices.reminder.denied')} />;
  if (fireAtMs <= nowMs)
    return <CaptionText align="center">{t('devices.reminder.sent', { time })}</CaptionText>;
  if (!plan.hasReminder) {
    return (
      <ActionButton icon={BellIcon} label={t('devices.reminder.set')} onPress={requestReminder} />
    );
  }
  return (
    <Column $gap={spacing.small}>
      <OutputFailureNotice />
      <CaptionText align="center">
        {time ? t('devices.reminder.setFor', { time }) : t('devices.reminder.awaitingWindow')}
      </CaptionText>
      <ActionButton
        isSecondary
        icon={BellOffIcon}
        label={t('devices.reminder.cancel')}
        onPress={removeReminder}
      />
    </Column>
  );
}
