import { MAX_PLAN_NAME_LENGTH } from '@/domain/plans/planRecords';
import { MAX_RECORD_COUNT } from '@/domain/plans/recordLimits';
import type { PlanFailure } from '@/domain/plans/types';
import {
  MAX_FILE_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
} from '@/services/planImages/createPlanImageService';
import type { ImageFailure } from '@/services/planImages/PlanImageService';
import { t } from '@/translations';

const LIMITS = {
  megabytes: MAX_FILE_MEGABYTES,
  megapixels: MAX_PHOTO_MEGAPIXELS,
  recordCount: MAX_RECORD_COUNT,
  nameLength: MAX_PLAN_NAME_LENGTH,
};

export function formatPlanFailure(failure: PlanFailure | Exclude<ImageFailure, 'canceled'>) {
  return {
    title: t(`plans.failure.${failure}.title`),
    message: t(`plans.failure.${failure}.message`, LIMITS),
  };
}
