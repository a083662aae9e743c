import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../PdfView';

const FIT_WIDTH = 0;

export function NativePdfView({
  assetId,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement | null {
  const [fileUri, setFileUri] = useState<string>();
  const reportError = useEffectEvent(onError);

  // In an Android release build an asset is a resource, and the viewer reads only files.
  useEffect(() => {
    let isMounted = true;
    copyAssetToFile(assetId).then(setFileUri, () => {
      if (isMounted) reportError();
    });
    return () => {
      isMounted = false;
    };
  }, [assetId]);

  if (fileUri === undefined) return null;
  return (
    <Pdf
      source={{ uri: fileUri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={() => onError()}
      style={styles.pdf}
    />
  );
}

async function copyAssetToFile(assetId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${assetId} has no localUri after its download`);
  return localUri;
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
