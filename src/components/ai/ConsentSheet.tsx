import type { AiTool } from '@arzi/core/api/ai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LeadingTile } from '@/components/ui/IconTile';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { useAiConsent } from '@/hooks/ai/useAiConsent';
import { useAiProvider } from '@/hooks/ai/useAiProvider';
import { getInputKind } from '@/stores/aiConsentStore';

import { TOOL_STYLES } from './toolStyles';

function renderIcon(name: IconName): ReactElement {
  return <Icon name={name} color="primary" />;
}

/** No request precedes consent, so the provider's name is fetched only if the user asks for it. */
function RecipientRow(): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const [isNameRequested, setIsNameRequested] = useState(false);
  const { providerName, isLoading } = useAiProvider(isNameRequested);
  const unnamedKey = isNameRequested && !isLoading ? 'lookupFailed' : 'unnamed';
  return (
    <ListRow
      leading={renderIcon('cloud-upload-outline')}
      title={t('consent.recipient.title')}
      caption={
        providerName
          ? t('consent.recipient.named', { providerName })
          : t(`consent.recipient.${unnamedKey}`)
      }
    >
      {!providerName && unnamedKey === 'unnamed' && (
        <Row style={{ marginVertical: -SPACING.md }}>
          <TextButton
            label={t(isLoading ? 'common:loading' : 'consent.recipient.lookUp')}
            onPress={() => setIsNameRequested(true)}
          />
        </Row>
      )}
    </ListRow>
  );
}

interface ConsentSheetProps {
  tool: AiTool;
  /** `isAllowed` is true once the consent is stored. */
  onClose: (isAllowed: boolean) => void;
}

export function ConsentSheet({ tool, onClose }: ConsentSheetProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const { grantConsent } = useAiConsent();
  const inputKind = getInputKind(tool);
  return (
    <BottomSheet
      leading={<LeadingTile {...TOOL_STYLES[tool]} size={48} />}
      title={t(`consent.${inputKind}.title`)}
      caption={t('consent.caption')}
      onClose={() => onClose(false)}
      footer={
        <>
          <Button
            grow
            variant="outlined"
            label={t('common:action.cancel')}
            onPress={() => onClose(false)}
          />
          <Button
            grow
            label={t('consent.allow')}
            onPress={() => void grantConsent(inputKind).then(onClose)}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          leading={renderIcon(TOOL_STYLES[tool].icon)}
          title={t('consent.sent')}
          caption={t(`consent.${inputKind}.sent`)}
        />
        <RecipientRow />
        <ListRow
          leading={renderIcon('lock-closed-outline')}
          title={t('consent.kept')}
          caption={t(`consent.${inputKind}.kept`)}
        />
        <ListRow
          leading={renderIcon('trash-outline')}
          title={t('consent.retention')}
          caption={t(`consent.${inputKind}.retention`)}
        />
      </RowGroup>
      <InlineNotice
        tone="amber"
        icon="eye-off-outline"
        message={t(`consent.${inputKind}.warning`)}
      />
    </BottomSheet>
  );
}
