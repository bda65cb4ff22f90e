import { COURSE, OTHER_COURSE } from '../../test/fixtures/learning';
import { pickFile } from '../support/files';

async function attachPdf(page, t) {
  const file = { name: 'reply.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };
  await pickFile(page, t('attachments:source.pdf'), file);
  await page.getByText(file.name).click();
}

async function searchGuide(page) {
  const suggestionsHeading = await page.getByRole('heading').last().elementHandle();
  await page.getByRole('searchbox').fill('appeal');
  await suggestionsHeading.waitForElementState('hidden');
}

function enterDate(page) {
  return page.locator('input[type=date]').first().fill('2026-06-20');
}

/** The last button is the main action of a screen with a footer, or the last row of a sheet. */
function pressLastButton(page) {
  return page.getByRole('button').last().click();
}

/**
 * Each row is a route's name, a link to it, and steps that lead to further views. A step is the
 * translation key of a button, or a function. The view after the link and after each step is audited.
 */
export const VIEWS = [
  ['Home', ''],
  ['Topics', 'topics'],
  ['Cases', 'cases', 'cases:new.title'],
  ['Cases', 'cases', 'desk:menu', 'desk:selection.start'],
  ['Learn', 'learn'],
  ['More', 'more'],
  ['Settings', 'settings', 'settings:data.delete'],
  ['Settings', 'settings', 'settings:role.label'],
  ['Disclaimer', 'disclaimer'],
  ['About', 'about'],
  ['SignIn', 'sign-in', pressLastButton],
  ['OfflinePacks', 'packs'],
  ['Backup', 'backup', pressLastButton],
  ['Restore', 'restore'],

  ['ArticleList', 'topic/appeals'],
  ['Article', 'article/first-appeal'],
  ['Article', 'article/reply-deadline'],
  ['JurisdictionList', 'rules'],
  ['Jurisdiction', 'rules/MH'],
  ['Search', 'search', searchGuide],
  ['Bookmarks', 'bookmarks'],
  ['DeadlineCalculator', 'calculator', enterDate],
  ['CalculatedCase', 'calculator/case?stage=request&received=2026-06-20'],

  ['DraftWizard', 'draft/step1', 'drafting:reuse.open'],
  ['DraftWizard', 'draft/step2', 'drafting:template.browse', pressLastButton, pressLastButton],
  ['DraftWizard', 'draft/step3'],
  ['DraftWizard', 'draft/step4'],
  ['CaseFilter', 'case-filter'],
  ['Agenda', 'agenda'],
  ['CaseEditor', 'case-editor', pressLastButton],
  ['CaseDetail', 'case/overdue', 'cases:detail.menu', 'cases:delete.action'],
  ['CaseDetail', 'case/waiting', 'deadlines:editor.open'],
  ['CaseDetail', 'case/commission?tab=letters'],
  ['CaseDetail', 'case/replied?tab=notes'],
  ['CaseDetail', 'case/appealed?tab=reminders'],
  ['CaseDetail', 'case/incoming'],
  ['CaseDetail', 'case/deleted'],
  ['EventEditor', 'case/overdue/event'],
  ['EventEditor', 'case/overdue/event?type=replied'],
  ['NoteEditor', 'case/overdue/note/note-0'],
  ['SplitRequest', 'case/overdue/split'],
  ['RequestParts', 'parts/transferred'],
  ['CaseFile', 'case/commission/file'],
  ['Reminders', 'reminders'],
  ['ReminderEditor', 'case/waiting/reminder'],
  // An attachment is encrypted with a key of the device, so it is added through the app.
  [
    ['Attachment', 'AttachmentEditor'],
    'case/closed',
    'attachments:add',
    attachPdf,
    'attachments:editor.header',
  ],

  ['AppealStart', 'appeals'],
  ['FirstAppeal', 'first-appeal/replied', 'appeals:outcomes.unmarked'],
  ['SecondAppeal', 'second-appeal/appealed'],
  ['Complaint', 'complaint/overdue'],
  ['NonCompliance', 'non-compliance/ordered'],
  ['FeeCheck', 'fee-check/feeDue'],
  ['Letter', 'letters/overdue/firstAppeal'],
  ['LetterEditor', 'letters/overdue/firstAppeal/edit'],
  ['OfficerLetter', 'officer-letter/incoming/reply'],
  ['OfficerLetter', 'officer-letter/incoming/feeNotice'],
  ['LetterDispatch', 'officer-letter/incoming/transfer/dispatch'],
  ['Register', 'register'],
  ['RegisterImport', 'register/import'],
  ['Section25', 'register/section-25'],

  ['Course', `course/${OTHER_COURSE.id}`],
  ['Lesson', `course/${COURSE.id}/lesson/${COURSE.lessons[0].id}`],
  ['Assessment', `course/${OTHER_COURSE.id}/assessment`, pressLastButton],
  ['AssessmentResult', `course/${COURSE.id}/result`],
  ['Certificate', `course/${COURSE.id}/certificate`],
  ['Certificates', 'certificates'],
  ['CertificateCheck', 'certificates/check'],
  ['Book', 'book/rti-act'],
  ['BookPage', 'book/rti-act/section-6', 'learning:book.textSize'],

  ['AiTools', 'ai', 'ai:tool.photo.name'],
  ['AiTool', 'ai/translate', 'ai:consent.allow', pressLastButton],
  ['AiTool', 'ai/voice', 'ai:consent.allow'],
  ['AiTool', 'ai/photo', 'ai:consent.allow'],
];

/** The views of a fresh install, after onboarding. */
export const EMPTY_VIEWS = [
  ['Home', ''],
  ['Cases', 'cases'],
  ['Agenda', 'agenda'],
  ['Reminders', 'reminders'],
  ['AppealStart', 'appeals'],
  ['Register', 'register'],
  ['Bookmarks', 'bookmarks'],
  ['Certificates', 'certificates'],
  ['DraftWizard', 'draft', pressLastButton],
];

/** The views whose last text field is followed by the main action. */
export const FORM_VIEWS = [
  ['SignIn', 'sign-in'],
  ['Backup', 'backup'],
  ['DraftWizard', 'draft/step1'],
  ['DraftWizard', 'draft/step2'],
  ['DraftWizard', 'draft/step3'],
  ['CaseEditor', 'case-editor'],
  ['EventEditor', 'case/overdue/event?type=replied'],
  ['ReminderEditor', 'case/waiting/reminder'],
  ['FirstAppeal', 'first-appeal/replied'],
  ['OfficerLetter', 'officer-letter/incoming/feeNotice'],
  ['CertificateCheck', 'certificates/check'],
];
