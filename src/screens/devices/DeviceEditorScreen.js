import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionGrid } from '../../components/forms/options.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { TextField } from '../../components/forms/TextField.js';
import { ToggleField } from '../../components/forms/ToggleField.js';
import { EditorLayout } from '../../components/layout/EditorLayout.js';
import { DeleteButton } from '../../components/overlays/DeleteButton.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { DEVICE_KINDS } from '../../domain/devices/device.js';
import { MAX_DEVICE_NAME_LENGTH } from '../../domain/input/limits.js';
import { useEditor } from '../../hooks/useEditor.js';
import { ApplianceFields, VehicleFields } from './DeviceFields.js';
import {
  convertToDevice,
  convertToFormValues,
  createDevice,
  getKindChanges,
} from './deviceForm.js';

/** Edits the device `route.params.deviceId`, or adds one of `route.params.kind`. */
export function DeviceEditorScreen({ route }) {
  const { t } = useTranslation();
  const { deviceId } = route.params;
  const storedDevice = useAppStore((state) => state.devices.find(({ id }) => id === deviceId));
  const hasSolarSystem = useAppStore((state) => state.solarSystem !== null);
  const saveDevice = useAppStore((state) => state.saveDevice);
  const removeDevice = useAppStore((state) => state.removeDevice);
  const [initialValues] = useState(() =>
    convertToFormValues(storedDevice ?? createDevice(route.params.kind)),
  );
  const editor = useEditor(initialValues);
  const kind = useWatch({ control: editor.form.control, name: 'kind' });

  function selectKind(newKind) {
    editor.form.setValues(getKindChanges(editor.form.getValues(), newKind), { shouldDirty: true });
  }

  function validateName(name) {
    const { length } = name.trim();
    return (
      (length > 0 && length <= MAX_DEVICE_NAME_LENGTH) ||
      t('devices.editor.nameLength', { max: MAX_DEVICE_NAME_LENGTH })
    );
  }

  async function submitDevice(values) {
    await saveDevice(convertToDevice(values));
    editor.closeEditor();
  }

  async function deleteDevice() {
    await removeDevice(deviceId);
    editor.closeEditor(StackActions.popToTop());
  }

  return (
    <EditorLayout
      editor={editor}
      title={deviceId ? t('devices.editor.title') : t('devices.add')}
      footer={<SubmitButton label={t('devices.editor.save')} onSubmit={submitDevice} />}
    >
      <OptionGrid
        label={t('devices.fields.kind')}
        options={DEVICE_KINDS.map((value) => ({ value, title: t(`devices.kinds.${value}`) }))}
        selectedValue={kind}
        onSelect={selectKind}
      />
      <TextField name="name" label={t('devices.fields.name')} rules={{ validate: validateName }} />
      {kind === 'ev' ? <VehicleFields /> : <ApplianceFields />}
      <ToggleField
        name="useSolar"
        label={t('devices.fields.useSolar')}
        detail={hasSolarSystem ? t('devices.editor.solarHint') : t('devices.editor.noSolarHint')}
      />
      {deviceId && (
        <DeleteButton
          label={t('devices.delete.label')}
          question={t('devices.delete.question')}
          detail={t('devices.delete.detail')}
          onDelete={deleteDevice}
        />
      )}
    </EditorLayout>
  );
}
