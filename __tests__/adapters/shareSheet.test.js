import { NativeModules, Platform } from 'react-native';
import { createFakeShareSheet } from '../../dev/adapters/fakeShareSheet';
import { createShareSheet } from '../../src/adapters/diagnostics/shareSheet';

const ITEM = { title: 'Diagnostics', text: 'First line\nSecond line' };

// The fake stands behind each platform's native module, so React Native's own Share runs.
let systemSheet;

NativeModules.ShareModule = {
  async share({ title, message }) {
    await systemSheet.shareText({ title, text: message });
    return { action: 'sharedAction' };
  },
};
NativeModules.ActionSheetManager = {
  showShareActionSheetWithOptions({ subject, message }, handleFailure, handleCompletion) {
    systemSheet
      .shareText({ title: subject, text: message })
      .then(() => handleCompletion(false), handleFailure);
  },
};

beforeEach(() => {
  systemSheet = createFakeShareSheet();
});

describe.each([
  ['real', createShareSheet],
  ['fake', () => systemSheet],
])(`the %s shareSheet on ${Platform.OS}`, (_, createAdapter) => {
  test('passes the title and the text to the system', async () => {
    await expect(createAdapter().shareText(ITEM)).resolves.toBeUndefined();
    expect(systemSheet.controls.getSharedItems()).toEqual([ITEM]);
  });

  test('rejects when the sheet cannot open', async () => {
    systemSheet.controls.setFailing(true);
    await expect(createAdapter().shareText(ITEM)).rejects.toThrow('Failed to open share dialog');
  });
});
