import { reverse } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText.js';
import { TextButton } from '../../components/common/buttons.js';
import { FlexItem, Row } from '../../components/common/flex.js';
import { ListGroup } from '../../components/common/ListGroup.js';
import { LinkRow } from '../../components/common/ListRow.js';
import { StatePanel } from '../../components/common/StatePanel.js';
import { CalendarIcon } from '../../components/icons.js';
import { StackLayout } from '../../components/layout/StackLayout.js';
import { DeleteButton } from '../../components/overlays/DeleteButton.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { formatEnergy } from '../../i18n/numberText.js';
import { formatDate } from '../../i18n/timeText.js';
import { colors, spacing } from '../../theme/theme.js';
import { LogActualButton, LogActualSheet } from './LogActualSheet.js';

const ROWS_PER_PAGE = 14;

function EntryRow({ entry, onEdit }) {
  const { t } = useTranslation();
  const removeSolarActual = useAppStore((state) => state.removeSolarActual);
  const date = formatDate(entry.epochDay, 'withYear');

  return (
    <Row $gap={spacing.tight}>
      <FlexItem>
        <LinkRow
          title={date}
          detail={t('solar.log.prediction', { energy: formatEnergy(entry.predictedKwh) })}
          onPress={onEdit}
        >
          <AppText variant="figure" color={colors.solar}>
            {t('units.energy', { energy: formatEnergy(entry.actualKwh) })}
          </AppText>
        </LinkRow>
      </FlexItem>
      <DeleteButton
        isIconOnly
        label={t('solar.log.delete', { date })}
        question={t('solar.log.deleteQuestion')}
        detail={t('solar.log.deleteDetail', { date })}
        onDelete={() => removeSolarActual(entry.epochDay)}
      />
    </Row>
  );
}

export function SolarLogScreen() {
  const { t } = useTranslation();
  const solarActuals = useAppStore((state) => state.solarActuals);
  const [editedEntry, setEditedEntry] = useState(null);
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);

  return (
    <StackLayout title={t('solar.log.listTitle')} footer={<LogActualButton />}>
      {solarActuals.length === 0 ? (
        <StatePanel
          icon={CalendarIcon}
          title={t('solar.log.empty.title')}
          detail={t('solar.log.empty.detail')}
        />
      ) : (
        <ListGroup>
          {reverse(solarActuals.slice(-rowCount)).map((entry) => (
            <EntryRow key={entry.epochDay} entry={entry} onEdit={() => setEditedEntry(entry)} />
          ))}
        </ListGroup>
      )}
      {solarActuals.length > rowCount && (
        <TextButton
          label={t('solar.log.showEarlier')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
      {editedEntry && <LogActualSheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </StackLayout>
  );
}
