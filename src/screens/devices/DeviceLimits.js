import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../components/common/figures.js';
import { Panel } from '../../components/common/Panel.js';
import { SectionCaption } from '../../components/common/SectionCaption.js';
import { getDeviceLoad } from '../../domain/devices/device.js';
import { formatCompactNumber } from '../../i18n/numberText.js';
import { formatClockTime } from '../../i18n/timeText.js';

export function DeviceLimits({ device }) {
  const { t } = useTranslation();
  const { runMin, powerKw } = getDeviceLoad(device);

  return (
    <>
      <SectionCaption title={t('devices.limits')} />
      <Panel>
        {device.kind === 'ev' ? (
          <>
            <ValueRow
              label={t('devices.fields.evTargetPct')}
              value={t('units.percent', { value: device.evTargetPct })}
            />
            <ValueRow
              label={t('devices.fields.departureMinute')}
              value={formatClockTime(device.departureMinute)}
            />
          </>
        ) : (
          <>
            <ValueRow
              label={t('devices.fields.earliestStartMinute')}
              value={formatClockTime(device.earliestStartMinute)}
            />
            <ValueRow
              label={t('devices.fields.finishByMinute')}
              value={formatClockTime(device.finishByMinute)}
            />
          </>
        )}
        <ValueRow
          label={t('devices.run')}
          value={t('devices.runValue', { runMin, power: formatCompactNumber(powerKw) })}
        />
        <ValueRow
          label={t('devices.fields.useSolar')}
          value={device.useSolar ? t('common.on') : t('common.off')}
        />
      </Panel>
    </>
  );
}
