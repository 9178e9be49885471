import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { shortenText } from '../../import-export/parsing/textLimits';

const MAX_LABELS_LENGTH = 120;

export function IgnoredColumnsBanner({ labels }: { labels: string[] }): ReactNode {
  const { t } = useTranslation();

  if (labels.length === 0) {
    return null;
  }

  return (
    <Banner
      tone="tonal"
      icon="information-circle-outline"
      title={t('importExport.preview.ignoredColumns', {
        count: labels.length,
        labels: shortenText(labels.join(', '), MAX_LABELS_LENGTH),
      })}
      message={t('importExport.preview.ignoredColumnsHint')}
    />
  );
}
