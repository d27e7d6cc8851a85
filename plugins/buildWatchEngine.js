const { buildSync } = require('esbuild');

/** Returns the script that the watch evaluates in QuickJS. It defines the global `PacenoteEngine`. */
function buildWatchEngine() {
  const { outputFiles } = buildSync({
    entryPoints: [require.resolve('../core/watch/bundleEntry.ts')],
    globalName: 'PacenoteEngine',
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: 'es2020',
    platform: 'neutral',
    mainFields: ['module', 'main'],
  });
  return outputFiles[0].text;
}

module.exports = { buildWatchEngine };
