import { createBarcodeReader } from '@spinetick/server/barcode/barcode-reader';
import { loadEnvironment, parseModelConfig } from '@spinetick/server/config';
import { createOpenAiModel } from '@spinetick/server/model/openai-model';

import { evaluatePipeline } from './evaluate';
import { formatMetrics } from './report';

const [coversDirectory, pricesDirectory] = process.argv.slice(2);
if (!coversDirectory || !pricesDirectory) {
  console.error('Usage: npm run eval -- COVERS PRICES (directories; see docs/accuracy.md)');
  process.exit(2);
}

const environment = loadEnvironment();
const modelConfig = environment.MODEL_BASE_URL ? parseModelConfig(environment) : null;
console.log(
  modelConfig ? `Model: ${modelConfig.name}` : 'Model: none, replaying recorded readings',
);

const barcodeReader = createBarcodeReader();
try {
  const metrics = await evaluatePipeline({
    coversDirectory,
    pricesDirectory,
    liveModel: modelConfig && createOpenAiModel(modelConfig),
    barcodeReader,
    printLine: console.log,
  });
  console.log(`\n${formatMetrics(metrics)}`);
  process.exitCode = metrics.every(({ isMet }) => isMet) ? 0 : 1;
} finally {
  await barcodeReader.close();
}
