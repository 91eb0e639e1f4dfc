import type { FastifyCorsOptions } from '@fastify/cors';
import type { FastifyHelmetOptions } from '@fastify/helmet';

/**
 * The web app may load from and connect to its own origin only. It also runs over plain HTTP, so
 * there is no `upgrade-insecure-requests`, and HSTS is left to the proxy that terminates TLS.
 */
export const HELMET_OPTIONS: FastifyHelmetOptions = {
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // SQLite runs as WebAssembly in a worker.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      workerSrc: ["'self'"],
      // react-native-web and the printable report use inline styles.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // Photos are displayed from, and read through, blob: and data: URLs.
      imgSrc: ["'self'", 'blob:', 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
};

/** The API has no accounts and no cookies, so any origin may call it. */
export const CORS_OPTIONS: FastifyCorsOptions = {
  origin: '*',
  methods: ['GET', 'POST'],
  exposedHeaders: ['Retry-After'],
  maxAge: 7200,
  strictPreflight: false,
};
