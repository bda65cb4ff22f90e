import { screen } from '@testing-library/react-native';

import { buildIncomingCase } from '../fixtures/officerData';
import { press, renderApp } from '../support/renderApp';

describe('an unanswered incoming case is called Received', () => {
  const profile = { role: 'authority' };

  test('on the filter screen', async () => {
    await renderApp({
      path: 'cases',
      now: '2026-07-03T10:00',
      profile,
      cases: [buildIncomingCase(), { ...buildIncomingCase(), id: 'second' }],
    });
    await press('Filter and sort');
    await screen.findByRole('button', { name: 'Apply' });
    expect(screen.getByRole('radio', { name: 'Received' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Filed / Received' })).toBeNull();
  });

  test('when its reply is removed', async () => {
    const record = buildIncomingCase();
    record.events.push({ id: 'reply', type: 'replied', date: '2026-07-02' });
    await renderApp({
      path: `case/${record.id}`,
      now: '2026-07-03T10:00',
      profile,
      cases: [record],
    });
    await press(/^Reply sent/);
    await press('Remove event');
    expect(await screen.findByText(/Answered.* to .*Received/)).toBeOnTheScreen();
  });

  test('on the cover of its case file', async () => {
    const record = buildIncomingCase();
    const { documentExporter } = await renderApp({
      path: `case/${record.id}`,
      now: '2026-07-03T10:00',
      profile,
      cases: [record],
    });
    await press(/^Make a case file/);
    await press('Share PDF');
    expect(documentExporter.sharePdf.mock.lastCall[0].html).toContain(
      '>Status</p></td><td><p class="strong">Received<',
    );
  });
});
