import type { Coordinates } from '../../domain/geo/coordinates';
import { completeJob } from '../../domain/jobs/job';
import type { Point } from '../../domain/model/point';
import { compileQuery, type PointMatcher } from '../../domain/query/compileQuery';
import { tryParseQuery } from '../../domain/query/parseQuery';
import type { CoreServices } from '../coreServices';
import { followCategoryRenames } from './followCategoryRenames';
import { createLatestJobRunner } from './latestJobRunner';

const CLEARED_NOTICE = '“Alert only these” matches no point now, so all points alert again';

/** "Alert only these". Its state is `alertScope` and `alertQuery` in the settings. */
export interface AlertScope {
  start(): void;
  /** True when `point` may alert with the driver at `position`. Called for candidates on each fix. */
  includesPoint(point: Point, position: Coordinates): boolean;
  restrictToQuery(query: string): void;
  clear(): void;
}

export function createAlertScope(core: CoreServices): AlertScope {
  const { library, settings, snackbar, adapters } = core;
  const jobRunner = createLatestJobRunner(adapters.clock);
  /** Undefined without a restriction and while it is being computed: every point then alerts. */
  let matcher: PointMatcher | undefined;
  /** Avoids the search for a match after most changes. */
  let lastMatch: Point | undefined;

  function getActiveQuery(): string | undefined {
    const { alertScope, alertQuery = '' } = settings.getState();
    return alertScope === 'query' ? alertQuery : undefined;
  }

  function clear(): void {
    settings.setState({ alertScope: 'all', alertQuery: undefined, alertQuerySetAt: undefined });
  }

  function clearWithNotice(): void {
    clear();
    // The confirmation of the change that caused this keeps its Undo.
    const { message } = snackbar.getState();
    const text = message?.undoEntry ? `${message.text}. ${CLEARED_NOTICE}` : CLEARED_NOTICE;
    snackbar.show({ text, undoEntry: message?.undoEntry });
  }

  function installMatcher(matches: PointMatcher): void {
    matcher = matches;
    if (library.getState().status === 'loading') return;
    const currentMatch = lastMatch && library.getPoint(lastMatch.id);
    if (currentMatch && matches(currentMatch)) return;
    lastMatch = library.getPoints().find((point) => matches(point));
    if (!lastMatch) clearWithNotice();
  }

  function updateMatcher(): void {
    jobRunner.abort();
    matcher = undefined;
    const query = getActiveQuery();
    if (query === undefined) return;
    if (query.trim() === '' || !tryParseQuery(query)) {
      clearWithNotice();
      return;
    }
    const { usesDuplicates, createMatcher } = compileQuery(query);
    const { categories, status } = library.getState();
    if (!usesDuplicates) {
      // Not sliced: this matcher scans no points, and the next fix already needs it.
      installMatcher(completeJob(createMatcher([], { categories })));
    } else if (status === 'ready') {
      jobRunner.run(createMatcher(library.getPoints(), { categories }), installMatcher);
    }
  }

  return {
    start() {
      // A rename rewrites the query before the library publishes the new name.
      let isChangePending = false;
      library.subscribeToChanges(() => {
        isChangePending = true;
      });
      followCategoryRenames(core, 'alertQuery');
      library.subscribe((state, previous) => {
        isChangePending = false;
        if (state.revision !== previous.revision || state.status !== previous.status)
          updateMatcher();
      });
      settings.subscribe((state, previous) => {
        const hasChanged =
          state.alertScope !== previous.alertScope || state.alertQuery !== previous.alertQuery;
        if (hasChanged && !isChangePending) updateMatcher();
      });
      updateMatcher();
    },

    includesPoint(point, position) {
      if (!matcher || matcher(point, position)) return true;
      const { alertQuerySetAt = 0 } = settings.getState();
      return point.source === 'manual' && point.createdAt >= alertQuerySetAt;
    },

    restrictToQuery(query) {
      const alertQuerySetAt = adapters.clock.now();
      settings.setState({ alertScope: 'query', alertQuery: query.trim(), alertQuerySetAt });
    },

    clear,
  };
}
