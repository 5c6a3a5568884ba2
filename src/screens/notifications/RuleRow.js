import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/buttons.js';
import { Row } from '../../components/common/flex.js';
import { LinkRow, ListRow } from '../../components/common/ListRow.js';
import { Toggle } from '../../components/forms/Toggle.js';
import { PencilIcon } from '../../components/icons.js';
import { ProTag } from '../../components/pro/ProTag.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { selectIsUnlocked } from '../../store/selectors/proSelectors.js';
import { describeRule } from './describeRule.js';
import { DailySummarySheet, PriceAlertSheet } from './ruleSheets.js';

const SHEET_BY_KIND = { dailySummary: DailySummarySheet, priceAlert: PriceAlertSheet };

export function RuleRow({ rule, isDisabled }) {
  const { t } = useTranslation();
  const isUnlocked = useAppStore((state) => selectIsUnlocked(state, rule.kind));
  const openProSheet = useAppStore((state) => state.openProSheet);
  const saveRule = useAppStore((state) => state.saveNotificationRule);
  const [setEnabled] = useAsyncAction((isEnabled) => saveRule({ ...rule, isEnabled }));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowProps = describeRule(rule);
  const RuleSheet = SHEET_BY_KIND[rule.kind];

  if (!isUnlocked) {
    return (
      <LinkRow {...rowProps} onPress={openProSheet}>
        <ProTag />
      </LinkRow>
    );
  }

  return (
    <>
      <ListRow {...rowProps}>
        <Row $gap={0}>
          {RuleSheet && !isDisabled && (
            <IconButton
              icon={PencilIcon}
              label={t('notifications.edit', { title: rowProps.title })}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
          <Toggle
            label={rowProps.title}
            isOn={rule.isEnabled}
            onChange={setEnabled}
            isDisabled={isDisabled}
          />
        </Row>
      </ListRow>
      {isSheetOpen && (
        <RuleSheet
          rule={rule}
          onSave={(changes) => saveRule({ ...rule, ...changes, isEnabled: true })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
