import type { BarcodeReader } from '@spinetick/server/barcode/barcode-reader';
import { parseServerConfig, type ServerConfig } from '@spinetick/server/config';
import { createOpenAiModel } from '@spinetick/server/model/openai-model';
import { startServer } from '@spinetick/server/start-server';

import type { BuildName } from './app-builds';
import { CAMERA_COVER_ID } from './chromium';
import { type ModelReply, type ModelRequest, startModelServer } from './model-server';
import { BUILD_DIRECTORIES } from './paths';
import { getSampleReading } from './sample-library';

export const DEFAULT_ANSWER = 'The spine ticks hold it back.';

export function createReadingReply(coverId: string, overrides = {}): ModelReply {
  return { kind: 'reading', reading: { ...getSampleReading(coverId), ...overrides } };
}

export function getDefaultReply(request: ModelRequest): ModelReply {
  return request.image
    ? createReadingReply(CAMERA_COVER_ID)
    : { kind: 'text', text: DEFAULT_ANSWER };
}

/** Starts the real server, with a web build, in front of a scripted model server. */
export async function startAppServers(
  buildName: BuildName,
  config: Partial<ServerConfig> = {},
  barcodeReader?: BarcodeReader,
) {
  const model = await startModelServer({ defaultReply: getDefaultReply });
  const server = await startServer({
    config: { ...parseServerConfig({ PORT: '0', LOG_LEVEL: 'silent' }), ...config },
    model: createOpenAiModel({ baseUrl: model.baseUrl, name: 'test-model', requestOptions: {} }),
    barcodeReader,
    webRootDirectory: BUILD_DIRECTORIES[buildName],
  });

  async function close() {
    await model.close();
    await server.close();
  }
  return { url: server.url, model, close };
}
