import { existsSync } from 'node:fs';
import path from 'node:path';

import { loadEnvironment, parseModelConfig, parseServerConfig } from './src/config';
import { createOpenAiModel } from './src/model/openai-model';
import { runServerProcess } from './src/run-server-process';
import { startServer } from './src/start-server';

const WEB_BUILD_DIRECTORY = path.join(import.meta.dirname, '../mobile/dist');

await runServerProcess(async () => {
  const environment = loadEnvironment();
  const hasWebBuild = existsSync(path.join(WEB_BUILD_DIRECTORY, 'index.html'));
  const server = await startServer({
    model: createOpenAiModel(parseModelConfig(environment)),
    config: parseServerConfig(environment),
    webRootDirectory: hasWebBuild ? WEB_BUILD_DIRECTORY : undefined,
  });
  const scope = hasWebBuild ? 'web app and API' : 'API only; `npm run build` adds the web app';
  console.log(`Spinetick is running at ${server.url} (${scope})`);
  return server;
});
