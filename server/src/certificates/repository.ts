import { randomBytes } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import type { Certificate, CertificateRequest } from '@arzi/core/api/certificates';
import { createVerifyCode, VERIFY_CODE_LENGTH } from '@arzi/core/learning/verifyCode';

import { getSingleRow } from '../database/connection';
import { certificates } from '../database/schema';
import type { Dependencies } from '../dependencies';

interface CertificateRepository {
  listByUser: (userId: string) => Promise<Certificate[]>;
  findByCode: (verifyCode: string) => Promise<Certificate | undefined>;
  /** Returns the user's existing certificate for the course, unchanged, if there is one. */
  issueCertificate: (userId: string, request: CertificateRequest) => Promise<Certificate>;
}

export function createCertificateRepository({
  config,
  database,
  getCurrentTime,
}: Dependencies): CertificateRepository {
  const codeQuery = database
    .select()
    .from(certificates)
    .where(eq(certificates.verifyCode, sql.placeholder('verifyCode')))
    .prepare('find_certificate_by_code');

  function toCertificate(row: typeof certificates.$inferSelect): Certificate {
    const { id, courseId, holderName, issuedAt, verifyCode } = row;
    const verifyUrl = `${config.PUBLIC_URL}/certificates/${verifyCode}`;
    return { id, courseId, holderName, issuedAt: issuedAt.toISOString(), verifyCode, verifyUrl };
  }

  return {
    async listByUser(userId) {
      const rows = await database
        .select()
        .from(certificates)
        .where(eq(certificates.userId, userId))
        .orderBy(certificates.issuedAt, certificates.courseId);
      return rows.map(toCertificate);
    },

    async findByCode(verifyCode) {
      const [row] = await codeQuery.execute({ verifyCode });
      return row && toCertificate(row);
    },

    async issueCertificate(userId, { courseId, holderName }) {
      const verifyCode = createVerifyCode(randomBytes(VERIFY_CODE_LENGTH));
      const rows = await database
        .insert(certificates)
        .values({ userId, courseId, holderName, verifyCode, issuedAt: getCurrentTime() })
        // An update that changes nothing makes RETURNING yield the existing row.
        .onConflictDoUpdate({
          target: [certificates.userId, certificates.courseId],
          set: { courseId },
        })
        .returning();
      return toCertificate(getSingleRow(rows));
    },
  };
}
