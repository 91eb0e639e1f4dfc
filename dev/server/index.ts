import { loadEnvironment, parseModelConfig, parseServerConfig } from '@spinetick/server/config';
import { createOpenAiModel } from '@spinetick/server/model/openai-model';
import { runServerProcess } from '@spinetick/server/run-server-process';
import { startServer } from '@spinetick/server/start-server';

import { createStandInModel } from './stand-in-model';

/** Long enough to see the Analyzing screen. */
const STAND_IN_DELAY_MS = 1000;

await runServerProcess(async () => {
  const environment = loadEnvironment();
  const config = parseServerConfig({ LOG_LEVEL: 'warn', ...environment });
  const modelConfig = environment.MODEL_BASE_URL ? parseModelConfig(environment) : null;
  const model = modelConfig
    ? createOpenAiModel(modelConfig)
    : await createStandInModel({ delayMs: STAND_IN_DELAY_MS });

  const server = await startServer({ config, model });
  const modelDescription = modelConfig
    ? `the real model ${modelConfig.name}`
    : 'a stand-in model: results are samples until MODEL_BASE_URL is set in .env';
  console.log(`API at ${server.url} with ${modelDescription}`);
  return server;
});
