import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useColors } from '../../../theme/theme';

export function ImportStart(): ReactElement {
  const colors = useColors();
  return (
    <>
      <EmptyState
        icon="tray-arrow-down"
        title="Bring your own list"
        message="Speed cameras, red lights or any other points. You see a preview before anything changes."
      />
      <Section
        label="Accepted formats"
        footnote="You can also open a file with Roadcue from your browser, mail or file manager."
      >
        <Row icon="table" title="TXT, CSV, ASC" subtitle="Garmin, iGO, Lufop and spreadsheets" />
        <Row
          icon="map-marker-multiple"
          iconColor={colors.success}
          title="GPX, KML, KMZ"
          subtitle="Waypoints and placemarks"
        />
        <Row
          icon="navigation-variant"
          iconColor={colors.warning}
          title="OV2, RUPI"
          subtitle="TomTom and Sygic"
        />
        <Row
          icon="folder-zip"
          iconColor={colors.violet}
          title="ZIP and Roadcue files"
          subtitle="Several lists at once, or your own export"
        />
      </Section>
    </>
  );
}
