import { createLocalDatabase } from '@bunchline/mobile/lib/database/localDatabase.ts';
import { createInMemorySqlite } from '#test/fakes/device/sqlite.ts';

const CREATE_TABLE = "create table notes (text text); insert into notes values ('stored')";
const ADD_COLUMN = 'alter table notes add column rank integer default 1';

let sqlite;
beforeEach(() => {
  sqlite = createInMemorySqlite();
});

const openDatabase = (...migrations) => createLocalDatabase(sqlite, 'notes.db', migrations);
const listNotes = (database) => database.selectRows('select * from notes');

test('a later version applies only the new migrations', async () => {
  await listNotes(openDatabase(CREATE_TABLE));

  expect(await listNotes(openDatabase(CREATE_TABLE, ADD_COLUMN))).toEqual([
    { text: 'stored', rank: 1 },
  ]);
});

test('a failed migration changes neither the data nor the version', async () => {
  await expect(listNotes(openDatabase(CREATE_TABLE, 'delete from notes; invalid'))).rejects.toThrow(
    'syntax error',
  );

  expect(await listNotes(openDatabase(CREATE_TABLE, ADD_COLUMN))).toEqual([
    { text: 'stored', rank: 1 },
  ]);
});

test('a rollback does not undo a concurrent write', async () => {
  const database = openDatabase(CREATE_TABLE);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.executeStatement('delete from notes');
      throw new Error('Abort');
    }),
    database.executeStatement("insert into notes values ('concurrent')"),
  ]);

  expect(await listNotes(database)).toEqual([{ text: 'stored' }, { text: 'concurrent' }]);
});
