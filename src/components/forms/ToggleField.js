import { useController } from 'react-hook-form';
import { ListPanel } from '../common/ListGroup.js';
import { ListRow } from '../common/ListRow.js';
import { Toggle } from './Toggle.js';

export function ToggleField({ name, label, detail }) {
  const { field } = useController({ name });
  return (
    <ListPanel>
      <ListRow title={label} detail={detail}>
        <Toggle label={label} isOn={field.value} onChange={field.onChange} />
      </ListRow>
    </ListPanel>
  );
}
