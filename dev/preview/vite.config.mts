import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** The `.web` entries are for libraries' own files; src/ has none. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

function resolvePath(relativePath: string): string {
    return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Without this transform the page renders, and animations silently do nothing. */
const workletsPlugin: Plugin = {
    name: 'worklets',
    enforce: 'pre',
    transform: {
        filter: {
            id: /\.[jt]sx?$/,
            code: /react-native-(reanimated|gesture-handler)|['"]worklet['"]/,
        },
        async handler(code, filename) {
            const result = await transformAsync(code, {
                filename,
                configFile: false,
                babelrc: false,
                sourceMaps: true,
                parserOpts: {
                    plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
                },
                plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
            });
            return { code: result?.code ?? code, map: result?.map };
        },
    },
};

export default defineConfig(({ mode }) => ({
    root: resolvePath('.'),
    plugins: [workletsPlugin, react()],
    define: { __DEV__: mode !== 'production', global: 'globalThis' },
    resolve: {
        alias: [
            { find: /^react-native$/, replacement: 'react-native-web' },
            { find: /^@\//, replacement: resolvePath('../../src/') },
        ],
        extensions,
    },
    optimizeDeps: {
        rolldownOptions: { plugins: [workletsPlugin], resolve: { extensions }, moduleTypes },
    },
    build: { rolldownOptions: { moduleTypes }, chunkSizeWarningLimit: 5_000 },
}));
