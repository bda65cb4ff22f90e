import { formatDate } from '@arzi/core/dates/formatDate';
import type { ReportingPeriod } from '@arzi/core/register/reportingPeriods';
import type { Figure } from '@arzi/core/register/section25';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';

interface FigureText {
  getFigureLabel: (figure: Figure) => string;
  formatPeriod: (period: ReportingPeriod) => string;
}

export function useFigureText(): FigureText {
  const { t } = useTranslation('register');
  const language = useLanguage();
  return {
    getFigureLabel: (figure) => {
      if ('name' in figure) return t(`figures.figure.${figure.name}`);
      if ('clause' in figure) return t('figures.clause', { clause: figure.clause });
      return figure.authorityName || t('figures.unnamedAuthority');
    },
    formatPeriod: ({ start, end }) =>
      t('figures.range', {
        start: formatDate(start, language, 'medium'),
        end: formatDate(end, language, 'medium'),
      }),
  };
}
