import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/buttons.js';
import { ZonePicker } from '../../components/zones/ZonePicker.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { StepLayout } from './StepLayout.js';

export function ZoneStepScreen({ navigation }) {
  const { t } = useTranslation();
  const storedZoneCode = useAppStore((state) => state.zoneCode);
  const changeZone = useAppStore((state) => state.changeZone);
  const [zoneCode, setZoneCode] = useState(storedZoneCode);

  const [confirmZone] = useAsyncAction(async () => {
    await changeZone(zoneCode);
    navigation.navigate('TariffStep');
  });

  return (
    <StepLayout
      stepNumber={1}
      title={t('onboarding.zone.title')}
      detail={t('onboarding.zone.detail')}
      footer={
        <ActionButton label={t('common.continue')} onPress={confirmZone} isDisabled={!zoneCode} />
      }
    >
      <ZonePicker selectedCode={zoneCode} onSelect={setZoneCode} />
    </StepLayout>
  );
}
