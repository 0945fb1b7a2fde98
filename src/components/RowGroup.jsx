import { Children, Fragment } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each pair. Null and false children are skipped. */
export function RowGroup({ className, children }) {
  return (
    <Card hasRows className={className}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
