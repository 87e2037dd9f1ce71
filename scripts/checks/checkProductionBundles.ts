import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { findBundleViolations, type Bundle } from './bundleRules';
import { reportViolations } from './reportViolations';
import { runExpoBinary } from './runExpoBinary';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MEGABYTE = 1_000_000;

function readBundle(platform: string): Bundle {
  const metadata = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bytecodePath = join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const sourceMap = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  return {
    platform,
    bytecodeByteCount: statSync(bytecodePath).size,
    modulePaths: sourceMap.sources,
  };
}

runExpoBinary('cli', [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

const bundles = PLATFORMS.map(readBundle);
for (const { platform, bytecodeByteCount, modulePaths } of bundles) {
  const megabyteCount = (bytecodeByteCount / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(`${platform}: ${megabyteCount} MB of Hermes bytecode, ${modulePaths.length} modules`);
}
reportViolations('Production bundles', bundles.flatMap(findBundleViolations));
