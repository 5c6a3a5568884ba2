import { useTranslation } from 'react-i18next';
import { TierLegend } from '../../components/charts/ChartLegend.js';
import { WindowChart } from '../../components/charts/WindowChart.js';
import { AppText, CaptionText } from '../../components/common/AppText.js';
import { FigureText } from '../../components/common/figures.js';
import { Column, SpreadRow } from '../../components/common/flex.js';
import { Notice } from '../../components/common/Notice.js';
import { Panel, SummaryPanel } from '../../components/common/Panel.js';
import { Tag } from '../../components/common/Tag.js';
import { EqualIcon, HourglassIcon } from '../../components/icons.js';
import { EstimateNote } from '../../components/prices/EstimateNote.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { findPrevailingTier } from '../../domain/prices/tierSummary.js';
import { getEpochDay } from '../../domain/time/zoneTime.js';
import { formatDelayTimer } from '../../i18n/deviceText.js';
import { formatDayInSentence, formatTimeRange } from '../../i18n/timeText.js';
import {
  selectCalendar,
  selectHourlyPrices,
  selectNowMs,
} from '../../store/selectors/priceSelectors.js';
import { chartHeights, colors, spacing } from '../../theme/theme.js';
import { CostTiles } from './CostTiles.js';

function WindowHeadline({ plan }) {
  const { t } = useTranslation();
  const { zone, today } = useAppStore(selectCalendar);
  const nowMs = useAppStore(selectNowMs);
  const tier = findPrevailingTier(useAppStore(selectHourlyPrices), plan.suggestion);
  const day = formatDayInSentence(getEpochDay(plan.suggestion.startMs, zone), today);

  return (
    <SummaryPanel color={tier ? colors[tier] : colors.accent}>
      <Column $gap={spacing.tight}>
        <SpreadRow>
          <CaptionText>{t('devices.bestWindow', { day })}</CaptionText>
          {tier && <Tag label={t(`tiers.${tier}`)} color={colors[tier]} />}
        </SpreadRow>
        <FigureText variant="display">{formatTimeRange(plan.suggestion, zone)}</FigureText>
        <AppText variant="caption">{formatDelayTimer(plan, nowMs)}</AppText>
      </Column>
    </SummaryPanel>
  );
}

/** Presents a plan whose suggestion is `found`. */
export function WindowDetails({ plan }) {
  const { t } = useTranslation();
  const { suggestion } = plan;

  return (
    <>
      <WindowHeadline plan={plan} />
      <CostTiles plan={plan} />
      {suggestion.isProvisional && (
        <Notice
          icon={HourglassIcon}
          title={t('devices.provisional.title')}
          detail={t('devices.provisional.detail')}
        />
      )}
      {suggestion.isCostConstant && (
        <Notice
          icon={EqualIcon}
          color={colors.accent}
          title={t('devices.saving.constant')}
          detail={t('devices.constantCostDetail')}
        />
      )}
      <Panel>
        <WindowChart window={suggestion} height={chartHeights.medium} />
        <TierLegend />
        <EstimateNote />
      </Panel>
    </>
  );
}
