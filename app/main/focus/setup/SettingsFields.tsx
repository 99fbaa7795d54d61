import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import {
  DEFAULT_FOCUS_SETTINGS,
  type FocusSettings,
} from '@/domain/focusSettings';
import {
  BREAK_MINUTES_RANGE,
  CYCLE_COUNT_RANGE,
  WORK_MINUTES_RANGE,
} from '@/domain/limits';
import { useDevice } from '@/hooks/useStores';
import { PresetPicker } from './PresetPicker';
import { StepperRow } from './StepperRow';

interface SettingsFieldsProps {
  settings: FocusSettings;
  onChange(settings: FocusSettings): void;
}

export function SettingsFields({ settings, onChange }: SettingsFieldsProps) {
  const { t } = useTranslation();
  const device = useDevice();
  // Restored when "Until stopped" is switched off again.
  const [lastCycleCount, setLastCycleCount] = useState(
    DEFAULT_FOCUS_SETTINGS.cycles,
  );
  const isEndless = settings.cycles === null;

  function selectOption(changes: Partial<FocusSettings>) {
    device.playHaptic('selection');
    onChange({ ...settings, ...changes });
  }

  function toggleEndless() {
    if (!isEndless) setLastCycleCount(settings.cycles);
    selectOption({ cycles: isEndless ? lastCycleCount : null });
  }

  return (
    <>
      <PresetPicker rhythm={settings} onChange={selectOption} />
      <RowGroup dividerInset="text">
        <StepperRow
          label={t('focus.setup.work')}
          unit={t('focus.setup.minuteUnit')}
          range={WORK_MINUTES_RANGE}
          value={settings.workMin}
          onChange={(workMin) => onChange({ ...settings, workMin })}
        />
        <StepperRow
          label={t('focus.phase.break')}
          unit={t('focus.setup.minuteUnit')}
          range={BREAK_MINUTES_RANGE}
          value={settings.breakMin}
          onChange={(breakMin) => onChange({ ...settings, breakMin })}
        />
        <StepperRow
          label={t('focus.setup.cycles')}
          range={CYCLE_COUNT_RANGE}
          value={settings.cycles ?? CYCLE_COUNT_RANGE.max}
          fixedText={isEndless ? '∞' : undefined}
          onChange={(cycles) => onChange({ ...settings, cycles })}
        />
        <SwitchRow
          title={t('focus.untilStopped')}
          titleWeight="medium"
          minHeight={56}
          isOn={isEndless}
          onChange={toggleEndless}
        />
      </RowGroup>
    </>
  );
}
