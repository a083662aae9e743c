-- settings.db at schema version 1. Released data has this form, so this file is never edited.
CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
INSERT INTO settings VALUES
  ('minSpeedKmh', '25'),
  ('defaultRadiusM', '800'),
  ('batterySaver', 'true'),
  ('units', '"imperial"'),
  ('theme', '"dark"'),
  ('tier', '"full"'),
  ('alertScope', '"query"'),
  ('alertQuery', '"lat < 0"'),
  ('alertQuerySetAt', '1800000180000'),
  ('lastQuery', '"Delft"'),
  ('listSortOrder', '"name"'),
  ('overLimitTone', 'true'),
  ('overLimitToleranceKmh', '5'),
  ('hasCompletedOnboarding', 'true'),
  ('hasSeenBackgroundExplainer', 'true');
PRAGMA user_version = 1;
