import {
  type Certificate,
  certificateListSchema,
  type CertificateRequest,
  certificateSchema,
  type VerifiedCertificate,
  verifiedCertificateSchema,
} from '@arzi/core/api/certificates';

import type { ApiClient } from './client';

export function fetchCertificates(client: ApiClient): Promise<Certificate[]> {
  return client.sendRequest({
    url: '/certificates',
    authenticated: true,
    responseSchema: certificateListSchema,
  });
}

export function requestCertificate(
  client: ApiClient,
  data: CertificateRequest,
): Promise<Certificate> {
  return client.sendRequest({
    method: 'POST',
    url: '/certificates',
    data,
    authenticated: true,
    responseSchema: certificateSchema,
  });
}

export function verifyCertificate(
  client: ApiClient,
  verifyCode: string,
): Promise<VerifiedCertificate> {
  return client.sendRequest({
    url: `/certificates/${encodeURIComponent(verifyCode)}`,
    responseSchema: verifiedCertificateSchema,
  });
}
