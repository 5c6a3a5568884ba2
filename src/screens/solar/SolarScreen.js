import { useTranslation } from 'react-i18next';
import { FootnoteText } from '../../components/common/AppText.js';
import { IconButton } from '../../components/common/buttons.js';
import { Column } from '../../components/common/flex.js';
import { Notice } from '../../components/common/Notice.js';
import { ChartSkeleton } from '../../components/common/Skeleton.js';
import { StatePanel } from '../../components/common/StatePanel.js';
import { SlidersHorizontalIcon, SunIcon } from '../../components/icons.js';
import { TabLayout } from '../../components/layout/TabLayout.js';
import { ICON_BY_FAILURE_REASON } from '../../components/prices/failureIcons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { summarizeSolarSystem } from '../../i18n/solarText.js';
import { formatTimeWithDay } from '../../i18n/timeText.js';
import { selectCalendar } from '../../store/selectors/priceSelectors.js';
import { selectIsUnlocked } from '../../store/selectors/proSelectors.js';
import {
  selectActiveSolarSystem,
  selectCloudForecast,
} from '../../store/selectors/solarSelectors.js';
import { colors } from '../../theme/theme.js';
import { SolarGridWindows } from './SolarGridWindows.js';
import { SolarHistory } from './SolarHistory.js';
import { SolarPaywall } from './SolarPaywall.js';
import { SolarTodayPanel } from './SolarTodayPanel.js';
import { SolarWeekList } from './SolarWeekList.js';

function SolarForecast() {
  const { t } = useTranslation();
  const calendar = useAppStore(selectCalendar);
  const forecast = useAppStore(selectCloudForecast);
  const failureReason = useAppStore((state) => state.cloudFailureReason);
  const isRefreshing = useAppStore((state) => state.isRefreshingClouds);
  const refreshCloudCover = useAppStore((state) => state.refreshCloudCover);

  if (!forecast && !failureReason) {
    return (
      <Column accessible aria-busy aria-label={t('solar.loading')}>
        <ChartSkeleton />
        <FootnoteText align="center">{t('solar.loading')}</FootnoteText>
      </Column>
    );
  }

  const failureKey = forecast ? 'solar.stale' : 'solar.unavailable';
  return (
    <>
      {failureReason && (
        <Notice
          icon={ICON_BY_FAILURE_REASON[failureReason]}
          title={t(`${failureKey}.title`, {
            time: forecast && formatTimeWithDay(forecast.fetchedAtMs, calendar),
          })}
          detail={t(`${failureKey}.detail`, { cause: t(`failures.${failureReason}.title`) })}
          link={{ label: t('common.retry'), onPress: refreshCloudCover, isDisabled: isRefreshing }}
        />
      )}
      <SolarTodayPanel />
      <SolarGridWindows />
      <SolarWeekList />
      <FootnoteText>{t('solar.source')}</FootnoteText>
      <SolarHistory />
    </>
  );
}

export function SolarScreen({ navigation }) {
  const { t } = useTranslation();
  const isUnlocked = useAppStore((state) => selectIsUnlocked(state, 'solar'));
  const solarSystem = useAppStore(selectActiveSolarSystem);
  const refreshCloudCover = useAppStore((state) => state.refreshCloudCover);
  const openSetup = () => navigation.navigate('SolarSetup');

  if (!solarSystem) {
    return (
      <TabLayout title={t('solar.title')} subtitle={t('solar.subtitle')}>
        {isUnlocked ? (
          <StatePanel
            icon={SunIcon}
            color={colors.solar}
            title={t('solar.empty.title')}
            detail={t('solar.empty.detail')}
            button={{ label: t('solar.empty.action'), onPress: openSetup }}
          />
        ) : (
          <SolarPaywall />
        )}
      </TabLayout>
    );
  }

  return (
    <TabLayout
      title={t('solar.title')}
      subtitle={summarizeSolarSystem(solarSystem)}
      action={
        <IconButton
          isTinted
          icon={SlidersHorizontalIcon}
          label={t('solar.editSystem')}
          onPress={openSetup}
        />
      }
      onRefresh={refreshCloudCover}
    >
      <SolarForecast />
    </TabLayout>
  );
}
