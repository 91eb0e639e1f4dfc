import { applyEdits, describeOmissions, GRADE_STEPS } from '@spinetick/core';
import {
  buildComic,
  buildPendingComic,
  buildUnconfirmedComic,
} from '@test-support/library-builder';
import { launchApp } from '@test-support/test-device';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const amountArbitrary = fc.nat(10_000_000).map((cents) => cents / 100);

const operationArbitrary = fc.record({
  kind: fc.constantFrom('add', 'add', 'addUnfinished', 'edit', 'join', 'leave', 'delete'),
  comicIndex: fc.nat(),
  fields: fc.record({
    grade: fc.constantFrom(...GRADE_STEPS),
    valueLow: amountArbitrary,
    valueHigh: amountArbitrary,
  }),
  currency: fc.constantFrom('USD', 'USD', 'GBP'),
  status: fc.constantFrom('pending', 'failed'),
});

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function recountStats(comics) {
  const doneComics = comics.filter(({ status }) => status === 'done');
  const dollarComics = doneComics.filter(({ currency }) => currency === 'USD');
  const lowCents = sumValues(dollarComics.map(({ valueLow }) => Math.round(valueLow * 100)));
  const highCents = sumValues(dollarComics.map(({ valueHigh }) => Math.round(valueHigh * 100)));
  const gradeSum = sumValues(doneComics.map(({ grade }) => grade));
  return {
    comicCount: comics.length,
    failedCount: comics.filter(({ status }) => status === 'failed').length,
    excludedCount: doneComics.length - dollarComics.length,
    total: { low: lowCents / 100, high: highCents / 100 },
    totalMidpoint: Math.round((lowCents + highCents) / 2) / 100,
    averageGrade: doneComics.length > 0 ? expect.closeTo(gradeSum / doneComics.length, 8) : null,
  };
}

/** Applies `operation` to the app, and to `expected`: the same library as plain objects. */
async function applyOperation(
  app,
  collectionId,
  expected,
  { kind, comicIndex, fields, currency, status },
) {
  if (kind.startsWith('add')) {
    const comic =
      kind === 'add' ? buildComic({ ...fields, currency }) : { ...buildPendingComic(), status };
    await app.writeDatabase([], (sql) => app.upsertComics(sql, [comic]));
    expected.push({ ...comic, isMember: false });
    return;
  }

  const comic = expected[comicIndex % expected.length];
  if (!comic) return;
  if (kind === 'edit') {
    await app.updateDoneComic(comic.id, (storedComic) => applyEdits(storedComic, fields));
    if (comic.status === 'done') Object.assign(comic, applyEdits(comic, fields));
  } else if (kind === 'delete') {
    await app.deleteComics([comic.id]);
    expected.splice(expected.indexOf(comic), 1);
  } else {
    comic.isMember = kind === 'join';
    await (comic.isMember ? app.addToCollection : app.removeFromCollection)(collectionId, [
      comic.id,
    ]);
  }
}

test('stats equal a recount after any adds, edits, moves and deletes', async () => {
  const app = await launchApp({ isOnline: false });
  await fc.assert(
    fc.asyncProperty(fc.array(operationArbitrary, { size: 'medium' }), async (operations) => {
      await app.deleteAllData();
      const collectionId = await app.createCollection('Lot');
      const expected = [];
      for (const operation of operations)
        await applyOperation(app, collectionId, expected, operation);

      const members = expected.filter(({ isMember }) => isMember);
      expect(await app.runQuery(app.queryStats({}, 'USD'))).toMatchObject(recountStats(expected));
      expect(await app.runQuery(app.queryStats({ collectionId }, 'USD'))).toMatchObject(
        recountStats(members),
      );
    }),
  );
});

test('stats say what the totals leave out', async () => {
  const app = await launchApp({ isOnline: false });
  await app.seedLibrary({
    comics: [
      buildPendingComic(),
      { ...buildPendingComic(), status: 'failed' },
      buildComic({ currency: 'GBP' }),
      buildComic({ currency: 'JPY' }),
      buildUnconfirmedComic(),
    ],
  });

  expect(describeOmissions(await app.runQuery(app.queryStats({}, 'USD')))).toEqual([
    'Not in the total: 1 pending, 1 failed',
    'Other currencies excluded (2): £100 – £300; ¥100 – ¥300',
    '1 unconfirmed book would add $3,991 if original',
  ]);
});
