import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { useDrive, useServices } from '../../../components/hooks/useServices';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { StackScreen } from '../../../components/StackScreen';
import { findBackgroundBlocker, findLocationBlocker } from '../../../domain/model/permissions';
import { useColors } from '../../../theme/theme';
import { BLOCKER_TEXTS, type BlockerText } from '../blockerTexts';
import { ResolveBlockerButton } from '../components/ResolveBlockerButton';

const TITLE = 'Background alerts';
const READY_TEXT: BlockerText = {
  icon: 'bell-check',
  title: 'Get warned with the screen locked',
  message:
    'Lock the phone or open your navigation app. Roadcue keeps using your location until you switch Background off.',
};

export function BackgroundSetupScreen(): ReactElement {
  const navigation = useNavigation();
  const { driving, settings } = useServices();
  const permissions = useDrive((state) => state.permissions);
  if (!permissions) {
    return (
      <StackScreen title={TITLE}>
        <SkeletonRows label="Checking permissions" rowCount={3} />
      </StackScreen>
    );
  }

  function startBackgroundMode(): void {
    settings.setState({ hasSeenBackgroundExplainer: true });
    void driving.startBackgroundMode();
    navigation.goBack();
  }

  const blocker = findBackgroundBlocker(permissions);
  const { icon, title, message } = blocker ? BLOCKER_TEXTS[blocker] : READY_TEXT;
  const footer = blocker ? (
    <ResolveBlockerButton blocker={blocker} />
  ) : (
    <ActionButton label="Start background alerts" icon="bell-ring" onPress={startBackgroundMode} />
  );
  return (
    <StackScreen title={TITLE} footer={footer}>
      <EmptyState
        icon={icon}
        title={title}
        message={message}
        tone={blocker ? 'accent' : 'success'}
      />
      <Section
        label="What it needs"
        footnote="Your position never leaves the phone for alerts. Background never starts by itself, not even after a restart."
      >
        <RequirementRow
          icon="crosshairs-gps"
          title="Precise location"
          isMet={!findLocationBlocker(permissions)}
        />
        <RequirementRow
          icon="cellphone-lock"
          title="Location all the time"
          isMet={permissions.backgroundLocation === 'granted'}
        />
        <RequirementRow
          icon="bell-ring"
          title="Notifications"
          isMet={permissions.notifications === 'granted'}
        />
      </Section>
    </StackScreen>
  );
}

interface RequirementRowProps {
  readonly icon: IconName;
  readonly title: string;
  readonly isMet: boolean;
}

function RequirementRow({ icon, title, isMet }: RequirementRowProps): ReactElement {
  const colors = useColors();
  const indicator = isMet ? (
    <Icon name="check-circle" size={24} color={colors.success} />
  ) : (
    <Icon name="circle-outline" size={24} color={colors.secondaryText} />
  );
  return (
    <Row
      icon={icon}
      title={title}
      subtitle={isMet ? 'Allowed' : 'Not allowed yet'}
      trailing={indicator}
    />
  );
}
