import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { WarningExample } from '../describeCategory';

interface WarningReadoutProps {
  readonly title: string;
  readonly example: WarningExample;
}

export function WarningReadout({ title, example }: WarningReadoutProps): ReactElement {
  const { timeText, conditionText } = example;
  return (
    <View accessible aria-label={`${title}: ${timeText} of warning, ${conditionText}`}>
      <AppText variant="caption" color="secondaryText">
        {title} warning
      </AppText>
      <AppText variant="sectionTitle">{timeText}</AppText>
      <AppText variant="caption" color="secondaryText">
        {conditionText}
      </AppText>
    </View>
  );
}
