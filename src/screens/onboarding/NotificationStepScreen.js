import { useTranslation } from 'react-i18next';
import { ActionButton, TextButton } from '../../components/common/buttons.js';
import { ListGroup } from '../../components/common/ListGroup.js';
import { ListRow } from '../../components/common/ListRow.js';
import { BellIcon } from '../../components/icons.js';
import { ProTag } from '../../components/pro/ProTag.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { isFeatureUnlocked } from '../../domain/pro/entitlement.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { describeRule } from '../notifications/describeRule.js';
import { PrivacyNote } from '../settings/PrivacyNote.js';
import { StepLayout } from './StepLayout.js';

export function NotificationStepScreen() {
  const { t } = useTranslation();
  const rules = useAppStore((state) => state.notificationRules);
  const entitlement = useAppStore((state) => state.entitlement);
  const requestPermission = useAppStore((state) => state.requestNotificationPermission);
  const completeOnboarding = useAppStore((state) => state.completeOnboarding);

  const [skipNotifications] = useAsyncAction(completeOnboarding);
  const [allowNotifications, isRequesting] = useAsyncAction(async () => {
    await requestPermission();
    await completeOnboarding();
  });

  const footer = (
    <>
      <ActionButton
        icon={BellIcon}
        label={t('notifications.allow')}
        onPress={allowNotifications}
        isBusy={isRequesting}
      />
      <TextButton label={t('onboarding.notifications.skip')} onPress={skipNotifications} />
    </>
  );

  return (
    <StepLayout
      stepNumber={3}
      title={t('onboarding.notifications.title')}
      detail={t('onboarding.notifications.detail')}
      footer={footer}
    >
      <ListGroup>
        {Object.values(rules).map((rule) => (
          <ListRow key={rule.kind} {...describeRule(rule)}>
            {!isFeatureUnlocked(rule.kind, entitlement) && <ProTag />}
          </ListRow>
        ))}
      </ListGroup>
      <PrivacyNote />
    </StepLayout>
  );
}
