import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/common/buttons.js';
import { StatePanel } from '../../components/common/StatePanel.js';
import { PlugIcon } from '../../components/icons.js';
import { StackLayout } from '../../components/layout/StackLayout.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { selectDevicePlan } from '../../store/selectors/deviceSelectors.js';
import { BatteryLevelLink } from './BatteryLevelLink.js';
import { DeviceLimits } from './DeviceLimits.js';
import { NoWindowNotice } from './NoWindowNotice.js';
import { ReminderControls } from './ReminderControls.js';
import { WindowDetails } from './WindowDetails.js';

export function DeviceDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { deviceId } = route.params;
  const plan = useAppStore((state) => selectDevicePlan(state, deviceId));

  if (!plan) {
    return (
      <StackLayout title={t('devices.title')}>
        <StatePanel
          icon={PlugIcon}
          title={t('devices.deleted.title')}
          detail={t('devices.deleted.detail')}
          button={{
            label: t('devices.deleted.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Devices' }),
          }}
        />
      </StackLayout>
    );
  }

  const { device, suggestion, hasReminder } = plan;
  const canRemind = suggestion.status !== 'infeasible' || hasReminder;
  return (
    <StackLayout
      title={device.name}
      action={
        <TextButton
          label={t('common.edit')}
          onPress={() => navigation.navigate('DeviceEditor', { deviceId })}
        />
      }
      footer={canRemind && <ReminderControls plan={plan} />}
    >
      {suggestion.status === 'found' ? (
        <WindowDetails plan={plan} />
      ) : (
        <NoWindowNotice plan={plan} />
      )}
      {device.kind === 'ev' && <BatteryLevelLink device={device} />}
      <DeviceLimits device={device} />
    </StackLayout>
  );
}
