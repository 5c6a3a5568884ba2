import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/common/buttons.js';
import { SaveTariffButton } from '../tariff/SaveTariffButton.js';
import { TariffFields } from '../tariff/TariffFields.js';
import { useInitialTariffValues } from '../tariff/tariffHooks.js';
import { StepLayout } from './StepLayout.js';

export function TariffStepScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: useInitialTariffValues() });

  function openNextStep() {
    navigation.navigate('NotificationStep');
  }

  const footer = (
    <>
      <SaveTariffButton label={t('common.continue')} onSaved={openNextStep} />
      <TextButton label={t('onboarding.tariff.skip')} onPress={openNextStep} />
    </>
  );

  return (
    <FormProvider {...form}>
      <StepLayout
        stepNumber={2}
        title={t('onboarding.tariff.title')}
        detail={t('onboarding.tariff.detail')}
        footer={footer}
      >
        <TariffFields />
      </StepLayout>
    </FormProvider>
  );
}
