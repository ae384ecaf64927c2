import { Children, type PropsWithChildren } from 'react';

import { Card, Separator } from './Card';

/** A card with a separator between each pair of its child rows. */
export function RowCard({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Separator />}
          {row}
        </>
      ))}
    </Card>
  );
}
