import type { CharacteristicReference } from '@/domain/home/automationTypes';

/** By characteristic id: the characteristics that actions, triggers and conditions can refer to. */
export type CharacteristicIndex = ReadonlyMap<
  string,
  CharacteristicReference & { minValue?: number; maxValue?: number }
>;
