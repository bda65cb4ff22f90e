import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { CaseEvent, EventType } from '@arzi/core/cases/eventSchema';

/** The type, the days after filing, and any further fields. */
type SampleEvent = [type: EventType, dayOffset: number, fields?: Partial<CaseEvent>];

export interface SampleHistory {
  /** Days from filing to today. */
  ageInDays: number;
  events: SampleEvent[];
  fields?: Partial<Pick<CaseRecord, 'direction' | 'viaApio' | 'lifeOrLiberty' | 'thirdParty'>>;
}

const POSTED: SampleEvent = ['filed', 0, { method: 'post' }];
const FILED_ONLINE: SampleEvent = ['filed', 0, { method: 'online' }];
const HANDED_IN: SampleEvent = ['filed', 0, { method: 'byHand' }];

export const SAMPLE_HISTORIES: SampleHistory[] = [
  { ageInDays: 38, events: [POSTED, ['received', 3]] },
  { ageInDays: 27, events: [FILED_ONLINE] },
  { ageInDays: 44, events: [FILED_ONLINE, ['replied', 26, { outcome: 'partlySupplied' }]] },
  {
    ageInDays: 52,
    events: [HANDED_IN, ['replied', 22, { outcome: 'refused' }], ['firstAppealFiled', 41]],
  },
  { ageInDays: 2, events: [] },
  { ageInDays: 16, events: [POSTED, ['received', 2], ['feeDemanded', 12, { amountInr: 86 }]] },
  {
    ageInDays: 1,
    events: [['filed', 0, { method: 'byHand', time: '16:30' }]],
    fields: { lifeOrLiberty: true },
  },
  {
    ageInDays: 9,
    events: [POSTED, ['received', 2], ['transferred', 6, { officeName: 'District Office' }]],
    fields: { viaApio: true },
  },
  {
    ageInDays: 210,
    events: [
      POSTED,
      ['firstAppealFiled', 40],
      ['firstAppealDecided', 68, { outcome: 'dismissed' }],
      ['secondAppealFiled', 95],
      ['hearingScheduled', 234, { time: '11:30' }],
    ],
  },
  {
    ageInDays: 120,
    events: [
      FILED_ONLINE,
      ['interimReplied', 20],
      ['replied', 36, { outcome: 'supplied' }],
      ['closed', 38],
    ],
    fields: { thirdParty: true },
  },
  { ageInDays: 3, events: [['received', 0]], fields: { direction: 'incoming' } },
];
