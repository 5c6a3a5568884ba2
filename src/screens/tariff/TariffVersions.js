import { reverse } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SectionCaption } from '../../components/common/SectionCaption.js';
import { DeleteButton } from '../../components/overlays/DeleteButton.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { parseIsoDate } from '../../domain/time/calendar.js';
import { summarizeTariff } from '../../i18n/tariffText.js';
import { formatDate } from '../../i18n/timeText.js';
import { selectCurrentTariff, selectTariffs } from '../../store/selectors/priceSelectors.js';

export function TariffVersions({ onCurrentVersionDeleted }) {
  const { t } = useTranslation();
  const tariffs = useAppStore(selectTariffs);
  const currentTariff = useAppStore(selectCurrentTariff);
  const removeTariffVersion = useAppStore((state) => state.removeTariffVersion);

  async function deleteVersion(tariff) {
    await removeTariffVersion(tariff.validFrom);
    if (tariff === currentTariff) onCurrentVersionDeleted();
  }

  return (
    <>
      <SectionCaption title={t('tariff.versions.title')} />
      <ListGroup>
        {reverse(tariffs).map((tariff) => {
          const date = formatDate(parseIsoDate(tariff.validFrom), 'withYear');
          const title =
            tariff === currentTariff
              ? t('tariff.versions.current', { date })
              : t('tariff.versions.from', { date });
          return (
            <ListRow key={tariff.validFrom} title={title} detail={summarizeTariff(tariff)}>
              <DeleteButton
                isIconOnly
                label={t('tariff.versions.delete', { date })}
                question={t('tariff.versions.question')}
                detail={t('tariff.versions.detail', { date })}
                onDelete={() => deleteVersion(tariff)}
              />
            </ListRow>
          );
        })}
      </ListGroup>
    </>
  );
}
