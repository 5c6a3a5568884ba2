import { useTranslation } from 'react-i18next';
import { FigureTile, TileRow } from '../../components/common/figures.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { getDeviceLoad } from '../../domain/devices/device.js';
import { summarizeSaving } from '../../domain/devices/savings.js';
import { formatDecimal, formatEnergy, formatEuro } from '../../i18n/numberText.js';
import { formatTime } from '../../i18n/timeText.js';
import { selectNowMs, selectZone } from '../../store/selectors/priceSelectors.js';
import { savingColors } from '../../theme/theme.js';

function ComparisonTiles({ saving }) {
  const { t } = useTranslation();
  const time = formatTime(useAppStore(selectNowMs), useAppStore(selectZone));
  const { outcome, immediateCostEur, differenceEur, differencePct } = saving;

  return (
    <>
      <FigureTile
        label={t('devices.cost.startingNow')}
        value={formatEuro(immediateCostEur)}
        detail={t('devices.cost.at', { time })}
      />
      <FigureTile
        label={outcome === 'costlier' ? t('devices.cost.extra') : t('devices.cost.saving')}
        value={formatEuro(differenceEur)}
        detail={
          differencePct !== null && t('units.percent', { value: formatDecimal(differencePct, 0) })
        }
        color={savingColors[outcome]}
      />
    </>
  );
}

export function CostTiles({ plan }) {
  const { t } = useTranslation();
  const saving = summarizeSaving(plan.suggestion);
  const energy = formatEnergy(getDeviceLoad(plan.device).energyKwh);

  return (
    <TileRow>
      <FigureTile
        label={t('devices.cost.window')}
        value={formatEuro(saving.costEur)}
        detail={t('units.energy', { energy })}
      />
      {saving.outcome !== 'unknown' && <ComparisonTiles saving={saving} />}
    </TileRow>
  );
}
