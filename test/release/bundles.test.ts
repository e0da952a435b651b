import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist/native';
const MAX_BUNDLE_BYTE_COUNT = 6_000_000;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

describe.each(['ios', 'android'])('%s bundle', (platform) => {
  const { bundle } = readJson(`${OUTPUT_DIRECTORY}/metadata.json`).fileMetadata[platform];
  const bundlePath = `${OUTPUT_DIRECTORY}/${bundle}`;
  const { sources } = readJson(`${bundlePath}.map`);

  it('is at most 6 MB of Hermes bytecode', () => {
    expect(bundlePath).toMatch(/\.hbc$/);
    expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTE_COUNT);
  });

  it('contains the device services', () => {
    expect(sources).toContain('/src/device/deviceStorage.ts');
  });

  it('contains no development or test module', () => {
    expect(sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source))).toEqual([]);
  });
});
