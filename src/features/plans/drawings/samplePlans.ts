import { SampleFlat } from './SampleFlat';
import { SampleHouse } from './SampleHouse';

/** Stored markers refer to these drawings, so their rooms must not move between releases. */
export const SAMPLE_PLANS = {
  sampleHouse: { width: 720, height: 840, Drawing: SampleHouse },
  sampleFlat: { width: 720, height: 760, Drawing: SampleFlat },
};
