import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { databaseFiles } from './database-files';

jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(), open: jest.fn() }));

const KEY = new Uint8Array(32).fill(0xab);
const database = { execute: jest.fn(), delete: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isSQLCipher).mockReturnValue(true);
  jest.mocked(open).mockReturnValue(database);
});

test('a build without SQLCipher creates no database', async () => {
  jest.mocked(isSQLCipher).mockReturnValue(false);
  await expect(databaseFiles.openDatabase('account', KEY)).rejects.toThrow('sqlcipher');
  expect(open).not.toHaveBeenCalled();
});

test("the key is passed in SQLCipher's raw notation", async () => {
  await databaseFiles.openDatabase('account', KEY);
  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({ encryptionKey: `x'${'ab'.repeat(32)}'` }),
  );
});

test('a BLOB column comes back as a Uint8Array, and other columns unchanged', async () => {
  const row = { state: Uint8Array.of(1, 2).buffer, body: 'hi', count: 0, nickname: null };
  database.execute.mockResolvedValue({ rows: [row] });
  const connection = await databaseFiles.openDatabase('account', KEY);
  expect(await connection.execute('SELECT 1')).toEqual([{ ...row, state: Uint8Array.of(1, 2) }]);
});

test('a database is deleted from the location where it was opened', async () => {
  await databaseFiles.openDatabase('account', KEY);
  await databaseFiles.deleteDatabase('account');
  const [[opened], [deleted]] = jest.mocked(open).mock.calls;
  expect(deleted).toEqual({ name: opened.name, location: opened.location });
  expect(database.delete).toHaveBeenCalled();
});
