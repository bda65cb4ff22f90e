interface ServiceUrls {
  databaseUrl: string;
  publicUrl: string;
  smtpUrl: string;
  aiUrl: string;
  wikiUrl: string;
}

export type ServerEnvironment = Record<string, string> & { DATABASE_URL: string };

/** The variables that point the real server at the stand-ins. */
export function createServerEnvironment(urls: ServiceUrls): ServerEnvironment {
  return {
    DATABASE_URL: urls.databaseUrl,
    PUBLIC_URL: urls.publicUrl,
    AUTH_SECRET: 'development-secret-not-for-production',
    SMTP_URL: urls.smtpUrl,
    MAIL_FROM: 'Arzi <publisher@arzi.test>',
    CORS_ORIGINS: '*',
    WIKI_BASE_URL: urls.wikiUrl,
    AI_BASE_URL: `${urls.aiUrl}/v1`,
    AI_API_KEY: 'stand-in-key',
    AI_PROVIDER_NAME: 'Development stand-in',
    AI_TEXT_MODEL: 'stand-in-text',
    AI_VISION_MODEL: 'stand-in-vision',
    AI_TRANSCRIPTION_MODEL: 'stand-in-transcription',
  };
}
