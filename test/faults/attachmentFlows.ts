import { getPendingResultAsync } from 'expo-image-picker';

import { createPickerResult } from '../fakes/fakeImagePicker';
import { enterText, press } from '../support/renderApp';
import { CASE_WITH_ATTACHMENT, isCaseDetailShown, openCase } from './caseFlowSetup';
import { isControlShown } from './faultHarness';

const TAKE_PHOTO_STEPS = {
  enterValues: () => press('Attach a photo or PDF'),
  commitControl: [/Take a photo/],
};

const isPhotoShown = () => isControlShown(/Photo · 1\sKB/);

export const ATTACHMENT_FLOWS = {
  'attach a photo': {
    ...openCase(),
    ...TAKE_PHOTO_STEPS,
    isDelayedOnIos: true,
    isConfirmed: isPhotoShown,
  },
  'attach a PDF': {
    ...openCase(),
    async enterValues({ services }) {
      services.fileExchange.queuePickedFile('Reply.pdf', Buffer.from('%PDF-1.7 reply'));
      await press('Attach a photo or PDF');
    },
    commitControl: [/Choose a PDF/],
    isConfirmed: () => isControlShown(/Reply\.pdf/),
  },
  'recover a photo after a kill': {
    path: 'cases',
    storedData: {
      ...openCase().storedData,
      records: {
        attachmentPhotoTarget: { schemaVersion: 1, caseId: 'road-repair' },
        photoPickerOpen: 'true',
      },
    },
    // Android returns the pending result once, so after a second fault the user takes a new photo.
    prepare: () => getPendingResultAsync.mockResolvedValueOnce(createPickerResult()),
    commitControl: [/Ward 12 road repair/],
    stepsAfterFailure: TAKE_PHOTO_STEPS,
    stepsAfterKill: { ...TAKE_PHOTO_STEPS, openForm: () => press(/Ward 12 road repair/) },
    isConfirmed: isPhotoShown,
  },
  'edit attachment details': {
    ...CASE_WITH_ATTACHMENT,
    async openForm() {
      await press(/Photo · 1\sKB/);
      await press('Edit attachment');
    },
    enterValues: () => enterText('Name', 'Postal receipt '),
    commitControl: ['Save'],
    isConfirmed: () => isControlShown('Delete attachment'),
  },
  'delete an attachment': {
    ...CASE_WITH_ATTACHMENT,
    async enterValues() {
      if (!isControlShown('Delete attachment')) await press(/Photo · 1\sKB/);
      await press('Delete attachment');
    },
    commitControl: ['Delete'],
    isConfirmed: isCaseDetailShown,
  },
};
