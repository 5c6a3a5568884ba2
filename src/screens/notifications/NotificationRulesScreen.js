import { useTranslation } from 'react-i18next';
import { FootnoteText } from '../../components/common/AppText.js';
import { ListGroup, ListPanel } from '../../components/common/ListGroup.js';
import { LinkRow } from '../../components/common/ListRow.js';
import { SectionCaption } from '../../components/common/SectionCaption.js';
import { AlarmClockIcon } from '../../components/icons.js';
import { StackLayout } from '../../components/layout/StackLayout.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { opacities } from '../../theme/theme.js';
import { OutputFailureNotice, PermissionDeniedNotice, PermissionRequestNotice } from './notices.js';
import { RuleRow } from './RuleRow.js';

function ExactAlarmLink() {
  const { t } = useTranslation();
  const [openSettings] = useAsyncAction(
    useAppStore((state) => state.openExactAlarmSettings),
    'errors.actionFailed',
  );
  return (
    <ListPanel>
      <LinkRow
        icon={AlarmClockIcon}
        title={t('notifications.exactAlarms.title')}
        detail={t('notifications.exactAlarms.detail')}
        onPress={openSettings}
      />
    </ListPanel>
  );
}

export function NotificationRulesScreen() {
  const { t } = useTranslation();
  const rules = useAppStore((state) => state.notificationRules);
  const permission = useAppStore((state) => state.notificationPermission);
  const hasExactAlarmSetting = useAppStore((state) => state.hasExactAlarmSetting);
  const isGranted = permission === 'granted';

  return (
    <StackLayout title={t('notifications.title')}>
      {permission === 'denied' && (
        <PermissionDeniedNotice detail={t('notifications.denied.detail')} />
      )}
      {permission === 'undetermined' && <PermissionRequestNotice />}
      <OutputFailureNotice />
      <SectionCaption title={t('notifications.rules')} />
      <ListGroup
        role="group"
        aria-label={t('notifications.rules')}
        style={{ opacity: isGranted ? 1 : opacities.dimmed }}
      >
        {Object.values(rules).map((rule) => (
          <RuleRow key={rule.kind} rule={rule} isDisabled={!isGranted} />
        ))}
      </ListGroup>
      {isGranted && hasExactAlarmSetting && <ExactAlarmLink />}
      <FootnoteText>{t('notifications.localNote')}</FootnoteText>
    </StackLayout>
  );
}
