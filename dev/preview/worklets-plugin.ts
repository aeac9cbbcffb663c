import { createRequire } from 'node:module';

import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);

/** Reanimated's hooks find their dependencies through this Babel plugin, as they do under Metro. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.(js|tsx?)$/, exclude: /\/deps\// },
      code: /from ["']react-native-reanimated["']/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [[require.resolve('react-native-worklets/plugin'), { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};
