import { useNavigation } from '@react-navigation/native';

import { t } from '@/translations';

import { StackHeader } from './StackHeader';
import { Button } from './ui/Button';
import { DuskIllustration } from './ui/DuskIllustration';
import { EmptyState } from './ui/EmptyState';
import type { IconName } from './ui/Icon';
import { Screen } from './ui/Screen';
import { ScrollColumn } from './ui/ScrollColumn';

type Props = { header: string; icon: IconName; title: string; message: string };

/** Replaces a stack screen whose subject was removed or cannot be read. */
export function MissingContentScreen({ header, icon, title, message }: Props) {
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title={header} />
      <ScrollColumn>
        <EmptyState
          illustration={<DuskIllustration scene="night" badgeIcon={icon} />}
          title={title}
          message={message}
        >
          <Button label={t('common.goBack')} size="small" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}
