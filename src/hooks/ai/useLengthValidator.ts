import { countCharacters } from '@arzi/core/cases/limits';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives the error message for text longer than `limit`. */
export function useLengthValidator(limit: number): (text: string) => string | undefined {
  const { t } = useTranslation('ai');
  return (text) => {
    const count = countCharacters(text) - limit;
    return count > 0 ? t('input.tooLong', { count, limit }) : undefined;
  };
}
