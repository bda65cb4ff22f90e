import { COURSE, OTHER_COURSE } from '../../test/fixtures/learning';
import { pickFile } from '../support/files';
import { buildFile, pressControl, pressLastButton, waitForAlert } from './steps';

async function attachPdf(page, t) {
  const file = buildFile('reply.pdf', '%PDF-1.7', 'application/pdf');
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

/**
 * Each row is a route's name, a link to it, and steps that lead to further views.
 * The view after the link and after each step is audited.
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
  ['ArticleList', 'topic/decisions'],
  ['Article', 'article/first-appeal'],
  ['Article', 'article/reply-deadline'],
  ['JurisdictionList', 'rules'],
  ['Jurisdiction', 'rules/MH'],
  ['Search', 'search', searchGuide],
  ['DeadlineCalculator', 'calculator', enterDate],
  ['CalculatedCase', 'calculator/case?stage=request&received=2026-06-20'],

  ['DraftWizard', 'draft/step1', 'drafting:reuse.open'],
  ['DraftWizard', 'draft/step2', 'drafting:template.browse', pressLastButton, pressLastButton],
  ['DraftWizard', 'draft/step2', pressControl('wizard:questions.remove', { number: 1 })],
  ['DraftWizard', 'draft/step3'],
  ['DraftWizard', 'draft/step4', 'drafting:portal.fits'],
  ['CaseFilter', 'case-filter'],
  ['Agenda', 'agenda'],
  ['CaseEditor', 'case-editor', pressLastButton],
  ['CaseDetail', 'case/overdue', 'cases:detail.menu', 'cases:delete.action'],
  ['CaseDetail', 'case/waiting', 'deadlines:editor.open'],
  ['CaseDetail', 'case/commission?tab=letters'],
  ['CaseDetail', 'case/replied?tab=notes', 'cases:notes.delete'],
  ['CaseDetail', 'case/appealed?tab=reminders'],
  ['CaseDetail', 'case/closed', 'cases:reopen.action'],
  ['CaseDetail', 'case/incoming'],
  ['CaseDetail', 'case/deleted'],
  ['EventEditor', 'case/overdue/event'],
  ['EventEditor', 'case/overdue/event?type=replied'],
  ['EventEditor', 'case/replied/event?eventId=event-1', 'events:remove.open'],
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
    'attachments:delete.action',
    ['common:action.cancel', 'attachments:editor.header'],
  ],

  ['AppealStart', 'appeals'],
  [
    'FirstAppeal',
    'first-appeal/replied',
    'appeals:outcomes.unmarked',
    pressControl('appeals:outcomes.refused.label', { role: 'radio' }),
  ],
  ['SecondAppeal', 'second-appeal/appealed'],
  ['Complaint', 'complaint/overdue'],
  ['NonCompliance', 'non-compliance/ordered'],
  ['FeeCheck', 'fee-check/feeDue'],
  ['Letter', 'letters/overdue/firstAppeal'],
  ['Letter', 'letters/appealed/secondAppeal', 'letters:export.sharePdf'],
  ['LetterEditor', 'letters/overdue/firstAppeal/edit'],
  ['OfficerLetter', 'officer-letter/incoming/reply'],
  ['OfficerLetter', 'officer-letter/incoming/refusal', 'officer:decision.exemption'],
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
  // Last, because its toast would cover the controls of the next view.
  ['Bookmarks', 'bookmarks', [pressLastButton, waitForAlert('common:action.undo')]],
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
