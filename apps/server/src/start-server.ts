import { type BarcodeReader, createBarcodeReader } from './barcode/barcode-reader';
import type { ServerConfig } from './config';
import { createAdmissionControl } from './http/admission-control';
import { buildApp } from './http/build-app';
import type { LogStream } from './http/logging';
import { limitModelConcurrency } from './model/limit-model-concurrency';
import type { Model } from './model/model';

/** For each running model call, three more requests may be uploading or queued. */
export const REQUESTS_PER_MODEL_SLOT = 4;

export interface ServerServices {
  config: ServerConfig;
  model: Model;
  /** Defaults to the zxing worker pool. */
  barcodeReader?: BarcodeReader;
  /** A web build to serve at `/`. Without it, the server offers only the API. */
  webRootDirectory?: string;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

export interface RunningServer {
  url: string;
  /** Refuses new requests, lets those in progress finish, then releases the port and workers. */
  close(): Promise<void>;
}

export async function startServer(services: ServerServices): Promise<RunningServer> {
  const { config } = services;
  const model = limitModelConcurrency(services.model, config);
  const admissionControl = createAdmissionControl(
    config.modelConcurrency * REQUESTS_PER_MODEL_SLOT,
  );
  const barcodeReader = services.barcodeReader ?? createBarcodeReader();
  const app = await buildApp({ ...services, model, admissionControl, barcodeReader });

  async function close(): Promise<void> {
    await admissionControl.drainRequests();
    await app.close();
    await barcodeReader.close();
  }

  try {
    return { url: await app.listen({ host: config.host, port: config.port }), close };
  } catch (error) {
    await close();
    throw error;
  }
}
