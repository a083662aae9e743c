import type { ReactElement } from 'react';
import { useServices, useSetting } from '../../../components/hooks/useServices';
import { PillSelector } from '../../../components/PillSelector';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useColors } from '../../../theme/theme';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Kilometres' },
  { value: 'imperial', label: 'Miles' },
] as const;
const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySettings(): ReactElement {
  const colors = useColors();
  const { settings } = useServices();
  return (
    <Section label="Display">
      <Row icon="ruler" iconColor={colors.warning} title="Units" />
      <PillSelector
        label="Units"
        options={UNIT_OPTIONS}
        value={useSetting('units')}
        onChange={(units) => settings.setState({ units })}
      />
      <Row
        icon="theme-light-dark"
        iconColor={colors.violet}
        title="Theme"
        subtitle="The radar is always dark"
      />
      <PillSelector
        label="Theme"
        options={THEME_OPTIONS}
        value={useSetting('theme')}
        onChange={(theme) => settings.setState({ theme })}
      />
    </Section>
  );
}
