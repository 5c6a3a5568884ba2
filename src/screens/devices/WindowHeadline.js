import { useTranslation } from 'react-i18next';
import { CaptionText } from '../../components/common/AppText.js';
import { Figure, FigureText } from '../../components/common/figures.js';
import { Column, Separator, SpreadRow, StretchedRow } from '../../components/common/flex.js';
import { SummaryPanel } from '../../components/common/Panel.js';
import { Tag } from '../../components/common/Tag.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { findPrevailingTier } from '../../domain/prices/tierSummary.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { getEpochDay } from '../../domain/time/zoneTime.js';
import { formatDayInSentence, formatDuration, formatTimeRange } from '../../i18n/timeText.js';
import {
  selectCalendar,
  selectHourlyPrices,
  selectNowMs,
} from '../../store/selectors/priceSelectors.js';
import { colors, spacing } from '../../theme/theme.js';

function DelayTimerSettings({ suggestion }) {
  const { t } = useTranslation();
  const nowMs = useAppStore(selectNowMs);
  const formatDelay = (instantMs) => formatDuration((instantMs - nowMs) / MINUTE_MS);
  if (suggestion.startMs <= nowMs) return <CaptionText>{t('devices.startNow')}</CaptionText>;

  return (
    <StretchedRow $gap={spacing.tight}>
      <Figure
        variant="heading"
        label={t('devices.timer.startIn')}
        value={formatDelay(suggestion.startMs)}
      />
      <Figure
        variant="heading"
        label={t('devices.timer.endIn')}
        value={formatDelay(suggestion.endMs)}
      />
    </StretchedRow>
  );
}

/** Returns the `Tag` props for the window's energy source, or null while its prices are unknown. */
function useWindowTag(suggestion) {
  const { t } = useTranslation();
  const tier = findPrevailingTier(useAppStore(selectHourlyPrices), suggestion);
  if (suggestion.isCoveredBySolar) return { label: t('solar.title'), color: colors.solar };
  return tier ? { label: t(`tiers.${tier}`), color: colors[tier] } : null;
}

export function WindowHeadline({ suggestion }) {
  const { t } = useTranslation();
  const { zone, today } = useAppStore(selectCalendar);
  const tag = useWindowTag(suggestion);
  const day = formatDayInSentence(getEpochDay(suggestion.startMs, zone), today);

  return (
    <SummaryPanel color={tag?.color ?? colors.accent}>
      <Column $gap={spacing.hairline}>
        <SpreadRow>
          <CaptionText>{t('devices.bestWindow', { day })}</CaptionText>
          {tag && <Tag {...tag} />}
        </SpreadRow>
        <FigureText variant="display">{formatTimeRange(suggestion, zone)}</FigureText>
      </Column>
      <Separator />
      <DelayTimerSettings suggestion={suggestion} />
    </SummaryPanel>
  );
}
