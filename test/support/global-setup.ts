import { exportBuild } from './app-builds';
import { writeCameraFeed } from './chromium';

/** Exports the app once for all journeys. `REUSE_BUILDS=1` keeps the exports of the last run. */
export default async function prepareJourneys(): Promise<void> {
  if (!process.env.REUSE_BUILDS) {
    exportBuild('production', 'all');
    exportBuild('dev', 'web');
  }
  await writeCameraFeed();
}
