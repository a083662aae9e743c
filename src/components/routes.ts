import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export interface TabRoutes {
  Home: undefined;
  Radar: undefined;
  List: undefined;
  /** `fit: 'result'` shows and fits the search result; `fitPointIds` fits those points. */
  Map: { fit?: 'result'; fitPointIds?: readonly string[] } | undefined;
  Settings: undefined;
}

export interface StackRoutes {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<ParamList<TabRoutes>> | undefined;
  Windscreen: undefined;
  BackgroundSetup: undefined;
  Import: undefined;
  /** Presets the scope: the search result, one category, or the points selected in the list. */
  Export: { scope?: 'result'; categoryId?: string; pointIds?: readonly string[] } | undefined;
  PointDetail: { pointId: string };
  Categories: undefined;
  CategoryEditor: { categoryId: string };
  Duplicates: undefined;
  Upgrade: undefined;
  Manual: undefined;
  Privacy: undefined;
  Licences: undefined;
}

/** React Navigation needs a type with an implicit index signature, which an interface lacks. */
export type ParamList<TRoutes> = { [TName in keyof TRoutes]: TRoutes[TName] };

// Types `useNavigation()` everywhere.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}

/** The props of a screen that reads its route parameters. */
export interface ScreenProps<TName extends keyof (StackRoutes & TabRoutes)> {
  readonly route: RouteProp<ParamList<StackRoutes & TabRoutes>, TName>;
}
