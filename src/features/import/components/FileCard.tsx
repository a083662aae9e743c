import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
        <View style={styles.texts}>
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
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginRight: -8 },
  texts: { flex: 1, gap: 2 },
});
