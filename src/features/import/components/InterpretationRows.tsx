import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { useServices } from '../../../components/hooks/useServices';
import { Row } from '../../../components/Row';
import { getSpeedUnit } from '../../../domain/text/units';
import type { ImportPreview } from '../../../services/import/importState';
import { useColors } from '../../../theme/theme';
import { describeColumns, getEffectiveColumns } from '../columnRoles';
import { describeCountries } from '../importTexts';
import { ChoiceRow } from './ChoiceRow';
import { ColumnsSheet } from './ColumnsSheet';

const SPEED_UNIT_OPTIONS = [
  { value: 'metric', title: 'km/h', subtitle: 'The file’s limits are kilometres per hour' },
  { value: 'imperial', title: 'mph', subtitle: 'The file’s limits are miles per hour' },
] as const;

/** What the file leaves open, and what would misplace or mislabel its points if guessed wrong. */
export function InterpretationRows({ preview }: { readonly preview: ImportPreview }): ReactElement {
  const { importer } = useServices();
  const colors = useColors();
  const [isChoosingColumns, setIsChoosingColumns] = useState(false);
  const { result, countryNames, adjustments } = preview;
  const { readOptions } = preview.choices;
  const { table } = result;
  const columns = table && getEffectiveColumns(table, readOptions.swapCoordinates);

  function swapCoordinates(): void {
    importer.updateChoices({
      readOptions: { ...readOptions, swapCoordinates: !readOptions.swapCoordinates },
    });
  }

  return (
    <>
      <View style={styles.location}>
        <View style={styles.countries}>
          <Row
            icon="earth"
            iconColor={colors.success}
            title={result.pointCount > 0 ? describeCountries(countryNames) : 'No positions'}
          />
        </View>
        <ActionButton label="Swap lat/lon" variant="text" onPress={swapCoordinates} />
      </View>
      {columns && (
        <Row
          icon="view-column"
          iconColor={colors.violet}
          title="Columns"
          value={describeColumns(columns)}
          onPress={() => setIsChoosingColumns(true)}
        />
      )}
      {result.hasUnitlessLimits && (
        <ChoiceRow
          icon="speedometer"
          iconColor={colors.warning}
          title="Speed limits"
          valueLabel={getSpeedUnit(adjustments.speedUnits)}
          options={SPEED_UNIT_OPTIONS}
          selectedValue={adjustments.speedUnits}
          onSelect={(speedUnits) => importer.updateChoices({ speedUnits })}
        />
      )}
      {isChoosingColumns && table && columns && (
        <ColumnsSheet
          table={table}
          initialColumns={columns}
          onApply={(chosenColumns) =>
            importer.updateChoices({
              readOptions: { ...readOptions, columns: chosenColumns, swapCoordinates: false },
            })
          }
          onClose={() => setIsChoosingColumns(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The button wraps below the countries when both do not fit on one line.
  location: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -8,
  },
  countries: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
