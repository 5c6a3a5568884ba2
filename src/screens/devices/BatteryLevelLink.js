import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText.js';
import { ListPanel } from '../../components/common/ListGroup.js';
import { Chevron, LinkRow } from '../../components/common/ListRow.js';
import { DecimalField } from '../../components/forms/DecimalField.js';
import { CarFrontIcon } from '../../components/icons.js';
import { FormSheet } from '../../components/overlays/FormSheet.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { LIMITS } from '../../domain/input/limits.js';
import { parseDecimal } from '../../domain/input/parseDecimal.js';
import { colors } from '../../theme/theme.js';

function BatteryLevelSheet({ device, onClose }) {
  const { t } = useTranslation();
  const saveDevice = useAppStore((state) => state.saveDevice);
  const form = useForm({ defaultValues: { level: String(device.evCurrentPct) } });

  return (
    <FormSheet
      form={form}
      title={t('devices.batteryLevel.title')}
      onSubmit={({ level }) => saveDevice({ ...device, evCurrentPct: parseDecimal(level) })}
      onClose={onClose}
    >
      <DecimalField
        name="level"
        label={t('devices.fields.evCurrentPct')}
        unit={t('units.percentSign')}
        limits={{ ...LIMITS.evLevelPct, max: device.evTargetPct - 1 }}
      />
    </FormSheet>
  );
}

export function BatteryLevelLink({ device }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ListPanel>
      <LinkRow
        icon={CarFrontIcon}
        title={t('devices.batteryLevel.title')}
        detail={t('devices.batteryLevel.detail')}
        onPress={() => setIsSheetOpen(true)}
      >
        <AppText variant="value" color={colors.accent}>
          {t('units.percent', { value: device.evCurrentPct })}
        </AppText>
        <Chevron />
      </LinkRow>
      {isSheetOpen && <BatteryLevelSheet device={device} onClose={() => setIsSheetOpen(false)} />}
    </ListPanel>
  );
}
