import type { PropsWithChildren } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/translations';

import type { Setpoint } from '../useSetpoints';

type Props = { setpoint: Setpoint; variant: 'raised' | 'fill'; size: number };

/** A minus and a plus button, with children between them. */
export function TemperatureStepper({
  setpoint,
  variant,
  size,
  children,
}: PropsWithChildren<Props>) {
  function renderButton(icon: 'minus' | 'plus', nextCelsius: number | undefined) {
    return (
      <IconButton
        icon={icon}
        variant={variant}
        size={size}
        accessibilityLabel={t(`deviceDetail.step.${icon}`, {
          name: t(`deviceDetail.setpoint.${setpoint.name}`),
        })}
        isDisabled={nextCelsius === undefined}
        onPress={() => nextCelsius !== undefined && setpoint.setValue(nextCelsius)}
      />
    );
  }
  return (
    <>
      {renderButton('minus', setpoint.lowerCelsius)}
      {children}
      {renderButton('plus', setpoint.higherCelsius)}
    </>
  );
}
