// React Navigation calls a loader when its screen first opens, so start-up evaluates only Home's
// modules. `require` is synchronous, where `React.lazy` would show a fallback first.
/* eslint-disable @typescript-eslint/no-require-imports */
import type { ComponentType } from 'react';

type ScreenModule<TExportName extends string> = Record<TExportName, ComponentType>;

export function loadBackgroundSetupScreen(): ComponentType {
  return (
    require('../features/permissions/screens/BackgroundSetupScreen') as ScreenModule<'BackgroundSetupScreen'>
  ).BackgroundSetupScreen;
}

export function loadCategoriesScreen(): ComponentType {
  return (
    require('../features/categories/screens/CategoriesScreen') as ScreenModule<'CategoriesScreen'>
  ).CategoriesScreen;
}

export function loadCategoryEditorScreen(): ComponentType {
  return (
    require('../features/categories/screens/CategoryEditorScreen') as ScreenModule<'CategoryEditorScreen'>
  ).CategoryEditorScreen;
}

export function loadDuplicatesScreen(): ComponentType {
  return (
    require('../features/duplicates/screens/DuplicatesScreen') as ScreenModule<'DuplicatesScreen'>
  ).DuplicatesScreen;
}

export function loadExportScreen(): ComponentType {
  return (require('../features/export/screens/ExportScreen') as ScreenModule<'ExportScreen'>)
    .ExportScreen;
}

export function loadImportScreen(): ComponentType {
  return (require('../features/import/screens/ImportScreen') as ScreenModule<'ImportScreen'>)
    .ImportScreen;
}

export function loadLicencesScreen(): ComponentType {
  return (require('../features/settings/screens/LicencesScreen') as ScreenModule<'LicencesScreen'>)
    .LicencesScreen;
}

export function loadManualScreen(): ComponentType {
  return (require('../features/settings/screens/ManualScreen') as ScreenModule<'ManualScreen'>)
    .ManualScreen;
}

export function loadMapScreen(): ComponentType {
  return (require('../features/map/screens/MapScreen') as ScreenModule<'MapScreen'>).MapScreen;
}

export function loadOnboardingScreen(): ComponentType {
  return (
    require('../features/onboarding/screens/OnboardingScreen') as ScreenModule<'OnboardingScreen'>
  ).OnboardingScreen;
}

export function loadPointDetailScreen(): ComponentType {
  return (
    require('../features/pointDetail/screens/PointDetailScreen') as ScreenModule<'PointDetailScreen'>
  ).PointDetailScreen;
}

export function loadPointListScreen(): ComponentType {
  return (require('../features/points/screens/PointListScreen') as ScreenModule<'PointListScreen'>)
    .PointListScreen;
}

export function loadPrivacyScreen(): ComponentType {
  return (require('../features/settings/screens/PrivacyScreen') as ScreenModule<'PrivacyScreen'>)
    .PrivacyScreen;
}

export function loadRadarScreen(): ComponentType {
  return (require('../features/radar/screens/RadarScreen') as ScreenModule<'RadarScreen'>)
    .RadarScreen;
}

export function loadSettingsScreen(): ComponentType {
  return (require('../features/settings/screens/SettingsScreen') as ScreenModule<'SettingsScreen'>)
    .SettingsScreen;
}

export function loadUpgradeScreen(): ComponentType {
  return (require('../features/upgrade/screens/UpgradeScreen') as ScreenModule<'UpgradeScreen'>)
    .UpgradeScreen;
}

export function loadWindscreenScreen(): ComponentType {
  return (require('../features/radar/screens/WindscreenScreen') as ScreenModule<'WindscreenScreen'>)
    .WindscreenScreen;
}
