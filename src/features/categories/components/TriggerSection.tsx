import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useSetting } from '../../../components/hooks/useServices';
import { PillSelector } from '../../../components/PillSelector';
import { RadiusSlider } from '../../../components/RadiusSlider';
import { Section } from '../../../components/Section';
import { createSteps, SliderField } from '../../../components/SliderField';
import { SwitchRow } from '../../../components/SwitchRow';
import {
  ALERT_MODES,
  CONE_DEG_BY_STRENGTH,
  STRENGTHS,
  WARNING_TIME_RANGE_S,
  type AlertMode,
  type Category,
  type CategoryChanges,
  type Strength,
} from '../../../domain/model/category';
import { useColors } from '../../../theme/theme';
import { computeWarningExample, MODE_LABELS } from '../describeCategory';
import { AlertZoneDiagram } from './AlertZoneDiagram';
import type { CategorySectionProps } from './CategorySectionProps';
import { WarningReadout } from './WarningReadout';

const MODE_OPTIONS = ALERT_MODES.map((mode) => ({ value: mode, label: MODE_LABELS[mode] }));
const MODE_HINTS: Readonly<Record<AlertMode, string>> = {
  smart: 'Alerts only when you are heading towards a point. A higher strength narrows the cone.',
  distance: 'Alerts for every point within the radius, also beside or behind you.',
};
const WARNING_TIME_STEPS_S = [
  0,
  ...createSteps(WARNING_TIME_RANGE_S.min, WARNING_TIME_RANGE_S.max, 5),
];

/** When the category alerts, with a drawing that follows each slider during its gesture. */
export function TriggerSection({ category, onChange }: CategorySectionProps): ReactElement {
  const colors = useColors();
  const units = useSetting('units');
  const [draft, setDraft] = useState<{ base: Category; changes: CategoryChanges }>();
  const shownCategory = draft?.base === category ? { ...category, ...draft.changes } : category;
  const town = computeWarningExample(shownCategory, units, 'town');
  const motorway = computeWarningExample(shownCategory, units, 'motorway');

  function previewChanges(changes: CategoryChanges): void {
    setDraft({ base: category, changes });
  }

  function commitChanges(changes: CategoryChanges): void {
    setDraft(undefined);
    onChange(changes);
  }

  return (
    <Section label="When to alert">
      <PillSelector
        label="Alert mode"
        options={MODE_OPTIONS}
        value={category.mode}
        onChange={(mode) => onChange({ mode })}
      />
      <AppText variant="caption" color="secondaryText">
        {MODE_HINTS[category.mode]}
      </AppText>
      <View style={styles.preview}>
        <AlertZoneDiagram category={shownCategory} extendedRadiusM={motorway.radiusM} />
        <View style={styles.readouts}>
          <WarningReadout title="Motorway" example={motorway} />
          <WarningReadout title="Town" example={town} />
        </View>
      </View>
      <RadiusSlider
        label="Radius"
        value={category.radiusM}
        onPreview={(radiusM) => previewChanges({ radiusM })}
        onChange={(radiusM) => commitChanges({ radiusM })}
      />
      {category.mode === 'smart' && (
        <SliderField
          label="Strength"
          value={category.strength}
          steps={STRENGTHS}
          formatValue={(value) => `${value} · ±${CONE_DEG_BY_STRENGTH[value as Strength]}°`}
          onPreview={(value) => previewChanges({ strength: value as Strength })}
          onChange={(value) => commitChanges({ strength: value as Strength })}
        />
      )}
      <SliderField
        label="Earlier at speed"
        value={category.warningTimeS}
        steps={WARNING_TIME_STEPS_S}
        formatValue={(timeS) => (timeS === 0 ? 'Off' : `At least ${timeS} s`)}
        onPreview={(warningTimeS) => previewChanges({ warningTimeS })}
        onChange={(warningTimeS) => commitChanges({ warningTimeS })}
      />
      <SwitchRow
        title="Match direction"
        subtitle="Skip points meant for traffic going another way"
        icon="swap-vertical"
        iconColor={colors.violet}
        isOn={category.matchDirection}
        onChange={(matchDirection) => onChange({ matchDirection })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 14,
    rowGap: 8,
    marginTop: 14,
    marginBottom: 4,
  },
  readouts: { flexGrow: 1, gap: 12 },
});
