import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../../components/hooks/useServices';
import { useImportState } from '../hooks/useImportState';

/** Opens the Import screen for "Open with Roadcue", also for a file that arrived before mounting. */
export function IncomingFileListener(): null {
  const { importer } = useServices();
  const navigation = useNavigation();
  const hasIncomingFile = useImportState((state) => state.hasIncomingFile);

  useEffect(() => {
    if (!hasIncomingFile) return;
    importer.acknowledgeIncomingFile();
    navigation.navigate('Import');
  }, [hasIncomingFile, importer, navigation]);

  return null;
}
