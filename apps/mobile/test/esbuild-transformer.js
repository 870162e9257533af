const { transformSync } = require('esbuild');

/** A Jest transformer that converts ES modules, JSX and TypeScript in a fraction of Babel's time. */
module.exports = {
  process(source, path) {
    const { code } = transformSync(source, {
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      // Class fields behave as they do under Babel's preset.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code };
  },
};
