export const APPEAL_GROUNDS = ['noReply', 'incomplete', 'refused', 'fee'] as const;

export type AppealGround = (typeof APPEAL_GROUNDS)[number];
