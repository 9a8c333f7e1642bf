import { Video } from 'react-native-compressor';
import { fakeServer, fakeUploads, fileOnDisk } from '@/testing';
import { setSession } from './session';
import { FileUpload } from './upload';

const MB = 1024 * 1024;

async function videoUpload(size: number) {
  jest.useFakeTimers();
  await setSession({ token: 'test-token', accountId: 'someone' });
  const { calls } = fakeServer({ finishUpload: ({ body }) => ({ id: body.uploadId }) });
  const video = {
    uri: fileOnDisk('reel.mp4', size),
    name: 'reel.mp4',
    kind: 'video',
    mimeType: 'video/mp4',
    size,
  } as const;
  const upload = new FileUpload(video, 'draft', () => undefined);
  const send = async () => {
    const outcome = upload.send().catch((error) => error);
    await jest.advanceTimersByTimeAsync(10_000);
    return outcome;
  };
  return { tus: fakeUploads(), calls, send };
}

test('a video is compressed, then sent with the session’s token', async () => {
  const { tus, send } = await videoUpload(MB);
  jest.mocked(Video.compress).mockResolvedValueOnce(fileOnDisk('small.mp4', 50_000));
  const media = await send();

  expect(tus.receivedBytes).toBe(50_000);
  expect([...tus.uploads]).toMatchObject([
    [expect.stringContaining(media.id), { headers: { authorization: 'Bearer test-token' } }],
  ]);
});

test('the original is sent when the compressor returns a nearly empty file', async () => {
  const { tus, send } = await videoUpload(MB);
  jest.mocked(Video.compress).mockResolvedValueOnce(fileOnDisk('broken.mp4', 32));
  await send();

  expect(tus.receivedBytes).toBe(MB);
});

test('a retry resumes where the network dropped, and no file exists before then', async () => {
  const { tus, calls, send } = await videoUpload(5 * MB);
  tus.failAfterBytes = 2 * MB;
  expect(await send()).toBeInstanceOf(Error);
  expect(calls('finishUpload')).toEqual([]);

  tus.failAfterBytes = Infinity;
  await send();
  expect(tus.receivedBytes).toBe(5 * MB);
  expect(calls('finishUpload')).toHaveLength(1);
});
