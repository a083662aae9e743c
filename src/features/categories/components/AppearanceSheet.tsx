import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { CATEGORY_COLORS, CATEGORY_ICONS, type CategoryIcon } from '../../../domain/model/category';
import { useColors } from '../../../theme/theme';
import type { CategorySectionProps } from './CategorySectionProps';

const SWATCH_SIZE = 44;
const ICON_LABELS: Readonly<Record<CategoryIcon, string>> = {
  camera: 'Camera',
  'traffic-light': 'Traffic light',
  speedometer: 'Speedometer',
  cctv: 'Surveillance camera',
  'police-badge': 'Police',
  alert: 'Hazard',
  school: 'School',
  train: 'Railway',
  'gas-station': 'Fuel',
  'ev-station': 'Charging',
  parking: 'Parking',
  'map-marker': 'Pin',
};

interface AppearanceSheetProps extends CategorySectionProps {
  readonly onClose: () => void;
}

export function AppearanceSheet(props: AppearanceSheetProps): ReactElement {
  const { category, onChange, onClose } = props;
  const colors = useColors();
  return (
    <Sheet
      title="Colour and icon"
      onClose={onClose}
      footer={<ActionButton label="Done" onPress={onClose} />}
    >
      <ChoiceGroup label="Colour">
        {CATEGORY_COLORS.map(({ name, hex }) => (
          <Choice
            key={hex}
            label={name}
            isSelected={hex === category.color}
            onPress={() => onChange({ color: hex })}
          >
            <View style={[styles.swatch, { backgroundColor: hex }]}>
              {hex === category.color && <Icon name="check-bold" color={colors.onColor} />}
            </View>
          </Choice>
        ))}
      </ChoiceGroup>
      <ChoiceGroup label="Icon">
        {CATEGORY_ICONS.map((icon) => (
          <Choice
            key={icon}
            label={ICON_LABELS[icon]}
            isSelected={icon === category.icon}
            onPress={() => onChange({ icon })}
          >
            <IconTile icon={icon} color={category.color} size={SWATCH_SIZE} />
          </Choice>
        ))}
      </ChoiceGroup>
    </Sheet>
  );
}

interface ChoiceGroupProps {
  readonly label: string;
  readonly children: ReactNode;
}

function ChoiceGroup({ label, children }: ChoiceGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {children}
      </View>
    </View>
  );
}

interface ChoiceProps extends ChoiceGroupProps {
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

function Choice({ label, isSelected, onPress, children }: ChoiceProps): ReactElement {
  const colors = useColors();
  const borderColor = isSelected ? colors.text : colors.card;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[styles.ring, { borderColor }]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, paddingVertical: 8 },
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { width: '20%', alignItems: 'center', paddingVertical: 4 },
  ring: { padding: 2, borderWidth: 2, borderRadius: 17 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
