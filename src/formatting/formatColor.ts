import type { CharacteristicValue } from '@/domain/home/characteristics';
import { t } from '@/translations';

/** Each name applies to hues below its upper bound, in degrees. */
const HUE_RANGES = [
  { upperBound: 15, name: 'red' },
  { upperBound: 45, name: 'orange' },
  { upperBound: 70, name: 'yellow' },
  { upperBound: 160, name: 'green' },
  { upperBound: 195, name: 'turquoise' },
  { upperBound: 255, name: 'blue' },
  { upperBound: 295, name: 'purple' },
  { upperBound: 345, name: 'pink' },
] as const;

const MAX_WHITE_SATURATION = 15;
const MIN_WARM_MIREDS = 285;
const MAX_COOL_MIREDS = 200;

type ColorValues = Partial<Record<'hue' | 'saturation' | 'colorTemperature', CharacteristicValue>>;

function getColorName({ hue, saturation, colorTemperature }: ColorValues) {
  if (saturation !== undefined && Number(saturation) <= MAX_WHITE_SATURATION) return 'white';
  if (hue !== undefined) {
    return HUE_RANGES.find(({ upperBound }) => Number(hue) < upperBound)?.name ?? 'red';
  }
  if (colorTemperature === undefined) return saturation === undefined ? undefined : 'changed';
  if (Number(colorTemperature) >= MIN_WARM_MIREDS) return 'warmWhite';
  return Number(colorTemperature) <= MAX_COOL_MIREDS ? 'coolWhite' : 'white';
}

/** Returns an everyday name for the colour that values set, or undefined if they set none. */
export function formatColor(values: ColorValues): string | undefined {
  const name = getColorName(values);
  return name && t(`home.color.${name}`);
}
