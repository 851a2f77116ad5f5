import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import type { Environment } from './environment';
import { readSettings } from './settings';

const COMPLETE_ENVIRONMENT = {
  DATABASE_URL: 'postgres://app@localhost/app',
  SERVER_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'hello@example.com',
  AI_PROTOCOL: 'anthropic',
  AI_BASE_URL: 'https://ai.example.com/v1',
  AI_MODEL: 'model',
  AI_PROVIDER_NAME: 'Example AI',
  REVENUECAT_SECRET_KEY: 'sk_key',
  REVENUECAT_WEBHOOK_AUTHORIZATION: 'w'.repeat(32),
  IMAGE_DIR: '/var/lib/images',
};

function getErrorMessage(environment: Environment): string {
  try {
    readSettings(environment);
    return '';
  } catch (error) {
    return String(error);
  }
}

function listReportedNames(environment: Environment): string[] {
  return getErrorMessage(environment).match(/(?<=^ {2})\w+/gm) ?? [];
}

test('names every variable that .env.example leaves to fill in', () => {
  const example = parseEnv(readFileSync(new URL('.env.example', import.meta.url), 'utf8'));

  expect(listReportedNames({ ...example }).sort()).toEqual(Object.keys(example).sort());
});

test('leaves Google and Apple sign-in off when none of their variables is set', () => {
  expect(readSettings(COMPLETE_ENVIRONMENT)).toMatchObject({ google: undefined, apple: undefined });
});

test('names the rest of a partly configured group', () => {
  const environment = { ...COMPLETE_ENVIRONMENT, S3_REGION: 'auto', APPLE_SERVICES_ID: 'web' };

  expect(listReportedNames(environment)).toEqual([
    'S3_BUCKET_URL',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
    'APPLE_BUNDLE_ID',
    'APPLE_TEAM_ID',
    'APPLE_KEY_ID',
    'APPLE_PRIVATE_KEY',
    'APPLE_REDIRECT_URL',
  ]);
});

test.each(['SERVER_SECRET', 'DATABASE_URL', 'SMTP_URL', 'PORT', 'APPLE_PRIVATE_KEY'])(
  'names an invalid %s without quoting its value',
  (name) => {
    const message = getErrorMessage({ ...COMPLETE_ENVIRONMENT, [name]: 'hunter2' });

    expect(message).toContain(name);
    expect(message).not.toContain('hunter2');
  },
);
