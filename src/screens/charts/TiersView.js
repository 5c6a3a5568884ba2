import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { ListGroup } from '../../components/common/ListGroup.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Panel } from '../../components/common/Panel.js';
import { ArrowDownRightIcon, ArrowUpRightIcon, MinusIcon } from '../../components/icons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { summarizeTiers } from '../../domain/prices/tierSummary.js';
import { formatPrice } from '../../i18n/numberText.js';
import { formatHourRange } from '../../i18n/timeText.js';
import { selectZone } from '../../store/selectors/priceSelectors.js';
import { colors } from '../../theme/theme.js';
import { DaySwitcher, useSelectedDay } from './DaySwitcher.js';
import { TierDial } from './TierDial.js';

const ICON_BY_TIER = { cheap: ArrowDownRightIcon, medium: MinusIcon, expensive: ArrowUpRightIcon };

function TierRow({ summary }) {
  const { t } = useTranslation();
  const zone = useAppStore(selectZone);
  const { tier, hourCount, minSpotCkWh, maxSpotCkWh, runs } = summary;
  const title = t(`tiers.${tier}`);
  const detail =
    hourCount === 0
      ? t('charts.tiers.noHours')
      : t('charts.tiers.detail', {
          min: formatPrice(minSpotCkWh),
          max: formatPrice(maxSpotCkWh),
          ranges: runs.map((run) => formatHourRange(run, zone)).join(', '),
        });

  return (
    <View accessible aria-label={t('charts.tiers.rowLabel', { title, detail, hourCount })}>
      <ListRow icon={ICON_BY_TIER[tier]} color={colors[tier]} title={title} detail={detail}>
        <AppText variant="value" color={colors[tier]}>
          {t('time.hours', { hours: hourCount })}
        </AppText>
      </ListRow>
    </View>
  );
}

export function TiersView() {
  const [day, selectDay] = useSelectedDay();
  const summaries = summarizeTiers(day.hours);

  return (
    <>
      <Panel>
        <DaySwitcher day={day} onSelect={selectDay} />
        <TierDial
          key={day.epochDay}
          day={day}
          tierRuns={summaries.flatMap((summary) => summary.runs)}
        />
      </Panel>
      <ListGroup>
        {summaries.map((summary) => (
          <TierRow key={summary.tier} summary={summary} />
        ))}
      </ListGroup>
    </>
  );
}
