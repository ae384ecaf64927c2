import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonCard } from '@/components/ui/Skeleton';

/** Has the outline of the Timeline, which replaces it. */
export function LoadingScreen() {
  return (
    <Screen>
      <Skeleton>
        <Column className="gap-3">
          <View className="gap-2.5 pt-1 pb-1">
            <View className="h-3 w-24 rounded-full bg-glass" />
            <View className="h-6 w-36 rounded-full bg-glass" />
          </View>
          <Card className="gap-3 p-4">
            <View className="h-3.5 w-28 rounded-full bg-track" />
            <View className="h-7 w-40 rounded-full bg-track" />
            <View className="h-[68px] rounded-[14px] bg-track" />
            <View className="h-2.5 w-10 rounded-full bg-track" />
          </Card>
          <View className="mt-2 ml-1 h-4 w-28 rounded-full bg-glass" />
          <SkeletonCard rowCount={2} />
          <SkeletonCard rowCount={3} />
        </Column>
      </Skeleton>
    </Screen>
  );
}
