import uuid from 'react-native-uuid';

import { hashIdentity } from '@/domain/plans/identityHashes';
import { planNameSchema } from '@/domain/plans/planRecords';
import type { PlanFailure, Result, Size } from '@/domain/plans/types';
import type { ImportedImage } from '@/services/planImages/PlanImageService';

import type { IdentityResolver } from './createIdentityResolver';
import type { RecordStorage } from './createRecordStorage';
import type { HomeStates, PlanServices } from './types';

export type PlanContent = ImportedImage | (Size & { source: 'sampleHouse' | 'sampleFlat' });

type AddPlanResult = Result<PlanFailure, { planId: string }>;

export function createPlanActions(
  { planImages, system }: PlanServices,
  { home }: HomeStates,
  local: RecordStorage,
  resolver: IdentityResolver,
) {
  function savePlan(name: string, content: PlanContent, imageFile?: string): AddPlanResult {
    const { snapshot } = home.store.getState();
    if (!snapshot) return { failure: 'notFound' };
    const planId = uuid.v4();
    const { failure } = local.saveEdits([
      {
        kind: 'plan',
        id: planId,
        createdAt: system.getNowMs(),
        name,
        source: content.source,
        imageFile,
        width: content.width,
        height: content.height,
        homeId: snapshot.home.id,
        homeNameHash: hashIdentity(planId, snapshot.home.name),
      },
    ]);
    return failure ? { failure } : { planId };
  }

  /** Adds a plan to the selected home. After a failure an imported image can be passed again. */
  async function addPlan(name: string, content: PlanContent): Promise<AddPlanResult> {
    if (!planNameSchema.safeParse(name).success) return { failure: 'invalidName' };
    if (!('uri' in content)) return savePlan(name, content);

    const imageFile = await planImages.storeImage(content).catch(() => undefined);
    if (!imageFile) return { failure: 'saveFailed' };
    const result = savePlan(name, content, imageFile);
    if (result.failure) planImages.deleteStoredImage(imageFile);
    else planImages.discardImage(content);
    return result;
  }

  function renamePlan(planId: string, name: string): Result<PlanFailure> {
    const plan = local.findPlan(planId);
    if (!plan) return { failure: 'notFound' };
    if (!planNameSchema.safeParse(name).success) return { failure: 'invalidName' };
    return local.saveEdits([{ ...plan, name }]);
  }

  /** The plan's tombstone also deletes its markers and its image. */
  function deletePlan(planId: string): Result<PlanFailure> {
    const plan = local.findPlan(planId);
    if (!plan) return { failure: 'notFound' };
    return local.saveEdits([{ kind: 'tombstone', id: planId, imageFile: plan.imageFile }]);
  }

  function assignPlan(planId: string, homeId: string): Result<PlanFailure> {
    const plan = local.findPlan(planId);
    const homeName = home.store.getState().homes.find(({ id }) => id === homeId)?.name;
    if (!plan || homeName === undefined) return { failure: 'notFound' };
    const homeNameHash = hashIdentity(planId, homeName);
    // A choice among homes of one name stays local: no other device could tell which was chosen.
    const edits = homeNameHash === plan.homeNameHash ? [] : [{ ...plan, homeId, homeNameHash }];
    if (edits.length === 0) resolver.setLocalId(plan, homeId);
    return local.saveEdits(edits);
  }

  return { addPlan, renamePlan, deletePlan, assignPlan };
}
