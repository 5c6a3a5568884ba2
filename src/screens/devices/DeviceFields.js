import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice.js';
import { DecimalField } from '../../components/forms/DecimalField.js';
import { FieldPair } from '../../components/forms/FieldPair.js';
import { TimeField } from '../../components/forms/TimeField.js';
import { ClockIcon, ZapIcon } from '../../components/icons.js';
import { getDeviceLoad } from '../../domain/devices/device.js';
import { parseDecimal } from '../../domain/input/parseDecimal.js';
import { formatEnergy } from '../../i18n/numberText.js';
import { formatDuration } from '../../i18n/timeText.js';
import { colors } from '../../theme/theme.js';
import { convertToDevice, isCompleteDevice, TYPED_FIELDS } from './deviceForm.js';

function NumberField({ name, rules }) {
  const { t } = useTranslation();
  const { limits, unitKey } = TYPED_FIELDS[name];
  return (
    <DecimalField
      name={name}
      rules={rules}
      limits={limits}
      label={t(`devices.fields.${name}`)}
      unit={t(unitKey)}
    />
  );
}

/** Returns the load of the device being edited, or null while a number is invalid. */
function useEditedLoad() {
  const device = convertToDevice(useWatch());
  return isCompleteDevice(device) ? getDeviceLoad(device) : null;
}

export function ApplianceFields() {
  const { t } = useTranslation();
  const load = useEditedLoad();
  return (
    <>
      <FieldPair>
        <NumberField name="powerKw" />
        <NumberField name="runMin" />
      </FieldPair>
      <Notice
        icon={ZapIcon}
        color={colors.accent}
        title={
          load
            ? t('devices.editor.energy', { energy: formatEnergy(load.energyKwh) })
            : t('devices.editor.energyUnknown')
        }
        detail={t('devices.editor.energyHint')}
      />
      <FieldPair>
        <TimeField name="earliestStartMinute" label={t('devices.fields.earliestStartMinute')} />
        <TimeField name="finishByMinute" label={t('devices.fields.finishByMinute')} />
      </FieldPair>
    </>
  );
}

export function VehicleFields() {
  const { t } = useTranslation();
  const load = useEditedLoad();

  function validateTarget(targetText, values) {
    return (
      parseDecimal(targetText) > parseDecimal(values.evCurrentPct) ||
      t('devices.editor.targetTooLow')
    );
  }

  return (
    <>
      <FieldPair>
        <NumberField name="evBatteryKwh" />
        <NumberField name="evChargerKw" />
      </FieldPair>
      <FieldPair>
        <NumberField name="evCurrentPct" rules={{ deps: 'evTargetPct' }} />
        <NumberField name="evTargetPct" rules={{ validate: { aboveCurrent: validateTarget } }} />
      </FieldPair>
      <Notice
        icon={ClockIcon}
        color={colors.accent}
        title={
          load
            ? t('devices.editor.chargeTime', { runMin: load.runMin })
            : t('devices.editor.chargeTimeUnknown')
        }
        detail={
          load
            ? t('devices.editor.chargeDetail', {
                duration: formatDuration(load.runMin),
                energy: formatEnergy(load.energyKwh),
              })
            : t('devices.editor.chargeHint')
        }
      />
      <TimeField name="departureMinute" label={t('devices.fields.departureMinute')} />
    </>
  );
}
