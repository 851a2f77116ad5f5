import { SettingsError } from './environment';
import { readSettings } from './settings';
import { startServer } from './start-server';

try {
  await startServer(readSettings(process.env));
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
