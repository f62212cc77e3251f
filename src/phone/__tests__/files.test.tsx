import { periodAround } from '@/domain/period';
import { shareBackup } from '@/flows/shareBackup';
import { shareCsv } from '@/flows/shareCsv';
import { chooseFile } from '@/state/importing/chooseFile';
import { hideToast, toastStore } from '@/state/toastStore';
import { aCategory, aRecord } from '@test/rows';
import { testDevice } from '@test/testDevice';

// Both libraries run as they are, on the in-memory disk that expo-file-system ships for tests.
const core = jest.requireMock('expo-modules-core');
const fromPreset = core.requireNativeModule;
const natives = { ExpoSharing: { shareAsync: async () => {} } };
core.requireNativeModule = (name) => (natives[name] ??= fromPreset(name));
const { Directory, File, Paths } = jest.requireActual('expo-file-system');
const { files } = jest.requireActual('../files');
const { FileSystem: fileSystem, ExpoSharing: sharing } = natives;

const practice = aCategory('Übung 勉強', 1);
const rows = [practice, aRecord(practice, '08:00', '09:00')];
const period = (unit) => periodAround('2027-01-07', unit, 'monday');
const phone = async () => (await testDevice({ rows, services: { files } })).app;
const sheet = () => jest.spyOn(sharing, 'shareAsync');

beforeEach(hideToast);
afterEach(() => jest.restoreAllMocks());

test('the share sheet gets a CSV file in the cache, with its mark and its type', async () => {
  const opened = sheet();
  await shareCsv(await phone(), period('day'));
  const [uri, { mimeType }] = opened.mock.lastCall;
  expect(uri).toMatch(new RegExp(`^${Paths.cache.uri}.*/sweephand-2027-01-07\\.csv$`));
  expect(mimeType).toBe('text/csv');
  expect(Buffer.from(await new File(uri).bytes()).toString()).toMatch(
    /^\uFEFF"category",.*\r\n"Übung 勉強",/,
  );
});

test('files do not pile up, and an export leaves a backup that may still be uploading', async () => {
  const [app, opened] = [await phone(), sheet()];
  await shareBackup(app);
  for (const unit of ['day', 'week', 'week']) await shareCsv(app, period(unit));
  const [backup, day, week] = opened.mock.calls.map(([uri]) => new File(uri));
  expect([backup.exists, day.exists]).toEqual([true, false]);
  expect((await week.text()).split('\r\n')).toHaveLength(2);
});

test('a full disk is named, and does not count as a backup', async () => {
  const [app, opened] = [await phone(), sheet()];
  jest.spyOn(Directory.prototype, 'create').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await shareBackup(app);
  expect(opened).not.toHaveBeenCalled();
  expect(toastStore.getState().message.text).toBe('The file couldn’t be made. Free some storage.');
  expect(app.hints.getState().lastBackupAt).toBeUndefined();
});

describe('the picker', () => {
  const picker = () => jest.spyOn(fileSystem, 'pickFileAsync');
  const picked = new File(Paths.cache, 'report.csv');

  test('offers every type, and gives the bytes as they are', async () => {
    picked.write(Uint8Array.of(0xff, 0xfe, 65));
    const opened = picker().mockResolvedValue({ uri: picked.uri });
    expect([...(await chooseFile(await phone())).value]).toEqual([0xff, 0xfe, 65]);
    expect(opened.mock.lastCall[0]).toMatchObject({ mimeTypes: ['*/*'] });
  });

  test('says nothing when it is closed, which the system reports as an error', async () => {
    picker().mockRejectedValue(new Error('File picking was cancelled by the user'));
    expect(await chooseFile(await phone())).toBeNull();
  });

  test('may give a file that cannot be read', async () => {
    picker().mockResolvedValue({ uri: `${Paths.cache.uri}gone.csv` });
    expect(await chooseFile(await phone())).toEqual({ ok: false, problem: 'unreadable' });
  });
});
