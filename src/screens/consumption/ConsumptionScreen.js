import { sum } from 'd3-array';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionCaption } from '../../components/common/SectionCaption.js';
import { DecimalField } from '../../components/forms/DecimalField.js';
import { OptionGrid } from '../../components/forms/options.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { EditorLayout } from '../../components/layout/EditorLayout.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { scaleToDailyKwh, SHAPE_WEIGHTS } from '../../domain/consumption/profiles.js';
import { isWithinLimits, LIMITS } from '../../domain/input/limits.js';
import { parseDecimal } from '../../domain/input/parseDecimal.js';
import { roundDecimal } from '../../domain/rounding.js';
import { useEditor } from '../../hooks/useEditor.js';
import { formatCompactNumber } from '../../i18n/numberText.js';
import { HourAdjuster } from './HourAdjuster.js';

function convertToFormValues({ shape, hourlyKwh }) {
  return {
    shape,
    weights: hourlyKwh,
    dailyKwh: formatCompactNumber(roundDecimal(sum(hourlyKwh), 2)),
  };
}

/** While the typed total is invalid, the weights stand as the hourly values. */
function convertToProfile({ shape, weights, dailyKwh }) {
  const totalKwh = parseDecimal(dailyKwh);
  const isValid = isWithinLimits(totalKwh, LIMITS.dailyConsumptionKwh);
  return { shape, hourlyKwh: isValid ? scaleToDailyKwh(weights, totalKwh) : weights };
}

export function ConsumptionScreen() {
  const { t } = useTranslation();
  const storedProfile = useAppStore((state) => state.consumptionProfile);
  const saveConsumptionProfile = useAppStore((state) => state.saveConsumptionProfile);
  const editor = useEditor(convertToFormValues(storedProfile));
  const profile = convertToProfile(useWatch({ control: editor.form.control }));

  function selectShape(shape) {
    const weights = scaleToDailyKwh(SHAPE_WEIGHTS[shape], sum(profile.hourlyKwh));
    editor.form.setValues({ shape, weights }, { shouldDirty: true });
  }

  function changeHourlyKwh(hourlyKwh) {
    editor.form.setValues(convertToFormValues({ shape: 'custom', hourlyKwh }), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  async function saveProfile(values) {
    await saveConsumptionProfile(convertToProfile(values));
    editor.closeEditor();
  }

  return (
    <EditorLayout
      editor={editor}
      title={t('consumption.title')}
      footer={<SubmitButton label={t('common.save')} onSubmit={saveProfile} />}
    >
      <DecimalField
        name="dailyKwh"
        label={t('consumption.dailyKwh')}
        hint={t('consumption.dailyKwhHint')}
        unit={t('units.kwh')}
        limits={LIMITS.dailyConsumptionKwh}
      />
      <SectionCaption title={t('consumption.shape')} />
      <OptionGrid
        label={t('consumption.shape')}
        options={Object.keys(SHAPE_WEIGHTS).map((shape) => ({
          value: shape,
          title: t(`consumption.shapes.${shape}`),
        }))}
        selectedValue={profile.shape}
        onSelect={selectShape}
      />
      <SectionCaption title={t('consumption.adjust')} />
      <HourAdjuster hourlyKwh={profile.hourlyKwh} onChange={changeHourlyKwh} />
    </EditorLayout>
  );
}
