import type { ReactElement } from 'react';
import { OptionRow } from '../../../components/OptionRow';
import { Section } from '../../../components/Section';
import type { ExportFormat } from '../../../services/export/createExportFile';
import { useColors } from '../../../theme/theme';

interface FormatSectionProps {
  readonly format: ExportFormat;
  readonly onChange: (format: ExportFormat) => void;
}

export function FormatSection({ format, onChange }: FormatSectionProps): ReactElement {
  const colors = useColors();
  return (
    <Section label="Format">
      <OptionRow
        icon="radar"
        title="Roadcue file"
        subtitle="Keeps everything, with categories and alert settings. For a backup or a new phone."
        isSelected={format === 'native'}
        onPress={() => onChange('native')}
      />
      <OptionRow
        icon="earth"
        iconColor={colors.success}
        title="KML"
        subtitle="For Google Earth and other map apps, with one folder per category."
        isSelected={format === 'kml'}
        onPress={() => onChange('kml')}
      />
    </Section>
  );
}
