import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { type OpenedFile } from '@/services/files/Files';
import { nativeFiles } from '@/services/files/nativeFiles';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///Caches' } }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const handle = { writeBytes: jest.fn(), close: jest.fn() };
const deleteFile = jest.fn();

function createMockFile(...pathSegments) {
  const uri = pathSegments.join('/');
  const [directoryName, name] = decodeURI(uri).split('/').slice(-2);
  return {
    uri,
    name,
    size: 2,
    parentDirectory: { name: directoryName },
    create: jest.fn(),
    open: () => handle,
    text: async () => '{}',
    delete: deleteFile,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.requireMock('expo-file-system').File.mockImplementation(createMockFile);
});

describe('shareFile', () => {
  it.each([
    ['plan', 'file:///Caches/10K.pacenote', 'app.pacenote.plan'],
    ['gpx', 'file:///Caches/10K.gpx', 'com.topografix.gpx'],
  ] as const)('shares a %s file with its extension and type', async (type, uri, UTI) => {
    await nativeFiles.shareFile({ name: '10K', type, chunks: [] });
    expect(shareAsync).toHaveBeenCalledWith(uri, { UTI });
  });

  it('writes each chunk separately as UTF-8', async () => {
    await nativeFiles.shareFile({ name: 'Run', type: 'gpx', chunks: ['a', 'é'] });
    const writtenBytes = handle.writeBytes.mock.calls.map(([bytes]) => [...bytes]);
    expect(writtenBytes).toEqual([[0x61], [0xc3, 0xa9]]);
  });

  it('keeps a name with path separators in the cache directory', async () => {
    await nativeFiles.shareFile({ name: '../7:30', type: 'gpx', chunks: [] });
    expect(shareAsync).toHaveBeenCalledWith('file:///Caches/..-7-30.gpx', expect.anything());
  });

  it('removes the file and shares nothing when a write fails', async () => {
    handle.writeBytes.mockImplementation(() => {
      throw new Error('No space left');
    });
    const sharing = nativeFiles.shareFile({ name: 'Run', type: 'gpx', chunks: ['a'] });
    await expect(sharing).rejects.toThrow('No space left');
    expect(handle.close).toHaveBeenCalled();
    expect(deleteFile).toHaveBeenCalled();
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('does not wait for a share sheet that never closes', async () => {
    jest.mocked(shareAsync).mockReturnValue(new Promise(() => {}));
    const sharing = nativeFiles.shareFile({ name: 'Run', type: 'gpx', chunks: [] });
    await jest.advanceTimersByTimeAsync(1000);
    await expect(sharing).resolves.toBeUndefined();
  });
});

describe('subscribeToOpenedFiles', () => {
  function launchWithUrl(url) {
    jest.mocked(getLinkingURL).mockReturnValue(url);
    const files: OpenedFile[] = [];
    nativeFiles.subscribeToOpenedFiles((file) => files.push(file));
    return files;
  }

  it('reports the file that launched the app, whatever its name', async () => {
    const [file] = launchWithUrl('file:///Documents/Inbox/My%20plan%20(1)');
    expect([file.name, file.sizeBytes, await file.readText()]).toEqual(['My plan (1)', 2, '{}']);
  });

  it('clears the launch URL, so that the file opens once', () => {
    launchWithUrl('file:///Documents/Inbox/10K.pacenote');
    expect(clearInitialURL).toHaveBeenCalled();
  });

  it('reports a file that is opened while the app runs', () => {
    const files = launchWithUrl(null);
    jest.mocked(addEventListener).mock.lastCall[1]({ url: 'file:///Documents/Inbox/10K.pacenote' });
    expect(files).toMatchObject([{ name: '10K.pacenote' }]);
  });

  it('ignores a URL that is not a file', () => {
    expect(launchWithUrl('pacenote://today')).toEqual([]);
  });

  it('deletes the copy in the inbox', async () => {
    await launchWithUrl('file:///Documents/Inbox/10K.pacenote')[0].deleteCopy();
    expect(deleteFile).toHaveBeenCalled();
  });

  it('never deletes a file outside the inbox', async () => {
    await launchWithUrl('file:///Downloads/10K.pacenote')[0].deleteCopy();
    expect(deleteFile).not.toHaveBeenCalled();
  });
});
