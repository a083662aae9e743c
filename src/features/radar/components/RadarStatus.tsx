import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useAlertQuery } from '../../../components/hooks/useAlertQuery';
import { useIsLibraryLoading } from '../../../components/hooks/useIsLibraryLoading';
import { useIsShortScreen } from '../../../components/hooks/useIsShortScreen';
import {
  useDrive,
  useLibrary,
  useServices,
  useSetting,
} from '../../../components/hooks/useServices';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { SquareButton } from '../../../components/SquareButton';
import { reachesSpeed } from '../../../domain/alerts/speedRules';
import { formatCount } from '../../../domain/text/format';
import { formatSpeed } from '../../../domain/text/units';
import type { Tone } from '../../../theme/colors';
import { useColors } from '../../../theme/theme';
import { AlertBanner, BANNER_HEIGHTS } from './AlertBanner';

interface Status {
  readonly icon: IconName;
  readonly tone: Tone;
  readonly title: string;
  readonly message: string;
  readonly messageLineLimit?: number;
  /** A control at the end of the card. */
  readonly action?: ReactElement;
}

/** The alert banner or, in the same space, whether alerts can currently fire. */
export function RadarStatus(): ReactElement {
  const alert = useDrive((state) => state.alert);
  const isSignalLost = useDrive((state) => state.gpsStatus === 'lost');
  return alert && !isSignalLost ? <AlertBanner alert={alert} /> : <StatusCard />;
}

function StatusCard(): ReactElement {
  const colors = useColors();
  const isShortScreen = useIsShortScreen();
  const { icon, tone, title, message, messageLineLimit, action } = useStatus();
  return (
    <Card
      style={[
        styles.card,
        { minHeight: isShortScreen ? BANNER_HEIGHTS.compact : BANNER_HEIGHTS.regular },
      ]}
    >
      <IconTile icon={icon} color={colors[tone]} size={isShortScreen ? 38 : 48} />
      <View style={styles.texts}>
        <AppText
          variant={isShortScreen ? 'rowTitle' : 'sectionTitle'}
          role="heading"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={messageLineLimit}
          maxFontSizeMultiplier={1.3}
        >
          {message}
        </AppText>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

/** The most urgent status. */
function useStatus(): Status {
  const navigation = useNavigation();
  const { driving } = useServices();
  const alertQuery = useAlertQuery();
  const stopMessage = useDrive((state) => state.backgroundStopMessage);
  const units = useSetting('units');
  const minSpeedKmh = useSetting('minSpeedKmh');
  const isLoading = useIsLibraryLoading();
  const pointCount = useLibrary((state) => state.pointCount);
  const gpsStatus = useDrive((state) => state.gpsStatus);
  const isMuted = useDrive((state) => state.isMuted);
  const isTooSlow = useDrive(({ fix }) => !fix || !reachesSpeed(fix, minSpeedKmh));

  if (gpsStatus === 'lost') {
    return {
      icon: 'crosshairs-off',
      tone: 'danger',
      title: 'No GPS signal',
      message: 'Alerts resume when it returns.',
    };
  }
  if (stopMessage !== undefined) {
    return {
      icon: 'bell-off',
      tone: 'danger',
      title: 'Background alerts are off',
      message: stopMessage,
      action: (
        <SquareButton
          icon="close"
          label="Dismiss"
          variant="plain"
          onPress={driving.dismissBackgroundStopMessage}
        />
      ),
    };
  }
  if (isLoading) {
    return {
      icon: 'database-clock',
      tone: 'accent',
      title: 'Loading your points…',
      message: 'This takes a few seconds.',
    };
  }
  if (pointCount === 0) {
    return {
      icon: 'map-marker-plus',
      tone: 'accent',
      title: 'No points yet',
      message: 'Add some to get alerts.',
      action: (
        <ActionButton label="Import" variant="text" onPress={() => navigation.navigate('Import')} />
      ),
    };
  }
  if (gpsStatus === 'off' || gpsStatus === 'searching') {
    return {
      icon: 'crosshairs-question',
      tone: 'warning',
      title: 'Looking for GPS…',
      message: 'A clear view of the sky helps.',
    };
  }
  if (isMuted) {
    return {
      icon: 'volume-off',
      tone: 'warning',
      title: 'Alerts are muted',
      message: 'They still show on the screen.',
    };
  }
  if (alertQuery !== undefined) {
    return {
      icon: 'filter-check',
      tone: 'warning',
      title: 'Alerting only these',
      message: alertQuery,
      messageLineLimit: 2,
    };
  }
  if (isTooSlow) {
    return {
      icon: 'car',
      tone: 'accent',
      title: 'Ready to drive',
      message: `Alerts start at ${formatSpeed(minSpeedKmh, units)}.`,
    };
  }
  return {
    icon: 'shield-check',
    tone: 'success',
    title: 'Watching the road',
    message: `${formatCount(pointCount, 'point')} on this phone`,
  };
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  texts: { flex: 1, gap: 2 },
  action: { marginLeft: -12, marginRight: -8 },
});
