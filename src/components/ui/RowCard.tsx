import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card, Separator } from './Card';
import { SectionHeader } from './SectionHeader';

/** A card with a separator between each pair of its child rows. */
export function RowCard({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} />}
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Separator />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}
