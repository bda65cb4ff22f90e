import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Row } from '@/components/ui/Layout';
import { LiveText } from '@/components/ui/LiveText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import { RADII, SPACING } from '@/constants/theme';
import { useWordingHint } from '@/hooks/drafting/useWordingHint';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface WordingHintsProps {
  questionId: string;
  text: string;
  onChangeText: (text: string) => void;
}

/** One hint at a time for a question. Undo is offered until the replacement is edited. */
export function WordingHints({
  questionId,
  text,
  onChangeText,
}: WordingHintsProps): ReactElement | null {
  const { t } = useTranslation('drafting');
  const navigation = useAppNavigation();
  const { hint, isStale, dismissHint } = useWordingHint(questionId, text);
  const [change, setChange] = useState<{ original: string; replacement: string }>();
  const undoNotice =
    change?.replacement === text ? (
      <Row justify="space-between" style={{ marginVertical: -SPACING.sm }}>
        <LiveText variant="secondary" color="onSurfaceVariant">
          {t('hint.applied')}
        </LiveText>
        <TextButton
          icon="arrow-undo-outline"
          label={t('hint.undo')}
          onPress={() => onChangeText(change.original)}
        />
      </Row>
    ) : null;
  if (!hint || (undoNotice && isStale)) return undoNotice;

  const { kind, excerpt, suggestion, articleId } = hint;
  const isNumber = kind === 'containsAadhaar' || kind === 'labelledNumber';
  const tone = kind === 'labelledNumber' ? 'neutral' : 'amber';

  function applySuggestion(): void {
    if (!suggestion || isStale) return;
    setChange({ original: text, replacement: suggestion });
    onChangeText(suggestion);
  }

  const applyAction = { label: t(isNumber ? 'hint.mask' : 'hint.apply'), onPress: applySuggestion };
  const keepAction = {
    label: t(isNumber ? 'hint.keepNumber' : 'keepMine'),
    onPress: () => dismissHint(hint),
  };
  const [primaryAction, secondaryAction] =
    kind === 'labelledNumber' ? [keepAction, applyAction] : [applyAction, keepAction];
  return (
    <>
      {undoNotice}
      <InlineNotice
        tone={tone}
        icon={isNumber ? 'shield-half' : 'bulb'}
        title={t(`hint.${kind}.title`)}
        message={t(`hint.${kind}.reason`, { excerpt })}
      >
        {suggestion && !isNumber ? (
          <SurfaceCard style={{ borderWidth: 0, borderRadius: RADII.field, padding: SPACING.md }}>
            <AppText>{suggestion}</AppText>
          </SurfaceCard>
        ) : null}
        <Row justify="space-between" wrap style={{ rowGap: 0 }}>
          {suggestion ? <Button compact tone={tone} disabled={isStale} {...primaryAction} /> : null}
          <TextButton tone={tone} {...secondaryAction} />
          <TextButton
            tone={tone}
            role="link"
            label={t('hint.article')}
            onPress={() => navigation.navigate('Article', { articleId })}
          />
        </Row>
      </InlineNotice>
    </>
  );
}
