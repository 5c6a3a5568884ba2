import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FootnoteText } from '../../components/common/AppText.js';
import { ActionButton } from '../../components/common/buttons.js';
import { Notice } from '../../components/common/Notice.js';
import { DecimalField } from '../../components/forms/DecimalField.js';
import { FieldPair } from '../../components/forms/FieldPair.js';
import { LocateFixedIcon, MapPinOffIcon } from '../../components/icons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { LIMITS } from '../../domain/input/limits.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { formatCompactNumber } from '../../i18n/numberText.js';

export function LocationFields() {
  const { t } = useTranslation();
  const { setValues } = useFormContext();
  const getPhoneLocation = useAppStore((state) => state.getPhoneLocation);
  const [isDenied, setIsDenied] = useState(false);

  const [fillInLocation, isLocating] = useAsyncAction(async () => {
    const location = await getPhoneLocation();
    setIsDenied(location === null);
    if (!location) return;
    const coordinates = {
      lat: formatCompactNumber(location.lat),
      lon: formatCompactNumber(location.lon),
    };
    setValues(coordinates, { shouldDirty: true, shouldValidate: true });
  }, 'solar.setup.locationFailed');

  return (
    <>
      <ActionButton
        isSecondary
        icon={LocateFixedIcon}
        label={t('solar.setup.useLocation')}
        onPress={fillInLocation}
        isBusy={isLocating}
      />
      {isDenied && (
        <Notice
          isAnnounced
          icon={MapPinOffIcon}
          title={t('solar.setup.denied.title')}
          detail={t('solar.setup.denied.detail')}
        />
      )}
      <FieldPair>
        <DecimalField name="lat" label={t('solar.setup.latitude')} limits={LIMITS.lat} />
        <DecimalField name="lon" label={t('solar.setup.longitude')} limits={LIMITS.lon} />
      </FieldPair>
      <FootnoteText>{t('solar.setup.locationHint')}</FootnoteText>
    </>
  );
}
