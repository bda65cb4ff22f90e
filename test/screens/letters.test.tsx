import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildCase } from '../fixtures/storedData';
import { advanceTime, enterText, press, readStoredRecord, renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function readCase(services) {
  return readStoredRecord(services, 'case:road-repair');
}

describe('a letter', () => {
  function renderRequest(fields) {
    return renderApp({ path: 'letters/road-repair/request', cases: [buildCase(fields)] });
  }

  async function editSalutation() {
    await press('Edit');
    const { value } = (await screen.findByLabelText('Letter text')).props;
    await enterText('Letter text', value.replace('Sir/Madam,', 'Respected <b>Officer</b>,'));
    await press('Done');
    await screen.findByText(/^You have edited this letter/);
  }

  test('is copied, shared and printed in its own language', async () => {
    const { documentExporter } = await renderRequest();
    await press('हिन्दी', 'radio');
    await press('Copy');
    expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^सेवा में,/));
    expect(await screen.findByText('Letter copied')).toBeOnTheScreen();
    await press('Share PDF');
    await press('Print');
    const expectedDocument = {
      fileName: 'rti-request-2026-04-19.pdf',
      html: expect.stringContaining('धारा 6(1)'),
    };
    expect(documentExporter.sharePdf).toHaveBeenCalledWith(expectedDocument);
    expect(documentExporter.printPdf).toHaveBeenCalledWith(expectedDocument);
  });

  test('reports a failed export', async () => {
    const { documentExporter } = await renderRequest();
    documentExporter.sharePdf.mockRejectedValueOnce(new Error('ENOSPC'));
    await press('Share PDF');
    expect(await screen.findByText(/^Could not make the PDF/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  });

  test('exports an edit as text, and asks before a change of language discards it', async () => {
    const services = await renderRequest();
    await editSalutation();
    await press('हिन्दी', 'radio');
    await press('Cancel');
    await press('Share PDF');
    expect(services.documentExporter.sharePdf.mock.lastCall[0].html).toContain(
      'Respected &lt;b&gt;Officer',
    );

    await press('हिन्दी', 'radio');
    await press('Discard edits');
    expect(await screen.findByText('महोदय/महोदया,')).toBeOnTheScreen();
    expect(readCase(services).letterEdits).toEqual({});
  });

  test('keeps an edit when the form changes, until the user decides', async () => {
    await renderRequest({ draft: { step: 2 } });
    await editSalutation();
    await press('Change the questions or details');
    await enterText('Question 1', 'Provide the measurement book.');
    await press('Review', 'tab');
    expect(screen.getByText('The details changed after you edited this letter')).toBeOnTheScreen();
    await press('Keep my edits');
    expect(screen.queryByText('The details changed after you edited this letter')).toBeNull();
    expect(screen.getByText(/^Respected/)).toBeOnTheScreen();

    await press('Write it afresh');
    await press('Discard edits');
    expect(await screen.findByText('Provide the measurement book.')).toBeOnTheScreen();
  });

  test('keeps an edit on screen when it cannot be saved', async () => {
    const services = await renderRequest();
    await press('Edit');
    services.keyValueStore.setItem.mockRejectedValue(new Error('database or disk is full'));
    await enterText('Letter text', 'My own letter');
    await press('Done');
    await press('Stay');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Letter text')).toHaveDisplayValue('My own letter');
  });

  test('is read-only once filed, whatever the case now says', async () => {
    const filedLetters = [
      { eventId: 'event-0', kind: 'request', language: 'en', text: 'The text as sent.' },
    ];
    const record = buildCase({ events: [{ type: 'filed', date: '2026-04-01' }], filedLetters });
    const { documentExporter } = await renderApp({
      path: 'case/road-repair?tab=letters',
      cases: [record],
    });
    await press(/Filed on 1 Apr 2026/);
    await press('Share');
    expect(documentExporter.shareText).toHaveBeenCalledWith('The text as sent.');
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('of an unknown kind is explained', async () => {
    await renderApp({ path: 'letters/road-repair/constructor', cases: [buildCase()] });
    expect(await screen.findByText('There is no such letter')).toBeOnTheScreen();
  });
});

describe('the first appeal', () => {
  async function renderAppeal(date, events, fields = {}) {
    const cases = [buildCase({ events, ...fields })];
    const services = await renderApp({
      path: 'first-appeal/road-repair',
      now: `${date}T10:00`,
      cases,
    });
    await screen.findByText('Grounds of appeal');
    return services;
  }

  async function shareAppeal({ documentExporter }) {
    await press('Preview appeal letter');
    await press('Share');
    return documentExporter.shareText.mock.lastCall?.[0];
  }

  test('S6: after a late fee notice it is due on 6 March and claims free information', async () => {
    const services = await renderAppeal('2026-02-16', [
      { type: 'received', date: '2026-01-05' },
      { type: 'feeDemanded', date: '2026-02-12', amountInr: 1300 },
    ]);
    expect(screen.getByText('Appeal by 6 Mar')).toBeOnTheScreen();
    expect(
      screen.getByRole('checkbox', { name: 'The fee asked is wrong or too high' }),
    ).toBeChecked();
    const text = await shareAppeal(services);
    expect(text).toContain('further fee of ₹1,300');
    expect(text).toContain('due by 4 February 2026');
    expect(text).toContain('section 7(6) requires the information to be provided free');
  });

  test('S10: it runs from receipt of the refusal, cites both dates and has no fee line', async () => {
    const services = await renderAppeal('2026-04-10', [
      { type: 'received', date: '2026-03-05' },
      { type: 'replied', date: '2026-04-02', letterDate: '2026-03-28', outcome: 'refused' },
    ]);
    expect(screen.getByText('Appeal by 2 May')).toBeOnTheScreen();
    await press('Ask for a hearing', 'checkbox');
    await enterText('Other enclosures (optional)', 'Envelope of the reply');
    const text = await shareAppeal(services);
    expect(text).toMatch(/On 2 April 2026, I received the reply .* dated 28 March 2026/);
    expect(text).toMatch(/\d\. Copy of the reply.*\n\d\. Envelope of the reply/);
    expect(text).toContain('opportunity to be heard');
    expect(text).not.toMatch(/\bfee\b|₹/i);
  });

  test('S11: 19 days late, it needs a reason and requests condonation', async () => {
    const services = await renderAppeal('2026-03-02', [
      { type: 'received', date: '2026-01-02' },
      { type: 'replied', date: '2026-01-12', outcome: 'partlySupplied' },
    ]);
    expect(screen.getByText('Appeal was due 11 Feb')).toBeOnTheScreen();
    expect(screen.getByText('This appeal is 19 days late')).toBeOnTheScreen();
    await press('Preview appeal letter');
    expect(screen.getByText('Give the reason why the appeal is late.')).toBeOnTheScreen();
    await enterText('Reason for the delay', 'I was in hospital.');
    const text = await shareAppeal(services);
    expect(text).toContain('sufficient cause: I was in hospital.');
    expect(text).toContain(
      'Condone the delay and admit this appeal under the proviso to section 19(1)',
    );
  });

  test('needs a ground, and states the fee of a state that charges one', async () => {
    const fields = { level: 'state', stateCode: 'MH' };
    const services = await renderAppeal(
      '2026-04-19',
      [{ type: 'received', date: '2026-03-19' }],
      fields,
    );
    expect(screen.getByText('Appeal fee ₹20 or ₹50')).toBeOnTheScreen();
    await press('No reply came in time', 'checkbox');
    await press('Preview appeal letter');
    expect(screen.getByText(/^Choose at least one ground/)).toBeOnTheScreen();
    await enterText('In your own words (optional)', 'The officer turned me away.');
    await press('Fee mode');
    await press('Court-fee stamp', 'radio');
    const text = await shareAppeal(services);
    expect(text).toContain('The officer turned me away.');
    expect(text).toContain('appeal fee of ₹20 is paid by the court-fee stamp');
    expect(text).not.toContain('7(2)');
  });

  test('cannot be exported while the office still has time', async () => {
    const services = await renderAppeal('2026-04-18', [{ type: 'received', date: '2026-03-19' }]);
    await advanceTime(1000);
    expect(readCase(services).firstAppealForm).toBeUndefined();
    await press('No reply came in time', 'checkbox');
    expect(await shareAppeal(services)).toBeUndefined();
    expect(screen.getAllByText(/^The office has until 18 April 2026/)[0]).toBeOnTheScreen();
  });

  test('Appeals drafting lists only the cases that can be appealed', async () => {
    const cases = [
      buildCase({ events: [{ type: 'received', date: '2026-03-19' }] }),
      buildCase({
        id: 'pending',
        title: 'Pending',
        events: [{ type: 'received', date: '2026-04-10' }],
      }),
      buildCase({ id: 'draft', title: 'Unsent' }),
    ];
    await renderApp({ path: 'appeals', cases });
    await screen.findByText('Ward 12 road repair');
    expect(screen.queryByText(/Pending|Unsent/)).toBeNull();
    await press(/Ward 12 road repair/);
    expect(await screen.findByRole('checkbox', { name: 'No reply came in time' })).toBeChecked();
  });

  test('Appeals drafting sorts open appeal windows before expired ones', async () => {
    const cases = ['2025-11-03', '2026-01-05', '2026-02-20', '2026-03-10'].map((date) =>
      buildCase({ id: date, title: date, events: [{ type: 'received', date }] }),
    );
    await renderApp({ path: 'appeals', now: '2026-04-19T10:00', cases });
    const titles = await screen.findAllByText(/^\d{4}-/);
    expect(titles.map(({ props }) => props.children)).toEqual([
      '2026-02-20',
      '2026-03-10',
      '2026-01-05',
      '2025-11-03',
    ]);
  });

  test('Appeals drafting serves a request that is not in the app', async () => {
    const services = await renderApp({ path: 'appeals' });
    await press('Appeal a request that is not here');
    await enterText('Public authority', 'Ministry of Railways');
    await enterText('Date of filing', '2026-03-16');
    await press('Save to Case Desk');
    await press('Preview appeal letter');
    expect(screen.getByText('Enter the applicant’s name.')).toBeOnTheScreen();
    await enterText('Full name', 'Asha Verma');
    await enterText('Postal address', 'Indore');
    expect(await shareAppeal(services)).toMatch(
      /On 16 March 2026, I filed .* Ministry of Railways[^]*Asha Verma/,
    );
  });
});
