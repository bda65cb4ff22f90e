import { listMarkedRanges, type PortalText } from '@arzi/core/drafting/portalText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightedText } from '@/components/guide/HighlightedText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Row } from '@/components/ui/Layout';
import { StatusTag } from '@/components/ui/StatusTag';
import { SurfaceCard } from '@/components/ui/SurfaceCard';

/** In a Hindi letter every word is an unsupported run. */
const MAX_LISTED_RUN_COUNT = 6;

/** The portal's version of a text, with what was replaced and what the portal cannot take. */
export function PortalTextChanges({ portalText }: { portalText: PortalText }): ReactElement {
  const { t } = useTranslation('drafting');
  const { text, replacements, unsupportedRuns } = portalText;
  const hiddenCount = unsupportedRuns.length - MAX_LISTED_RUN_COUNT;
  return (
    <>
      {unsupportedRuns.length > 0 && (
        <>
          <GroupHeading title={t('portal.unsupported')} />
          <Row wrap>
            {unsupportedRuns.slice(0, MAX_LISTED_RUN_COUNT).map((run) => (
              <StatusTag key={run} tone="red" label={run} />
            ))}
            {hiddenCount > 0 && (
              <StatusTag tone="neutral" label={t('portal.moreRuns', { hiddenCount })} />
            )}
          </Row>
        </>
      )}
      {replacements.length > 0 && (
        <>
          <GroupHeading title={t('portal.replaced')} />
          <Row wrap>
            {replacements.map(({ original, replacement, count }) => (
              <StatusTag
                key={original}
                tone="amber"
                label={t(replacement ? 'portal.replacement' : 'portal.removal', {
                  original: /^[\s\p{Cf}]$/u.test(original) ? t('portal.invisible') : original,
                  replacement,
                  total: count,
                })}
              />
            ))}
          </Row>
        </>
      )}
      <SurfaceCard>
        <HighlightedText
          color="onSurfaceVariant"
          text={text}
          findHighlights={() => listMarkedRanges(portalText)}
        />
      </SurfaceCard>
    </>
  );
}
