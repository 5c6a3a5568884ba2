import { useNavigation } from '@react-navigation/native';
import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/charts/BarChart.js';
import { AppText } from '../../components/common/AppText.js';
import { LinkRow } from '../../components/common/ListRow.js';
import { RowPanel } from '../../components/common/Panel.js';
import { HouseIcon } from '../../components/icons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { formatEnergy } from '../../i18n/numberText.js';
import { chartHeights, colors } from '../../theme/theme.js';
import { buildConsumptionChart } from './consumptionChart.js';

export function ConsumptionLink({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shape, hourlyKwh } = useAppStore((state) => state.consumptionProfile);
  const detail = t('consumption.summary', {
    energy: formatEnergy(sum(hourlyKwh)),
    shape: t(`consumption.shapes.${shape}`),
  });

  return (
    <LinkRow
      icon={HouseIcon}
      title={t('consumption.title')}
      detail={detail}
      onPress={() => navigation.navigate('Consumption')}
    >
      {children}
    </LinkRow>
  );
}

export function ConsumptionPanel() {
  const { t } = useTranslation();
  const { hourlyKwh } = useAppStore((state) => state.consumptionProfile);
  return (
    <RowPanel>
      <ConsumptionLink>
        <AppText variant="label" color={colors.accent}>
          {t('common.edit')}
        </AppText>
      </ConsumptionLink>
      <BarChart chart={buildConsumptionChart(hourlyKwh)} height={chartHeights.strip} />
    </RowPanel>
  );
}
