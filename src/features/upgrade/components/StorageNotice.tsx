import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useLibrary, useServices, useSetting } from '../../../components/hooks/useServices';
import { Notice } from '../../../components/Notice';
import { formatCount } from '../../../domain/text/format';

/** The most urgent reason why the user's data is not saved, or nothing. */
export function StorageNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { storage } = useServices();
  const { libraryProblem, hasSettingsProblem, recoveredPointCount } = useStore(storage);
  const tier = useSetting('tier');
  const hasPoints = useLibrary((state) => state.pointCount > 0);
  const retryAction = { label: 'Try again', onPress: storage.retry };

  if (libraryProblem === 'writeFailed' || hasSettingsProblem) {
    return (
      <Notice
        tone="danger"
        icon="content-save-alert-outline"
        title={libraryProblem === 'writeFailed' ? 'Changes not saved' : 'Settings not saved'}
        message="Your phone may be full. Free up space and keep Roadcue open."
        actions={[retryAction]}
      />
    );
  }
  if (libraryProblem === 'readFailed') {
    return (
      <Notice
        tone="danger"
        icon="database-alert-outline"
        title="Saved points not opened"
        message="They do not alert, and new points are not saved, until this is solved."
        actions={[retryAction]}
      />
    );
  }
  if (libraryProblem === 'newerVersion') {
    return (
      <Notice
        tone="danger"
        icon="update"
        title="Update Roadcue"
        message="A newer version saved your points. They are safe, but until you update they do not alert, and new points are not saved."
      />
    );
  }
  if (recoveredPointCount !== undefined) {
    return (
      <Notice
        tone="danger"
        icon="database-alert-outline"
        title="Saved points were damaged"
        message={`${formatCount(recoveredPointCount, 'point')} recovered. Import your list again if any are missing. The damaged file is kept on this phone.`}
        actions={[
          { label: 'Import a file', onPress: () => navigation.navigate('Import') },
          { label: 'Dismiss', onPress: storage.dismissDamageReport },
        ]}
      />
    );
  }
  if (tier === 'full' || !hasPoints) return null;
  return (
    <Notice
      tone="warning"
      icon="content-save-off-outline"
      title="Points are not saved"
      message="Lost when Roadcue closes."
      actions={[{ label: 'Upgrade', onPress: () => navigation.navigate('Upgrade') }]}
    />
  );
}
