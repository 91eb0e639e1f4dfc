import type { Backend, Billing } from '@spinetick/core';

/** What an entry point hands to the app. */
export interface Services {
  backend: Backend;
  /** Null in a build without a store adapter. */
  billing: Billing | null;
}

let registeredServices: Services | undefined;

export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices() was called before registerServices().');
  return registeredServices;
}
