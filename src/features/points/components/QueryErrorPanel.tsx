import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MissingFixError, type QueryError } from '../../../domain/query/QueryError';
import { useColors } from '../../../theme/theme';
import { useLocationBlocker } from '../../permissions/hooks/useLocationBlocker';

/** How many characters the excerpt shows before the error, so that the error fits on its line. */
const CONTEXT_LENGTH = 20;
/** Marks the gap where something is missing. */
const GAP_MARKER = '\u00a0?\u00a0';
const MAX_FONT_SCALE = 1.4;

/** The message of an invalid query, and an excerpt of the query with the error marked. */
export function QueryErrorPanel({ error }: { readonly error: QueryError }): ReactElement {
  const colors = useColors();
  const { message } = error;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.panel, { backgroundColor: colors.dangerTint }]}>
      {!(error instanceof MissingFixError) && <QueryExcerpt error={error} />}
      <AppText
        variant="caption"
        color="dangerText"
        role="alert"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {message}
      </AppText>
      {error instanceof MissingFixError && <MissingFixAdvice />}
    </View>
  );
}

function QueryExcerpt({ error: { query, span } }: { readonly error: QueryError }): ReactElement {
  const colors = useColors();
  const precedingCharacters = Array.from(query.slice(0, span.start));
  const invalidText = query.slice(span.start, span.end);
  const markStyle = { color: colors.card, backgroundColor: colors.danger };
  return (
    <AppText aria-hidden numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {precedingCharacters.length > CONTEXT_LENGTH && '…'}
      {precedingCharacters.slice(-CONTEXT_LENGTH).join('')}
      {invalidText === '' && ' '}
      <Text testID="query-error-mark" style={[styles.mark, markStyle]}>
        {invalidText || GAP_MARKER}
      </Text>
      {query.slice(span.end)}
    </AppText>
  );
}

function MissingFixAdvice(): ReactElement {
  const isBlocked = useLocationBlocker() !== undefined;
  return (
    <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {isBlocked
        ? 'Location is off for Roadcue. Open the Radar tab to allow it.'
        : 'This search runs as soon as your position is known.'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2, paddingHorizontal: 14, paddingVertical: 8 },
  mark: { fontWeight: '700' },
});
