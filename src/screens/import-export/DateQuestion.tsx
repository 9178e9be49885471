import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconIllustration } from '../../components/IconIllustration';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AmbiguousDateProblem } from '../../import-export/ImportError';
import { useImportSession } from './useImportSession';

export function DateQuestion({ problem }: { problem: AmbiguousDateProblem }): ReactNode {
  const { t } = useTranslation();
  const session = useImportSession();
  const { text, rowNumber, readings } = problem;
  const title = t('importExport.dateQuestion.title', { text });

  useAnnouncement(title);

  return (
    <EmptyState
      illustration={<IconIllustration icon="calendar-outline" />}
      title={title}
      message={t('importExport.dateQuestion.message', { rowNumber })}
    >
      {readings.map(({ order, date }) => (
        <Button
          key={order}
          label={t(`importExport.dateQuestion.${order}`, {
            date: moment(date).format('D MMMM YYYY'),
          })}
          style={styles.reading}
          onPress={() => void session.chooseDateOrder(order)}
        />
      ))}
      <Button label={t('common.cancel')} tone="text" onPress={() => session.resetStage()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  reading: { alignSelf: 'stretch' },
});
