import { findBundleViolations, MAX_BYTECODE_BYTE_COUNT } from './bundleRules';

function buildBundle(overrides) {
  return { platform: 'ios', bytecodeByteCount: 1000, modulePaths: ['/index.ts'], ...overrides };
}

test.each(['/dev/fakes/createFakeBilling.ts', '/test/renderApp.tsx'])(
  'rejects the module %s',
  (modulePath) => {
    const bundle = buildBundle({ modulePaths: ['/index.ts', modulePath] });

    expect(findBundleViolations(bundle)).toEqual([
      `the ios bundle contains the development module ${modulePath}`,
    ]);
  },
);

test.each(['/src/App.tsx', '/node_modules/library/dev/index.js', '/device.ts'])(
  'accepts the module %s',
  (modulePath) => {
    const bundle = buildBundle({ modulePaths: ['/index.ts', modulePath] });

    expect(findBundleViolations(bundle)).toEqual([]);
  },
);

test('rejects a source map whose paths have an unknown format', () => {
  const bundle = buildBundle({ modulePaths: ['index.ts', 'dev/index.ts'] });

  expect(findBundleViolations(bundle)).toEqual([expect.stringContaining('production entry')]);
});

test('accepts bytecode at the size limit', () => {
  const bundle = buildBundle({ bytecodeByteCount: MAX_BYTECODE_BYTE_COUNT });

  expect(findBundleViolations(bundle)).toEqual([]);
});

test('rejects bytecode 1 byte over the size limit', () => {
  const bundle = buildBundle({ bytecodeByteCount: MAX_BYTECODE_BYTE_COUNT + 1 });

  expect(findBundleViolations(bundle)).toEqual([expect.stringContaining('5500001 bytes')]);
});
