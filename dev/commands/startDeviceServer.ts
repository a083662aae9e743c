import { existsSync } from 'node:fs';
import { serveDevEntry } from './serveDevEntry';

// Expo looks for .env only in the entry's directory.
if (existsSync('.env')) process.loadEnvFile('.env');

serveDevEntry('dev/device', '--dev-client');
