import { getTriggerAppearance } from '@/components/getTriggerAppearance';
import { IconWell } from '@/components/ui/IconWell';
import { Row, RowText } from '@/components/ui/Row';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/components/ui/ToastProvider';
import type { AutomationItem } from '@/domain/automations/sortAutomations';
import type { Automation } from '@/domain/home/automationTypes';
import type { HomeLocation } from '@/domain/home/types';
import { hasCoordinates } from '@/domain/time/solar';
import { hasSolarTrigger } from '@/domain/timeline/dependsOnSun';
import { getNextRun } from '@/domain/timeline/getNextRun';
import { isTimedTrigger } from '@/domain/timeline/isTimedTrigger';
import { formatErrorCode } from '@/formatting/formatFailure';
import { formatDayAndTime } from '@/formatting/formatTime';
import { formatTriggerSummary } from '@/formatting/formatTrigger';
import {
  useAppState,
  useAutomationState,
  useFormatOptions,
  useNowMs,
  useSnapshot,
} from '@/state/hooks';
import { t } from '@/translations';

function getNoRunReason({ isEnabled, triggers }: Automation, location: HomeLocation) {
  if (!isEnabled) return 'disabled';
  if (!hasCoordinates(location) && hasSolarTrigger({ triggers })) return 'locationUnknown';
  return triggers.some(isTimedTrigger) ? 'noneDue' : 'untimed';
}

function NextRun({ automation }: { automation: Automation }) {
  const { home } = useSnapshot();
  const options = useFormatOptions();
  const nowMs = useNowMs();
  const nextRun = getNextRun(automation, home, nowMs);
  return (
    <Text size="detail" weight="semibold" color={nextRun ? 'accent-strong' : 'muted'}>
      {nextRun
        ? t(nextRun.isConditional ? 'automations.mayRun' : 'automations.nextRun', {
            when: formatDayAndTime(nextRun.timestampMs, nowMs, options),
          })
        : t(`automations.noRun.${getNoRunReason(automation, home)}`)}
    </Text>
  );
}

type Props = {
  item: AutomationItem;
  showsModifiedDate: boolean;
  onToggle(automation: Automation): void;
};

export function AutomationRow({
  item: { automation, name, modifiedAtMs },
  showsModifiedDate,
  onToggle,
}: Props) {
  const { automations, system } = useAppState();
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const nowMs = useNowMs();
  const showToast = useShowToast();
  const isEnabled = useAutomationState(
    ({ pendingChanges }) => (pendingChanges[automation.id] ?? automation).isEnabled,
  );
  const { icon, tone } = getTriggerAppearance(automation);

  async function setEnabled(newValue: boolean) {
    onToggle(automation);
    system.playHaptic('selection');
    const errorCode = await automations.setEnabled(automation.id, newValue);
    if (!errorCode) return;
    system.playHaptic('error');
    showToast({ kind: 'error', title: name, message: formatErrorCode(errorCode) });
  }

  return (
    <Row
      leading={
        <IconWell subjectId={automation.id} icon={icon} tone={isEnabled ? tone : 'neutral'} />
      }
      trailing={
        <Switch
          // A recycled cell gets a new switch, which does not slide from the previous row's state.
          key={automation.id}
          accessibilityLabel={name}
          isOn={isEnabled}
          isDisabled={!snapshot.home.isAdministrator}
          onChange={setEnabled}
        />
      }
    >
      <RowText
        title={name}
        detail={automation.name && formatTriggerSummary(automation, snapshot, options)}
      />
      <NextRun automation={automation} />
      {showsModifiedDate && modifiedAtMs !== undefined && (
        <Text size="detail" color="muted">
          {t('automations.modified', { when: formatDayAndTime(modifiedAtMs, nowMs, options) })}
        </Text>
      )}
    </Row>
  );
}
