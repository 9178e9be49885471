import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DueBadge } from '../../components/DueBadge';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { VisitButtons } from '../../components/VisitButtons';
import type { PlaceStatus } from '../../domain/placeStatus';
import { useRoutePlace } from '../../hooks/useRoutePlace';
import type { RootScreenProps } from '../../navigation/routes';
import { VisitList } from './VisitList';

function NoVisitsState({ status }: { status: PlaceStatus }): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView contentContainerStyle={styles.emptyContent}>
      <EmptyState
        illustration={<DueBadge status={status} size={128} />}
        title={t('history.empty.title')}
        message={t('history.empty.message', { name: status.place.name })}
      >
        <View style={styles.buttons}>
          <VisitButtons status={status} />
        </View>
      </EmptyState>
    </ScrollView>
  );
}

export function HistoryScreen({ route }: RootScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const status = useRoutePlace(route.params.placeId);

  if (!status) {
    return null;
  }

  return (
    <Screen title={t('history.title')} isScrollable={false}>
      {status.daysSince === null ? (
        <NoVisitsState status={status} />
      ) : (
        <VisitList status={status} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  buttons: { alignSelf: 'stretch' },
});
