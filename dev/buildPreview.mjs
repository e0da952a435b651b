import { execSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';

const outputDirectory = process.argv[2] ?? 'dist/preview';

rmSync(`${outputDirectory}/assets`, { recursive: true, force: true });
execSync(
  `npx expo export:embed --platform web --entry-file dev/index.ts --dev false --bundle-output "${outputDirectory}/index.js" --assets-dest "${outputDirectory}"`,
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);

const html = readFileSync('dev/public/preview.html', 'utf8');
writeFileSync(
  `${outputDirectory}/index.html`,
  html.replace(/\/dev\/index\.bundle[^"]*/, '/index.js'),
);
