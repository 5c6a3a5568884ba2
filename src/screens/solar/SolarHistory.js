import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListPanel } from '../../components/common/ListGroup.js';
import { LinkRow, ListRow } from '../../components/common/ListRow.js';
import { ProgressMeter } from '../../components/common/Meter.js';
import { RowPanel } from '../../components/common/Panel.js';
import { SectionCaption } from '../../components/common/SectionCaption.js';
import { CalendarIcon, CircleCheckIcon, ScaleIcon } from '../../components/icons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { MIN_CALIBRATION_DAY_COUNT } from '../../domain/solar/calibration.js';
import { formatDecimal } from '../../i18n/numberText.js';
import { selectCalibration } from '../../store/selectors/solarSelectors.js';
import { colors, statusColors } from '../../theme/theme.js';
import { ActualsChartPanel } from './ActualsChartPanel.js';
import { LogActualButton } from './LogActualSheet.js';

function CalibrationStatus() {
  const { t } = useTranslation();
  const { isCalibrated, factor, dayCount } = useAppStore(selectCalibration);

  if (isCalibrated) {
    return (
      <ListPanel>
        <ListRow
          icon={CircleCheckIcon}
          color={statusColors.success}
          title={t('solar.calibration.factor', { factor: formatDecimal(factor, 2) })}
          detail={t('solar.calibration.factorDetail', { dayCount })}
        />
      </ListPanel>
    );
  }

  const counts = { dayCount, requiredDayCount: MIN_CALIBRATION_DAY_COUNT };
  const title = t('solar.calibration.progress', counts);
  return (
    <RowPanel>
      <ListRow
        icon={ScaleIcon}
        color={colors.solar}
        title={title}
        detail={t('solar.calibration.progressDetail', counts)}
      />
      <ProgressMeter
        label={title}
        value={dayCount}
        max={MIN_CALIBRATION_DAY_COUNT}
        color={colors.solar}
      />
    </RowPanel>
  );
}

export function SolarHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const solarActuals = useAppStore((state) => state.solarActuals);
  const hasActuals = solarActuals.length > 0;

  return (
    <>
      <SectionCaption title={t('solar.history.title')} />
      {hasActuals && <ActualsChartPanel solarActuals={solarActuals} />}
      <CalibrationStatus />
      {hasActuals && (
        <ListPanel>
          <LinkRow
            icon={CalendarIcon}
            title={t('solar.log.listTitle')}
            detail={t('solar.log.listDetail')}
            onPress={() => navigation.navigate('SolarLog')}
          />
        </ListPanel>
      )}
      <LogActualButton />
    </>
  );
}
