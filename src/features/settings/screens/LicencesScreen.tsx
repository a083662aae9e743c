import { useState, type ReactElement } from 'react';
import licences from '../../../../assets/licences.json';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { StackScreen } from '../../../components/StackScreen';
import { useColors } from '../../../theme/theme';

export function LicencesScreen(): ReactElement {
  const colors = useColors();
  const [openLicence, setOpenLicence] = useState<(typeof licences)[number]>();
  return (
    <StackScreen title="Licences and credits">
      <Section label="Credits">
        <Row
          icon="earth"
          iconColor={colors.success}
          title="Natural Earth"
          subtitle="Country and region outlines, public domain"
        />
        <Row
          icon="map"
          iconColor={colors.warning}
          title="Google Maps"
          subtitle="Map data © Google and the providers named on the map"
        />
        <Row
          icon="shape"
          iconColor={colors.violet}
          title="Material Design Icons"
          subtitle="By Pictogrammers, Apache License 2.0"
        />
      </Section>
      <Section label="Open-source libraries">
        {licences.map((licence) => (
          <Row
            key={licence.name}
            title={licence.name}
            subtitle={licence.licenceId}
            onPress={() => setOpenLicence(licence)}
          />
        ))}
      </Section>
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(undefined)}>
          <AppText variant="caption" color="secondaryText">
            {openLicence.text}
          </AppText>
        </Sheet>
      )}
    </StackScreen>
  );
}
