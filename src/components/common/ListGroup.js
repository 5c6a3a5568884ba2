import { Children, Fragment } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../theme/theme.js';
import { Separator } from './flex.js';
import { Panel } from './Panel.js';

export const ListPanel = styled(Panel)`
  gap: 0;
  padding: ${spacing.hairline}px ${spacing.list}px;
`;

/** A panel of rows with separators between them. */
export function ListGroup({ children, ...viewProps }) {
  return (
    <ListPanel {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </ListPanel>
  );
}
