import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { THEMES } from '@/constants/theme';

import mark from '../../../assets/mark.png';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export function Wordmark({ size = 28 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Column
        style={{
          padding: size * 0.2,
          borderRadius: size / 4,
          backgroundColor: THEMES.light.colors.primary,
        }}
      >
        <Image aria-hidden source={mark} style={{ width: size * 0.6, height: size * 0.6 }} />
      </Column>
      <AppText role="heading" variant="wordmark">
        {t('appName')}
      </AppText>
    </Row>
  );
}
