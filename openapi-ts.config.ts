import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // A running Metro loses track of a directory that is deleted and recreated.
  output: { path: 'src/lib/api/generated', clean: false },
  plugins: [{ name: '@hey-api/client-axios', throwOnError: true, baseUrl: false }, '@hey-api/sdk'],
});
