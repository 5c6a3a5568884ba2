import { Children } from 'react';
import { FlexItem, StretchedRow } from '../common/flex.js';

/** Lays fields out side by side, in equal widths. */
export function FieldPair({ children }) {
  return (
    <StretchedRow>
      {Children.map(children, (field) => (
        <FlexItem>{field}</FlexItem>
      ))}
    </StretchedRow>
  );
}
