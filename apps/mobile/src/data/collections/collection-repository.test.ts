import { buildComic } from '@test-support/library-builder';
import { launchApp } from '@test-support/test-device';
import { expect, test } from 'vitest';

test.each([
  [' école ', /already have a collection called “École”/],
  ['   ', /Give the collection a name/],
  ['x'.repeat(61), /60 characters/],
])('the name "%s" is refused', async (name, expectedError) => {
  const app = await launchApp();
  await app.createCollection(' École');
  await expect(app.createCollection(name)).rejects.toThrow(expectedError);
});

test('a collection can be renamed to its own name in another case', async () => {
  const app = await launchApp();
  await app.updateCollection(await app.createCollection('keys'), { name: 'Keys' });
  expect(app.selectColumn('SELECT name FROM collections')).toEqual(['Keys']);
});

test('undoing a removal keeps the date on which the comic joined', async () => {
  const app = await launchApp();
  const comic = buildComic();
  await app.seedLibrary({ comics: [comic], collections: { Keys: [comic] } });
  const { memberships } = await app.exportFile();

  await app.saveMemberships(
    await app.removeFromCollection(memberships[0].collectionId, [comic.id]),
  );
  expect((await app.exportFile()).memberships).toEqual(memberships);
});

test('adding a deleted comic does not stop the others from being added', async () => {
  const app = await launchApp();
  const comic = buildComic();
  await app.seedLibrary({ comics: [comic] });
  await app.addToCollection(await app.createCollection('Keys'), [buildComic().id, comic.id]);
  expect(app.selectColumn('SELECT comicId FROM memberships')).toEqual([comic.id]);
});
