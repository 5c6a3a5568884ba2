import { useTranslation } from 'react-i18next';
import { TierLegend } from '../../components/charts/ChartLegend.js';
import { WindowChart } from '../../components/charts/WindowChart.js';
import { Notice } from '../../components/common/Notice.js';
import { Panel } from '../../components/common/Panel.js';
import { EqualIcon, HourglassIcon, SunIcon } from '../../components/icons.js';
import { EstimateNote } from '../../components/prices/EstimateNote.js';
import { chartHeights, colors } from '../../theme/theme.js';
import { CostTiles } from './CostTiles.js';
import { WindowHeadline } from './WindowHeadline.js';

function CostNotice({ suggestion }) {
  const { t } = useTranslation();
  if (suggestion.isCoveredBySolar) {
    return (
      <Notice
        icon={SunIcon}
        color={colors.solar}
        title={t('devices.saving.solar')}
        detail={t('devices.solarCostDetail')}
      />
    );
  }
  if (!suggestion.isCostConstant) return null;
  return (
    <Notice
      icon={EqualIcon}
      color={colors.accent}
      title={t('devices.saving.constant')}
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
