import { memoize } from 'es-toolkit';

import {
  CHARACTERISTIC_DEFINITIONS,
  CHARACTERISTIC_NAMES,
  type CharacteristicName,
} from '@/domain/home/characteristics';
import {
  ENDPOINT_KIND_DEFINITIONS,
  ENDPOINT_KINDS,
  type EndpointKind,
} from '@/domain/home/endpointKinds';

export const APPLE_UUID_SUFFIX = '-0000-1000-8000-0026BB765291';

/** Returns the short code of an Apple-defined type ("3E"). A vendor's UUID stays a UUID. */
export const getTypeCode = memoize((type: string): string =>
  type.toUpperCase().replace(APPLE_UUID_SUFFIX, '').replace(/^0+/, ''),
);

export const getCharacteristicName = memoize(
  (type: string): CharacteristicName =>
    CHARACTERISTIC_NAMES.find((name) =>
      CHARACTERISTIC_DEFINITIONS[name].typeCodes.includes(getTypeCode(type)),
    ) ?? 'other',
);

export const getEndpointKind = memoize(
  (type: string): EndpointKind =>
    ENDPOINT_KINDS.find((kind) =>
      ENDPOINT_KIND_DEFINITIONS[kind].typeCodes.includes(getTypeCode(type)),
    ) ?? 'other',
);
