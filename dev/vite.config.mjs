import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

// Libraries ship `.web.js` variants of their own files; the app has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];

const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: /\.js$/, code: /<\/|\/>/ },
    handler: (code, id) =>
      transformWithOxc(code, id, {
        lang: 'jsx',
        jsx: { runtime: 'automatic' },
      }),
  },
};

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [jsxPlugin],
  define: {
    global: 'globalThis',
    __DEV__: mode === 'development',
    'process.env.DAWNSTALL_SERVER_URL': JSON.stringify(
      process.env.DAWNSTALL_SERVER_URL ??
        `http://127.0.0.1:${process.env.PORT ?? 3000}`,
    ),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, resolve: { extensions } },
  },
  clearScreen: false,
}));
