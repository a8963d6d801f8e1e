/** Exports the production bundles, prints their sizes, and fails on a size limit or dev code. */

import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 7;
const MAX_ASSETS_MB = 3;
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|src\/testing)\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readExportedJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function sumSizesMb(fileNames: string[]): number {
  const sizes = fileNames.map((fileName) => statSync(path.join(OUTPUT_DIRECTORY, fileName)).size);
  return sizes.reduce((total, size) => total + size, 0) / BYTES_PER_MB;
}

function checkPlatform(platform: string, { bundle, assets }: PlatformFiles): void {
  const bytecodeMb = sumSizesMb([bundle]);
  const assetsMb = sumSizesMb(assets.map((asset) => asset.path));
  console.log(
    `${platform}: bytecode ${bytecodeMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB`,
  );
  if (bytecodeMb > MAX_BYTECODE_MB || assetsMb > MAX_ASSETS_MB) {
    throw new Error(
      `The limits are ${MAX_BYTECODE_MB} MB of bytecode, ${MAX_ASSETS_MB} of assets.`,
    );
  }

  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);
  }
}

execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  stdio: ['ignore', 'ignore', 'inherit'],
});
const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, PlatformFiles> }>(
  'metadata.json',
);
for (const [platform, files] of Object.entries(fileMetadata)) {
  checkPlatform(platform, files);
}
