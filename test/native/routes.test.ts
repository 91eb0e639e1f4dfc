import { fireEvent, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { createCollection } from '@/data/collections/collection-repository';

import { buildComic } from '../support/library-builder';
import { launchApp, openRoute, ROUTES_DIRECTORY } from './support/app-driver';

const ROUTES = [
  { file: '(tabs)/index', url: '/', heading: 'Library' },
  { file: '(tabs)/collections', url: '/collections', heading: 'Collections' },
  { file: '+not-found', url: '/unknown', heading: 'Page not found' },
  { file: 'collection/[id]/add', url: '/collection/:collection/add', heading: 'Add to Attic box' },
  { file: 'collection/[id]/index', url: '/collection/:collection', heading: 'Attic box' },
  { file: 'comic/[id]/chat', url: '/comic/:comic/chat', heading: 'Ask the expert' },
  { file: 'comic/[id]/edit', url: '/comic/:comic/edit', heading: 'Edit fields' },
  { file: 'comic/[id]/index', url: '/comic/:comic', heading: 'Harbor Patrol #12' },
  { file: 'comic/[id]/photo', url: '/comic/:comic/photo', heading: 'Photo' },
  { file: 'onboarding', url: '/onboarding', heading: /^One photo/ },
  { file: 'paywall', url: '/paywall', heading: 'Price the whole box' },
  { file: 'scan', url: '/scan', heading: 'Scan' },
  { file: 'settings', url: '/settings', heading: 'Settings' },
  { file: 'stats', url: '/stats', heading: 'Value by era' },
];

test.each(ROUTES)('renders $file', async ({ file, url, heading }) => {
  const comic = buildComic();
  await launchApp({ comics: [comic], settings: { disclaimerAccepted: file !== 'onboarding' } });
  const collectionId = await createCollection('Attic box');

  await openRoute(url.replace(':comic', comic.id).replace(':collection', collectionId));

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('the route table lists every route file', () => {
  const routeFiles = getMockContext(ROUTES_DIRECTORY)
    .keys()
    .filter((file) => !file.endsWith('_layout.tsx'));

  expect(ROUTES.map(({ file }) => `./${file}.tsx`).sort()).toEqual(routeFiles.sort());
});

test('the native list renders a card for a comic', async () => {
  await launchApp({ comics: [buildComic()] });

  // LegendList renders no item until its scroll view has a size.
  fireEvent(screen.UNSAFE_getAllByType(ScrollView)[0], 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
  });

  expect(await screen.findByRole('button', { name: /^Harbor Patrol #12/ })).toBeOnTheScreen();
});
