import { apiStub } from '../../jest/apiStub';
import { buildUser } from '../../jest/builders';
import { createFakeServices } from '../../jest/fakeServices';
import { startSession } from '../stores/session';
import { createImportQueue } from './importQueue';
import { sendPendingImport } from './sendPendingImport';

const UPLOAD_PATH = '/routes';
const ANALYSE_PATH = '/routes/route-1/analyse';

let services;
let queue;

beforeEach(async () => {
  services = createFakeServices();
  queue = createImportQueue(services, 'user-1');
  startSession({ token: 'token-1', user: buildUser() });
  const file = services.files.addLocalFile('ride.gpx', '<gpx/>');
  await queue.addImport({ file, bikeType: 'road', idempotencyKey: 'key-1' });
  await services.files.remove(file.path);
  apiStub.onPost(UPLOAD_PATH).reply(201, { id: 'route-1' });
  apiStub.onPost(ANALYSE_PATH).reply(202, {});
});

async function sendFirstImport() {
  const [pendingImport] = await queue.listImports();
  return sendPendingImport(services.files, queue, pendingImport);
}

function listRequests() {
  return apiStub.history.post.map(({ url, headers }) => `${url} ${headers['Idempotency-Key']}`);
}

test('uploads and analyses with the key of the import', async () => {
  await sendFirstImport();

  expect(listRequests()).toEqual(['/routes key-1', '/routes/route-1/analyse key-1']);
});

test('leaves no file after sending', async () => {
  await sendFirstImport();

  expect(await services.files.list('documents/pending-imports/user-1')).toEqual([]);
});

test('does not upload again when only the analysis request failed', async () => {
  apiStub.onPost(ANALYSE_PATH).networkError();
  await expect(sendFirstImport()).rejects.toThrow('server is unreachable');
  apiStub.onPost(ANALYSE_PATH).reply(202, {});
  apiStub.resetHistory();

  await sendFirstImport();

  expect(listRequests()).toEqual(['/routes/route-1/analyse key-1']);
});

test.each([401, 429, 500, 503])('keeps the import waiting after a %i', async status => {
  apiStub.onPost(UPLOAD_PATH).reply(status, { code: 'failure', message: 'Not now' });

  await expect(sendFirstImport()).rejects.toThrow('Not now');

  expect((await queue.listImports()).map(({ rejection }) => rejection)).toEqual([undefined]);
});

test('records why the server rejected the file', async () => {
  apiStub.onPost(UPLOAD_PATH).reply(422, { code: 'bad_file', message: 'File not recognised' });

  await sendFirstImport();

  expect(await queue.listImports()).toMatchObject([
    { rejection: { message: 'File not recognised' } },
  ]);
});

test('leaves the queue when the quota refuses the analysis', async () => {
  apiStub.onPost(ANALYSE_PATH).reply(402, { code: 'quota_exceeded', message: 'None left' });

  await sendFirstImport();

  expect(await queue.listImports()).toEqual([]);
});

test('sends nothing under another account', async () => {
  startSession({ token: 'token-2', user: buildUser({ id: 'user-2' }) });

  await sendFirstImport();

  expect(listRequests()).toEqual([]);
});

test('does not analyse an import that was discarded during its upload', async () => {
  const [pendingImport] = await queue.listImports();
  apiStub.onPost(UPLOAD_PATH).reply(async () => {
    await queue.removeImport(pendingImport);
    return [201, { id: 'route-1' }];
  });

  await sendFirstImport();

  expect(listRequests()).toEqual(['/routes key-1']);
});

test('rejects an import whose file is missing', async () => {
  await services.files.remove('documents/pending-imports/user-1/key-1.gpx');

  await sendFirstImport();

  expect(await queue.listImports()).toMatchObject([{ rejection: { code: 'file_missing' } }]);
});

test('a damaged record leaves the other imports readable', async () => {
  await services.files.writeText('documents/pending-imports/user-1/key-0.json', '{');

  const actual = (await queue.listImports()).filter(({ rejection }) => !rejection);
  expect(actual).toMatchObject([{ idempotencyKey: 'key-1' }]);
});
