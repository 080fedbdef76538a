import { summaryOf } from '../../tests/support/devices';
import { favourites, settle, twoPhones } from '../../tests/support/syncRig';

const scores = (amount) => Array.from({ length: amount }, (_, at) => summaryOf(`s${at}`));

function collect({ library }, name, pieces) {
  const id = library.createCollection(name);
  for (const score of pieces) library.setInCollection(id, score, true);
  return id;
}

test("deleting a collection frees its items' room too, and loses none of them", async () => {
  const [one, other, account] = await twoPhones();
  const large = collect(one, 'Large', scores(3));
  collect(one, 'Kept', scores(2));
  await settle(one, other);
  await account.leaveRoom(0);
  for (const score of scores(5)) one.library.setFavourite(score, true);
  await one.sync();

  one.do((library) => library.remove('collection', large));
  await one.sync();
  await one.sync();
  expect([one.library.waiting(), (await account.rows('library_records')).length]).toEqual([1, 11]);

  other.do((library) => library.renameCollection(large, 'Back'));
  one.do((library) => scores(5).forEach((score) => library.setFavourite(score, false)));
  await settle(one, other);
  const sizes = Object.fromEntries(one.library.collections().map(({ name, items }) => [name, items.length]));
  expect([favourites(other), sizes]).toEqual([[], { Kept: 2, Back: 3 }]);
});
