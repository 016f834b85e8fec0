import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { MOBILE_DIRECTORY, runExpo } from './run-expo.ts';

const MAX_BUNDLE_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /apps\/(preview|server)\/|apps\/mobile\/testing\/|react-native-web|\.test\.tsx?$/;

runExpo(MOBILE_DIRECTORY, 'export', '--source-maps', '--output-dir', 'dist/bundles');

for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(join(MOBILE_DIRECTORY, `dist/bundles/_expo/static/js/${platform}/*.hbc`));
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  test(`the ${platform} Hermes bundle is at most 9 MB`, (context) => {
    const { size } = statSync(bundlePath);
    context.diagnostic(`${size} bytes`);

    assert.ok(size <= MAX_BUNDLE_BYTES);
  });

  test(`the ${platform} bundle holds the real device services`, () => {
    assert.ok(sources.some((source) => source.endsWith('apps/mobile/src/device/create-device-services.ts')));
  });

  test(`the ${platform} bundle holds no stand-in, demo or preview code`, () => {
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );
  });
}
