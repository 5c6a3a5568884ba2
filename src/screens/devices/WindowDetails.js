import { useTranslation } from 'react-i18next';
import { TierLegend } from '../../components/charts/ChartLegend.js';
import { WindowChart } from '../../components/charts/WindowChart.js';
import { Notice } from '../../components/common/Notice.js';
import { Panel } from '../../components/common/Panel.js';
import { EqualIcon, HourglassIcon, SunIcon } from '../../components/icons.js';
import { EstimateNote } from '../../components/prices/EstimateNote.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { formatSaving } from '../../i18n/deviceText.js';
import { selectCurrentTariff } from '../../store/selectors/priceSelectors.js';
import { chartHeights, colors } from '../../theme/theme.js';
import { CostTiles } from './CostTiles.js';
import { WindowHeadline } from './WindowHeadline.js';

function CostNotice({ suggestion }) {
  const { t } = useTranslation();
  const title = formatSaving(suggestion, useAppStore(selectCurrentTariff));
  if (suggestion.isCoveredBySolar) {
    return (
      <Notice
        icon={SunIcon}
        color={colors.solar}
        title={title}
        detail={t('devices.solarCostDetail')}
      />
    );
  }
  if (!suggestion.isCostConstant) return null;
  return (
    <Notice
      icon={EqualIcon}
      color={colors.accent}
      title={title}
      detail={t('devices.constantCostDetail')}
    />
  );
}

/** Presents a plan whose suggestion is `found`. */
export function WindowDetails({ plan }) {
  const { t } = useTranslation();
  const { suggestion } = plan;

  return (
    <>
      <WindowHeadline suggestion={suggestion} />
      <CostTiles plan={plan} />
      {suggestion.isProvisional && (
        <Notice
          icon={HourglassIcon}
          title={t('devices.provisional.title')}
          detail={t('devices.provisional.detail')}
        />
      )}
      <CostNotice suggestion={suggestion} />
      <Panel>
        <WindowChart window={suggestion} height={chartHeights.medium} />
        <TierLegend />
        <EstimateNote />
      </Panel>
    </>
  );
}
