import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

const WITH_TIME_ZONE = { withTimezone: true };
const CASCADE = { onDelete: 'cascade' } as const;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

/** One row per address, so that a new code keeps the failure count. */
export const emailCodes = pgTable('email_codes', {
  emailHash: text().primaryKey(),
  /** Null once the code has been used. */
  codeHash: text(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  failureCount: integer().notNull().default(0),
  failuresExpireAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export const limitCounters = pgTable('limit_counters', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export const completedLessons = pgTable(
  'completed_lessons',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    courseId: text().notNull(),
    lessonId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.courseId, table.lessonId] })],
);

export const attempts = pgTable(
  'attempts',
  {
    /** Chosen by the device. */
    id: text().notNull(),
    courseId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    score: integer().notNull(),
    finishedAt: timestamp(WITH_TIME_ZONE).notNull(),
    arrivalOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.courseId, table.id] })],
);

export const certificates = pgTable(
  'certificates',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    courseId: text().notNull(),
    holderName: text().notNull(),
    issuedAt: timestamp(WITH_TIME_ZONE).notNull(),
    verifyCode: text().notNull().unique('certificates_verify_code_unique'),
  },
  (table) => [unique('certificates_user_id_course_id_unique').on(table.userId, table.courseId)],
);
