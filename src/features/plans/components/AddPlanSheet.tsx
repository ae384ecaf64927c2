import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { IconWell } from '@/components/ui/IconWell';
import { Row, RowText } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { Sheet, type SheetRef } from '@/components/ui/Sheet';
import type { FilePicker } from '@/services/planImages/ImageDevice';
import { useAppState } from '@/state/hooks';
import { t } from '@/translations';

import { useReportFailure } from '../useReportFailure';
import { PlanPicture } from './PlanPicture';

const SAMPLE_SOURCES = ['sampleHouse', 'sampleFlat'] as const;

const PICKERS = [
  { picker: 'library', icon: 'image-outline' },
  { picker: 'camera', icon: 'camera-outline' },
  { picker: 'pdf', icon: 'file-document-outline' },
] as const;

export function AddPlanSheet({ ref }: { ref: SheetRef }) {
  const navigation = useNavigation();
  const { plans } = useAppState();
  const reportFailure = useReportFailure();

  function chooseSample(source: (typeof SAMPLE_SOURCES)[number]) {
    ref.current?.dismiss();
    navigation.navigate('NewPlan', { source });
  }

  async function chooseFile(picker: FilePicker) {
    ref.current?.dismiss();
    const result = await plans.pickFile(picker);
    if (result.failure) reportFailure(result);
    else navigation.navigate('NewPlan', result.file);
  }

  return (
    <Sheet ref={ref} title={t('plans.add')}>
      <View className="mb-3 flex-row gap-3">
        {SAMPLE_SOURCES.map((source) => (
          <Pressable
            key={source}
            role="button"
            onPress={() => chooseSample(source)}
            className="flex-1 overflow-hidden rounded-card bg-card active:opacity-60"
          >
            <View className="h-[104px] overflow-hidden">
              <View className="aspect-[6/7] w-full">
                <PlanPicture source={source} image={{ status: 'sample' }} />
              </View>
            </View>
            <View className="gap-0.5 px-3.5 py-2.5">
              <RowText
                title={t(`plans.source.${source}`)}
                detail={t('plans.source.sampleDetail')}
              />
            </View>
          </Pressable>
        ))}
      </View>
      <RowCard>
        {PICKERS.map(({ picker, icon }) => (
          <Row
            key={picker}
            leading={<IconWell icon={icon} tone="accent" />}
            indicator="chevron-right"
            onPress={() => chooseFile(picker)}
          >
            <RowText
              title={t(`plans.source.${picker}.title`)}
              detail={t(`plans.source.${picker}.detail`)}
            />
          </Row>
        ))}
      </RowCard>
    </Sheet>
  );
}
