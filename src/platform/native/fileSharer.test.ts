import Share from 'react-native-share';

import { nativeFileSharer } from './fileSharer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  uri: 'file:///cache/exports/ebba.pdf',
  fileName: 'ebba.pdf',
  mimeType: 'application/pdf',
};

async function dismissShareSheet({ failOnCancel = true }) {
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return { success: false, dismissedAction: true };
}

test('attaches the file with its media type and a subject', async () => {
  await nativeFileSharer.shareFile(FILE, 'My report');

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: FILE.uri, type: 'application/pdf', subject: 'My report' }),
  );
});

test('resolves when the user dismisses the share sheet', async () => {
  Share.open.mockImplementationOnce(dismissShareSheet);

  await expect(nativeFileSharer.shareFile(FILE, 'My report')).resolves.toBeUndefined();
});

test('rejects when the share sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(nativeFileSharer.shareFile(FILE, 'My report')).rejects.toThrow('not_available');
});
