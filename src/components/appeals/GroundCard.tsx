import { type PrecedentId, PRECEDENTS } from '@arzi/core/letters/precedents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useOpenArticle } from '@/hooks/guide/useOpenArticle';
import { createStylesHook } from '@/hooks/useTheme';

export interface GroundCardProps {
  title: string;
  description: string;
  tags: string[];
  precedentId?: PrecedentId;
  isSelected: boolean;
}

function PrecedentLink({ precedentId }: { precedentId: PrecedentId }): ReactElement {
  const { t } = useTranslation('appeals');
  const styles = useStyles();
  const openArticle = useOpenArticle();
  const { caseName, court, year } = PRECEDENTS[precedentId];
  return (
    <Touchable role="link" onPress={() => openArticle(precedentId)} style={styles.precedent}>
      <Row>
        <Icon name="document-text-outline" size={16} color="primary" />
        <AppText grow variant="tag" color="primary" style={styles.underline}>
          {`${caseName}, ${t(`court.${court}`)}, ${year}`}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** The checkbox and the link are siblings, because controls must not nest. */
export function GroundCard({
  title,
  description,
  tags,
  precedentId,
  isSelected,
  onToggle,
}: GroundCardProps & { onToggle: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <SurfaceCard selected={isSelected} style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={title}
        accessibilityHint={[description, ...tags].join(' ')}
        aria-checked={isSelected}
        onPress={() => onToggle()}
        style={styles.checkbox}
      >
        <Row gap="md" align="flex-start">
          <SelectionMark role="checkbox" checked={isSelected} />
          <Column grow gap="xs">
            <AppText variant="bodyStrong">{title}</AppText>
            {isSelected && (
              <>
                <AppText variant="secondary" color="onSurfaceVariant">
                  {description}
                </AppText>
                <Row wrap gap="xs">
                  {tags.map((tag) => (
                    <AppText key={tag} variant="tag" color="primary" style={styles.tag}>
                      {tag}
                    </AppText>
                  ))}
                </Row>
              </>
            )}
          </Column>
        </Row>
      </Touchable>
      {isSelected && precedentId && <PrecedentLink precedentId={precedentId} />}
    </SurfaceCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 0, paddingVertical: 0 },
  checkbox: { paddingVertical: SPACING.md },
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    backgroundColor: colors.surface,
  },
  precedent: {
    marginTop: -SPACING.sm,
    marginLeft: SPACING.xxl + SPACING.md,
    paddingBottom: SPACING.sm,
  },
  underline: { textDecorationLine: 'underline' },
}));
