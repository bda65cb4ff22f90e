import { LONG_NAME_LENGTH } from '@arzi/core/learning/certificateHtml';
import { renderQrSvg } from '@arzi/core/learning/qrCode';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { HeroRings } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_PADDING, RADII, SPACING } from '@/constants/theme';
import { type CertificateProps, useCertificateText } from '@/hooks/learning/useCertificateText';
import { useCopyText } from '@/hooks/useCopyText';
import { createStylesHook } from '@/hooks/useTheme';

const SEAL_SIZE = 60;
const QR_SIZE = 108;

export function CertificateCard(props: CertificateProps): ReactElement {
  const { t } = useTranslation('learning');
  const styles = useStyles();
  const text = useCertificateText(props);
  const copyText = useCopyText();
  const { holderName, verifyCode, verifyUrl } = props.certificate;
  const qrSvg = useMemo(() => renderQrSvg(verifyUrl), [verifyUrl]);
  return (
    <>
      <SurfaceCard style={styles.card}>
        <Column gap="xs" style={styles.header}>
          <HeroRings />
          <AppText variant="wordmark" color="onHero" align="center">
            {text.issuer}
          </AppText>
          <AppText role="heading" variant="overline" color="onHeroMuted" align="center">
            {text.heading}
          </AppText>
        </Column>
        <View style={styles.seal}>
          <IconTile round icon="ribbon" tone="amber" size={SEAL_SIZE} />
        </View>
        <Column gap="xs" style={styles.statement}>
          <AppText color="onSurfaceVariant" align="center">
            {text.beforeName}
          </AppText>
          <AppText
            variant={holderName.length > LONG_NAME_LENGTH ? 'headline' : 'display'}
            align="center"
          >
            {holderName}
          </AppText>
          <View style={styles.rule} />
          <AppText color="onSurfaceVariant" align="center">
            {text.beforeCourse}
          </AppText>
          <AppText variant="headline" color="primary" align="center">
            {text.courseTitle}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {text.date}
          </AppText>
        </Column>
        <Row gap="md" justify="center" wrap style={styles.verification}>
          <View accessible role="img" aria-label={t('certificate.qrCode')} style={styles.qrCode}>
            <SvgXml xml={qrSvg} width={QR_SIZE} height={QR_SIZE} />
          </View>
          <Touchable
            aria-label={t('certificate.copyCode', { code: verifyCode })}
            onPress={() => void copyText(verifyCode)}
            style={styles.code}
          >
            <AppText variant="overline" color="onSurfaceMuted">
              {text.codeLabel}
            </AppText>
            <Row gap="xs">
              <AppText variant="header">{verifyCode}</AppText>
              <Icon name="copy-outline" size={16} color="primary" />
            </Row>
            <AppText variant="caption" color="onSurfaceMuted">
              {text.codeHint}
            </AppText>
          </Touchable>
        </Row>
      </SurfaceCard>
      <AppText variant="caption" color="onSurfaceMuted" align="center">
        {text.disclaimer}
      </AppText>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  header: {
    padding: SPACING.xl,
    paddingBottom: SEAL_SIZE / 2 + SPACING.lg,
    backgroundColor: colors.hero,
  },
  seal: {
    alignSelf: 'center',
    marginTop: -SEAL_SIZE / 2 - SPACING.md,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  statement: { paddingHorizontal: CARD_PADDING },
  rule: {
    alignSelf: 'center',
    width: 40,
    height: 3,
    marginVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  verification: {
    margin: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.background,
  },
  qrCode: { borderRadius: RADII.chip, overflow: 'hidden' },
  code: { flexBasis: 170, flexGrow: 1, gap: 2 },
}));
