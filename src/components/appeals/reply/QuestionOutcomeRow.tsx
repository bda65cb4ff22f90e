import type { QuestionOutcome } from '@arzi/core/cases/caseSchema';
import type { ReviewedQuestion } from '@arzi/core/cases/questionOutcomes';
import { joinSentences } from '@arzi/core/letters/blocks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useRefusalGroundText } from '@/hooks/appeals/useRefusalGroundText';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';

import { OutcomeSheet } from './OutcomeSheet';

const STATUS_TONES: Record<QuestionOutcome['status'], Tone> = {
  answered: 'green',
  incomplete: 'amber',
  refused: 'red',
  unanswered: 'violet',
};

interface QuestionOutcomeRowProps {
  question: ReviewedQuestion;
  onChange: (outcome: QuestionOutcome) => void;
}

export function QuestionOutcomeRow({ question, onChange }: QuestionOutcomeRowProps): ReactElement {
  const { t } = useTranslation('appeals');
  const styles = useStyles();
  const { tones } = useTheme();
  const getGroundText = useRefusalGroundText();
  const [isOpen, setIsOpen] = useState(false);
  const { isNarrow } = useWidthClass();
  const { number, text, outcome } = question;
  const tone = outcome ? STATUS_TONES[outcome.status] : 'neutral';
  const statusLabel = outcome ? t(`outcomes.${outcome.status}.label`) : t('outcomes.unmarked');
  const grounds = outcome?.status === 'refused' ? outcome.grounds : [];
  const groundLabels = grounds.map((ground) => getGroundText(ground).label).join(', ');
  return (
    <>
      <Touchable
        aria-label={`${t('grounds.questions', { count: 1, numbers: number })}: ${statusLabel}`}
        accessibilityHint={joinSentences(text, groundLabels)}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <Row wrap justify="flex-end">
          <AppText variant="tag" color="primary" align="center" style={styles.number}>
            {number}
          </AppText>
          <Column style={[styles.question, isNarrow && styles.wideQuestion]}>
            <AppText variant="secondary" numberOfLines={3}>
              {text}
            </AppText>
            {groundLabels ? (
              <AppText variant="tag" tone="red">
                {groundLabels}
              </AppText>
            ) : null}
          </Column>
          <Row
            gap="xs"
            justify="space-between"
            style={[styles.status, { backgroundColor: tones[tone].tint }]}
          >
            <AppText variant="tag" tone={tone}>
              {statusLabel}
            </AppText>
            <Icon name="chevron-down" size={14} tone={tone} />
          </Row>
        </Row>
      </Touchable>
      {isOpen && (
        <OutcomeSheet
          question={question}
          initialGrounds={grounds}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingVertical: SPACING.sm },
  number: {
    minWidth: SPACING.xxl,
    flexShrink: 0,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryTint,
  },
  question: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  wideQuestion: { flexBasis: '75%' },
  status: { minWidth: 102, padding: SPACING.sm, borderRadius: RADII.chip },
}));
