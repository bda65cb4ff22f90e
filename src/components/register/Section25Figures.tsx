import type { Bytes } from '@arzi/core/attachments/byteSource';
import { formatCsv } from '@arzi/core/register/csv';
import { REPORTING_PERIOD_KINDS } from '@arzi/core/register/reportingPeriods';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useFigureText } from '@/hooks/register/useFigureText';
import { useSection25Figures } from '@/hooks/register/useSection25Figures';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useShareFile } from '@/hooks/useShareFile';

function FigureRow({ label, value }: { label: string; value: number }): ReactElement {
  const color = value === 0 ? 'onSurfaceMuted' : 'onSurface';
  return (
    <Row accessible style={{ paddingVertical: SPACING.md }}>
      <AppText grow color={color}>
        {label}
      </AppText>
      <AppText variant="title" color={color}>
        {value.toLocaleString('en-IN')}
      </AppText>
    </Row>
  );
}

export function Section25Figures(): ReactElement {
  const { t } = useTranslation('register');
  const navigation = useAppNavigation();
  const { getFigureLabel, formatPeriod } = useFigureText();
  const { isSharing, shareFile } = useShareFile('text/csv', t('shareFailure'));
  const { kind, setKind, periods, period, setPeriodStart, isRunning, groups } =
    useSection25Figures();
  if (!period) {
    return (
      <Screen title={t('figures.header')}>
        <EmptyPlaceholder
          icon="stats-chart-outline"
          title={t('figures.empty.title')}
          message={t('figures.empty.message')}
          action={{
            label: t('import.start'),
            onPress: () => navigation.navigate('RegisterImport'),
          }}
        />
      </Screen>
    );
  }
  const buildCsv = (): Bytes =>
    formatCsv([
      [t('figures.title'), formatPeriod(period), ''],
      ...groups.flatMap(({ name, figures }) =>
        figures.map((figure) => [
          t(`figures.section.${name}`),
          getFigureLabel(figure),
          figure.value,
        ]),
      ),
    ]);
  return (
    <Screen
      title={t('figures.header')}
      footer={
        <Button
          grow
          icon="share-outline"
          label={t('figures.export')}
          busy={isSharing}
          onPress={() =>
            shareFile(`arzi-section-25-${period.start}-to-${period.end}.csv`, buildCsv)
          }
        />
      }
    >
      <SegmentedControl
        label={t('figures.kind.label')}
        options={REPORTING_PERIOD_KINDS.map((value) => ({
          value,
          label: t(`figures.kind.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <SelectField
        label={t('figures.period')}
        hint={isRunning ? t('figures.running') : undefined}
        options={periods.map((option) => ({ value: option.start, label: formatPeriod(option) }))}
        value={period.start}
        onChange={setPeriodStart}
      />
      {groups.map(({ name, figures }) => (
        <Fragment key={name}>
          <GroupHeading title={t(`figures.section.${name}`)} />
          <RowGroup>
            {figures.map((figure, index) => (
              <FigureRow key={index} label={getFigureLabel(figure)} value={figure.value} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <InlineNotice message={t('figures.omissions')} />
    </Screen>
  );
}
