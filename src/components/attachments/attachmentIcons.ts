export const ATTACHMENT_ICONS = {
  photo: { icon: 'image-outline', tone: 'blue' },
  pdf: { icon: 'document-text-outline', tone: 'violet' },
} as const;
