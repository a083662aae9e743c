import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertScopeNotice } from '../../../components/AlertScopeNotice';
import { useAlertQuery } from '../../../components/hooks/useAlertQuery';
import { PAGE_PADDING } from '../../../theme/metrics';
import { QueryChips } from './QueryChips';

/** The part above the first row. It scrolls away, which leaves a small screen to the rows. */
export function ListTools(): ReactElement {
  const isRestricted = useAlertQuery() !== undefined;
  return (
    <>
      <QueryChips />
      {isRestricted && (
        <View style={styles.notice}>
          <AlertScopeNotice />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: PAGE_PADDING, marginBottom: 8 },
});
