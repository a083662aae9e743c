import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { StackScreen } from '../../../components/StackScreen';
import { useColors } from '../../../theme/theme';

export function PrivacyScreen(): ReactElement {
  const colors = useColors();
  return (
    <StackScreen title="Privacy">
      <EmptyState
        icon="shield-lock"
        tone="success"
        title="No account, no server, no tracking"
        message="Roadcue sends no analytics and keeps no record of where you drive."
      />
      <Section label="What stays on the phone">
        <Row
          icon="crosshairs-gps"
          iconColor={colors.success}
          title="Your position"
          subtitle="Compared with your points and then forgotten, unless you tap Mark here. With the app closed it is used only while Background is on."
        />
        <Row
          icon="map-marker-multiple"
          iconColor={colors.success}
          title="Your points and searches"
          subtitle="Importing, searching, regions and alerts all work on the phone, without a connection."
        />
      </Section>
      <Section
        label="What leaves the phone"
        footnote="Use of the map is subject to the Google Maps terms (maps.google.com/help/terms_maps) and Google’s privacy policy (policies.google.com/privacy)."
      >
        <Row
          icon="map"
          title="The map, while it is open"
          subtitle="Google receives your IP address and the area on the screen, which can be where you are. Its map component also sends Google device details, crash data, a pseudonymous identifier and how you move the map."
        />
        <Row
          icon="cart"
          title="Your purchase"
          subtitle="Roadcue asks the App Store or Google Play for the price and whether you own the full version. It never sees your name or payment details."
        />
        <Row
          icon="export-variant"
          title="Files that you export"
          subtitle="They go only where you send them from the share sheet."
        />
        <Row
          icon="cloud-upload"
          title="Your phone’s own backup"
          subtitle="If iCloud or Google backup is on, it includes your settings and saved points, but not the saved map."
        />
      </Section>
      <Section label="Ads">
        <Row
          icon="bullhorn"
          iconColor={colors.warning}
          title="Free version only"
          subtitle="The banner is part of the app and contacts no ad network. The full version never loads it."
        />
      </Section>
    </StackScreen>
  );
}
