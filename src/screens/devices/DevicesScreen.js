import { useTranslation } from 'react-i18next';
import { WindowChart } from '../../components/charts/WindowChart.js';
import { IconButton } from '../../components/common/buttons.js';
import { ListGroup } from '../../components/common/ListGroup.js';
import { LinkRow } from '../../components/common/ListRow.js';
import { StatePanel } from '../../components/common/StatePanel.js';
import { PlugIcon, PlusIcon } from '../../components/icons.js';
import { TabLayout } from '../../components/layout/TabLayout.js';
import { AddTariffLink } from '../../components/prices/AddTariffLink.js';
import { EstimateNote } from '../../components/prices/EstimateNote.js';
import { StaleNotice } from '../../components/prices/StaleNotice.js';
import { PaywallCard } from '../../components/pro/PaywallCard.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { DEVICE_KINDS } from '../../domain/devices/device.js';
import { findNextCheapWindow } from '../../domain/prices/cheapWindow.js';
import { selectDevicePlans } from '../../store/selectors/deviceSelectors.js';
import {
  selectCheapWindows,
  selectCurrentTariff,
  selectNowMs,
} from '../../store/selectors/priceSelectors.js';
import { selectIsUnlocked } from '../../store/selectors/proSelectors.js';
import { chartHeights } from '../../theme/theme.js';
import { ICON_BY_DEVICE_KIND } from './deviceIcons.js';
import { DevicePanel } from './DevicePanel.js';

function DevicesPaywall() {
  const nowMs = useAppStore(selectNowMs);
  const futureWindows = useAppStore(selectCheapWindows).filter(([first]) => first.startMs > nowMs);
  const cheapWindow = findNextCheapWindow(futureWindows, nowMs);
  return (
    <PaywallCard feature="devices">
      {cheapWindow && <WindowChart window={cheapWindow} height={chartHeights.small} />}
    </PaywallCard>
  );
}

function FirstDevicePrompt({ onAdd }) {
  const { t } = useTranslation();
  return (
    <>
      <StatePanel
        icon={PlugIcon}
        title={t('devices.empty.title')}
        detail={t('devices.empty.detail')}
      />
      <ListGroup>
        {DEVICE_KINDS.map((kind) => (
          <LinkRow
            key={kind}
            icon={ICON_BY_DEVICE_KIND[kind]}
            title={t(`devices.kinds.${kind}`)}
            onPress={() => onAdd(kind)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function DeviceList({ onAdd }) {
  const plans = useAppStore(selectDevicePlans);
  if (plans.length === 0) return <FirstDevicePrompt onAdd={onAdd} />;
  return (
    <>
      <StaleNotice />
      {plans.map((plan) => (
        <DevicePanel key={plan.device.id} plan={plan} />
      ))}
      <AddTariffLink />
      <EstimateNote />
    </>
  );
}

export function DevicesScreen({ navigation }) {
  const { t } = useTranslation();
  const isUnlocked = useAppStore((state) => selectIsUnlocked(state, 'devices'));
  const tariff = useAppStore(selectCurrentTariff);
  const refreshPrices = useAppStore((state) => state.refreshPrices);

  function addDevice(kind = 'washer') {
    navigation.navigate('DeviceEditor', { kind });
  }

  return (
    <TabLayout
      title={t('devices.title')}
      subtitle={tariff ? t('devices.subtitle') : t('devices.marketSubtitle')}
      action={
        isUnlocked && (
          <IconButton isTinted icon={PlusIcon} label={t('devices.add')} onPress={addDevice} />
        )
      }
      onRefresh={refreshPrices}
    >
      {isUnlocked ? <DeviceList onAdd={addDevice} /> : <DevicesPaywall />}
    </TabLayout>
  );
}
