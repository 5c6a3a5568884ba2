import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAppStore } from '../../contexts/StoreContext.js';
import { formatZoneName } from '../../i18n/zoneText.js';
import { selectZone } from '../../store/selectors/priceSelectors.js';
import { sizes } from '../../theme/theme.js';
import { PressableArea } from '../common/PressableArea.js';
import { Tag } from '../common/Tag.js';
import { MapPinIcon } from '../icons.js';

const TouchArea = styled(PressableArea)`
  max-width: 55%;
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`;

export function ZoneButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const zoneName = formatZoneName(useAppStore(selectZone));
  return (
    <TouchArea
      aria-label={t('zone.change', { zoneName })}
      onPress={() => navigation.navigate('Zone')}
    >
      <Tag icon={MapPinIcon} label={zoneName} />
    </TouchArea>
  );
}
