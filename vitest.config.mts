import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Vitest runs every *.test.ts file; Jest runs every *.test.tsx file under the iOS and Android presets.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{src,server}/**/__tests__/**/*.test.ts'],
    setupFiles: ['src/domain/__tests__/seedProperties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each worker may hold a PGlite of about 0.8 GB.
    maxWorkers: 2,
    // Optimizing PGlite's WebAssembly anew for each file costs more than it saves.
    execArgv: ['--liftoff-only'],
  },
});
