import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useServices } from '../../../components/hooks/useServices';
import { IconTile } from '../../../components/IconTile';
import type { FileFormat } from '../../../domain/formats/fileFormats';
import { formatByteSize } from '../../../domain/text/format';
import type { FileDescription } from '../../../services/import/importState';
import { useColors } from '../../../theme/theme';
import { describeFormat } from '../importTexts';

const MIN_TEXT_WIDTH = 100;

interface FileCardProps {
  readonly file: FileDescription;
  readonly format?: FileFormat;
  readonly children?: ReactNode;
}

export function FileCard({ file, format, children }: FileCardProps): ReactElement {
  const { importer } = useServices();
  const colors = useColors();
  const details = [
    format && describeFormat(file.name, format),
    file.sizeBytes === undefined ? undefined : formatByteSize(file.sizeBytes),
  ].filter((detail) => detail !== undefined);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="file-document" color={colors.accent} />
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale() }]}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {file.name}
          </AppText>
          {details.length > 0 && (
            <AppText variant="caption" color="secondaryText">
              {details.join(' · ')}
            </AppText>
          )}
        </View>
        <ActionButton label="Change" variant="text" onPress={() => void importer.pickFile()} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  // With large text, the button wraps below the name.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: 12,
    marginRight: -8,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
