import { useEffect, useState } from 'react';

import { MissingContentScreen } from '@/components/MissingContentScreen';
import type { StackScreenProps } from '@/routes';
import type {
  ImageFailure,
  ImportedImage,
  PickedFile,
} from '@/services/planImages/PlanImageService';
import { useAppState } from '@/state/hooks';
import { t } from '@/translations';

import { PlanNameForm } from './components/PlanNameForm';
import { PlanPicture, PlanProgress } from './components/PlanPicture';
import { SAMPLE_PLANS } from './drawings/samplePlans';
import { formatPlanFailure } from './formatPlanFailure';
import { useReportFailure } from './useReportFailure';

/** Imports file while the screen is open. Leaving the screen deletes whatever was not stored. */
function useImportedImage(file: PickedFile | undefined) {
  const { plans } = useAppState();
  const [result, setResult] = useState<{ image?: ImportedImage; failure?: ImageFailure }>({});

  useEffect(() => {
    if (!file) return;
    const controller = new AbortController();
    const pendingResult = plans.importFile(file, controller.signal);
    void pendingResult.then(setResult);
    return () => {
      controller.abort();
      void pendingResult.then((outcome) => !outcome.failure && plans.discardImage(outcome.image));
    };
  }, [file, plans]);

  return result;
}

export function NewPlanScreen({ route: { params }, navigation }: StackScreenProps<'NewPlan'>) {
  const { plans } = useAppState();
  const reportFailure = useReportFailure();
  const { image, failure } = useImportedImage('uri' in params ? params : undefined);
  const content =
    'uri' in params ? image : { ...SAMPLE_PLANS[params.source], source: params.source };

  async function addPlan(name: string) {
    if (!content) return;
    const result = await plans.addPlan(name, content);
    if (result.failure) reportFailure(result);
    else navigation.replace('Plan', { planId: result.planId, startsEditing: true });
  }

  if (failure && failure !== 'canceled') {
    return (
      <MissingContentScreen
        header={t('plans.new')}
        icon="image-off-outline"
        {...formatPlanFailure(failure)}
      />
    );
  }
  return (
    <PlanNameForm
      title={t('plans.new')}
      initialName={t(`plans.defaultName.${params.source}`)}
      submitLabel={t('plans.save')}
      canSubmit={content !== undefined}
      onSubmit={addPlan}
    >
      {content ? (
        <PlanPicture
          source={params.source}
          image={image ? { status: 'ready', uri: image.uri } : { status: 'sample' }}
        />
      ) : (
        <PlanProgress text={t('plans.preparing')} />
      )}
    </PlanNameForm>
  );
}
