import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { SwitchIndicator } from '../../../components/SwitchIndicator';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { useColors } from '../../../theme/theme';
import { useBackgroundSwitch } from '../../permissions/hooks/useBackgroundSwitch';

const BACKGROUND_SUBTITLES = {
  off: 'Off · alerts only in app',
  starting: 'Starting…',
  on: 'On · alerts when locked',
} as const;

export function ModeCards(): ReactElement {
  const navigation = useNavigation();
  const background = useBackgroundSwitch();
  const openTab = (screen: 'Radar' | 'List' | 'Map'): void =>
    navigation.navigate('Tabs', { screen });
  return (
    <>
      <View style={styles.row}>
        <ModeCard
          icon="bell-ring"
          color="success"
          title="Background"
          subtitle={BACKGROUND_SUBTITLES[background.status]}
          isOn={background.status !== 'off'}
          onPress={background.toggle}
        />
        <ModeCard
          icon="radar"
          color="accent"
          title="Radar"
          subtitle="See what is ahead"
          onPress={() => openTab('Radar')}
        />
      </View>
      <View style={styles.row}>
        <ModeCard
          icon="format-list-bulleted"
          color="violet"
          title="List"
          subtitle="Search and tidy up"
          onPress={() => openTab('List')}
        />
        <ModeCard
          icon="map"
          color="warning"
          title="Map"
          subtitle="Review and edit"
          onPress={() => openTab('Map')}
        />
      </View>
    </>
  );
}

interface ModeCardProps {
  readonly icon: IconName;
  readonly color: ColorName;
  readonly title: string;
  readonly subtitle: string;
  /** Makes the card a switch. */
  readonly isOn?: boolean;
  readonly onPress: () => void;
}

function ModeCard({ icon, color, title, subtitle, isOn, onPress }: ModeCardProps): ReactElement {
  const colors = useColors();
  const isSwitch = isOn !== undefined;
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.cell}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <IconTile icon={icon} color={colors[color]} />
          {isSwitch ? (
            <SwitchIndicator isOn={isOn} />
          ) : (
            <Icon name="chevron-right" color={colors.secondaryText} />
          )}
        </View>
        <AppText variant="rowTitle" maxFontSizeMultiplier={1.25}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.5}>
          {subtitle}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The rows share the spare height of a tall screen.
  row: { flexGrow: 1, flexDirection: 'row', gap: 12 },
  cell: { flex: 1 },
  card: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 'auto',
    paddingBottom: 6,
  },
});
