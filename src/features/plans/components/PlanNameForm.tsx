import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type PropsWithChildren, useRef, useState } from 'react';

import { StackHeader } from '@/components/StackHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { TextField } from '@/components/ui/TextField';
import { MAX_PLAN_NAME_LENGTH, planNameSchema } from '@/domain/plans/planRecords';
import { t } from '@/translations';

type Props = {
  title: string;
  initialName: string;
  submitLabel: string;
  canSubmit?: boolean;
  /** Leaves the screen on success. */
  onSubmit(name: string): Promise<void>;
};

/** A screen that asks for the name of a plan. `children` is its picture. */
export function PlanNameForm({
  title,
  initialName,
  submitLabel,
  canSubmit = true,
  onSubmit,
  children,
}: PropsWithChildren<Props>) {
  const navigation = useNavigation();
  const [name, setName] = useState(initialName);
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isSubmittingRef = useRef(false);
  const { data: validName } = planNameSchema.safeParse(name);

  usePreventRemove(validName !== undefined && validName !== initialName, ({ data: { action } }) => {
    if (isSubmittingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  async function submitName() {
    setHasTriedToSubmit(true);
    if (validName === undefined || !canSubmit || isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await onSubmit(validName);
    isSubmittingRef.current = false;
  }

  function discardName(action: NavigationAction) {
    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollColumn>
        <TextField
          label={t('plans.name')}
          value={name}
          maxLength={MAX_PLAN_NAME_LENGTH}
          error={
            hasTriedToSubmit && validName === undefined
              ? t('plans.failure.invalidName.title')
              : undefined
          }
          onChangeText={setName}
          onSubmit={submitName}
        />
        <Button label={submitLabel} isDisabled={!canSubmit} onPress={submitName} />
        <Card className="mt-2 aspect-square">{children}</Card>
      </ScrollColumn>
      {blockedAction && (
        <Dialog
          icon="pencil-off-outline"
          title={t('plans.discard.title')}
          message={t('plans.discard.message', { name: validName })}
          confirmLabel={t('plans.discard.confirm')}
          onConfirm={() => discardName(blockedAction)}
          onCancel={() => setBlockedAction(undefined)}
        />
      )}
    </Screen>
  );
}
